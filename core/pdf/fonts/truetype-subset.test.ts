import fontkit from '@pdf-lib/fontkit';

import { readNodeFont } from '@/dev/fakes/node-fonts';

import { TrueTypeFont } from './truetype-font';
import { createFontSubset } from './truetype-subset';

const CODE_POINTS = Array.from('Nguyễn Łukasz Ярослав Ζωή', (character) => character.charCodeAt(0));

let fontBytes: Uint8Array;
let font: TrueTypeFont;
let glyphIds: number[];

beforeAll(async () => {
  fontBytes = await readNodeFont('sourceSans');
  font = new TrueTypeFont(fontBytes);
  glyphIds = CODE_POINTS.map((codePoint) => font.getGlyphId(codePoint));
});

function readOutlines(bytes: Uint8Array): string[] {
  const referenceFont = fontkit.create(bytes);
  return glyphIds.map((glyphId) => referenceFont.getGlyph(glyphId).path.toSVG());
}

describe('TrueTypeFont', () => {
  it('finds the same glyphs and widths as fontkit', () => {
    const referenceFont = fontkit.create(fontBytes);
    const expectedGlyphs = CODE_POINTS.map((codePoint) => referenceFont.glyphForCodePoint(codePoint));

    expect(glyphIds.map((id) => [id, font.getAdvanceWidth(id)])).toEqual(
      expectedGlyphs.map(({ id, advanceWidth }) => [id, advanceWidth / referenceFont.unitsPerEm]),
    );
  });

  it.each([0x5c71, 0x1f600])('returns the missing glyph for code point %d', (codePoint) => {
    expect(font.getGlyphId(codePoint)).toBe(0);
  });
});

describe('createFontSubset', () => {
  it('keeps the outlines of simple and composite glyphs', () => {
    expect(readOutlines(createFontSubset(font, glyphIds))).toEqual(readOutlines(fontBytes));
  });

  it('omits the other outlines', () => {
    const subset = new TrueTypeFont(createFontSubset(font, glyphIds));

    expect(subset.getGlyphData(font.getGlyphId('Q'.charCodeAt(0)))).toHaveLength(0);
  });
});
