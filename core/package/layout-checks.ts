import type { FormFieldKind } from '@/core/pdf/document.type';
import type { ValueChange } from '@/core/pdf/filling/field-filling';
import { readFormFields } from '@/core/pdf/form/form-fields';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import { readPermission } from './document-info';
import { readSnapshot } from './document-snapshot';
import { createFieldError, getFieldLabel } from './field-error';
import { findLockConflicts } from './lock-order';
import type { FieldType, Manifest } from './manifest.schema';
import { readManifest } from './package-entries';
import { PackageError } from './package-error';
import type { LayoutField } from './package.type';
import { coversSignedContent } from './signature-coverage';
import { findNextSigner } from './signer-progress';

const KINDS_BY_FIELD_TYPE: Record<FieldType, readonly FormFieldKind[]> = {
  signature: ['signature', 'pushButton'],
  initials: ['signature', 'pushButton'],
  date: ['text'],
  text: ['text'],
  checkbox: ['checkbox'],
  radio: ['radio', 'checkbox'],
  dropdown: ['dropdown'],
};

/** Throws unless the document can start a package that adds `newFields`. */
export function assertCanPrepare(
  { file, reader, fields }: DocumentEditor,
  newFields: readonly LayoutField[],
): void {
  const previousManifest = readManifest(reader);
  if (previousManifest && findNextSigner(previousManifest, reader, fields)) {
    throw new PackageError('packageInProgress', `Package ${previousManifest.packageId} has a pending signer`);
  }
  const { permission, canAddSignatureFields } = readPermission(file, fields);
  if (permission === 'readOnly')
    throw new PackageError('signingNotPermitted', 'The document permits no changes');
  const forbiddenField = newFields.find(({ type }) => type !== 'signature' || !canAddSignatureFields);
  if (permission === 'fillAndSign' && forbiddenField) {
    throw new PackageError('signingNotPermitted', `The document permits no new ${forbiddenField.type} field`);
  }
}

/** Throws when a new field of a signed document would, once it is signed, make the document read as modified. */
export function assertSignedContentVisible({ reader }: DocumentEditor, fields: readonly LayoutField[]): void {
  const document = readSnapshot(reader);
  for (const { name, label, placement } of fields) {
    if (placement && coversSignedContent(document, [placement])) {
      throw new PackageError('fieldCoversContent', `Field "${name}" covers signed content`, {
        details: { fieldName: name, fieldLabel: label },
      });
    }
  }
}

/** Throws unless the sender can make `senderChanges`, and each signer can fill their fields in turn. */
export function assertFieldsFillable(
  editor: DocumentEditor,
  manifest: Manifest,
  senderChanges: readonly ValueChange[],
): void {
  const checkedNames = new Set(
    [...manifest.fields, ...senderChanges.map(({ field }) => field)].map(({ name }) => name),
  );
  // The other signature fields are needed for the locks that they carry.
  const relevantFields = editor.fields.filter(
    ({ name, kind }) => checkedNames.has(name) || kind === 'signature',
  );
  const formFieldsByName = new Map(
    readFormFields(editor.reader, relevantFields).map((field) => [field.name, field]),
  );
  const getEditableField = (fieldName: string) => {
    const formField = formFieldsByName.get(fieldName);
    if (!formField || formField.isLocked)
      throw createFieldError(editor, { code: 'fieldNotEditable', fieldName });
    return formField;
  };

  for (const { field } of senderChanges) getEditableField(field.name);
  const assignedFields = manifest.fields.map(({ name, type, signerId }) => {
    const { kind, lockedFieldNames } = getEditableField(name);
    if (!KINDS_BY_FIELD_TYPE[type].includes(kind))
      throw new RangeError(`The ${kind} field "${name}" cannot have type ${type}`);
    return { name, signerId, lockedFieldNames };
  });

  const [conflict] = findLockConflicts(manifest.signers, assignedFields);
  if (!conflict) return;
  const { signatureFieldName, lockedFieldName } = conflict;
  throw new PackageError(
    'lockConflict',
    `"${signatureFieldName}" locks "${lockedFieldName}" before it is filled`,
    {
      details: {
        signatureLabel: getFieldLabel(editor, signatureFieldName),
        fieldName: lockedFieldName,
        fieldLabel: getFieldLabel(editor, lockedFieldName),
      },
    },
  );
}
