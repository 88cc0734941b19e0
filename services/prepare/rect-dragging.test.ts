import { type DragBounds, findCornerAt, moveRect, resizeRect, type SizeLimits } from './rect-dragging';

const RECT = { x: 100, y: 100, width: 120, height: 30 };
const BOUNDS: DragBounds = {
  pageSize: { width: 600, height: 800 },
  otherRects: [{ x: 300, y: 500, width: 200, height: 60 }],
  snapDistance: 5,
};
const LIMITS: SizeLimits = { minSize: { width: 40, height: 12 }, isSquare: false };

describe('moveRect', () => {
  it('follows the offset when nothing is near', () => {
    expect(moveRect(RECT, { x: 10, y: -20 }, BOUNDS)).toEqual({
      rect: { ...RECT, x: 110, y: 80 },
      guideX: null,
      guideY: null,
    });
  });

  it('stops at the edges of the page', () => {
    expect(moveRect(RECT, { x: 900, y: -900 }, BOUNDS).rect).toEqual({ ...RECT, x: 480, y: 0 });
  });

  it('snaps to the left edge of another rectangle', () => {
    expect(moveRect(RECT, { x: 197, y: 0 }, BOUNDS)).toMatchObject({ rect: { x: 300 }, guideX: 300 });
  });

  it('snaps to the center of another rectangle', () => {
    expect(moveRect(RECT, { x: 0, y: 417 }, BOUNDS)).toMatchObject({ rect: { y: 515 }, guideY: 530 });
  });
});

describe('resizeRect', () => {
  it('keeps the opposite corner fixed', () => {
    const { rect } = resizeRect(RECT, { x: 0, y: 0 }, { x: -20, y: -10 }, LIMITS, BOUNDS);

    expect(rect).toEqual({ x: 80, y: 90, width: 140, height: 40 });
  });

  it('stops at the minimum size', () => {
    const { rect } = resizeRect(RECT, { x: 0, y: 0 }, { x: 400, y: 300 }, LIMITS, BOUNDS);

    expect(rect).toEqual({ x: 180, y: 118, width: 40, height: 12 });
  });

  it('stops at the edges of the page', () => {
    const { rect } = resizeRect(RECT, { x: 1, y: 0 }, { x: 900, y: -900 }, LIMITS, BOUNDS);

    expect(rect).toEqual({ x: 100, y: 0, width: 500, height: 130 });
  });

  it('snaps the moving edge', () => {
    const result = resizeRect(RECT, { x: 1, y: 1 }, { x: 277, y: 0 }, LIMITS, BOUNDS);

    expect(result).toMatchObject({ rect: { x: 100, width: 400 }, guideX: 500 });
  });

  it('keeps the sides of a square equal', () => {
    const square = { x: 100, y: 100, width: 50, height: 50 };

    const { rect } = resizeRect(
      square,
      { x: 1, y: 1 },
      { x: 30, y: 10 },
      { ...LIMITS, isSquare: true },
      BOUNDS,
    );

    expect(rect).toEqual({ ...square, width: 70, height: 70 });
  });
});

describe('findCornerAt', () => {
  it('finds a handle from outside the rectangle', () => {
    expect(findCornerAt(RECT, { x: 232, y: 142 }, 22)).toEqual({ x: 1, y: 1 });
  });

  it('leaves the center of a small rectangle for moving', () => {
    expect(findCornerAt({ x: 0, y: 0, width: 12, height: 12 }, { x: 6, y: 6 }, 22)).toBeNull();
  });
});
