import type { PDFDict } from 'pdf-lib';

import type { FormField, FormWidget } from '@/core/pdf/document.type';
import { findAttributeOwner } from '@/core/pdf/pages/page-tree';
import { hasArea, readRect } from '@/core/pdf/pdf-rect';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import { ANNOTATION_FLAGS } from './annotation-flags';
import { readFieldLabel } from './field-label';
import { isCoveredByLock, readPendingLock, readRestrictions } from './field-locks';
import { type FieldNode, hasFieldFlag } from './field-tree';
import { isToggleField, readFieldOptions, readFieldValue, readOnValue } from './field-value';

const INVISIBLE_ANNOTATION_FLAGS = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;

export function isHiddenAnnotation(reader: ObjectReader, annotation: PDFDict): boolean {
  return ((reader.getNumber(annotation, 'F') ?? 0) & INVISIBLE_ANNOTATION_FLAGS) !== 0;
}

export function readVisibleWidgets(reader: ObjectReader, field: FieldNode): FormWidget[] {
  return field.widgets.flatMap(({ dictionary, pageIndex }) => {
    const rect = readRect(reader, dictionary, 'Rect');
    if (pageIndex === null || isHiddenAnnotation(reader, dictionary) || !hasArea(rect)) return [];
    return [{ pageIndex, rect, onValue: isToggleField(field) ? readOnValue(reader, dictionary) : null }];
  });
}

export function readMaxLength(reader: ObjectReader, field: FieldNode): number | null {
  const maxLength = reader.getNumber(findAttributeOwner(field, 'MaxLen'), 'MaxLen') ?? 0;
  return Number.isSafeInteger(maxLength) && maxLength > 0 ? maxLength : null;
}

function readLockedFieldNames(
  reader: ObjectReader,
  signatureField: FieldNode,
  fields: readonly FieldNode[],
): string[] {
  const lock = readPendingLock(reader, signatureField);
  if (!lock) return [];
  return fields
    .filter((field) => field !== signatureField && isCoveredByLock(lock, field.qualifiedName))
    .map(({ name }) => name);
}

/** Describes the fields that a user can see: those of a known kind that have a visible widget. */
export function readFormFields(reader: ObjectReader, fields: readonly FieldNode[]): FormField[] {
  const { isFieldLocked } = readRestrictions(reader, fields);
  return fields.flatMap((field) => {
    const widgets = readVisibleWidgets(reader, field);
    if (!field.kind || widgets.length === 0) return [];
    return {
      name: field.name,
      kind: field.kind,
      label: readFieldLabel(reader, field),
      widgets,
      value: readFieldValue(reader, field),
      options: readFieldOptions(reader, field),
      isRequired: hasFieldFlag(field, 'required'),
      isLocked: hasFieldFlag(field, 'readOnly') || isFieldLocked(field),
      isMultiline: field.kind === 'text' && hasFieldFlag(field, 'multiline'),
      maxLength: readMaxLength(reader, field),
      lockedFieldNames: field.kind === 'signature' ? readLockedFieldNames(reader, field, fields) : [],
    };
  });
}
