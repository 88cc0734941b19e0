import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { DraftLayout } from '@/services/packages/draft-layout';
import type { FieldRecord } from '@/types/package-content.type';

import { updateField, withDateSigned } from './field-editing';

/** Whether `field` is one of the form's own that can still be filled. */
export function isOpenFormField({ isNew, isLocked }: FieldRecord): boolean {
  return !isNew && !isLocked;
}

/** A Date signed field without a signer has no signing date, so it is a text field again. */
export function withSigner(field: FieldRecord, signerId: string | null): FieldRecord {
  if (field.type === 'signature') return { ...field, signerId, required: signerId !== null };
  if (field.type === 'date' && signerId === null) return withDateSigned({ ...field, signerId }, false);
  return { ...field, signerId };
}

/**
 * Returns the names of the fields that belong with `signatureField`. Later signatures often lock earlier
 * sections again, so a field belongs to the shortest `/Lock` list that names it. A section that is the
 * whole form says nothing about who fills it.
 */
function findSectionFieldNames(fields: readonly FieldRecord[], signatureField: FieldRecord): Set<string> {
  const sectionNames = new Set(signatureField.lockedFieldNames);
  const inputFields = fields.filter((field) => isOpenFormField(field) && field.type !== 'signature');

  for (const { lockedFieldNames } of fields) {
    if (lockedFieldNames.length >= signatureField.lockedFieldNames.length) continue;
    for (const name of lockedFieldNames) sectionNames.delete(name);
  }
  const inputNames = inputFields.map(({ name }) => name).filter((name) => sectionNames.has(name));
  return new Set(inputNames.length === inputFields.length ? [] : inputNames);
}

function assignMatchingFields(
  layout: DraftLayout,
  signerId: string | null,
  isMatch: (field: FieldRecord) => boolean,
): DraftLayout {
  if (!layout.fields.some(isMatch)) return layout;
  return {
    ...layout,
    fields: layout.fields.map((field) => (isMatch(field) ? withSigner(field, signerId) : field)),
  };
}

/** Assigning a signature field also assigns the fields of its section, except those of another signer. */
export function assignField(layout: DraftLayout, fieldName: string, signerId: string | null): DraftLayout {
  const targetField = layout.fields.find(({ name }) => name === fieldName);
  if (!targetField || targetField.isLocked || targetField.signerId === signerId) return layout;

  const sectionNames = findSectionFieldNames(layout.fields, targetField);
  return assignMatchingFields(
    layout,
    signerId,
    (field) =>
      field === targetField || (sectionNames.has(field.name) && field.signerId === targetField.signerId),
  );
}

/** Assigns a page's unassigned fields. Signature fields are left out: each is a deliberate choice. */
export function assignPageFields(layout: DraftLayout, pageIndex: number, signerId: string): DraftLayout {
  return assignMatchingFields(
    layout,
    signerId,
    (field) =>
      isOpenFormField(field) &&
      field.signerId === null &&
      field.type !== 'signature' &&
      field.widgets.some((widget) => widget.pageIndex === pageIndex),
  );
}

/** Whether a field of `type` that is dropped on `formField` should use it instead of covering it. */
export function canServeAs(formField: FieldRecord, type: PlaceableFieldType, signerId: string): boolean {
  const isAssignable = isOpenFormField(formField) && (formField.signerId ?? signerId) === signerId;
  const isCompatible = formField.type === type || (type === 'date' && formField.type === 'text');
  return isAssignable && isCompatible && !formField.isMultiline;
}

/** Assigns a form's own field for which `canServeAs` holds. */
export function assignFieldAs(
  layout: DraftLayout,
  fieldName: string,
  type: PlaceableFieldType,
  signerId: string,
): DraftLayout {
  const assignedLayout = assignField(layout, fieldName, signerId);
  return type === 'date'
    ? updateField(assignedLayout, fieldName, (field) => withDateSigned(field, true))
    : assignedLayout;
}

export function countSignerFields({ fields }: DraftLayout, signerId: string): number {
  return fields.filter((field) => field.signerId === signerId).length;
}
