import { stringToUint8Array } from 'uint8array-extras';

import { readRestrictions } from '@/core/pdf/form/field-locks';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { isToggleField, readFieldValue } from '@/core/pdf/form/field-value';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { convertToDataValue } from '@/core/pdf/xfa/data-value';
import { replaceDataValues } from '@/core/pdf/xfa/datasets';
import type { XfaTemplate } from '@/core/pdf/xfa/template-bindings';
import { readPacketXml, readXfaPackets } from '@/core/pdf/xfa/xfa-packets';

import type { ValueChange } from './field-filling';

function findDataPath(template: XfaTemplate, field: FieldNode): string | undefined {
  const binding = template.getBinding(field.qualifiedName);
  return binding.kind === 'bound' ? binding.dataPath : undefined;
}

/** Extends `changes` to the text fields that share their data nodes, such as a name repeated on each page. */
export function includeRepeatedFields(
  editor: DocumentEditor,
  changes: ValueChange[],
  editableFields: readonly FieldNode[],
): ValueChange[] {
  const textChanges = changes.filter(({ field }) => field.kind === 'text');
  const template = textChanges.length > 0 ? editor.getXfaTemplate() : null;
  if (!template) return changes;
  const valuesByPath = new Map(textChanges.map(({ field, value }) => [findDataPath(template, field), value]));
  valuesByPath.delete(undefined);
  const changedFields = new Set(textChanges.map(({ field }) => field));
  const repeatedChanges = editableFields
    .filter((field) => field.kind === 'text' && !changedFields.has(field))
    .flatMap((field) => {
      const value = valuesByPath.get(findDataPath(template, field));
      return value === undefined ? [] : { field, value };
    });
  return [...changes, ...repeatedChanges];
}

/** Writing one of these nodes would change what Acrobat shows in a field that a signature locks. */
function listLockedDataPaths({ reader, fields }: DocumentEditor, template: XfaTemplate): string[] {
  return fields
    .filter(readRestrictions(reader, fields).isFieldLocked)
    .filter((field) => !isToggleField(field) || readFieldValue(reader, field) !== '')
    .flatMap((field) => findDataPath(template, field) ?? []);
}

/** Checkboxes that exclude each other share a data node, which the checked one sets. */
function mapDataValues(
  editor: DocumentEditor,
  template: XfaTemplate,
  changes: readonly ValueChange[],
): Map<string, string> {
  const valuesByPath = new Map<string, string>();
  for (const { field, value } of changes) {
    const binding = template.getBinding(field.qualifiedName);
    if (binding.kind !== 'bound' || (value === '' && valuesByPath.has(binding.dataPath))) continue;
    valuesByPath.set(binding.dataPath, convertToDataValue(editor.reader, field, binding.node, value));
  }
  for (const dataPath of listLockedDataPaths(editor, template)) valuesByPath.delete(dataPath);
  return valuesByPath;
}

/** Acrobat shows a static XFA form's `datasets` packet instead of its AcroForm values. */
export function writeXfaData(editor: DocumentEditor, changes: readonly ValueChange[]): void {
  const { reader, context } = editor;
  const packet = readXfaPackets(reader).get('datasets');
  const template = packet && changes.length > 0 ? editor.getXfaTemplate() : null;
  if (!packet || !template) return;
  const valuesByPath = mapDataValues(editor, template, changes);
  if (valuesByPath.size === 0) return;
  const datasetsXml = replaceDataValues(readPacketXml(reader, packet), template.rootName, valuesByPath);
  if (datasetsXml !== null) context.assign(packet.reference, context.stream(stringToUint8Array(datasetsXml)));
}
