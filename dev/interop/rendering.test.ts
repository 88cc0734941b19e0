import { createMemorySource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import { CHECKED_VALUE } from '@/core/package/manifest.schema';
import type { PageGeometry } from '@/core/pdf/document.type';
import { getDisplaySize, type Point, toPdfRect } from '@/core/pdf/page-geometry';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createInspectionLog } from '@/dev/samples/inspection-log';
import { createFullLayout, SAMPLE_TEXTS, signFullLayout } from '@/dev/testing/full-layout';
import {
  appendSignature,
  buildPreparedPackage,
  buildSignedPackage,
  createLayoutField,
  createTestKey,
  flattenBytes,
} from '@/dev/testing/package-builder';

import { describeWithCorpus, readCorpusFile } from './corpus';
import { extractText, getPyHankoVerdicts, renderPage } from './pdf-tools';

const PIXELS_PER_POINT = 2;
const TOLERANCE_POINTS = 1;
const DISPLAY_RECT = { x: 37, y: 53, width: 80, height: 40 };
/** Fills the box except for its bottom right quarter, which shows a rotated or mirrored appearance. */
const NOTCHED_MARK = {
  width: 80,
  height: 40,
  pathData: 'M0 0L80 0L80 20L40 20L40 40L0 40Z',
  strokeWidth: null,
};
const SIGNATURE_FIELD = createLayoutField('signature', 1, { required: false });

type PdfTransform = (bytes: Uint8Array) => Promise<Uint8Array>;

/** Returns the center of each pixel that differs, in points from the top left of the upright page. */
function findChangedPoints(
  before: Uint8Array,
  after: Uint8Array,
  pageIndex: number,
  page: PageGeometry,
): Point[] {
  // Poppler ignores /UserUnit.
  const pixelsPerInch = 72 * PIXELS_PER_POINT * page.userUnit;
  const beforePixels = renderPage(before, pageIndex, pixelsPerInch).pixels;
  const { width, pixels } = renderPage(after, pageIndex, pixelsPerInch);
  const pointsPerPixel = getDisplaySize(page).width / width;
  const points: Point[] = [];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] === beforePixels[index]) continue;
    points.push({
      x: ((index % width) + 0.5) * pointsPerPixel,
      y: (Math.floor(index / width) + 0.5) * pointsPerPixel,
    });
  }
  return points;
}

/** Returns the largest distance between an edge of the rendered mark, the notch's too, and its expected position. */
function measurePlacementError(points: readonly Point[]): number {
  const { x, y, width, height } = DISPLAY_RECT;
  const horizontalPositions = points.map((point) => point.x);
  const verticalPositions = points.map((point) => point.y);
  const bottomPoints = points.filter((point) => point.y > y + 0.75 * height);
  const errors = [
    Math.min(...horizontalPositions) - x,
    Math.max(...horizontalPositions) - (x + width),
    Math.min(...verticalPositions) - y,
    Math.max(...verticalPositions) - (y + height),
    Math.max(...bottomPoints.map((point) => point.x)) - (x + width / 2),
  ];
  return Math.max(...errors.map(Math.abs));
}

/** Puts initials at `DISPLAY_RECT` on every page, and returns the largest placement error in points. */
async function measureWorstPlacement(
  original: Uint8Array,
  transform: PdfTransform = (bytes) => Promise.resolve(bytes),
): Promise<number> {
  const { pages } = readDocumentInfo(nodeCrypto, createMemorySource(original));
  const initialsFields = pages.map((page, pageIndex) =>
    createLayoutField('initials', 1, {
      name: `page${pageIndex}`,
      placement: { pageIndex, rect: toPdfRect(page, DISPLAY_RECT) },
    }),
  );
  const preparedBytes = await buildPreparedPackage({
    original,
    fields: [SIGNATURE_FIELD, ...initialsFields],
  });
  const marks = Object.fromEntries(initialsFields.map(({ name }) => [name, NOTCHED_MARK]));
  const blank = await transform(await appendSignature(preparedBytes, 1, { marks: {} }));
  const marked = await transform(await appendSignature(preparedBytes, 1, { marks }));
  return Math.max(
    ...pages.map((page, pageIndex) =>
      measurePlacementError(findChangedPoints(blank, marked, pageIndex, page)),
    ),
  );
}

describe('a package rendered by poppler', () => {
  it('shows initials upright and within 1 pt for each rotation of an offset crop box', async () => {
    expect(await measureWorstPlacement(await createInspectionLog())).toBeLessThan(TOLERANCE_POINTS);
  });

  it('keeps that placement in the flattened copy', async () => {
    expect(await measureWorstPlacement(await createInspectionLog(), flattenBytes)).toBeLessThan(
      TOLERANCE_POINTS,
    );
  });

  it('shows the check mark of a new checkbox', async () => {
    const preparedBytes = await buildPreparedPackage({
      fields: [SIGNATURE_FIELD, createLayoutField('checkbox', 1)],
    });
    const countBlackPixels = async (value: string) => {
      const { pixels } = renderPage(
        await appendSignature(preparedBytes, 1, { values: { checkbox1: value } }),
        0,
        72,
      );
      return pixels.filter((gray) => gray === 0).length;
    };

    expect(await countBlackPixels(CHECKED_VALUE)).toBeGreaterThan(await countBlackPixels(''));
  });

  it.each(SAMPLE_TEXTS)('shows the value %s', async (text) => {
    expect(
      extractText(await appendSignature(await buildPreparedPackage(), 1, { values: { text1: text } })),
    ).toContain(text);
  });

  it.each(SAMPLE_TEXTS)('shows the certificate name %s', async (commonName) => {
    const key = await createTestKey({ commonName });

    expect(extractText(await appendSignature(await buildPreparedPackage(), 1, { key }))).toContain(
      commonName,
    );
  });
});

describe('a package with a new field of every type', () => {
  it("passes pyHanko's difference analysis for three signers", async () => {
    const original = await createInspectionLog();

    const verdicts = getPyHankoVerdicts(await signFullLayout(original, createFullLayout(original, 3)));

    expect(verdicts.map(({ isSignatureValid, diffRejection }) => diffRejection ?? isSignatureValid)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('a package without a checkbox', () => {
  it("passes pyHanko's unchanged default policy", async () => {
    const fieldTypes = ['signature', 'initials', 'date', 'text'] as const;
    const fields = [1, 2, 3].flatMap((order) => fieldTypes.map((type) => createLayoutField(type, order)));

    const verdicts = getPyHankoVerdicts(await buildSignedPackage({ signerCount: 3, fields }));

    expect(verdicts.map(({ isSignatureValid, diffRejection }) => diffRejection ?? isSignatureValid)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describeWithCorpus('placement on the corpus layouts', () => {
  it.each([
    'rotated-pages.pdf',
    'offset-boxes-rotated.pdf',
    'user-unit-rotated.pdf',
    'inherited-page-attributes.pdf',
  ])('is upright and within 1 pt on every page of %s', async (fileName) => {
    expect(await measureWorstPlacement(readCorpusFile('layouts', fileName))).toBeLessThan(TOLERANCE_POINTS);
  });
});
