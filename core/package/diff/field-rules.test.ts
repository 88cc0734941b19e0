import {
  appendEdit,
  appendSignedEdit,
  listModificationKinds,
  listVerifyResults,
  setFieldAppearance,
  setFieldText,
  verifyBytes,
} from '@/dev/testing/pdf-edits';
import {
  appendRawRevision,
  createFormObjects,
  formatCatalog,
  formatPage,
  formatStream,
  formatWidget,
  ONE_PAGE_OBJECTS,
  type RawObjects,
} from '@/dev/testing/raw-pdf';
import { buildSignedForm, SIGNED_FORM_FIELDS } from '@/dev/testing/signed-form';

const TIMESTAMP_VALUE = '/V << /Type /DocTimeStamp /SubFilter /ETSI.RFC3161 >>';
const INVISIBLE_TIMESTAMP_FIELD = `<< /Subtype /Widget /Rect [0 0 0 0] /FT /Sig /T (added) ${TIMESTAMP_VALUE} >>`;
const OPAQUE_APPEARANCE = '/AP << /N 13 0 R >>';

function createAddedFieldObjects(field: string): RawObjects {
  const references = '[10 0 R 11 0 R 12 0 R]';
  return {
    3: formatPage(`/Annots ${references}`),
    7: `<< /Fields ${references} >>`,
    12: field,
    13: formatStream('1 g 0 0 200 30 re f'),
  };
}

function buildFormWithPermissionLevel(level: number): Promise<Uint8Array> {
  return buildSignedForm({
    10: formatWidget(`/FT /Sig /T (approval) /Lock << /Action /Include /Fields [] /P ${level} >>`),
  });
}

describe('permitted changes', () => {
  it('lists the old and the new value of an unlocked field', async () => {
    const { signatures } = await verifyBytes(
      appendEdit(await buildSignedForm(), setFieldText('amount', '900')),
    );

    expect(signatures).toMatchObject([
      { verifyResult: 'valid', laterFieldChanges: [{ kind: 'filled', oldValue: '100', newValue: '900' }] },
    ]);
  });

  it('lists an unlocked field that is only drawn differently', async () => {
    const { signatures } = await verifyBytes(
      appendEdit(await buildSignedForm(), setFieldAppearance('amount')),
    );

    expect(signatures[0]?.laterFieldChanges).toMatchObject([{ kind: 'appearanceChanged', newValue: '100' }]);
  });

  it('accepts coordinates that were rounded when a field was filled', async () => {
    const formatField = (left: number, value: string) =>
      `<< /Subtype /Widget /FT /Tx /T (amount) /Rect [${left} 0 200 30] /V (${value}) >>`;

    const bytes = appendRawRevision(await buildSignedForm({ 11: formatField(72.345, '') }), {
      11: formatField(72.35, '900'),
    });

    expect(await listVerifyResults(bytes)).toEqual(['valid']);
  });

  it.each<[string, RawObjects]>([
    [
      'metadata and validation data',
      { 1: formatCatalog('/AcroForm 7 0 R /Metadata 20 0 R /DSS << >>'), 20: formatStream('<x/>') },
    ],
    [
      'a page rewritten with its defaults',
      { 3: formatPage('/Annots [10 0 R 11 0 R] /CropBox [0 0 612.0 792] /Rotate 0') },
    ],
    [
      'a name in another text encoding',
      { 11: formatWidget('/FT /Tx /T <FEFF0061006D006F0075006E0074> /V (100)') },
    ],
    ['the version stamp of iText', { 2: ONE_PAGE_OBJECTS[2].replace('<<', '<< /ITXT (5.1.3)') }],
    ['a blank signature field', createAddedFieldObjects(formatWidget('/FT /Sig /T (added)'))],
    ['a document timestamp', createAddedFieldObjects(INVISIBLE_TIMESTAMP_FIELD)],
  ])('accepts %s', async (_description, objects) => {
    expect(
      await listVerifyResults(appendRawRevision(await buildSignedForm({}, ['amount']), objects)),
    ).toEqual(['valid']);
  });
});

