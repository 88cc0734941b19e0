import type { PhotoLibrary, PhotoPickResult } from '@/types/photo.type';

import type { MemoryFileSystem } from './memory-file-system';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** What `pickPhotos` resolves to. A photo's `uri` comes from `registerExternalFile`. */
  result: PhotoPickResult;
}

/** Node has no image codec, so `renderJpeg` returns the registered bytes unchanged. */
export function createFakePhotoLibrary(fileSystem: MemoryFileSystem): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    result: { status: 'picked', photos: [] },
    pickPhotos(maxPhotoCount) {
      const { result } = library;
      return Promise.resolve(
        result.status === 'picked' ? { ...result, photos: result.photos.slice(0, maxPhotoCount) } : result,
      );
    },
    renderJpeg: (photo) => Promise.resolve(photo.uri).then((uri) => fileSystem.readUri(uri)),
  };
  return library;
}
