import { areUint8ArraysEqual, concatUint8Arrays, hexToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { applyRc4 } from './rc4';

/** The empty password, padded: ISO 32000-2 section 7.6.4.3.2. */
const PASSWORD_PADDING = hexToUint8Array('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a');
const HARDENED_HASH_ALGORITHMS = ['sha256', 'sha384', 'sha512'] as const;

/** The entries of the encryption dictionary: ISO 32000-2 table 21. */
export interface EncryptionParameters {
  handlerRevision: number;
  keySizeBytes: number;
  ownerEntry: Uint8Array;
  userEntry: Uint8Array;
  encryptedUserKey: Uint8Array;
  permissionFlags: number;
  fileId: Uint8Array;
  isMetadataEncrypted: boolean;
}

export function encodeLittleEndian(value: number, byteCount: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24).subarray(0, byteCount);
}

/** Algorithm 2. */
function deriveMd5Key(crypto: CryptoProvider, parameters: EncryptionParameters): Uint8Array {
  const { handlerRevision, keySizeBytes, ownerEntry, permissionFlags, fileId } = parameters;
  const parts = [
    PASSWORD_PADDING,
    ownerEntry.subarray(0, 32),
    encodeLittleEndian(permissionFlags, 4),
    fileId,
  ];
  if (handlerRevision >= 4 && !parameters.isMetadataEncrypted) parts.push(encodeLittleEndian(-1, 4));
  const roundCount = handlerRevision >= 3 ? 51 : 1;
  let key: Uint8Array = concatUint8Arrays(parts);
  for (let round = 0; round < roundCount; round++) {
    key = computeDigest(crypto, 'md5', key).subarray(0, keySizeBytes);
  }
  return key;
}

/** Algorithms 4 and 5. */
function computeUserEntry(
  crypto: CryptoProvider,
  parameters: EncryptionParameters,
  key: Uint8Array,
): Uint8Array {
  if (parameters.handlerRevision < 3) return applyRc4(key, PASSWORD_PADDING);
  let entry = computeDigest(crypto, 'md5', concatUint8Arrays([PASSWORD_PADDING, parameters.fileId]));
  for (let round = 0; round < 20; round++) {
    const roundKey = key.map((byte) => byte ^ round);
    entry = applyRc4(roundKey, entry);
  }
  return entry;
}

/** Algorithm 2.B for the empty password. Revision 5 stops after the first digest. */
function computeHardenedHash(crypto: CryptoProvider, handlerRevision: number, salt: Uint8Array): Uint8Array {
  let hash = computeDigest(crypto, 'sha256', salt);
  if (handlerRevision === 5) return hash;
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round++) {
    const block = concatUint8Arrays(new Array<Uint8Array>(64).fill(hash));
    const ciphertext = crypto.encryptAesCbc(hash.subarray(0, 16), hash.subarray(16, 32), block);
    const remainder = ciphertext.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    hash = computeDigest(crypto, HARDENED_HASH_ALGORITHMS[remainder] ?? 'sha256', ciphertext);
    lastByte = ciphertext[ciphertext.length - 1] ?? 0;
  }
  return hash.subarray(0, 32);
}

/** Algorithm 2.A. */
function decryptAes256Key(crypto: CryptoProvider, parameters: EncryptionParameters): Uint8Array | null {
  const { handlerRevision, userEntry, encryptedUserKey } = parameters;
  const passwordHash = computeHardenedHash(crypto, handlerRevision, userEntry.subarray(32, 40));
  if (!areUint8ArraysEqual(passwordHash, userEntry.subarray(0, 32)) || encryptedUserKey.length < 32)
    return null;
  const intermediateKey = computeHardenedHash(crypto, handlerRevision, userEntry.subarray(40, 48));
  return crypto.decryptAesCbc(intermediateKey, new Uint8Array(16), encryptedUserKey.subarray(0, 32));
}

/** Returns the file encryption key, or null when the user password is not empty. */
export function deriveFileKey(crypto: CryptoProvider, parameters: EncryptionParameters): Uint8Array | null {
  if (parameters.handlerRevision >= 5) return decryptAes256Key(crypto, parameters);
  const key = deriveMd5Key(crypto, parameters);
  const expectedEntry = computeUserEntry(crypto, parameters, key);
  return areUint8ArraysEqual(expectedEntry, parameters.userEntry.subarray(0, expectedEntry.length))
    ? key
    : null;
}
