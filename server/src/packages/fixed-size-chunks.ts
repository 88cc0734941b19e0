/**
 * Regroups `source` into chunks of `chunkSizeBytes`; the last can be shorter. Every chunk is a view of one
 * reused buffer, valid until the next is requested.
 */
export async function* readFixedSizeChunks(
  source: AsyncIterable<Buffer>,
  chunkSizeBytes: number,
): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(chunkSizeBytes);
  let chunkLength = 0;
  for await (const input of source) {
    let inputOffset = 0;
    while (inputOffset < input.length) {
      const copiedByteCount = input.copy(chunk, chunkLength, inputOffset);
      inputOffset += copiedByteCount;
      chunkLength += copiedByteCount;
      if (chunkLength === chunkSizeBytes) {
        yield chunk;
        chunkLength = 0;
      }
    }
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}
