import { Inflate } from 'fflate';
import { decodePDFRawStream, PDFContext } from 'pdf-lib';
import { concatUint8Arrays, toUint8Array } from 'uint8array-extras';

import { PdfError } from '@/core/pdf/pdf-error';

import { MAX_DECODED_STREAM_SIZE_BYTES, type WorkBudget } from './read-limits';

const ZLIB_HEADER_SIZE_BYTES = 2;
/** Deflate expands at most 1,032 times, so one chunk cannot overshoot the size limit by much. */
const CHUNK_SIZE_BYTES = 8 * 1024;

type ChunkHandler = (chunk: Uint8Array) => void;

/** Like a viewer, ignores the zlib checksum and accepts truncated data. */
function inflateChunks(bytes: Uint8Array, handleChunk: ChunkHandler): void {
  const inflater = new Inflate(handleChunk);
  for (let offset = ZLIB_HEADER_SIZE_BYTES; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    inflater.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
  }
}

/** Decodes LZW, ASCII85, ASCIIHex and run-length data. */
function decodeLegacyChunks(filterName: string, bytes: Uint8Array, handleChunk: ChunkHandler): void {
  const decoder = decodePDFRawStream(PDFContext.create().stream(bytes, { Filter: filterName }));
  for (
    let chunk = decoder.getBytes(CHUNK_SIZE_BYTES);
    chunk.length > 0;
    chunk = decoder.getBytes(CHUNK_SIZE_BYTES)
  ) {
    handleChunk(toUint8Array(chunk));
  }
}

export function decodeFilter(filterName: string, bytes: Uint8Array, budget: WorkBudget): Uint8Array {
  const chunks: Uint8Array[] = [];
  let decodedSize = 0;
  const collectChunk = (chunk: Uint8Array) => {
    budget.consume(chunk.length);
    decodedSize += chunk.length;
    if (decodedSize > MAX_DECODED_STREAM_SIZE_BYTES) {
      throw new RangeError(`the decoded size exceeds ${MAX_DECODED_STREAM_SIZE_BYTES} bytes`);
    }
    chunks.push(chunk);
  };
  try {
    if (filterName === 'FlateDecode') inflateChunks(bytes, collectChunk);
    else decodeLegacyChunks(filterName, bytes, collectChunk);
  } catch (cause) {
    throw new PdfError('malformedPdf', `a ${filterName} stream cannot be decoded`, { cause });
  }
  return concatUint8Arrays(chunks, decodedSize);
}
