import { useState } from 'react';

import { type CardCandidate, refuseIfAlreadySaved } from '@/services/cards/card-identity';
import { saveIdentity } from '@/services/identities/save-identity';
import type { IdentityRecord } from '@/types/identity.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIdentityAddedHandler } from './use-identity-added-handler';

export function useAddCard() {
  const context = useAccountContext();
  const handleIdentityAdded = useIdentityAddedHandler();
  const [candidates, setCandidates] = useState<CardCandidate[] | null>(null);

  const saveAction = useAsyncAction(async (identity: IdentityRecord) => {
    await saveIdentity(context, identity);
    handleIdentityAdded();
  });

  return {
    /** Null until a card has been read. */
    candidates,
    showCandidates: (readCandidates: CardCandidate[]) =>
      setCandidates(readCandidates.map((candidate) => refuseIfAlreadySaved(context, candidate))),
    clearCandidates: () => setCandidates(null),
    saveAction,
  };
}
