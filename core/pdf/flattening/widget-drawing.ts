import { PDFDict, PDFRef, PDFStream } from 'pdf-lib';

import type { PdfRect } from '@/core/pdf/document.type';
import { getAcroForm } from '@/core/pdf/form/field-tree';
import { OFF_STATE } from '@/core/pdf/form/field-value';
import { isHiddenAnnotation } from '@/core/pdf/form/form-fields';
import { hasArea, readRect, transformRect } from '@/core/pdf/pdf-rect';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { assignEntries } from '@/core/pdf/writer/object-editing';

/** A form XObject and the matrix under which a page draws it. */
export interface PageDrawing {
  reference: PDFRef;
  matrix: number[];
}

/** Fits an appearance stream to `rect` as a viewer does: ISO 32000-2 section 12.5.5. */
export function createPageDrawing(
  { reader, context }: DocumentEditor,
  reference: PDFRef,
  rect: PdfRect,
): PageDrawing | null {
  const stream = context.lookup(reference);
  if (!(stream instanceof PDFStream)) return null;
  const boundingBox = readRect(reader, stream.dict, 'BBox');
  const bounds = boundingBox && transformRect(boundingBox, reader.getNumbers(stream.dict, 'Matrix'));
  if (!hasArea(bounds)) return null;
  // An appearance may omit both entries, but an XObject that a page draws may not.
  const resources = stream.dict.get(toName('Resources')) ?? getAcroForm(reader)?.get(toName('DR'));
  assignEntries(stream.dict, { Subtype: 'Form', Resources: resources ?? null });
  const [scaleX, scaleY] = [rect.width / bounds.width, rect.height / bounds.height];
  return {
    reference,
    matrix: [scaleX, 0, 0, scaleY, rect.x - bounds.x * scaleX, rect.y - bounds.y * scaleY],
  };
}

/** Returns null for a widget that shows nothing. */
export function createWidgetDrawing(editor: DocumentEditor, widget: PDFDict): PageDrawing | null {
  const { reader } = editor;
  const rect = readRect(reader, widget, 'Rect');
  if (!hasArea(rect) || isHiddenAnnotation(reader, widget)) return null;
  const normalAppearance = reader.getDictionary(widget, 'AP')?.get(toName('N'));
  const states = editor.context.lookup(normalAppearance);
  const reference =
    states instanceof PDFDict
      ? states.get(toName(reader.getName(widget, 'AS') ?? OFF_STATE))
      : normalAppearance;
  return reference instanceof PDFRef ? createPageDrawing(editor, reference, rect) : null;
}
