import { compareUint8Arrays, concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import { Tag } from './asn1-tag';

export const DER_TRUE = Uint8Array.of(Tag.boolean, 1, 0xff);

/** Returns the digits of `value`, most significant first. */
function getDigits(value: number, base: number): number[] {
  return value < base ? [value] : [...getDigits(Math.floor(value / base), base), value % base];
}

export function encodeElement(tag: number, ...contentParts: Uint8Array[]): Uint8Array {
  const length = contentParts.reduce((sum, part) => sum + part.length, 0);
  const lengthBytes = getDigits(length, 256);
  const header = length < 0x80 ? [tag, length] : [tag, 0x80 | lengthBytes.length, ...lengthBytes];
  return concatUint8Arrays([Uint8Array.from(header), ...contentParts]);
}

export function encodeSequence(...members: Uint8Array[]): Uint8Array {
  return encodeElement(Tag.sequence, ...members);
}

/** X.690 section 11.6: DER orders the members by their encodings. */
export function encodeSet(...members: Uint8Array[]): Uint8Array {
  return encodeElement(Tag.set, ...members.sort(compareUint8Arrays));
}

export function encodeInteger(value: number): Uint8Array {
  const digits = getDigits(value, 256);
  const signBytes = (digits[0] ?? 0) & 0x80 ? [0] : [];
  return encodeElement(Tag.integer, Uint8Array.of(...signBytes, ...digits));
}

export function encodeOctetString(bytes: Uint8Array): Uint8Array {
  return encodeElement(Tag.octetString, bytes);
}

export function encodeBitString(bytes: Uint8Array, unusedBitCount = 0): Uint8Array {
  return encodeElement(Tag.bitString, Uint8Array.of(unusedBitCount), bytes);
}

export function encodeOid(oid: string): Uint8Array {
  const [firstArc = 0, secondArc = 0, ...otherArcs] = oid.split('.').map(Number);
  const bytes = [firstArc * 40 + secondArc, ...otherArcs].flatMap((arc) =>
    getDigits(arc, 128).map((digit, index, digits) => (index < digits.length - 1 ? digit | 0x80 : digit)),
  );
  return encodeElement(Tag.oid, Uint8Array.from(bytes));
}

/** RFC 5280 section 4.1.2.5: UTCTime for 1950..2049, otherwise GeneralizedTime. */
export function encodeTime(time: Date): Uint8Array {
  const text = time.toISOString().replace(/[-:T]|\.\d+/g, '');
  const year = time.getUTCFullYear();
  return year >= 1950 && year < 2050
    ? encodeElement(Tag.utcTime, stringToUint8Array(text.slice(2)))
    : encodeElement(Tag.generalizedTime, stringToUint8Array(text));
}
