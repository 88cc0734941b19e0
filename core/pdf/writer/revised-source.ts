import { appendToSource, type ByteSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { openPdf, type PdfFile } from '@/core/pdf/reader/pdf-file';
import { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { readLatestLayout } from '@/core/pdf/reader/revision-layout';

/** Advances `file` to `source`, which extends it. Objects that the new revision replaces are parsed again. */
function advanceFile(file: PdfFile, source: ByteSource): PdfFile {
  const { context, headerOffset, revisions } = file;
  const { store } = file.latestRevision;
  for (const [reference] of context.enumerateIndirectObjects()) context.delete(reference);
  store.input.source = source;
  const latestRevision = new PdfRevision(store, readLatestLayout({ ...store.input, headerOffset }));
  // `context` looks objects up in the last element of this array.
  revisions.push(latestRevision);
  return { ...file, source, latestRevision };
}

/** A file followed by the revision that was just serialized from it. */
export class RevisedSource implements ByteSource {
  readonly size: number;
  private readonly source: ByteSource;
  private editedFile: PdfFile | null;

  constructor(editedFile: PdfFile, revision: Uint8Array) {
    this.editedFile = editedFile;
    this.source = appendToSource(editedFile.source, revision);
    this.size = this.source.size;
  }

  readRange(offset: number, length: number): Uint8Array {
    return this.source.readRange(offset, length);
  }

  /** Transfers ownership of the parsed objects. An editor changes them, so later calls return null. */
  takeOpenFile(): PdfFile | null {
    const { editedFile } = this;
    this.editedFile = null;
    return editedFile && advanceFile(editedFile, this.source);
  }
}

/** Like `openPdf`, but avoids parsing a form twice, which is most of the time that signing one takes. */
export function openPdfForEditing(crypto: CryptoProvider, source: ByteSource): PdfFile {
  return (source instanceof RevisedSource ? source.takeOpenFile() : null) ?? openPdf(crypto, source);
}
