import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { createPhotoDocument, getMaxPhotoPixels, type PaperSize } from '@/core/pdf/photo-document';
import type { AccountContext } from '@/services/account-context';
import { importBytes } from '@/services/packages/import-document';
import type { PackageDependencies } from '@/services/packages/package-content';
import type { ImportResult } from '@/types/import.type';
import type { PhotoLibrary, PhotoPage } from '@/types/photo.type';

import { ImportError } from './import-error';

export interface PhotoImportRequest {
  pages: readonly PhotoPage[];
  paperSize: PaperSize;
  title: string;
  signal: AbortSignal;
  onProgress: (renderedPageCount: number) => void;
}

/** Renders one photo at a time, because a decoded camera image takes tens of megabytes. Stops early on abort. */
async function renderPages(
  photoLibrary: PhotoLibrary,
  { pages, paperSize, signal, onProgress }: PhotoImportRequest,
): Promise<Uint8Array[]> {
  const jpegs: Uint8Array[] = [];
  let byteCount = 0;
  for (const [pageIndex, { photo, rotationDegrees }] of pages.entries()) {
    if (signal.aborted) break;
    const jpeg = await photoLibrary
      .renderJpeg(photo, { rotationDegrees, ...getMaxPhotoPixels(paperSize) })
      .catch((cause: unknown) => {
        const details = { pageNumber: pageIndex + 1 };
        throw new ImportError('photoUnreadable', `renderJpeg failed at pageIndex ${pageIndex}`, {
          cause,
          details,
        });
      });
    byteCount += jpeg.length;
    if (byteCount > MAX_FILE_SIZE_BYTES) {
      throw new ImportError('photosTooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_SIZE_BYTES}`, {
        details: { photoCount: pageIndex },
      });
    }
    jpegs.push(jpeg);
    onProgress(jpegs.length);
  }
  return jpegs;
}

/** Creates a draft with one page per photo. Returns null, having stored nothing, when `signal` aborts in time. */
export async function importPhotos(
  context: PackageDependencies & Pick<AccountContext, 'photoLibrary'>,
  request: PhotoImportRequest,
): Promise<ImportResult | null> {
  const jpegs = await renderPages(context.photoLibrary, request);
  if (request.signal.aborted) return null;
  return importBytes(context, {
    bytes: await createPhotoDocument(jpegs, request.paperSize),
    title: request.title,
  });
}
