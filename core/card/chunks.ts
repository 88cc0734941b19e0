export interface Chunks {
  leadingChunks: Uint8Array[];
  /** Empty only when the input is empty. */
  lastChunk: Uint8Array;
}

/** Splits `bytes` for the chaining protocols, which all treat the last chunk differently. */
export function splitIntoChunks(bytes: Uint8Array, chunkLength: number): Chunks {
  const leadingChunks: Uint8Array[] = [];
  let offset = 0;
  for (; bytes.length - offset > chunkLength; offset += chunkLength) {
    leadingChunks.push(bytes.subarray(offset, offset + chunkLength));
  }
  return { leadingChunks, lastChunk: bytes.subarray(offset) };
}
