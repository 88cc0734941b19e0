import type { VectorMark } from '@/core/pdf/document.type';
import type { Point } from '@/core/pdf/page-geometry';
import { clampNumber } from '@/services/viewer/rect-math';
import type { Stroke } from '@/types/signature-appearance.type';

/** Strokes use these units on every screen, so a drawing survives rotating the device. */
export const CANVAS_SIZE = { width: 6000, height: 3400 };
export const STROKE_WIDTH = 52;

/** Closer samples are mostly touch jitter. */
const MIN_SAMPLE_DISTANCE = 40;
/** A smaller drawing is an accidental touch, which would be scaled up to fill the field. */
const MIN_DRAWING_EXTENT = 250;

export function extendStroke(stroke: Stroke, point: Point): Stroke {
  'worklet';
  const x = Math.round(clampNumber(point.x, 0, CANVAS_SIZE.width));
  const y = Math.round(clampNumber(point.y, 0, CANVAS_SIZE.height));
  const lastPoint = stroke[stroke.length - 1];
  if (lastPoint && Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_SAMPLE_DISTANCE) return stroke;
  return [...stroke, { x, y }];
}

/** Each inner sample is the control point of a curve between its neighboring midpoints. One sample is a dot. */
export function createStrokePath(stroke: Stroke): string {
  'worklet';
  const commands = stroke.map(({ x, y }, index) => {
    const nextPoint = stroke[index + 1];
    const moveCommand = index === 0 ? `M${x} ${y}` : '';
    if (!nextPoint) return `${moveCommand}L${x} ${y}`;
    return `${moveCommand}Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}`;
  });
  return commands.join('');
}

/** Crops `strokes` to their bounding box. Returns null when they are too small to be handwriting. */
export function createDrawnMark(strokes: readonly Stroke[]): VectorMark | null {
  const points = strokes.flat();
  const left = points.reduce((min, { x }) => Math.min(min, x), Infinity);
  const top = points.reduce((min, { y }) => Math.min(min, y), Infinity);
  const width = points.reduce((max, { x }) => Math.max(max, x - left), 0);
  const height = points.reduce((max, { y }) => Math.max(max, y - top), 0);
  if (Math.max(width, height) < MIN_DRAWING_EXTENT) return null;

  const paths = strokes.map((stroke) =>
    createStrokePath(stroke.map(({ x, y }) => ({ x: x - left, y: y - top }))),
  );
  return { width, height, pathData: paths.join(''), strokeWidth: STROKE_WIDTH };
}
