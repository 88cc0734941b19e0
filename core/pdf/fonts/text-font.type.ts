import type { PDFContext, PDFRef } from 'pdf-lib';

/** A font for the appearances of one revision. */
export interface TextFont {
  hasGlyph(character: string): boolean;
  /** Returns the advance width of `text` in ems. */
  measureText(text: string): number;
  /** Returns a string operand that shows `text`. */
  encodeText(text: string): string;
  /** Assigns the font dictionary to `reference`. Called after all text is encoded. */
  embedFont(context: PDFContext, reference: PDFRef): void;
}
