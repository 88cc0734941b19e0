import type { FieldNode, WidgetNode } from '@/core/pdf/form/field-tree';
import { hasArea, readRect } from '@/core/pdf/pdf-rect';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

/** Operators that save, restore, transform or clip, with their operands. */
const NON_PAINTING_TOKEN = /^(?:[qQWn]|cm|re|BMC|EMC|\/\w+|[-+.\d]*)$/;

function isWidgetBlank(reader: ObjectReader, { dictionary, pageIndex }: WidgetNode): boolean {
  const rect = readRect(reader, dictionary, 'Rect');
  if (pageIndex === null || (rect !== null && !hasArea(rect))) return true;
  const characteristics = reader.getDictionary(dictionary, 'MK');
  if (['BG', 'BC'].some((key) => reader.getArray(characteristics, key).length > 0)) return false;
  const appearances = reader.getDictionary(dictionary, 'AP');
  if (!reader.get(dictionary, 'AP')) return true;
  const normalAppearance = reader.getStream(appearances, 'N');
  if (!normalAppearance || appearances?.keys().length !== 1) return false;
  const content = decodeLatin1(reader.decodeStream(normalAppearance)).replace(/%[^\r\n]*/g, '');
  return content.split(/\s+/).every((token) => NON_PAINTING_TOKEN.test(token));
}

/** Whether a field leaves the page content below it visible and adds nothing to it. */
export function isFieldBlank(reader: ObjectReader, { widgets }: FieldNode): boolean {
  return widgets.every((widget) => isWidgetBlank(reader, widget));
}
