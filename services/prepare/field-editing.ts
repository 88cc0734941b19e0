import { type DateFormat, DATE_FORMATS, DEFAULT_DATE_FORMAT } from '@/core/package/date-format';
import type { DraftLayout } from '@/services/packages/draft-layout';
import type { FieldRecord } from '@/types/package-content.type';

export function addFields(layout: DraftLayout, fields: readonly FieldRecord[]): DraftLayout {
  return fields.length === 0 ? layout : { ...layout, fields: [...layout.fields, ...fields] };
}

export function removeField(layout: DraftLayout, fieldName: string): DraftLayout {
  return { ...layout, fields: layout.fields.filter(({ name }) => name !== fieldName) };
}

/** Other fields keep their identity, so that their views are not rendered again. */
export function updateField(
  layout: DraftLayout,
  fieldName: string,
  update: (field: FieldRecord) => FieldRecord,
): DraftLayout {
  return {
    ...layout,
    fields: layout.fields.map((field) => (field.name === fieldName ? update(field) : field)),
  };
}

/** Government forms name the format in the label, as in "Date (YYYYMMDD)". */
function suggestDateFormat({ label, maxLength }: FieldRecord): DateFormat {
  const fittingFormats = DATE_FORMATS.filter((format) => format.length <= (maxLength ?? Infinity));
  const namedFormat = fittingFormats.find((format) => label.toLowerCase().includes(format.toLowerCase()));
  return namedFormat ?? fittingFormats[0] ?? DEFAULT_DATE_FORMAT;
}

/** Turns a form's own text field into a Date signed field, or back. */
export function withDateSigned(field: FieldRecord, isDateSigned: boolean): FieldRecord {
  return isDateSigned
    ? { ...field, type: 'date', dateFormat: suggestDateFormat(field) }
    : { ...field, type: 'text', dateFormat: undefined };
}

/** Returns the pages whose fields differ between two layouts. */
export function findChangedPageIndexes(first: DraftLayout, second: DraftLayout): number[] {
  const firstFields = new Set(first.fields);
  const secondFields = new Set(second.fields);
  const pageIndexes = [...first.fields, ...second.fields]
    .filter((field) => firstFields.has(field) !== secondFields.has(field))
    .flatMap(({ widgets }) => widgets.map(({ pageIndex }) => pageIndex));
  return [...new Set(pageIndexes)];
}
