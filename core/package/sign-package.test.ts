import {
  assignExistingField,
  buildForm,
  fillAndSignForm,
  findFormField,
  prepareForm,
  readAppearance,
  readFieldEntry,
} from '@/dev/testing/filled-form';
import { readRestrictions } from '@/core/pdf/form/field-locks';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import {
  appendSignature,
  buildPreparedPackage,
  buildSignedPackage,
  createLayoutField,
  createTestKey,
  TEST_MARK,
} from '@/dev/testing/package-builder';
import { listVerifyResults, openEditor, verifyBytes } from '@/dev/testing/pdf-edits';
import { buildRawPdf } from '@/dev/testing/raw-pdf';

const LOCAL_SIGNING_TIME = new Date(2027, 0, 9, 23, 30);

function listFieldsLockedBySignatures(bytes: Uint8Array): string[] {
  const { reader, fields } = openEditor(bytes);
  return fields.filter(readRestrictions(reader, fields).isFieldLocked).map(({ name }) => name);
}

async function listSignedFieldNames(bytes: Uint8Array): Promise<string[]> {
  const { signatures } = await verifyBytes(bytes);
  return signatures.filter(({ verifyResult }) => verifyResult === 'valid').map(({ fieldName }) => fieldName);
}

describe('signing', () => {
  it('gives three signers valid signatures', async () => {
    expect(await listVerifyResults(await buildSignedPackage({ signerCount: 3 }))).toEqual([
      'valid',
      'valid',
      'valid',
    ]);
  });

  it.each(['rsa3072', 'p256', 'p384'] as const)('signs with a %s key', async (keyType) => {
    const bytes = await appendSignature(await buildPreparedPackage(), 1, {
      key: await createTestKey({ keyType }),
    });

    expect(await listVerifyResults(bytes)).toEqual(['valid']);
  });

  it.each(['rc4With128Bits', 'aes256'] as const)(
    'signs a file encrypted with %s twice',
    async (fixtureName) => {
      const fields = [1, 2].map((order) => createLayoutField('signature', order));

      const bytes = await buildSignedPackage({
        original: buildEncryptedPdf(fixtureName),
        signerCount: 2,
        fields,
      });

      expect(await listVerifyResults(bytes)).toEqual(['valid', 'valid']);
    },
  );

  it("signs a signer's several fields, the one that locks the other last", async () => {
    const original = buildForm(['/FT /Sig /T (a) /Lock << /Action /All >>']);
    const fields = ['a', 'first'].map((name) => assignExistingField(name, 'signature', 1));

    expect(await listSignedFieldNames(await buildSignedPackage({ original, fields }))).toEqual([
      'first',
      'a',
    ]);
  });

  it('leaves an optional signature field without a mark unsigned', async () => {
    const preparedBytes = await prepareForm(buildForm(['/FT /Sig /T (a)']), [
      assignExistingField('a', 'signature', 1, { required: false }),
    ]);

    expect(
      await listSignedFieldNames(await appendSignature(preparedBytes, 1, { marks: { first: TEST_MARK } })),
    ).toEqual(['first']);
  });

  it.each([
    ['', '09 Jan 2027'],
    ['/MaxLen 8', '20270109'],
  ])('fills a date field with "%s" as %s', async (entries, expected) => {
    const dateField = assignExistingField('a', 'date', 1, { dateFormat: 'dd MMM yyyy' });
    const preparedBytes = await prepareForm(buildForm([`/FT /Tx /T (a) ${entries}`]), [dateField]);

    expect(
      findFormField(await appendSignature(preparedBytes, 1, { signingTime: LOCAL_SIGNING_TIME }), 'a')?.value,
    ).toBe(expected);
  });
});

