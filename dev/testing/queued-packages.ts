import type { AccountContext } from '@/services/account-context';
import { queuePackage } from '@/services/outbox/queue-package';
import type { OutboxItem } from '@/types/outbox.type';

import { storeDraft } from './stored-packages';

export const RECIPIENT_EMAIL = 'sam.lee@example.gov';

/** Queues a new package that Alex Kim and then Sam Lee sign, for Sam Lee. */
export async function queueDraft(account: AccountContext, message?: string): Promise<OutboxItem> {
  const packageId = await storeDraft(account, ['Alex Kim', 'Sam Lee']);
  return queuePackage(account, { packageId, recipients: [RECIPIENT_EMAIL], message });
}

/** Resolves as soon as the item has `expectedState`, after at least `minAttemptCount` counted attempts. */
export function waitForItemState(
  { stores }: AccountContext,
  itemId: string,
  expectedState: OutboxItem['state'],
  minAttemptCount = 0,
): Promise<OutboxItem> {
  return new Promise((resolve) => {
    const unsubscribe = stores.outboxItems.store.subscribe(checkItem);
    function checkItem(): void {
      const item = stores.outboxItems.findRecord(itemId);
      if (item?.state !== expectedState || item.attempts < minAttemptCount) return;
      unsubscribe();
      resolve(item);
    }
    checkItem();
  });
}

export function listEventKinds({ stores }: AccountContext, packageId: string): string[] {
  return stores.packages.getRecord(packageId).events.map(({ kind }) => kind);
}
