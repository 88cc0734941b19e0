import type { ByteSource } from '@/core/byte-source';
import {
  type IndirectObject,
  parseIndirectObject,
  type ParserInput,
} from '@/core/pdf/reader/indirect-object';
import { ObjectReader } from '@/core/pdf/reader/object-reader';
import { findMatches } from '@/core/pdf/reader/source-search';
import { StoredStream } from '@/core/pdf/reader/stored-stream';

const HEADER_SEARCH_PATTERN = /(?:[\r\n]|endobj|%%EOF)[ \t\0]{0,32}((\d{1,10})\s{1,32}\d{1,5}\s{0,32}obj)/g;
/** The cost of one object in the work budget, in addition to its size. */
const SCANNED_OBJECT_COST_BYTES = 512;

export interface ObjectHeader {
  objectNumber: number;
  offset: number;
}

/** Yields everything that looks like an object header, also inside strings and streams. */
export function* scanObjectHeaders(source: ByteSource, startOffset: number): Generator<ObjectHeader> {
  for (const { groups, endOffset } of findMatches(source, HEADER_SEARCH_PATTERN, startOffset)) {
    const [header = '', objectNumber] = groups;
    yield { objectNumber: Number(objectNumber), offset: endOffset - header.length };
  }
}

/** Returns the objects in file order, as a viewer that ignores the cross-reference finds them. */
export function scanObjects(input: ParserInput, startOffset: number): (ObjectHeader & IndirectObject)[] {
  const reader = new ObjectReader(input.budget);
  const objects: (ObjectHeader & IndirectObject)[] = [];
  let [header] = scanObjectHeaders(input.source, startOffset);
  while (header) {
    const scannedObject = { ...header, ...parseIndirectObject(input, header.offset) };
    const { object, endOffset } = scannedObject;
    objects.push(scannedObject);
    input.budget.consume(SCANNED_OBJECT_COST_BYTES);
    const dataLength =
      object instanceof StoredStream ? object.findDataLength(reader.getNumber(object.dict, 'Length')) : 0;
    [header] = scanObjectHeaders(input.source, endOffset + dataLength);
  }
  return objects;
}
