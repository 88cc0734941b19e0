import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { FieldNode } from '@/core/pdf/form/field-tree';
import { readFieldOptions } from '@/core/pdf/form/field-value';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { TemplateNode } from './template-tree';
import { listChildElements, parseXml } from './xml';

const DISPLAY_DATE_PICTURE = /<format\s*>\s*<picture\s*>date\{([^}]*)\}/;
const STORAGE_DATE_PICTURE = /<bind(?:\s[^>]*)?>\s*<picture\s*>date\{([^}]*)\}/;
const CANONICAL_DATE_PICTURE = 'YYYY-MM-DD';
const SUPPORTED_DATE_PICTURE = /^(?:YYYY(?!Y)|M{1,4}(?!M)|D{1,2}(?!D)|[-/., ])+$/;
const MIN_FOUR_DIGIT_YEAR = 1000;

/** Returns a checkbox's on and off values. */
function readItems(node: TemplateNode): string[] {
  const start = node.innerXml.indexOf('<items');
  const end = node.innerXml.indexOf('</items', start);
  const itemsElement =
    start < 0 ? null : parseXml(`${node.innerXml.slice(start, end)}</items>`)?.documentElement;
  return itemsElement ? listChildElements(itemsElement).map((item) => item.textContent ?? '') : ['1', '0'];
}

function convertToDatePattern(picture: string): string {
  return picture.replace(/Y/g, 'y').replace(/D/g, 'd');
}

/** Text that is not a date in the field's display format is stored as typed, and displayed as typed. */
function convertToStoredDate(node: TemplateNode, text: string): string {
  const displayPicture = DISPLAY_DATE_PICTURE.exec(node.innerXml)?.[1] ?? '';
  const storagePicture = STORAGE_DATE_PICTURE.exec(node.innerXml)?.[1] ?? CANONICAL_DATE_PICTURE;
  if (![displayPicture, storagePicture].every((picture) => SUPPORTED_DATE_PICTURE.test(picture))) return text;
  const date = parse(text, convertToDatePattern(displayPicture), new Date(MIN_FOUR_DIGIT_YEAR - 1, 0));
  return date.getFullYear() >= MIN_FOUR_DIGIT_YEAR
    ? format(date, convertToDatePattern(storagePicture))
    : text;
}

/** Returns the text that the data node of `field` holds when the field has `value`. */
export function convertToDataValue(
  reader: ObjectReader,
  field: FieldNode,
  node: TemplateNode,
  value: string,
): string {
  if (field.kind === 'text') return convertToStoredDate(node, value);
  if (node.tagName === 'exclGroup') {
    const options = readFieldOptions(reader, { ...field, kind: 'radio' });
    return options.find((option) => option.value === value)?.label ?? value;
  }
  if (field.kind === 'dropdown') return value;
  const [onValue = value, offValue = ''] = readItems(node);
  return value === '' ? offValue : onValue;
}
