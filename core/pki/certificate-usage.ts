import { format } from 'date-fns/format';

import type { Certificate } from './certificate.type';
import { PkiError } from './pki-error';

export type CertificateValidity = 'valid' | 'expired' | 'notYetValid';

/** NIST SP 800-131A. */
const MIN_RSA_MODULUS_BIT_LENGTH = 2048;

const SERVER_AUTHENTICATION_OID = '1.3.6.1.5.5.7.3.1';
const CLIENT_AUTHENTICATION_OID = '1.3.6.1.5.5.7.3.2';
const SIGNING_PURPOSE_OIDS = new Set([
  '2.5.29.37.0', // anyExtendedKeyUsage
  '1.3.6.1.5.5.7.3.4', // emailProtection
  '1.3.6.1.5.5.7.3.36', // documentSigning, RFC 9336
  '1.3.6.1.4.1.311.10.3.12', // Microsoft document signing
  '1.2.840.113583.1.1.5', // Adobe Authentic Documents Trust
]);

export function getCertificateValidity(
  certificate: Pick<Certificate, 'notBefore' | 'notAfter'>,
  time: Date,
): CertificateValidity {
  if (time < certificate.notBefore) return 'notYetValid';
  return time > certificate.notAfter ? 'expired' : 'valid';
}

export function permitsDocumentSigning({ keyUsages, extendedKeyUsages }: Certificate): boolean {
  const permitsSignatures =
    !keyUsages || keyUsages.includes('digitalSignature') || keyUsages.includes('nonRepudiation');
  return permitsSignatures && (!extendedKeyUsages || includesSigningPurpose(extendedKeyUsages));
}

/** A person's authentication certificate qualifies, because some cards hold no other. A server's does not. */
function includesSigningPurpose(purposeOids: readonly string[]): boolean {
  return (
    purposeOids.some((oid) => SIGNING_PURPOSE_OIDS.has(oid)) ||
    (purposeOids.includes(CLIENT_AUTHENTICATION_OID) && !purposeOids.includes(SERVER_AUTHENTICATION_OID))
  );
}

export function hasWeakKey({ publicKeyAlgorithm }: Certificate): boolean {
  return (
    publicKeyAlgorithm.name === 'rsa' && publicKeyAlgorithm.modulusBitLength < MIN_RSA_MODULUS_BIT_LENGTH
  );
}

/** Returns the reason why `certificate` cannot sign at `time`, or null when it can. */
export function findCertificateProblem(certificate: Certificate, time: Date): PkiError | null {
  const { notAfter, notBefore, publicKeyAlgorithm } = certificate;
  const validity = getCertificateValidity(certificate, time);
  if (validity === 'expired') return createValidityError('certificateExpired', notAfter, time);
  if (validity === 'notYetValid') return createValidityError('certificateNotYetValid', notBefore, time);
  if (!permitsDocumentSigning(certificate)) {
    return new PkiError('certificateCannotSign', 'keyUsage or extendedKeyUsage excludes document signing');
  }
  if (publicKeyAlgorithm.name === 'other' || hasWeakKey(certificate)) {
    return new PkiError('unsupportedKey', `cannot sign with ${JSON.stringify(publicKeyAlgorithm)}`);
  }
  return null;
}

export function assertCertificateCanSign(certificate: Certificate, time: Date): void {
  const problem = findCertificateProblem(certificate, time);
  if (problem) throw problem;
}

function createValidityError(
  code: 'certificateExpired' | 'certificateNotYetValid',
  boundary: Date,
  time: Date,
): PkiError {
  const message = `time ${time.toISOString()} is beyond the validity boundary ${boundary.toISOString()}`;
  return new PkiError(code, message, { details: { date: format(boundary, 'd MMM yyyy') } });
}
