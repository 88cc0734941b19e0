import { randomUUID } from 'node:crypto';

import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { DisplayRect } from '@/core/pdf/page-geometry';
import { LETTER_PAGE } from '@/dev/testing/layout-builders';

import {
  createCopiesForOtherPages,
  createDuplicate,
  createField,
  getPlacement,
  type PlacementContext,
} from './field-placement';
import { getInitialSize } from './field-sizes';

const CONTEXT: PlacementContext = {
  pages: [LETTER_PAGE, { ...LETTER_PAGE, rotation: 90 }, LETTER_PAGE],
  generateId: randomUUID,
};
const BOTTOM_RIGHT_RECT = { x: 532, y: 742, width: 60, height: 30 };

function placeField(rect: DisplayRect, pageIndex = 0, type: PlaceableFieldType = 'initials') {
  return createField(CONTEXT, { type, label: type, signerId: 'dana' }, { pageIndex, rect });
}

describe('createField', () => {
  it('stores the rectangle in the user space of a rotated page', () => {
    const field = placeField({ x: 100, y: 50, width: 60, height: 30 }, 1);

    expect(field.widgets[0]?.rect).toEqual({ x: 50, y: 100, width: 30, height: 60 });
  });

  it('moves a field that overhangs the page onto it', () => {
    const field = placeField({ x: 600, y: -10, width: 60, height: 30 });

    expect(getPlacement(CONTEXT.pages, field).rect).toEqual({ x: 552, y: 0, width: 60, height: 30 });
  });

  it('does not require a checkbox to be checked', () => {
    expect(placeField(BOTTOM_RIGHT_RECT, 0, 'checkbox').required).toBe(false);
  });
});

describe('createDuplicate', () => {
  it.each([
    ['below the original', 100, 138],
    ['above an original at the bottom of the page', 742, 704],
  ])('places the copy %s', (_description, y, expectedY) => {
    const copy = createDuplicate(CONTEXT, placeField({ ...BOTTOM_RIGHT_RECT, y }));

    expect(getPlacement(CONTEXT.pages, copy).rect.y).toBe(expectedY);
  });

  it('gives the copy its own name', () => {
    const field = placeField(BOTTOM_RIGHT_RECT);

    expect(createDuplicate(CONTEXT, field).name).not.toBe(field.name);
  });
});

describe('createCopiesForOtherPages', () => {
  it('keeps a field in the same corner of portrait and landscape pages', () => {
    const field = placeField(BOTTOM_RIGHT_RECT);

    const copies = createCopiesForOtherPages(CONTEXT, [field], field);

    expect(copies.map((copy) => getPlacement(CONTEXT.pages, copy))).toEqual([
      { pageIndex: 1, rect: { ...BOTTOM_RIGHT_RECT, x: 712, y: 562 } },
      { pageIndex: 2, rect: BOTTOM_RIGHT_RECT },
    ]);
  });

  it('skips a page that already has the initials of that signer', () => {
    const field = placeField(BOTTOM_RIGHT_RECT);
    const fields = [
      field,
      placeField(BOTTOM_RIGHT_RECT, 1),
      { ...placeField(BOTTOM_RIGHT_RECT, 2), signerId: 'alex' },
    ];

    const copies = createCopiesForOtherPages(CONTEXT, fields, field);

    expect(copies.map(({ widgets }) => widgets[0]?.pageIndex)).toEqual([2]);
  });
});

describe('getInitialSize', () => {
  it('repeats the upright size of the last field of that type', () => {
    const field = placeField({ x: 0, y: 0, width: 90, height: 20 }, 1);

    expect(getInitialSize([field], CONTEXT.pages, 0, 'initials')).toEqual({ width: 90, height: 20 });
  });

  it('grows with a large page', () => {
    const letterSize = getInitialSize([], [LETTER_PAGE], 0, 'signature');

    expect(getInitialSize([], [{ ...LETTER_PAGE, userUnit: 3 }], 0, 'signature').width).toBe(
      3 * letterSize.width,
    );
  });
});
