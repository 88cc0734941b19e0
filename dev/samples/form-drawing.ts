import { grayscale, PageSizes, PDFDocument, type PDFFont, type PDFPage, StandardFonts } from 'pdf-lib';

import type { PdfRect } from '@/core/pdf/document.type';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 38;
const FORM_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CELL_PADDING = 6;
const CAPTION_HEIGHT = 18;
const INK_COLOR = grayscale(0.1);
const BORDER_OPTIONS = { borderColor: grayscale(0.3), borderWidth: 1 };
/** The signature cell's share of the form's width. */
const SIGNATURE_FRACTION = 0.66;

export const FORM_TOP = 80;
export const HEADING_HEIGHT = 22;
export const SIGNATURE_BLOCK_HEIGHT = 116;

export interface FormDocument {
  document: PDFDocument;
  font: PDFFont;
  boldFont: PDFFont;
  formNumber: string;
}

export interface FormPage extends FormDocument {
  page: PDFPage;
}

/** Where a signer's fields belong in a sample document. */
export interface SignatureBoxes {
  pageIndex: number;
  signature: PdfRect;
  date: PdfRect;
}

/** The document has no dates, so its bytes are the same on every run. */
export async function createFormDocument(formNumber: string): Promise<FormDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
  return { document, font, boldFont, formNumber };
}

export function addFormPage(form: FormDocument, title: string): FormPage {
  const page = form.document.addPage(PageSizes.Letter);
  page.setFont(form.font);
  page.setFontColor(INK_COLOR);
  const titleX = (PAGE_WIDTH - form.boldFont.widthOfTextAtSize(title, 18)) / 2;
  page.drawText(title, { x: titleX, y: PAGE_HEIGHT - 56, size: 18, font: form.boldFont });
  page.drawText(`EXAMPLE AGENCY FORM ${form.formNumber}`, { x: MARGIN, y: 30, size: 8, font: form.boldFont });
  page.drawText(`Page ${form.document.getPageCount()}`, { x: PAGE_WIDTH - MARGIN - 30, y: 30, size: 8 });
  return { ...form, page };
}

/** `top` is measured from the top of the page. `start` and `end` are fractions of the form's width. */
export function getCellRect(top: number, height: number, start = 0, end = 1): PdfRect {
  return {
    x: MARGIN + FORM_WIDTH * start,
    y: PAGE_HEIGHT - top - height,
    width: FORM_WIDTH * (end - start),
    height,
  };
}

/** Returns the part of `cellRect` below its caption. */
export function getInputRect({ x, y, width, height }: PdfRect, padding = 4): PdfRect {
  return {
    x: x + padding,
    y: y + padding,
    width: width - 2 * padding,
    height: height - CAPTION_HEIGHT - 2 * padding,
  };
}

export function drawCell({ page }: FormPage, rect: PdfRect, caption: string, value = ''): void {
  const x = rect.x + CELL_PADDING;
  const top = rect.y + rect.height;
  page.drawRectangle({ ...rect, ...BORDER_OPTIONS });
  page.drawText(caption, { x, y: top - 14, size: 10 });
  page.drawText(value, { x, y: top - 37, size: 13, lineHeight: 19, maxWidth: rect.width - 2 * CELL_PADDING });
}

/** Draws a row of equally wide cells, each given as a caption and a value. */
export function drawCellRow(
  formPage: FormPage,
  top: number,
  height: number,
  cells: [string, string][],
): void {
  cells.forEach(([caption, value], index) => {
    drawCell(
      formPage,
      getCellRect(top, height, index / cells.length, (index + 1) / cells.length),
      caption,
      value,
    );
  });
}

function drawHeadingCell({ page, boldFont }: FormPage, rect: PdfRect, text: string): void {
  page.drawRectangle({ ...rect, ...BORDER_OPTIONS, color: grayscale(0.9) });
  page.drawText(text, { x: rect.x + CELL_PADDING, y: rect.y + 7, size: 10, font: boldFont });
}

export function drawHeading(formPage: FormPage, top: number, text: string): void {
  drawHeadingCell(formPage, getCellRect(top, HEADING_HEIGHT), text);
}

/** Every row is `HEADING_HEIGHT` high, and the first is the header. `columnEdges` run from 0 to 1. */
export function drawTable(formPage: FormPage, top: number, columnEdges: number[], rows: string[][]): void {
  rows.forEach((row, rowIndex) => {
    row.forEach((text, columnIndex) => {
      const rowTop = top + rowIndex * HEADING_HEIGHT;
      const rect = getCellRect(
        rowTop,
        HEADING_HEIGHT,
        columnEdges[columnIndex],
        columnEdges[columnIndex + 1],
      );
      if (rowIndex === 0) {
        drawHeadingCell(formPage, rect, text);
        return;
      }
      formPage.page.drawRectangle({ ...rect, ...BORDER_OPTIONS });
      formPage.page.drawText(text, { x: rect.x + CELL_PADDING, y: rect.y + 7, size: 11 });
    });
  });
}

function getSignatureCells(top: number): { signature: PdfRect; date: PdfRect } {
  const height = SIGNATURE_BLOCK_HEIGHT - HEADING_HEIGHT;
  return {
    signature: getCellRect(top + HEADING_HEIGHT, height, 0, SIGNATURE_FRACTION),
    date: getCellRect(top + HEADING_HEIGHT, height, SIGNATURE_FRACTION, 1),
  };
}

export function drawSignatureBlock(formPage: FormPage, top: number, heading: string): void {
  const cells = getSignatureCells(top);
  drawHeading(formPage, top, heading);
  drawCell(formPage, cells.signature, 'SIGNATURE');
  drawCell(formPage, cells.date, 'DATE');
}

export function getSignatureBoxes(pageIndex: number, top: number): SignatureBoxes {
  const cells = getSignatureCells(top);
  return { pageIndex, signature: getInputRect(cells.signature, 10), date: getInputRect(cells.date, 10) };
}
