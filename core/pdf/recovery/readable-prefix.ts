import { type ByteSource, truncateSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { readUnlessMalformed } from '@/core/pdf/pdf-error';
import { openPdf, type PdfFile } from '@/core/pdf/reader/pdf-file';
import { END_MARKER_PATTERN } from '@/core/pdf/reader/revision-layout';
import { findMatches } from '@/core/pdf/reader/source-search';

/** Opens the revisions that precede the damage in a file. Returns null when there are none. */
export function openReadablePrefix(crypto: CryptoProvider, source: ByteSource): PdfFile | null {
  let endOffsets = [...findMatches(source, END_MARKER_PATTERN, 0)].map(({ endOffset }) => endOffset);
  let longestPrefix: PdfFile | null = null;
  // Every revision depends on those before it, so a binary search finds the first unreadable one.
  while (endOffsets.length > 0) {
    const middleIndex = endOffsets.length >> 1;
    const prefixSource = truncateSource(source, endOffsets[middleIndex] ?? 0);
    const prefix = readUnlessMalformed(() => openPdf(crypto, prefixSource));
    longestPrefix = prefix ?? longestPrefix;
    endOffsets = prefix ? endOffsets.slice(middleIndex + 1) : endOffsets.slice(0, middleIndex);
  }
  return longestPrefix;
}
