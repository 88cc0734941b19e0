import { strFromU8 } from 'fflate';
import { concatUint8Arrays, uint8ArrayToString } from 'uint8array-extras';

import { CONSTRUCTED_BIT, Tag } from './asn1-tag';
import { PkiError } from './pki-error';

/**
 * A BER or DER element, as views of the input. Children are decoded on demand: building a complete tree,
 * as the general ASN.1 libraries do, dominates verification time on an engine without a JIT.
 */
export interface Asn1Element {
  tag: number;
  /** The complete encoding, header included. */
  bytes: Uint8Array;
  content: Uint8Array;
}

/** Every reader throws `malformedAsn1` for `undefined`, so callers can destructure a sequence unchecked. */
export type OptionalElement = Asn1Element | undefined;

const MAX_NESTING_DEPTH = 32;
const INDEFINITE_LENGTH = 0x80;
const END_OF_CONTENTS_LENGTH = 2;
const TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?(?:[.,]\d+)?(?:Z|([+-]\d\d)(\d\d))$/;

export function createAsn1Error(message: string): PkiError {
  return new PkiError('malformedAsn1', message);
}

function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) throw createAsn1Error(`nesting depth exceeds ${MAX_NESTING_DEPTH}`);
}

/** Reads the element at `offset` and ignores the bytes after it. */
export function readElement(input: Uint8Array, offset = 0, depth = 0): Asn1Element {
  const tag = input[offset];
  const lengthByte = input[offset + 1];
  if (tag === undefined || lengthByte === undefined) {
    throw createAsn1Error(`element header at offset ${offset} is truncated`);
  }
  let contentStart = offset + 2;
  if (lengthByte === INDEFINITE_LENGTH) {
    const contentEnd = findEndOfContents(input, contentStart, depth + 1);
    const bytes = input.subarray(offset, contentEnd + END_OF_CONTENTS_LENGTH);
    return { tag, bytes, content: input.subarray(contentStart, contentEnd) };
  }
  let length = lengthByte;
  if (lengthByte > INDEFINITE_LENGTH) {
    contentStart += lengthByte - INDEFINITE_LENGTH;
    length = decodeUnsigned(input.subarray(offset + 2, contentStart));
  }
  const end = contentStart + length;
  if (end > input.length) throw createAsn1Error(`length ${length} at offset ${offset} exceeds the input`);
  return { tag, bytes: input.subarray(offset, end), content: input.subarray(contentStart, end) };
}

function findEndOfContents(input: Uint8Array, contentStart: number, depth: number): number {
  assertNestingDepth(depth);
  let offset = contentStart;
  while (input[offset] !== 0 || input[offset + 1] !== 0) {
    offset += readElement(input, offset, depth).bytes.length;
  }
  return offset;
}

function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

export function requireElement(element: OptionalElement, expectedTag?: number): Asn1Element {
  if (!element) throw createAsn1Error('a required element is missing');
  if (expectedTag !== undefined && element.tag !== expectedTag) {
    throw createAsn1Error(`expected tag ${expectedTag}, found tag ${element.tag}`);
  }
  return element;
}

export function findElement(elements: readonly Asn1Element[], tag: number): OptionalElement {
  return elements.find((element) => element.tag === tag);
}

/** Reads the members of a SEQUENCE, a SET or a constructed context tag. */
export function readChildren(element: OptionalElement): Asn1Element[] {
  const { tag, content } = requireElement(element);
  if (!(tag & CONSTRUCTED_BIT)) throw createAsn1Error(`tag ${tag} is not constructed`);
  const children: Asn1Element[] = [];
  for (let offset = 0; offset < content.length;) {
    const child = readElement(content, offset);
    children.push(child);
    offset += child.bytes.length;
  }
  return children;
}

/** Returns the element inside an EXPLICIT tag. */
export function readExplicit(element: OptionalElement): Asn1Element {
  return readElement(requireElement(element).content);
}

export function readOid(element: OptionalElement): string {
  let oid = '';
  let arc = 0;
  for (const byte of requireElement(element, Tag.oid).content) {
    arc = arc * 128 + (byte & 0x7f);
    if (byte & 0x80) continue;
    oid += oid ? `.${arc}` : formatLeadingArcs(arc);
    arc = 0;
  }
  return oid;
}

/** X.690 section 8.19.4: the first subidentifier holds two arcs. */
function formatLeadingArcs(subidentifier: number): string {
  const firstArc = Math.min(2, Math.floor(subidentifier / 40));
  return `${firstArc}.${subidentifier - firstArc * 40}`;
}

/** Reads a small non-negative INTEGER under any tag. */
export function readInteger(element: OptionalElement): number {
  const { content } = requireElement(element);
  if ((content[0] ?? 0) & 0x80) throw createAsn1Error('expected a non-negative INTEGER');
  return decodeUnsigned(content);
}

/** Reads a BOOLEAN DEFAULT FALSE. */
export function readBoolean(element: OptionalElement): boolean {
  return element?.tag === Tag.boolean && element.content.some((byte) => byte !== 0);
}

/** Reads an OCTET STRING under any tag, joining the segments of BER's constructed form. */
export function readOctetString(element: OptionalElement, depth = 0): Uint8Array {
  const { tag, content } = requireElement(element);
  if (!(tag & CONSTRUCTED_BIT)) return content;
  assertNestingDepth(depth);
  return concatUint8Arrays(readChildren(element).map((segment) => readOctetString(segment, depth + 1)));
}

/** Returns the bits without the leading count of unused bits. */
export function readBitString(element: OptionalElement): Uint8Array {
  return requireElement(element, Tag.bitString).content.subarray(1);
}

export function readString(element: OptionalElement): string {
  const { tag, content } = requireElement(element);
  if (tag === Tag.utf8String) return uint8ArrayToString(content);
  if (tag !== Tag.bmpString) return strFromU8(content, true);
  let text = '';
  for (let offset = 0; offset < content.length; offset += 2) {
    text += String.fromCharCode(decodeUnsigned(content.subarray(offset, offset + 2)));
  }
  return text;
}

export function readTime(element: OptionalElement): Date {
  const text = readString(element);
  // RFC 5280 section 4.1.2.5.1: a two-digit year lies in 1950..2049.
  const century = text >= '50' ? '19' : '20';
  const match = TIME_PATTERN.exec(element?.tag === Tag.utcTime ? century + text : text);
  if (!match) throw createAsn1Error('time is neither UTCTime nor GeneralizedTime');
  const [, year, month, day, hour, minute, second = '00', zoneHour = '+00', zoneMinute = '00'] = match;
  const date = [year, month, day].join('-');
  const time = new Date(`${date}T${[hour, minute, second].join(':')}${zoneHour}:${zoneMinute}`);
  if (Number.isNaN(time.getTime())) throw createAsn1Error(`time ${text} is out of range`);
  return time;
}
