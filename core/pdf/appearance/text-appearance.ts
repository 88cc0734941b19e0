import type { TextFont } from '@/core/pdf/fonts/text-font.type';
import { type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';
import { readMaxLength } from '@/core/pdf/form/form-fields';
import { findUnsupportedCharacters } from '@/core/pdf/fonts/font-set';
import { insetRect } from '@/core/pdf/pdf-rect';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { updateEntries } from '@/core/pdf/writer/object-editing';

import { AppearanceBuilder } from './appearance-builder';
import type { Color } from './content-operators';
import { layOutCombText, layOutUnwrappedText, layOutWrappedText, type TextLayout } from './text-layout';
import { readTextStyle, type TextStyle } from './text-style';
import { drawCombDividers, drawFrame, readWidgetFrames, type WidgetFrame } from './widget-frame';

export type TextProblem = { code: 'textDoesNotFit' } | { code: 'unsupportedCharacters'; characters: string };

interface TextAppearance {
  frame: WidgetFrame;
  font: TextFont;
  layout: TextLayout;
  color: Color;
}

/** More than a full page holds at the smallest font size. Longer text is refused without being measured. */
const MAX_TEXT_LENGTH = 60_000;
/** The smallest size that Acrobat's automatic sizing uses. */
const MIN_FONT_SIZE = 4;
const AUTOMATIC_FONT_SIZE = 11;
const HORIZONTAL_PADDING = 2;
const MULTILINE_VERTICAL_PADDING = 0.5;

function readCombCellCount({ reader }: DocumentEditor, field: FieldNode): number | null {
  const isComb = field.kind === 'text' && hasFieldFlag(field, 'comb') && !hasFieldFlag(field, 'multiline');
  return isComb ? readMaxLength(reader, field) : null;
}

function layOutFieldText(
  editor: DocumentEditor,
  field: FieldNode,
  { contentBox, box }: WidgetFrame,
  { text, font, style }: { text: string; font: TextFont; style: TextStyle },
): TextLayout | null {
  const maxFontSize = style.fontSize || AUTOMATIC_FONT_SIZE;
  const request = { text, font, maxFontSize, minFontSize: MIN_FONT_SIZE, alignment: style.alignment };
  const cellCount = readCombCellCount(editor, field);
  if (cellCount !== null) {
    return layOutCombText({ ...request, box: { ...contentBox, x: box.x, width: box.width } }, cellCount);
  }
  const padding = Math.min(HORIZONTAL_PADDING, contentBox.width / 10);
  if (hasFieldFlag(field, 'multiline')) {
    return layOutWrappedText({ ...request, box: insetRect(contentBox, padding, MULTILINE_VERTICAL_PADDING) });
  }
  return layOutUnwrappedText({ ...request, box: insetRect(contentBox, padding, 0) });
}

export function writeTextAppearance(
  editor: DocumentEditor,
  field: FieldNode,
  appearance: TextAppearance,
): void {
  const { frame, font, layout, color } = appearance;
  const cellCount = readCombCellCount(editor, field);
  const streamReference = new AppearanceBuilder(editor, frame)
    .addOperators(drawFrame(frame))
    .addOperators(cellCount === null ? '' : drawCombDividers(frame, cellCount))
    .addOperators('/Tx BMC')
    .drawText(font, layout, color)
    .addOperators('EMC')
    .registerStream();
  updateEntries(frame.widget, { AP: editor.context.obj({ N: streamReference }) });
}

/** Lays out `text` in every widget of `field`, without changing the document. */
export async function planTextAppearances(
  editor: DocumentEditor,
  field: FieldNode,
  text: string,
): Promise<TextAppearance[] | TextProblem> {
  if (text.length > MAX_TEXT_LENGTH) return { code: 'textDoesNotFit' };
  const appearances: TextAppearance[] = [];
  for (const frame of readWidgetFrames(editor, field.widgets)) {
    const style = readTextStyle(editor.reader, field, frame.widget);
    const font = await editor.fonts.selectFont(text, style.fontStyle);
    const characters = findUnsupportedCharacters(font, text);
    if (characters !== '') return { code: 'unsupportedCharacters', characters };
    const layout = layOutFieldText(editor, field, frame, { text, font, style });
    if (!layout) return { code: 'textDoesNotFit' };
    appearances.push({ frame, font, layout, color: style.color });
  }
  return appearances;
}
