import { isSameEmail } from '@/core/email-address';
import type { PackageEvent } from '@/types/package-event.type';
import type { PackageRecord, PackageStatus, SignerRecord } from '@/types/package.type';

const SEND_EVENT_KINDS = new Set<PackageEvent['kind']>(['queued', 'sent', 'openedInMailApp']);

export function hasBeenSent({ events }: Pick<PackageRecord, 'events'>): boolean {
  return events.some(({ kind }) => SEND_EVENT_KINDS.has(kind));
}

export function countSignedSigners({ signers }: Pick<PackageRecord, 'signers'>): number {
  return signers.filter(({ state }) => state === 'signed').length;
}

export function deriveStatus(record: Pick<PackageRecord, 'events' | 'origin' | 'signers'>): PackageStatus {
  const signedCount = countSignedSigners(record);
  if (record.signers.some(({ state }) => state === 'declined')) return 'declined';
  if (signedCount > 0) return signedCount === record.signers.length ? 'completed' : 'inProgress';
  return record.origin === 'received' || hasBeenSent(record) ? 'inProgress' : 'draft';
}

/** Returns the only signer who may sign now. Undefined when the package is completed or declined. */
export function findNextSigner({ signers }: Pick<PackageRecord, 'signers'>): SignerRecord | undefined {
  const firstUnsignedSigner = signers.find(({ state }) => state !== 'signed');
  return firstUnsignedSigner?.state === 'pending' ? firstUnsignedSigner : undefined;
}

export function isAwaitingUser(record: PackageRecord, userEmail: string): boolean {
  if (record.status === 'draft' || record.isModified || record.copyKind !== null) return false;
  const nextSigner = findNextSigner(record);
  return nextSigner !== undefined && isSameEmail(nextSigner.email, userEmail);
}
