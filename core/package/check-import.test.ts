import { PDFRef } from 'pdf-lib';
import { stringToUint8Array } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import { isXrefIntact } from '@/core/pdf/recovery/xref-check';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { buildSignedPackage } from '@/dev/testing/package-builder';
import {
  appendRawRevision,
  buildRawPdf,
  createFormObjects,
  editPdfText,
  formatCatalog,
  formatPage,
  formatStream,
  formatWidget,
  openBytes,
  replaceLastText,
} from '@/dev/testing/raw-pdf';

import { checkImport } from './check-import';
import { MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT } from './limits';

const SIGNATURE_FORM_OBJECTS = createFormObjects({ 10: formatWidget('/FT /Sig') });

function checkBytes(bytes: Uint8Array) {
  return checkImport(nodeCrypto, createMemorySource(bytes));
}

async function openRepaired(bytes: Uint8Array) {
  const { repairedBytes } = await checkBytes(bytes);
  if (!repairedBytes) throw new Error('the file was not repaired');
  return openBytes(repairedBytes);
}

function buildPdfWithPages(pageCount: number): Uint8Array {
  const objectNumbers = Array.from({ length: pageCount }, (_element, index) => 100 + index);
  return buildRawPdf({
    2: `<< /Kids [${objectNumbers.map((objectNumber) => `${objectNumber} 0 R`).join(' ')}] >>`,
    ...Object.fromEntries(objectNumbers.map((objectNumber) => [objectNumber, formatPage()])),
  });
}

function shiftOffsets(bytes: Uint8Array): Uint8Array {
  return editPdfText(bytes, (text) => text.replace('\n', '\n% inserted by a mail gateway\n'));
}

describe('checkImport', () => {
  it.each([
    ['a file at the page limit', buildPdfWithPages(MAX_PAGE_COUNT)],
    ['an encrypted form that may be signed', buildEncryptedPdf('aes128FillOnly', SIGNATURE_FORM_OBJECTS)],
    ['a static XFA form', buildRawPdf(createFormObjects({ 10: formatWidget('/FT /Tx') }, '/XFA []'))],
  ])('accepts %s as it is', async (_description, bytes) => {
    expect(await checkBytes(bytes)).toEqual({ repairedBytes: null });
  });

  it.each([
    ['an empty file', 'unsupportedFileType', new Uint8Array()],
    ['a web page', 'unsupportedFileType', stringToUint8Array('<html>Sign in to download</html>')],
    [
      'a damaged file with too many objects to repair',
      'malformedPdf',
      editPdfText(buildRawPdf(), (text) => text.replace('\n', `\n${'9 0 obj 1 endobj\n'.repeat(150_000)}`)),
    ],
    ['a header alone', 'malformedPdf', stringToUint8Array('%PDF-1.7\n')],
    [
      'a truncated file',
      'malformedPdf',
      editPdfText(buildRawPdf(), (text) => text.slice(0, text.indexOf('4 0 obj'))),
    ],
    [
      'an encrypted file without its trailer',
      'malformedPdf',
      replaceLastText(buildEncryptedPdf('aes256'), 'trailer', ''),
    ],
    ['an encrypted file without a signature field', 'encrypted', buildEncryptedPdf('aes256')],
    [
      'an encrypted form that forbids filling',
      'encrypted',
      buildEncryptedPdf('aes128ReadOnly', SIGNATURE_FORM_OBJECTS),
    ],
    [
      'a dynamic XFA form',
      'dynamicXfa',
      buildRawPdf({ 1: formatCatalog('/NeedsRendering true /AcroForm << /XFA [] >>') }),
    ],
    ['one page too many', 'pageLimitExceeded', buildPdfWithPages(MAX_PAGE_COUNT + 1)],
  ])('refuses %s with %s', async (_description, code, bytes) => {
    await expect(checkBytes(bytes)).rejects.toMatchObject({ code });
  });

  it('refuses an oversized file without reading it', async () => {
    const source = { size: MAX_FILE_SIZE_BYTES + 1, readRange: jest.fn() };

    await expect(checkImport(nodeCrypto, source)).rejects.toMatchObject({ code: 'fileSizeExceeded' });
    expect(source.readRange).not.toHaveBeenCalled();
  });
});

describe('repair', () => {
  const original = buildRawPdf();

  it.each([
    ['shifted offsets', shiftOffsets(original)],
    [
      'a wrong entry for the content stream',
      editPdfText(original, (text) => text.replace(/\n4 1\n\d{10}/, '\n4 1\n0000000009')),
    ],
    ['19-byte entries', editPdfText(original, (text) => text.replaceAll(' n \n', ' n\n'))],
    ['no %%EOF', replaceLastText(original, '%%EOF', '')],
    ['no trailer', editPdfText(original, (text) => `${text.slice(0, text.indexOf('xref'))}%%EOF`)],
  ])('rebuilds a file with %s', async (_description, bytes) => {
    const file = await openRepaired(bytes);

    expect(isXrefIntact(file)).toBe(true);
    expect(file.latestRevision.resolveText(PDFRef.of(4))).toContain('(Pay 100)');
  });

  it('keeps the last version of each object, compressed or not', async () => {
    const firstRevision = buildRawPdf({ 10: '(old)' }, { compressedObjects: { 11: '(old)' } });
    const bytes = appendRawRevision(firstRevision, { 11: '(new)' }, { compressedObjects: { 10: '(new)' } });

    const { latestRevision } = await openRepaired(shiftOffsets(bytes));

    expect([10, 11].map((objectNumber) => latestRevision.resolveText(PDFRef.of(objectNumber)))).toEqual([
      'new',
      'new',
    ]);
  });

  it('does not parse the data of a stream as objects', async () => {
    const bytes = buildRawPdf({ 10: '(outer)', 11: formatStream('\n10 0 obj (attached) endobj') });

    expect((await openRepaired(shiftOffsets(bytes))).latestRevision.resolveText(PDFRef.of(10))).toBe('outer');
  });

  it('keeps the encryption of a form', async () => {
    const { security, latestRevision } = await openRepaired(
      shiftOffsets(buildEncryptedPdf('aes128FillOnly', SIGNATURE_FORM_OBJECTS)),
    );

    expect(security?.permissions.canAddFields).toBe(false);
    expect(latestRevision.getText(latestRevision.catalog, 'Lang')).toBe('en-US');
  });

  it('never repairs a signed file', async () => {
    expect(await checkBytes(shiftOffsets(await buildSignedPackage({ original })))).toEqual({
      repairedBytes: null,
    });
  });
});
