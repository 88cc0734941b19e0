import { Encodings, Font, FontNames } from '@pdf-lib/standard-fonts';

import type { TextFont } from './text-font.type';

const FONT_NAMES = {
  sans: FontNames.Helvetica,
  serif: FontNames.TimesRoman,
  serifItalic: FontNames.TimesRomanItalic,
  monospace: FontNames.Courier,
};

export type FontStyle = keyof typeof FONT_NAMES;

export function isWinAnsiCharacter(character: string): boolean {
  return Encodings.WinAnsi.canEncodeUnicodeCodePoint(character.charCodeAt(0));
}

function encodeCharacter(character: string): { code: number; name: string } {
  return Encodings.WinAnsi.encodeUnicodeCodePoint(character.charCodeAt(0));
}

/** Returns one of the standard 14 fonts, which every viewer supplies, in WinAnsi encoding. */
export function createStandardFont(style: FontStyle): TextFont {
  const metrics = Font.load(FONT_NAMES[style]);
  return {
    hasGlyph: isWinAnsiCharacter,
    measureText(text) {
      let width = 0;
      for (const character of text) width += metrics.getWidthOfGlyph(encodeCharacter(character).name) ?? 0;
      return width / 1000;
    },
    encodeText(text) {
      const codes = Array.from(text, (character) => encodeCharacter(character).code.toString(16));
      return `<${codes.join('')}>`;
    },
    embedFont(context, reference) {
      context.assign(
        reference,
        context.obj({
          Type: 'Font',
          Subtype: 'Type1',
          BaseFont: metrics.FontName,
          Encoding: 'WinAnsiEncoding',
        }),
      );
    },
  };
}
