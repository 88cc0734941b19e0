import { PDFHexString, type PDFObject } from 'pdf-lib';

import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { getReference } from '@/core/pdf/reader/object-reader';
import { findOrCreateChildDictionary, updateEntries } from '@/core/pdf/writer/object-editing';
import { buildSignedPackage } from '@/dev/testing/package-builder';
import {
  appendEdit,
  appendSignedEdit,
  getField,
  listModificationKinds,
  listVerifyResults,
  verifyBytes,
} from '@/dev/testing/pdf-edits';
import {
  appendRawRevision,
  buildRawPdf,
  createFormObjects,
  editPdfText,
  formatCatalog,
  formatObjectStream,
  formatPage,
  formatStream,
  formatWidget,
  OBJECT_STREAM_NUMBER,
  openBytes,
  type RawObjects,
  replaceLastText,
} from '@/dev/testing/raw-pdf';
import { buildSignedForm, SIGNED_FORM_FIELDS } from '@/dev/testing/signed-form';

const FORGED_CONTENT = formatStream('BT /F1 12 Tf 72 720 Td (Pay 900) Tj ET');
const FORGED_OBJECT = `4 0 obj\n${FORGED_CONTENT}\nendobj\n`;
const SIGNED_PAGE = formatPage('/Annots [10 0 R 11 0 R]');

let signedBytes: Uint8Array;

beforeAll(async () => {
  signedBytes = await buildSignedForm();
});

function appendText(suffix: string): Uint8Array {
  return editPdfText(signedBytes, (text) => text + suffix);
}

describe('incremental saving attacks', () => {
  it.each<[string, () => Uint8Array]>([
    ['an object without a cross-reference', () => appendText(FORGED_OBJECT)],
    [
      'an object followed by the old startxref',
      () =>
        appendText(`${FORGED_OBJECT}startxref\n${openBytes(signedBytes).latestRevision.xrefOffset}\n%%EOF\n`),
    ],
    [
      'an object followed by an invalid startxref',
      () => appendText(`${FORGED_OBJECT}trailer << /Root 1 0 R >>\nstartxref\n7\n%%EOF\n`),
    ],
    ['an object that a valid cross-reference omits', () => appendRawRevision(appendText(FORGED_OBJECT), {})],
    [
      'an entry that points at another object',
      () => replaceLastText(appendRawRevision(signedBytes, { 20: '1' }), '20 0 obj', '21 0 obj'),
    ],
    [
      'a smaller /Size',
      () =>
        editPdfText(appendRawRevision(signedBytes, {}), (text) =>
          text.replace(/\/Size \d+(?![^]*\/Size)/, '/Size 4'),
        ),
    ],
    [
      'a dictionary with two /Contents',
      () =>
        appendRawRevision(signedBytes, {
          3: SIGNED_PAGE.replace('<<', '<< /Contents 20 0 R'),
          20: FORGED_CONTENT,
        }),
    ],
    [
      'a changed generation number',
      () => replaceLastText(appendRawRevision(signedBytes, { 3: SIGNED_PAGE }), '00000 n', '00001 n'),
    ],
  ])('detects %s', async (_description, createBytes) => {
    expect((await verifyBytes(createBytes())).signatures).toMatchObject([
      { verifyResult: 'modified', modifications: [{ kind: 'structureDamaged' }] },
    ]);
  });

  it('lists a signature whose revision the cross-reference chain bypasses', async () => {
    const [unsignedOffset, signedOffset] = openBytes(signedBytes).revisions.map(
      ({ xrefOffset }) => xrefOffset,
    );

    const bytes = replaceLastText(
      appendRawRevision(signedBytes, { 4: FORGED_CONTENT }),
      `/Prev ${String(signedOffset)}`,
      `/Prev ${String(unsignedOffset)}`,
    );

    expect((await verifyBytes(bytes)).signatures).toMatchObject([
      { modifications: [{ kind: 'signatureRemoved' }] },
    ]);
  });
});

