import { concatUint8Arrays } from 'uint8array-extras';

import { CardError } from './card-error';

/** A BER-TLV data object (ISO/IEC 7816-4 section 6.3). */
export interface Tlv {
  /** The tag's bytes as one big-endian number, such as `0x7f21`. */
  tag: number;
  value: Uint8Array;
  /** The tag, length and value as they were received. */
  encoded: Uint8Array;
}

const MULTI_BYTE_TAG_MASK = 0x1f;
const CONTINUATION_BIT = 0x80;
const LONG_FORM_BIT = 0x80;
const MAX_TAG = 0xffffff;
const MAX_LENGTH_BYTE_COUNT = 3;

function parseTlvAt(bytes: Uint8Array, startOffset: number): Tlv {
  let offset = startOffset;

  function createError(problem: string): CardError {
    return new CardError('cardResponseMalformed', `The TLV at offset ${startOffset} ${problem}`);
  }

  function readByte(): number {
    const byte = bytes[offset++];
    if (byte === undefined) throw createError('has a truncated header');
    return byte;
  }

  function readTag(): number {
    let tag = readByte();
    if ((tag & MULTI_BYTE_TAG_MASK) !== MULTI_BYTE_TAG_MASK) return tag;
    do {
      tag = tag * 256 + readByte();
      if (tag > MAX_TAG) throw createError('has a tag longer than 3 bytes');
    } while (tag & CONTINUATION_BIT);
    return tag;
  }

  function readLength(): number {
    const firstByte = readByte();
    if (firstByte < LONG_FORM_BIT) return firstByte;
    const byteCount = firstByte - LONG_FORM_BIT;
    if (byteCount === 0 || byteCount > MAX_LENGTH_BYTE_COUNT)
      throw createError(`has ${byteCount} length bytes`);
    let length = 0;
    for (let index = 0; index < byteCount; index++) length = length * 256 + readByte();
    return length;
  }

  const tag = readTag();
  const length = readLength();
  const endOffset = offset + length;
  if (endOffset > bytes.length)
    throw createError(`declares ${length} bytes, but ${bytes.length - offset} remain`);
  return { tag, value: bytes.subarray(offset, endOffset), encoded: bytes.subarray(startOffset, endOffset) };
}

/** Parses consecutive data objects. It does not descend into their values. */
export function parseTlvs(bytes: Uint8Array): Tlv[] {
  const tlvs: Tlv[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    // ISO/IEC 7816-4 permits 00 and FF as padding around data objects.
    if (bytes[offset] === 0x00 || bytes[offset] === 0xff) {
      offset++;
      continue;
    }
    const tlv = parseTlvAt(bytes, offset);
    tlvs.push(tlv);
    offset += tlv.encoded.length;
  }
  return tlvs;
}

export function findTlv(bytes: Uint8Array, tag: number): Tlv | undefined {
  return parseTlvs(bytes).find((tlv) => tlv.tag === tag);
}

/** Returns the value at the end of `tagPath`, in which each tag is nested in the one before it. */
export function getTlvValue(bytes: Uint8Array, ...tagPath: number[]): Uint8Array {
  return tagPath.reduce((parentValue, tag) => {
    const tlv = findTlv(parentValue, tag);
    if (!tlv) throw new CardError('cardResponseMalformed', `The required tag ${tag.toString(16)} is absent`);
    return tlv.value;
  }, bytes);
}

/** Returns the shortest big-endian encoding of `value`. */
export function encodeUnsignedInteger(value: number): number[] {
  return value < 256 ? [value] : [...encodeUnsignedInteger(value >>> 8), value & 0xff];
}

/** Encodes one data object whose value is the concatenation of `valueParts`. */
export function encodeTlv(tag: number, ...valueParts: (Uint8Array | number[])[]): Uint8Array {
  const value = concatUint8Arrays(valueParts.map((part) => new Uint8Array(part)));
  const lengthBytes = encodeUnsignedInteger(value.length);
  const lengthPrefix = value.length < LONG_FORM_BIT ? [] : [LONG_FORM_BIT | lengthBytes.length];
  return concatUint8Arrays([
    Uint8Array.of(...encodeUnsignedInteger(tag), ...lengthPrefix, ...lengthBytes),
    value,
  ]);
}
