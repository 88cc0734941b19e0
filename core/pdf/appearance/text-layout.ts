import type { PdfRect } from '@/core/pdf/document.type';
import type { TextFont } from '@/core/pdf/fonts/text-font.type';

export type TextAlignment = 'left' | 'center' | 'right';

export interface TextLayoutRequest {
  text: string;
  font: Pick<TextFont, 'measureText'>;
  box: PdfRect;
  /** Text shrinks from `maxFontSize` down to `minFontSize` until it fits. */
  maxFontSize: number;
  minFontSize: number;
  alignment: TextAlignment;
}

export interface TextLayout {
  fontSize: number;
  /** Each starts at its baseline origin. */
  runs: { text: string; x: number; y: number }[];
}

/** In ems. */
export const LINE_HEIGHT = 1.15;
/** In ems, from the middle of a line down to its baseline. */
const BASELINE_OFFSET = 0.31;
/** In ems. Many forms extend a multiline field into its printed caption, and rely on such an inset. */
const WRAPPED_TOP_INSET = 0.4;
const SHRINK_FACTOR = 0.95;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function getCenteredBaseline(box: PdfRect, fontSize: number): number {
  return box.y + box.height / 2 - BASELINE_OFFSET * fontSize;
}

/** A box lower than one line of `minFontSize` still takes text, at the size that its height allows. */
function getFontSizeRange({ box, maxFontSize, minFontSize }: TextLayoutRequest, lineCount = 1) {
  const maxSize = Math.min(maxFontSize, box.height / (lineCount * LINE_HEIGHT));
  return { maxSize, minSize: Math.min(minFontSize, maxSize) };
}

/** Stacks `lines` downward from `top`. */
export function positionLines(
  { font, box, alignment }: Pick<TextLayoutRequest, 'font' | 'box' | 'alignment'>,
  lines: string[],
  fontSize: number,
  top: number,
): TextLayout {
  const runs = lines.map((text, index) => ({
    text,
    x: box.x + (box.width - font.measureText(text) * fontSize) * ALIGNMENT_FRACTIONS[alignment],
    y: top - ((index + 0.5) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
  }));
  return { fontSize, runs };
}

/** Centers the lines of `text` vertically, without wrapping. Returns null when they do not fit. */
export function layOutUnwrappedText(request: TextLayoutRequest): TextLayout | null {
  const { text, font, box } = request;
  const lines = text.split('\n');
  const { maxSize, minSize } = getFontSizeRange(request, lines.length);
  const width = Math.max(...lines.map((line) => font.measureText(line)));
  const fontSize = width * maxSize <= box.width ? maxSize : box.width / width;
  if (fontSize < minSize) return null;
  const top = box.y + (box.height + lines.length * LINE_HEIGHT * fontSize) / 2;
  return positionLines(request, lines, fontSize, top);
}

/** Puts each character in its own cell (ISO 32000-2 section 12.7.5.3). Returns null when there are too many. */
export function layOutCombText(request: TextLayoutRequest, cellCount: number): TextLayout | null {
  const { font, box, alignment } = request;
  const characters = Array.from(request.text);
  if (characters.length > cellCount) return null;
  const cellWidth = box.width / cellCount;
  const fontSize = characters.reduce(
    (size, character) => Math.min(size, cellWidth / font.measureText(character)),
    getFontSizeRange(request).maxSize,
  );
  const firstCellIndex = Math.floor((cellCount - characters.length) * ALIGNMENT_FRACTIONS[alignment]);
  const runs = characters.map((text, index) => ({
    text,
    x: box.x + (firstCellIndex + index + 0.5) * cellWidth - (font.measureText(text) * fontSize) / 2,
    y: getCenteredBaseline(box, fontSize),
  }));
  return { fontSize, runs };
}

interface MeasuredParagraph {
  characters: string[];
  /** In ems. */
  widths: number[];
}

/** Breaks after a space, or inside a word that is longer than a line. `maxWidth` is in ems. */
function wrapParagraph({ characters, widths }: MeasuredParagraph, maxWidth: number): string[] {
  const lines: string[] = [];
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;
  widths.forEach((width, index) => {
    const isSpace = characters[index] === ' ';
    while (!isSpace && index > lineStart && lineWidth + width > maxWidth) {
      if (wordStart === lineStart) [wordStart, wordWidth] = [index, 0];
      lines.push(characters.slice(lineStart, wordStart).join('').trimEnd());
      [lineStart, lineWidth] = [wordStart, wordWidth];
    }
    lineWidth += width;
    wordWidth += width;
    if (isSpace) [wordStart, wordWidth] = [index + 1, 0];
  });
  return [...lines, characters.slice(lineStart).join('').trimEnd()];
}

/** Wraps `text` from the top of the box. Returns null when it does not fit. */
export function layOutWrappedText(request: TextLayoutRequest): TextLayout | null {
  const { text, font, box } = request;
  const { maxSize, minSize } = getFontSizeRange(request);
  const paragraphs = text.split('\n').map((paragraph) => {
    const characters = Array.from(paragraph);
    return { characters, widths: characters.map((character) => font.measureText(character)) };
  });

  function layOutAtSize(fontSize: number): TextLayout | null {
    const lines = paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, box.width / fontSize));
    const remainingHeight = box.height - lines.length * LINE_HEIGHT * fontSize;
    const topInset = WRAPPED_TOP_INSET * fontSize;
    if (lines.length > 1 && remainingHeight < topInset) return null;
    return positionLines(request, lines, fontSize, box.y + box.height - Math.min(topInset, remainingHeight));
  }

  const minSizeLayout = layOutAtSize(minSize);
  if (!minSizeLayout) return null;
  for (let fontSize = maxSize; fontSize > minSize; fontSize *= SHRINK_FACTOR) {
    const layout = layOutAtSize(fontSize);
    if (layout) return layout;
  }
  return minSizeLayout;
}
