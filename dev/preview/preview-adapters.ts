import { consoleCrashReporter } from '@/dev/fakes/fake-crash-reporter';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import { readOutgoingFile } from '@/dev/fakes/fake-share-sheet';
import { resolveFontUri } from '@/native/font-assets';
import type { FontName, PlatformAdapters } from '@/types/adapters.type';

import { browserCrypto } from './browser-crypto';
import { createBrowserDocumentPicker, downloadFile } from './browser-files';
import { browserPhotoLibrary } from './browser-photo-library';
import { createPdfJsPageViewer } from './PdfJsPageViewer';

async function readFont(fontName: FontName): Promise<Uint8Array> {
  const response = await fetch(await resolveFontUri(fontName));
  return new Uint8Array(await response.arrayBuffer());
}

/** Shared files and mail attachments are recorded by `device`, and downloaded. */
export function createPreviewAdapters(device: FakeDevice, apiBaseUrl: string): PlatformAdapters {
  const { fileSystem } = device;
  return {
    ...device,
    apiBaseUrl,
    cardTransports: [],
    clock: { getCurrentTime: () => new Date() },
    crashReporter: consoleCrashReporter,
    crypto: browserCrypto,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    generateId: () => crypto.randomUUID(),
    mailComposer: {
      ...device.mailComposer,
      async composeMail(draft) {
        downloadFile(readOutgoingFile(fileSystem, draft.attachmentUri));
        return device.mailComposer.composeMail(draft);
      },
    },
    openSystemSettings() {
      console.info('A phone would open its system settings.');
      return Promise.resolve();
    },
    PageViewer: createPdfJsPageViewer((uri) => fileSystem.readUri(uri)),
    photoLibrary: browserPhotoLibrary,
    readFont,
    shareSheet: {
      async shareFile(uri, mimeType) {
        downloadFile(readOutgoingFile(fileSystem, uri));
        await device.shareSheet.shareFile(uri, mimeType);
      },
    },
  };
}
