import { type EncryptedKey, encryptedKeySchema } from '@/core/pki/key-encryption';
import type { SecureStore } from '@/types/storage.type';

/** The secure store holds 2,048 bytes per value, and an encrypted RSA-3072 key is already larger. */
const CHUNK_LENGTH = 2000;
/** Enough for RSA-16384, the largest key that OpenSSL accepts. */
const MAX_CHUNK_COUNT = 7;

function listChunkKeys(keyRef: string): string[] {
  return Array.from({ length: MAX_CHUNK_COUNT }, (_value, chunkIndex) => `${keyRef}.${chunkIndex}`);
}

export async function saveEncryptedKey(
  secureStore: SecureStore,
  keyRef: string,
  encryptedKey: EncryptedKey,
): Promise<void> {
  const json = JSON.stringify(encryptedKey);
  for (const [chunkIndex, chunkKey] of listChunkKeys(keyRef).entries()) {
    const chunk = json.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH);
    await (chunk ? secureStore.setItem(chunkKey, chunk) : secureStore.deleteItem(chunkKey));
  }
}

/** Returns null when the key is absent or incomplete, as after a restore from a backup. */
export async function loadEncryptedKey(
  secureStore: SecureStore,
  keyRef: string,
): Promise<EncryptedKey | null> {
  let json = '';
  for (const chunkKey of listChunkKeys(keyRef)) {
    const chunk = await secureStore.getItem(chunkKey);
    if (chunk === null) break;
    json += chunk;
  }
  // The object is flat and its values are Base64, so its only closing brace is its last character.
  return json.endsWith('}') ? encryptedKeySchema.parse(JSON.parse(json)) : null;
}

export async function deleteEncryptedKey(secureStore: SecureStore, keyRef: string): Promise<void> {
  await Promise.all(listChunkKeys(keyRef).map((chunkKey) => secureStore.deleteItem(chunkKey)));
}
