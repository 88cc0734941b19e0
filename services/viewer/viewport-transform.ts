import type { DisplayRect, Point, Size } from '@/core/pdf/page-geometry';

import { clampNumber, getRectCenter } from './rect-math';

/** Maps a point on the upright page to the viewport: `point * scale + (x, y)`. */
export type ViewportTransform = { scale: number; x: number; y: number };

export interface ViewportLayout {
  pageSize: Size;
  /** The part of the viewport that margins and controls leave to the page. */
  contentArea: DisplayRect;
}

/** At this scale an 11 pt checkbox is a 44 pt touch target. */
const MAX_SCALE = 4;
/** At this scale 9 pt form text reads like body text, and a field's caption is still in view. */
const MAX_FOCUS_SCALE = 1.6;
/** In page points. */
const FOCUS_PADDING = 24;

export function getFitScale({ pageSize, contentArea }: ViewportLayout): number {
  'worklet';
  return Math.min(contentArea.width / pageSize.width, contentArea.height / pageSize.height);
}

function clampScale(layout: ViewportLayout, scale: number): number {
  'worklet';
  const fitScale = getFitScale(layout);
  return clampNumber(scale, fitScale, Math.max(MAX_SCALE, 2 * fitScale));
}

function clampOffset(offset: number, pageLength: number, areaStart: number, areaLength: number): number {
  'worklet';
  const freeLength = areaLength - pageLength;
  return freeLength >= 0
    ? areaStart + freeLength / 2
    : clampNumber(offset, areaStart + freeLength, areaStart);
}

/** Centers the page on an axis where it fits, and otherwise keeps it covering the content area. */
export function clampTransform(layout: ViewportLayout, transform: ViewportTransform): ViewportTransform {
  'worklet';
  const { pageSize, contentArea } = layout;
  const scale = clampScale(layout, transform.scale);
  return {
    scale,
    x: clampOffset(transform.x, pageSize.width * scale, contentArea.x, contentArea.width),
    y: clampOffset(transform.y, pageSize.height * scale, contentArea.y, contentArea.height),
  };
}

export function toPagePoint({ scale, x, y }: ViewportTransform, viewportPoint: Point): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / scale, y: (viewportPoint.y - y) / scale };
}

export function toViewportRect({ scale, x, y }: ViewportTransform, rect: DisplayRect): DisplayRect {
  'worklet';
  return {
    x: x + rect.x * scale,
    y: y + rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Multiplies the scale by `factor`, keeping the page point under `viewportPoint` where it is. */
export function zoomTransform(
  layout: ViewportLayout,
  transform: ViewportTransform,
  factor: number,
  viewportPoint: Point,
): ViewportTransform {
  'worklet';
  const scale = clampScale(layout, transform.scale * factor);
  const pagePoint = toPagePoint(transform, viewportPoint);
  return { scale, x: viewportPoint.x - pagePoint.x * scale, y: viewportPoint.y - pagePoint.y * scale };
}

export function translateTransform({ scale, x, y }: ViewportTransform, offset: Point): ViewportTransform {
  'worklet';
  return { scale, x: x + offset.x, y: y + offset.y };
}

export function getFitTransform(layout: ViewportLayout): ViewportTransform {
  return clampTransform(layout, { scale: getFitScale(layout), x: 0, y: 0 });
}

/** Centers `rect` at a scale at which it can be read. */
export function getFocusTransform(layout: ViewportLayout, rect: DisplayRect): ViewportTransform {
  const { contentArea } = layout;
  const paddedSize = { width: rect.width + 2 * FOCUS_PADDING, height: rect.height + 2 * FOCUS_PADDING };
  const scale = clampScale(
    layout,
    Math.min(MAX_FOCUS_SCALE, getFitScale({ pageSize: paddedSize, contentArea })),
  );
  const areaCenter = getRectCenter(contentArea);
  const rectCenter = getRectCenter(rect);
  return clampTransform(layout, {
    scale,
    x: areaCenter.x - rectCenter.x * scale,
    y: areaCenter.y - rectCenter.y * scale,
  });
}

/** Ignores differences that are too small to see. */
export function isSameTransform(first: ViewportTransform, second: ViewportTransform): boolean {
  return (
    Math.abs(first.scale / second.scale - 1) < 0.01 && Math.hypot(first.x - second.x, first.y - second.y) < 1
  );
}
