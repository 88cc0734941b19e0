import type { JpegRequest } from '@/types/photo.type';

export interface PixelSize {
  width: number;
  height: number;
}

/** Scales a size down, never up, to the limits of `request`. */
export function fitPhotoSize({ width, height }: PixelSize, request: JpegRequest): PixelSize {
  const scale = Math.min(
    1,
    request.maxLongSidePixels / Math.max(width, height),
    request.maxShortSidePixels / Math.min(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