describe('shadow attacks', () => {
  const resources = '<< /Font << /F1 20 0 R >> >>';

  it.each<[string, RawObjects, RawObjects]>([
    ['a replaced font', {}, { 6: '<< /Type /Font /Subtype /Type1 /BaseFont /Symbol >>' }],
    [
      'metadata that the page draws through the catalog',
      { 1: formatCatalog('/AcroForm 7 0 R /Metadata 20 0 R'), 5: '<< /XObject 1 0 R >>' },
      { 20: FORGED_CONTENT },
    ],
    [
      'a tab order that the page draws',
      { 5: '<< /XObject 3 0 R >>' },
      { 3: SIGNED_PAGE.replace('<<', '<< /Tabs 20 0 R'), 20: FORGED_CONTENT },
    ],
    ['a freed content stream', {}, { 4: null }],
    ['a dangling reference that gains a target', { 5: resources }, { 20: '<< /Type /Font >>' }],
    [
      'an object behind a chain of references',
      { 5: resources, 20: '21 0 R', 21: '<< >>' },
      { 21: '<< /Type /Font >>' },
    ],
    [
      'a switch to content that was hidden in the signed bytes',
      { 20: FORGED_CONTENT },
      { 3: SIGNED_PAGE.replace('4 0 R', '20 0 R') },
    ],
    ['a reference with a stale generation number', {}, { 3: SIGNED_PAGE.replace('4 0 R', '4 1 R') }],
    [
      'a shortened indirect /Length',
      { 4: '<< /Length 20 0 R >>\nstream\nq Q\nendstream', 20: '3' },
      { 20: '0' },
    ],
    [
      'a fillable field that is also a resource dictionary',
      { 5: '<< /XObject 11 0 R >>' },
      { 11: formatWidget('/FT /Tx /T (amount) /V 20 0 R'), 20: FORGED_CONTENT },
    ],
    [
      'metadata that is also the content stream',
      { 1: formatCatalog('/AcroForm 7 0 R /Metadata 4 0 R') },
      { 4: FORGED_CONTENT },
    ],
    [
      'an appearance that is also the content stream',
      { 11: formatWidget('/FT /Tx /T (amount) /AP << /N 4 0 R >>') },
      { 4: FORGED_CONTENT },
    ],
  ])('detects %s', async (_description, signedObjects, appendedObjects) => {
    const bytes = appendRawRevision(await buildSignedForm(signedObjects), appendedObjects);

    expect(await listModificationKinds(bytes)).toEqual(['pageContentChanged']);
  });

  it('detects an entry redirected to an object hidden in the signed bytes', async () => {
    const shadowFile = await buildSignedForm({ 20: formatStream(FORGED_OBJECT) });
    const hiddenOffset = String(decodeLatin1(shadowFile).indexOf(FORGED_OBJECT)).padStart(10, '0');

    const bytes = replaceLastText(
      appendRawRevision(shadowFile, { 4: null }),
      '0000000000 00000 f',
      `${hiddenOffset} 00000 n`,
    );

    expect(await listModificationKinds(bytes)).toEqual(['pageContentChanged']);
  });

  it('detects a replaced object stream, whose members keep their entries', async () => {
    const form = buildRawPdf(
      { ...createFormObjects(SIGNED_FORM_FIELDS), 5: resources },
      { compressedObjects: { 20: '<< /BaseFont /Courier >>' } },
    );
    const objectStream = formatObjectStream({ 20: '<< /BaseFont /Symbol >>' });

    const bytes = appendRawRevision(await appendSignedEdit(form, 'approval'), {
      [OBJECT_STREAM_NUMBER]: objectStream,
    });

    expect(await listModificationKinds(bytes)).toEqual(['pageContentChanged']);
  });

  it.each([
    ['a layer that is switched off', 'OCProperties', '<< /D << /BaseState /OFF >> >>'],
    ['changed text for screen readers', 'StructTreeRoot', '<< /K << /ActualText (Pay 900) >> >>'],
  ])('detects %s', async (_description, catalogKey, replacement) => {
    const form = await buildSignedForm({
      1: formatCatalog(`/AcroForm 7 0 R /${catalogKey} 20 0 R`),
      20: '<< >>',
    });

    expect(await listModificationKinds(appendRawRevision(form, { 20: replacement }))).toEqual([
      'unexplainedChange',
    ]);
  });
});

describe('signature wrapping', () => {
  it.each<[string, Record<string, PDFObject | number[] | null>]>([
    ['/ByteRange', { ByteRange: [0, 10, 20, 30] }],
    ['/Contents', { Contents: PDFHexString.of('00') }],
    ['the lock', { Reference: null }],
  ])('detects a later revision that replaces %s', async (_description, entries) => {
    const bytes = appendEdit(await buildSignedForm({}, ['amount']), (editor) =>
      updateEntries(findOrCreateChildDictionary(getField(editor, 'approval'), 'V'), entries),
    );

    expect(new Set(await listVerifyResults(bytes))).toEqual(new Set(['modified']));
  });

  it('detects an entry hidden in the padding of /Contents', async () => {
    const injectedText = '>/Reason(Forged)/Padding<00>';

    const bytes = replaceLastText(signedBytes, '>'.padStart(injectedText.length, '0'), injectedText);

    expect(await listModificationKinds(bytes)).toEqual(['signedBytesChanged']);
  });

  it("does not accept one signer's signature in the field of another", async () => {
    const bytes = appendEdit(await buildSignedPackage({ signerCount: 2, signedCount: 1 }), (editor) =>
      updateEntries(getField(editor, 'signature2'), {
        V: getReference(getField(editor, 'signature1').dictionary, 'V') ?? null,
      }),
    );

    expect((await listVerifyResults(bytes))[1]).toBe('modified');
  });
});

describe('universal signature forgery', () => {
  it.each([
    '',
    '/ByteRange null /Contents null',
    '/ByteRange [] /Contents <>',
    '/ByteRange [0 -1 5 99999999999] /Contents <00>',
    '/ByteRange [0 1 2 3 4 5] /Contents (x)',
  ])('lists the signature << %s >> as unreadable', async (entries) => {
    const bytes = buildRawPdf(
      createFormObjects({
        10: formatWidget(`/FT /Sig /T (a) /V << /SubFilter /adbe.pkcs7.detached ${entries} >>`),
      }),
    );

    expect((await verifyBytes(bytes)).signatures).toMatchObject([
      { verifyResult: 'modified', certificate: null, modifications: [{ kind: 'signatureUnreadable' }] },
    ]);
  });
});
