import { PDFName } from 'pdf-lib';

const namesByText = new Map<string, PDFName>();

/** Returns the name whose decoded text is `text`. `PDFName.of` runs a regular expression on every call. */
export function toName(text: string): PDFName {
  let name = namesByText.get(text);
  if (!name) {
    name = PDFName.of(text.replace(/#/g, '#23'));
    namesByText.set(text, name);
  }
  return name;
}

/** Decodes a name as it is written in a file: `/A#2cB` becomes `A,B`. */
export function decodeNameToken(token: string): string {
  const text = token.slice(1);
  if (!text.includes('#')) return text;
  return text.replace(/#([0-9a-fA-F]{2})/g, (_match, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

export function getNameText(name: PDFName): string {
  return decodeNameToken(name.asString());
}
