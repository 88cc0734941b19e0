import { createStore } from 'zustand/vanilla';

import { deferredDownloadSchema } from '@/types/deferred-download.type';
import { incomingFileRecordSchema, type PendingFile } from '@/types/incoming-file.type';
import { introductionRecordSchema } from '@/types/introduction.type';
import { deletedAccountSchema, sessionRecordSchema, SIGNED_OUT_SESSION } from '@/types/session.type';
import type { KeyValueStore } from '@/types/storage.type';

import { createRecordCollection } from './record-collection';
import { createSingletonRecord } from './singleton-record';

/** Creates the stores that belong to the device rather than to an account. */
export function createDeviceStores(keyValueStore: KeyValueStore) {
  return {
    deferredDownload: createSingletonRecord(
      keyValueStore,
      'device/deferred-download',
      deferredDownloadSchema,
      { version: null },
    ),
    incomingFiles: createRecordCollection(keyValueStore, 'device/incoming-files/', incomingFileRecordSchema),
    deletedAccount: createSingletonRecord(keyValueStore, 'device/deleted-account', deletedAccountSchema, {
      userId: null,
    }),
    introduction: createSingletonRecord(keyValueStore, 'device/introduction', introductionRecordSchema, {
      isCompleted: false,
    }),
    /** The incoming files that no account has started to import. It is not persisted. */
    pendingFiles: createStore<{ files: readonly PendingFile[] }>(() => ({ files: [] })),
    session: createSingletonRecord(keyValueStore, 'device/session', sessionRecordSchema, SIGNED_OUT_SESSION),
  };
}

export type DeviceStores = ReturnType<typeof createDeviceStores>;

export async function loadDeviceStores(
  stores: DeviceStores,
  onUnreadable: (error: unknown) => void,
): Promise<void> {
  await Promise.all([
    stores.deferredDownload.loadValue(onUnreadable),
    stores.incomingFiles.loadAllRecords(),
    stores.deletedAccount.loadValue(onUnreadable),
    stores.introduction.loadValue(onUnreadable),
    stores.session.loadValue(onUnreadable),
  ]);
  const files = stores.incomingFiles.listRecords();
  files.sort((first, second) => first.receivedAt.localeCompare(second.receivedAt));
  stores.pendingFiles.setState({ files });
}
