import type { ByteSource } from '@/core/byte-source';
import { PdfError } from '@/core/pdf/pdf-error';
import {
  type IndirectObject,
  parseIndirectObject,
  type ParserInput,
} from '@/core/pdf/reader/indirect-object';
import { ObjectReader } from '@/core/pdf/reader/object-reader';
import { findFirstMatch, findMatches, type SourceMatch } from '@/core/pdf/reader/source-search';
import { StoredStream } from '@/core/pdf/reader/stored-stream';

const HEADER_SEARCH_PATTERN = /(?:[\r\n]|endobj|%%EOF)[ \t\0]{0,32}((\d{1,10})\s{1,32}\d{1,5}\s{0,32}obj)/g;
const MAX_SCANNED_OBJECT_COUNT = 150_000;

export interface ObjectHeader {
  objectNumber: number;
  offset: number;
}

function toObjectHeader({ groups: [header = '', objectNumber], endOffset }: SourceMatch): ObjectHeader {
  return { objectNumber: Number(objectNumber), offset: endOffset - header.length };
}

export function findObjectHeader(source: ByteSource, startOffset: number): ObjectHeader | null {
  const match = findFirstMatch(source, HEADER_SEARCH_PATTERN, startOffset);
  return match && toObjectHeader(match);
}

/** Returns everything that looks like an object header, also inside strings and streams. */
export function scanObjectHeaders(source: ByteSource, startOffset: number): ObjectHeader[] {
  const headers: ObjectHeader[] = [];
  for (const match of findMatches(source, HEADER_SEARCH_PATTERN, startOffset)) {
    if (headers.length === MAX_SCANNED_OBJECT_COUNT) {
      throw new PdfError(
        'malformedPdf',
        `more than ${MAX_SCANNED_OBJECT_COUNT} objects follow offset ${startOffset}`,
      );
    }
    headers.push(toObjectHeader(match));
  }
  return headers;
}

/** Returns the objects in file order, as a viewer that ignores the cross-reference finds them. */
export function scanObjects(input: ParserInput, startOffset: number): (ObjectHeader & IndirectObject)[] {
  const reader = new ObjectReader(input.budget);
  const objects: (ObjectHeader & IndirectObject)[] = [];
  let previousEndOffset = 0;
  for (const header of scanObjectHeaders(input.source, startOffset)) {
    if (header.offset < previousEndOffset) continue;
    const scannedObject = { ...header, ...parseIndirectObject(input, header.offset) };
    const { object, endOffset } = scannedObject;
    objects.push(scannedObject);
    const dataLength =
      object instanceof StoredStream ? object.findDataLength(reader.getNumber(object.dict, 'Length')) : 0;
    previousEndOffset = endOffset + dataLength;
  }
  return objects;
}
