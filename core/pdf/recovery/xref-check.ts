import { readUnlessMalformed } from '@/core/pdf/pdf-error';
import { readObjectHeader } from '@/core/pdf/reader/indirect-object';
import type { PdfFile } from '@/core/pdf/reader/pdf-file';
import { findEntry, listOwnObjectNumbers } from '@/core/pdf/reader/revision-layout';

import { findObjectHeader } from './object-scan';

function isEntryAccurate({ source, latestRevision }: PdfFile, objectNumber: number): boolean {
  const { entry, definingLayout } = findEntry(latestRevision.layout, objectNumber);
  if (entry.type !== 'uncompressed') return true;
  const { reference } = readObjectHeader(source, entry.offset);
  return reference.objectNumber === objectNumber && entry.offset < definingLayout.endOffset;
}

/** A viewer rebuilds a cross-reference that is not intact, and may then reject the file's signatures. */
export function isXrefIntact(file: PdfFile): boolean {
  const unlistedObject = findObjectHeader(file.source, file.latestRevision.endOffset);
  const areSectionsIntact = readUnlessMalformed(() =>
    file.revisions.every(
      ({ layout }) =>
        layout.ownSections.every(({ isConforming }) => isConforming) &&
        listOwnObjectNumbers(layout).every((objectNumber) => isEntryAccurate(file, objectNumber)),
    ),
  );
  return areSectionsIntact === true && !unlistedObject;
}
