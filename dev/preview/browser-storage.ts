import { clear, createStore, del, entries, set, setMany } from 'idb-keyval';

import type { EntryStorage } from '@/dev/fakes/entry-storage';
import type { DeviceStorage, StorageSnapshot } from '@/dev/fakes/device-storage';

/** Mirrors an IndexedDB store in memory, because the app reads files synchronously. */
async function openIndexedDbStorage<Value>(
  name: string,
  replacementEntries?: [string, Value][],
): Promise<EntryStorage<Value>> {
  const store = createStore(`cachet-sign-${name}`, name);
  if (replacementEntries) {
    await clear(store);
    await setMany(replacementEntries, store);
  }
  const cachedEntries = new Map(await entries<string, Value>(store));
  return {
    entries: cachedEntries,
    async setValue(key, value) {
      await set(key, value, store);
      cachedEntries.set(key, value);
    },
    async deleteValue(key) {
      await del(key, store);
      cachedEntries.delete(key);
    },
  };
}

/** Opens the storage that survives a reload. `snapshot` replaces its contents. */
export async function openBrowserStorage(snapshot?: StorageSnapshot): Promise<DeviceStorage> {
  const [files, records, secrets] = await Promise.all([
    openIndexedDbStorage('files', snapshot?.files),
    openIndexedDbStorage('records', snapshot?.records),
    openIndexedDbStorage('secrets', snapshot?.secrets),
  ]);
  return { files, records, secrets };
}
