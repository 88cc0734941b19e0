import { getAcroForm } from '@/core/pdf/form/field-tree';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import {
  assignExistingField,
  buildForm,
  findFormField,
  prepareForm,
  readAppearance,
} from '@/dev/testing/filled-form';
import { buildPreparedPackage, buildSignedPackage, createLayoutField } from '@/dev/testing/package-builder';
import { listVerifyResults } from '@/dev/testing/pdf-edits';
import { buildRawPdf, formatPage, openBytes } from '@/dev/testing/raw-pdf';

import { readManifest } from './package-entries';

const SECOND_PACKAGE_ID = '00000000-0000-4000-8000-200000000000';

describe('appendPrepareRevision', () => {
  it('stores any title in the manifest', async () => {
    const title = 'Ярослав 山田 😀 a (b \\ "c"';

    const bytes = await buildPreparedPackage({ title });

    expect(readManifest(openBytes(bytes).latestRevision)?.title).toBe(title);
  });

  it('creates a field at its placement', async () => {
    const placement = { pageIndex: 1, rect: { x: 10, y: 20, width: 150, height: 40 } };

    const bytes = await buildPreparedPackage({ fields: [createLayoutField('signature', 1, { placement })] });

    expect(findFormField(bytes, 'signature1')?.widgets).toMatchObject([placement]);
  });

  it("makes only a signer's first signature box a /Sig field", async () => {
    const names = ['a', 'b'];

    const bytes = await buildPreparedPackage({
      fields: names.map((name) => createLayoutField('signature', 1, { name })),
    });

    expect(names.map((name) => findFormField(bytes, name)?.kind)).toEqual(['signature', 'pushButton']);
  });

  it('adds no /Sig field for a signer who owns an existing one', async () => {
    const bytes = await prepareForm(buildForm([]), [createLayoutField('signature', 1)]);

    expect(findFormField(bytes, 'signature1')?.kind).toBe('pushButton');
  });

  it.each([
    ['text', true],
    ['date', false],
  ] as const)('makes a tall %s field multiline: %s', async (type, expected) => {
    const placement = { pageIndex: 0, rect: { x: 0, y: 0, width: 200, height: 60 } };

    const bytes = await prepareForm(buildForm([]), [createLayoutField(type, 1, { name: 'a', placement })]);

    expect(findFormField(bytes, 'a')?.isMultiline).toBe(expected);
  });

  it('turns a new field upright on a rotated page', async () => {
    const bytes = await buildPreparedPackage({ original: buildRawPdf({ 3: formatPage('/Rotate 90') }) });

    expect(readAppearance(bytes, 'text1').matrix).toEqual([0, 1, -1, 0, 200, 0]);
  });

  it('adds a field to one page when pages share an /Annots array', async () => {
    const page = formatPage('/Annots 11 0 R');
    const original = buildRawPdf({
      2: '<< /Type /Pages /Kids [3 0 R 10 0 R] /Count 2 >>',
      3: page,
      10: page,
      11: '[]',
    });
    const placement = { pageIndex: 1, rect: { x: 0, y: 0, width: 90, height: 30 } };

    const bytes = await buildPreparedPackage({
      original,
      fields: [createLayoutField('signature', 1, { placement })],
    });

    expect(findFormField(bytes, 'signature1')?.widgets[0]?.pageIndex).toBe(1);
  });

  it("writes the sender's value", async () => {
    const senderField = assignExistingField('a', 'text', 1, { signerId: null, value: 'Logistics' });

    expect(
      readAppearance(await prepareForm(buildForm(['/FT /Tx /T (a)']), [senderField]), 'a').textRuns,
    ).toEqual(['Logistics']);
  });

  it('draws the fields of a form that asks viewers to draw them', async () => {
    const bytes = await prepareForm(buildForm(['/FT /Tx /T (a) /V (Kim)'], '/NeedAppearances true'));

    const revision = openBytes(bytes).latestRevision;
    expect(revision.get(getAcroForm(revision), 'NeedAppearances')).toBeUndefined();
    expect(readAppearance(bytes, 'a').textRuns).toEqual(['Kim']);
  });

  it('keeps the signatures of a completed package valid', async () => {
    const fields = [createLayoutField('signature', 1, { name: 'next' })];

    const bytes = await buildSignedPackage({
      original: await buildSignedPackage(),
      packageId: SECOND_PACKAGE_ID,
      fields,
    });

    expect(await listVerifyResults(bytes)).toEqual(['valid', 'valid']);
  });

  it('refuses a package that still has a pending signer', async () => {
    await expect(buildPreparedPackage({ original: await buildPreparedPackage() })).rejects.toMatchObject({
      code: 'packageInProgress',
    });
  });

  it('refuses a new text field on a signed file', async () => {
    const fields = (['signature', 'text'] as const).map((type) => createLayoutField(type, 1, { name: type }));

    await expect(
      buildPreparedPackage({ original: await buildSignedPackage(), fields }),
    ).rejects.toMatchObject({ code: 'signingNotPermitted' });
  });

  it("refuses a new signature field that the publisher's permissions forbid", async () => {
    const options = {
      original: buildEncryptedPdf('aes128FillOnly'),
      fields: [createLayoutField('signature', 1)],
    };

    await expect(buildPreparedPackage(options)).rejects.toMatchObject({ code: 'signingNotPermitted' });
  });

  it("refuses an order in which a signature locks a later signer's new field", async () => {
    const original = buildForm(['/FT /Sig /T (a) /Lock << /Action /All >>']);
    const fields = [assignExistingField('a', 'signature', 1), createLayoutField('signature', 2)];

    await expect(buildPreparedPackage({ original, signerCount: 2, fields })).rejects.toMatchObject({
      code: 'lockConflict',
    });
  });

  it.each([
    ['a read-only field', '/Ff 1', assignExistingField('a', 'text', 1), 'fieldNotEditable'],
    [
      'a value that is too long',
      '/MaxLen 2',
      assignExistingField('a', 'text', 1, { value: 'abc' }),
      'textDoesNotFit',
    ],
    ['a date field too small for a date', '/MaxLen 4', assignExistingField('a', 'date', 1), 'textDoesNotFit'],
  ])('refuses %s and names the field', async (_kind, entries, field, code) => {
    await expect(prepareForm(buildForm([`/FT /Tx /T (a) ${entries}`]), [field])).rejects.toMatchObject({
      code,
      details: { fieldName: 'a' },
    });
  });
});
