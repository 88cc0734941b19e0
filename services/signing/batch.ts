import { queuePackage } from '@/services/outbox/queue-package';
import type { PackageDependencies } from '@/services/packages/package-content';
import { isAwaitingUser } from '@/services/packages/package-status';
import { getDefaultRecipients } from '@/services/sending/recipients';
import type { PackageRecord } from '@/types/package.type';

/** Returns the packages that await the user, the one that has waited longest first. */
export function listBatchCandidates(records: readonly PackageRecord[], userEmail: string): PackageRecord[] {
  return records
    .filter((record) => isAwaitingUser(record, userEmail))
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
}

/** Queues each package for its default recipients. A repeat after a failure skips the versions already queued. */
export async function queueBatch(
  context: PackageDependencies,
  records: readonly PackageRecord[],
): Promise<void> {
  const queuedHashes = new Set(context.stores.outboxItems.listRecords().map(({ fileHash }) => fileHash));
  for (const record of records) {
    if (queuedHashes.has(record.fileHash)) continue;
    await queuePackage(context, { packageId: record.id, recipients: getDefaultRecipients(record) });
  }
}
