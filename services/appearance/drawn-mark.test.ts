import { CANVAS_SIZE, createDrawnMark, createStrokePath, extendStroke } from './drawn-mark';

const buildStroke = (...points: [number, number][]) => points.map(([x, y]) => ({ x, y }));

describe('extendStroke', () => {
  it('ignores a sample next to the previous one', () => {
    expect(extendStroke(buildStroke([100, 100]), { x: 105, y: 103 })).toHaveLength(1);
  });

  it('clamps a sample outside the canvas to its edge', () => {
    expect(extendStroke([], { x: -50, y: 99_999 })).toEqual([{ x: 0, y: CANVAS_SIZE.height }]);
  });
});

describe('createStrokePath', () => {
  it('rounds a corner between the neighboring midpoints', () => {
    expect(createStrokePath(buildStroke([0, 0], [100, 0], [100, 100]))).toBe(
      'M0 0Q0 0 50 0Q100 0 100 50L100 100',
    );
  });

  it('draws a single sample as a dot', () => {
    expect(createStrokePath(buildStroke([7, 9]))).toBe('M7 9L7 9');
  });
});

describe('createDrawnMark', () => {
  it('crops all strokes to their common bounding box', () => {
    const mark = createDrawnMark([buildStroke([1000, 900]), buildStroke([1600, 500])]);

    expect(mark).toMatchObject({ width: 600, height: 400, pathData: 'M0 400L0 400M600 0L600 0' });
  });

  it.each([
    ['an empty canvas', []],
    ['an accidental touch', [buildStroke([1000, 900], [1060, 900])]],
  ])('returns null for %s', (_name, strokes) => {
    expect(createDrawnMark(strokes)).toBeNull();
  });
});
