import type { PdfRect } from '@/core/pdf/document.type';

/** One component for gray, three for RGB or four for CMYK, each from 0 to 1. */
export type Color = readonly number[];

const FILL_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

/** Rounds to five decimals, which also avoids the exponent notation that PDF lacks. */
export function formatNumbers(...values: readonly number[]): string {
  return values.map((value) => Math.round(value * 1e5) / 1e5).join(' ');
}

export function isColor(components: readonly number[]): boolean {
  return components.length in FILL_OPERATORS && components.every(Number.isFinite);
}

export function formatFillColor(color: Color): string {
  return `${formatNumbers(...color)} ${FILL_OPERATORS[color.length] ?? ''}`;
}

export function formatStrokeColor(color: Color): string {
  return formatFillColor(color).toUpperCase();
}

export function formatRectPath({ x, y, width, height }: PdfRect): string {
  return `${formatNumbers(x, y, width, height)} re`;
}

/** The control point distance at which a cubic Bézier curve approximates a quarter of a unit circle. */
const CIRCLE_CONTROL_DISTANCE = 0.5523;

/** Returns the path of the largest circle centered in `rect`. */
export function formatCirclePath(rect: PdfRect): string {
  const x = rect.x + rect.width / 2;
  const y = rect.y + rect.height / 2;
  const radius = Math.min(rect.width, rect.height) / 2;
  const control = radius * CIRCLE_CONTROL_DISTANCE;
  return [
    `${formatNumbers(x + radius, y)} m`,
    `${formatNumbers(x + radius, y + control, x + control, y + radius, x, y + radius)} c`,
    `${formatNumbers(x - control, y + radius, x - radius, y + control, x - radius, y)} c`,
    `${formatNumbers(x - radius, y - control, x - control, y - radius, x, y - radius)} c`,
    `${formatNumbers(x + control, y - radius, x + radius, y - control, x + radius, y)} c h`,
  ].join('\n');
}
