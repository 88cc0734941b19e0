import { useMemo } from 'react';

import { isUnsentItem, sortOldestFirst } from '@/services/outbox/outbox-items';
import type { OutboxItem } from '@/types/outbox.type';

import { useAccountContext } from './use-account-context';
import { useRecords } from './use-records';

/** Newest first. */
export function useOutboxItems(): OutboxItem[] {
  const items = useRecords(useAccountContext().stores.outboxItems);
  return useMemo(() => sortOldestFirst(items).reverse(), [items]);
}

/** Counts queued, sending and failed items. */
export function useUnsentItemCount(): number {
  return useOutboxItems().filter(isUnsentItem).length;
}
