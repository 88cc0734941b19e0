import { type PDFContext, type PDFObject, PDFRef } from 'pdf-lib';

import type { PdfRevision } from './pdf-revision';

/** A new object must not take a number that an entry, `/Size` or a dangling trailer reference reserves. */
function findLargestObjectNumber(revision: PdfRevision): number {
  const reservedNumbers = revision.layout.ownSections.flatMap(({ trailer, indexes }) => [
    Math.floor(revision.getNumber(trailer, 'Size') ?? 0) - 1,
    ...indexes.map((index) => index.largestObjectNumber),
    ...trailer.values().map((value) => (value instanceof PDFRef ? value.objectNumber : 0)),
  ]);
  return reservedNumbers.reduce((maxNumber, objectNumber) => Math.max(maxNumber, objectNumber), 0);
}

/**
 * Makes pdf-lib's lookups fall back to the last of `revisions`. Loaded objects are not assigned to
 * `context`, so `enumerateIndirectObjects` lists only the objects that a writer adds or replaces.
 */
export function attachRevisions(context: PDFContext, revisions: readonly PdfRevision[]): void {
  const lookup = context.lookup.bind(context);
  const lookupMaybe = context.lookupMaybe.bind(context);
  const loadObject = (key: PDFObject | undefined) => lookup(key) ?? revisions.at(-1)?.resolve(key);

  // PDFContext has a private constructor, so its methods are replaced on the instance.
  Object.assign(context, {
    lookup: (key: PDFObject | undefined, ...types: unknown[]): unknown =>
      Reflect.apply(lookup, context, [loadObject(key), ...types]),
    lookupMaybe: (key: PDFObject | undefined, ...types: unknown[]): unknown =>
      Reflect.apply(lookupMaybe, context, [loadObject(key), ...types]),
  });
  context.largestObjectNumber = Math.max(...revisions.map(findLargestObjectNumber));
}
