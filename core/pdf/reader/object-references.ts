import { PDFArray, PDFDict, type PDFObject, PDFRef } from 'pdf-lib';

import { StoredStream } from './stored-stream';

const SCALARS = '[^()<>[\\]%]*';
const FLAT_VALUE = `\\([^()\\\\]*\\)|\\[${SCALARS}\\]`;
const FLAT_DICTIONARY = `<<${SCALARS}(?:(?:${FLAT_VALUE})${SCALARS})*>>`;
/** At most two levels deep, without comments, escapes or hexadecimal strings, and not that of a stream. */
const SIMPLE_DICTIONARY_PATTERN = new RegExp(
  `^(?:\\d+ 0 obj)?\\s*<<${SCALARS}(?:(?:${FLAT_VALUE}|${FLAT_DICTIONARY})${SCALARS})*>>(?=\\s*(?:endobj|<<))`,
);
/** The second alternative is a reference in any unusual form. */
const REFERENCE_PATTERN = /[ []\d{1,10} 0 R|[^A-Za-z/]R/g;

/** Appends the indirect references in `object` to `references`, and returns that array. */
export function collectReferences(object: PDFObject | undefined, references: PDFRef[] = []): PDFRef[] {
  if (object instanceof PDFRef) references.push(object);
  else if (object instanceof PDFDict)
    object.values().forEach((value) => collectReferences(value, references));
  else if (object instanceof PDFArray)
    object.asArray().forEach((value) => collectReferences(value, references));
  else if (object instanceof StoredStream) collectReferences(object.dict, references);
  return references;
}

/**
 * Returns the references in the simple dictionary that starts `text`, several times faster than parsing it.
 * Returns null for any other object.
 */
export function scanReferences(text: string): PDFRef[] | null {
  const dictionaryText = SIMPLE_DICTIONARY_PATTERN.exec(text)?.[0];
  if (!dictionaryText) return null;
  const references: PDFRef[] = [];
  for (const token of dictionaryText.match(REFERENCE_PATTERN) ?? []) {
    if (!token.endsWith(' 0 R')) return null;
    references.push(PDFRef.of(parseInt(token.slice(1), 10)));
  }
  return references;
}
