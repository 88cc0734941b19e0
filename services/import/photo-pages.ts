import { MAX_PAGE_COUNT } from '@/core/package/limits';
import type { AccountContext } from '@/services/account-context';
import type { PhotoPage, PhotoPickResult } from '@/types/photo.type';

/** Opens the photo picker, limited to the number of pages that still fit, and appends the chosen photos. */
export async function pickPhotoPages({
  generateId,
  photoLibrary,
  stores: { photoSelection },
}: Pick<AccountContext, 'generateId' | 'photoLibrary' | 'stores'>): Promise<PhotoPickResult> {
  const remainingPageCount = MAX_PAGE_COUNT - photoSelection.getState().pages.length;
  // The system picker reads a limit of 0 as unlimited.
  if (remainingPageCount === 0) return { status: 'picked', photos: [] };

  const result = await photoLibrary.pickPhotos(remainingPageCount);
  if (result.status === 'picked') {
    const newPages = result.photos.map((photo) => ({ id: generateId(), photo, rotationDegrees: 0 }));
    photoSelection.setState(({ pages }) => ({ pages: [...pages, ...newPages] }));
  }
  return result;
}

/** Turns a page a quarter turn clockwise. */
export function rotatePhotoPage(pages: readonly PhotoPage[], pageId: string): PhotoPage[] {
  return pages.map((page) =>
    page.id === pageId ? { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 } : page,
  );
}

export function removePhotoPage(pages: readonly PhotoPage[], pageId: string): PhotoPage[] {
  return pages.filter(({ id }) => id !== pageId);
}

export function movePhotoPage(pages: readonly PhotoPage[], pageId: string, targetIndex: number): PhotoPage[] {
  const orderedPages = removePhotoPage(pages, pageId);
  orderedPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
  return orderedPages;
}