describe('locks', () => {
  const signatureFields = createFormObjects({
    ...SIGNED_FORM_FIELDS,
    12: formatWidget('/FT /Sig /T (Signature1)'),
    13: formatWidget('/FT /Sig /T (Signature10)'),
  });

  it('locking "Signature1" forbids signing it', async () => {
    const bytes = await appendSignedEdit(
      await buildSignedForm(signatureFields, ['Signature1']),
      'Signature1',
    );

    expect(await listVerifyResults(bytes)).toEqual(['modified', 'valid']);
  });

  it('locking "Signature1" does not lock "Signature10"', async () => {
    const bytes = await appendSignedEdit(
      await buildSignedForm(signatureFields, ['Signature1']),
      'Signature10',
    );

    expect(await listVerifyResults(bytes)).toEqual(['valid', 'valid']);
  });

  it('permission level 1 forbids filling any field', async () => {
    const bytes = appendEdit(await buildFormWithPermissionLevel(1), setFieldText('amount', '900'));

    expect(await listModificationKinds(bytes)).toEqual(['lockedFieldChanged']);
  });

  it('permission level 1 permits a document timestamp', async () => {
    const bytes = appendRawRevision(
      await buildFormWithPermissionLevel(1),
      createAddedFieldObjects(INVISIBLE_TIMESTAMP_FIELD),
    );

    expect(await listVerifyResults(bytes)).toEqual(['valid']);
  });

  it('permission level 2 forbids adding an unsigned signature field', async () => {
    const bytes = appendRawRevision(
      await buildFormWithPermissionLevel(2),
      createAddedFieldObjects(formatWidget('/FT /Sig /T (added)')),
    );

    expect(await listModificationKinds(bytes)).toEqual(['fieldStructureChanged']);
  });

  it('protects the font of a locked field that the viewer draws', async () => {
    const formatForm = (fontNumber: number) =>
      `<< /Fields [10 0 R 11 0 R] /DA (/F1 9 Tf) /DR << /Font << /F1 ${fontNumber} 0 R >> >> >>`;
    const signedBytes = await buildSignedForm({ 7: formatForm(6) }, ['amount']);

    const bytes = appendRawRevision(signedBytes, {
      7: formatForm(20),
      20: '<< /Encoding << /Differences [49 /nine] >> >>',
    });

    expect(await listModificationKinds(bytes)).toEqual(['lockedFieldChanged']);
  });
});

describe('added fields', () => {
  it('rejects a signature field whose widget a viewer would draw as a text field', async () => {
    const bytes = appendRawRevision(await buildSignedForm(), {
      ...createAddedFieldObjects('<< /FT /Sig /T (added) /Kids [14 0 R] >>'),
      3: formatPage('/Annots [10 0 R 11 0 R 14 0 R]'),
      14: formatWidget('/Parent << /FT /Tx /V (Pay 900) >>'),
    });

    expect(await listModificationKinds(bytes)).toEqual(['annotationChanged']);
  });

  it.each([
    ['a text field', formatWidget('/FT /Tx /T (added)'), 'fieldStructureChanged'],
    [
      'a signature field with a script',
      formatWidget('/FT /Sig /T (added) /AA << >>'),
      'fieldStructureChanged',
    ],
    [
      'a signature field with the name of a text field',
      formatWidget('/FT /Sig /T (amount)'),
      'fieldStructureChanged',
    ],
    [
      'an unsigned field that covers text',
      formatWidget(`/FT /Sig /T (added) ${OPAQUE_APPEARANCE}`),
      'annotationChanged',
    ],
    [
      'an unsigned field with a background',
      formatWidget('/FT /Sig /T (added) /MK << /BG [1] >>'),
      'annotationChanged',
    ],
    [
      'a timestamp that covers text',
      formatWidget(`/FT /Sig /T (added) ${OPAQUE_APPEARANCE} ${TIMESTAMP_VALUE}`),
      'annotationChanged',
    ],
    [
      'an annotation that is typed as a field',
      '<< /Subtype /FreeText /Rect [0 0 9 9] /FT /Sig /T (added) >>',
      'annotationChanged',
    ],
  ])('rejects %s', async (_description, field, expectedKind) => {
    const bytes = appendRawRevision(await buildSignedForm(), createAddedFieldObjects(field));

    expect(await listModificationKinds(bytes)).toEqual([expectedKind]);
  });
});
