import { reversePrediction } from './predictor';

describe('reversePrediction', () => {
  it.each([
    ['None', 0, [1, 2]],
    ['Sub', 1, [1, 3]],
    ['Up', 2, [11, 22]],
    ['Average', 3, [6, 15]],
    ['Paeth', 4, [11, 22]],
  ])('reverses the PNG %s filter', (_filterName, filterType, expectedRow) => {
    const input = Uint8Array.of(0, 10, 20, filterType, 1, 2);

    const output = reversePrediction(input, { predictor: 15, columnCount: 2, bitsPerPixel: 8 });

    expect([...output]).toEqual([10, 20, ...expectedRow]);
  });

  it('reverses the TIFF predictor', () => {
    const output = reversePrediction(Uint8Array.of(1, 1, 5, 1), {
      predictor: 2,
      columnCount: 2,
      bitsPerPixel: 8,
    });

    expect([...output]).toEqual([1, 2, 5, 6]);
  });
});
