import { base64ToUint8Array, stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { getPrimitiveContextTag } from '@/core/pki/asn1-tag';
import {
  createCertificate,
  encodeEmailExtension,
  encodeExtension,
  encodeKeyUsageExtension,
  encodeNameAttribute,
} from '@/core/pki/certificate-writer';
import type { KeyUsage } from '@/core/pki/certificate.type';
import { DER_TRUE, encodeElement, encodeInteger, encodeOid, encodeSequence } from '@/core/pki/der-writer';
import { ExtensionOid, NameAttributeOid } from '@/core/pki/oids';
import type { SoftwareCredential } from '@/core/pki/software-key';

import testKeys from './test-keys.json';

type TestKeyType = keyof typeof testKeys;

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

/** Without `commonName`, returns the subtree that holds every test name. */
export function encodeTestName(commonName?: string): Uint8Array {
  return encodeSequence(
    encodeNameAttribute(NameAttributeOid.organization, 'Example Agency'),
    encodeNameAttribute(NameAttributeOid.organizationalUnit, 'PKI'),
    ...(commonName ? [encodeNameAttribute(NameAttributeOid.commonName, commonName)] : []),
  );
}

function encodeExtensions(options: TestCertificateOptions): Uint8Array[] {
  const { email, extendedKeyUsages, maxPathLength } = options;
  const issuerKeyId = options.issuer?.certificate.subjectKeyIdentifier;
  const extensions = [encodeKeyUsageExtension(options.keyUsages), ...(options.extraExtensions ?? [])];
  if (issuerKeyId) {
    const keyIdentifier = encodeSequence(encodeElement(getPrimitiveContextTag(0), issuerKeyId));
    extensions.push(encodeExtension(ExtensionOid.authorityKeyIdentifier, keyIdentifier));
  }
  if (options.isCertificateAuthority) {
    const pathLength = maxPathLength === undefined ? [] : [encodeInteger(maxPathLength)];
    const constraints = encodeSequence(DER_TRUE, ...pathLength);
    extensions.push(encodeExtension(ExtensionOid.basicConstraints, constraints, { isCritical: true }));
  }
  if (email) extensions.push(encodeEmailExtension(email));
  if (extendedKeyUsages) {
    const purposes = encodeSequence(...extendedKeyUsages.map(encodeOid));
    extensions.push(encodeExtension(ExtensionOid.extendedKeyUsage, purposes));
  }
  return extensions;
}

/** The same options give the same certificate: keys are fixed and the serial number is a hash. */
export async function createTestCredential(
  crypto: CryptoProvider,
  options: TestCertificateOptions,
): Promise<SoftwareCredential> {
  const { commonName, issuer, keyType, notBefore, notAfter } = options;
  const privateKeyDer = base64ToUint8Array(testKeys[keyType].privateKey);
  const fields = {
    issuerDer: encodeTestName(issuer?.certificate.subjectCommonName ?? commonName),
    subjectDer: encodeTestName(commonName),
    notBefore,
    notAfter,
    publicKeyDer: base64ToUint8Array(testKeys[keyType].publicKey),
    extensions: encodeExtensions(options),
  };
  const serialBytes = computeDigest(crypto, 'sha256', stringToUint8Array(JSON.stringify(fields))).subarray(
    0,
    7,
  );
  return {
    privateKeyDer,
    certificate: await createCertificate(
      crypto,
      { ...fields, serialBytes },
      issuer?.privateKeyDer ?? privateKeyDer,
    ),
    issuerCertificates: issuer ? [issuer.certificate, ...issuer.issuerCertificates] : [],
  };
}
