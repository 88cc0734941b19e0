import { readFieldLabel } from '@/core/pdf/form/field-label';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import { PackageError } from './package-error';
import type { FieldProblem } from './package.type';

export function getFieldLabel({ reader, fields }: DocumentEditor, fieldName: string): string {
  const field = fields.find(({ name }) => name === fieldName);
  return field ? readFieldLabel(reader, field) : fieldName;
}

/** Its `details` hold `fieldName`, `fieldLabel` and, for unsupported characters, `characters`. */
export function createFieldError(
  editor: DocumentEditor,
  {
    code,
    ...details
  }: FieldProblem | { code: 'fieldNotEditable' | 'requiredFieldUnfillable'; fieldName: string },
): PackageError {
  return new PackageError(code, `Field "${details.fieldName}" was refused: ${code}`, {
    details: { ...details, fieldLabel: getFieldLabel(editor, details.fieldName) },
  });
}
