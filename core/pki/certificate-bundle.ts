import { strFromU8 } from 'fflate';

import { readChildren, readElement, readOid } from './asn1-reader';
import { Tag } from './asn1-tag';
import { parseCertificate } from './certificate';
import type { Certificate } from './certificate.type';
import { ContentTypeOid } from './oids';
import { decodePemBlocks, decodePemBody } from './pem';
import { PkiError } from './pki-error';
import { readSignedData } from './signed-data';

const PEM_LABELS = [
  'CERTIFICATE',
  'X509 CERTIFICATE',
  'TRUSTED CERTIFICATE',
  'PKCS7',
  'PKCS #7 SIGNED DATA',
  'CMS',
];
/** Base64 of a SEQUENCE with a long-form length starts with "MI". The bytes of a byte order mark may precede it. */
const BARE_BASE64_PATTERN = /^[\s\x80-\xff]*MI[A-Za-z0-9+/]{62}/;
const MIN_LONG_FORM_LENGTH_BYTE = 0x80;
/** The signature algorithm, issuer, validity, subject and public key. A key, a request or a CRL has fewer. */
const CERTIFICATE_SEQUENCE_COUNT = 5;

/** Reads X.509 certificates and PKCS#7 bundles, in DER or PEM. Throws `noCertificatesFound` or `malformedAsn1`. */
export function readCertificateBundle(fileBytes: Uint8Array): Certificate[] {
  const certificates = extractDerObjects(fileBytes).flatMap(readCertificates);
  if (certificates.length === 0) {
    throw new PkiError('noCertificatesFound', `file of ${fileBytes.length} bytes holds no certificate`);
  }
  return certificates;
}

function extractDerObjects(fileBytes: Uint8Array): Uint8Array[] {
  if (startsWithSequence(fileBytes)) return splitConcatenatedDer(fileBytes);
  // PEM is ASCII, so without its NUL bytes the UTF-16 that PowerShell writes reads like any other encoding.
  const text = strFromU8(fileBytes, true).replaceAll('\0', '');
  return BARE_BASE64_PATTERN.test(text) ? [decodePemBody(text)] : decodePemBlocks(text, PEM_LABELS);
}

function startsWithSequence([tag, lengthByte = 0]: Uint8Array): boolean {
  return tag === Tag.sequence && lengthByte >= MIN_LONG_FORM_LENGTH_BYTE;
}

function splitConcatenatedDer(fileBytes: Uint8Array): Uint8Array[] {
  const objects: Uint8Array[] = [];
  for (let remainder = fileBytes; startsWithSequence(remainder);) {
    const { bytes } = readElement(remainder);
    objects.push(bytes);
    remainder = remainder.subarray(bytes.length);
  }
  return objects;
}

/** The content decides, because Windows labels PKCS#7 bundles CERTIFICATE. */
function readCertificates(der: Uint8Array): Certificate[] {
  const [firstMember] = readChildren(readElement(der));
  if (firstMember?.tag === Tag.oid) {
    return readOid(firstMember) === ContentTypeOid.signedData ? readSignedData(der).certificates : [];
  }
  if (firstMember?.tag !== Tag.sequence) return [];
  const sequenceCount = readChildren(firstMember).filter(({ tag }) => tag === Tag.sequence).length;
  return sequenceCount === CERTIFICATE_SEQUENCE_COUNT ? [parseCertificate(der)] : [];
}
