import { useMemo } from 'react';

import { listUnsentWork, type UnsentWork } from '@/services/session/unsent-work';

import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';

export function useUnsentWork(): UnsentWork[] {
  const { stores } = useAccountContext();
  const records = useRecords(stores.packages);
  const outboxItems = useRecords(stores.outboxItems);
  return useMemo(() => listUnsentWork(records, outboxItems), [records, outboxItems]);
}
