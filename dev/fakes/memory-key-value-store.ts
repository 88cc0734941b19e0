import { stringToUint8Array } from 'uint8array-extras';

import type { KeyValueStore } from '@/types/storage.type';

import { createMemoryStorage, type EntryStorage } from './entry-storage';

/** Android cannot read back an AsyncStorage value larger than its SQLite cursor window. */
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;

export function createMemoryKeyValueStore(
  storage: EntryStorage<string> = createMemoryStorage(),
): KeyValueStore {
  const findValue = (key: string) => storage.entries.get(key) ?? null;
  return {
    getAllKeys: () => Promise.resolve([...storage.entries.keys()]),
    getItem: (key) => Promise.resolve(findValue(key)),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, findValue(key)] as const)),
    async setItem(key, value) {
      const valueSize = stringToUint8Array(value).length;
      if (valueSize > MAX_VALUE_SIZE_BYTES) {
        throw new RangeError(
          `The value of key "${key}" has ${valueSize} bytes, above ${MAX_VALUE_SIZE_BYTES}`,
        );
      }
      await storage.setValue(key, value);
    },
    removeItem: (key) => storage.deleteValue(key),
  };
}
