import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/types/storage.type';

import { createKeyedMutex } from './keyed-mutex';
import { BACKUP_KEY_SUFFIX, createRecordCodec } from './record-codec';

/** A zustand store for a record that exists once, such as settings. Its state changes after a write succeeds. */
export interface SingletonRecord<Value> {
  store: StoreApi<Value>;
  /**
   * The app cannot run without these records, so an unreadable one is copied to `<key>.unreadable`,
   * reported through `onUnreadable`, and replaced by the default value.
   */
  loadValue(onUnreadable: (error: unknown) => void): Promise<void>;
  getValue(): Value;
  /** A function is called with the latest value, after earlier writes. */
  updateValue(changes: Partial<Value> | ((value: Value) => Partial<Value>)): Promise<void>;
}

export function createSingletonRecord<Value extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): SingletonRecord<Value> {
  const codec = createRecordCodec(schema);
  const mutex = createKeyedMutex();
  const store = createStore<Value>(() => defaultValue);

  return {
    store,
    getValue: store.getState,
    async loadValue(onUnreadable) {
      const text = await keyValueStore.getItem(key);
      if (text === null) return;
      const result = codec.decodeRecord(text);
      if (result.isReadable) {
        store.setState(result.value, true);
        return;
      }
      await keyValueStore.setItem(key + BACKUP_KEY_SUFFIX, text);
      onUnreadable(result.error);
    },
    updateValue: (changes) =>
      mutex.runExclusive(key, async () => {
        const latestValue = store.getState();
        const value = { ...latestValue, ...(typeof changes === 'function' ? changes(latestValue) : changes) };
        await keyValueStore.setItem(key, codec.encodeRecord(value));
        store.setState(value, true);
      }),
  };
}
