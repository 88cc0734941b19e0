import type { AccountContext } from '@/services/account-context';
import { deleteUnreferencedFiles } from '@/services/files/account-files';

import { deleteItems, getItemFilePath, isUnsentItem } from './outbox-items';

/** Removes the items of deleted packages, and the files of items that were sent, cancelled or never saved. */
export async function reconcileOutbox(
  context: Pick<AccountContext, 'fileSystem' | 'getUser' | 'stores'>,
): Promise<void> {
  const { stores } = context;
  const { records, unreadableIds } = stores.packages.store.getState();
  await deleteItems(context, ({ packageId }) => !records.has(packageId) && !unreadableIds.has(packageId));

  const unsentItems = stores.outboxItems.listRecords().filter(isUnsentItem);
  const itemIds = [...unsentItems.map(({ id }) => id), ...stores.outboxItems.store.getState().unreadableIds];
  const referencedPaths = itemIds.map((itemId) => getItemFilePath(context, itemId));
  await deleteUnreferencedFiles(context, 'outbox', referencedPaths);
}
