import { isFieldBlank } from '@/core/package/diff/blank-field';
import type { Manifest } from '@/core/package/manifest.schema';
import type { FieldChange } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';

import type { RevisionStep } from './revision-step.type';

/** Describes the permitted changes of `step`. `manifest` is that of the package to which it belongs. */
export function describeFieldChanges(step: RevisionStep, manifest: Manifest | undefined): FieldChange[] {
  const { earlier, later, fieldEdits } = step;
  const manifestFields = new Map(manifest?.fields.map((field) => [field.name, field]));
  const signatureFields = step.addedSignatures.map(({ field }) => field);
  const authorIds = signatureFields.flatMap(({ name }) => manifestFields.get(name)?.signerId ?? []);

  const createChange = (
    field: FieldNode,
    kind: FieldChange['kind'],
    oldValue = '',
    newValue = '',
  ): FieldChange => ({
    fieldName: field.name,
    fieldLabel: manifestFields.get(field.name)?.label || readFieldLabel(later.revision, field),
    kind,
    oldValue,
    newValue,
  });

  const editChanges = fieldEdits.flatMap(({ earlierField, laterField: field, isContentChanged }) => {
    if (!isContentChanged || signatureFields.includes(field)) return [];
    const oldValue = readFieldValue(earlier.revision, earlierField);
    const newValue = readFieldValue(later.revision, field);
    if (oldValue !== newValue) return createChange(field, 'filled', oldValue, newValue);
    const belongsToAuthor = authorIds.some(
      (authorId) => authorId === manifestFields.get(field.name)?.signerId,
    );
    if (!belongsToAuthor) return createChange(field, 'appearanceChanged', oldValue, newValue);
    // A signer redraws all of their fields. Only a push button that gains a mark is worth listing.
    const hasMark = field.kind === 'pushButton' && !isFieldBlank(later.revision, field);
    return hasMark ? createChange(field, 'signed') : [];
  });
  return editChanges.concat(signatureFields.map((field) => createChange(field, 'signed')));
}
