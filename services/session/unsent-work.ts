import { isUnsentItem } from '@/services/outbox/outbox-items';
import { hasUnsentSignature } from '@/services/packages/delete-package';
import type { OutboxItem } from '@/types/outbox.type';
import type { PackageRecord } from '@/types/package.type';

/** Ordered from the most to the least urgent. */
const UNSENT_REASONS = ['inOutbox', 'unsentSignature', 'unsentDecline', 'draft'] as const;
type UnsentReason = (typeof UNSENT_REASONS)[number];

export interface UnsentWork {
  record: PackageRecord;
  reason: UnsentReason;
}

function findUnsentReason(record: PackageRecord): UnsentReason | undefined {
  if (hasUnsentSignature(record)) return 'unsentSignature';
  if (record.status === 'declined' && record.sharedFileHash !== record.fileHash) return 'unsentDecline';
  return record.status === 'draft' ? 'draft' : undefined;
}

/** Lists the packages that hold work which has not left this device. */
export function listUnsentWork(
  records: readonly PackageRecord[],
  outboxItems: readonly OutboxItem[],
): UnsentWork[] {
  const queuedPackageIds = new Set(outboxItems.filter(isUnsentItem).map(({ packageId }) => packageId));
  return records
    .flatMap((record): UnsentWork[] => {
      const reason = queuedPackageIds.has(record.id) ? 'inOutbox' : findUnsentReason(record);
      return reason ? [{ record, reason }] : [];
    })
    .sort((first, second) => UNSENT_REASONS.indexOf(first.reason) - UNSENT_REASONS.indexOf(second.reason));
}
