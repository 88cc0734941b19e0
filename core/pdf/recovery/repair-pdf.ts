import { PDFDict, type PDFObject, PDFRawStream, PDFRef, PDFWriter } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { decryptObject, encryptObject } from '@/core/pdf/encryption/object-encryption';
import { createSecurityHandler, type SecurityHandler } from '@/core/pdf/encryption/security-handler';
import { PdfError, readUnlessMalformed } from '@/core/pdf/pdf-error';
import type { IndirectObject, ParserInput } from '@/core/pdf/reader/indirect-object';
import { ObjectReader } from '@/core/pdf/reader/object-reader';
import { ObjectStream } from '@/core/pdf/reader/object-stream';
import { createParserInput } from '@/core/pdf/reader/pdf-file';
import { toName } from '@/core/pdf/reader/pdf-name';
import { findFirstMatch, findMatches } from '@/core/pdf/reader/source-search';
import { StoredStream } from '@/core/pdf/reader/stored-stream';
import { parseTrailer } from '@/core/pdf/reader/xref-section';

import { scanObjects } from './object-scan';

const TRAILER_KEYS = ['Root', 'Info', 'Encrypt', 'ID'] as const;
const MAX_TRAILER_COUNT = 8;
const OBJECTS_PER_TICK = 5000;

/** Repairing a truncated file would silently lose the content that is missing. */
function assertNotTruncated(source: ByteSource, objects: readonly IndirectObject[]): void {
  const endOffset = objects.at(-1)?.endOffset ?? 0;
  if (!findFirstMatch(source, /xref|trailer|%%EOF/g, endOffset)) {
    throw new PdfError('malformedPdf', `the file is truncated after offset ${endOffset}`);
  }
}

/** Merges the trailers and cross-reference streams, later ones taking precedence. */
function rebuildTrailer(
  input: ParserInput,
  reader: ObjectReader,
  objects: readonly IndirectObject[],
): PDFDict {
  const trailers = [...findMatches(input.source, /trailer\s{0,32}<</g, 0)]
    .slice(-MAX_TRAILER_COUNT)
    .flatMap(({ startOffset }) => readUnlessMalformed(() => parseTrailer(input, startOffset)) ?? []);
  const mergedTrailer = PDFDict.withContext(input.context);
  for (const { reference, object, endOffset } of objects) {
    if (object instanceof PDFDict && reader.getName(object, 'Type') === 'Catalog') {
      mergedTrailer.set(toName('Root'), reference);
    } else if (object instanceof StoredStream && reader.getName(object.dict, 'Type') === 'XRef') {
      trailers.push({ trailer: object.dict, endOffset });
    }
  }
  for (const { trailer } of trailers.sort((first, second) => first.endOffset - second.endOffset)) {
    for (const [key, value] of trailer.entries()) mergedTrailer.set(key, value);
  }
  return mergedTrailer;
}

/** Returns what replaces `object` in the repaired file, still encrypted: an object stream is unpacked. */
function unpackObject(
  reader: ObjectReader,
  security: SecurityHandler | null,
  { reference, object }: IndirectObject,
): [PDFRef, PDFObject][] {
  if (object instanceof PDFDict && object.has(toName('Linearized'))) return [];
  if (!(object instanceof StoredStream)) return [[reference, object]];
  const type = reader.getName(object.dict, 'Type');
  if (type === 'XRef') return [];
  const stream = security ? decryptObject(security, reference, object) : object;
  if (type !== 'ObjStm' || !(stream instanceof StoredStream)) {
    return [
      [reference, PDFRawStream.of(object.dict, object.readData(reader.getNumber(object.dict, 'Length')))],
    ];
  }
  const objectStream = new ObjectStream(reader, stream);
  return objectStream.listObjectNumbers().map((objectNumber) => {
    const memberReference = PDFRef.of(objectNumber);
    const member = objectStream.getMember(objectNumber).object;
    return [memberReference, security ? encryptObject(security, memberReference, member) : member];
  });
}

/**
 * Rewrites a file from the objects that a scan finds, which invalidates any signature. Unlike
 * `PDFDocument.load`, it observes the reader's limits and keeps a file's encryption.
 */
export async function repairPdf(crypto: CryptoProvider, source: ByteSource): Promise<Uint8Array> {
  const input = createParserInput(source);
  const objects = scanObjects(input, 0);
  assertNotTruncated(source, objects);
  const objectsByNumber = new Map(objects.map(({ reference, object }) => [reference.objectNumber, object]));
  const reader = new ObjectReader(input.budget, ({ objectNumber }) => objectsByNumber.get(objectNumber));
  const trailer = rebuildTrailer(input, reader, objects);
  const security = createSecurityHandler(crypto, reader, trailer);
  if (
    !security &&
    objects.some(({ object }) => reader.getName(reader.resolveDictionary(object), 'Filter') === 'Standard')
  ) {
    throw new PdfError('malformedPdf', 'the file is encrypted, and its trailer is missing');
  }

  const unpackedObjects = objects.flatMap((object) => unpackObject(reader, security, object));
  const latestObjects = new Map(unpackedObjects.map((entry) => [entry[0].objectNumber, entry]));
  latestObjects.delete(0);
  for (const [reference, object] of latestObjects.values()) {
    input.context.assign(reference, object);
    objectsByNumber.set(reference.objectNumber, object);
  }

  for (const key of TRAILER_KEYS) input.context.trailerInfo[key] = trailer.get(toName(key));
  // Acrobat Reader disables a form whose usage-rights signature no longer verifies.
  reader.getDictionary(trailer, 'Root')?.delete(toName('Perms'));
  return PDFWriter.forContext(input.context, OBJECTS_PER_TICK).serializeToBuffer();
}
