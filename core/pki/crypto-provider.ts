import { concatUint8Arrays, isUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import type {
  CryptoProvider,
  EcdhKeyPair,
  EllipticCurve,
  KeyPair,
  SignatureVerificationRequest,
  StreamingDigest,
} from '@/core/crypto-provider.type';

import type { BytesCallback, CipherObject, CryptoModule, HashObject } from './crypto-module.type';
import { encodePem } from './pem';

const OPENSSL_CURVE_NAMES = { 'P-256': 'prime256v1', 'P-384': 'secp384r1' } as const;
const RSA_PUBLIC_EXPONENT = 65537;
const GCM_TAG_LENGTH = 16;

/** Results are copied out of the module's `Buffer`, whose `slice` and `toString` differ from Uint8Array's. */
export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
  return {
    createDigest: (algorithm) => wrapHash(cryptoModule.createHash(algorithm)),
    computeHmac(algorithm, key, message) {
      const hmac = cryptoModule.createHmac(algorithm, key);
      hmac.update(message);
      return new Uint8Array(hmac.digest());
    },
    getRandomBytes: (length) => new Uint8Array(cryptoModule.randomBytes(length)),
    generateRsaKeyPair: (modulusBitLength) => generateRsaKeyPair(cryptoModule, modulusBitLength),
    signMessage: (privateKeyDer, digestAlgorithm, message) =>
      promisifyOperation((callback) =>
        cryptoModule.sign(
          digestAlgorithm,
          message,
          { key: encodePem('PRIVATE KEY', privateKeyDer) },
          callback,
        ),
      ),
    verifySignature: (request) => Promise.resolve(verifySignature(cryptoModule, request)),
    generateEcdhKeyPair: (curve) => generateEcdhKeyPair(cryptoModule, curve),
    encryptAesCbc: (key, iv, plaintext) =>
      runCipher(
        cryptoModule.createCipheriv(getAesName(key, 'cbc'), key, iv).setAutoPadding(false),
        plaintext,
      ),
    decryptAesCbc: (key, iv, ciphertext) =>
      runCipher(
        cryptoModule.createDecipheriv(getAesName(key, 'cbc'), key, iv).setAutoPadding(false),
        ciphertext,
      ),
    encryptAesGcm(key, nonce, plaintext) {
      const cipher = cryptoModule.createCipheriv(getAesName(key, 'gcm'), key, nonce);
      return concatUint8Arrays([runCipher(cipher, plaintext), cipher.getAuthTag()]);
    },
    decryptAesGcm(key, nonce, ciphertextAndTag) {
      if (ciphertextAndTag.length < GCM_TAG_LENGTH) return null;
      const decipher = cryptoModule.createDecipheriv(getAesName(key, 'gcm'), key, nonce);
      decipher.setAuthTag(ciphertextAndTag.subarray(-GCM_TAG_LENGTH));
      try {
        return runCipher(decipher, ciphertextAndTag.subarray(0, -GCM_TAG_LENGTH));
      } catch {
        // `final` reports a tag mismatch by throwing.
        return null;
      }
    },
    derivePbkdf2Key: ({ password, salt, iterationCount, keyLength, digestAlgorithm }) =>
      promisifyOperation((callback) =>
        cryptoModule.pbkdf2(password, salt, iterationCount, keyLength, digestAlgorithm, callback),
      ),
  };
}

function promisifyOperation(startOperation: (callback: BytesCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    startOperation((error, bytes) => {
      if (bytes) resolve(new Uint8Array(bytes));
      else reject(new Error('crypto module operation failed', { cause: error }));
    });
  });
}

function wrapHash(hash: HashObject): StreamingDigest {
  return {
    update(bytes) {
      hash.update(bytes);
    },
    copy: () => wrapHash(hash.copy()),
    digest: () => new Uint8Array(hash.digest()),
  };
}

function generateRsaKeyPair(cryptoModule: CryptoModule, modulusLength: number): Promise<KeyPair> {
  return new Promise((resolve, reject) => {
    cryptoModule.generateKeyPair(
      'rsa',
      {
        modulusLength,
        publicExponent: RSA_PUBLIC_EXPONENT,
        publicKeyEncoding: { type: 'spki', format: 'der' },
        privateKeyEncoding: { type: 'pkcs8', format: 'der' },
      },
      (error, publicKey, privateKey) => {
        if (isEncodedKey(publicKey) && isEncodedKey(privateKey)) {
          resolve({ publicKeyDer: new Uint8Array(publicKey), privateKeyDer: new Uint8Array(privateKey) });
        } else {
          reject(new Error(`RSA-${modulusLength} key generation failed`, { cause: error }));
        }
      },
    );
  });
}

/** Node returns a Buffer, and react-native-quick-crypto an ArrayBuffer. */
function isEncodedKey(key: unknown): key is Uint8Array | ArrayBuffer {
  return isUint8Array(key) || key instanceof ArrayBuffer;
}

function verifySignature(cryptoModule: CryptoModule, request: SignatureVerificationRequest): boolean {
  const { publicKeyDer, scheme, digestAlgorithm, message, signature } = request;
  const paddingOptions =
    scheme.name === 'rsaPss'
      ? { padding: cryptoModule.constants.RSA_PKCS1_PSS_PADDING, saltLength: scheme.saltLength }
      : {};
  const publicKey = { key: encodePem('PUBLIC KEY', publicKeyDer), ...paddingOptions };
  try {
    return cryptoModule.verify(digestAlgorithm, message, publicKey, signature);
  } catch {
    // OpenSSL throws for a malformed key, and for a scheme that the key does not support.
    return false;
  }
}

function generateEcdhKeyPair(cryptoModule: CryptoModule, curve: EllipticCurve): EcdhKeyPair {
  const ecdh = cryptoModule.createECDH(OPENSSL_CURVE_NAMES[curve]);
  return {
    publicPoint: new Uint8Array(ecdh.generateKeys()),
    // react-native-quick-crypto accepts a string or its own Buffer here, but no Uint8Array.
    computeSharedSecret: (peerPoint) => new Uint8Array(ecdh.computeSecret(uint8ArrayToHex(peerPoint), 'hex')),
  };
}

function getAesName(key: Uint8Array, mode: 'cbc' | 'gcm'): string {
  return `aes-${key.length * 8}-${mode}`;
}

function runCipher(cipher: CipherObject, input: Uint8Array): Uint8Array {
  return concatUint8Arrays([cipher.update(input), cipher.final()]);
}
