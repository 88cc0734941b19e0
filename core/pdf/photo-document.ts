import { JpegEmbedder, PageSizes, PDFContext, type PDFRef } from 'pdf-lib';

import { formatNumbers } from './appearance/content-operators';
import { serializeDocument } from './writer/document-writer';

export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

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

/** Returns the page size in points for an upright photo of `width` by `height` pixels, and the scale that fits it. */
export function getPhotoPageLayout(
  { width, height }: { width: number; height: number },
  paperSize: PaperSize,
) {
  const [shortSide, longSide] = PAPER_DIMENSIONS[paperSize];
  const [pageWidth, pageHeight] = width > height ? [longSide, shortSide] : [shortSide, longSide];
  return { pageWidth, pageHeight, pointsPerPixel: Math.min(pageWidth / width, pageHeight / height) };
}

async function registerPhotoPage(
  context: PDFContext,
  pageTreeReference: PDFRef,
  jpeg: Uint8Array,
  paperSize: PaperSize,
): Promise<PDFRef> {
  // pdf-lib reads the header from the start of the underlying buffer, ignoring byteOffset.
  const image = await JpegEmbedder.for(jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg));
  const { pageWidth, pageHeight, pointsPerPixel } = getPhotoPageLayout(image, paperSize);
  const [width, height] = [image.width * pointsPerPixel, image.height * pointsPerPixel];
  const matrix = formatNumbers(width, 0, 0, height, (pageWidth - width) / 2, (pageHeight - height) / 2);
  const page = context.obj({
    Type: 'Page',
    Parent: pageTreeReference,
    MediaBox: [0, 0, pageWidth, pageHeight],
    Resources: { XObject: { Photo: await image.embedIntoContext(context) } },
    Contents: context.register(context.stream(`q ${matrix} cm /Photo Do Q`)),
  });
  return context.register(page);
}

/** Returns a PDF with one page per upright JPEG, fitted and centered. A wide photo gets a landscape page. */
export async function createPhotoDocument(jpegs: Uint8Array[], paperSize: PaperSize): Promise<Uint8Array> {
  if (jpegs.length === 0) throw new RangeError('jpegs must hold at least one photo');
  const context = PDFContext.create();
  const pageTreeReference = context.nextRef();
  const pageReferences = await Promise.all(
    jpegs.map((jpeg) => registerPhotoPage(context, pageTreeReference, jpeg, paperSize)),
  );
  context.assign(
    pageTreeReference,
    context.obj({ Type: 'Pages', Kids: pageReferences, Count: jpegs.length }),
  );
  const catalogReference = context.register(context.obj({ Type: 'Catalog', Pages: pageTreeReference }));
  return serializeDocument(context.obj({ Root: catalogReference }), null);
}
