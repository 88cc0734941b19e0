import type { FontStyle } from '@/core/pdf/fonts/standard-font';
import { type FieldNode, getAcroForm, type WidgetNode } from '@/core/pdf/form/field-tree';
import { findAttributeOwner } from '@/core/pdf/pages/page-tree';
import { decodeNameToken } from '@/core/pdf/reader/pdf-name';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

import { type Color, isColor } from './content-operators';
import type { TextAlignment } from './text-layout';

export interface TextStyle {
  fontStyle: FontStyle;
  /** Zero asks for automatic sizing. */
  fontSize: number;
  color: Color;
  alignment: TextAlignment;
}

/** Indexed by `/Q`. */
const ALIGNMENTS: readonly TextAlignment[] = ['left', 'center', 'right'];
const BLACK: Color = [0];

/** Returns the operands of the last of `operators` in a default appearance string. */
function findOperands(defaultAppearance: string, operators: readonly string[]): string[] {
  let matchingOperands: string[] = [];
  let operands: string[] = [];
  for (const token of defaultAppearance.match(/\/?[^\s/]+/g) ?? []) {
    if (operators.includes(token)) matchingOperands = operands;
    if (/^[A-Za-z]/.test(token)) operands = [];
    else operands.push(token);
  }
  return matchingOperands;
}

/** A form's own font is often a subset, so the standard font that most resembles it is used instead. */
function classifyFont(fontName: string): FontStyle {
  if (/cour|mono|^CoB/i.test(fontName)) return 'monospace';
  return /times|minion|georgia|garamond|^Ti(Ro|Bo|It|BI)$/i.test(fontName) ? 'serif' : 'sans';
}

/** Reads `/DA` and `/Q` from the widget, its field, their ancestors or the form: ISO 32000-2 table 228. */
export function readTextStyle(reader: PdfRevision, field: FieldNode, widget: WidgetNode): TextStyle {
  const acroForm = getAcroForm(reader);
  const widgetNode = { ...widget, ancestors: [field, ...field.ancestors] };
  const defaultAppearance = reader.getText(findAttributeOwner(widgetNode, 'DA') ?? acroForm, 'DA') ?? '';
  const quadding = reader.getNumber(findAttributeOwner(widgetNode, 'Q') ?? acroForm, 'Q') ?? 0;

  const [fontToken = '/', sizeToken] = findOperands(defaultAppearance, ['Tf']);
  const resourceName = decodeNameToken(fontToken);
  const formFonts = reader.getDictionary(reader.getDictionary(acroForm, 'DR'), 'Font');
  const fontName = reader.getName(reader.getDictionary(formFonts, resourceName), 'BaseFont') ?? resourceName;
  const color = findOperands(defaultAppearance, ['g', 'rg', 'k']).map(Number);
  return {
    fontStyle: classifyFont(fontName),
    fontSize: Math.abs(Number(sizeToken)) || 0,
    color: isColor(color) ? color : BLACK,
    alignment: ALIGNMENTS[quadding] ?? 'left',
  };
}
