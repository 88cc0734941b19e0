import { type PDFDict, PDFName, PDFNumber, PDFStream } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import { PdfError } from '@/core/pdf/pdf-error';

import { findFirstMatch, readLatin1 } from './source-search';

const END_KEYWORD_WINDOW_SIZE_BYTES = 32;

/** A stream whose data stays in the file until it is read. */
export class StoredStream extends PDFStream {
  constructor(
    dictionary: PDFDict,
    readonly source: ByteSource,
    readonly dataOffset: number,
    private readonly decrypt: (bytes: Uint8Array) => Uint8Array = (bytes) => bytes,
  ) {
    super(dictionary);
  }

  /** Returns `declaredLength` when `endstream` follows it, and otherwise searches for that keyword. */
  findDataLength(declaredLength = -1): number {
    const declaredEndOffset = this.dataOffset + declaredLength;
    if (Number.isInteger(declaredLength) && declaredLength >= 0 && declaredEndOffset < this.source.size) {
      const followingText = readLatin1(this.source, declaredEndOffset, END_KEYWORD_WINDOW_SIZE_BYTES);
      if (/^\s*endstream/.test(followingText)) return declaredLength;
    }
    const keyword = findFirstMatch(this.source, /\r?\n?endstream/g, this.dataOffset);
    if (!keyword) throw new PdfError('malformedPdf', `the stream at offset ${this.dataOffset} has no end`);
    return keyword.startOffset - this.dataOffset;
  }

  /** Returns the decrypted data, with its filters still applied. */
  readData(declaredLength: number | undefined): Uint8Array {
    return this.decrypt(this.source.readRange(this.dataOffset, this.findDataLength(declaredLength)));
  }

  override getContents(): Uint8Array {
    const length = this.dict.lookup(PDFName.Length);
    return this.readData(length instanceof PDFNumber ? length.asNumber() : undefined);
  }

  override getContentsSize(): number {
    return this.getContents().length;
  }
}
