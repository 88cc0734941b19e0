import { PDFName, PDFNumber, type PDFObject, type PDFRef, PDFStream } from 'pdf-lib';
import { concatUint8Arrays } from 'uint8array-extras';

import { encodeLatin1 } from '@/core/pdf/reader/latin1';

/** Collects output in chunks. pdf-lib's writers copy stream data byte by byte, which is slow without a JIT. */
export class ObjectSerializer {
  /** Where each object starts, as a cross-reference entry states it. */
  readonly objectOffsets = new Map<PDFRef, number>();
  private readonly chunks: Uint8Array[] = [];

  /** `offset` is the distance from `%PDF-` to the next byte written. */
  constructor(public offset: number) {}

  writeText(text: string): void {
    this.writeBytes(encodeLatin1(text));
  }

  writeObject(reference: PDFRef, object: PDFObject): void {
    this.objectOffsets.set(reference, this.offset);
    const header = `${reference.objectNumber} ${reference.generationNumber} obj\n`;
    if (!(object instanceof PDFStream)) {
      this.writeText(`${header}${object.toString()}\nendobj\n`);
      return;
    }
    const data = object.getContents();
    const dictionary = object.dict.clone();
    dictionary.set(PDFName.Length, PDFNumber.of(data.length));
    this.writeText(`${header}${dictionary.toString()}\nstream\n`);
    this.writeBytes(data);
    this.writeText('\nendstream\nendobj\n');
  }

  getBytes(): Uint8Array {
    return concatUint8Arrays(this.chunks);
  }

  private writeBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.offset += bytes.length;
  }
}
