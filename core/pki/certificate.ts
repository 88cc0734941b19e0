import { areUint8ArraysEqual, uint8ArrayToHex } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { readPublicKeyAlgorithm, readSignatureAlgorithm, type SigningDigestAlgorithm } from './algorithms';
import {
  findElement,
  readBitString,
  readBoolean,
  readChildren,
  readElement,
  readOid,
  readString,
  readTime,
  requireElement,
} from './asn1-reader';
import { getConstructedContextTag, Tag } from './asn1-tag';
import {
  GeneralNameTag,
  readExtensionMembers,
  readExtensions,
  readExtensionValue,
  readKeyUsages,
} from './certificate-extensions';
import type { Certificate } from './certificate.type';
import { formatDisplayName } from './display-name';
import { type DistinguishedName, readDistinguishedName } from './distinguished-name';
import { ExtensionOid } from './oids';

const VERSION_TAG = getConstructedContextTag(0);
const EXTENSIONS_TAG = getConstructedContextTag(3);

/** Parses an X.509 certificate (RFC 5280 section 4.1). Throws `malformedAsn1`. */
export function parseCertificate(der: Uint8Array): Certificate {
  const root = requireElement(readElement(der), Tag.sequence);
  const [signedPart, , signature] = readChildren(root);
  const members = readChildren(signedPart).filter(({ tag }) => tag !== VERSION_TAG);
  const [serialNumber, signatureAlgorithm, issuer, validity, subject, publicKeyInfo] = members;
  const serial = requireElement(serialNumber, Tag.integer);
  const [notBefore, notAfter] = readChildren(validity);
  const extensions = readExtensions(findElement(members, EXTENSIONS_TAG));
  return {
    der: root.bytes,
    ...describeNames(readDistinguishedName(subject), readDistinguishedName(issuer), extensions),
    issuerDer: requireElement(issuer).bytes,
    serialNumber: uint8ArrayToHex(serial.content).replace(/^00(?=.)/, ''),
    serialNumberDer: serial.bytes,
    notBefore: readTime(notBefore),
    notAfter: readTime(notAfter),
    publicKeyDer: requireElement(publicKeyInfo).bytes,
    publicKeyAlgorithm: readPublicKeyAlgorithm(publicKeyInfo),
    ...describeExtensions(extensions),
    signedDer: requireElement(signedPart).bytes,
    signatureAlgorithm: readSignatureAlgorithm(signatureAlgorithm),
    signature: readBitString(signature),
  };
}

function describeNames(
  subject: DistinguishedName,
  issuer: DistinguishedName,
  extensions: Certificate['extensions'],
) {
  const alternativeEmails = readExtensionMembers(extensions, ExtensionOid.subjectAltName)
    .filter(({ tag }) => tag === GeneralNameTag.email)
    .map(readString);
  return {
    subject: subject.text,
    issuer: issuer.text,
    subjectCommonName: subject.commonName,
    issuerCommonName: issuer.commonName,
    displayName: formatDisplayName(subject.commonName) || (alternativeEmails[0] ?? ''),
    emailAddresses: [...new Set([...alternativeEmails, ...subject.emailAddresses])],
    canonicalSubject: subject.canonicalName,
    canonicalIssuer: issuer.canonicalName,
    isSelfIssued: subject.canonicalName === issuer.canonicalName,
  };
}

function describeExtensions(extensions: Certificate['extensions']) {
  const extendedKeyUsage = readExtensionValue(extensions, ExtensionOid.extendedKeyUsage);
  return {
    extensions,
    keyUsages: readKeyUsages(extensions),
    extendedKeyUsages: extendedKeyUsage ? readChildren(extendedKeyUsage).map(readOid) : null,
    subjectKeyIdentifier: readExtensionValue(extensions, ExtensionOid.subjectKeyIdentifier)?.content ?? null,
    isCertificateAuthority: readBoolean(readExtensionMembers(extensions, ExtensionOid.basicConstraints)[0]),
  };
}

/** Returns the SHA-256 of the certificate as lower-case hexadecimal. */
export function getCertificateFingerprint(crypto: CryptoProvider, certificate: Certificate): string {
  return uint8ArrayToHex(computeDigest(crypto, 'sha256', certificate.der));
}

/** NIST SP 800-78-5 table 2 pairs P-384 with SHA-384. */
export function getSigningDigestAlgorithm({ publicKeyAlgorithm }: Certificate): SigningDigestAlgorithm {
  return publicKeyAlgorithm.name === 'ec' && publicKeyAlgorithm.curve === 'P-384' ? 'sha384' : 'sha256';
}

export function isSameCertificate(first: Certificate, second: Certificate): boolean {
  return first.serialNumber === second.serialNumber && areUint8ArraysEqual(first.der, second.der);
}

/** Checks the issuer name and the signature, and nothing about the issuer's authority. */
export async function isIssuedBy(
  crypto: CryptoProvider,
  certificate: Certificate,
  issuer: Certificate,
): Promise<boolean> {
  if (certificate.canonicalIssuer !== issuer.canonicalSubject || !certificate.signatureAlgorithm)
    return false;
  return crypto.verifySignature({
    ...certificate.signatureAlgorithm,
    publicKeyDer: issuer.publicKeyDer,
    message: certificate.signedDer,
    signature: certificate.signature,
  });
}
