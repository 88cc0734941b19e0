import { isSameEmail } from '@/core/email-address';
import type { LoadedPackage } from '@/services/packages/package-content';
import { canTakeSignature } from '@/services/prepare/document-restrictions';
import { listParticipants } from '@/services/sending/recipients';
import { getSigningAccess } from '@/services/signing/signing-access';
import type { PackageRecord } from '@/types/package.type';

import { getDeliveryState } from './display-status';

export type PackageAction =
  | 'sign'
  | 'signAs'
  | 'prepare'
  | 'editFields'
  | 'promoteCopy'
  | 'requestSignatures'
  | 'verify'
  | 'send'
  | 'export';

export type BlockReason = 'waiting' | 'modified' | 'readOnly';

interface PrimaryAction {
  action: PackageAction;
  /** Present when `action` is shown disabled. */
  blockReason?: BlockReason;
}

/** True when another participant lacks the current version, and it is not in the Outbox. */
function needsSending(record: PackageRecord, userEmail: string): boolean {
  const deliveryState = getDeliveryState(record);
  return (
    (deliveryState === 'readyToSend' || deliveryState === 'sendFailed') &&
    listParticipants(record).some(({ email }) => !isSameEmail(email, userEmail))
  );
}

/** Returns the step that moves the package forward for this user. */
export function getPrimaryAction({ record, content }: LoadedPackage, userEmail: string): PrimaryAction {
  if (record.copyKind === 'diverged' && !record.isModified) return { action: 'promoteCopy' };

  const access = getSigningAccess(record, content, userEmail);
  const state = access.kind === 'refused' ? access.reason : access.kind;
  switch (state) {
    case 'ownTurn':
      return { action: 'sign' };
    case 'waiting':
    case 'modified':
    case 'readOnly':
      return { action: 'sign', blockReason: state };
    case 'layoutIncomplete':
      return { action: 'prepare' };
    case 'otherSigner':
      return { action: needsSending(record, userEmail) ? 'send' : 'signAs' };
    default:
      return { action: needsSending(record, userEmail) ? 'send' : 'export' };
  }
}

export function listCommonActions({ record }: LoadedPackage): PackageAction[] {
  return record.isViewOnly ? ['verify', 'export'] : ['verify', 'send', 'export'];
}

/** Lists the less frequent actions that the package's state permits. */
export function listMenuActions({ record, content }: LoadedPackage, userEmail: string): PackageAction[] {
  const { kind } = getSigningAccess(record, content, userEmail);
  const actions: PackageAction[] = [];
  if (!record.isPrepared && canTakeSignature(content)) actions.push('editFields');
  if (kind === 'waiting' || kind === 'otherSigner') actions.push('signAs');
  if (record.status === 'completed' && canTakeSignature(content)) actions.push('requestSignatures');
  return actions;
}
