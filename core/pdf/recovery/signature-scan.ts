import type { PDFDict } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import { findTransforms } from '@/core/pdf/form/field-locks';
import { type PdfSignature, readSignature } from '@/core/pdf/form/signature-fields';
import { readUnlessMalformed } from '@/core/pdf/pdf-error';
import { parseAtOffset, type ParserInput } from '@/core/pdf/reader/indirect-object';
import { ObjectReader } from '@/core/pdf/reader/object-reader';
import { createParserInput } from '@/core/pdf/reader/pdf-file';
import { findMatches, readLatin1 } from '@/core/pdf/reader/source-search';

/** `/Contents`, with its certificates and revocation data, can precede `/ByteRange`. */
const LOOKBEHIND_SIZE_BYTES = 128 * 1024;
const MAX_CANDIDATE_COUNT = 100;

function parseEnclosingDictionary(
  input: ParserInput,
  reader: ObjectReader,
  offset: number,
): PDFDict | undefined {
  const windowOffset = Math.max(0, offset - LOOKBEHIND_SIZE_BYTES);
  const keywordIndex = readLatin1(input.source, windowOffset, offset - windowOffset).lastIndexOf(' obj');
  if (keywordIndex < 0) return undefined;
  const bodyOffset = windowOffset + keywordIndex + ' obj'.length;
  return reader.resolveDictionary(parseAtOffset(input, bodyOffset, (parser) => parser.parseObject()));
}

function readSignatureNear(input: ParserInput, reader: ObjectReader, offset: number): PdfSignature | null {
  const enclosingDictionary = parseEnclosingDictionary(input, reader, offset);
  const dictionary = reader.getDictionary(enclosingDictionary, 'V') ?? enclosingDictionary;
  if (!dictionary || findTransforms(reader, dictionary, 'UR3').length > 0) return null;
  const signature = readSignature(reader, dictionary);
  return signature.byteRange.length === 0 || signature.isDocumentTimestamp ? null : signature;
}

/**
 * Finds signers' signatures in the raw bytes from `startOffset` on, whether or not a field refers to them.
 * `revisionReader` resolves their indirect entries when some revision is readable.
 */
export function scanSignatures(
  source: ByteSource,
  startOffset = 0,
  revisionReader?: ObjectReader,
): PdfSignature[] {
  const input = createParserInput(source);
  const reader = revisionReader ?? new ObjectReader(input.budget);
  const candidates: (PdfSignature | null)[] = [];
  for (const match of findMatches(source, /\/ByteRange/g, startOffset)) {
    candidates.push(readUnlessMalformed(() => readSignatureNear(input, reader, match.startOffset)));
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates.filter((signature) => signature !== null);
}
