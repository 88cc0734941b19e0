import type { DisplayRect, Point, Size } from '@/core/pdf/page-geometry';
import {
  clampNumber,
  createCenteredRect,
  getDistanceToRect,
  getRectCenter,
} from '@/services/viewer/rect-math';

/** A corner as fractions of the rectangle's size: (0, 0) is the top left, and (1, 1) the bottom right. */
export interface Corner {
  x: 0 | 1;
  y: 0 | 1;
}

export const CORNERS: readonly Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

export interface SizeLimits {
  minSize: Size;
  isSquare: boolean;
}

export interface DragBounds {
  pageSize: Size;
  /** The rectangles to align with. */
  otherRects: readonly DisplayRect[];
  /** In page points. */
  snapDistance: number;
}

export interface DragResult {
  rect: DisplayRect;
  /** The positions of the vertical and the horizontal alignment guide, where the rectangle snapped. */
  guideX: number | null;
  guideY: number | null;
}

interface Interval {
  start: number;
  length: number;
}

interface AxisBounds {
  pageLength: number;
  otherIntervals: Interval[];
  snapDistance: number;
}

type AxisResult = Interval & { guide: number | null };

/** The start, center and end of an interval. Each aligns with the same one of another interval. */
const ANCHOR_FRACTIONS = [0, 0.5, 1];
/** Corrections that differ by less than this, in points, are rounding noise. */
const SNAP_TOLERANCE = 0.001;
/** In screen points. */
const MIN_HANDLE_SPACING = 24;

function getInterval(rect: DisplayRect, axis: keyof Point): Interval {
  'worklet';
  return { start: rect[axis], length: axis === 'x' ? rect.width : rect.height };
}

function getAxisBounds({ pageSize, otherRects, snapDistance }: DragBounds, axis: keyof Point): AxisBounds {
  'worklet';
  return {
    pageLength: axis === 'x' ? pageSize.width : pageSize.height,
    otherIntervals: otherRects.map((rect) => getInterval(rect, axis)),
    snapDistance,
  };
}

function combineAxes(horizontal: AxisResult, vertical: AxisResult): DragResult {
  'worklet';
  return {
    rect: { x: horizontal.start, y: vertical.start, width: horizontal.length, height: vertical.length },
    guideX: horizontal.guide,
    guideY: vertical.guide,
  };
}

function findSnap(interval: Interval, fractions: readonly number[], bounds: AxisBounds) {
  'worklet';
  let snap: { correction: number; guide: number | null } = { correction: 0, guide: null };
  let maxDistance = bounds.snapDistance;
  for (const fraction of fractions) {
    for (const other of bounds.otherIntervals) {
      const guide = other.start + other.length * fraction;
      const correction = guide - (interval.start + interval.length * fraction);
      if (Math.abs(correction) < maxDistance) {
        snap = { correction, guide };
        maxDistance = Math.abs(correction) - SNAP_TOLERANCE;
      }
    }
  }
  return snap;
}

function moveInterval({ start, length }: Interval, offset: number, bounds: AxisBounds): AxisResult {
  'worklet';
  const { correction, guide } = findSnap({ start: start + offset, length }, ANCHOR_FRACTIONS, bounds);
  const snappedStart = start + offset + correction;
  const clampedStart = clampNumber(snappedStart, 0, bounds.pageLength - length);
  return { start: clampedStart, length, guide: clampedStart === snappedStart ? guide : null };
}

/** Changes the length by moving `edge` only. */
function setIntervalLength(interval: Interval, edge: 0 | 1, length: number): AxisResult {
  'worklet';
  return {
    start: edge === 1 ? interval.start : interval.start + interval.length - length,
    length,
    guide: null,
  };
}

function getMaxLength({ start, length }: Interval, edge: 0 | 1, pageLength: number): number {
  'worklet';
  return edge === 1 ? pageLength - start : start + length;
}

function resizeInterval(
  interval: Interval,
  edge: 0 | 1,
  offset: number,
  minLength: number,
  bounds: AxisBounds,
): AxisResult {
  'worklet';
  const { correction, guide } = findSnap(
    { start: interval.start + offset, length: interval.length },
    [edge],
    bounds,
  );
  const snappedLength = interval.length + (offset + correction) * (edge === 1 ? 1 : -1);
  const length = Math.min(
    Math.max(snappedLength, minLength),
    getMaxLength(interval, edge, bounds.pageLength),
  );
  return { ...setIntervalLength(interval, edge, length), guide: length === snappedLength ? guide : null };
}

export function moveRect(rect: DisplayRect, offset: Point, bounds: DragBounds): DragResult {
  'worklet';
  return combineAxes(
    moveInterval(getInterval(rect, 'x'), offset.x, getAxisBounds(bounds, 'x')),
    moveInterval(getInterval(rect, 'y'), offset.y, getAxisBounds(bounds, 'y')),
  );
}

/** Moves `corner` by `offset`. The opposite corner stays where it is. */
export function resizeRect(
  rect: DisplayRect,
  corner: Corner,
  offset: Point,
  { minSize, isSquare }: SizeLimits,
  bounds: DragBounds,
): DragResult {
  'worklet';
  const intervalX = getInterval(rect, 'x');
  const intervalY = getInterval(rect, 'y');
  const horizontal = resizeInterval(intervalX, corner.x, offset.x, minSize.width, getAxisBounds(bounds, 'x'));
  const vertical = resizeInterval(intervalY, corner.y, offset.y, minSize.height, getAxisBounds(bounds, 'y'));
  if (!isSquare) return combineAxes(horizontal, vertical);

  const sideLength = Math.min(
    (horizontal.length + vertical.length) / 2,
    getMaxLength(intervalX, corner.x, bounds.pageSize.width),
    getMaxLength(intervalY, corner.y, bounds.pageSize.height),
  );
  return combineAxes(
    setIntervalLength(intervalX, corner.x, sideLength),
    setIntervalLength(intervalY, corner.y, sideLength),
  );
}

/**
 * Returns the corner whose handle is at `point`. Inside the rectangle a handle reaches at most a third of
 * the shorter side, so that even a small rectangle can be moved.
 */
export function findCornerAt(rect: DisplayRect, point: Point, touchRadius: number): Corner | null {
  'worklet';
  const corner: Corner = {
    x: point.x < rect.x + rect.width / 2 ? 0 : 1,
    y: point.y < rect.y + rect.height / 2 ? 0 : 1,
  };
  const distance = Math.hypot(
    rect.x + corner.x * rect.width - point.x,
    rect.y + corner.y * rect.height - point.y,
  );
  const isInside = getDistanceToRect(point, rect) === 0;
  const maxDistance = isInside ? Math.min(touchRadius, rect.width / 3, rect.height / 3) : touchRadius;
  return distance <= maxDistance ? corner : null;
}

/** Returns the rectangle whose corners carry the resize handles, which would otherwise hide a small field. */
export function getHandleRect(rect: DisplayRect, scale: number): DisplayRect {
  'worklet';
  const minLength = MIN_HANDLE_SPACING / scale;
  return createCenteredRect(getRectCenter(rect), {
    width: Math.max(rect.width, minLength),
    height: Math.max(rect.height, minLength),
  });
}
