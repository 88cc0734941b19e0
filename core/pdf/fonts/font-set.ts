import type { PDFContext, PDFRef } from 'pdf-lib';

import { createStandardFont, type FontStyle, isWinAnsiCharacter } from './standard-font';
import type { TextFont } from './text-font.type';
import { createUnicodeFont } from './unicode-font';

function listDrawnCharacters(text: string): string[] {
  return [...new Set(text)].filter((character) => character !== '\n');
}

/** Returns each character of `text` that `font` cannot draw, once. */
export function findUnsupportedCharacters(font: TextFont, text: string): string {
  return listDrawnCharacters(text)
    .filter((character) => !font.hasGlyph(character))
    .join('');
}

/** The fonts of one revision. Each is loaded on first use, and embedded only when referenced. */
export class FontSet {
  private readonly standardFonts: Partial<Record<FontStyle, TextFont>> = {};
  private unicodeFont: Promise<TextFont> | undefined;
  private readonly referencesByFont = new Map<TextFont, PDFRef>();

  constructor(
    private readonly context: PDFContext,
    private readonly loadUnicodeFont: () => Promise<Uint8Array>,
  ) {}

  /** Returns the standard font of `style` when WinAnsi covers `text`, and otherwise the Unicode font. */
  async selectFont(text: string, style: FontStyle): Promise<TextFont> {
    if (listDrawnCharacters(text).every(isWinAnsiCharacter)) {
      return (this.standardFonts[style] ??= createStandardFont(style));
    }
    return (this.unicodeFont ??= this.loadUnicodeFont().then(createUnicodeFont));
  }

  getFontReference(font: TextFont): PDFRef {
    const reference = this.referencesByFont.get(font) ?? this.context.nextRef();
    this.referencesByFont.set(font, reference);
    return reference;
  }

  embedFonts(): void {
    for (const [font, reference] of this.referencesByFont) font.embedFont(this.context, reference);
  }
}
