import { format } from 'date-fns/format';

import { foldText } from '@/core/fold-text';
import { DEFAULT_DATE_FORMAT } from '@/core/package/date-format';
import type { FieldType } from '@/core/package/manifest.schema';
import type { FormWidget, PdfRect } from '@/core/pdf/document.type';
import { sortInReadingOrder } from '@/core/pdf/page-geometry';
import type { FieldRecord, PackageContent } from '@/types/package-content.type';
import type { MarkType } from '@/types/signature-appearance.type';

export interface FieldStep {
  /** From 1. */
  position: number;
  count: number;
  previousField: FieldRecord | undefined;
  nextField: FieldRecord | undefined;
}

export function isMarkType(type: FieldType): type is MarkType {
  return type === 'signature' || type === 'initials';
}

/** A form can flag an unassigned field as required, but no particular signer has to fill it. */
export function isRequiredField({ required, signerId }: FieldRecord): boolean {
  return required && signerId !== null;
}

/** Date signed fields are excluded, since signing fills them. */
export function isFillableField(field: FieldRecord, signerId: string): boolean {
  if (field.isLocked || field.type === 'date' || field.widgets.length === 0) return false;
  return field.signerId === null ? !isMarkType(field.type) : field.signerId === signerId;
}

/** Returns the signer's own fields in reading order, followed by the unassigned ones in reading order. */
export function listFillableFields(
  { fields, pages }: Pick<PackageContent, 'fields' | 'pages'>,
  signerId: string,
): FieldRecord[] {
  const fillableFields = fields.filter((field) => isFillableField(field, signerId));
  const sortedFields = sortInReadingOrder(pages, fillableFields, ({ widgets }) => widgets[0]);
  return [
    ...sortedFields.filter((field) => field.signerId !== null),
    ...sortedFields.filter((field) => field.signerId === null),
  ];
}

/** Own and unassigned fields are separate sequences. The last unassigned field leads back to the first own one. */
export function getFieldStep(fillableFields: readonly FieldRecord[], field: FieldRecord): FieldStep {
  const sequence = fillableFields.filter(({ signerId }) => signerId === field.signerId);
  const index = sequence.indexOf(field);
  return {
    position: index + 1,
    count: sequence.length,
    previousField: sequence[index - 1],
    nextField: sequence[index + 1] ?? (field.signerId === null ? fillableFields[0] : undefined),
  };
}

/** Returns what to zoom to: `widget`, or for a group of choices all of its buttons on that page. */
export function getFocusRect({ widgets }: FieldRecord, widget: FormWidget): PdfRect {
  if (widget.onValue === null) return widget.rect;
  const rects = widgets.filter(({ pageIndex }) => pageIndex === widget.pageIndex).map(({ rect }) => rect);
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

/** Returns the fields whose label contains every word of `query`. */
export function searchFields(fields: readonly FieldRecord[], query: string): FieldRecord[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return fields.filter(({ label }) => words.every((word) => foldText(label).includes(word)));
}

export function formatDateSigned(
  { dateFormat = DEFAULT_DATE_FORMAT }: FieldRecord,
  signingTime: Date,
): string {
  return format(signingTime, dateFormat);
}
