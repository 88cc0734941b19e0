import { PDFDict, PDFNumber, type PDFObject } from 'pdf-lib';

import type { Modification } from '@/core/package/verification.type';
import { findAttributeOwner, type PageNode } from '@/core/pdf/pages/page-tree';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';

import type { RevisionPair } from './revision-pair';

const INHERITABLE_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'Resources'];
/** `/Tabs` is the tab order of the annotations. */
const ANNOTATION_KEYS = ['Annots', 'Tabs'];
/** iText stamps its version on the root of the page tree at every save. */
const PRODUCER_KEYS = ['ITXT'];

/** Software that rewrites a page spells out its inherited and default attributes. `/ProcSet` is obsolete. */
function readEffectiveAttributes(reader: ObjectReader, page: PageNode): (PDFObject | undefined)[] {
  const [mediaBox, cropBox, rotation, declaredResources] = INHERITABLE_KEYS.map((key) =>
    findAttributeOwner(page, key)?.get(toName(key)),
  );
  const resources = reader.resolveDictionary(declaredResources);
  const hasResources = resources?.keys().some((key) => key !== toName('ProcSet'));
  return [
    mediaBox,
    cropBox ?? mediaBox,
    rotation ?? PDFNumber.of(0),
    hasResources ? declaredResources : PDFDict.withContext(page.dictionary.context),
  ];
}

function isContentUnchanged(pair: RevisionPair, earlierPage: PageNode, laterPage: PageNode): boolean {
  const ignoredKeys = [...INHERITABLE_KEYS, ...ANNOTATION_KEYS];
  const laterAttributes = readEffectiveAttributes(pair.later.revision, laterPage);
  return (
    pair.findChangedKeys(earlierPage.dictionary, laterPage.dictionary, ignoredKeys).length === 0 &&
    readEffectiveAttributes(pair.earlier.revision, earlierPage).every((attribute, index) =>
      pair.drawingComparer.isEqual(attribute, laterAttributes[index]),
    )
  );
}

function isPageTreeUnchanged(pair: RevisionPair): boolean {
  const { earlier, later } = pair;
  const branches = new Set(earlier.pages.flatMap(({ ancestors }) => ancestors));
  return (
    earlier.pages.length === later.pages.length &&
    earlier.pages.every(({ reference }, pageIndex) => reference === later.pages[pageIndex]?.reference) &&
    [...branches].every(
      ({ reference, dictionary }) =>
        pair.findChangedKeys(dictionary, later.revision.resolveDictionary(reference), PRODUCER_KEYS)
          .length === 0,
    )
  );
}

/** A page may only gain the widgets of added fields. */
export function checkPages(pair: RevisionPair): Modification[] {
  if (!isPageTreeUnchanged(pair)) return [{ kind: 'pagesChanged' }];
  const modifications: Modification[] = [];
  pair.earlier.pages.forEach((earlierPage, pageIndex) => {
    const laterPage = pair.later.pages[pageIndex];
    if (!laterPage || !isContentUnchanged(pair, earlierPage, laterPage)) {
      modifications.push({ kind: 'pageContentChanged', pageIndex });
    }
    if (!pair.isListUnchanged(earlierPage.dictionary, laterPage?.dictionary, 'Annots')) {
      modifications.push({ kind: 'annotationChanged', pageIndex });
    }
  });
  return modifications;
}
