import type { PDFContext, PDFRawStream } from 'pdf-lib';

import type { PdfRect, VectorMark } from '@/core/pdf/document.type';

import { type Color, formatFillColor, formatNumbers, formatStrokeColor } from './content-operators';

/** Gray scale, because Android's PDF renderer can swap red and blue inside widget appearances. */
export const INK_COLOR: Color = [0.05];

const PATH_OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Q: 'c', Z: 'h' };

/** PDF has no quadratic curves: each cubic control point lies two thirds of the way to the quadratic one. */
function convertToCubic([startX = 0, startY = 0]: number[], operands: number[]): number[] {
  const [controlX = 0, controlY = 0, endX = 0, endY = 0] = operands;
  return [
    (startX + 2 * controlX) / 3,
    (startY + 2 * controlY) / 3,
    (endX + 2 * controlX) / 3,
    (endY + 2 * controlY) / 3,
    endX,
    endY,
  ];
}

/** pdf-lib's `drawSvgPath` is not used because it draws Q commands with the `v` operator, a different curve. */
function convertPathData(pathData: string): string {
  const operations: string[] = [];
  let currentPoint: number[] = [];
  for (const [, command = '', operandText = ''] of pathData.matchAll(/([MLQCZ])([^MLQCZ]*)/g)) {
    const operands = (operandText.match(/-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g) ?? []).map(Number);
    const coordinates = command === 'Q' ? convertToCubic(currentPoint, operands) : operands;
    operations.push(`${formatNumbers(...coordinates)} ${PATH_OPERATORS[command] ?? ''}`);
    currentPoint = operands.slice(-2);
  }
  return operations.join('\n');
}

/** Returns width divided by height. It includes the stroke, which extends beyond the path. */
export function getMarkAspectRatio({ width, height, strokeWidth }: VectorMark): number {
  return (width + (strokeWidth ?? 0)) / (height + (strokeWidth ?? 0));
}

/** Returns the matrix that flips `mark` to PDF coordinates and fits it, centered, in `box`. */
export function getMarkMatrix(mark: VectorMark, box: PdfRect): number[] {
  const strokeWidth = mark.strokeWidth ?? 0;
  const scale = Math.min(box.width / (mark.width + strokeWidth), box.height / (mark.height + strokeWidth));
  const left = box.x + (box.width - mark.width * scale) / 2;
  const top = box.y + (box.height + mark.height * scale) / 2;
  return [scale, 0, 0, -scale, left, top];
}

/** Returns a form XObject that paints `mark` in its own coordinates. */
export function createMarkStream(context: PDFContext, mark: VectorMark): PDFRawStream {
  const { width, height, pathData, strokeWidth } = mark;
  const path = convertPathData(pathData);
  const operators =
    strokeWidth === null
      ? `${formatFillColor(INK_COLOR)}\n${path}\nf`
      : `${formatStrokeColor(INK_COLOR)} ${formatNumbers(strokeWidth)} w 1 J 1 j\n${path}\nS`;
  const margin = strokeWidth ?? 0;
  const boundingBox = [-margin, -margin, width + margin, height + margin];
  return context.stream(operators, { Type: 'XObject', Subtype: 'Form', BBox: boundingBox, Resources: {} });
}
