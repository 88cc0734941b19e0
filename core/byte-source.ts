import { concatUint8Arrays } from 'uint8array-extras';

/** Random access to a file's bytes, so that a large file is never held in memory. */
export interface ByteSource {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the source. Callers never mutate the result. */
  readRange(offset: number, length: number): Uint8Array;
}

const CHUNK_SIZE_BYTES = 256 * 1024;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readRange: (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Returns a view of the first `size` bytes of `source`, such as an earlier revision of a PDF. */
export function truncateSource(source: ByteSource, size: number): ByteSource {
  return {
    size,
    readRange: (offset, length) => source.readRange(offset, Math.max(0, Math.min(length, size - offset))),
  };
}

/** Returns a view of `source` followed by `suffix`, without copying either. */
export function appendToSource(source: ByteSource, suffix: Uint8Array): ByteSource {
  return {
    size: source.size + suffix.length,
    readRange(offset, length) {
      const suffixEnd = offset + length - source.size;
      if (suffixEnd <= 0) return source.readRange(offset, length);
      if (offset >= source.size) return suffix.subarray(offset - source.size, suffixEnd);
      return concatUint8Arrays([
        source.readRange(offset, source.size - offset),
        suffix.subarray(0, suffixEnd),
      ]);
    },
  };
}

/** Yields the bytes from `start` up to but excluding `end`, in chunks of bounded size. */
export function* readChunks(source: ByteSource, start = 0, end = source.size): Generator<Uint8Array> {
  for (let offset = start; offset < end; offset += CHUNK_SIZE_BYTES) {
    yield source.readRange(offset, Math.min(CHUNK_SIZE_BYTES, end - offset));
  }
}
