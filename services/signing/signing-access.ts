import { isSameEmail } from '@/core/email-address';
import { findSignersWithoutSignatureField } from '@/services/packages/draft-layout';
import { findNextSigner } from '@/services/packages/package-status';
import { canTakeSignature, type DocumentFacts } from '@/services/prepare/document-restrictions';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

/** Who is signing on this device. */
export interface SigningTurn {
  signer: SignerRecord;
  /** Another person than the account's user. They get neither its appearance nor its default identity. */
  isGuest: boolean;
}

export type SigningRefusal =
  'modified' | 'declined' | 'completed' | 'conflictingCopy' | 'readOnly' | 'layoutIncomplete';

export type SigningAccess =
  | { kind: 'refused'; reason: SigningRefusal }
  /** With `waiting` the user signs later. With `otherSigner` they have signed, or are no signer. */
  | { kind: 'ownTurn' | 'waiting' | 'otherSigner'; nextSigner: SignerRecord };

export function getSigningAccess(
  record: Pick<PackageRecord, 'copyKind' | 'isModified' | 'isPrepared' | 'signers' | 'status'>,
  content: DocumentFacts,
  userEmail: string,
): SigningAccess {
  const nextSigner = findNextSigner(record);
  if (record.isModified) return { kind: 'refused', reason: 'modified' };
  if (!nextSigner)
    return { kind: 'refused', reason: record.status === 'declined' ? 'declined' : 'completed' };
  if (record.copyKind !== null) return { kind: 'refused', reason: 'conflictingCopy' };
  if (!canTakeSignature(content)) return { kind: 'refused', reason: 'readOnly' };
  if (!record.isPrepared && findSignersWithoutSignatureField(record.signers, content.fields).length > 0) {
    return { kind: 'refused', reason: 'layoutIncomplete' };
  }

  if (isSameEmail(nextSigner.email, userEmail)) return { kind: 'ownTurn', nextSigner };
  const isUserPending = record.signers.some(
    ({ email, state }) => state === 'pending' && isSameEmail(email, userEmail),
  );
  return { kind: isUserPending ? 'waiting' : 'otherSigner', nextSigner };
}
