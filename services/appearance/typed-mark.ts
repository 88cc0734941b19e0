import type { Font } from '@pdf-lib/fontkit';

import type { VectorMark } from '@/core/pdf/document.type';
import { normalizeText } from '@/core/pdf/filling/normalize-text';
import type { Point } from '@/core/pdf/page-geometry';
import type { AppContext } from '@/services/app-context';
import type { TypedStyle } from '@/types/signature-appearance.type';

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

export async function loadStyleFont(
  { readFont }: Pick<AppContext, 'readFont'>,
  style: TypedStyle,
): Promise<Font> {
  // Evaluating fontkit is slow without a JIT, so it is deferred until a typed style is edited.
  const { default: fontkit } = await import('@pdf-lib/fontkit');
  return fontkit.create(await readFont(style));
}

/** Returns the distinct characters of `text` for which `font` has no glyph. */
export function findMissingCharacters(font: Font, text: string): string[] {
  return [...new Set(normalizeText(text, false))].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** Moves a glyph's outline to `origin`, and flips it: in a font, y points up. */
function positionOutline(pathData: string, origin: Point): string {
  return pathData.replace(
    COORDINATE_PAIR_PATTERN,
    (_pair, x: string, y: string) =>
      `${Math.round(origin.x + Number(x))} ${Math.round(origin.y - Number(y))}`,
  );
}

/** Returns the outline of `text` in font units, or null when it is blank or `font` lacks one of its characters. */
export function createTypedMark(font: Font, text: string): VectorMark | null {
  const normalizedText = normalizeText(text, false).trim();
  if (normalizedText === '' || findMissingCharacters(font, normalizedText).length > 0) return null;

  const { glyphs, positions, bbox } = font.layout(normalizedText);
  let pathData = '';
  let cursorX = -bbox.minX;
  positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
    pathData += positionOutline(glyphs[index]?.path.toSVG() ?? '', {
      x: cursorX + xOffset,
      y: bbox.maxY - yOffset,
    });
    cursorX += xAdvance;
  });
  return { width: Math.ceil(bbox.width), height: Math.ceil(bbox.height), pathData, strokeWidth: null };
}
