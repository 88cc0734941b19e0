import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { JPEG_QUALITY_PERCENT } from '@/constants/photos';
import { androidSupport } from '@/modules/android-support';
import type { PhotoLibrary } from '@/types/photo.type';

import { fitPhotoSize } from './photo-size';

/** Android's photo picker needs no permission, and the app declares none. */
async function requestPhotoAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
}

/** `saveAsync` puts transparent pixels on white on iOS, but on black on Android. */
async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  if (androidSupport) return androidSupport.encodeJpegOnWhite(image, JPEG_QUALITY_PERCENT);
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY_PERCENT / 100 });
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxPhotoCount) {
    if (!(await requestPhotoAccess())) return { status: 'permissionDenied' };
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxPhotoCount,
    });
    // Android's fallback picker on older devices ignores `selectionLimit`.
    const photos = (assets ?? [])
      .slice(0, maxPhotoCount)
      .map(({ uri, width, height }) => ({ uri, width, height }));
    return { status: 'picked', photos };
  },

  /** The picker reports upright sizes, and the manipulator applies the EXIF orientation as it loads. */
  async renderJpeg(photo, request) {
    const context = ImageManipulator.manipulate(photo.uri);
    let image: ImageRef | undefined;
    try {
      image = await context
        .resize(fitPhotoSize(photo, request))
        .rotate(request.rotationDegrees)
        .renderAsync();
      return await encodeJpeg(image);
    } finally {
      image?.release();
      context.release();
    }
  },
};
