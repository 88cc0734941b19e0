import { PDFArray, type PDFDict, type PDFRef } from 'pdf-lib';

import { collectReferences } from '@/core/pdf/reader/object-references';
import { LOOKUP_COST_BYTES } from '@/core/pdf/reader/pdf-revision';

import type { RevisionPair } from './revision-pair';

/** By `/Annots` array, which revisions share. An entry is valid until one of its objects is rewritten. */
const dependenciesByArray = new WeakMap<PDFArray, number[]>();

/**
 * Returns the number of every object, free ones too, that `annotations` reach without passing through a page.
 * Returns null when one is a stream, whose data needs the full comparison.
 */
function listDependencies(pair: RevisionPair, annotations: PDFArray): number[] | null {
  const { store, layout } = pair.earlier.revision;
  const objectNumbers = new Set<number>();
  const pendingReferences: PDFRef[] = [];
  for (const annotation of annotations.asArray()) {
    if (!pair.ruledReferences.has(annotation)) collectReferences(annotation, pendingReferences);
  }
  for (const reference of pendingReferences) {
    if (pair.pageReferences.has(reference) || objectNumbers.has(reference.objectNumber)) continue;
    objectNumbers.add(reference.objectNumber);
    const references = store.listReferences(layout, reference.objectNumber);
    if (!references) return null;
    references.forEach((childReference) => pendingReferences.push(childReference));
  }
  store.input.budget.consume(pendingReferences.length * LOOKUP_COST_BYTES);
  return [...objectNumbers];
}

/**
 * Whether the later revision rewrites nothing that a page's annotations depend on. This reads a document's
 * links once, where a comparison would visit each of them in every revision.
 */
export function areAnnotationsUntouched(
  pair: RevisionPair,
  earlierPage: PDFDict,
  laterPage: PDFDict | undefined,
): boolean {
  const { earlier, later, rewrittenObjectNumbers } = pair;
  const annotations = earlier.revision.get(earlierPage, 'Annots');
  if (!(annotations instanceof PDFArray)) return false;
  const cachedDependencies = dependenciesByArray.get(annotations);
  dependenciesByArray.delete(annotations);
  if (annotations !== later.revision.get(laterPage, 'Annots')) return false;

  const dependencies = cachedDependencies ?? listDependencies(pair, annotations);
  const isRewritten = (objectNumber: number) => rewrittenObjectNumbers.has(objectNumber);
  if (!dependencies || [...dependencies, ...earlier.revision.store.objectStreamNumbers].some(isRewritten))
    return false;
  dependenciesByArray.set(annotations, dependencies);
  return true;
}
