import { useState } from 'react';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useIdentities } from '@/hooks/identities/use-identities';
import { getIdentityStatus } from '@/services/identities/identity-status';
import type { IdentityChoice } from '@/types/identity.type';

export interface IdentitySelection {
  /** Null while the user has no identity. */
  identity: IdentityChoice | null;
  /** Only on a guest's turn, so that nobody else's card signs the user's handwriting. */
  allowsGuestCard: boolean;
  chooseIdentity: (identity: IdentityChoice) => void;
}

/** Defaults to the first identity that can sign today. One that is added meanwhile becomes the choice. */
export function useIdentityChoice({ isGuest }: { isGuest: boolean }): IdentitySelection {
  const identities = useIdentities();
  const currentTime = useCurrentTime();
  const [choice, setChoice] = useState<IdentityChoice | null>(isGuest ? 'guestCard' : null);
  const [knownIdentities, setKnownIdentities] = useState(identities);

  const addedIdentity = identities.find(
    ({ id }) => !knownIdentities.some((knownIdentity) => knownIdentity.id === id),
  );
  const validIdentity = identities.find((identity) =>
    ['valid', 'expiringSoon'].includes(getIdentityStatus(identity, currentTime).kind),
  );
  return {
    identity: addedIdentity ?? choice ?? validIdentity ?? identities[0] ?? null,
    allowsGuestCard: isGuest,
    chooseIdentity: (identity) => {
      setChoice(identity);
      setKnownIdentities(identities);
    },
  };
}
