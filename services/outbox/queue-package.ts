import { normalizeEmail } from '@/core/email-address';
import { assertEntitled } from '@/services/billing/entitlement';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import { type PackageDependencies, withLockedPackage } from '@/services/packages/package-content';
import { getMailFacts } from '@/services/sending/recipients';
import type { OutboxItem } from '@/types/outbox.type';
import type { PackageRecord } from '@/types/package.type';

import { deleteQueuedEvent, recordItemEvent } from './item-events';
import { deleteItems, getItemFilePath, isUnsentItem } from './outbox-items';

interface QueueRequest {
  packageId: string;
  recipients: readonly string[];
  message?: string;
}

function createItem(context: PackageDependencies, record: PackageRecord, request: QueueRequest): OutboxItem {
  return {
    ...getMailFacts(record),
    id: context.generateId(),
    packageId: record.id,
    manifestId: record.manifestId,
    title: record.title,
    recipients: [...new Set(request.recipients.map(normalizeEmail))],
    message: request.message ?? '',
    fileHash: record.fileHash,
    state: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAt: null,
    createdAt: context.clock.getCurrentTime().toISOString(),
    sentAt: null,
  };
}

/** Queues the package's current file. It needs no network, and makes a draft's layout final. */
export async function queuePackage(context: PackageDependencies, request: QueueRequest): Promise<OutboxItem> {
  const { fileSystem, stores } = context;
  assertEntitled(context);
  await finalizeLayout(context, request.packageId);
  const queuedItem = await withLockedPackage(context, request.packageId, async ({ record }) => {
    const item = createItem(context, record, request);
    const filePath = getItemFilePath(context, item.id);
    try {
      await fileSystem.copyFile(record.pdfPath, filePath);
      await stores.outboxItems.saveRecord(item);
    } catch (error) {
      await fileSystem.deletePath(filePath);
      throw error;
    }
    return item;
  });
  // The item is committed. Reporting a failure to write its event would make the user queue it twice.
  await Promise.allSettled([recordItemEvent(context, queuedItem, 'queued')]);
  return queuedItem;
}

/** Gives a failed item a new set of attempts, or ends the backoff delay of a queued one. */
export async function retryItem(
  { stores }: Pick<PackageDependencies, 'stores'>,
  itemId: string,
): Promise<void> {
  await stores.outboxItems.updateRecord(itemId, (item) =>
    item.state === 'failed'
      ? { ...item, state: 'queued', attempts: 0, lastError: null }
      : { ...item, nextAttemptAt: null },
  );
}

/** Does nothing when the item has been sent in the meantime. */
export async function cancelItem(context: PackageDependencies, itemId: string): Promise<void> {
  const item = context.stores.outboxItems.getRecord(itemId);
  if (!isUnsentItem(item)) return;
  await deleteItems(context, ({ id }) => id === itemId);
  await deleteQueuedEvent(context, item);
}
