import { hexToUint8Array, stringToUint8Array } from 'uint8array-extras';

import {
  readChildren,
  readElement,
  readInteger,
  readOctetString,
  readOid,
  readString,
  readTime,
} from './asn1-reader';
import { Tag } from './asn1-tag';
import { encodeElement, encodeInteger, encodeOctetString, encodeOid, encodeTime } from './der-writer';
import { PkiError } from './pki-error';

const readHex = (hex: string) => readElement(hexToUint8Array(hex));

it.each([0, 127, 128, 255, 256, 70_000])('round-trips content of %i bytes', (length) => {
  expect(readElement(encodeOctetString(new Uint8Array(length))).content).toHaveLength(length);
});

it.each([0, 127, 128, 600_000])('round-trips the integer %i', (value) => {
  expect(readInteger(readElement(encodeInteger(value)))).toBe(value);
});

it.each(['1.2.840.113549.1.7.2', '2.999.3', '0.9.2342.19200300.100.1.25'])(
  'round-trips the OID %s',
  (oid) => {
    expect(readOid(readElement(encodeOid(oid)))).toBe(oid);
  },
);

it.each(['1950-01-01T00:00:00Z', '2049-12-31T23:59:59Z', '2050-01-01T00:00:00Z'])(
  'round-trips %s',
  (text) => {
    expect(readTime(readElement(encodeTime(new Date(text))))).toEqual(new Date(text));
  },
);

it('reads a BER time with a zone offset and no seconds', () => {
  const element = readElement(encodeElement(Tag.utcTime, stringToUint8Array('2401021530+0200')));

  expect(readTime(element)).toEqual(new Date('2024-01-02T13:30:00Z'));
});

it('reads a BMPString', () => {
  expect(readString(readHex('1e0401410061'))).toBe('Ła');
});

it('reads nested indefinite lengths', () => {
  const children = readChildren(readHex('3080308002010100000201020000'));

  expect(children.map(({ tag }) => tag)).toEqual([Tag.sequence, Tag.integer]);
});

it('joins the segments of a constructed OCTET STRING', () => {
  expect(readOctetString(readHex('24800401aa0402bbcc0000'))).toEqual(hexToUint8Array('aabbcc'));
});

it.each([
  ['a truncated header', '30'],
  ['a length beyond the input', '3084ffffffff00'],
  ['a missing end-of-contents marker', '3080020101'],
  ['excessive nesting', '3080'.repeat(50_000)],
])('rejects %s', (_description, hex) => {
  expect(() => readHex(hex)).toThrow(PkiError);
});
