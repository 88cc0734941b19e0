import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountContext } from '@/hooks/use-account-context';
import { movePhotoPage, removePhotoPage, rotatePhotoPage } from '@/services/import/photo-pages';
import type { PhotoPage } from '@/types/photo.type';

/** Returns the photo selection, and discards it when the caller unmounts. */
export function usePhotoPages(): readonly PhotoPage[] {
  const { photoSelection } = useAccountContext().stores;
  useEffect(() => () => photoSelection.setState({ pages: [] }), [photoSelection]);
  return useStore(photoSelection).pages;
}

export function usePhotoPageActions(pageId: string) {
  const { haptics, stores } = useAccountContext();

  function editPages(edit: (pages: readonly PhotoPage[]) => PhotoPage[]): void {
    haptics.playFeedback('selection');
    stores.photoSelection.setState(({ pages }) => ({ pages: edit(pages) }));
  }

  return {
    rotatePage: () => editPages((pages) => rotatePhotoPage(pages, pageId)),
    removePage: () => editPages((pages) => removePhotoPage(pages, pageId)),
    movePage: (targetIndex: number) => editPages((pages) => movePhotoPage(pages, pageId, targetIndex)),
  };
}
