import { findValueProblem, isValueField } from '@/core/pdf/filling/field-filling';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { isToggleField, readFieldOptions, readFieldValue } from '@/core/pdf/form/field-value';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import { createFieldError } from './field-error';
import type { ManifestField } from './manifest.schema';

const SHORTEST_TEXT = '0';

async function acceptsSomeValue(editor: DocumentEditor, field: FieldNode): Promise<boolean> {
  if (isToggleField(field) || readFieldValue(editor.reader, field).trim() !== '') return true;
  const candidates =
    field.kind === 'text'
      ? [SHORTEST_TEXT]
      : readFieldOptions(editor.reader, field).map(({ value }) => value);
  for (const value of candidates) {
    if (value.trim() !== '' && !(await findValueProblem(editor, field, value))) return true;
  }
  return false;
}

/** A required field that takes no value, such as a list that a script fills, would permanently block its signer. */
export async function assertRequiredFieldsAcceptValues(
  editor: DocumentEditor,
  manifestFields: readonly ManifestField[],
): Promise<void> {
  const requiredNames = new Set(manifestFields.filter(({ required }) => required).map(({ name }) => name));
  for (const field of editor.fields.filter(isValueField)) {
    if (requiredNames.has(field.name) && !(await acceptsSomeValue(editor, field)))
      throw createFieldError(editor, { code: 'requiredFieldUnfillable', fieldName: field.name });
  }
}
