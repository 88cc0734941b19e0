import type { PageGeometry, PageRotation, PdfRect } from './document.type';
import { getDisplaySize, sortInReadingOrder, toDisplayRect, toPdfRect } from './page-geometry';

const ROTATIONS: PageRotation[] = [0, 90, 180, 270];
/** 10 pt from the crop box's left edge and 20 pt from its bottom edge. */
const RECT: PdfRect = { x: 60, y: 120, width: 100, height: 40 };

function createPage(rotation: PageRotation, userUnit = 1): PageGeometry {
  return { cropBox: { x: 50, y: 100, width: 600, height: 800 }, rotation, userUnit };
}

describe('getDisplaySize', () => {
  it('swaps width and height for a quarter turn', () => {
    expect(getDisplaySize(createPage(90))).toEqual({ width: 800, height: 600 });
  });

  it('multiplies by UserUnit', () => {
    expect(getDisplaySize(createPage(0, 2))).toEqual({ width: 1200, height: 1600 });
  });
});

describe('toDisplayRect', () => {
  it.each([
    [0, { x: 10, y: 740, width: 100, height: 40 }],
    [90, { x: 20, y: 10, width: 40, height: 100 }],
    [180, { x: 490, y: 20, width: 100, height: 40 }],
    [270, { x: 740, y: 490, width: 40, height: 100 }],
  ] as const)('converts at rotation %d', (rotation, expectedRect) => {
    expect(toDisplayRect(createPage(rotation), RECT)).toEqual(expectedRect);
  });
});

describe('toPdfRect', () => {
  it.each(ROTATIONS)('inverts toDisplayRect at rotation %d with a UserUnit', (rotation) => {
    const page = createPage(rotation, 2);

    expect(toPdfRect(page, toDisplayRect(page, RECT))).toEqual(RECT);
  });
});

describe('sortInReadingOrder', () => {
  function sortNames(
    rotation: PageRotation,
    items: { name: string; x: number; y: number; height?: number; pageIndex?: number }[],
  ): string[] {
    const page = createPage(rotation);
    return sortInReadingOrder([page, page], items, ({ x, y, height = 14, pageIndex = 0 }) => ({
      pageIndex,
      rect: toPdfRect(page, { x, y, width: 80, height }),
    })).map(({ name }) => name);
  }

  it.each(ROTATIONS)('reads a slightly uneven row from the left at rotation %d', (rotation) => {
    const names = sortNames(rotation, [
      { name: 'below', x: 10, y: 116 },
      { name: 'right', x: 300, y: 98 },
      { name: 'left', x: 10, y: 100 },
    ]);

    expect(names).toEqual(['left', 'right', 'below']);
  });

  it('keeps the rows beside a tall field apart', () => {
    const names = sortNames(0, [
      { name: 'second row', x: 200, y: 140 },
      { name: 'first row', x: 300, y: 101 },
      { name: 'tall', x: 10, y: 100, height: 200 },
    ]);

    expect(names).toEqual(['tall', 'first row', 'second row']);
  });

  it('orders by page, with items outside every page last', () => {
    const names = sortNames(0, [
      { name: 'no page', x: 10, y: 10, pageIndex: 7 },
      { name: 'second page', x: 10, y: 10, pageIndex: 1 },
      { name: 'first page', x: 10, y: 700 },
    ]);

    expect(names).toEqual(['first page', 'second page', 'no page']);
  });
});
