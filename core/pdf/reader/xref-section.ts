import { PDFDict } from 'pdf-lib';

import { PdfError } from '@/core/pdf/pdf-error';

import { parseAtOffset, parseIndirectObject, type ParserInput } from './indirect-object';
import { decodeLatin1 } from './latin1';
import { ObjectReader } from './object-reader';
import { readLatin1 } from './source-search';
import { StoredStream } from './stored-stream';
import {
  assertEntryCount,
  createUncompressedEntry,
  FREE_ENTRY,
  type XrefEntry,
  XrefIndex,
  type XrefSubsection,
} from './xref-index';

const LINE_WINDOW_SIZE_BYTES = 96;
const STANDARD_ENTRY_SIZE_BYTES = 20;
/** The lookahead captures the first entry, whose length some writers get wrong by a byte. */
const SUBSECTION_HEADER_PATTERN = /^\s*(\d{1,10})\s+(\d{1,10})\s+(?=(\d{10} \d{5} [nf] ?\r?\n?)|)/;
const TABLE_ENTRY_PATTERN = /^(\d{10}) (\d{5}) ([nf])/;
/** ISO 32000-2 table 18. */
const STREAM_ENTRY_TYPE = { uncompressed: 1, compressed: 2 };

export interface XrefInput extends ParserInput {
  /** The offset of `%PDF-`, to which the offsets in the file are relative. */
  headerOffset: number;
}

export interface XrefSection {
  kind: 'table' | 'stream';
  /** Relative to the header, as `startxref` and `/Prev` state it. */
  relativeOffset: number;
  endOffset: number;
  trailer: PDFDict;
  /** In order of precedence. A hybrid section has a table and a stream. */
  indexes: XrefIndex[];
  /** False when the offset or the entry size is slightly wrong, which strict readers reject. */
  isConforming: boolean;
}

export function isNonNegativeInteger(value: number): boolean {
  return Number.isSafeInteger(value) && value >= 0;
}

function parseTableEntry(bytes: Uint8Array, headerOffset: number): XrefEntry {
  const match = TABLE_ENTRY_PATTERN.exec(decodeLatin1(bytes));
  if (!match) throw new PdfError('malformedPdf', 'a cross-reference table entry is malformed');
  if (match[3] === 'f') return FREE_ENTRY;
  return createUncompressedEntry(headerOffset, Number(match[1]), Number(match[2]));
}

function readTableSubsections({ source, headerOffset, budget }: XrefInput, startOffset: number) {
  const subsections: XrefSubsection[] = [];
  let hasStandardEntries = true;
  let offset = startOffset;
  for (;;) {
    const match = SUBSECTION_HEADER_PATTERN.exec(readLatin1(source, offset, LINE_WINDOW_SIZE_BYTES));
    if (!match) return { subsections, hasStandardEntries, trailerOffset: offset };
    const entryCount = Number(match[2]);
    assertEntryCount(entryCount);
    const entrySize = match[3]?.length ?? STANDARD_ENTRY_SIZE_BYTES;
    const bytes = source.readRange(offset + match[0].length, entryCount * entrySize);
    budget.consume(LINE_WINDOW_SIZE_BYTES + bytes.length);
    subsections.push({
      firstObjectNumber: Number(match[1]),
      entryCount,
      readEntry: (entryIndex) =>
        parseTableEntry(bytes.subarray(entryIndex * entrySize, (entryIndex + 1) * entrySize), headerOffset),
    });
    hasStandardEntries &&= entrySize === STANDARD_ENTRY_SIZE_BYTES;
    offset += match[0].length + bytes.length;
  }
}

export function parseTrailer(input: ParserInput, offset: number): { trailer: PDFDict; endOffset: number } {
  const { trailer, endOffset, isConforming } = parseAtOffset(input, offset, (parser) => ({
    trailer: parser.readToken() === 'trailer' ? parser.parseObject() : null,
    endOffset: offset + parser.position,
    isConforming: parser.isConforming,
  }));
  if (!(trailer instanceof PDFDict) || !isConforming) {
    throw new PdfError('malformedPdf', `no well-formed trailer starts at offset ${offset}`);
  }
  return { trailer, endOffset };
}

