import { randomUUID } from 'node:crypto';

import { createMemoryDeviceStorage, type DeviceStorage } from '@/dev/fakes/device-storage';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeDocumentPicker } from '@/dev/fakes/fake-document-picker';
import { createFakePhotoLibrary } from '@/dev/fakes/fake-photo-library';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { readNodeFont } from '@/dev/fakes/node-fonts';
import { createApiBillingService } from '@/services/billing/api-billing-service';
import type { Adapters } from '@/types/adapters.type';

function createNodeAdapters(storage: DeviceStorage) {
  const device = createFakeDevice(storage);
  const inertAdapters: Pick<Adapters, 'cardTransports' | 'openSystemSettings' | 'PageViewer'> = {
    cardTransports: [],
    openSystemSettings: () => Promise.resolve(),
    PageViewer: () => null,
  };
  return {
    ...device,
    ...inertAdapters,
    // fetch refuses port 1 without opening a connection, so every API call fails as it does offline.
    apiBaseUrl: 'http://127.0.0.1:1',
    clock: createFakeClock(),
    createBillingService: createApiBillingService,
    crypto: nodeCrypto,
    documentPicker: createFakeDocumentPicker(),
    generateId: (): string => randomUUID(),
    photoLibrary: createFakePhotoLibrary(device.fileSystem),
    readFont: readNodeFont,
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createNodeAdapters>;

/** Returns the adapters of a Node test. Passing the same `storage` again simulates a restart. */
export function createTestAdapters<Overrides extends Partial<Adapters> = object>(
  overrides?: Overrides,
  storage = createMemoryDeviceStorage(),
): TestAdapters & Overrides {
  return Object.assign(createNodeAdapters(storage), overrides);
}
