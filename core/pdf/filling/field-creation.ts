import { writeMarkAppearances } from '@/core/pdf/appearance/signature-appearance';
import { formatNumbers } from '@/core/pdf/appearance/content-operators';
import { getUprightBox } from '@/core/pdf/appearance/widget-frame';
import type { PdfRect } from '@/core/pdf/document.type';
import { ANNOTATION_FLAGS } from '@/core/pdf/form/annotation-flags';
import { FIELD_FLAGS, type FieldNode } from '@/core/pdf/form/field-tree';
import { OFF_STATE } from '@/core/pdf/form/field-value';
import type { PageNode } from '@/core/pdf/pages/page-tree';
import { hasArea } from '@/core/pdf/pdf-rect';
import type { IndirectDictionary } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import {
  appendArrayElements,
  createTextString,
  findOrCreateChildDictionary,
  updateEntries,
} from '@/core/pdf/writer/object-editing';

import { isValueField, refreshAppearances } from './field-filling';

export interface FieldDefinition {
  name: string;
  kind: keyof typeof FIELD_TYPE_NAMES;
  label: string;
  isRequired: boolean;
  /** The field is multiline when it is tall enough. */
  canWrap: boolean;
  pageIndex: number;
  rect: PdfRect;
}

const FIELD_TYPE_NAMES = { text: 'Tx', checkbox: 'Btn', pushButton: 'Btn', signature: 'Sig' };
const DEFAULT_FONT_NAME = 'Helv';
/** In points, like the minimum height below. */
const FONT_SIZE = 11;
export const MIN_MULTILINE_HEIGHT = 36;
const CHECKBOX_BORDER_COLOR = [0.2];

function getFieldFlags({ kind, isRequired, canWrap, rect }: FieldDefinition, { geometry }: PageNode): number {
  if (kind === 'pushButton') return FIELD_FLAGS.pushButton;
  const height = getUprightBox(rect, geometry.rotation).height * geometry.userUnit;
  const isMultiline = canWrap && height > MIN_MULTILINE_HEIGHT;
  return (isRequired ? FIELD_FLAGS.required : 0) | (isMultiline ? FIELD_FLAGS.multiline : 0);
}

/** Registers a field merged with its widget. */
function registerField({ context }: DocumentEditor, definition: FieldDefinition, page: PageNode): FieldNode {
  const { name, kind, label, pageIndex, rect } = definition;
  const flags = getFieldFlags(definition, page);
  const defaultAppearance = `/${DEFAULT_FONT_NAME} ${formatNumbers(FONT_SIZE / page.geometry.userUnit)} Tf 0 g`;
  const dictionary = context.obj({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: FIELD_TYPE_NAMES[kind],
    T: createTextString(name),
    TU: createTextString(label),
    Ff: flags,
    F: ANNOTATION_FLAGS.print,
    P: page.reference,
    Rect: [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height],
    MK: { R: page.geometry.rotation, BC: kind === 'checkbox' ? CHECKBOX_BORDER_COLOR : undefined },
    DA: kind === 'text' ? createTextString(defaultAppearance) : undefined,
    V: kind === 'checkbox' ? OFF_STATE : undefined,
  });
  const reference = context.register(dictionary);
  const widgets = [{ reference, dictionary, pageIndex }];
  return { reference, dictionary, ancestors: [], name, qualifiedName: name, kind, flags, widgets };
}

/** Other viewers look up the font that `/DA` names in the form's `/DR`. */
async function addDefaultFont(editor: DocumentEditor, acroForm: IndirectDictionary): Promise<void> {
  const formFonts = findOrCreateChildDictionary(findOrCreateChildDictionary(acroForm, 'DR'), 'Font');
  if (formFonts.dictionary.has(toName(DEFAULT_FONT_NAME))) return;
  const font = await editor.fonts.selectFont('', 'sans');
  updateEntries(formFonts, { [DEFAULT_FONT_NAME]: editor.fonts.getFontReference(font) });
}

function assertNamesAvailable(editor: DocumentEditor, definitions: readonly FieldDefinition[]): void {
  const usedNames = new Set(editor.fields.map(({ name }) => name.split('.')[0]));
  for (const { name } of definitions) {
    if (name === '' || name.includes('.') || usedNames.has(name)) {
      throw new RangeError(`The new field name "${name}" is empty, contains a period or is already in use`);
    }
    usedNames.add(name);
  }
}

/** Adds blank top-level fields to the document and to `editor.fields`. */
export async function addFields(
  editor: DocumentEditor,
  definitions: readonly FieldDefinition[],
): Promise<void> {
  assertNamesAvailable(editor, definitions);
  const newFields: FieldNode[] = [];
  for (const definition of definitions) {
    const page = editor.pages[definition.pageIndex];
    if (!page)
      throw new RangeError(`pageIndex ${definition.pageIndex} is outside 0..${editor.pages.length - 1}`);
    if (!hasArea(definition.rect)) throw new RangeError(`The rect of field "${definition.name}" has no area`);
    const field = registerField(editor, definition, page);
    if (isValueField(field)) await refreshAppearances(editor, field);
    else writeMarkAppearances(editor, field, undefined);
    appendArrayElements(page, 'Annots', [field.reference]);
    newFields.push(field);
  }

  const acroForm = findOrCreateChildDictionary(editor.catalog, 'AcroForm');
  appendArrayElements(
    acroForm,
    'Fields',
    newFields.map(({ reference }) => reference),
  );
  if (newFields.some(({ kind }) => kind === 'text')) await addDefaultFont(editor, acroForm);
  editor.fields.push(...newFields);
}
