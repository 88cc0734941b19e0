import { readRestrictions } from '@/core/pdf/form/field-locks';
import { FIELD_FLAGS, type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';
import { readFormFields } from '@/core/pdf/form/form-fields';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { updateEntries } from '@/core/pdf/writer/object-editing';

import { DATE_FORMATS } from './date-format';
import { findLockConflicts } from './lock-order';
import type { LayoutField, PrepareRequest } from './package.type';

function listEmptyReadOnlyFields({ reader, fields }: DocumentEditor): FieldNode[] {
  const { isFieldLocked } = readRestrictions(reader, fields);
  return fields.filter(
    (field) =>
      field.kind === 'text' &&
      hasFieldFlag(field, 'readOnly') &&
      !isFieldLocked(field) &&
      readFieldValue(reader, field) === '',
  );
}

/** A signer may skip an optional signature field, unless it is their only one. */
function listMandatorySignatures(fields: readonly LayoutField[]): LayoutField[] {
  const signatures = fields.filter(({ type, signerId }) => type === 'signature' && signerId !== null);
  return signatures.filter(
    (field) =>
      field.required || signatures.every((other) => other === field || other.signerId !== field.signerId),
  );
}

/**
 * Some XFA forms have a read-only date beside a signature, which only a script fills. Clears the ReadOnly flag
 * of each, and returns `request.fields` with it as a Date signed field of that signature's signer.
 */
export function assignScriptedDates(editor: DocumentEditor, request: PrepareRequest): LayoutField[] {
  const candidates = listEmptyReadOnlyFields(editor);
  const template = candidates.length > 0 ? editor.getXfaTemplate() : null;
  if (!template) return request.fields;

  const formFields = new Map(
    readFormFields(editor.reader, editor.fields).map((field) => [field.name, field]),
  );
  const hasLockConflict = (fields: readonly LayoutField[]) =>
    findLockConflicts(
      request.signers,
      fields.map((field) => ({
        ...field,
        lockedFieldNames: formFields.get(field.name)?.lockedFieldNames ?? [],
      })),
    ).length > 0;

  let { fields } = request;
  for (const signature of listMandatorySignatures(fields)) {
    const script = template.getDateScript(signature.name);
    if (!script) continue;
    const [target, otherTarget] = candidates.filter(({ name }) => name.endsWith(`.${script.targetName}[0]`));
    const formField = target && formFields.get(target.name);
    if (!formField || otherTarget || !hasFieldFlag(target, 'readOnly')) continue;

    const { name, label } = formField;
    const dateFormat = DATE_FORMATS.find((format) => format.toLowerCase() === script.picture);
    const fieldsWithDate = fields
      .filter((field) => field.name !== name)
      .concat({ ...signature, name, label, type: 'date', dateFormat });
    if (hasLockConflict(fieldsWithDate)) continue;
    fields = fieldsWithDate;
    target.flags &= ~FIELD_FLAGS.readOnly;
    updateEntries(target, { Ff: target.flags });
  }
  return fields;
}
