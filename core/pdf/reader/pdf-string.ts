import { hasUtf16BOM, pdfDocEncodingDecode, PDFHexString, type PDFObject, PDFString } from 'pdf-lib';
import { hexToUint8Array, uint8ArrayToString } from 'uint8array-extras';

import { decodeLatin1, encodeLatin1 } from './latin1';

export type PdfString = PDFString | PDFHexString;

/** ISO 32000-2 section 7.3.4.2. */
const ESCAPED_CHARACTERS: Readonly<Record<string, string>> = {
  n: '\n',
  r: '\r',
  t: '\t',
  b: '\b',
  f: '\f',
  '\r\n': '',
  '\r': '',
  '\n': '',
};
const UTF8_BYTE_ORDER_MARK = '\xEF\xBB\xBF';

export function isPdfString(object: PDFObject | undefined): object is PdfString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

export function createLiteralString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    decodeLatin1(bytes)
      .replace(/[\\()]/g, '\\$&')
      .replace(/\r/g, '\\r'),
  );
}

function unescapeLiteral(literal: string): string {
  return literal.replace(/\\([0-7]{1,3}|\r\n|[^])/g, (_match, escape: string) =>
    /[0-7]/.test(escape)
      ? String.fromCharCode(parseInt(escape, 8) & 0xff)
      : (ESCAPED_CHARACTERS[escape] ?? escape),
  );
}

/** Replaces pdf-lib's `asBytes`, which mishandles backslash-CRLF and white space between digits. */
export function getStringBytes(string: PdfString): Uint8Array {
  if (string instanceof PDFString) return encodeLatin1(unescapeLiteral(string.asString()));
  const digits = string.asString().replace(/[^0-9a-fA-F]/g, '');
  return hexToUint8Array(digits.length % 2 === 0 ? digits : `${digits}0`);
}

/** Replaces pdf-lib's `utf16Decode`, which overflows the stack on a long string. */
function decodeUtf16(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = bytes[0] === 0xff;
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}

/** Decodes UTF-16, UTF-8 or PDFDocEncoding: ISO 32000-2 section 7.9.2.2. */
export function decodeTextBytes(bytes: Uint8Array): string {
  if (hasUtf16BOM(bytes)) return decodeUtf16(bytes);
  const latin1Text = decodeLatin1(bytes);
  if (latin1Text.startsWith(UTF8_BYTE_ORDER_MARK)) {
    return uint8ArrayToString(bytes.subarray(UTF8_BYTE_ORDER_MARK.length));
  }
  return /[^ -~]/.test(latin1Text) ? pdfDocEncodingDecode(bytes) : latin1Text;
}

export function decodeTextString(string: PdfString): string {
  const isPlainAscii = string instanceof PDFString && !/[^ -[\]-~]/.test(string.asString());
  return isPlainAscii ? string.asString() : decodeTextBytes(getStringBytes(string));
}
