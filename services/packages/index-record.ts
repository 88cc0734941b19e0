import type { SignatureVerification, VerifiedSigner } from '@/core/package/verification.type';
import { doesCertificateMatchPerson } from '@/core/pki/certificate-match';
import type { Certificate } from '@/core/pki/certificate.type';
import type { AccountContext } from '@/services/account-context';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

import type { FileInspection } from './inspect-file';
import { mergeFileEvents } from './package-events';
import { deriveStatus } from './package-status';

/** The members of a package record that neither its file nor its other members determine. */
export type PackageMetadata = Omit<
  PackageRecord,
  | 'status'
  | 'pdfPath'
  | 'fileHash'
  | 'fileSize'
  | 'pageCount'
  | 'isModified'
  | 'unverifiedSignatureCount'
  | 'nextCertificateExpiry'
  | 'declineReason'
  | 'updatedAt'
>;

export function createInitialMetadata({ clock, generateId }: Pick<AccountContext, 'clock' | 'generateId'>) {
  return { id: generateId(), createdAt: clock.getCurrentTime().toISOString() };
}

function getCertificateWarning(
  certificate: Certificate,
  signer: VerifiedSigner,
): SignerRecord['certificateWarning'] {
  if (!doesCertificateMatchPerson(certificate, signer)) return 'nameMismatch';
  return certificate.isSelfIssued ? 'selfSigned' : null;
}

function indexSigner(signer: VerifiedSigner, signatures: readonly SignatureVerification[]): SignerRecord {
  const certificate = signatures.find(({ signerId }) => signerId === signer.id)?.certificate;
  return {
    ...signer,
    signedAt: signer.signedAt?.toISOString() ?? null,
    certificateName: certificate?.displayName ?? null,
    certificateWarning: certificate ? getCertificateWarning(certificate, signer) : null,
  };
}

function findNextCertificateExpiry(signatures: readonly SignatureVerification[]): string | undefined {
  return signatures
    .flatMap(({ certificate, verifyResult }) =>
      certificate && verifyResult === 'valid' ? certificate.notAfter.toISOString() : [],
    )
    .sort()[0];
}

/** Combines `metadata` with what the file says. */
export function indexRecord(
  metadata: PackageMetadata,
  { fileHash, fileSize, isModified, info, verification }: FileInspection,
): Omit<PackageRecord, 'pdfPath' | 'updatedAt'> {
  const { signatures } = verification;
  // A draft's file may hold the manifest of a completed package that the draft is built on.
  const verifiedPackage = metadata.isPrepared ? verification.verifiedPackage : null;
  const signers =
    verifiedPackage?.signers.map((signer) => indexSigner(signer, signatures)) ?? metadata.signers;
  const events = verifiedPackage ? mergeFileEvents(metadata.events, verifiedPackage) : metadata.events;
  return {
    ...metadata,
    fileHash,
    fileSize,
    isModified,
    signers,
    events,
    status: deriveStatus({ origin: metadata.origin, signers, events }),
    pageCount: info.pages.length,
    unverifiedSignatureCount: signatures.filter(({ verifyResult }) => verifyResult !== 'valid').length,
    nextCertificateExpiry: findNextCertificateExpiry(signatures),
    declineReason: verifiedPackage?.decline?.reason ?? null,
  };
}
