import { deferredDownloadSchema } from '@/types/deferred-download.type';
import { introductionRecordSchema } from '@/types/introduction.type';
import { sessionRecordSchema, SIGNED_OUT_SESSION } from '@/types/session.type';
import type { KeyValueStore } from '@/types/storage.type';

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
    introduction: createSingletonRecord(keyValueStore, 'device/introduction', introductionRecordSchema, {
      isCompleted: false,
    }),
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
    stores.introduction.loadValue(onUnreadable),
    stores.session.loadValue(onUnreadable),
  ]);
}
