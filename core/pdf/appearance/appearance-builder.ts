import type { PDFRef } from 'pdf-lib';

import type { PageRotation, PdfRect, VectorMark } from '@/core/pdf/document.type';
import type { TextFont } from '@/core/pdf/fonts/text-font.type';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';

import { type Color, formatFillColor, formatNumbers } from './content-operators';
import { createMarkStream, getMarkMatrix } from './mark-drawing';
import type { TextLayout } from './text-layout';
import { getRotationMatrix } from './widget-frame';

/** Collects the operators and resources of one appearance stream, in upright coordinates. */
export class AppearanceBuilder {
  private readonly operators: string[] = [];
  private readonly resources: Record<string, Record<string, PDFRef>> = {};

  constructor(
    private readonly editor: DocumentEditor,
    private readonly frame: { box: PdfRect; rotation: PageRotation },
  ) {}

  addOperators(operators: string): this {
    if (operators !== '') this.operators.push(operators);
    return this;
  }

  drawText(font: TextFont, { fontSize, runs }: TextLayout, color: Color): this {
    const shownRuns = runs
      .filter(({ text }) => text !== '')
      .map(({ text, x, y }) => `1 0 0 1 ${formatNumbers(x, y)} Tm ${font.encodeText(text)} Tj`);
    if (shownRuns.length === 0) return this;
    const fontName = this.addResource('Font', this.editor.fonts.getFontReference(font));
    const textState = `/${fontName} ${formatNumbers(fontSize)} Tf ${formatFillColor(color)}`;
    return this.addOperators(['BT', textState, ...shownRuns, 'ET'].join('\n'));
  }

  /** Draws `mark` as large as fits, centered in `box`. */
  drawMark(mark: VectorMark, box: PdfRect): this {
    const { context, markReferences } = this.editor;
    const reference = markReferences.get(mark.pathData) ?? context.register(createMarkStream(context, mark));
    markReferences.set(mark.pathData, reference);
    const markName = this.addResource('XObject', reference);
    return this.addOperators(`q ${formatNumbers(...getMarkMatrix(mark, box))} cm /${markName} Do Q`);
  }

  registerStream(): PDFRef {
    const { context } = this.editor;
    const { box, rotation } = this.frame;
    const stream = context.stream(this.operators.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, box.width, box.height],
      Matrix: getRotationMatrix(box, rotation),
      Resources: this.resources,
    });
    return context.register(stream);
  }

  private addResource(category: 'Font' | 'XObject', reference: PDFRef): string {
    const name = `${category}${reference.objectNumber}`;
    (this.resources[category] ??= {})[name] = reference;
    return name;
  }
}
