import { hexToUint8Array } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import type { LayoutField } from '@/core/package/package.type';
import type { FormField } from '@/core/pdf/document.type';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { appendSignature, buildPreparedPackage, createLayoutField } from './package-builder';
import { getField, openEditor } from './pdf-edits';
import { buildRawPdf, createFormObjects, formatWidget, type RawObjects } from './raw-pdf';

export function assignExistingField(
  name: string,
  type: LayoutField['type'],
  order: number,
  overrides: Partial<LayoutField> = {},
): LayoutField {
  return createLayoutField(type, order, { name, placement: null, ...overrides });
}

/** Returns a form with one field for each of `fieldEntries`, from object 10, and signature fields `first` and `second`. */
export function buildForm(
  fieldEntries: readonly string[],
  formEntries = '',
  objects: RawObjects = {},
): Uint8Array {
  const widgets = [...fieldEntries, '/FT /Sig /T (first)', '/FT /Sig /T (second)'].map(formatWidget);
  const fields = Object.fromEntries(widgets.map((widget, index) => [10 + index, widget]));
  return buildRawPdf({ ...createFormObjects(fields, formEntries), ...objects });
}

/** Prepares a result of `buildForm` for two signers. */
export function prepareForm(original: Uint8Array, fields: readonly LayoutField[] = []): Promise<Uint8Array> {
  const signatureFields = [
    assignExistingField('first', 'signature', 1),
    assignExistingField('second', 'signature', 2),
  ];
  return buildPreparedPackage({ original, signerCount: 2, fields: [...signatureFields, ...fields] });
}

/** Signs a result of `buildForm` as the first of two signers. */
export async function fillAndSignForm(
  original: Uint8Array,
  values: Record<string, string>,
): Promise<Uint8Array> {
  return appendSignature(await prepareForm(original), 1, { values });
}

export function findFormField(bytes: Uint8Array, fieldName: string): FormField | undefined {
  return readDocumentInfo(nodeCrypto, createMemorySource(bytes)).formFields.find(
    ({ name }) => name === fieldName,
  );
}

/** Returns an entry of a field's dictionary in PDF syntax. */
export function readFieldEntry(bytes: Uint8Array, fieldName: string, key: string): string | undefined {
  const editor = openEditor(bytes);
  return editor.reader.get(getField(editor, fieldName).dictionary, key)?.toString();
}

/** Reads the appearance that the field's first widget shows. `textRuns` is meaningful for ASCII text. */
export function readAppearance(
  bytes: Uint8Array,
  fieldName: string,
): { operators: string; textRuns: string[]; matrix: number[] } {
  const editor = openEditor(bytes);
  const { reader } = editor;
  const widget = getField(editor, fieldName).widgets[0]?.dictionary;
  const appearances = reader.getDictionary(widget, 'AP');
  const stream =
    reader.getStream(appearances, 'N') ??
    reader.getStream(reader.getDictionary(appearances, 'N'), reader.getName(widget, 'AS') ?? '');
  if (!stream) throw new Error(`Field "${fieldName}" has no appearance`);
  const operators = decodeLatin1(reader.decodeStream(stream));
  const textRuns = Array.from(operators.matchAll(/<(\w+)> Tj/g), ([, digits = '']) =>
    decodeLatin1(hexToUint8Array(digits)),
  );
  return { operators, textRuns, matrix: reader.getNumbers(stream.dict, 'Matrix') };
}
