import { isCodedError } from '@/core/coded-error';
import type { AccountContext } from '@/services/account-context';
import { formatAuthorization } from '@/services/api/api-client';
import { readApiData } from '@/services/api/api-response';
import { type TransferDependencies, uploadPackageFile } from '@/services/api/package-transfer';
import { LibraryError } from '@/services/packages/library-error';
import type { UpdateDependencies } from '@/services/packages/update-package';
import { requireAccountToken } from '@/services/session/account-token';
import type { OutboxItem } from '@/types/outbox.type';

import { recordItemEvent } from './item-events';
import { deleteSentItems, getItemFilePath, MAX_SENT_ITEM_COUNT, updateItem } from './outbox-items';
import { getFailureChanges } from './retry-policy';

export type AttemptDependencies = TransferDependencies &
  UpdateDependencies &
  Pick<AccountContext, 'api' | 'crashReporter' | 'fileSystem'>;

export interface Attempt {
  item: OutboxItem;
  abortController: AbortController;
  /** Set when the device, not the server, may have caused a failure. Such an attempt is not counted. */
  isInterrupted: boolean;
}

async function sendItem(context: AttemptDependencies, item: OutboxItem, signal: AbortSignal): Promise<void> {
  const path = getItemFilePath(context, item.id);
  if (!context.fileSystem.hasFile(path)) {
    throw new LibraryError('packageFileMissing', `No file exists at path ${path}`);
  }
  const sessionToken = await requireAccountToken(context);
  await uploadPackageFile(context, {
    version: { packageId: item.manifestId, sha256: item.fileHash },
    path,
    sessionToken,
    signal,
    onProgress: (progress) => context.stores.uploadProgress.setState(progress),
  });
  readApiData(
    await context.api.POST('/packages/{id}/send', {
      params: { path: { id: item.manifestId }, header: { 'Idempotency-Key': item.id } },
      headers: { Authorization: formatAuthorization(sessionToken) },
      body: {
        recipients: item.recipients,
        sha256: item.fileHash,
        title: item.title,
        message: item.message,
        status: item.packageStatus,
        nextSignerEmail: item.nextSignerEmail ?? undefined,
      },
      signal,
    }),
  );
}

async function recordSuccess(context: AttemptDependencies, item: OutboxItem): Promise<void> {
  // Until the item is marked as sent, a crash repeats the request and the event, and both are idempotent.
  await recordItemEvent(context, item, 'sent');
  const sentAt = context.clock.getCurrentTime().toISOString();
  await updateItem(context, item.id, { state: 'sent', attempts: item.attempts + 1, lastError: null, sentAt });
  await context.fileSystem.deletePath(getItemFilePath(context, item.id));
  await deleteSentItems(context, MAX_SENT_ITEM_COUNT);
}

async function recordFailure(context: AttemptDependencies, item: OutboxItem, error: unknown): Promise<void> {
  if (!isCodedError(error)) context.crashReporter.reportError(error);
  const changes = getFailureChanges(item, error, context.clock.getCurrentTime());
  await updateItem(context, item.id, changes);
  if (changes.state === 'failed') await recordItemEvent(context, item, 'sendFailed');
}

/** Sends an item once and stores the outcome. It rejects only when the outcome cannot be stored. */
export async function runAttempt(context: AttemptDependencies, attempt: Attempt): Promise<void> {
  const { item, abortController } = attempt;
  context.stores.uploadProgress.setState(0);
  await updateItem(context, item.id, { state: 'sending', nextAttemptAt: null });
  try {
    await sendItem(context, item, abortController.signal);
  } catch (error) {
    if (attempt.isInterrupted) await updateItem(context, item.id, { state: 'queued' });
    else await recordFailure(context, item, error);
    return;
  }
  await recordSuccess(context, item);
}
