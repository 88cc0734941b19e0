import { type PDFDict, PDFHexString, type PDFRef } from 'pdf-lib';
import { uint8ArrayToHex } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { encryptObject } from '@/core/pdf/encryption/object-encryption';
import { getReference } from '@/core/pdf/reader/object-reader';
import type { PdfFile } from '@/core/pdf/reader/pdf-file';
import { toName } from '@/core/pdf/reader/pdf-name';

import { assignEntries, createTextString, updateEntries } from './object-editing';
import { ObjectSerializer } from './object-serializer';
import { writeXrefStream, writeXrefTable } from './xref-writer';

const FILE_ID_SIZE_BYTES = 16;

export interface SerializedRevision {
  bytes: Uint8Array;
  /** Returns the index in `bytes` at which the object starts. */
  getObjectIndex(reference: PDFRef): number;
}

/** Keeps the first file identifier, on which the encryption key depends, and renews the second. */
export function createTrailer(
  crypto: CryptoProvider,
  { latestRevision, security, context }: PdfFile,
): PDFDict {
  const { trailer } = latestRevision;
  const revisionId = PDFHexString.of(uint8ArrayToHex(crypto.getRandomBytes(FILE_ID_SIZE_BYTES)));
  const permanentId =
    latestRevision.getArray(trailer, 'ID')[0] ?? (security ? PDFHexString.of('') : revisionId);
  return context.obj({
    Root: trailer.get(toName('Root')),
    Info: trailer.get(toName('Info')),
    Encrypt: trailer.get(toName('Encrypt')),
    ID: [permanentId, revisionId],
  });
}

/** Sets a text entry of the document information dictionary, which is created when missing. */
export function setInfoText({ latestRevision, context }: PdfFile, key: string, text: string | null): void {
  const { trailer } = latestRevision;
  const existingDictionary = latestRevision.getDictionary(trailer, 'Info');
  const reference = (existingDictionary && getReference(trailer, 'Info')) ?? context.nextRef();
  const dictionary = existingDictionary ?? context.obj({});
  updateEntries({ reference, dictionary }, { [key]: text === null ? null : createTextString(text) });
  assignEntries(trailer, { Info: reference });
}

/** Serializes the objects added to or replaced in `file.context` as an incremental update of `file`. */
export function serializeRevision(crypto: CryptoProvider, file: PdfFile): SerializedRevision {
  const { source, headerOffset, latestRevision, security, context } = file;
  const startOffset = source.size - headerOffset;
  const serializer = new ObjectSerializer(startOffset);
  // The file may end without a line break. The verifier finds the revision's start from this one.
  serializer.writeText('\n');
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    serializer.writeObject(reference, security ? encryptObject(security, reference, object) : object);
  }

  const trailer = createTrailer(crypto, file);
  assignEntries(trailer, { Prev: latestRevision.xrefOffset });
  if (latestRevision.xrefKind === 'table') writeXrefTable(serializer, trailer);
  else writeXrefStream(serializer, trailer);

  return {
    bytes: serializer.getBytes(),
    getObjectIndex(reference) {
      const offset = serializer.objectOffsets.get(reference);
      if (offset === undefined) throw new RangeError(`${reference.tag} is not in this revision`);
      return offset - startOffset;
    },
  };
}
