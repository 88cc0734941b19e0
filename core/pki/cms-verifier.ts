import { areUint8ArraysEqual } from 'uint8array-extras';

import type { CryptoProvider, DigestAlgorithm } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { isWeakDigestAlgorithm, readDigestAlgorithm, readSignatureAlgorithm } from './algorithms';
import {
  type Asn1Element,
  createAsn1Error,
  findElement,
  type OptionalElement,
  readChildren,
  readOctetString,
  readOid,
  readTime,
  requireElement,
} from './asn1-reader';
import { getConstructedContextTag, Tag } from './asn1-tag';
import type { Certificate, SignatureAlgorithm } from './certificate.type';
import { encodeElement } from './der-writer';
import { readDistinguishedName } from './distinguished-name';
import { SignedAttributeOid } from './oids';
import { PkiError } from './pki-error';
import { readSignedData } from './signed-data';

interface CertificateHash {
  algorithm: DigestAlgorithm;
  hash: Uint8Array;
}

interface SignedAttributes {
  /** The message that the signer's key signed. */
  der: Uint8Array;
  contentTypeOid: string;
  messageDigest: Uint8Array;
  signingTime: Date | null;
  signerCertificateHashes: CertificateHash[];
}

export interface CmsSignature {
  /** The algorithm of the content digest. */
  digestAlgorithm: DigestAlgorithm;
  signerCertificate: Certificate;
  /** Every embedded certificate, the signer's included. None is trusted for being here. */
  certificates: Certificate[];
  signingTime: Date | null;
  contentTypeOid: string;
  signedAttributes: SignedAttributes | null;
  signatureAlgorithm: SignatureAlgorithm;
  signatureValue: Uint8Array;
}

export interface SignedContent {
  contentDigest: Uint8Array;
  /** Called only for a signature without signed attributes. */
  readContent: () => Uint8Array;
}

const SIGNED_ATTRIBUTES_TAG = getConstructedContextTag(0);

/** Parses a SignedData with one signer, in DER or BER. Padding after it is ignored. Throws `PkiError`. */
export function parseCmsSignature(contents: Uint8Array): CmsSignature {
  const { contentTypeOid, certificates, signerInfos } = readSignedData(contents);
  if (signerInfos.length !== 1) throw createAsn1Error(`expected 1 SignerInfo, found ${signerInfos.length}`);
  const [, signerIdentifier, digestIdentifier, ...otherMembers] = readChildren(signerInfos[0]);
  const attributeSet = findElement(otherMembers, SIGNED_ATTRIBUTES_TAG);
  const signedAttributes = attributeSet ? readSignedAttributes(attributeSet) : null;
  return {
    ...readAlgorithms(digestIdentifier, findElement(otherMembers, Tag.sequence)),
    signerCertificate: findSignerCertificate(certificates, requireElement(signerIdentifier)),
    certificates,
    signingTime: signedAttributes?.signingTime ?? null,
    contentTypeOid,
    signedAttributes,
    signatureValue: readOctetString(findElement(otherMembers, Tag.octetString)),
  };
}

/** Checks integrity only: that the key of `signature.signerCertificate` signed the content. */
export async function verifyCmsSignature(
  crypto: CryptoProvider,
  signature: CmsSignature,
  { contentDigest, readContent }: SignedContent,
): Promise<boolean> {
  const { signedAttributes, signerCertificate } = signature;
  if (signedAttributes) {
    const isConsistent =
      signedAttributes.contentTypeOid === signature.contentTypeOid &&
      areUint8ArraysEqual(signedAttributes.messageDigest, contentDigest) &&
      signedAttributes.signerCertificateHashes.every(({ algorithm, hash }) =>
        areUint8ArraysEqual(hash, computeDigest(crypto, algorithm, signerCertificate.der)),
      );
    if (!isConsistent) return false;
  }
  return crypto.verifySignature({
    ...signature.signatureAlgorithm,
    publicKeyDer: signerCertificate.publicKeyDer,
    message: signedAttributes?.der ?? readContent(),
    signature: signature.signatureValue,
  });
}

function requireAlgorithm<Algorithm>(algorithm: Algorithm | null, fieldName: string): Algorithm {
  if (algorithm === null) throw new PkiError('unsupportedAlgorithm', `${fieldName} is not supported`);
  return algorithm;
}

