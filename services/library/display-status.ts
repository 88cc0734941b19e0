import { hasBeenSent, isAwaitingUser } from '@/services/packages/package-status';
import type { PackageRecord, PackageStatus } from '@/types/package.type';

type DeliveryState = 'queued' | 'sendFailed' | 'readyToSend' | 'sent' | 'inProgress';

/** A package's status, refined by whose turn it is and by what has left this device. */
export type DisplayStatus =
  PackageStatus | DeliveryState | 'awaitingMe' | 'conflictingCopy' | 'modified' | 'viewOnly';

export function getDeliveryState(record: PackageRecord): DeliveryState {
  const lastSendKind = record.events.findLast((event) => 'recipients' in event)?.kind;
  if (lastSendKind === 'queued' || lastSendKind === 'sendFailed') return lastSendKind;
  if (record.sharedFileHash !== record.fileHash) return 'readyToSend';
  return hasBeenSent(record) ? 'sent' : 'inProgress';
}

export function getDisplayStatus(record: PackageRecord, userEmail: string): DisplayStatus {
  if (record.isModified) return 'modified';
  if (record.isViewOnly) return 'viewOnly';
  if (record.copyKind !== null) return 'conflictingCopy';
  if (record.status !== 'inProgress') return record.status;
  return isAwaitingUser(record, userEmail) ? 'awaitingMe' : getDeliveryState(record);
}
