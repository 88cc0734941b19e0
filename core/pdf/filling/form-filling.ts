import { stringToUint8Array } from 'uint8array-extras';

import { type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { convertToDataValue } from '@/core/pdf/xfa/data-value';
import { replaceDataValues } from '@/core/pdf/xfa/datasets';
import type { XfaTemplate } from '@/core/pdf/xfa/template-bindings';
import { readPacketXml, readXfaPackets, readXfaTemplate } from '@/core/pdf/xfa/xfa-packets';

import { fillField, findValueProblem, isValueField, type ValueProblem } from './field-filling';
import { normalizeText } from './normalize-text';

export interface ValueChange {
  field: FieldNode;
  value: string;
}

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

/** Fields can share a data node, as checkboxes that exclude each other do. A filled one then sets it. */
function mapDataValues(
  { reader }: DocumentEditor,
  template: XfaTemplate,
  changes: readonly ValueChange[],
): Map<string, string> {
  const valuesByPath = new Map<string, string>();
  for (const { field, value } of changes) {
    const binding = template.getBinding(field.qualifiedName);
    if (binding.kind !== 'bound' || (value === '' && valuesByPath.has(binding.dataPath))) continue;
    valuesByPath.set(binding.dataPath, convertToDataValue(reader, field, binding.node, value));
  }
  return valuesByPath;
}

/** Acrobat shows a static XFA form's `datasets` packet instead of its AcroForm values. */
function writeXfaData(editor: DocumentEditor, changes: readonly ValueChange[]): void {
  const { reader, context } = editor;
  const packet = readXfaPackets(reader).get('datasets');
  const template = packet && changes.length > 0 ? readXfaTemplate(reader) : null;
  if (!packet || !template) return;
  const valuesByPath = mapDataValues(editor, template, changes);
  if (valuesByPath.size === 0) return;
  const datasetsXml = replaceDataValues(readPacketXml(reader, packet), template.rootName, valuesByPath);
  if (datasetsXml !== null) context.assign(packet.reference, context.stream(stringToUint8Array(datasetsXml)));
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
