import { PDFNull } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import { resolveNeedAppearances } from '@/core/pdf/filling/form-settings';
import { flattenPage } from '@/core/pdf/flattening/page-flattening';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import { createDocumentEditor } from '@/core/pdf/writer/document-editor';
import { serializeDocument } from '@/core/pdf/writer/document-writer';
import { assignEntries } from '@/core/pdf/writer/object-editing';
import { createTrailer, setInfoText } from '@/core/pdf/writer/revision-writer';

import { DECLINE_KEY, MANIFEST_KEY } from './package-entries';
import { PackageError } from './package-error';
import type { WriterDependencies } from './package.type';

export const FLATTENED_COPY_NOTICE =
  'Flattened copy. It carries no digital signatures; verify them in the signed PDF.';

/**
 * Returns a new file that looks like `source` but has no fields, signatures or manifest. It amounts to a
 * printed copy, so an encrypted form must permit printing, and keeps its encryption and permissions.
 */
export async function createFlattenedCopy(
  { crypto, loadUnicodeFont }: WriterDependencies,
  source: ByteSource,
): Promise<Uint8Array> {
  const file = openPdf(crypto, source);
  if (file.security && !file.security.permissions.canPrint) {
    throw new PackageError('flatteningNotPermitted', 'The encrypted document does not permit printing');
  }
  const editor = createDocumentEditor(file, loadUnicodeFont);
  await resolveNeedAppearances(editor);
  for (const page of editor.pages) await flattenPage(editor, page, FLATTENED_COPY_NOTICE);
  editor.fonts.embedFonts();

  for (const { reference } of editor.fields) editor.context.assign(reference, PDFNull);
  assignEntries(editor.catalog.dictionary, { AcroForm: null, Perms: null, DSS: null, AA: null });
  const nameTrees = editor.reader.getDictionary(editor.catalog.dictionary, 'Names');
  // A form's scripts fail without its fields.
  if (nameTrees) assignEntries(nameTrees, { JavaScript: null });
  setInfoText(file, MANIFEST_KEY, null);
  setInfoText(file, DECLINE_KEY, null);
  return serializeDocument(createTrailer(crypto, file), file.security);
}
