import { createStandardFont } from '@/core/pdf/fonts/standard-font';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { buildForm, fillAndSignForm } from '@/dev/testing/filled-form';
import { buildSignedPackage, flattenBytes } from '@/dev/testing/package-builder';
import { verifyBytes } from '@/dev/testing/pdf-edits';
import { editPdfText, formatCatalog, formatStream, openBytes } from '@/dev/testing/raw-pdf';

import { FLATTENED_COPY_NOTICE } from './flatten-package';

const APPEARANCE_OBJECTS = { 30: formatStream('0 0 m', '/BBox [0 0 15 50] /Matrix [0 1 -1 0 0 0]') };

async function flattenSingleField(entries: string): Promise<string> {
  return decodeLatin1(await flattenBytes(buildForm([entries], '', APPEARANCE_OBJECTS)));
}

describe('createFlattenedCopy', () => {
  it('carries no signature and no manifest', async () => {
    const copy = await flattenBytes(await buildSignedPackage());

    expect(await verifyBytes(copy)).toEqual({ signatures: [], modifications: [], verifiedPackage: null });
  });

  it('drops a signature that the structure tree refers to', async () => {
    const form = buildForm([], '', {
      1: formatCatalog('/AcroForm 7 0 R /StructTreeRoot << /K << /Obj 10 0 R >> >>'),
    });

    expect(decodeLatin1(await flattenBytes(await fillAndSignForm(form, {})))).not.toContain('/ByteRange');
  });

  it('labels every page', async () => {
    const encodedNotice = createStandardFont('sans').encodeText(FLATTENED_COPY_NOTICE);

    const copyText = decodeLatin1(await flattenBytes(await buildSignedPackage()));

    expect(copyText.match(new RegExp(encodedNotice, 'g'))).toHaveLength(2);
  });

  it("fits a rotated appearance to its widget's rectangle", async () => {
    expect(await flattenSingleField('/FT /Tx /AP << /N 30 0 R >>')).toContain(
      'q 4 0 0 2 272 600 cm /Flattened30 Do Q',
    );
  });

  it.each([
    ['a hidden widget', '/FT /Tx /F 2 /AP << /N 30 0 R >>'],
    ['the on state of an unchecked box', '/FT /Btn /AS /Off /AP << /N << /Yes 30 0 R >> >>'],
  ])('does not draw %s', async (_kind, entries) => {
    expect(await flattenSingleField(entries)).not.toContain('/Flattened30');
  });

  it("keeps a form's encryption and permissions", async () => {
    const { latestRevision, security } = openBytes(await flattenBytes(buildEncryptedPdf('aes128FillOnly')));

    expect(latestRevision.getText(latestRevision.catalog, 'Lang')).toBe('en-US');
    expect(security?.permissions.canAddFields).toBe(false);
  });

  it('refuses a form that does not permit printing', async () => {
    const original = editPdfText(buildEncryptedPdf('aes256'), (text) => text.replace('/P -4', '/P -8'));

    await expect(flattenBytes(original)).rejects.toMatchObject({ code: 'flatteningNotPermitted' });
  });
});
