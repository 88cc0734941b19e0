import { PDFArray, PDFDict, type PDFObject, PDFRef } from 'pdf-lib';

import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import type { TreeNode } from '@/core/pdf/pages/page-tree';
import { getReference } from '@/core/pdf/reader/object-reader';
import { getNameText, toName } from '@/core/pdf/reader/pdf-name';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { findEntry, listOwnObjectNumbers, type RevisionLayout } from '@/core/pdf/reader/revision-layout';

import { GraphComparer } from './graph-comparer';

/** Entries whose content is drawn. */
const DRAWING_KEYS = new Set(
  ['Contents', 'Resources', 'Group', 'AP', 'MK', 'DR', 'OC', 'OCProperties'].map(toName),
);

function listTreeReferences(nodes: readonly TreeNode[]): PDFRef[] {
  return nodes.flatMap((node) => node.ancestors.concat(node)).map(({ reference }) => reference);
}

function listWidgetReferences(fields: readonly FieldNode[]): PDFRef[] {
  return fields.flatMap(({ widgets }) => widgets).map(({ reference }) => reference);
}

function listFieldReferences(fields: readonly FieldNode[]): PDFRef[] {
  return listTreeReferences(fields).concat(listWidgetReferences(fields));
}

/** A signature's `/Data` refers to the catalog of its own revision, which a later revision may abandon. */
function listCatalogReferences(layout: RevisionLayout | null): PDFRef[] {
  if (!layout) return [];
  return listCatalogReferences(layout.previous).concat(
    getReference(layout.headSection.trailer, 'Root') ?? [],
  );
}

/** Returns the objects whose entry `later` changes. Some writers repeat every entry in each revision. */
function listRewrittenObjectNumbers(earlier: PdfRevision, later: PdfRevision): number[] {
  const describeEntry = ({ layout }: PdfRevision, objectNumber: number) =>
    JSON.stringify(findEntry(layout, objectNumber).entry);
  return listOwnObjectNumbers(later.layout).filter(
    (objectNumber) => describeEntry(earlier, objectNumber) !== describeEntry(later, objectNumber),
  );
}

function canHoldReferences(value: PDFObject | undefined): boolean {
  return value instanceof PDFRef || value instanceof PDFDict || value instanceof PDFArray;
}

/** Two consecutive revisions, and the comparisons from which the rules are built. */
export class RevisionPair {
  /** The catalog, pages, fields and widgets of the earlier revision. A rule checks each of them directly. */
  readonly ruledReferences: ReadonlySet<PDFObject>;
  readonly pageReferences: ReadonlySet<PDFObject>;
  readonly rewrittenObjectNumbers: ReadonlySet<number>;
  readonly addedFields: FieldNode[];
  /** Compares what is drawn. It enters fields, so a field that doubles as a font or an image cannot change. */
  readonly drawingComparer: GraphComparer;
  /** Compares everything else, where a reference to a field only points at it. */
  readonly linkComparer: GraphComparer;
  private readonly addedFieldReferences: ReadonlySet<PDFObject>;
  private readonly addedWidgetReferences: ReadonlySet<PDFObject>;

  constructor(
    readonly earlier: DocumentSnapshot,
    readonly later: DocumentSnapshot,
  ) {
    const pageReferences = listTreeReferences(earlier.pages);
    const catalogReferences = listCatalogReferences(earlier.revision.layout);
    this.ruledReferences = new Set(
      pageReferences.concat(catalogReferences, listFieldReferences(earlier.fields)),
    );
    this.pageReferences = new Set(pageReferences);
    this.rewrittenObjectNumbers = new Set(listRewrittenObjectNumbers(earlier.revision, later.revision));
    this.drawingComparer = new GraphComparer(earlier.revision, later.revision, this.pageReferences);
    this.linkComparer = new GraphComparer(earlier.revision, later.revision, this.ruledReferences);

    const earlierFieldReferences = new Set(earlier.fields.map(({ reference }) => reference));
    this.addedFields = later.fields.filter(({ reference }) => !earlierFieldReferences.has(reference));
    const isNew = (reference: PDFRef) => !this.ruledReferences.has(reference);
    this.addedFieldReferences = new Set(listFieldReferences(this.addedFields).filter(isNew));
    this.addedWidgetReferences = new Set(listWidgetReferences(this.addedFields).filter(isNew));
  }

  /** Returns the keys whose values differ, directly or through any object that they refer to. */
  findChangedKeys(
    earlier: PDFDict | undefined,
    later: PDFDict | undefined,
    ignoredKeys: readonly string[],
  ): string[] {
    const earlierKeys = earlier?.keys() ?? [];
    const keys = earlier === later ? earlierKeys : [...new Set(earlierKeys.concat(later?.keys() ?? []))];
    const changedKeys = keys.filter((key) => {
      const earlierValue = earlier?.get(key);
      const laterValue = later?.get(key);
      if (earlierValue === laterValue && !canHoldReferences(earlierValue)) return false;
      const comparer = DRAWING_KEYS.has(key) ? this.drawingComparer : this.linkComparer;
      return !ignoredKeys.includes(getNameText(key)) && !comparer.isEqual(earlierValue, laterValue);
    });
    return changedKeys.map(getNameText);
  }

  /** Compares `/Annots`, `/Fields` or `/Kids`, which may gain the added fields and their widgets. */
  isListUnchanged(earlier: PDFDict | undefined, later: PDFDict | undefined, key: string): boolean {
    const earlierElements = this.earlier.revision.resolveList(earlier?.get(toName(key)));
    const laterList = this.later.revision.get(later, key);
    // Viewers ignore a list that is not an array, so replacing `[a]` with `a` would hide the element.
    if (laterList && !(laterList instanceof PDFArray)) {
      return this.drawingComparer.isEqual(this.earlier.revision.get(earlier, key), laterList);
    }
    const addedReferences = key === 'Annots' ? this.addedWidgetReferences : this.addedFieldReferences;
    const laterElements = (laterList?.asArray() ?? []).filter((element) => !addedReferences.has(element));
    return (
      earlierElements.length === laterElements.length &&
      earlierElements.every((element, index) => this.isElementUnchanged(element, laterElements[index]))
    );
  }

  private isElementUnchanged(earlier: PDFObject, later: PDFObject | undefined): boolean {
    if (this.ruledReferences.has(earlier)) return earlier === later;
    if (this.drawingComparer.isEqual(earlier, later)) return true;
    // An annotation may point at a field that changed, as long as it does not draw with it.
    const earlierDictionary = this.earlier.revision.resolveDictionary(earlier);
    const laterDictionary = this.later.revision.resolveDictionary(later);
    return (
      this.linkComparer.isEqual(earlier, later) &&
      this.findChangedKeys(earlierDictionary, laterDictionary, []).length === 0
    );
  }
}
