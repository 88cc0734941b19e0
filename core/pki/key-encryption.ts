import { base64ToUint8Array, stringToUint8Array, uint8ArrayToBase64 } from 'uint8array-extras';
import { z } from 'zod';

import type { CryptoProvider } from '@/core/crypto-provider.type';

import { PkiError } from './pki-error';

const SCHEME = 'pbkdf2-sha256+aes-256-gcm';
const ITERATION_COUNT = 600_000;
const KEY_LENGTH = 32;
const SALT_LENGTH = 16;
const NONCE_LENGTH = 12;

export const encryptedKeySchema = z.object({
  scheme: z.literal(SCHEME),
  iterationCount: z.int().positive(),
  salt: z.base64(),
  nonce: z.base64(),
  ciphertext: z.base64(),
});

export type EncryptedKey = z.infer<typeof encryptedKeySchema>;

export async function encryptPrivateKey(
  crypto: CryptoProvider,
  privateKeyDer: Uint8Array,
  password: string,
): Promise<EncryptedKey> {
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const nonce = crypto.getRandomBytes(NONCE_LENGTH);
  const key = await deriveEncryptionKey(crypto, password, salt, ITERATION_COUNT);
  return {
    scheme: SCHEME,
    iterationCount: ITERATION_COUNT,
    salt: uint8ArrayToBase64(salt),
    nonce: uint8ArrayToBase64(nonce),
    ciphertext: uint8ArrayToBase64(crypto.encryptAesGcm(key, nonce, privateKeyDer)),
  };
}

/** Throws `passwordIncorrect`. */
export async function decryptPrivateKey(
  crypto: CryptoProvider,
  { iterationCount, salt, nonce, ciphertext }: EncryptedKey,
  password: string,
): Promise<Uint8Array> {
  const key = await deriveEncryptionKey(crypto, password, base64ToUint8Array(salt), iterationCount);
  const privateKeyDer = crypto.decryptAesGcm(key, base64ToUint8Array(nonce), base64ToUint8Array(ciphertext));
  if (!privateKeyDer)
    throw new PkiError('passwordIncorrect', 'AES-GCM tag of the private key does not match');
  return privateKeyDer;
}

function deriveEncryptionKey(
  crypto: CryptoProvider,
  password: string,
  salt: Uint8Array,
  iterationCount: number,
) {
  return crypto.derivePbkdf2Key({
    // Keyboards differ in whether they compose accents.
    password: stringToUint8Array(password.normalize('NFC')),
    salt,
    iterationCount,
    keyLength: KEY_LENGTH,
    digestAlgorithm: 'sha256',
  });
}
