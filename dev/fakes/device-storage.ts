import { createMemoryStorage, type EntryStorage } from './entry-storage';

/** Everything that a simulated device keeps across a restart. */
export interface DeviceStorage {
  files: EntryStorage<Uint8Array>;
  records: EntryStorage<string>;
  secrets: EntryStorage<string>;
}

export interface StorageSnapshot {
  files: [string, Uint8Array][];
  records: [string, string][];
  secrets: [string, string][];
}

export function createMemoryDeviceStorage(snapshot?: StorageSnapshot): DeviceStorage {
  return {
    files: createMemoryStorage(snapshot?.files),
    records: createMemoryStorage(snapshot?.records),
    secrets: createMemoryStorage(snapshot?.secrets),
  };
}

export function takeStorageSnapshot({ files, records, secrets }: DeviceStorage): StorageSnapshot {
  return { files: [...files.entries], records: [...records.entries], secrets: [...secrets.entries] };
}
