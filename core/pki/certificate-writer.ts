import { stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { encodeSignatureAlgorithm } from './algorithms';
import { getConstructedContextTag, Tag } from './asn1-tag';
import { parseCertificate } from './certificate';
import { GeneralNameTag, KEY_USAGES } from './certificate-extensions';
import type { Certificate, KeyUsage } from './certificate.type';
import {
  DER_TRUE,
  encodeBitString,
  encodeElement,
  encodeInteger,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTime,
} from './der-writer';
import { ExtensionOid } from './oids';

export interface CertificateFields {
  serialBytes: Uint8Array;
  issuerDer: Uint8Array;
  subjectDer: Uint8Array;
  notBefore: Date;
  notAfter: Date;
  publicKeyDer: Uint8Array;
  /** Results of `encodeExtension`. The subject key identifier is added to them. */
  extensions: readonly Uint8Array[];
}

const X509_VERSION_3 = 2;
/** Makes any serial bytes a positive, minimally encoded INTEGER. */
const SERIAL_NUMBER_PREFIX = Uint8Array.of(1);

export function encodeNameAttribute(oid: string, value: string): Uint8Array {
  return encodeSet(encodeSequence(encodeOid(oid), encodeElement(Tag.utf8String, stringToUint8Array(value))));
}

export function encodeExtension(oid: string, valueDer: Uint8Array, { isCritical = false } = {}): Uint8Array {
  return encodeSequence(encodeOid(oid), ...(isCritical ? [DER_TRUE] : []), encodeOctetString(valueDer));
}

export function encodeKeyUsageExtension(keyUsages: readonly KeyUsage[]): Uint8Array {
  const bitIndexes = keyUsages.map((usage) => KEY_USAGES.indexOf(usage));
  const usageBits = bitIndexes.reduce((bits, bitIndex) => bits | (0x80 >> bitIndex), 0);
  const bitString = encodeBitString(Uint8Array.of(usageBits), 7 - Math.max(0, ...bitIndexes));
  return encodeExtension(ExtensionOid.keyUsage, bitString, { isCritical: true });
}

export function encodeEmailExtension(email: string): Uint8Array {
  const emailName = encodeElement(GeneralNameTag.email, stringToUint8Array(email));
  return encodeExtension(ExtensionOid.subjectAltName, encodeSequence(emailName));
}

/** `issuerPrivateKeyDer` must be an RSA key. */
export async function createCertificate(
  crypto: CryptoProvider,
  fields: CertificateFields,
  issuerPrivateKeyDer: Uint8Array,
): Promise<Certificate> {
  const algorithm = encodeSignatureAlgorithm('rsa', 'sha256');
  const keyIdentifier = encodeOctetString(computeDigest(crypto, 'sha1', fields.publicKeyDer));
  const extensions = [
    encodeExtension(ExtensionOid.subjectKeyIdentifier, keyIdentifier),
    ...fields.extensions,
  ];
  const signedDer = encodeSequence(
    encodeElement(getConstructedContextTag(0), encodeInteger(X509_VERSION_3)),
    encodeElement(Tag.integer, SERIAL_NUMBER_PREFIX, fields.serialBytes),
    algorithm,
    fields.issuerDer,
    encodeSequence(encodeTime(fields.notBefore), encodeTime(fields.notAfter)),
    fields.subjectDer,
    fields.publicKeyDer,
    encodeElement(getConstructedContextTag(3), encodeSequence(...extensions)),
  );
  const signature = await crypto.signMessage(issuerPrivateKeyDer, 'sha256', signedDer);
  return parseCertificate(encodeSequence(signedDer, algorithm, encodeBitString(signature)));
}
