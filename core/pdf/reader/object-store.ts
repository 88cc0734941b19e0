import type { PDFObject, PDFRef } from 'pdf-lib';

import { truncateSource } from '@/core/byte-source';
import { decryptObject } from '@/core/pdf/encryption/object-encryption';
import type { SecurityHandler } from '@/core/pdf/encryption/security-handler';
import { PdfError } from '@/core/pdf/pdf-error';

import { parseIndirectObject, type ParserInput } from './indirect-object';
import { ObjectReader } from './object-reader';
import { collectReferences, scanReferences } from './object-references';
import { ObjectStream } from './object-stream';
import { findEntry, type RevisionLayout } from './revision-layout';
import { readLatin1 } from './source-search';
import { StoredStream } from './stored-stream';

const SCAN_WINDOW_SIZE_BYTES = 512;

/** Loads objects for all revisions of a file. An object that revisions share is one instance. */
export class ObjectStore {
  /** The loaded objects that have a syntax error. */
  readonly nonconformingObjects = new Set<PDFObject>();
  /** The object streams that have been read. Replacing one changes its members, but not their entries. */
  readonly objectStreamNumbers = new Set<number>();
  private readonly inputsByLayout = new Map<RevisionLayout, ParserInput>();
  private readonly objectsByLocation = new Map<string, PDFObject>();
  /** Null while the stream is being decoded, which detects a stream that contains its own `/Length`. */
  private readonly objectStreams = new Map<StoredStream, ObjectStream | null>();

  constructor(
    readonly input: ParserInput,
    private readonly security: SecurityHandler | null,
  ) {}

  loadObject(layout: RevisionLayout, objectNumber: number): PDFObject | undefined {
    const { entry, definingLayout } = findEntry(layout, objectNumber);
    if (entry.type === 'free') return undefined;
    if (entry.type === 'uncompressed') return this.loadAtOffset(definingLayout, objectNumber, entry.offset);
    const member = this.loadObjectStream(layout, entry.streamObjectNumber).getMember(objectNumber);
    if (!member.isConforming) this.nonconformingObjects.add(member.object);
    return member.object;
  }

  /** Returns the references in an object, without parsing it if it is simple. Returns null for a stream. */
  listReferences(layout: RevisionLayout, objectNumber: number): PDFRef[] | null {
    const { entry } = findEntry(layout, objectNumber);
    if (entry.type === 'free') return [];
    const references = scanReferences(
      entry.type === 'uncompressed'
        ? readLatin1(this.input.source, entry.offset, SCAN_WINDOW_SIZE_BYTES)
        : this.loadObjectStream(layout, entry.streamObjectNumber).readText(
            objectNumber,
            SCAN_WINDOW_SIZE_BYTES,
          ),
    );
    if (references) return references;
    const object = this.loadObject(layout, objectNumber);
    return object instanceof StoredStream ? null : collectReferences(object);
  }

  /** Reads no byte after the revision that wrote the entry, so appended bytes cannot alter the object. */
  private loadAtOffset(definingLayout: RevisionLayout, objectNumber: number, offset: number): PDFObject {
    const location = `${objectNumber}@${offset}`;
    const cachedObject = this.objectsByLocation.get(location);
    if (cachedObject && offset < definingLayout.endOffset) return cachedObject;
    const input = this.inputsByLayout.get(definingLayout) ?? {
      ...this.input,
      source: truncateSource(this.input.source, definingLayout.endOffset),
    };
    this.inputsByLayout.set(definingLayout, input);
    const { reference, object, isConforming } = parseIndirectObject(input, offset);
    if (reference.objectNumber !== objectNumber) {
      throw new PdfError(
        'malformedPdf',
        `offset ${offset} holds ${reference.tag}, not object ${objectNumber}`,
      );
    }
    const decryptedObject = this.security ? decryptObject(this.security, reference, object) : object;
    this.objectsByLocation.set(location, decryptedObject);
    if (!isConforming) this.nonconformingObjects.add(decryptedObject);
    return decryptedObject;
  }

  private loadObjectStream(layout: RevisionLayout, objectNumber: number): ObjectStream {
    const { entry, definingLayout } = findEntry(layout, objectNumber);
    const stream =
      entry.type === 'uncompressed' && this.loadAtOffset(definingLayout, objectNumber, entry.offset);
    if (!(stream instanceof StoredStream) || this.objectStreams.get(stream) === null) {
      throw new PdfError('malformedPdf', `object ${objectNumber} is not a readable object stream`);
    }
    let objectStream = this.objectStreams.get(stream);
    if (!objectStream) {
      this.objectStreamNumbers.add(objectNumber);
      this.objectStreams.set(stream, null);
      const reader = new ObjectReader(this.input.budget, (reference) =>
        this.loadObject(layout, reference.objectNumber),
      );
      objectStream = new ObjectStream(reader, stream);
      this.objectStreams.set(stream, objectStream);
    }
    return objectStream;
  }
}
