import { PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

import type { Modification } from '@/core/package/verification.type';
import { findAttributeOwner, type PageNode } from '@/core/pdf/pages/page-tree';
import type { IndirectDictionary, ObjectReader } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';
import { isPdfString } from '@/core/pdf/reader/pdf-string';

import { areAnnotationsUntouched } from './annotation-dependencies';
import type { RevisionPair } from './revision-pair';

const INHERITABLE_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'Resources'];
/** The tab order of a page's annotations, and the version that iText stamps on the page tree at every save. */
const INFORMATIONAL_KEYS = ['Tabs', 'ITXT'];

/** An informational entry may change only to a name or a string, because nothing can draw with those. */
function areEntriesUnchanged(
  pair: RevisionPair,
  { reference, dictionary }: IndirectDictionary,
  ignoredKeys: readonly string[],
): boolean {
  const { revision } = pair.later;
  const laterDictionary = revision.resolveDictionary(reference);
  const isText = (value: PDFObject | undefined) => !value || value instanceof PDFName || isPdfString(value);
  return pair
    .findChangedKeys(dictionary, laterDictionary, ignoredKeys)
    .every(
      (key) =>
        INFORMATIONAL_KEYS.includes(key) &&
        isText(pair.earlier.revision.get(dictionary, key)) &&
        isText(revision.get(laterDictionary, key)),
    );
}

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
  const laterAttributes = readEffectiveAttributes(pair.later.revision, laterPage);
  return (
    areEntriesUnchanged(pair, earlierPage, [...INHERITABLE_KEYS, 'Annots']) &&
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
    [...branches].every((branch) => areEntriesUnchanged(pair, branch, []))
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
    if (
      !areAnnotationsUntouched(pair, earlierPage.dictionary, laterPage?.dictionary) &&
      !pair.isListUnchanged(earlierPage.dictionary, laterPage?.dictionary, 'Annots')
    ) {
      modifications.push({ kind: 'annotationChanged', pageIndex });
    }
  });
  return modifications;
}