function readXrefTable(input: XrefInput, relativeOffset: number, keywordLength: number): XrefSection {
  const firstSubsectionOffset = input.headerOffset + relativeOffset + keywordLength;
  const { subsections, hasStandardEntries, trailerOffset } = readTableSubsections(
    input,
    firstSubsectionOffset,
  );
  const { trailer, endOffset } = parseTrailer(input, trailerOffset);
  const streamOffset = new ObjectReader(input.budget).getNumber(trailer, 'XRefStm');
  const streamIndexes = streamOffset === undefined ? [] : readXrefStream(input, streamOffset).indexes;
  const indexes = [new XrefIndex(subsections), ...streamIndexes];
  const isConforming = hasStandardEntries && keywordLength === 'xref'.length;
  return { kind: 'table', relativeOffset, endOffset, trailer, indexes, isConforming };
}

function readBigEndian(bytes: Uint8Array, offset: number, width: number): number {
  let value = 0;
  for (let index = offset; index < offset + width; index++) value = value * 256 + (bytes[index] ?? 0);
  return value;
}

function readStreamSubsections(stream: StoredStream, { budget, headerOffset }: XrefInput): XrefSubsection[] {
  const reader = new ObjectReader(budget);
  const widths = reader.getNumbers(stream.dict, 'W');
  const declaredRanges = reader.getNumbers(stream.dict, 'Index');
  const ranges = declaredRanges.length > 0 ? declaredRanges : [0, reader.getNumber(stream.dict, 'Size') ?? 0];
  const hasValidWidths = widths.length === 3 && widths.every((width) => width <= 8);
  if (!hasValidWidths || ![...widths, ...ranges].every(isNonNegativeInteger)) {
    throw new PdfError('malformedPdf', 'a cross-reference stream has an invalid /W or /Index');
  }
  const [typeWidth = 0, locationWidth = 0, generationWidth = 0] = widths;
  const rowSize = typeWidth + locationWidth + generationWidth;
  const rows = reader.decodeStream(stream);

  const readRow = (rowIndex: number): XrefEntry => {
    const offset = rowIndex * rowSize;
    const type = typeWidth === 0 ? STREAM_ENTRY_TYPE.uncompressed : readBigEndian(rows, offset, typeWidth);
    const location = readBigEndian(rows, offset + typeWidth, locationWidth);
    if (type === STREAM_ENTRY_TYPE.compressed) return { type: 'compressed', streamObjectNumber: location };
    if (type !== STREAM_ENTRY_TYPE.uncompressed) return FREE_ENTRY;
    const generationNumber = readBigEndian(rows, offset + typeWidth + locationWidth, generationWidth);
    return createUncompressedEntry(headerOffset, location, generationNumber);
  };

  const subsections: XrefSubsection[] = [];
  let rowCount = 0;
  for (let index = 0; index < ranges.length; index += 2) {
    const [firstObjectNumber = 0, entryCount = 0] = ranges.slice(index, index + 2);
    const firstRowIndex = rowCount;
    subsections.push({
      firstObjectNumber,
      entryCount,
      readEntry: (entryIndex) => readRow(firstRowIndex + entryIndex),
    });
    rowCount += entryCount;
  }
  return subsections;
}

function toFileOffset({ source, headerOffset }: XrefInput, relativeOffset: number): number {
  if (!isNonNegativeInteger(relativeOffset) || headerOffset + relativeOffset >= source.size) {
    throw new PdfError('malformedPdf', `cross-reference offset ${relativeOffset} is outside the file`);
  }
  return headerOffset + relativeOffset;
}

function readXrefStream(input: XrefInput, relativeOffset: number): XrefSection {
  const reader = new ObjectReader(input.budget);
  const { object: stream, isConforming } = parseIndirectObject(input, toFileOffset(input, relativeOffset));
  if (!isConforming || !(stream instanceof StoredStream) || reader.getName(stream.dict, 'Type') !== 'XRef') {
    throw new PdfError('malformedPdf', `no cross-reference section starts at offset ${relativeOffset}`);
  }
  const endOffset = stream.dataOffset + stream.findDataLength(reader.getNumber(stream.dict, 'Length'));
  const indexes = [new XrefIndex(readStreamSubsections(stream, input))];
  return { kind: 'stream', relativeOffset, endOffset, trailer: stream.dict, indexes, isConforming };
}

export function readXrefSection(input: XrefInput, relativeOffset: number): XrefSection {
  const firstLine = readLatin1(input.source, toFileOffset(input, relativeOffset), LINE_WINDOW_SIZE_BYTES);
  const keyword = /^\s*xref/.exec(firstLine)?.[0];
  return keyword
    ? readXrefTable(input, relativeOffset, keyword.length)
    : readXrefStream(input, relativeOffset);
}
