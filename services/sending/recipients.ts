import { normalizeEmail } from '@/core/email-address';
import { findNextSigner } from '@/services/packages/package-status';
import type { OutboxItem } from '@/types/outbox.type';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

export interface Participant {
  name: string;
  /** Normalized. */
  email: string;
  /** Null for an owner who does not sign. */
  signer: SignerRecord | null;
}

/** Lists the signers and then the owner, once per address. A repeated signer has their first pending turn. */
export function listParticipants({ signers, ownerName, ownerEmail }: PackageRecord): Participant[] {
  const participants = new Map<string, Participant>();
  for (const signer of signers) {
    const email = normalizeEmail(signer.email);
    const earlierSigner = participants.get(email)?.signer;
    if (!earlierSigner || earlierSigner.state === 'signed') {
      participants.set(email, { name: signer.name, email, signer });
    }
  }
  const email = normalizeEmail(ownerEmail);
  if (!participants.has(email)) participants.set(email, { name: ownerName, email, signer: null });
  return [...participants.values()];
}

/** Returns the next signer's address, or every participant's once the package is completed or declined. */
export function getDefaultRecipients(record: PackageRecord): string[] {
  const nextSigner = findNextSigner(record);
  return nextSigner ? [normalizeEmail(nextSigner.email)] : listParticipants(record).map(({ email }) => email);
}

/** Returns what a mail may say about the package. A modified one is neither completed nor open for signing. */
export function getMailFacts(record: PackageRecord): Pick<OutboxItem, 'nextSignerEmail' | 'packageStatus'> {
  if (record.isModified) return { packageStatus: 'inProgress', nextSignerEmail: null };
  return {
    packageStatus: record.status === 'draft' ? 'inProgress' : record.status,
    nextSignerEmail: findNextSigner(record)?.email ?? null,
  };
}

export function getMailPurpose(
  record: PackageRecord,
  recipients: readonly string[],
): 'sign' | 'review' | 'completed' | 'declined' {
  const { packageStatus, nextSignerEmail } = getMailFacts(record);
  if (packageStatus !== 'inProgress') return packageStatus;
  return nextSignerEmail && recipients.includes(normalizeEmail(nextSignerEmail)) ? 'sign' : 'review';
}

/** Returns the name of each recipient who takes part in the package, and the address of any other. */
export function getRecipientNames(record: PackageRecord, recipients: readonly string[]): string[] {
  const namesByEmail = new Map(listParticipants(record).map(({ email, name }) => [email, name]));
  return recipients.map((email) => namesByEmail.get(email) ?? email);
}
