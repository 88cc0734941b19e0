import { isUnsentItem } from '@/services/outbox/outbox-items';
import type { OutboxItem } from '@/types/outbox.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';

export function useOutboxItems(): OutboxItem[] {
  return useRecords(useAccountContext().stores.outboxItems);
}

/** Counts queued, sending and failed items. */
export function useUnsentItemCount(): number {
  return useOutboxItems().filter(isUnsentItem).length;
}
