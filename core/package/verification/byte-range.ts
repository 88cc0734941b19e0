import { concatUint8Arrays } from 'uint8array-extras';

import { type ByteSource, readChunks } from '@/core/byte-source';
import type { CryptoProvider, DigestAlgorithm, StreamingDigest } from '@/core/crypto-provider.type';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import { toName } from '@/core/pdf/reader/pdf-name';
import { WorkBudget } from '@/core/pdf/reader/read-limits';
import { readLatin1 } from '@/core/pdf/reader/source-search';
import { isNonNegativeInteger } from '@/core/pdf/reader/xref-section';

const MAX_HASHED_BYTES = 1024 ** 3;

/** The signed bytes: the first `endOffset` bytes of the file, except for the gap that holds `/Contents`. */
export interface SignedRange {
  gapStartOffset: number;
  gapEndOffset: number;
  endOffset: number;
}

/** Returns null unless `/ByteRange` starts at 0 and leaves out nothing but this signature's `/Contents`. */
export function readSignedRange(
  source: ByteSource,
  { byteRange, dictionary }: PdfSignature,
): SignedRange | null {
  if (byteRange.length !== 4 || !byteRange.every(isNonNegativeInteger)) return null;
  const [startOffset, gapStartOffset = 0, gapEndOffset = 0, tailLength = 0] = byteRange;
  const endOffset = gapEndOffset + tailLength;
  const contentsText = dictionary.get(toName('Contents'))?.toString() ?? '';
  const isValid =
    startOffset === 0 &&
    endOffset <= source.size &&
    gapEndOffset - gapStartOffset === contentsText.length &&
    contentsText.startsWith('<') &&
    !/[^0-9a-fA-F\s]/.test(contentsText.slice(1, -1)) &&
    readLatin1(source, gapStartOffset, contentsText.length) === contentsText;
  return isValid ? { gapStartOffset, gapEndOffset, endOffset } : null;
}

/** Given signed ranges oldest first, it hashes the bytes that they share once for each algorithm. */
export class SignedRangeReader {
  private readonly prefixes = new Map<DigestAlgorithm, { digest: StreamingDigest; endOffset: number }>();
  private readonly budget = new WorkBudget(MAX_HASHED_BYTES);

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly source: ByteSource,
  ) {}

  computeDigest(
    algorithm: DigestAlgorithm,
    { gapStartOffset, gapEndOffset, endOffset }: SignedRange,
  ): Uint8Array {
    let prefix = this.prefixes.get(algorithm);
    if (!prefix || prefix.endOffset > gapStartOffset) {
      prefix = { digest: this.crypto.createDigest(algorithm), endOffset: 0 };
    }
    this.updateDigest(prefix.digest, prefix.endOffset, gapStartOffset);
    this.prefixes.set(algorithm, { digest: prefix.digest, endOffset: gapStartOffset });

    const digest = prefix.digest.copy();
    this.updateDigest(digest, gapEndOffset, endOffset);
    return digest.digest();
  }

  readBytes({ gapStartOffset, gapEndOffset, endOffset }: SignedRange): Uint8Array {
    this.budget.consume(endOffset);
    const tail = this.source.readRange(gapEndOffset, endOffset - gapEndOffset);
    return concatUint8Arrays([this.source.readRange(0, gapStartOffset), tail]);
  }

  private updateDigest(digest: StreamingDigest, startOffset: number, endOffset: number): void {
    this.budget.consume(endOffset - startOffset);
    for (const chunk of readChunks(this.source, startOffset, endOffset)) digest.update(chunk);
  }
}
