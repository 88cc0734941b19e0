import { constants, sign } from 'node:crypto';

import { hexToUint8Array, stringToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { computeDigest } from '@/core/digest';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';
import { browserCrypto } from '@/dev/preview/browser-crypto';

import { encodePem } from './pem';

const message = stringToUint8Array('abc');
// NIST SP 800-38A section F.2.1.
const aesKey = hexToUint8Array('2b7e151628aed2a6abf7158809cf4f3c');
const iv = hexToUint8Array('000102030405060708090a0b0c0d0e0f');
const plaintextBlock = hexToUint8Array('6bc1bee22e409f96e93d7e117393172a');
const ciphertextBlock = hexToUint8Array('7649abac8119b246cee98e9b12e9197d');
const nonce = iv.subarray(0, 12);

describe.each([
  { name: 'Node provider', crypto: nodeCrypto, peer: browserCrypto },
  { name: 'browser provider', crypto: browserCrypto, peer: nodeCrypto },
])('$name', ({ crypto, peer }) => {
  it.each([
    ['md5', '900150983cd24fb0'],
    ['sha1', 'a9993e364706816a'],
    ['sha256', 'ba7816bf8f01cfea'],
    ['sha384', 'cb00753f45a35e8b'],
    ['sha512', 'ddaf35a193617aba'],
  ] as const)('computes the %s test vector', (algorithm, expectedPrefix) => {
    expect(uint8ArrayToHex(computeDigest(crypto, algorithm, message)).slice(0, 16)).toBe(expectedPrefix);
  });

  it('keeps a digest unaffected by updates to its copy', () => {
    const digest = crypto.createDigest('sha256');
    digest.update(message);

    digest.copy().update(message);

    expect(digest.copy().digest()).toEqual(computeDigest(crypto, 'sha256', message));
  });

  it('computes the HMAC of RFC 4231 test case 2', () => {
    const data = stringToUint8Array('what do ya want for nothing?');

    expect(uint8ArrayToHex(crypto.computeHmac('sha256', stringToUint8Array('Jefe'), data))).toMatch(
      /^5bdcc146bf60754e/,
    );
  });

  it('derives the PBKDF2 key of RFC 6070', async () => {
    const key = await crypto.derivePbkdf2Key({
      password: stringToUint8Array('password'),
      salt: stringToUint8Array('salt'),
      iterationCount: 2,
      keyLength: 20,
      digestAlgorithm: 'sha1',
    });

    expect(uint8ArrayToHex(key)).toBe('ea6c014dc72d6f8ccd1ed92ace1d41f0d8de8957');
  });

  it('encrypts AES-CBC without padding', () => {
    expect(crypto.encryptAesCbc(aesKey, iv, plaintextBlock)).toEqual(ciphertextBlock);
  });

  it('decrypts AES-CBC without removing padding', () => {
    expect(crypto.decryptAesCbc(aesKey, iv, ciphertextBlock)).toEqual(plaintextBlock);
  });

  it('decrypts the AES-GCM output of the other provider', () => {
    expect(crypto.decryptAesGcm(aesKey, nonce, peer.encryptAesGcm(aesKey, nonce, message))).toEqual(message);
  });

  it('returns null for AES-GCM with a wrong key', () => {
    expect(crypto.decryptAesGcm(iv, nonce, crypto.encryptAesGcm(aesKey, nonce, message))).toBeNull();
  });

  it.each([
    ['rsa2048', 'rsaPkcs1', 'sha256'],
    ['p256', 'ecdsa', 'sha256'],
    ['p384', 'ecdsa', 'sha384'],
  ] as const)(
    'makes a %s signature that the other provider accepts',
    async (keyType, name, digestAlgorithm) => {
      const { privateKeyDer, certificate } = await issueTestCredential(crypto, { keyType });
      const request = { publicKeyDer: certificate.publicKeyDer, scheme: { name }, digestAlgorithm, message };

      const signature = await crypto.signMessage(privateKeyDer, digestAlgorithm, message);

      expect(await peer.verifySignature({ ...request, signature })).toBe(true);
      expect(await peer.verifySignature({ ...request, signature, message: iv })).toBe(false);
    },
  );

  it('verifies RSA-PSS', async () => {
    const { privateKeyDer, certificate } = await issueTestCredential(crypto);
    const key = encodePem('PRIVATE KEY', privateKeyDer);

    const isValid = await crypto.verifySignature({
      publicKeyDer: certificate.publicKeyDer,
      scheme: { name: 'rsaPss', saltLength: 32 },
      digestAlgorithm: 'sha256',
      message,
      signature: sign('sha256', message, { key, padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: 32 }),
    });

    expect(isValid).toBe(true);
  });

  it('resolves to false for a malformed public key', async () => {
    const request = { scheme: { name: 'ecdsa' }, digestAlgorithm: 'sha256', message, signature: iv } as const;

    expect(await crypto.verifySignature({ ...request, publicKeyDer: iv })).toBe(false);
  });

  it('generates an RSA key pair that the other provider can use', async () => {
    const { publicKeyDer, privateKeyDer } = await crypto.generateRsaKeyPair(2048);

    const signature = await peer.signMessage(privateKeyDer, 'sha256', message);

    const request = { scheme: { name: 'rsaPkcs1' }, digestAlgorithm: 'sha256', message, signature } as const;
    expect(await peer.verifySignature({ ...request, publicKeyDer })).toBe(true);
  });

  it.each(['P-256', 'P-384'] as const)('agrees on a %s secret with the other provider', (curve) => {
    const keyPair = crypto.generateEcdhKeyPair(curve);
    const peerKeyPair = peer.generateEcdhKeyPair(curve);

    expect(keyPair.computeSharedSecret(peerKeyPair.publicPoint)).toEqual(
      peerKeyPair.computeSharedSecret(keyPair.publicPoint),
    );
  });

  it('rejects an ECDH point that is not on the curve', () => {
    expect(() =>
      crypto.generateEcdhKeyPair('P-256').computeSharedSecret(new Uint8Array(65).fill(4)),
    ).toThrow();
  });
});
