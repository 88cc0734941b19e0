import type { ByteSource } from '@/core/byte-source';

import { decodeLatin1 } from './latin1';

const INITIAL_WINDOW_SIZE_BYTES = 1024;
const MAX_WINDOW_SIZE_BYTES = 256 * 1024;
const MAX_MATCH_LENGTH = 128;
const MIN_READ_SIZE_BYTES = 128;
const MAX_READ_AHEAD_BYTES = 16 * 1024;

export interface SourceMatch {
  startOffset: number;
  endOffset: number;
  groups: string[];
}

/** The text that was last read from each source. */
const buffers = new WeakMap<ByteSource, { offset: number; text: string }>();

/** Reads ahead while the reads are sequential, so that neighboring objects share one read and one decoding. */
export function readLatin1(source: ByteSource, offset: number, length: number): string {
  const buffer = buffers.get(source) ?? { offset, text: '' };
  const startIndex = offset - buffer.offset;
  const isSequential = startIndex >= 0 && startIndex <= 2 * buffer.text.length;
  if (isSequential && startIndex + length <= buffer.text.length) {
    return buffer.text.slice(startIndex, startIndex + length);
  }
  const readAheadLength = isSequential ? Math.min(buffer.text.length, MAX_READ_AHEAD_BYTES) : 0;
  const text = decodeLatin1(
    source.readRange(offset, Math.max(length, MIN_READ_SIZE_BYTES) + readAheadLength),
  );
  buffers.set(source, { offset, text });
  return text.slice(0, length);
}

/** Yields the matches of the global `pattern`, each of at most `MAX_MATCH_LENGTH` bytes. */
export function* findMatches(
  source: ByteSource,
  pattern: RegExp,
  startOffset: number,
): Generator<SourceMatch> {
  let windowOffset = startOffset;
  let windowSize = INITIAL_WINDOW_SIZE_BYTES;
  while (windowOffset < source.size) {
    let nextWindowOffset = windowOffset + windowSize;
    for (const match of readLatin1(source, windowOffset, windowSize + MAX_MATCH_LENGTH).matchAll(pattern)) {
      if (match.index >= windowSize) break;
      const endOffset = windowOffset + match.index + match[0].length;
      nextWindowOffset = Math.max(nextWindowOffset, endOffset);
      yield { startOffset: windowOffset + match.index, endOffset, groups: match.slice(1) };
    }
    windowOffset = nextWindowOffset;
    windowSize = Math.min(windowSize * 4, MAX_WINDOW_SIZE_BYTES);
  }
}

export function findFirstMatch(source: ByteSource, pattern: RegExp, startOffset: number): SourceMatch | null {
  const [match] = findMatches(source, pattern, startOffset);
  return match ?? null;
}