describe('appearances', () => {
  it("shows the certificate's name and the local time", async () => {
    const bytes = await appendSignature(await buildPreparedPackage(), 1, { signingTime: LOCAL_SIGNING_TIME });

    expect(readAppearance(bytes, 'signature1').textRuns.join(' ')).toMatch(
      /^Digitally signed by KIM.ALEX.J.1234567890 2027-01-09 23:30 [+-]\d\d:\d\d$/,
    );
  });

  it('shows the email address when the font cannot draw the name', async () => {
    const key = await createTestKey({ commonName: '山田太郎', email: 'yamada@example.gov' });

    const bytes = await appendSignature(await buildPreparedPackage(), 1, { key });

    expect(readAppearance(bytes, 'signature1').textRuns).toContain('yamada@example.gov');
  });

  it('replaces the appearance of a field that the signer left empty', async () => {
    const preparedBytes = await prepareForm(buildForm(['/FT /Tx /T (a) /AP << /N 4 0 R >>']), [
      assignExistingField('a', 'text', 1),
    ]);

    expect(readAppearance(await appendSignature(preparedBytes, 1), 'a').operators).not.toContain('Pay 100');
  });

  it('stores a mark once however many boxes show it', async () => {
    const initialsFields = ['a', 'b', 'c'].map((name) => createLayoutField('initials', 1, { name }));

    const bytes = await buildSignedPackage({
      original: buildRawPdf(),
      fields: [createLayoutField('signature', 1), ...initialsFields],
    });

    expect(decodeLatin1(bytes).match(/ Do Q/g)).toHaveLength(4);
    expect(decodeLatin1(bytes).match(/300 50 l/g)).toHaveLength(1);
  });
});

describe('locking', () => {
  it("locks the signer's fields and no other signer's", async () => {
    const bytes = await buildSignedPackage({ signerCount: 2, signedCount: 1 });

    expect(listFieldsLockedBySignatures(bytes)).toEqual(['signature1', 'text1']);
  });

  it('adds ReadOnly to the flags of a locked field', async () => {
    expect(
      readFieldEntry(await fillAndSignForm(buildForm(['/FT /Tx /T (a) /Ff 4096']), { a: 'x' }), 'a', 'Ff'),
    ).toBe('4097');
  });

  it('locks only the unassigned fields that the signer filled', async () => {
    const bytes = await fillAndSignForm(buildForm(['/FT /Tx /T (a)', '/FT /Tx /T (b)']), { a: 'x', b: '' });

    expect(listFieldsLockedBySignatures(bytes)).toEqual(['a', 'first']);
  });

  it("merges the field's own /Lock into the FieldMDP transform", async () => {
    const original = buildForm([
      '/FT /Sig /T (s) /Lock << /Action /Include /Fields [(b)] >>',
      '/FT /Tx /T (text1)',
    ]);

    const bytes = await buildSignedPackage({ original, fields: [assignExistingField('s', 'signature', 1)] });

    expect(decodeLatin1(bytes)).toContain('/Fields [ (b) (text1) ]');
  });

  it('leaves another field of the same name unlocked', async () => {
    const bytes = await fillAndSignForm(buildForm(['/FT /Tx /T (a)', '/FT /Tx /T (a)']), { a: 'x' });

    expect(['a', 'a (2)'].map((name) => findFormField(bytes, name)?.isLocked)).toEqual([true, false]);
  });
});

describe('refusals', () => {
  it('names the earlier signer who has yet to sign', async () => {
    await expect(appendSignature(await buildPreparedPackage({ signerCount: 2 }), 2)).rejects.toMatchObject({
      code: 'signerOutOfOrder',
      details: { signerName: 'Signer 1' },
    });
  });

  it('refuses a signer who has already signed', async () => {
    await expect(appendSignature(await buildSignedPackage(), 1)).rejects.toMatchObject({
      code: 'signerNotPending',
    });
  });

  it.each(['text1', 'text3'])("refuses a second signer's change to %s", async (fieldName) => {
    const bytes = await buildSignedPackage({ signerCount: 3, signedCount: 1 });

    await expect(appendSignature(bytes, 2, { values: { [fieldName]: 'x' } })).rejects.toMatchObject({
      code: 'fieldNotEditable',
    });
  });

  it('refuses an expired certificate', async () => {
    const key = await createTestKey({ notAfter: new Date('2021-01-01') });

    await expect(appendSignature(await buildPreparedPackage(), 1, { key })).rejects.toMatchObject({
      code: 'certificateExpired',
    });
  });

  it('does not use the key when a field has a problem', async () => {
    const key = { ...(await createTestKey()), signMessage: jest.fn() };

    await expect(appendSignature(await buildPreparedPackage(), 1, { key, marks: {} })).rejects.toMatchObject({
      code: 'requiredFieldEmpty',
    });

    expect(key.signMessage).not.toHaveBeenCalled();
  });
});
