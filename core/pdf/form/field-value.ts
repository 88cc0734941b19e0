import type { PDFDict } from 'pdf-lib';

import type { FieldOption } from '@/core/pdf/document.type';
import { findAttributeOwner } from '@/core/pdf/pages/page-tree';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import { getNameText } from '@/core/pdf/reader/pdf-name';

import type { FieldNode } from './field-tree';

export const OFF_STATE = 'Off';
/** ISO 32000-2 section 12.7.5.2.3. */
const DEFAULT_ON_STATE = 'Yes';

export function isToggleField({ kind }: FieldNode): boolean {
  return kind === 'checkbox' || kind === 'radio';
}

/** Returns the appearance state that turns a checkbox or radio button on, which is then the field's value. */
export function readOnValue(reader: ObjectReader, widget: PDFDict): string {
  const appearances = reader.getDictionary(widget, 'AP');
  const states = reader.getDictionary(appearances, 'N') ?? reader.getDictionary(appearances, 'D');
  const stateNames = states?.keys().map(getNameText) ?? [];
  return stateNames.find((state) => state !== OFF_STATE) ?? DEFAULT_ON_STATE;
}

/** Returns the text, the on-state or the first selected option. Line breaks become `\n`. */
export function readFieldValue(reader: ObjectReader, field: FieldNode): string {
  if (field.kind === 'signature' || field.kind === 'pushButton') return '';
  const [firstValue] = reader.resolveList(reader.get(findAttributeOwner(field, 'V'), 'V'));
  const value = reader.resolveText(firstValue) ?? '';
  if (isToggleField(field)) return value === OFF_STATE ? '' : value;
  return value.replace(/\r\n?/g, '\n');
}

export function readFieldOptions(reader: ObjectReader, field: FieldNode): FieldOption[] {
  if (field.kind !== 'dropdown' && field.kind !== 'radio') return [];
  const declaredOptions = reader.getArray(findAttributeOwner(field, 'Opt'), 'Opt').map((option) => {
    const [value = '', label = value] = reader.resolveList(option).map((text) => reader.resolveText(text));
    return { value, label };
  });
  if (field.kind === 'dropdown') return declaredOptions;

  const labelsByValue = new Map<string, string>();
  field.widgets.forEach(({ dictionary }, index) => {
    const value = readOnValue(reader, dictionary);
    labelsByValue.set(value, declaredOptions[index]?.label ?? value);
  });
  return [...labelsByValue].map(([value, label]) => ({ value, label }));
}
