import type { PDFObject } from 'pdf-lib';

import { truncateSource } from '@/core/byte-source';
import { decryptObject } from '@/core/pdf/encryption/object-encryption';
import type { SecurityHandler } from '@/core/pdf/encryption/security-handler';
import { PdfError } from '@/core/pdf/pdf-error';

import { parseIndirectObject, type ParserInput } from './indirect-object';
import { ObjectReader } from './object-reader';
import { ObjectStream } from './object-stream';
import { findEntry, type RevisionLayout } from './revision-layout';
import { StoredStream } from './stored-stream';

/** Loads objects for all revisions of a file. An object that revisions share is one instance. */
export class ObjectStore {
  /** The loaded objects that have a syntax error. */
  readonly nonconformingObjects = new Set<PDFObject>();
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

  /** Reads no byte after the revision that wrote the entry, so appended bytes cannot alter the object. */
  private loadAtOffset(definingLayout: RevisionLayout, objectNumber: number, offset: number): PDFObject {
    const location = `${objectNumber}@${offset}`;
    const cachedObject = this.objectsByLocation.get(location);
    if (cachedObject && offset < definingLayout.endOffset) return cachedObject;
    const { source, context, budget } = this.input;
    const revisionSource = truncateSource(source, definingLayout.endOffset);
    const { reference, object, isConforming } = parseIndirectObject(
      { source: revisionSource, context, budget },
      offset,
    );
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
