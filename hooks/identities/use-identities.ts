import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sortIdentities } from '@/services/identities/identity-status';
import type { IdentityRecord } from '@/types/identity.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';

/** The first identity is the default. */
export function useIdentities(): IdentityRecord[] {
  const { stores } = useAccountContext();
  const identities = useRecords(stores.identities);
  const defaultIdentityId = useStore(stores.settings.store, (settings) => settings.defaultIdentityId);
  return useMemo(() => sortIdentities(identities, defaultIdentityId), [identities, defaultIdentityId]);
}
