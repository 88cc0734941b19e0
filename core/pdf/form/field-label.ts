import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { FieldNode } from './field-tree';

/** `form1[0].Page1[0].lastName_2[0]` becomes `Last Name 2`. */
function formatFieldName(qualifiedName: string): string {
  const partialNames = qualifiedName.replace(/\[\d+\]/g, '').split('.');
  const lastWordIndex = partialNames.map((partialName) => /\D/.test(partialName)).lastIndexOf(true);
  const words = partialNames
    .slice(Math.max(0, lastWordIndex))
    .join(' ')
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[\s_#\\]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns `/TU`, or else a readable form of the field's name. */
export function readFieldLabel(reader: ObjectReader, field: FieldNode): string {
  const tooltip =
    reader.getText(field.dictionary, 'TU') ?? reader.getText(field.widgets[0]?.dictionary, 'TU');
  const label = (tooltip ?? '').replace(/[\s\0]+/g, ' ').trim();
  return label || formatFieldName(field.qualifiedName) || field.name;
}
