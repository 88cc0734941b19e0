import { PDFContext, PDFDict } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import { type PdfSignature, readSignature } from '@/core/pdf/form/signature-fields';
import { ObjectParser } from '@/core/pdf/reader/object-parser';
import { ObjectReader } from '@/core/pdf/reader/object-reader';
import { WorkBudget } from '@/core/pdf/reader/read-limits';
import { findMatches, readLatin1 } from '@/core/pdf/reader/source-search';

/** `/Contents`, with its certificates and revocation data, can be on either side of `/ByteRange`. */
const SEARCH_RADIUS_BYTES = 128 * 1024;
const MAX_CANDIDATE_COUNT = 100;
const USAGE_RIGHTS_PATTERN = /\/UR3\b/;
const ENTRY_PATTERN =
  /\/ByteRange\s*\[[\d\s]{0,128}\]|\/Contents\s*<[0-9a-fA-F\s]*>|\/SubFilter\s*\/[\w.]+|\/M\s*\([-+\w:']*\)/g;

function readEnclosingObject(source: ByteSource, offset: number): string {
  const startOffset = Math.max(0, offset - SEARCH_RADIUS_BYTES);
  const precedingText = readLatin1(source, startOffset, offset - startOffset);
  const [followingText = ''] = readLatin1(source, offset, SEARCH_RADIUS_BYTES).split('endobj', 1);
  return precedingText.slice(Math.max(0, precedingText.lastIndexOf('endobj'))) + followingText;
}

/** Takes the entries one by one, because the damage may be in the dictionary that holds them. */
function recoverSignature(objectText: string): PdfSignature | null {
  const entries = objectText.match(ENTRY_PATTERN) ?? [];
  const dictionary = new ObjectParser(`<< ${entries.join(' ')} >>`, PDFContext.create()).parseObject();
  if (!(dictionary instanceof PDFDict) || USAGE_RIGHTS_PATTERN.test(objectText)) return null;
  const signature = readSignature(new ObjectReader(new WorkBudget()), dictionary);
  return signature.byteRange.length === 0 || signature.isDocumentTimestamp ? null : signature;
}

/** Finds signers' signatures in the raw bytes from `startOffset` on, whether or not a field refers to them. */
export function scanSignatures(source: ByteSource, startOffset: number): PdfSignature[] {
  const candidates: (PdfSignature | null)[] = [];
  for (const match of findMatches(source, /\/ByteRange/g, startOffset)) {
    candidates.push(recoverSignature(readEnclosingObject(source, match.startOffset)));
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates.filter((signature) => signature !== null);
}
