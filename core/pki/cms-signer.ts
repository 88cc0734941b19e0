import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { encodeDigestAlgorithm, encodeSignatureAlgorithm } from './algorithms';
import { readElement } from './asn1-reader';
import { getConstructedContextTag } from './asn1-tag';
import { getSigningDigestAlgorithm } from './certificate';
import type { Certificate } from './certificate.type';
import {
  encodeElement,
  encodeInteger,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTime,
} from './der-writer';
import { ContentTypeOid, SignedAttributeOid } from './oids';
import type { SigningKey } from './signing-key.type';

export interface CmsSignatureRequest {
  /** Computed with `getSigningDigestAlgorithm(key.certificate)`. */
  contentDigest: Uint8Array;
  signingTime: Date;
}

const CMS_VERSION = 1;
const CONTEXT_0 = getConstructedContextTag(0);
/** Headers, algorithm identifiers and signed attributes need about 300 bytes. */
const MAX_STRUCTURE_SIZE = 384;
/** Two 49-byte INTEGERs in a SEQUENCE, for P-384. */
const MAX_ECDSA_SIGNATURE_SIZE = 104;

/** Returns an upper bound, in bytes, of what `createCmsSignature` returns for `key`. */
export function getMaxCmsSize({ certificate, issuerCertificates }: SigningKey): number {
  const { publicKeyAlgorithm, issuerDer, serialNumberDer } = certificate;
  const signatureSize =
    publicKeyAlgorithm.name === 'rsa'
      ? Math.ceil(publicKeyAlgorithm.modulusBitLength / 8)
      : MAX_ECDSA_SIGNATURE_SIZE;
  const chainSize = [certificate, ...issuerCertificates].reduce((sum, { der }) => sum + der.length, 0);
  return MAX_STRUCTURE_SIZE + chainSize + issuerDer.length + serialNumberDer.length + signatureSize;
}

/** Returns a detached SignedData (RFC 5652 section 5) in DER. */
export async function createCmsSignature(
  crypto: CryptoProvider,
  key: SigningKey,
  request: CmsSignatureRequest,
): Promise<Uint8Array> {
  const { certificate, issuerCertificates } = key;
  const digestAlgorithm = getSigningDigestAlgorithm(certificate);
  const signedAttributes = encodeSignedAttributes(crypto, certificate, request);
  const signerInfo = encodeSequence(
    encodeInteger(CMS_VERSION),
    encodeSequence(certificate.issuerDer, certificate.serialNumberDer),
    encodeDigestAlgorithm(digestAlgorithm),
    retagAsImplicit(signedAttributes),
    encodeSignatureAlgorithm(certificate.publicKeyAlgorithm.name, digestAlgorithm),
    encodeOctetString(await key.signMessage(signedAttributes)),
  );
  const signedData = encodeSequence(
    encodeInteger(CMS_VERSION),
    encodeSet(encodeDigestAlgorithm(digestAlgorithm)),
    encodeSequence(encodeOid(ContentTypeOid.data)),
    retagAsImplicit(encodeSet(certificate.der, ...issuerCertificates.map(({ der }) => der))),
    encodeSet(signerInfo),
  );
  return encodeSequence(encodeOid(ContentTypeOid.signedData), encodeElement(CONTEXT_0, signedData));
}

function retagAsImplicit(setDer: Uint8Array): Uint8Array {
  return encodeElement(CONTEXT_0, readElement(setDer).content);
}

function encodeSignedAttributes(
  crypto: CryptoProvider,
  certificate: Certificate,
  { contentDigest, signingTime }: CmsSignatureRequest,
): Uint8Array {
  // RFC 5035 section 4: ESSCertIDv2 omits its default hash algorithm, SHA-256.
  const certificateId = encodeSequence(encodeOctetString(computeDigest(crypto, 'sha256', certificate.der)));
  return encodeSet(
    encodeAttribute(SignedAttributeOid.contentType, encodeOid(ContentTypeOid.data)),
    encodeAttribute(SignedAttributeOid.signingTime, encodeTime(signingTime)),
    encodeAttribute(SignedAttributeOid.messageDigest, encodeOctetString(contentDigest)),
    encodeAttribute(SignedAttributeOid.signingCertificateV2, encodeSequence(encodeSequence(certificateId))),
  );
}

function encodeAttribute(oid: string, valueDer: Uint8Array): Uint8Array {
  return encodeSequence(encodeOid(oid), encodeSet(valueDer));
}
