import { PDFBool } from 'pdf-lib';

import { findOrCreateChildDictionary, updateEntries } from '@/core/pdf/writer/object-editing';
import { buildPreparedPackage, buildSignedPackage, createLayoutField } from '@/dev/testing/package-builder';
import {
  appendEdit,
  appendSignedEdit,
  listModificationKinds,
  listVerifyResults,
  setFieldAppearance,
} from '@/dev/testing/pdf-edits';
import { appendRawRevision, formatPage, formatWidget, type RawObjects } from '@/dev/testing/raw-pdf';
import { buildSignedForm } from '@/dev/testing/signed-form';

const UNOCCUPIED_RECT = { x: 72, y: 100, width: 200, height: 50 };
const PAGE_RECT = { x: 0, y: 0, width: 612, height: 500 };
/** The first digits of the field `amount`. */
const VALUE_RECT = { x: 70, y: 590, width: 30, height: 100 };

function appendBlankField(
  signedBytes: Uint8Array,
  { x, y, width, height } = UNOCCUPIED_RECT,
  objects: RawObjects = {},
) {
  return appendRawRevision(signedBytes, {
    3: formatPage('/Annots [10 0 R 11 0 R 12 0 R]'),
    7: '<< /Fields [10 0 R 11 0 R 12 0 R] >>',
    12: `<< /Subtype /Widget /FT /Sig /T (added) /Rect [${x} ${y} ${x + width} ${y + height}] >>`,
    ...objects,
  });
}

function signAddedField(bytes: Uint8Array): Promise<Uint8Array> {
  return appendSignedEdit(bytes, 'added', { edit: setFieldAppearance('added') });
}

describe('drawing over a signed document', () => {
  let signedBytes: Uint8Array;

  beforeAll(async () => {
    signedBytes = await buildSignedForm({}, ['amount']);
  });

  it.each([
    ['in a free area', UNOCCUPIED_RECT],
    ['that touches the edge of a locked value', { x: 72, y: 555, width: 200, height: 50 }],
  ])('accepts a later signature %s', async (_description, rect) => {
    expect(await listModificationKinds(await signAddedField(appendBlankField(signedBytes, rect)))).toEqual(
      [],
    );
  });

  describe.each([
    ['most of the page', PAGE_RECT],
    ['a locked value', VALUE_RECT],
  ])('a signature that covers %s', (_description, rect) => {
    it('is a modification', async () => {
      const bytes = await signAddedField(appendBlankField(signedBytes, rect));

      expect(await listModificationKinds(bytes)).toEqual(['contentCovered']);
    });

    it('cannot be prepared', async () => {
      const fields = [createLayoutField('signature', 1, { placement: { pageIndex: 0, rect } })];

      await expect(buildPreparedPackage({ original: signedBytes, fields })).rejects.toMatchObject({
        code: 'fieldCoversContent',
      });
    });
  });

  it('detects a field that is added blank and then drawn without a signature', async () => {
    const bytes = appendEdit(appendBlankField(signedBytes), setFieldAppearance('added'));

    expect(await listModificationKinds(bytes)).toEqual(['annotationChanged']);
  });

  it('detects an annotation that is the parent of an added signature field', async () => {
    const bytes = appendBlankField(signedBytes, UNOCCUPIED_RECT, {
      12: '<< /Subtype /FreeText /Rect [0 0 612 792] /Contents (Pay 900) /T (parent) /Kids [13 0 R] >>',
      13: '<< /FT /Sig /T (added) /Parent 12 0 R >>',
    });

    expect(await listModificationKinds(bytes)).toEqual(['annotationChanged']);
  });

  it('keeps a signature at permission level 2 valid when a visible one is added', async () => {
    const certified = await buildSignedForm({
      10: formatWidget('/FT /Sig /T (approval) /Lock << /Action /Include /Fields [] /P 2 >>'),
    });

    const bytes = appendBlankField(certified, UNOCCUPIED_RECT, {
      12: formatWidget('/FT /Sig /T (added) /MK << /BG [1] >> /V << >>'),
    });

    expect((await listVerifyResults(bytes))[0]).toBe('valid');
  });

  it('detects /NeedAppearances, with which a viewer erases locked initials', async () => {
    const fields = [createLayoutField('signature', 1), createLayoutField('initials', 1)];

    const bytes = appendEdit(await buildSignedPackage({ signerCount: 1, fields }), ({ catalog }) =>
      updateEntries(findOrCreateChildDictionary(catalog, 'AcroForm'), { NeedAppearances: PDFBool.True }),
    );

    expect(await listModificationKinds(bytes)).toEqual(['lockedFieldChanged']);
  });
});
