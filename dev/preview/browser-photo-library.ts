import { JPEG_QUALITY_PERCENT } from '@/constants/photos';
import { fitPhotoSize } from '@/native/photo-size';
import type { JpegRequest, PhotoLibrary, PickedPhoto } from '@/types/photo.type';

import { showFileChooser } from './browser-files';

async function readPhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  bitmap.close();
  return { uri: URL.createObjectURL(file), width, height };
}

async function renderJpeg(photo: PickedPhoto, request: JpegRequest): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await (await fetch(photo.uri)).blob());
  const { width, height } = fitPhotoSize(bitmap, request);
  const canvas =
    request.rotationDegrees % 180 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((request.rotationDegrees * Math.PI) / 180);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY_PERCENT / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** `createImageBitmap` applies the EXIF orientation. */
export const browserPhotoLibrary: PhotoLibrary = {
  renderJpeg,
  async pickPhotos(maxPhotoCount) {
    const files = await showFileChooser({ accept: 'image/*', multiple: true });
    return { status: 'picked', photos: await Promise.all(files.slice(0, maxPhotoCount).map(readPhoto)) };
  },
};
