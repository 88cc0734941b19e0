import { type ByteSource, createMemorySource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { getAcroForm } from '@/core/pdf/form/field-tree';
import { PdfError, readUnlessMalformed } from '@/core/pdf/pdf-error';
import { openPdf, type PdfFile } from '@/core/pdf/reader/pdf-file';
import { repairPdf } from '@/core/pdf/recovery/repair-pdf';
import { scanSignatures } from '@/core/pdf/recovery/signature-scan';
import { isXrefIntact } from '@/core/pdf/recovery/xref-check';

import { type DocumentSnapshot, readSnapshot } from './document-snapshot';
import { assertFileSizeWithinLimit, MAX_PAGE_COUNT } from './limits';

interface OpenedDocument extends DocumentSnapshot {
  file: PdfFile;
}

function openDocument(crypto: CryptoProvider, source: ByteSource): OpenedDocument {
  assertFileSizeWithinLimit(source.size);
  const file = openPdf(crypto, source);
  return { file, ...readSnapshot(file.latestRevision) };
}

/** Such a form's only PDF page is a placeholder: Acrobat lays out the real pages from the template. */
function isDynamicXfa({ revision, pages, fields }: DocumentSnapshot): boolean {
  if (!revision.get(getAcroForm(revision), 'XFA')) return false;
  return (
    revision.getBoolean(revision.catalog, 'NeedsRendering') ?? (fields.length === 0 && pages.length === 1)
  );
}

function assertSupported(document: OpenedDocument): void {
  const { file, pages, fields } = document;
  if (isDynamicXfa(document)) throw new PdfError('dynamicXfa', 'the file is a dynamic XFA form');
  const hasSignatureField = fields.some(({ kind }) => kind === 'signature');
  if (file.security && !(file.security.permissions.canFillForms && hasSignatureField)) {
    throw new PdfError('encrypted', 'the encrypted file has no signature field that may be signed');
  }
  if (pages.length > MAX_PAGE_COUNT) {
    throw new PdfError('pageLimitExceeded', `page count ${pages.length} exceeds ${MAX_PAGE_COUNT}`);
  }
}

/**
 * Throws a `PdfError` for a file that the app refuses, and repairs an unsigned file with a broken
 * cross-reference. A signed one passes as it is, so that `verifyDocument` reports the damage.
 */
export async function checkImport(
  crypto: CryptoProvider,
  source: ByteSource,
): Promise<{ repairedBytes: Uint8Array | null }> {
  const document = readUnlessMalformed(() => openDocument(crypto, source));
  if (document) {
    assertSupported(document);
    if (document.signedFields.length > 0 || isXrefIntact(document.file)) return { repairedBytes: null };
  }
  if (scanSignatures(source, 0).length > 0) return { repairedBytes: null };

  const repairedBytes = await repairPdf(crypto, source);
  assertSupported(openDocument(crypto, createMemorySource(repairedBytes)));
  return { repairedBytes };
}
