import type { Adapters } from '@/types/adapters.type';

type SheetAdapters = Pick<
  Adapters,
  'deviceAuthenticator' | 'documentPicker' | 'mailComposer' | 'photoLibrary' | 'shareSheet'
>;

/**
 * Wraps the adapters that present a system sheet. On Android such a sheet is another app's activity, so
 * `AppLifecycle` reports the background although the user has not left.
 */
export function trackSystemSheets(
  adapters: SheetAdapters,
): SheetAdapters & { isSystemSheetOpen: () => boolean } {
  const { deviceAuthenticator, documentPicker, mailComposer, photoLibrary, shareSheet } = adapters;
  let openSheetCount = 0;

  async function trackSheet<Result>(sheetResult: Promise<Result>): Promise<Result> {
    openSheetCount += 1;
    try {
      return await sheetResult;
    } finally {
      openSheetCount -= 1;
    }
  }

  return {
    isSystemSheetOpen: () => openSheetCount > 0,
    deviceAuthenticator: {
      isAvailable: () => deviceAuthenticator.isAvailable(),
      authenticateUser: (promptMessage) => trackSheet(deviceAuthenticator.authenticateUser(promptMessage)),
    },
    documentPicker: { pickFiles: (options) => trackSheet(documentPicker.pickFiles(options)) },
    mailComposer: {
      isAvailable: () => mailComposer.isAvailable(),
      composeMail: (draft) => trackSheet(mailComposer.composeMail(draft)),
    },
    photoLibrary: {
      ...photoLibrary,
      pickPhotos: (maxPhotoCount) => trackSheet(photoLibrary.pickPhotos(maxPhotoCount)),
    },
    shareSheet: { shareFile: (uri, mimeType) => trackSheet(shareSheet.shareFile(uri, mimeType)) },
  };
}
