import { cbc, gcm } from '@noble/ciphers/aes.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { hmac } from '@noble/hashes/hmac.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

import type {
  CryptoProvider,
  DigestAlgorithm,
  KeyPair,
  Pbkdf2Request,
  SignatureVerificationRequest,
  StreamingDigest,
} from '@/core/crypto-provider.type';
import { readAlgorithmIdentifier } from '@/core/pki/algorithms';
import {
  type OptionalElement,
  readBitString,
  readChildren,
  readElement,
  readOctetString,
  readOid,
} from '@/core/pki/asn1-reader';
import { KeyAlgorithmOid } from '@/core/pki/oids';

interface NobleHash {
  update(bytes: Uint8Array): unknown;
  clone(): NobleHash;
  digest(): Uint8Array;
}

const HASHES = { md5, sha1, sha256, sha384, sha512 };
const ECDH_CURVES = { 'P-256': p256, 'P-384': p384 };
const CURVES_BY_OID = new Map([
  ['1.2.840.10045.3.1.7', p256],
  ['1.3.132.0.34', p384],
  ['1.3.132.0.35', p521],
]);
const ECDSA_OPTIONS = { prehash: false, lowS: false, format: 'der' } as const;
const RSA_PKCS1 = 'RSASSA-PKCS1-v1_5';

function getWebCryptoHashName(algorithm: DigestAlgorithm): string {
  return algorithm.replace('sha', 'SHA-');
}

function wrapHash(hash: NobleHash): StreamingDigest {
  return {
    update(bytes) {
      hash.update(bytes);
    },
    copy: () => wrapHash(hash.clone()),
    digest: () => hash.digest(),
  };
}

function findCurve(keyAlgorithm: OptionalElement) {
  const { oid, parameters } = readAlgorithmIdentifier(keyAlgorithm);
  return oid === KeyAlgorithmOid.ec ? CURVES_BY_OID.get(readOid(parameters)) : undefined;
}

async function generateRsaKeyPair(modulusLength: number): Promise<KeyPair> {
  const algorithm = {
    name: RSA_PKCS1,
    modulusLength,
    publicExponent: Uint8Array.of(1, 0, 1),
    hash: 'SHA-256',
  };
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  return {
    publicKeyDer: new Uint8Array(await crypto.subtle.exportKey('spki', publicKey)),
    privateKeyDer: new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey)),
  };
}

async function signMessage(privateKeyDer: Uint8Array, digestAlgorithm: DigestAlgorithm, message: Uint8Array) {
  const [, keyAlgorithm, privateKey] = readChildren(readElement(privateKeyDer));
  const curve = findCurve(keyAlgorithm);
  if (curve) {
    const [, scalar] = readChildren(readElement(readOctetString(privateKey)));
    return curve.sign(HASHES[digestAlgorithm](message), readOctetString(scalar), ECDSA_OPTIONS);
  }
  const algorithm = { name: RSA_PKCS1, hash: getWebCryptoHashName(digestAlgorithm) };
  const key = await crypto.subtle.importKey('pkcs8', privateKeyDer.slice(), algorithm, false, ['sign']);
  return new Uint8Array(await crypto.subtle.sign(algorithm, key, message.slice()));
}

async function verifySignature(request: SignatureVerificationRequest): Promise<boolean> {
  const { publicKeyDer, scheme, digestAlgorithm, message, signature } = request;
  const [keyAlgorithm, publicKey] = readChildren(readElement(publicKeyDer));
  const curve = findCurve(keyAlgorithm);
  if (curve) {
    return curve.verify(signature, HASHES[digestAlgorithm](message), readBitString(publicKey), ECDSA_OPTIONS);
  }
  const algorithm = {
    ...scheme,
    name: scheme.name === 'rsaPss' ? 'RSA-PSS' : RSA_PKCS1,
    hash: getWebCryptoHashName(digestAlgorithm),
  };
  const key = await crypto.subtle.importKey('spki', publicKeyDer.slice(), algorithm, false, ['verify']);
  return crypto.subtle.verify(algorithm, key, signature.slice(), message.slice());
}

async function derivePbkdf2Key(request: Pbkdf2Request): Promise<Uint8Array> {
  const key = await crypto.subtle.importKey('raw', request.password.slice(), 'PBKDF2', false, ['deriveBits']);
  const algorithm = {
    name: 'PBKDF2',
    salt: request.salt.slice(),
    iterations: request.iterationCount,
    hash: getWebCryptoHashName(request.digestAlgorithm),
  };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, request.keyLength * 8));
}

/** WebCrypto has neither synchronous nor streaming operations, so @noble supplies those. */
export const browserCrypto: CryptoProvider = {
  createDigest: (algorithm) => wrapHash(HASHES[algorithm].create()),
  computeHmac: (algorithm, key, message) => hmac(HASHES[algorithm], key, message),
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  generateRsaKeyPair,
  signMessage,
  verifySignature: (request) => verifySignature(request).catch(() => false),
  generateEcdhKeyPair(curveName) {
    const curve = ECDH_CURVES[curveName];
    const secretKey = curve.utils.randomSecretKey();
    return {
      publicPoint: curve.getPublicKey(secretKey, false),
      computeSharedSecret: (peerPoint) => curve.getSharedSecret(secretKey, peerPoint).slice(1),
    };
  },
  encryptAesCbc: (key, iv, plaintext) => cbc(key, iv, { disablePadding: true }).encrypt(plaintext),
  decryptAesCbc: (key, iv, ciphertext) => cbc(key, iv, { disablePadding: true }).decrypt(ciphertext),
  encryptAesGcm: (key, nonce, plaintext) => gcm(key, nonce).encrypt(plaintext),
  decryptAesGcm(key, nonce, ciphertextAndTag) {
    const cipher = gcm(key, nonce);
    try {
      return cipher.decrypt(ciphertextAndTag);
    } catch {
      // `decrypt` reports a tag mismatch by throwing.
      return null;
    }
  },
  derivePbkdf2Key,
};
