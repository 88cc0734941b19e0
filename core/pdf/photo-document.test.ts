import { concatUint8Arrays } from 'uint8array-extras';

import { createJpegStub } from '@/dev/testing/jpeg-stub';
import { openBytes } from '@/dev/testing/raw-pdf';

import { getDisplaySize, type Size } from './page-geometry';
import { readPages } from './pages/page-tree';
import { createPhotoDocument, getMaxPhotoPixels } from './photo-document';
import { decodeLatin1 } from './reader/latin1';
import { isXrefIntact } from './recovery/xref-check';

function readPageSizes(bytes: Uint8Array): Size[] {
  return readPages(openBytes(bytes).latestRevision).map(({ geometry }) => getDisplaySize(geometry));
}

describe('createPhotoDocument', () => {
  it('gives each photo a page in its orientation', async () => {
    const bytes = await createPhotoDocument([createJpegStub(300, 400), createJpegStub(400, 300)], 'letter');

    expect(readPageSizes(bytes)).toEqual([
      { width: 612, height: 792 },
      { width: 792, height: 612 },
    ]);
  });

  it('fits and centers a photo without distortion', async () => {
    const bytes = await createPhotoDocument([createJpegStub(100, 100)], 'letter');

    expect(decodeLatin1(bytes)).toContain('612 0 0 612 0 90 cm');
  });

  it('accepts a JPEG that is a view into a larger buffer', async () => {
    const jpeg = concatUint8Arrays([new Uint8Array(8), createJpegStub(300, 400)]).subarray(8);

    expect(readPageSizes(await createPhotoDocument([jpeg], 'a4'))).toEqual([
      { width: 595.28, height: 841.89 },
    ]);
  });

  it('writes a cross-reference that needs no repair', async () => {
    expect(isXrefIntact(openBytes(await createPhotoDocument([createJpegStub(1, 1)], 'a4')))).toBe(true);
  });
});

describe('getMaxPhotoPixels', () => {
  it('returns the paper size at 150 dpi', () => {
    expect(getMaxPhotoPixels('a4')).toEqual({ maxLongSidePixels: 1754, maxShortSidePixels: 1240 });
  });
});
