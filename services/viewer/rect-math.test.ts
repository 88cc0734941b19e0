import { findNearestItem } from './rect-math';

const LARGE_ITEM = { rect: { x: 0, y: 0, width: 100, height: 100 } };
const SMALL_ITEM = { rect: { x: 40, y: 40, width: 10, height: 10 } };

describe('findNearestItem', () => {
  it('prefers the smaller of two overlapping items', () => {
    expect(findNearestItem([SMALL_ITEM, LARGE_ITEM], { x: 45, y: 45 }, 20)).toBe(SMALL_ITEM);
  });

  it('finds an item within maxDistance', () => {
    expect(findNearestItem([SMALL_ITEM], { x: 65, y: 45 }, 20)).toBe(SMALL_ITEM);
  });

  it('finds nothing beyond maxDistance', () => {
    expect(findNearestItem([SMALL_ITEM], { x: 75, y: 45 }, 20)).toBeUndefined();
  });
});
