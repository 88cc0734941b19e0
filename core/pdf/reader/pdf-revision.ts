import { type PDFDict, PDFNull, type PDFObject, PDFRef } from 'pdf-lib';

import { PdfError } from '@/core/pdf/pdf-error';

import { ObjectReader } from './object-reader';
import type { ObjectStore } from './object-store';
import { assertNestingDepth } from './read-limits';
import type { RevisionLayout } from './revision-layout';
import type { XrefSection } from './xref-section';

/** The cost of one lookup in the work budget, which bounds a file with many objects in many revisions. */
export const LOOKUP_COST_BYTES = 32;

function createObjectLoader(store: ObjectStore, layout: RevisionLayout): (reference: PDFRef) => PDFObject {
  const objects = new Map<PDFRef, PDFObject>();
  return (reference) => {
    const cachedObject = objects.get(reference);
    if (cachedObject) return cachedObject;
    let object: PDFObject = reference;
    // Viewers follow an object whose whole value is another reference.
    for (let depth = 0; object instanceof PDFRef; depth++) {
      assertNestingDepth(depth);
      store.input.budget.consume(LOOKUP_COST_BYTES);
      object = store.loadObject(layout, object.objectNumber) ?? PDFNull;
    }
    objects.set(reference, object);
    return object;
  };
}

/** The document as it was after one save. */
export class PdfRevision extends ObjectReader {
  readonly trailer: PDFDict;
  /** The value that the next revision writes as `/Prev`. */
  readonly xrefOffset: number;
  readonly xrefKind: XrefSection['kind'];
  /** The offset just after `%%EOF`. */
  readonly endOffset: number;

  constructor(
    readonly store: ObjectStore,
    readonly layout: RevisionLayout,
  ) {
    super(store.input.budget, createObjectLoader(store, layout));
    this.trailer = layout.headSection.trailer;
    this.xrefOffset = layout.headSection.relativeOffset;
    this.xrefKind = layout.headSection.kind;
    this.endOffset = layout.endOffset;
  }

  get catalog(): PDFDict {
    const catalog = this.getDictionary(this.trailer, 'Root');
    if (!catalog) throw new PdfError('malformedPdf', 'the trailer has no /Root dictionary');
    return catalog;
  }
}