function readAlgorithms(digestIdentifier: OptionalElement, signatureIdentifier: OptionalElement) {
  const digestAlgorithm = requireAlgorithm(readDigestAlgorithm(digestIdentifier), 'digestAlgorithm');
  const signatureAlgorithm = requireAlgorithm(
    readSignatureAlgorithm(signatureIdentifier, digestAlgorithm),
    'signatureAlgorithm',
  );
  // Callers evaluate strength by `digestAlgorithm`, so a strong one must not accompany a weak signature digest.
  if (isWeakDigestAlgorithm(signatureAlgorithm.digestAlgorithm) && !isWeakDigestAlgorithm(digestAlgorithm)) {
    throw new PkiError(
      'unsupportedAlgorithm',
      `signatureAlgorithm uses ${signatureAlgorithm.digestAlgorithm}, but digestAlgorithm is ${digestAlgorithm}`,
    );
  }
  return { digestAlgorithm, signatureAlgorithm };
}

function findSignerCertificate(certificates: Certificate[], identifier: Asn1Element): Certificate {
  const signerCertificate = certificates.find(createSignerPredicate(identifier));
  if (!signerCertificate) throw createAsn1Error('no embedded certificate matches the SignerIdentifier');
  return signerCertificate;
}

/** A SignerIdentifier is an issuer and serial number, or a subject key identifier. */
function createSignerPredicate(identifier: Asn1Element): (certificate: Certificate) => boolean {
  if (identifier.tag !== Tag.sequence) {
    const keyIdentifier = readOctetString(identifier);
    return ({ subjectKeyIdentifier }) =>
      subjectKeyIdentifier !== null && areUint8ArraysEqual(subjectKeyIdentifier, keyIdentifier);
  }
  const [issuer, serialNumber] = readChildren(identifier);
  const { canonicalName } = readDistinguishedName(issuer);
  return ({ canonicalIssuer, serialNumberDer }) =>
    canonicalIssuer === canonicalName &&
    areUint8ArraysEqual(serialNumberDer, requireElement(serialNumber).bytes);
}

function readSignedAttributes(attributeSet: Asn1Element): SignedAttributes {
  const attributes = readChildren(attributeSet).map((attribute) => {
    const [oid, values] = readChildren(attribute);
    return { oid: readOid(oid), values };
  });
  const getSingleValue = (oid: string): OptionalElement => {
    const values = attributes.filter((item) => item.oid === oid).flatMap((item) => readChildren(item.values));
    if (values.length > 1) throw createAsn1Error(`signed attribute ${oid} has ${values.length} values`);
    return values[0];
  };
  const signingTime = getSingleValue(SignedAttributeOid.signingTime);
  return {
    // RFC 5652 section 5.4: the signature covers the attributes under the SET tag.
    der: encodeElement(Tag.set, attributeSet.content),
    contentTypeOid: readOid(getSingleValue(SignedAttributeOid.contentType)),
    messageDigest: readOctetString(getSingleValue(SignedAttributeOid.messageDigest)),
    signingTime: signingTime ? readTime(signingTime) : null,
    signerCertificateHashes: [
      readSignerCertificateHash(getSingleValue(SignedAttributeOid.signingCertificate), 'sha1'),
      readSignerCertificateHash(getSingleValue(SignedAttributeOid.signingCertificateV2), 'sha256'),
    ].filter((hash) => hash !== null),
  };
}

/** RFC 5035 section 5.4: the first ESSCertID identifies the signer's certificate. */
function readSignerCertificateHash(
  signingCertificate: OptionalElement,
  defaultAlgorithm: DigestAlgorithm,
): CertificateHash | null {
  if (!signingCertificate) return null;
  const [certificateIds] = readChildren(signingCertificate);
  const members = readChildren(readChildren(certificateIds)[0]);
  const algorithm = members[0]?.tag === Tag.sequence ? readDigestAlgorithm(members[0]) : defaultAlgorithm;
  return {
    algorithm: requireAlgorithm(algorithm, 'ESSCertIDv2 hashAlgorithm'),
    hash: readOctetString(findElement(members, Tag.octetString)),
  };
}
