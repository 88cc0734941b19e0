import { PDFRef } from 'pdf-lib';

import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { Modification } from '@/core/package/verification.type';
import { getAcroForm } from '@/core/pdf/form/field-tree';
import { getReference } from '@/core/pdf/reader/object-reader';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { findEntry } from '@/core/pdf/reader/revision-layout';

import type { RevisionPair } from './revision-pair';

/** XMP, validation data, and the version and extensions that a signature declares. */
const UNRESTRICTED_KEYS = ['Metadata', 'DSS', 'Version', 'Extensions'];
const SEPARATELY_CHECKED_KEYS = ['AcroForm', 'Perms'];
/** These draw nothing, and hold most of the objects of a tagged document. */
const NAVIGATION_KEYS = ['StructTreeRoot', 'Outlines'];

/** Returns the objects, besides pages and fields, that filling and signing usually overwrite. */
function listRoutinelyOverwrittenReferences({ revision, pages }: DocumentSnapshot): unknown[] {
  const acroForm = getAcroForm(revision);
  return [
    getReference(revision.trailer, 'Info'),
    ...['AcroForm', ...UNRESTRICTED_KEYS].map((key) => getReference(revision.catalog, key)),
    ...['Fields', 'XFA'].map((key) => getReference(acroForm, key)),
    ...revision.getArray(acroForm, 'XFA'),
    ...pages.map(({ dictionary }) => getReference(dictionary, 'Annots')),
  ];
}

/** Reading the navigation entries is slow, and needless when every overwritten object has another role. */
function listSkippableNavigationKeys({
  earlier,
  later,
  ruledReferences,
  rewrittenObjectNumbers,
}: RevisionPair): string[] {
  const routineReferences = new Set(listRoutinelyOverwrittenReferences(earlier));
  const overwritesUnknownObject = [...rewrittenObjectNumbers]
    .filter((objectNumber) => findEntry(earlier.revision.layout, objectNumber).entry.type !== 'free')
    .map((objectNumber) => PDFRef.of(objectNumber))
    .some((reference) => !ruledReferences.has(reference) && !routineReferences.has(reference));
  if (overwritesUnknownObject) return [];
  return NAVIGATION_KEYS.filter((key) => {
    const reference = getReference(earlier.revision.catalog, key);
    return reference !== undefined && reference === getReference(later.revision.catalog, key);
  });
}

/** Returns the certification, the encryption dictionary, and the file identifier that keys the encryption. */
function readSecurityEntries(revision: PdfRevision) {
  const encryption = revision.get(revision.trailer, 'Encrypt');
  const certification = revision.get(revision.getDictionary(revision.catalog, 'Perms'), 'DocMDP');
  return [certification, encryption, encryption && revision.getArray(revision.trailer, 'ID')[0]];
}

/** Checks the trailer and the catalog. `/Info` is unrestricted here: the package rules check its manifest. */
export function checkCatalog(pair: RevisionPair): Modification[] {
  const { earlier, later, addedFields, linkComparer } = pair;
  const changedKeys = pair.findChangedKeys(earlier.revision.catalog, later.revision.catalog, [
    ...UNRESTRICTED_KEYS,
    ...SEPARATELY_CHECKED_KEYS,
    ...listSkippableNavigationKeys(pair),
    // Other software tags a signature field that it adds to a tagged document.
    ...(addedFields.length > 0 ? ['StructTreeRoot'] : []),
  ]);
  const laterEntries = readSecurityEntries(later.revision);
  const isSecurityUnchanged = readSecurityEntries(earlier.revision).every((entry, index) =>
    linkComparer.isEqual(entry, laterEntries[index]),
  );
  return changedKeys.length === 0 && isSecurityUnchanged ? [] : [{ kind: 'unexplainedChange' }];
}
