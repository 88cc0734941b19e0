import { hasFieldFlag } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import {
  fillField,
  findValueProblem,
  isValueField,
  type ValueChange,
  type ValueProblem,
} from './field-filling';
import { normalizeText } from './normalize-text';
import { writeXfaData } from './xfa-filling';

type FillProblem = ValueProblem & { fieldName: string };

/** Normalizes `valuesByName`, and returns the values that differ from the document's. */
export function listValueChanges(
  { reader, fields }: DocumentEditor,
  valuesByName: ReadonlyMap<string, string>,
): ValueChange[] {
  return fields.filter(isValueField).flatMap((field) => {
    const inputValue = valuesByName.get(field.name);
    if (inputValue === undefined) return [];
    const currentValue = readFieldValue(reader, field);
    const value =
      field.kind === 'text' ? normalizeText(inputValue, hasFieldFlag(field, 'multiline')) : inputValue;
    return inputValue === currentValue || value === currentValue ? [] : { field, value };
  });
}

export async function findFillProblems(
  editor: DocumentEditor,
  changes: readonly ValueChange[],
): Promise<FillProblem[]> {
  const problems: FillProblem[] = [];
  for (const { field, value } of changes) {
    const problem = await findValueProblem(editor, field, value);
    if (problem) problems.push({ ...problem, fieldName: field.name });
  }
  return problems;
}

/** Applies `changes`, which must have no problems, to the fields and to their XFA data. */
export async function fillForm(editor: DocumentEditor, changes: readonly ValueChange[]): Promise<void> {
  writeXfaData(editor, changes);
  for (const { field, value } of changes) await fillField(editor, field, value);
}
