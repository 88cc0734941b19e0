import fc from 'fast-check';
import { hexToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { CardError } from './card-error';
import { encodeTlv, getTlvValue, parseTlvs } from './tlv';

it.each([
  [127, '537f'],
  [128, '538180'],
  [255, '5381ff'],
  [256, '53820100'],
])('encodes the length %d in its shortest form', (length, expectedHeader) => {
  expect(uint8ArrayToHex(encodeTlv(0x53, new Uint8Array(length)).subarray(0, -length))).toBe(expectedHeader);
});

it('follows a path of nested and multi-byte tags', () => {
  const discoveryObject = hexToUint8Array('7e124f0ba0000003080000100001005f2f026810');

  expect(uint8ArrayToHex(getTlvValue(discoveryObject, 0x7e, 0x5f2f))).toBe('6810');
});

it('skips padding between data objects', () => {
  expect(parseTlvs(hexToUint8Array('00710100fffffe0000')).map(({ tag }) => tag)).toEqual([0x71, 0xfe]);
});

it.each([
  ['a missing length', '53'],
  ['a truncated tag', '5f'],
  ['a truncated value', '530301'],
  ['an indefinite length', '53800000'],
  ['a 4-byte length', '5384ffffffff'],
  ['a 4-byte tag', '5fc1c10100'],
])('rejects %s', (_description, hex) => {
  expect(() => parseTlvs(hexToUint8Array(hex))).toThrow(CardError);
});

it('parses any value that it encoded', () => {
  const tags = fc.constantFrom(0x53, 0x7f21, 0x5fc10a);
  const property = fc.property(tags, fc.uint8Array({ maxLength: 600, size: 'max' }), (tag, value) => {
    expect(getTlvValue(encodeTlv(tag, value), tag)).toEqual(value);
  });

  fc.assert(property, { seed: 1 });
});

it('throws only CardError for arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
    try {
      return parseTlvs(bytes).every(({ encoded }) => encoded.length <= bytes.length);
    } catch (error) {
      return error instanceof CardError;
    }
  });

  expect(fc.check(property, { seed: 1, numRuns: 5000 }).counterexample).toBeNull();
});
