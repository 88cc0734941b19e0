import type { PDFContext, PDFRef } from 'pdf-lib';

import { FontSet } from '@/core/pdf/fonts/font-set';
import { type FieldNode, readFieldTree } from '@/core/pdf/form/field-tree';
import { type PageNode, readPages } from '@/core/pdf/pages/page-tree';
import { PdfError } from '@/core/pdf/pdf-error';
import { getReference, type IndirectDictionary } from '@/core/pdf/reader/object-reader';
import type { PdfFile } from '@/core/pdf/reader/pdf-file';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import type { XfaTemplate } from '@/core/pdf/xfa/template-bindings';
import { readXfaTemplate } from '@/core/pdf/xfa/xfa-packets';

/** The state of one revision being written. It changes the objects of `file` in memory, so it is single-use. */
export interface DocumentEditor {
  file: PdfFile;
  /** Resolves the file's own objects, but not those added to `context`. */
  reader: PdfRevision;
  context: PDFContext;
  catalog: IndirectDictionary;
  pages: PageNode[];
  fields: FieldNode[];
  fonts: FontSet;
  /** The form XObject of each mark drawn so far, so that initials on 200 pages are stored once. */
  markReferences: Map<string, PDFRef>;
  /** Parses the template on first use. */
  getXfaTemplate: () => XfaTemplate | null;
}

export function createDocumentEditor(
  file: PdfFile,
  loadUnicodeFont: () => Promise<Uint8Array>,
): DocumentEditor {
  const { latestRevision: reader, context } = file;
  const catalogReference = getReference(reader.trailer, 'Root');
  if (!catalogReference) throw new PdfError('malformedPdf', '/Root is not an indirect reference');
  const pages = readPages(reader);
  let xfaTemplate: XfaTemplate | null = null;
  return {
    file,
    reader,
    context,
    catalog: { reference: catalogReference, dictionary: reader.catalog },
    pages,
    fields: readFieldTree(reader, pages),
    fonts: new FontSet(context, loadUnicodeFont),
    markReferences: new Map(),
    getXfaTemplate: () => (xfaTemplate ??= readXfaTemplate(reader)),
  };
}
