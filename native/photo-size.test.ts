import { fitPhotoSize } from './photo-size';

const LETTER_REQUEST = { rotationDegrees: 0, maxLongSidePixels: 1650, maxShortSidePixels: 1275 };

describe('fitPhotoSize', () => {
  it.each([
    ['limits the height of a tall photo', { width: 2000, height: 4000 }, { width: 825, height: 1650 }],
    ['limits the width of a wide photo', { width: 4000, height: 2000 }, { width: 1650, height: 825 }],
    ['limits a square photo by the short side', { width: 3000, height: 3000 }, { width: 1275, height: 1275 }],
    ['does not enlarge a small photo', { width: 640, height: 480 }, { width: 640, height: 480 }],
    ['keeps at least one pixel', { width: 20_000, height: 1 }, { width: 1650, height: 1 }],
  ])('%s', (_description, size, expectedSize) => {
    expect(fitPhotoSize(size, LETTER_REQUEST)).toEqual(expectedSize);
  });
});
