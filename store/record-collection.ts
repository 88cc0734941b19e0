import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@/core/storage-error';
import type { KeyValueStore } from '@/types/storage.type';

import { createKeyedMutex } from './keyed-mutex';
import { BACKUP_KEY_SUFFIX, createRecordCodec } from './record-codec';

export interface CollectionState<Value> {
  records: ReadonlyMap<string, Value>;
  /** Stored records that failed to parse. They are kept, and never overwritten without a backup. */
  unreadableIds: ReadonlySet<string>;
}

/** A zustand store with one AsyncStorage key per record. Its state changes only after a write succeeds. */
export interface RecordCollection<Value> {
  store: StoreApi<CollectionState<Value>>;
  /** Lists stored ids, whether or not their records are loaded. */
  listStoredIds(): Promise<string[]>;
  loadAllRecords(): Promise<void>;
  /** Loads one record unless it is already in memory. Undefined when it is absent or unreadable. */
  loadRecord(id: string): Promise<Value | undefined>;
  findRecord(id: string): Value | undefined;
  /** Throws `recordNotFound` when the record is not in memory. */
  getRecord(id: string): Value;
  listRecords(): Value[];
  saveRecord(record: Value): Promise<void>;
  /** Applies `update` to the latest value, after earlier writes to the same record. */
  updateRecord(id: string, update: (record: Value) => Value): Promise<Value>;
  deleteRecord(id: string): Promise<void>;
}

interface CollectionOptions {
  /** A write backs up an unreadable record and replaces it, instead of throwing `recordUnreadable`. */
  replacesUnreadableRecords?: boolean;
}

export function createRecordCollection<Value extends { id: string }>(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Value>,
  { replacesUnreadableRecords = false }: CollectionOptions = {},
): RecordCollection<Value> {
  const codec = createRecordCodec(schema);
  const mutex = createKeyedMutex();
  const store = createStore<CollectionState<Value>>(() => ({ records: new Map(), unreadableIds: new Set() }));

  const findRecord = (id: string) => store.getState().records.get(id);

  function getRecord(id: string): Value {
    const record = findRecord(id);
    if (!record) throw new StorageError('recordNotFound', `No record has the key ${keyPrefix}${id}`);
    return record;
  }

  async function listStoredIds(): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix) && !key.endsWith(BACKUP_KEY_SUFFIX))
      .map((key) => key.slice(keyPrefix.length));
  }

  async function loadRecords(ids: readonly string[]): Promise<void> {
    const entries = await keyValueStore.multiGet(ids.map((id) => keyPrefix + id));
    const records = new Map(store.getState().records);
    const unreadableIds = new Set(store.getState().unreadableIds);
    for (const [key, text] of entries) {
      if (text === null) continue;
      const id = key.slice(keyPrefix.length);
      const result = codec.decodeRecord(text);
      if (result.isReadable) records.set(id, result.value);
      else unreadableIds.add(id);
    }
    store.setState({ records, unreadableIds });
  }

  async function loadIfAbsent(id: string): Promise<Value | undefined> {
    if (!findRecord(id)) await loadRecords([id]);
    return findRecord(id);
  }

  /** An undefined `record` removes `id` from the state. */
  function setRecordState(id: string, record: Value | undefined): void {
    const records = new Map(store.getState().records);
    const unreadableIds = new Set(store.getState().unreadableIds);
    if (record) records.set(id, record);
    else records.delete(id);
    unreadableIds.delete(id);
    store.setState({ records, unreadableIds });
  }

  async function writeRecord(record: Value): Promise<void> {
    const key = keyPrefix + record.id;
    await loadIfAbsent(record.id);
    if (store.getState().unreadableIds.has(record.id)) {
      if (!replacesUnreadableRecords) {
        throw new StorageError('recordUnreadable', `The unreadable record at key ${key} is not overwritten`);
      }
      await keyValueStore.setItem(key + BACKUP_KEY_SUFFIX, (await keyValueStore.getItem(key)) ?? '');
    }
    await keyValueStore.setItem(key, codec.encodeRecord(record));
    setRecordState(record.id, record);
  }

  async function removeRecord(id: string): Promise<void> {
    const key = keyPrefix + id;
    if (replacesUnreadableRecords) await keyValueStore.removeItem(key + BACKUP_KEY_SUFFIX);
    await keyValueStore.removeItem(key);
    setRecordState(id, undefined);
  }

  return {
    store,
    listStoredIds,
    findRecord,
    getRecord,
    listRecords: () => [...store.getState().records.values()],
    async loadAllRecords() {
      const ids = await listStoredIds();
      if (ids.length > 0) await loadRecords(ids);
    },
    loadRecord: (id) => mutex.runExclusive(id, () => loadIfAbsent(id)),
    saveRecord: (record) => mutex.runExclusive(record.id, () => writeRecord(record)),
    updateRecord: (id, update) =>
      mutex.runExclusive(id, async () => {
        const updatedRecord = update(getRecord(id));
        await writeRecord(updatedRecord);
        return updatedRecord;
      }),
    deleteRecord: (id) => mutex.runExclusive(id, () => removeRecord(id)),
  };
}
