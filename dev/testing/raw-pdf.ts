import { zlibSync } from 'fflate';

import { createMemorySource } from '@/core/byte-source';
import { decodeLatin1, encodeLatin1 } from '@/core/pdf/reader/latin1';
import { openPdf, type PdfFile } from '@/core/pdf/reader/pdf-file';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

/** The source text of each object, by object number. Null frees the object. */
export type RawObjects = Record<number, string | null>;

interface RawRevisionOptions {
  /** Further entries of the trailer. */
  trailer?: string;
  /** Writes a cross-reference stream, and puts these objects in an object stream. */
  compressedObjects?: Record<number, string>;
}

/** Type, offset or object stream number, and generation or index: ISO 32000-2 table 18. */
type XrefRows = Map<number, [number, number, number]>;

export const OBJECT_STREAM_NUMBER = 98;
const XREF_STREAM_NUMBER = 99;

export function formatStream(data: string, entries = ''): string {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

export function formatFlateStream(data: Uint8Array, entries = ''): string {
  return formatStream(decodeLatin1(zlibSync(data)), `${entries} /Filter /FlateDecode`);
}

export function formatObjectStream(members: Record<number, string>): string {
  let header = '';
  let body = '';
  for (const [objectNumber, text] of Object.entries(members)) {
    header += `${objectNumber} ${body.length} `;
    body += `${text}\n`;
  }
  return formatStream(
    header + body,
    `/Type /ObjStm /N ${Object.keys(members).length} /First ${header.length}`,
  );
}

export function formatCatalog(entries = ''): string {
  return `<< /Type /Catalog /Pages 2 0 R ${entries} >>`;
}

export function formatPage(entries = ''): string {
  return `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources 5 0 R ${entries} >>`;
}

export const ONE_PAGE_OBJECTS = {
  1: formatCatalog(),
  2: '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 612 792] >>',
  3: formatPage(),
  4: formatStream('BT /F1 12 Tf 72 720 Td (Pay 100) Tj ET'),
  5: '<< /Font << /F1 6 0 R >> >>',
  6: '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
};

function formatXrefTable(rows: XrefRows, trailer: string): string {
  const subsections = [...rows].map(
    ([objectNumber, [type, offset]]) =>
      `${objectNumber} 1\n${String(offset).padStart(10, '0')} 00000 ${type ? 'n' : 'f'} \n`,
  );
  return `xref\n0 1\n0000000000 65535 f \n${subsections.join('')}trailer\n<< ${trailer} >>\n`;
}

function formatXrefStream(rows: XrefRows, trailer: string): string {
  const data = [...rows.values()].flatMap(([type, field, index]) => [
    type,
    field >> 16,
    field >> 8,
    field,
    index,
  ]);
  const ranges = [...rows.keys()].map((objectNumber) => `${objectNumber} 1`).join(' ');
  const entries = `/Type /XRef /W [1 3 1] /Index [${ranges}] ${trailer}`;
  return `${XREF_STREAM_NUMBER} 0 obj\n${formatStream(decodeLatin1(Uint8Array.from(data)), entries)}\nendobj\n`;
}

function findLastNumber(text: string, keyword: string): number {
  return Number([...text.matchAll(new RegExp(`${keyword}\\s+(\\d+)`, 'g'))].at(-1)?.[1] ?? 0);
}

/** Appends a revision without the product's writer, so that it can contain what that writer never emits. */
export function appendRawRevision(
  bytes: Uint8Array,
  objects: RawObjects,
  options: RawRevisionOptions = {},
): Uint8Array {
  const { trailer = '', compressedObjects } = options;
  const objectStream = compressedObjects && { [OBJECT_STREAM_NUMBER]: formatObjectStream(compressedObjects) };
  let text = `${decodeLatin1(bytes)}\n`;
  const previousOffset = findLastNumber(text, 'startxref');
  const rows: XrefRows = new Map();
  for (const [objectNumber, body] of Object.entries<string | null>({ ...objectStream, ...objects })) {
    rows.set(Number(objectNumber), body === null ? [0, 0, 0] : [1, text.length, 0]);
    if (body !== null) text += `${objectNumber} 0 obj\n${body}\nendobj\n`;
  }
  Object.keys(compressedObjects ?? {}).forEach((objectNumber, index) =>
    rows.set(Number(objectNumber), [2, OBJECT_STREAM_NUMBER, index]),
  );

  const size = Math.max(findLastNumber(text, '/Size') - 1, XREF_STREAM_NUMBER, ...rows.keys()) + 1;
  const entries = `/Size ${size} /Root 1 0 R ${previousOffset ? `/Prev ${previousOffset}` : ''} ${trailer}`;
  const section = compressedObjects ? formatXrefStream(rows, entries) : formatXrefTable(rows, entries);
  return encodeLatin1(`${text}${section}startxref\n${text.length}\n%%EOF\n`);
}

/** Returns a one-page PDF in which `objects` replace or add to `ONE_PAGE_OBJECTS`. */
export function buildRawPdf(objects: RawObjects = {}, options: RawRevisionOptions = {}): Uint8Array {
  return appendRawRevision(encodeLatin1('%PDF-1.7'), { ...ONE_PAGE_OBJECTS, ...objects }, options);
}

export function formatWidget(entries: string): string {
  return `<< /Type /Annot /Subtype /Widget /Rect [72 600 272 630] ${entries} >>`;
}

/** Returns the objects of a form whose top-level fields, each also listed on the page, are `fields`. */
export function createFormObjects(fields: RawObjects, formEntries = ''): RawObjects {
  const references = Object.keys(fields)
    .map((objectNumber) => `${objectNumber} 0 R`)
    .join(' ');
  return {
    1: formatCatalog('/AcroForm 7 0 R'),
    3: formatPage(`/Annots [${references}]`),
    7: `<< /Fields [${references}] ${formEntries} >>`,
    ...fields,
  };
}

export function editPdfText(bytes: Uint8Array, edit: (text: string) => string): Uint8Array {
  return encodeLatin1(edit(decodeLatin1(bytes)));
}

/** Replaces the last occurrence of `searchText`. */
export function replaceLastText(bytes: Uint8Array, searchText: string, replacement: string): Uint8Array {
  return editPdfText(bytes, (text) => {
    const index = text.lastIndexOf(searchText);
    if (index < 0) throw new Error(`searchText "${searchText}" is not in the file`);
    return text.slice(0, index) + replacement + text.slice(index + searchText.length);
  });
}

export function openBytes(bytes: Uint8Array): PdfFile {
  return openPdf(nodeCrypto, createMemorySource(bytes));
}
