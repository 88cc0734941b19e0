import type { SignatureVerification } from '@/core/package/verification.type';
import { isSameCertificate } from '@/core/pki/certificate';
import { doesCertificateMatchPerson } from '@/core/pki/certificate-match';
import { getCertificateValidity } from '@/core/pki/certificate-usage';
import type { Certificate, UntrustedReason } from '@/core/pki/certificate.type';
import type { SignerRecord } from '@/types/package.type';

type IntegrityFact = 'contentUnchanged' | 'contentChanged' | 'forbiddenChanges' | 'unreadable';
type TrustFact = 'trustedRoot' | 'pinned' | 'ownSelfSigned' | UntrustedReason;
type ValidityFact =
  | 'certificateCurrent'
  | 'notYetValid'
  | 'invalidAtSigning'
  | 'expired'
  | 'expiredValidAtSigning'
  | 'expiredInvalidAtSigning';

export type SignatureFact =
  | IntegrityFact
  | TrustFact
  | ValidityFact
  | 'valuesReplaced'
  | 'nameMismatch'
  | 'timeOutOfOrder'
  | 'revocationNotChecked';

export interface FactContext {
  currentTime: Date;
  ownCertificates: readonly Certificate[];
  pinnedCertificates: readonly Certificate[];
}

function getIntegrityFact({ modifications }: SignatureVerification): IntegrityFact {
  if (modifications.some(({ kind }) => kind === 'signatureUnreadable')) return 'unreadable';
  if (modifications.some(({ kind }) => kind === 'signedBytesChanged')) return 'contentChanged';
  return modifications.length > 0 ? 'forbiddenChanges' : 'contentUnchanged';
}

/** True when the file still starts with exactly the bytes that were signed. */
export function isSignedVersionIntact(signature: SignatureVerification): boolean {
  const integrityFact = getIntegrityFact(signature);
  return integrityFact === 'contentUnchanged' || integrityFact === 'forbiddenChanges';
}

/** A form can permit replacing a value that the signer saw, which filling an empty field does not do. */
function hasReplacedValues({ laterFieldChanges }: SignatureVerification): boolean {
  return laterFieldChanges.some(({ kind, oldValue }) => kind === 'appearanceChanged' || oldValue !== '');
}

function getTrustFact(
  certificate: Certificate,
  { ownCertificates, pinnedCertificates }: FactContext,
): TrustFact {
  const isSigningCertificate = (candidate: Certificate) => isSameCertificate(candidate, certificate);
  if (ownCertificates.some(isSigningCertificate)) return 'ownSelfSigned';
  return pinnedCertificates.some(isSigningCertificate) ? 'pinned' : 'trustedRoot';
}

function getValidityFact(
  certificate: Certificate,
  { signingTime, wasCertificateValidAtSigning }: SignatureVerification,
  currentTime: Date,
): ValidityFact {
  switch (getCertificateValidity(certificate, currentTime)) {
    case 'notYetValid':
      return 'notYetValid';
    case 'valid':
      return signingTime && !wasCertificateValidAtSigning ? 'invalidAtSigning' : 'certificateCurrent';
    case 'expired':
      if (!signingTime) return 'expired';
      return wasCertificateValidAtSigning ? 'expiredValidAtSigning' : 'expiredInvalidAtSigning';
  }
}

/** Lists the separate facts behind a signature's result. `signer` is the person whom the package names. */
export function listSignatureFacts(
  signature: SignatureVerification,
  signer: SignerRecord | undefined,
  factContext: FactContext,
): SignatureFact[] {
  const { certificate } = signature;
  const facts: SignatureFact[] = [getIntegrityFact(signature)];
  if (hasReplacedValues(signature)) facts.push('valuesReplaced');
  if (!certificate) return facts;

  facts.push(
    signature.untrustedReason ?? getTrustFact(certificate, factContext),
    getValidityFact(certificate, signature, factContext.currentTime),
  );
  if (signer && !doesCertificateMatchPerson(certificate, signer)) facts.push('nameMismatch');
  if (signature.isSigningTimeOutOfOrder) facts.push('timeOutOfOrder');
  return [...facts, 'revocationNotChecked'];
}
