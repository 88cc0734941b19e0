import { randomUUID } from 'node:crypto';

import type { ByteSource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import { sortByLockOrder } from '@/core/package/lock-order';
import type { DocumentInfo, LayoutField } from '@/core/package/package.type';
import type { FormField } from '@/core/pdf/document.type';
import { findFillProblems, listValueChanges } from '@/core/pdf/filling/form-filling';
import { readPendingLock } from '@/core/pdf/form/field-locks';
import { sortInReadingOrder } from '@/core/pdf/page-geometry';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import { createDocumentEditor, type DocumentEditor } from '@/core/pdf/writer/document-editor';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createLayoutField, writerDependencies } from '@/dev/testing/package-builder';

import { createPlacementAllocator } from './free-placements';

/** The average advance of a character at a comfortable size, in points. */
const LEGIBLE_CHARACTER_WIDTH = 5;

function listEmptyFields({ pages, formFields }: DocumentInfo, kind: FormField['kind']): FormField[] {
  const emptyFields = formFields.filter(
    (field) => field.kind === kind && !field.isLocked && field.value.trim() === '',
  );
  return sortInReadingOrder(pages, emptyFields, ({ widgets }) => widgets[0]);
}

function isLockedByAny(signatureFields: readonly (FormField | undefined)[], { name }: FormField): boolean {
  return signatureFields.some((field) => field?.lockedFieldNames.includes(name));
}

/** Returns the empty signature fields that can be signed one after another, in that order. */
export function listSignableFields(info: DocumentInfo): FormField[] {
  const signableFields: FormField[] = [];
  for (const field of sortByLockOrder(listEmptyFields(info, 'signature'))) {
    if (!isLockedByAny(signableFields, field)) signableFields.push(field);
  }
  return signableFields;
}

/**
 * Returns each signer's signature field, or undefined for a new one. New ones come last, unless one of the
 * form's signatures would lock them.
 */
function selectSignatureFields(
  { reader, fields }: DocumentEditor,
  info: DocumentInfo,
  signerCount: number,
): (FormField | undefined)[] {
  const formFields = listSignableFields(info).slice(0, signerCount);
  const newFields = new Array<undefined>(signerCount - formFields.length).fill(undefined);
  const locksNewFields = fields
    .filter((field) => formFields.some(({ name }) => name === field.name))
    .some((field) => readPendingLock(reader, field)?.action === 'exclude');
  return locksNewFields ? [...newFields, ...formFields] : [...formFields, ...newFields];
}

/** Returns the empty text fields that can hold `value`, those wide enough to show it legibly first. */
async function listTextCandidates(
  editor: DocumentEditor,
  info: DocumentInfo,
  value: string,
): Promise<FormField[]> {
  const emptyFields = listEmptyFields(info, 'text');
  const changes = listValueChanges(editor, new Map(emptyFields.map(({ name }) => [name, value])));
  const refusedNames = new Set((await findFillProblems(editor, changes)).map(({ fieldName }) => fieldName));
  const acceptingFields = emptyFields.filter(({ name }) => !refusedNames.has(name));
  // When no field can be added either, signing reports why the form's own fields refuse the value.
  if (acceptingFields.length === 0 && info.permission !== 'edit') return emptyFields;
  const isWide = ({ widgets }: FormField) =>
    widgets.every(({ rect }) => rect.width >= value.length * LEGIBLE_CHARACTER_WIDTH);
  return [...acceptingFields.filter(isWide), ...acceptingFields.filter((field) => !isWide(field))];
}

/** Gives each signer a signature field and, with `fieldValue`, a text field: an empty one, or else a new one. */
export async function selectLayoutFields(
  source: ByteSource,
  signerCount: number,
  fieldValue?: string,
): Promise<LayoutField[]> {
  const info = readDocumentInfo(nodeCrypto, source);
  const editor = createDocumentEditor(openPdf(nodeCrypto, source), writerDependencies.loadUnicodeFont);
  const signatureFields = selectSignatureFields(editor, info, signerCount);
  let textFields = fieldValue === undefined ? [] : await listTextCandidates(editor, info, fieldValue);
  const allocatePlacement = createPlacementAllocator(info);
  const assignField = (type: 'signature' | 'text', order: number, existingField: FormField | undefined) =>
    createLayoutField(type, order, {
      required: false,
      ...(existingField
        ? {
            name: existingField.name,
            label: existingField.label,
            value: existingField.value,
            placement: null,
          }
        : { name: `cachet-${randomUUID()}`, placement: allocatePlacement() }),
    });

  const layoutFields: LayoutField[] = [];
  for (let order = 1; order <= signerCount; order++) {
    layoutFields.push(assignField('signature', order, signatureFields[order - 1]));
    if (fieldValue !== undefined) layoutFields.push(assignField('text', order, textFields.shift()));
    textFields = textFields.filter((field) => !isLockedByAny(signatureFields.slice(0, order), field));
  }
  return layoutFields;
}
