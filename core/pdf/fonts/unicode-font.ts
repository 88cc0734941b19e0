import { zlibSync } from 'fflate';
import { type PDFContext, type PDFDict, PDFString } from 'pdf-lib';

import type { TextFont } from './text-font.type';
import { TrueTypeFont } from './truetype-font';
import { createFontSubset } from './truetype-subset';

interface Glyph {
  id: number;
  codePoint: number;
  /** In ems. */
  width: number;
}

const FONT_NAME = 'SourceSans3-Regular';
/** ISO 32000-2 table 120. Flag 4 is Symbolic. */
const FONT_METRICS = { Flags: 4, ItalicAngle: 0, Ascent: 1024, Descent: -400, CapHeight: 660, StemV: 80 };
const MAX_CMAP_BLOCK_SIZE = 100;

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Returns six letters that differ for each subset in a file (ISO 32000-2 section 9.9.2). */
function createSubsetTag(objectNumber: number): string {
  const digits = objectNumber.toString(26).padStart(6, '0').slice(-6);
  return Array.from(digits, (digit) => String.fromCharCode('A'.charCodeAt(0) + parseInt(digit, 26))).join('');
}

/** Lets viewers search and copy the text (ISO 32000-2 section 9.10.3). */
function createToUnicodeMap(glyphs: readonly Glyph[]): string {
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
  ];
  for (let start = 0; start < glyphs.length; start += MAX_CMAP_BLOCK_SIZE) {
    const mappings = glyphs
      .slice(start, start + MAX_CMAP_BLOCK_SIZE)
      .map(({ id, codePoint }) => `<${formatCode(id)}> <${formatCode(codePoint)}>`);
    lines.push(`${mappings.length} beginbfchar`, ...mappings, 'endbfchar');
  }
  return [...lines, 'endcmap CMapName currentdict /CMap defineresource pop end end'].join('\n');
}

function createCidFont(context: PDFContext, font: TrueTypeFont, fontName: string, glyphs: Glyph[]): PDFDict {
  const program = createFontSubset(
    font,
    glyphs.map(({ id }) => id),
  );
  const programStream = context.stream(zlibSync(program), { Filter: 'FlateDecode', Length1: program.length });
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: fontName,
    FontBBox: font.getBoundingBox().map((coordinate) => Math.round(coordinate * 1000)),
    ...FONT_METRICS,
    FontFile2: context.register(programStream),
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: fontName,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    CIDToGIDMap: 'Identity',
    FontDescriptor: context.register(descriptor),
    W: glyphs.flatMap(({ id, width }) => [id, [Math.round(width * 1000)]]),
  });
}

/** Returns a composite font over `fontBytes` that embeds only the glyphs it has encoded. */
export function createUnicodeFont(fontBytes: Uint8Array): TextFont {
  const font = new TrueTypeFont(fontBytes);
  const glyphsByCharacter = new Map<string, Glyph>();
  const encodedGlyphsById = new Map<number, Glyph>();

  function getGlyph(character: string): Glyph {
    const cachedGlyph = glyphsByCharacter.get(character);
    if (cachedGlyph) return cachedGlyph;
    const codePoint = character.codePointAt(0) ?? 0;
    const id = font.getGlyphId(codePoint);
    const glyph = { id, codePoint, width: font.getAdvanceWidth(id) };
    glyphsByCharacter.set(character, glyph);
    return glyph;
  }

  return {
    hasGlyph: (character) => getGlyph(character).id !== 0,
    measureText: (text) => Array.from(text, getGlyph).reduce((sum, { width }) => sum + width, 0),
    encodeText(text) {
      const glyphs = Array.from(text, getGlyph);
      for (const glyph of glyphs) encodedGlyphsById.set(glyph.id, glyph);
      return `<${glyphs.map(({ id }) => formatCode(id)).join('')}>`;
    },
    embedFont(context, reference) {
      const glyphs = [...encodedGlyphsById.values()].sort((first, second) => first.id - second.id);
      const fontName = `${createSubsetTag(reference.objectNumber)}+${FONT_NAME}`;
      const fontDictionary = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(createCidFont(context, font, fontName, glyphs))],
        ToUnicode: context.register(context.stream(createToUnicodeMap(glyphs))),
      });
      context.assign(reference, fontDictionary);
    },
  };
}
