import { format } from 'date-fns/format';

import { findValueProblem, type ValueChange } from '@/core/pdf/filling/field-filling';
import { readMaxLength } from '@/core/pdf/form/form-fields';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import { type DateFormat, DEFAULT_DATE_FORMAT } from './date-format';
import { createFieldError } from './field-error';
import type { ManifestField } from './manifest.schema';

const COMPACT_DATE_FORMAT: DateFormat = 'yyyyMMdd';
/** September 30 is the longest date in every format. */
const LONGEST_DATE = new Date(2000, 8, 30);

/** Returns the text of each Date signed field. One whose `/MaxLen` is too small for its format gets digits only. */
export function listSigningDates(
  { reader, fields }: DocumentEditor,
  manifestFields: readonly ManifestField[],
  signingTime: Date,
): ValueChange[] {
  const dateFields = manifestFields.filter(({ type }) => type === 'date');
  const formatsByName = new Map(
    dateFields.map(({ name, dateFormat }) => [name, dateFormat ?? DEFAULT_DATE_FORMAT]),
  );
  return fields.flatMap((field) => {
    const dateFormat = formatsByName.get(field.name);
    if (!dateFormat) return [];
    const text = format(signingTime, dateFormat);
    const isTooLong = text.length > (readMaxLength(reader, field) ?? Infinity);
    return { field, value: isTooLong ? format(signingTime, COMPACT_DATE_FORMAT) : text };
  });
}

/** A signer cannot shorten a date, so a field too small for one would leave the package impossible to sign. */
export async function assertSigningDatesFit(
  editor: DocumentEditor,
  manifestFields: readonly ManifestField[],
): Promise<void> {
  for (const { field, value } of listSigningDates(editor, manifestFields, LONGEST_DATE)) {
    const problem = await findValueProblem(editor, field, value);
    if (problem) throw createFieldError(editor, { ...problem, fieldName: field.name });
  }
}
