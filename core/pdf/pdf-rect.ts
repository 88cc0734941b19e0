import type { PDFDict } from 'pdf-lib';

import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { PdfRect } from './document.type';

/** Reads a rectangle, whose corners may be in any order. */
export function readRect(reader: ObjectReader, dictionary: PDFDict | undefined, key: string): PdfRect | null {
  const coordinates = reader.getNumbers(dictionary, key);
  if (coordinates.length < 4) return null;
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = coordinates;
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}

export function hasArea(rect: PdfRect | null): rect is PdfRect {
  return rect !== null && rect.width > 0 && rect.height > 0;
}

export function getArea({ width, height }: PdfRect): number {
  return width * height;
}

export function intersectRects(first: PdfRect, second: PdfRect): PdfRect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const top = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: top - y };
}

export function insetRect(rect: PdfRect, horizontalInset: number, verticalInset = horizontalInset): PdfRect {
  return {
    x: rect.x + horizontalInset,
    y: rect.y + verticalInset,
    width: Math.max(0, rect.width - 2 * horizontalInset),
    height: Math.max(0, rect.height - 2 * verticalInset),
  };
}

export function transformRect({ x, y, width, height }: PdfRect, matrix: readonly number[]): PdfRect {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  return {
    x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
    y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}
