import type { VectorMark } from '@/core/pdf/document.type';
import type { SigningRequest } from '@/services/packages/sign-package';
import type { FieldRecord, SignatureMethod } from '@/types/package-content.type';
import type { MarkType, SignatureAppearance } from '@/types/signature-appearance.type';

import { isMarkType, isRequiredField } from './signing-fields';

export interface AppliedMark {
  mark: VectorMark;
  method: SignatureMethod;
}

/** A signer's entries, by field name. A field without an entry keeps the document's value. */
export interface SigningDraft {
  values: ReadonlyMap<string, string>;
  marks: ReadonlyMap<string, AppliedMark>;
}

export const EMPTY_DRAFT: SigningDraft = { values: new Map(), marks: new Map() };

export function getFieldValue({ values }: SigningDraft, field: FieldRecord): string {
  return values.get(field.name) ?? field.value;
}

export function isFieldFilled(draft: SigningDraft, field: FieldRecord): boolean {
  return isMarkType(field.type) ? draft.marks.has(field.name) : getFieldValue(draft, field).trim() !== '';
}

export function findEmptyRequiredFields(draft: SigningDraft, fields: readonly FieldRecord[]): FieldRecord[] {
  return fields.filter((field) => isRequiredField(field) && !isFieldFilled(draft, field));
}

/** Returns the signer's first empty field, optional or not: starting later would skip fields that signing locks. */
export function findInitialField(
  draft: SigningDraft,
  fields: readonly FieldRecord[],
): FieldRecord | undefined {
  return fields.find((field) => field.signerId !== null && !isFieldFilled(draft, field)) ?? fields[0];
}

/** Returns the fraction of required fields that are filled, from 0 to 1. */
export function getDraftProgress(draft: SigningDraft, fields: readonly FieldRecord[]): number {
  const requiredCount = fields.filter(isRequiredField).length;
  return requiredCount === 0 ? 1 : 1 - findEmptyRequiredFields(draft, fields).length / requiredCount;
}

export function withValue(draft: SigningDraft, field: FieldRecord, value: string): SigningDraft {
  const values = new Map(draft.values);
  if (value === field.value) values.delete(field.name);
  else values.set(field.name, value);
  return { ...draft, values };
}

/** A null `appliedMark` clears the fields. */
export function withMark(
  draft: SigningDraft,
  fields: readonly FieldRecord[],
  appliedMark: AppliedMark | null,
): SigningDraft {
  const marks = new Map(draft.marks);
  for (const { name } of fields) {
    if (appliedMark) marks.set(name, appliedMark);
    else marks.delete(name);
  }
  return { ...draft, marks };
}

export function findAppliedMark(
  { marks }: SigningDraft,
  fields: readonly FieldRecord[],
  markType: MarkType,
): AppliedMark | undefined {
  const markedField = fields.find(({ name, type }) => type === markType && marks.has(name));
  return markedField && marks.get(markedField.name);
}

/** Returns what tap-to-sign applies: the saved appearance, or else a mark already made for this document. */
export function findReusableMark(
  draft: SigningDraft,
  fields: readonly FieldRecord[],
  appearance: SignatureAppearance,
  markType: MarkType,
): AppliedMark | undefined {
  const handwriting = appearance[markType];
  return handwriting ? { mark: handwriting.mark, method: 'tap' } : findAppliedMark(draft, fields, markType);
}

/** Fills the empty required signature and initials fields. An optional one remains the signer's own choice. */
export function withSavedAppearance(
  draft: SigningDraft,
  fields: readonly FieldRecord[],
  appearance: SignatureAppearance,
): SigningDraft {
  const marks = new Map(draft.marks);
  for (const { name, type } of findEmptyRequiredFields(draft, fields)) {
    const handwriting = isMarkType(type) && appearance[type];
    if (handwriting) marks.set(name, { mark: handwriting.mark, method: 'tap' });
  }
  return { ...draft, marks };
}

/** Omits entries for fields outside `fields`, which Prepare can delete or reassign after a draft is stored. */
export function getSigningEntries(
  draft: SigningDraft,
  fields: readonly FieldRecord[],
): Pick<SigningRequest, 'marks' | 'method' | 'values'> {
  const typesByName = new Map(fields.map(({ name, type }) => [name, type]));
  const marks = [...draft.marks].filter(([name]) => typesByName.has(name));
  const isDrawn = marks.some(
    ([name, { method }]) => typesByName.get(name) === 'signature' && method === 'drawn',
  );
  return {
    values: Object.fromEntries([...draft.values].filter(([name]) => typesByName.has(name))),
    marks: Object.fromEntries(marks.map(([name, { mark }]) => [name, mark])),
    method: isDrawn ? 'drawn' : 'tap',
  };
}
