export interface PickedPhoto {
  uri: string;
  /** In pixels, upright. */
  width: number;
  height: number;
}

export type PhotoPickResult = { status: 'picked'; photos: PickedPhoto[] } | { status: 'permissionDenied' };

export interface JpegRequest {
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees: number;
  /** The photo is scaled down, never up, until its longer and shorter sides fit. */
  maxLongSidePixels: number;
  maxShortSidePixels: number;
}

export interface PhotoLibrary {
  /** Cancelling resolves to an empty `photos`. */
  pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult>;
  /** Returns an upright RGB JPEG, with transparency on white. */
  renderJpeg(photo: PickedPhoto, request: JpegRequest): Promise<Uint8Array>;
}

/** A photo that is to become a page. */
export interface PhotoPage {
  id: string;
  photo: PickedPhoto;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
}
