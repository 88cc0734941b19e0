import type { FieldNode } from '@/core/pdf/form/field-tree';
import { OFF_STATE, readOnValue } from '@/core/pdf/form/field-value';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { assignEntries, updateEntries } from '@/core/pdf/writer/object-editing';

import { AppearanceBuilder } from './appearance-builder';
import {
  type Color,
  formatCirclePath,
  formatFillColor,
  formatNumbers,
  formatRectPath,
  formatStrokeColor,
} from './content-operators';
import { readTextStyle } from './text-style';
import { drawFrame, readWidgetFrames, type WidgetFrame } from './widget-frame';

const CHECK_SYMBOL = '0.13 w 1 J 1 j 0.2 0.5 m 0.41 0.26 l 0.81 0.77 l S';
const CROSS_SYMBOL = '0.12 w 1 J 0.22 0.22 m 0.78 0.78 l 0.22 0.78 m 0.78 0.22 l S';
const CIRCLE_SYMBOL = `${formatCirclePath({ x: 0.22, y: 0.22, width: 0.56, height: 0.56 })} f`;

/** Paths in a unit square, by ZapfDingbats character. Some phone viewers lack that font. */
const SYMBOLS = new Map([
  ['4', CHECK_SYMBOL],
  ['5', CROSS_SYMBOL],
  ['6', CROSS_SYMBOL],
  ['8', CROSS_SYMBOL],
  ['l', CIRCLE_SYMBOL],
  ['n', '0.22 0.22 0.56 0.56 re f'],
  ['u', '0.5 0.15 m 0.85 0.5 l 0.5 0.85 l 0.15 0.5 l f'],
]);

function drawSymbol({ contentBox }: WidgetFrame, symbol: string, color: Color): string {
  const size = Math.min(contentBox.width, contentBox.height);
  const left = contentBox.x + (contentBox.width - size) / 2;
  const bottom = contentBox.y + (contentBox.height - size) / 2;
  const colors = `${formatFillColor(color)} ${formatStrokeColor(color)}`;
  return `q ${formatNumbers(size, 0, 0, size, left, bottom)} cm ${colors} ${symbol} Q`;
}

/** Draws both states of each widget of a checkbox or radio group, and turns on those whose state is `value`. */
export function writeToggleAppearances(editor: DocumentEditor, field: FieldNode, value: string): void {
  const { reader, context } = editor;
  for (const frame of readWidgetFrames(editor, field.widgets)) {
    const onState = readOnValue(reader, frame.widget.dictionary);
    const symbol = SYMBOLS.get(frame.caption) ?? (field.kind === 'radio' ? CIRCLE_SYMBOL : CHECK_SYMBOL);
    const isRound = field.kind === 'radio' && symbol === CIRCLE_SYMBOL;
    const builder = new AppearanceBuilder(editor, frame);
    const offReference = builder
      .addOperators(drawFrame(frame, isRound ? formatCirclePath : formatRectPath))
      .registerStream();
    const { color } = readTextStyle(reader, field, frame.widget);
    const onReference = builder.addOperators(drawSymbol(frame, symbol, color)).registerStream();

    const states = context.obj({});
    assignEntries(states, { [onState]: onReference, [OFF_STATE]: offReference });
    const appearances = context.obj({ N: states });
    updateEntries(frame.widget, { AP: appearances, AS: onState === value ? onState : OFF_STATE });
  }
}
