import { concatUint8Arrays } from 'uint8array-extras';

import { getTlvValue, parseTlvs } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { isWeakDigestAlgorithm, readSignatureAlgorithm } from '@/core/pki/algorithms';
import { readBitString, readChildren, readElement } from '@/core/pki/asn1-reader';
import { Tag } from '@/core/pki/asn1-tag';
import { encodeBitString, encodeElement, encodeOid, encodeSequence } from '@/core/pki/der-writer';
import { KeyAlgorithmOid } from '@/core/pki/oids';

/** SP 800-73-4 Part 2 tables 15 and 16. */
export const CVC_TAG = {
  certificate: 0x7f21,
  issuerId: 0x42,
  subjectId: 0x5f20,
  publicKey: 0x7f49,
  publicPoint: 0x86,
  role: 0x5f4c,
  signature: 0x5f37,
} as const;
export const CVC_ROLE = { card: 0x00, intermediate: 0x12 } as const;

/** A card verifiable certificate. */
export interface Cvc {
  issuerId: Uint8Array;
  subjectId: Uint8Array;
  role: number | undefined;
  publicPoint: Uint8Array;
  /** SubjectPublicKeyInfo. */
  publicKeyDer: Uint8Array;
  signedBytes: Uint8Array;
  /** DER `SEQUENCE{AlgorithmIdentifier, BIT STRING}`. */
  signatureInfo: Uint8Array;
}

export function parseCvc(encodedCvc: Uint8Array): Cvc {
  const body = getTlvValue(encodedCvc, CVC_TAG.certificate);
  const signedElements = parseTlvs(body).filter(({ tag }) => tag !== CVC_TAG.signature);
  const curveOid = encodeElement(Tag.oid, getTlvValue(body, CVC_TAG.publicKey, Tag.oid));
  const keyAlgorithm = encodeSequence(encodeOid(KeyAlgorithmOid.ec), curveOid);
  const publicPoint = getTlvValue(body, CVC_TAG.publicKey, CVC_TAG.publicPoint);
  return {
    issuerId: getTlvValue(body, CVC_TAG.issuerId),
    subjectId: getTlvValue(body, CVC_TAG.subjectId),
    role: getTlvValue(body, CVC_TAG.role)[0],
    publicPoint,
    publicKeyDer: encodeSequence(keyAlgorithm, encodeBitString(publicPoint)),
    signedBytes: concatUint8Arrays(signedElements.map(({ encoded }) => encoded)),
    signatureInfo: getTlvValue(body, CVC_TAG.signature),
  };
}

export async function verifyCvcSignature(
  crypto: CryptoProvider,
  cvc: Cvc,
  issuerPublicKeyDer: Uint8Array,
): Promise<boolean> {
  const [algorithmIdentifier, signature] = readChildren(readElement(cvc.signatureInfo));
  // The identifier selects the hash, not the cipher suite: real cards combine CS7 with RSA and SHA-256.
  const algorithm = readSignatureAlgorithm(algorithmIdentifier);
  if (!algorithm || isWeakDigestAlgorithm(algorithm.digestAlgorithm)) return false;
  return crypto.verifySignature({
    ...algorithm,
    publicKeyDer: issuerPublicKeyDer,
    message: cvc.signedBytes,
    signature: readBitString(signature),
  });
}
