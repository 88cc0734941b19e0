import { getRectCenter } from './rect-math';
import {
  clampTransform,
  getFitTransform,
  getFocusTransform,
  toPagePoint,
  toViewportRect,
  type ViewportLayout,
  zoomTransform,
} from './viewport-transform';

const LAYOUT: ViewportLayout = {
  pageSize: { width: 600, height: 800 },
  contentArea: { x: 10, y: 10, width: 300, height: 600 },
};

describe('getFitTransform', () => {
  it('centers the whole page in the content area', () => {
    expect(getFitTransform(LAYOUT)).toEqual({ scale: 0.5, x: 10, y: 110 });
  });
});

describe('clampTransform', () => {
  it('stops a zoomed page at the edges of the content area', () => {
    expect(clampTransform(LAYOUT, { scale: 1, x: 500, y: -900 })).toEqual({ scale: 1, x: 10, y: -190 });
  });

  it('never makes the page smaller than its fit', () => {
    expect(clampTransform(LAYOUT, { scale: 0.1, x: 0, y: 0 })).toEqual(getFitTransform(LAYOUT));
  });
});

describe('zoomTransform', () => {
  it.each([2, 100])('keeps the focal point fixed at factor %d', (factor) => {
    const fitTransform = getFitTransform(LAYOUT);
    const focalPoint = { x: 100, y: 200 };

    const transform = zoomTransform(LAYOUT, fitTransform, factor, focalPoint);

    expect(toPagePoint(transform, focalPoint)).toEqual(toPagePoint(fitTransform, focalPoint));
  });
});

describe('getFocusTransform', () => {
  it('centers a small field', () => {
    const rect = { x: 300, y: 400, width: 10, height: 10 };

    expect(getRectCenter(toViewportRect(getFocusTransform(LAYOUT, rect), rect))).toEqual({ x: 160, y: 310 });
  });

  it('keeps a wide field entirely in view', () => {
    const rect = { x: 100, y: 400, width: 400, height: 20 };

    const { x, width } = toViewportRect(getFocusTransform(LAYOUT, rect), rect);

    expect(x).toBeGreaterThan(10);
    expect(x + width).toBeLessThan(310);
  });
});
