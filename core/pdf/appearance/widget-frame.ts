import type { PDFDict } from 'pdf-lib';

import type { PageRotation, PdfRect } from '@/core/pdf/document.type';
import type { WidgetNode } from '@/core/pdf/form/field-tree';
import { normalizeRotation } from '@/core/pdf/pages/page-tree';
import { hasArea, insetRect, readRect } from '@/core/pdf/pdf-rect';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import {
  type Color,
  formatFillColor,
  formatNumbers,
  formatRectPath,
  formatStrokeColor,
  isColor,
} from './content-operators';

/** A widget's geometry and the look that its `/MK` and `/BS` declare. */
export interface WidgetFrame {
  widget: WidgetNode;
  /** The upright drawing area, with its origin at 0, 0. */
  box: PdfRect;
  /** `box` without the border. */
  contentBox: PdfRect;
  /** Counterclockwise, so that it cancels an equal page rotation. */
  rotation: PageRotation;
  backgroundColor: Color;
  borderColor: Color;
  borderWidth: number;
  /** `/BS /S`: ISO 32000-2 table 168. */
  borderStyle: string;
  /** `/MK /CA`. For a checkbox or radio button, a ZapfDingbats character. */
  caption: string;
}

export function getUprightBox({ width, height }: PdfRect, rotation: PageRotation): PdfRect {
  return rotation % 180 === 0 ? { x: 0, y: 0, width, height } : { x: 0, y: 0, width: height, height: width };
}

/** Returns the matrix that maps the upright `box` onto an unrotated rectangle at the origin. */
export function getRotationMatrix({ width, height }: PdfRect, rotation: PageRotation): number[] {
  return {
    0: [1, 0, 0, 1, 0, 0],
    90: [0, 1, -1, 0, height, 0],
    180: [-1, 0, 0, -1, width, height],
    270: [0, -1, 1, 0, 0, width],
  }[rotation];
}

/** Without `/R`, a widget is drawn upright unless that makes it a column, as on a form that lies sideways. */
function selectRotation(
  declaredDegrees: number | undefined,
  rect: PdfRect,
  pageRotation: PageRotation,
): PageRotation {
  if (declaredDegrees !== undefined) return normalizeRotation(declaredDegrees);
  const isColumn = pageRotation % 180 !== 0 && rect.width > rect.height;
  return isColumn ? 0 : pageRotation;
}

function readBorderWidth(reader: ObjectReader, widget: PDFDict): number {
  return (
    reader.getNumber(reader.getDictionary(widget, 'BS'), 'W') ?? reader.getNumbers(widget, 'Border')[2] ?? 1
  );
}

/** Returns a frame for each of `widgets` that has an area. */
export function readWidgetFrames(
  { reader, pages }: DocumentEditor,
  widgets: readonly WidgetNode[],
): WidgetFrame[] {
  return widgets.flatMap((widget) => {
    const rect = readRect(reader, widget.dictionary, 'Rect');
    if (!hasArea(rect)) return [];
    const characteristics = reader.getDictionary(widget.dictionary, 'MK');
    const pageRotation = pages[widget.pageIndex ?? -1]?.geometry.rotation ?? 0;
    const rotation = selectRotation(reader.getNumber(characteristics, 'R'), rect, pageRotation);
    const box = getUprightBox(rect, rotation);
    const borderColor = reader.getNumbers(characteristics, 'BC');
    const borderWidth = isColor(borderColor) ? readBorderWidth(reader, widget.dictionary) : 0;
    return {
      widget,
      box,
      contentBox: insetRect(box, borderWidth),
      rotation,
      backgroundColor: reader.getNumbers(characteristics, 'BG'),
      borderColor,
      borderWidth,
      borderStyle: reader.getName(reader.getDictionary(widget.dictionary, 'BS'), 'S') ?? 'S',
      caption: reader.getText(characteristics, 'CA') ?? '',
    };
  });
}

/** Returns operators that paint the background and the border. `formatPath` gives their shape. */
export function drawFrame(frame: WidgetFrame, formatPath = formatRectPath): string {
  const { box, backgroundColor, borderColor, borderWidth, borderStyle } = frame;
  const background = isColor(backgroundColor)
    ? `${formatFillColor(backgroundColor)} ${formatPath(box)} f`
    : '';
  if (borderWidth <= 0) return background;
  const underlinePath = `0 ${formatNumbers(borderWidth / 2)} m ${formatNumbers(box.width, borderWidth / 2)} l`;
  const path = borderStyle === 'U' ? underlinePath : formatPath(insetRect(box, borderWidth / 2));
  const dashPattern = borderStyle === 'D' ? '[3] 0 d' : '';
  return `${background}\nq ${formatStrokeColor(borderColor)} ${formatNumbers(borderWidth)} w ${dashPattern} ${path} S Q`;
}

/** Returns operators that divide a bordered comb field into cells. */
export function drawCombDividers({ box, borderColor, borderWidth }: WidgetFrame, cellCount: number): string {
  if (borderWidth <= 0 || cellCount > box.width) return '';
  const dividers = Array.from({ length: cellCount - 1 }, (_, index) => {
    const x = ((index + 1) * box.width) / cellCount;
    return `${formatNumbers(x, 0)} m ${formatNumbers(x, box.height)} l`;
  });
  return `${formatStrokeColor(borderColor)} ${formatNumbers(borderWidth)} w ${dividers.join(' ')} S`;
}
