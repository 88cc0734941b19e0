import { PDFContext } from 'pdf-lib';

import { createMarkStream, getMarkMatrix } from './mark-drawing';

function drawPath(pathData: string, strokeWidth: number | null = null): string {
  return createMarkStream(PDFContext.create(), {
    width: 10,
    height: 10,
    pathData,
    strokeWidth,
  }).getContentsString();
}

describe('createMarkStream', () => {
  it('converts a quadratic curve to the equal cubic curve', () => {
    expect(drawPath('M0 0Q3 6 6 0')).toContain('2 4 4 4 6 0 c');
  });

  it('reads numbers that are written without separators', () => {
    expect(drawPath('M1.5.5L-2-3e-1')).toContain('1.5 0.5 m\n-2 -0.3 l');
  });

  it('writes no exponent, which PDF lacks', () => {
    expect(drawPath('M1e-9 0')).toContain('0 0 m');
  });

  it('strokes handwriting with round caps', () => {
    expect(drawPath('M0 0L1 1', 2)).toMatch(/2 w 1 J 1 j[^]*S$/);
  });
});

describe('getMarkMatrix', () => {
  it('flips the mark and centers it without distortion', () => {
    const mark = { width: 20, height: 10, pathData: '', strokeWidth: null };

    expect(getMarkMatrix(mark, { x: 0, y: 0, width: 100, height: 20 })).toEqual([2, 0, 0, -2, 30, 20]);
  });
});
