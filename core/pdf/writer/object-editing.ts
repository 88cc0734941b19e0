import { PDFArray, PDFDict, PDFHexString, PDFNumber, type PDFObject, PDFRef } from 'pdf-lib';

import { encodeLatin1 } from '@/core/pdf/reader/latin1';
import type { IndirectDictionary } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';
import { createLiteralString, type PdfString } from '@/core/pdf/reader/pdf-string';

/** As in pdf-lib, a JavaScript string is a PDF name. Null removes the entry. */
type Entries = Record<string, PDFObject | string | number | number[] | null>;

/** Returns a text string: literal when `text` is printable ASCII, and otherwise UTF-16. */
export function createTextString(text: string): PdfString {
  return /[^ -~]/.test(text) ? PDFHexString.fromText(text) : createLiteralString(encodeLatin1(text));
}

export function assignEntries(dictionary: PDFDict, entries: Entries): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value === null) dictionary.delete(toName(key));
    else if (typeof value === 'string') dictionary.set(toName(key), toName(value));
    else if (typeof value === 'number') dictionary.set(toName(key), PDFNumber.of(value));
    else dictionary.set(toName(key), Array.isArray(value) ? dictionary.context.obj(value) : value);
  }
}

/**
 * Changes `target.dictionary` in memory, and includes `target.reference` in the next revision.
 * For a direct dictionary, `reference` names the indirect object that contains it.
 */
export function updateEntries({ reference, dictionary }: IndirectDictionary, entries: Entries): void {
  assignEntries(dictionary, entries);
  dictionary.context.assign(reference, dictionary.context.lookup(reference) ?? dictionary);
}

/** Returns the dictionary under `key`, direct or indirect, in the form that `updateEntries` takes. */
export function findChildDictionary(parent: IndirectDictionary, key: string): IndirectDictionary | undefined {
  const value = parent.dictionary.get(toName(key));
  const dictionary = parent.dictionary.context.lookup(value);
  if (!(dictionary instanceof PDFDict)) return undefined;
  return { dictionary, reference: value instanceof PDFRef ? value : parent.reference };
}

export function findOrCreateChildDictionary(parent: IndirectDictionary, key: string): IndirectDictionary {
  const existingChild = findChildDictionary(parent, key);
  if (existingChild) return existingChild;
  const { context } = parent.dictionary;
  const dictionary = context.obj({});
  const reference = context.register(dictionary);
  updateEntries(parent, { [key]: reference });
  return { reference, dictionary };
}

/** Writes a direct copy of the array, because other objects may share an indirect one. */
export function appendArrayElements(
  parent: IndirectDictionary,
  key: string,
  elements: readonly PDFObject[],
): void {
  const array = parent.dictionary.lookup(toName(key));
  const existingElements = array instanceof PDFArray ? array.asArray() : [];
  updateEntries(parent, { [key]: parent.dictionary.context.obj([...existingElements, ...elements]) });
}
