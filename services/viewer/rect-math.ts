import type { DisplayRect, Point, Size } from '@/core/pdf/page-geometry';

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function getRectCenter({ x, y, width, height }: DisplayRect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Zero when `point` is inside `rect`. */
export function getDistanceToRect(point: Point, rect: DisplayRect): number {
  'worklet';
  return Math.hypot(
    point.x - clampNumber(point.x, rect.x, rect.x + rect.width),
    point.y - clampNumber(point.y, rect.y, rect.y + rect.height),
  );
}

/**
 * Returns the item nearest to `point`, within `maxDistance`. Among overlapping items the smallest is
 * returned, and among equal ones the last, which is drawn on top.
 */
export function findNearestItem<Item extends { rect: DisplayRect }>(
  items: readonly Item[],
  point: Point,
  maxDistance: number,
): Item | undefined {
  'worklet';
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistance;
  let nearestArea = Infinity;
  for (const item of items) {
    const distance = getDistanceToRect(point, item.rect);
    const area = item.rect.width * item.rect.height;
    if (distance < nearestDistance || (distance === nearestDistance && area <= nearestArea)) {
      nearestItem = item;
      nearestDistance = distance;
      nearestArea = area;
    }
  }
  return nearestItem;
}

export function createCenteredRect(center: Point, { width, height }: Size): DisplayRect {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
