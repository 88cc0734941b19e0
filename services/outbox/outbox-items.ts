import type { AccountContext } from '@/services/account-context';
import { getAccountDirectory } from '@/services/files/account-files';
import type { OutboxItem } from '@/types/outbox.type';

type OutboxStorage = Pick<AccountContext, 'fileSystem' | 'getUser' | 'stores'>;

/** Older sends remain in the history of their packages. */
export const MAX_SENT_ITEM_COUNT = 30;

export function isUnsentItem(item: OutboxItem): boolean {
  return item.state !== 'sent';
}

export function sortOldestFirst(items: readonly OutboxItem[]): OutboxItem[] {
  return [...items].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export interface OutboxSection {
  name: 'failed' | 'waiting' | 'sent';
  items: OutboxItem[];
}

/** Returns the non-empty sections. Unsent items are in sending order, and sent ones newest first. */
export function groupItems(items: readonly OutboxItem[]): OutboxSection[] {
  const sortedItems = sortOldestFirst(items);
  const sections: OutboxSection[] = [
    { name: 'failed', items: sortedItems.filter(({ state }) => state === 'failed') },
    { name: 'waiting', items: sortedItems.filter(({ state }) => state === 'queued' || state === 'sending') },
    { name: 'sent', items: sortedItems.filter(({ state }) => state === 'sent').reverse() },
  ];
  return sections.filter((section) => section.items.length > 0);
}

/** An unsent item has its own copy of the file, because the package's file changes with every signature. */
export function getItemFilePath(context: Pick<AccountContext, 'getUser'>, itemId: string): string {
  return `${getAccountDirectory(context, 'outbox')}/${itemId}.pdf`;
}

export function updateItem(
  { stores }: Pick<AccountContext, 'stores'>,
  itemId: string,
  changes: Partial<OutboxItem>,
): Promise<OutboxItem> {
  return stores.outboxItems.updateRecord(itemId, (item) => ({ ...item, ...changes }));
}

/** Deletes the items that match `predicate`, with their files. A running upload of one is aborted. */
export async function deleteItems(
  context: OutboxStorage,
  predicate: (item: OutboxItem) => boolean,
): Promise<void> {
  for (const { id } of context.stores.outboxItems.listRecords().filter(predicate)) {
    await context.stores.outboxItems.deleteRecord(id);
    await context.fileSystem.deletePath(getItemFilePath(context, id));
  }
}

/** Deletes the sent items, except for the newest `retainedCount`. */
export function deleteSentItems(context: OutboxStorage, retainedCount = 0): Promise<void> {
  const sentItems = context.stores.outboxItems.listRecords().filter((item) => !isUnsentItem(item));
  const expiredItems = new Set(sortOldestFirst(sentItems).reverse().slice(retainedCount));
  return deleteItems(context, (item) => expiredItems.has(item));
}
