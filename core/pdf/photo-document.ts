import { PageSizes, PDFDocument } from 'pdf-lib';

export type PaperSize = 'letter' | 'a4';

const POINTS_PER_INCH = 72;
const PHOTO_PIXELS_PER_INCH = 150;
/** In points: the short side, then the long side. */
const PAPER_DIMENSIONS = { letter: PageSizes.Letter, a4: PageSizes.A4 };

/** Returns the pixel size of a photo that fills the paper at 150 dpi. */
export function getMaxPhotoPixels(paperSize: PaperSize): {
  maxLongSidePixels: number;
  maxShortSidePixels: number;
} {
  const [shortSide, longSide] = PAPER_DIMENSIONS[paperSize];
  const pixelsPerPoint = PHOTO_PIXELS_PER_INCH / POINTS_PER_INCH;
  return {
    maxLongSidePixels: Math.round(longSide * pixelsPerPoint),
    maxShortSidePixels: Math.round(shortSide * pixelsPerPoint),
  };
}

/** Returns a PDF with one page per upright JPEG, fitted and centered. A wide photo gets a landscape page. */
export async function createPhotoDocument(jpegs: Uint8Array[], paperSize: PaperSize): Promise<Uint8Array> {
  if (jpegs.length === 0) throw new RangeError('jpegs must hold at least one photo');
  const [shortSide, longSide] = PAPER_DIMENSIONS[paperSize];
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegs) {
    // pdf-lib reads the header from the start of the underlying buffer, ignoring byteOffset.
    const image = await document.embedJpg(jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg));
    const page = document.addPage(image.width > image.height ? [longSide, shortSide] : [shortSide, longSide]);
    const { width, height } = image.scaleToFit(page.getWidth(), page.getHeight());
    page.drawImage(image, {
      x: (page.getWidth() - width) / 2,
      y: (page.getHeight() - height) / 2,
      width,
      height,
    });
  }
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
