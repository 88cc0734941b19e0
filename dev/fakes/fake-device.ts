import { createIncomingFileQueue } from '@/native/incoming-file-queue';

import type { DeviceStorage } from './device-storage';
import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { createFakeDeviceAuthenticator } from './fake-device-authenticator';
import { createFakeHaptics } from './fake-haptics';
import { createFakeMailComposer } from './fake-mail-composer';
import { createFakeNetwork } from './fake-network';
import { createFakeScreenCaptureGuard } from './fake-screen-capture-guard';
import { createFakeShareSheet } from './fake-share-sheet';
import { createFetchFileTransfer } from './fetch-file-transfer';
import { createMemoryFileSystem } from './memory-file-system';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { createMemorySecureStore } from './memory-secure-store';

/** Creates the stand-ins that Node tests and the preview have in common. */
export function createFakeDevice(storage: DeviceStorage) {
  const fileSystem = createMemoryFileSystem(storage.files);
  return {
    appLifecycle: createFakeAppLifecycle(),
    crashReporter: createFakeCrashReporter(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    fileSystem,
    fileTransfer: createFetchFileTransfer(fileSystem),
    haptics: createFakeHaptics(),
    incomingFileSource: createIncomingFileQueue(),
    keyValueStore: createMemoryKeyValueStore(storage.records),
    mailComposer: createFakeMailComposer(fileSystem),
    network: createFakeNetwork(),
    screenCaptureGuard: createFakeScreenCaptureGuard(),
    secureStore: createMemorySecureStore(storage.secrets),
    shareSheet: createFakeShareSheet(fileSystem),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
