import { stringToUint8Array } from 'uint8array-extras';

import type { SecureStore } from '@/types/storage.type';

import { createMemoryStorage, type EntryStorage } from './entry-storage';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_SIZE_BYTES = 2048;

function assertValidKey(key: string): void {
  if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN.source}`);
}

export function createMemorySecureStore(storage: EntryStorage<string> = createMemoryStorage()): SecureStore {
  return {
    async getItem(key) {
      assertValidKey(key);
      return Promise.resolve(storage.entries.get(key) ?? null);
    },
    async setItem(key, value) {
      assertValidKey(key);
      const valueSize = stringToUint8Array(value).length;
      if (valueSize > MAX_VALUE_SIZE_BYTES) {
        throw new RangeError(
          `The value of key "${key}" has ${valueSize} bytes, above ${MAX_VALUE_SIZE_BYTES}`,
        );
      }
      await storage.setValue(key, value);
    },
    async deleteItem(key) {
      assertValidKey(key);
      await storage.deleteValue(key);
    },
  };
}
