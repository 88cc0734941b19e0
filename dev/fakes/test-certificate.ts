import { base64ToUint8Array, concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { encodeSignatureAlgorithm } from '@/core/pki/algorithms';
import { getConstructedContextTag, getPrimitiveContextTag, Tag } from '@/core/pki/asn1-tag';
import { parseCertificate } from '@/core/pki/certificate';
import { GeneralNameTag, KEY_USAGES } from '@/core/pki/certificate-extensions';
import type { KeyUsage } from '@/core/pki/certificate.type';
import {
  encodeBitString,
  encodeElement,
  encodeInteger,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTime,
} from '@/core/pki/der-writer';
import { ExtensionOid, NameAttributeOid } from '@/core/pki/oids';
import type { SoftwareCredential } from '@/core/pki/software-key';

import testKeys from './test-keys.json';

export type TestKeyType = keyof typeof testKeys;

export interface TestCertificateOptions {
  commonName: string;
  keyType: TestKeyType;
  /** Must have an RSA key, whose signatures are deterministic. Null makes the certificate self-signed. */
  issuer: SoftwareCredential | null;
  keyUsages: readonly KeyUsage[];
  notBefore: Date;
  notAfter: Date;
  email?: string;
  extendedKeyUsages?: readonly string[];
  isCertificateAuthority?: boolean;
  maxPathLength?: number;
  /** Results of `encodeExtension`. */
  extraExtensions?: readonly Uint8Array[];
}

const X509_VERSION_3 = 2;
const DER_TRUE = encodeElement(Tag.boolean, Uint8Array.of(0xff));

export function encodeExtension(oid: string, valueDer: Uint8Array, isCritical = false): Uint8Array {
  return encodeSequence(encodeOid(oid), ...(isCritical ? [DER_TRUE] : []), encodeOctetString(valueDer));
}

/** Without `commonName`, returns the subtree that holds every test name. */
export function encodeTestName(commonName?: string): Uint8Array {
  const encodeAttribute = (oid: string, value: string) =>
    encodeSet(encodeSequence(encodeOid(oid), encodeElement(Tag.utf8String, stringToUint8Array(value))));
  return encodeSequence(
    encodeAttribute(NameAttributeOid.organization, 'Example Agency'),
    encodeAttribute(NameAttributeOid.organizationalUnit, 'PKI'),
    ...(commonName ? [encodeAttribute(NameAttributeOid.commonName, commonName)] : []),
  );
}

function encodeKeyUsages(keyUsages: readonly KeyUsage[]): Uint8Array {
  const bitIndexes = keyUsages.map((usage) => KEY_USAGES.indexOf(usage));
  const usageBits = bitIndexes.reduce((bits, bitIndex) => bits | (0x80 >> bitIndex), 0);
  return encodeBitString(Uint8Array.of(usageBits), 7 - Math.max(0, ...bitIndexes));
}

function encodeExtensions(crypto: CryptoProvider, options: TestCertificateOptions, publicKeyDer: Uint8Array) {
  const { email, extendedKeyUsages, maxPathLength } = options;
  const issuerKeyId = computeDigest(crypto, 'sha1', options.issuer?.certificate.publicKeyDer ?? publicKeyDer);
  const extensions = [
    encodeExtension(ExtensionOid.keyUsage, encodeKeyUsages(options.keyUsages), true),
    encodeExtension(
      ExtensionOid.subjectKeyIdentifier,
      encodeOctetString(computeDigest(crypto, 'sha1', publicKeyDer)),
    ),
    encodeExtension(
      ExtensionOid.authorityKeyIdentifier,
      encodeSequence(encodeElement(getPrimitiveContextTag(0), issuerKeyId)),
    ),
    ...(options.extraExtensions ?? []),
  ];
  if (options.isCertificateAuthority) {
    const pathLength = maxPathLength === undefined ? [] : [encodeInteger(maxPathLength)];
    extensions.push(
      encodeExtension(ExtensionOid.basicConstraints, encodeSequence(DER_TRUE, ...pathLength), true),
    );
  }
  if (email) {
    const emailName = encodeElement(GeneralNameTag.email, stringToUint8Array(email));
    extensions.push(encodeExtension(ExtensionOid.subjectAltName, encodeSequence(emailName)));
  }
  if (extendedKeyUsages) {
    const purposes = encodeSequence(...extendedKeyUsages.map(encodeOid));
    extensions.push(encodeExtension(ExtensionOid.extendedKeyUsage, purposes));
  }
  return encodeElement(getConstructedContextTag(3), encodeSequence(...extensions));
}

/** The same options give the same certificate: keys are fixed and the serial number is a hash. */
export async function createTestCredential(
  crypto: CryptoProvider,
  options: TestCertificateOptions,
): Promise<SoftwareCredential> {
  const { commonName, issuer, keyType } = options;
  const publicKeyDer = base64ToUint8Array(testKeys[keyType].publicKey);
  const privateKeyDer = base64ToUint8Array(testKeys[keyType].privateKey);
  const algorithm = encodeSignatureAlgorithm('rsa', 'sha256');
  const body = concatUint8Arrays([
    algorithm,
    encodeTestName(issuer?.certificate.subjectCommonName ?? commonName),
    encodeSequence(encodeTime(options.notBefore), encodeTime(options.notAfter)),
    encodeTestName(commonName),
    publicKeyDer,
    encodeExtensions(crypto, options, publicKeyDer),
  ]);
  const signedDer = encodeSequence(
    encodeElement(getConstructedContextTag(0), encodeInteger(X509_VERSION_3)),
    encodeElement(Tag.integer, Uint8Array.of(1), computeDigest(crypto, 'sha256', body).subarray(0, 7)),
    body,
  );
  const signature = await crypto.signMessage(issuer?.privateKeyDer ?? privateKeyDer, 'sha256', signedDer);
  return {
    privateKeyDer,
    certificate: parseCertificate(encodeSequence(signedDer, algorithm, encodeBitString(signature))),
    issuerCertificates: issuer ? [issuer.certificate, ...issuer.issuerCertificates] : [],
  };
}
