/** Removes line breaks, control characters and the bidirectional controls that can disguise a file name. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n?|\n/).map(toSingleLine);
}
