import { buildRawPdf, formatPage, openBytes, type RawObjects } from '@/dev/testing/raw-pdf';

import { readPages } from './page-tree';

function readGeometry(objects: RawObjects) {
  return readPages(openBytes(buildRawPdf(objects)).latestRevision)[0]?.geometry;
}

describe('readPages', () => {
  it('inherits the boxes and the rotation', () => {
    expect(readGeometry({ 2: '<< /Kids [3 0 R] /MediaBox [-10 -20 90 80] /Rotate 90 >>' })).toEqual({
      cropBox: { x: -10, y: -20, width: 100, height: 100 },
      rotation: 90,
      userUnit: 1,
    });
  });

  it('clips a crop box with swapped corners to the media box', () => {
    expect(readGeometry({ 3: formatPage('/CropBox [700 700 12 100]') })?.cropBox).toEqual({
      x: 12,
      y: 100,
      width: 600,
      height: 600,
    });
  });

  it.each([
    [-90, 270],
    [360, 0],
    [450, 90],
    [45, 0],
  ])('normalizes /Rotate %d to %d', (degrees, expectedRotation) => {
    expect(readGeometry({ 3: formatPage(`/Rotate ${degrees}`) })?.rotation).toBe(expectedRotation);
  });

  it('refuses a cyclic page tree', () => {
    expect(() => readGeometry({ 2: '<< /Kids [3 0 R 2 0 R] >>' })).toThrow('twice');
  });

  it('refuses a document without pages', () => {
    expect(() => readGeometry({ 2: '<< /Kids [] >>' })).toThrow('no pages');
  });
});
