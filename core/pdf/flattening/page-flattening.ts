import { PDFArray, PDFNull, PDFRef } from 'pdf-lib';

import { AppearanceBuilder } from '@/core/pdf/appearance/appearance-builder';
import { formatNumbers } from '@/core/pdf/appearance/content-operators';
import { layOutUnwrappedText } from '@/core/pdf/appearance/text-layout';
import { getUprightBox } from '@/core/pdf/appearance/widget-frame';
import { findAttributeOwner, type PageNode } from '@/core/pdf/pages/page-tree';
import { insetRect } from '@/core/pdf/pdf-rect';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { assignEntries } from '@/core/pdf/writer/object-editing';

import { createPageDrawing, createWidgetDrawing, type PageDrawing } from './widget-drawing';

/** In points. Forms print their own footers as low as 9 points from the edge. */
const FOOTER = { fontSize: 6, height: 7, bottomMargin: 1.5, sideMargin: 8 };
const FOOTER_COLOR = [0.35];

async function createFooterDrawing(
  editor: DocumentEditor,
  { geometry }: PageNode,
  text: string,
): Promise<PageDrawing | null> {
  const { cropBox, rotation, userUnit } = geometry;
  const { width, height } = getUprightBox(cropBox, rotation);
  const box = { x: 0, y: 0, width: width * userUnit, height: height * userUnit };
  const footerBox = insetRect(
    { ...box, y: FOOTER.bottomMargin, height: FOOTER.height },
    FOOTER.sideMargin,
    0,
  );
  const font = await editor.fonts.selectFont(text, 'sans');
  const layout = layOutUnwrappedText({
    text,
    font,
    box: footerBox,
    maxFontSize: FOOTER.fontSize,
    minFontSize: 0,
    alignment: 'center',
  });
  if (!layout) return null;
  const reference = new AppearanceBuilder(editor, { box, rotation })
    .drawText(font, layout, FOOTER_COLOR)
    .registerStream();
  return createPageDrawing(editor, reference, cropBox);
}

/** Copies the page's resources first, because other pages may share or inherit them. */
function appendDrawings(
  { reader, context }: DocumentEditor,
  page: PageNode,
  drawings: readonly PageDrawing[],
): void {
  const resources =
    reader.getDictionary(findAttributeOwner(page, 'Resources'), 'Resources')?.clone() ?? context.obj({});
  const xObjects = reader.getDictionary(resources, 'XObject')?.clone() ?? context.obj({});
  const operators = drawings.map(({ reference, matrix }) => {
    let name = `Flattened${reference.objectNumber}`;
    while (xObjects.has(toName(name))) name += '_';
    xObjects.set(toName(name), reference);
    return `q ${formatNumbers(...matrix)} cm /${name} Do Q`;
  });
  assignEntries(resources, { XObject: xObjects });

  const contentsEntry = page.dictionary.get(toName('Contents'));
  const contents = reader.resolve(contentsEntry);
  const contentStreams = contents instanceof PDFArray ? contents.asArray() : contents ? [contentsEntry] : [];
  const saveState = context.register(context.stream('q\n'));
  const restoreStateAndDraw = context.register(context.stream(`\nQ\n${operators.join('\n')}`));
  assignEntries(page.dictionary, {
    Resources: resources,
    Contents: context.obj([saveState, ...contentStreams, restoreStateAndDraw]),
  });
}

/** Turns the page's widgets into page content, and prints `footerText` along its bottom edge. */
export async function flattenPage(editor: DocumentEditor, page: PageNode, footerText: string): Promise<void> {
  const { reader, context } = editor;
  const keptAnnotations = context.obj([]);
  const drawings: (PageDrawing | null)[] = [];
  for (const annotation of reader.getArray(page.dictionary, 'Annots')) {
    const dictionary = reader.resolveDictionary(annotation);
    if (dictionary && reader.getName(dictionary, 'Subtype') === 'Widget') {
      drawings.push(createWidgetDrawing(editor, dictionary));
      // The structure tree may still refer to the widget, and through it to a signature.
      if (annotation instanceof PDFRef) context.assign(annotation, PDFNull);
    } else {
      keptAnnotations.push(annotation);
    }
  }
  drawings.push(await createFooterDrawing(editor, page, footerText));
  appendDrawings(
    editor,
    page,
    drawings.filter((drawing) => drawing !== null),
  );
  assignEntries(page.dictionary, { Annots: keptAnnotations.size() > 0 ? keptAnnotations : null });
}
