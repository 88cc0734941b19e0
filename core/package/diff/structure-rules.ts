import { PDFRef } from 'pdf-lib';

import { truncateSource } from '@/core/byte-source';
import type { Modification } from '@/core/package/verification.type';
import { readObjectHeader } from '@/core/pdf/reader/indirect-object';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { findEntry } from '@/core/pdf/reader/revision-layout';
import { StoredStream } from '@/core/pdf/reader/stored-stream';
import { getGenerationNumber } from '@/core/pdf/reader/xref-index';
import { type ObjectHeader, scanObjectHeaders, scanObjects } from '@/core/pdf/recovery/object-scan';

import type { RevisionPair } from './revision-pair';

function isObjectUnambiguous(earlier: PdfRevision, later: PdfRevision, objectNumber: number): boolean {
  const { entry } = findEntry(later.layout, objectNumber);
  if (entry.type === 'free') return true;
  const reference = PDFRef.of(objectNumber, getGenerationNumber(entry));
  const earlierEntry = findEntry(earlier.layout, objectNumber).entry;
  if (earlierEntry.type !== 'free' && getGenerationNumber(earlierEntry) !== reference.generationNumber)
    return false;
  const { input, nonconformingObjects } = later.store;
  if (entry.type === 'uncompressed' && readObjectHeader(input.source, entry.offset).reference !== reference) {
    return false;
  }
  const object = later.resolve(reference);
  return !object || !nonconformingObjects.has(object);
}

/** Viewers disagree about an object that a hybrid section's table frees while its stream keeps it. */
function hasConflictingEntries({ layout }: PdfRevision): boolean {
  return layout.ownSections.some(({ indexes: [table, stream] }) =>
    stream
      ?.listObjectNumbers()
      .some(
        (objectNumber) =>
          table?.findEntry(objectNumber)?.type === 'free' && stream.findEntry(objectNumber)?.type !== 'free',
      ),
  );
}

/** Writers are inconsistent in numbering cross-reference streams, to which nothing refers. */
function isDocumentObject(revision: PdfRevision, objectNumber: number): boolean {
  const object = revision.resolve(PDFRef.of(objectNumber));
  return object instanceof StoredStream
    ? revision.getName(object.dict, 'Type') !== 'XRef'
    : object !== undefined;
}

function findObjectOffset({ layout }: PdfRevision, objectNumber: number): number | null {
  const { entry } = findEntry(layout, objectNumber);
  const storedEntry = entry.type === 'compressed' ? findEntry(layout, entry.streamObjectNumber).entry : entry;
  return storedEntry.type === 'uncompressed' ? storedEntry.offset : null;
}

/** A viewer that rebuilds the cross-reference uses the last copy of each object, listed or not. */
function hasUnlistedReplacement(earlier: PdfRevision, later: PdfRevision): boolean {
  const source = truncateSource(later.store.input.source, later.endOffset);
  const startOffset = earlier.endOffset - '%%EOF'.length;
  const followsListedCopy = ({ objectNumber, offset }: ObjectHeader) => {
    const listedOffset = findObjectOffset(later, objectNumber) ?? offset;
    return (
      listedOffset < offset &&
      isDocumentObject(later, objectNumber) &&
      readObjectHeader(source, listedOffset).bodyOffset <= offset
    );
  };
  // The first scan is fast, but also finds a header that a user typed into a field.
  return (
    scanObjectHeaders(source, startOffset).some(followsListedCopy) &&
    scanObjects({ ...later.store.input, source }, startOffset).some(followsListedCopy)
  );
}

/** Acrobat ignores the objects from `/Size` on. */
function hidesObjectsBySize(earlier: PdfRevision, later: PdfRevision): boolean {
  const earlierSize = earlier.getNumber(earlier.trailer, 'Size') ?? 0;
  const laterSize = Math.ceil(later.getNumber(later.trailer, 'Size') ?? 0);
  for (let objectNumber = laterSize; objectNumber < earlierSize; objectNumber++) {
    if (isDocumentObject(later, objectNumber)) return true;
  }
  return false;
}

/** Rejects a revision that two viewers could read differently, because the other rules see only one reading. */
export function checkStructure({
  earlier: { revision: earlier },
  later: { revision: later },
  rewrittenObjectNumbers,
}: RevisionPair): Modification[] {
  const isAmbiguous =
    hidesObjectsBySize(earlier, later) ||
    hasConflictingEntries(later) ||
    hasUnlistedReplacement(earlier, later) ||
    ![...rewrittenObjectNumbers].every((objectNumber) => isObjectUnambiguous(earlier, later, objectNumber));
  return isAmbiguous ? [{ kind: 'structureDamaged' }] : [];
}
