import {
  planTextAppearances,
  type TextProblem,
  writeTextAppearance,
} from '@/core/pdf/appearance/text-appearance';
import { writeToggleAppearances } from '@/core/pdf/appearance/toggle-appearance';
import { FIELD_FLAGS, type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';
import {
  isToggleField,
  OFF_STATE,
  readFieldOptions,
  readFieldValue,
  readOnValue,
} from '@/core/pdf/form/field-value';
import { readMaxLength } from '@/core/pdf/form/form-fields';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { createTextString, updateEntries } from '@/core/pdf/writer/object-editing';

import { normalizeText } from './normalize-text';

export interface ValueChange {
  field: FieldNode;
  value: string;
}

export type ValueProblem = TextProblem | { code: 'invalidOption' };

export function isValueField({ kind }: FieldNode): boolean {
  return kind !== null && kind !== 'signature' && kind !== 'pushButton';
}

function getDisplayedText({ reader }: DocumentEditor, field: FieldNode, value: string): string {
  if (hasFieldFlag(field, 'password')) return '*'.repeat(value.length);
  const text = readFieldOptions(reader, field).find((option) => option.value === value)?.label ?? value;
  return normalizeText(text, hasFieldFlag(field, 'multiline'));
}

/** Text that cannot be drawn or fitted leaves the appearances as they are. */
async function writeAppearances(editor: DocumentEditor, field: FieldNode, value: string): Promise<void> {
  if (isToggleField(field)) {
    writeToggleAppearances(editor, field, value);
    return;
  }
  const plan = await planTextAppearances(editor, field, getDisplayedText(editor, field, value));
  if (Array.isArray(plan)) plan.forEach((appearance) => writeTextAppearance(editor, field, appearance));
}

function isValidOption({ reader }: DocumentEditor, field: FieldNode, value: string): boolean {
  if (value === '' || field.kind === 'text') return true;
  if (isToggleField(field))
    return field.widgets.some(({ dictionary }) => readOnValue(reader, dictionary) === value);
  return (
    hasFieldFlag(field, 'edit') || readFieldOptions(reader, field).some((option) => option.value === value)
  );
}

function writeValueEntries({ reader }: DocumentEditor, field: FieldNode, value: string): void {
  if (isToggleField(field)) {
    updateEntries(field, { V: value || OFF_STATE });
    return;
  }
  // Viewers prefer the rich text value /RV to /V. Acrobat separates lines with carriage returns.
  updateEntries(field, { V: createTextString(value.replace(/\n/g, '\r')), RV: null });
  if (field.dictionary.has(toName('I'))) {
    const optionIndex = readFieldOptions(reader, field).findIndex((option) => option.value === value);
    updateEntries(field, { I: optionIndex < 0 ? null : [optionIndex] });
  }
}

/** Returns why `field` cannot take `value`, or null when it can. */
export async function findValueProblem(
  editor: DocumentEditor,
  field: FieldNode,
  value: string,
): Promise<ValueProblem | null> {
  if (!isValidOption(editor, field, value)) return { code: 'invalidOption' };
  if (isToggleField(field)) return null;
  const maxLength = field.kind === 'text' ? readMaxLength(editor.reader, field) : null;
  if (maxLength !== null && value.length > maxLength) return { code: 'textDoesNotFit' };
  const plan = await planTextAppearances(editor, field, getDisplayedText(editor, field, value));
  return Array.isArray(plan) ? null : plan;
}

/** Sets the value and the appearances of `field`. `findValueProblem` must have accepted `value`. */
export async function fillField(editor: DocumentEditor, field: FieldNode, value: string): Promise<void> {
  await writeAppearances(editor, field, value);
  writeValueEntries(editor, field, value);
}

/** Redraws the present value. One that our fonts cannot draw or fit keeps its existing appearance. */
export async function refreshAppearances(editor: DocumentEditor, field: FieldNode): Promise<void> {
  await writeAppearances(editor, field, readFieldValue(editor.reader, field));
}

export function setFieldReadOnly(field: FieldNode): void {
  if (!hasFieldFlag(field, 'readOnly')) updateEntries(field, { Ff: field.flags | FIELD_FLAGS.readOnly });
}
