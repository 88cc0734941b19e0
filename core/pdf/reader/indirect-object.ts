import { type PDFContext, PDFDict, type PDFObject, PDFRef } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import { PdfError } from '@/core/pdf/pdf-error';

import { ObjectParser } from './object-parser';
import { MAX_OBJECT_SIZE_BYTES, type WorkBudget } from './read-limits';
import { readLatin1 } from './source-search';
import { StoredStream } from './stored-stream';

const INITIAL_WINDOW_SIZE_BYTES = 1024;
const HEADER_WINDOW_SIZE_BYTES = 48;
const HEADER_PATTERN = /^[\s\0]*(\d{1,10})\s+(\d{1,5})\s*obj/;

export interface ParserInput {
  source: ByteSource;
  context: PDFContext;
  budget: WorkBudget;
}

export interface IndirectObject {
  reference: PDFRef;
  object: PDFObject;
  /** The object has no syntax error. */
  isConforming: boolean;
  /** Where the object ends or, for a stream, where its data starts. */
  endOffset: number;
}

/** Runs `parse` on a window of the file at `offset`, and enlarges the window until the result fits. */
export function parseAtOffset<Result>(
  { source, context, budget }: ParserInput,
  offset: number,
  parse: (parser: ObjectParser) => Result,
): Result {
  for (let windowSize = INITIAL_WINDOW_SIZE_BYTES; ; windowSize *= 8) {
    const text = readLatin1(source, offset, Math.min(windowSize, MAX_OBJECT_SIZE_BYTES));
    const parser = new ObjectParser(text, context);
    const result = parse(parser);
    budget.consume(parser.costBytes);
    if (!parser.isAtEnd) return result;
    if (text.length < windowSize) {
      throw new PdfError(
        'malformedPdf',
        `the object at offset ${offset} does not end in ${text.length} bytes`,
      );
    }
  }
}

export function readObjectHeader(
  source: ByteSource,
  offset: number,
): { reference: PDFRef; bodyOffset: number } {
  const isInFile = offset < source.size;
  const match = isInFile && HEADER_PATTERN.exec(readLatin1(source, offset, HEADER_WINDOW_SIZE_BYTES));
  if (!match) throw new PdfError('malformedPdf', `no object starts at offset ${offset}`);
  return { reference: PDFRef.of(Number(match[1]), Number(match[2])), bodyOffset: offset + match[0].length };
}

export function parseIndirectObject(input: ParserInput, offset: number): IndirectObject {
  const { reference, bodyOffset } = readObjectHeader(input.source, offset);
  return parseAtOffset(input, bodyOffset, (parser) => {
    const object = parser.parseObject();
    const { isConforming, position } = parser;
    if (parser.readToken() !== 'stream' || !(object instanceof PDFDict)) {
      return { reference, object, isConforming, endOffset: bodyOffset + position };
    }
    const keywordEndOffset = bodyOffset + parser.position;
    const lineEnding = /^ *(?:\r\n|\r|\n)/.exec(readLatin1(input.source, keywordEndOffset, 8))?.[0] ?? '';
    const endOffset = keywordEndOffset + lineEnding.length;
    return { reference, object: new StoredStream(object, input.source, endOffset), isConforming, endOffset };
  });
}
