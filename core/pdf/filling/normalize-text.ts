/** Control characters, soft hyphens, zero-width and direction marks, variation selectors and byte order marks. */
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;
const LINE_BREAKS = /\r\n|[\n\v\f\r\x85\u2028\u2029]/g;
const UNUSUAL_SPACES = /[\t\u2000-\u200a\u202f\u205f\u3000]/g;

/** Cleans typed or pasted text: composes accents, unifies line breaks and drops what cannot be seen. */
export function normalizeText(text: string, isMultiline: boolean): string {
  return text
    .replace(LINE_BREAKS, isMultiline ? '\n' : ' ')
    .replace(UNUSUAL_SPACES, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trimEnd();
}
