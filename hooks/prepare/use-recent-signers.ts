import { useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import type { Person } from '@/services/prepare/signer-editing';
import { listRecentSigners } from '@/services/prepare/signer-suggestions';

/** Returns the user and their recent signers, as they were when the caller mounted. */
export function useRecentSigners(): Person[] {
  const { stores, getUser } = useAccountContext();
  const [recentSigners] = useState(() =>
    listRecentSigners({ name: getUser().displayName, email: getUser().email }, stores.packages.listRecords()),
  );
  return recentSigners;
}
