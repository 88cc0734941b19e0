import { getRandomValues, randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoProvider } from '@/core/pki/crypto-provider';
import type { CrashReporter, PlatformAdapters } from '@/types/adapters.type';

import { appLifecycle } from './app-lifecycle';
import { deviceAuthenticator } from './device-authenticator';
import { documentPicker } from './document-picker';
import { fileSystem } from './file-system';
import { fileTransfer } from './file-transfer';
import { resolveFontUri } from './font-assets';
import { createHaptics } from './haptics';
import { createIncomingFileSource } from './incoming-file-source';
import { keyValueStore } from './key-value-store';
import { mailComposer } from './mail-composer';
import { NativePageViewer } from './NativePageViewer';
import { createNetworkMonitor } from './network-monitor';
import { createNfcCardTransport } from './nfc-card-transport';
import { photoLibrary } from './photo-library';
import { createScreenCaptureGuard } from './screen-capture-guard';
import { secureStore } from './secure-store';
import { deleteTemporaryCopies } from './temporary-copies';
import { createWiredCardTransport } from './wired-card-transport';

/** Call once, at start-up: it begins to listen for the network state and for incoming files. */
export function createNativeAdapters(apiBaseUrl: string, crashReporter: CrashReporter): PlatformAdapters {
  const reportError = (error: unknown) => crashReporter.reportError(error);
  try {
    deleteTemporaryCopies();
  } catch (error) {
    reportError(error);
  }

  return {
    apiBaseUrl,
    appLifecycle,
    cardTransports: [createWiredCardTransport(), createNfcCardTransport(reportError)],
    clock: { getCurrentTime: () => new Date() },
    crashReporter,
    crypto: {
      ...createCryptoProvider(QuickCrypto),
      getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
    },
    deviceAuthenticator,
    documentPicker,
    fileSystem,
    fileTransfer,
    generateId: randomUUID,
    haptics: createHaptics(reportError),
    incomingFileSource: createIncomingFileSource(reportError),
    keyValueStore,
    mailComposer,
    network: createNetworkMonitor(),
    openSystemSettings: openSettings,
    PageViewer: NativePageViewer,
    photoLibrary,
    readFont: async (fontName) => new File(await resolveFontUri(fontName)).bytes(),
    screenCaptureGuard: createScreenCaptureGuard(reportError),
    secureStore,
    shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
  };
}
