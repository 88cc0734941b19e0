import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { createFakeDeviceAuthenticator } from './fake-device-authenticator';
import { createFakeHaptics } from './fake-haptics';
import { createFakeIncomingFileSource } from './fake-incoming-file-source';
import { createFakeMailComposer } from './fake-mail-composer';
import { createFakeNetwork } from './fake-network';
import { createFakeScreenCaptureGuard } from './fake-screen-capture-guard';
import { createFakeShareSheet } from './fake-share-sheet';
import type { MemoryFileSystem } from './memory-file-system';

/** Creates the stand-ins that Node tests and the preview have in common. */
export function createFakeDevice(fileSystem: MemoryFileSystem) {
  return {
    appLifecycle: createFakeAppLifecycle(),
    crashReporter: createFakeCrashReporter(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    fileSystem,
    haptics: createFakeHaptics(),
    incomingFileSource: createFakeIncomingFileSource(),
    mailComposer: createFakeMailComposer(fileSystem),
    network: createFakeNetwork(),
    screenCaptureGuard: createFakeScreenCaptureGuard(),
    shareSheet: createFakeShareSheet(fileSystem),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
