import type { PdfRect } from '@/core/pdf/document.type';
import type { TextFont } from '@/core/pdf/fonts/text-font.type';

import { LINE_HEIGHT, positionLines, type TextLayout } from './text-layout';

export interface SignatureLayoutRequest {
  box: PdfRect;
  /** The handwriting's width divided by its height. */
  markAspectRatio: number;
  /** Three lines, which are joined in a box too low for them. */
  captionLines: readonly [string, string, string];
  font: Pick<TextFont, 'measureText'>;
}

export interface SignatureLayout {
  markBox: PdfRect;
  caption: TextLayout;
}

const MAX_CAPTION_FONT_SIZE = 7;
/** The largest share of the box that the caption takes beside, and below, the handwriting. */
const MAX_CAPTION_WIDTH_FRACTION = 0.52;
const MAX_CAPTION_HEIGHT_FRACTION = 0.42;
const COLUMN_GAP_FRACTION = 0.025;

function measureCaption(
  { font }: SignatureLayoutRequest,
  lines: string[],
  maxWidth: number,
  maxHeight: number,
) {
  const widthInEms = Math.max(...lines.map((line) => font.measureText(line)));
  const heightInEms = lines.length * LINE_HEIGHT;
  const fontSize = Math.min(MAX_CAPTION_FONT_SIZE, maxWidth / widthInEms, maxHeight / heightInEms);
  return { fontSize, width: widthInEms * fontSize, height: heightInEms * fontSize };
}

function layOutSideBySide(request: SignatureLayoutRequest, lines: string[]): SignatureLayout {
  const { box, markAspectRatio, font } = request;
  const caption = measureCaption(request, lines, box.width * MAX_CAPTION_WIDTH_FRACTION, box.height);
  const gap = box.width * COLUMN_GAP_FRACTION;
  const markWidth = Math.min(box.width - caption.width - gap, box.height * markAspectRatio);
  const captionBox = { ...box, x: box.x + markWidth + gap };
  const captionTop = box.y + (box.height + caption.height) / 2;
  return {
    markBox: { ...box, width: markWidth },
    caption: positionLines({ font, box: captionBox, alignment: 'left' }, lines, caption.fontSize, captionTop),
  };
}

function layOutStacked(request: SignatureLayoutRequest, lines: string[]): SignatureLayout {
  const { box, markAspectRatio, font } = request;
  const caption = measureCaption(request, lines, box.width, box.height * MAX_CAPTION_HEIGHT_FRACTION);
  const markHeight = Math.min(box.height - caption.height, box.width / markAspectRatio);
  const captionTop = box.y + (box.height - markHeight + caption.height) / 2;
  return {
    markBox: { x: box.x, y: captionTop, width: markHeight * markAspectRatio, height: markHeight },
    caption: positionLines({ font, box, alignment: 'left' }, lines, caption.fontSize, captionTop),
  };
}

/** The font size is squared because a legible caption matters more than large handwriting. */
function scoreLayout({ markBox, caption }: SignatureLayout): number {
  return markBox.width * caption.fontSize ** 2;
}

/** Tries the caption beside and below the handwriting, on one to three lines, and keeps the largest result. */
export function layOutSignature(request: SignatureLayoutRequest): SignatureLayout {
  const [heading, name, time] = request.captionLines;
  const lineVariants = [[heading, name, time], [`${heading} ${name}`, time], [`${heading} ${name}, ${time}`]];
  return lineVariants
    .flatMap((lines) => [layOutSideBySide(request, lines), layOutStacked(request, lines)])
    .reduce((bestLayout, layout) => (scoreLayout(layout) > scoreLayout(bestLayout) ? layout : bestLayout));
}
