import { base64ToUint8Array } from 'uint8array-extras';

import { parseCertificate } from '@/core/pki/certificate';
import type { Certificate } from '@/core/pki/certificate.type';
import type { IdentityRecord } from '@/types/identity.type';

/** Records are immutable, so each is parsed once however many signatures are verified. */
const certificatesByRecord = new WeakMap<object, Certificate>();

function parseBase64Certificate(base64: string): Certificate {
  return parseCertificate(base64ToUint8Array(base64));
}

export function getStoredCertificate(record: { certDer: string }): Certificate {
  const certificate = certificatesByRecord.get(record) ?? parseBase64Certificate(record.certDer);
  certificatesByRecord.set(record, certificate);
  return certificate;
}

/** Nearest issuer first. */
export function getStoredIssuerCertificates(identity: IdentityRecord): Certificate[] {
  return identity.issuerCertDers.map(parseBase64Certificate);
}
