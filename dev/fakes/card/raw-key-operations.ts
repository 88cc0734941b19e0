import { pow } from '@noble/curves/abstract/modular.js';
import { p256, p384 } from '@noble/curves/nist.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';

import type { EllipticCurve } from '@/core/crypto-provider.type';
import { readChildren, readElement, readOctetString, requireElement } from '@/core/pki/asn1-reader';
import type { SoftwareCredential } from '@/core/pki/software-key';

const CURVES = { 'P-256': p256, 'P-384': p384 };

/** Member indices in RSAPrivateKey (RFC 8017 appendix A.1.2) and ECPrivateKey (RFC 5915 section 3). */
const KEY_MEMBER_INDEX = { rsaModulus: 1, rsaPrivateExponent: 3, ecPrivateKey: 1 } as const;

function readKeyMember(privateKeyDer: Uint8Array, memberName: keyof typeof KEY_MEMBER_INDEX): Uint8Array {
  const [, , privateKey] = readChildren(readElement(privateKeyDer));
  const members = readChildren(readElement(readOctetString(privateKey)));
  return requireElement(members[KEY_MEMBER_INDEX[memberName]]).content;
}

/** The signature is deterministic (RFC 6979). */
export function signEcDigest(
  curve: EllipticCurve,
  { privateKeyDer }: SoftwareCredential,
  digest: Uint8Array,
): Uint8Array {
  return CURVES[curve].sign(digest, readKeyMember(privateKeyDer, 'ecPrivateKey'), {
    prehash: false,
    format: 'der',
  });
}

/** Signs `input` as a card does, without hashing or padding it. Null when its length does not fit the key. */
export function signRawInput(credential: SoftwareCredential, input: Uint8Array): Uint8Array | null {
  const { certificate, privateKeyDer } = credential;
  const algorithm = certificate.publicKeyAlgorithm;
  if (algorithm.name === 'ec') {
    const hasKeyLength = input.length === CURVES[algorithm.curve].lengths.secretKey;
    return hasKeyLength ? signEcDigest(algorithm.curve, credential, input) : null;
  }

  const modulus = bytesToNumberBE(readKeyMember(privateKeyDer, 'rsaModulus'));
  const exponent = bytesToNumberBE(readKeyMember(privateKeyDer, 'rsaPrivateExponent'));
  if (input.length * 8 !== modulus.toString(2).length) return null;
  return numberToBytesBE(pow(bytesToNumberBE(input), exponent, modulus), input.length);
}

export function getPublicPoint(curve: EllipticCurve, { privateKeyDer }: SoftwareCredential): Uint8Array {
  return CURVES[curve].getPublicKey(readKeyMember(privateKeyDer, 'ecPrivateKey'), false);
}

/** Returns the x-coordinate of the shared point. */
export function computeSharedSecret(
  curve: EllipticCurve,
  { privateKeyDer }: SoftwareCredential,
  peerPoint: Uint8Array,
): Uint8Array {
  return CURVES[curve].getSharedSecret(readKeyMember(privateKeyDer, 'ecPrivateKey'), peerPoint).subarray(1);
}
