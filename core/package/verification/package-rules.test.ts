import { MANIFEST_KEY, readManifest } from '@/core/package/package-entries';
import { setInfoText } from '@/core/pdf/writer/revision-writer';
import { buildSignedPackage, createLayoutField } from '@/dev/testing/package-builder';
import {
  appendEdit,
  appendSignedEdit,
  type DocumentEdit,
  listModificationKinds,
  listVerifyResults,
  setFieldAppearance,
  setFieldText,
  verifyBytes,
} from '@/dev/testing/pdf-edits';
import { buildRawPdf, createFormObjects, formatWidget } from '@/dev/testing/raw-pdf';

const OTHER_PACKAGE_ID = '00000000-0000-4000-8000-200000000000';

function buildTwoSignerPackage(signedCount: number): Promise<Uint8Array> {
  const original = buildRawPdf(
    createFormObjects({
      10: formatWidget('/FT /Tx /T (unassigned)'),
      11: formatWidget('/FT /Tx /T (readOnly) /Ff 1'),
      12: formatWidget('/FT /Sig /T (outsider)'),
    }),
  );
  return buildSignedPackage({ original, signerCount: 2, signedCount });
}

function rewriteManifest(changes: object): DocumentEdit {
  return ({ file, reader }) =>
    setInfoText(file, MANIFEST_KEY, JSON.stringify({ ...readManifest(reader), ...changes }));
}

describe('the manifest', () => {
  it.each([0, 1, 2])('cannot be rewritten after %d of 2 signatures', async (signedCount) => {
    const bytes = appendEdit(await buildTwoSignerPackage(signedCount), rewriteManifest({ title: 'Forged' }));

    expect(await verifyBytes(bytes)).toMatchObject({
      modifications: [{ kind: 'manifestChanged' }],
      verifiedPackage: { manifest: { title: 'Test package' } },
    });
  });

  it('cannot be removed', async () => {
    const bytes = appendEdit(await buildTwoSignerPackage(2), ({ file }) =>
      setInfoText(file, MANIFEST_KEY, null),
    );

    expect(await listModificationKinds(bytes)).toEqual(['manifestChanged']);
  });

  it('cannot be replaced by a new package before completion', async () => {
    const bytes = appendEdit(
      await buildTwoSignerPackage(0),
      rewriteManifest({ packageId: OTHER_PACKAGE_ID }),
    );

    expect(await listModificationKinds(bytes)).toEqual(['manifestChanged']);
  });

  it('cannot claim the signatures of a completed package', async () => {
    const bytes = appendEdit(
      await buildTwoSignerPackage(2),
      rewriteManifest({ packageId: OTHER_PACKAGE_ID }),
    );

    expect(await listModificationKinds(bytes)).toEqual(['manifestChanged']);
  });

  it('marks a signature that was made after it was rewritten', async () => {
    const rewritten = appendEdit(await buildTwoSignerPackage(0), rewriteManifest({ title: 'Forged' }));

    expect(await listVerifyResults(await appendSignedEdit(rewritten, 'signature1'))).toEqual(['modified']);
  });
});

describe('a package in progress', () => {
  it('rejects a signature out of order', async () => {
    const bytes = await appendSignedEdit(await buildTwoSignerPackage(0), 'signature2');

    expect(await listModificationKinds(bytes)).toEqual(['signingOrderViolated']);
  });

  it('accepts consecutive signatures by one signer', async () => {
    const original = buildRawPdf(
      createFormObjects({
        10: formatWidget('/FT /Sig /T (first)'),
        11: formatWidget('/FT /Sig /T (second)'),
      }),
    );
    const fields = [
      createLayoutField('signature', 1, { name: 'first', placement: null }),
      createLayoutField('signature', 1, { name: 'second', placement: null, required: false }),
      createLayoutField('signature', 2),
    ];

    expect(await listVerifyResults(await buildSignedPackage({ original, signerCount: 2, fields }))).toEqual([
      'valid',
      'valid',
      'valid',
    ]);
  });

  it.each([
    ['text1', []],
    ['unassigned', []],
    ['text2', ['otherSignerFieldChanged']],
    ['readOnly', ['lockedFieldChanged']],
  ])('classifies the first signer filling %s as %j', async (fieldName, expectedKinds) => {
    const bytes = await appendSignedEdit(await buildTwoSignerPackage(0), 'signature1', {
      edit: setFieldText(fieldName, 'Text'),
    });

    expect(await listModificationKinds(bytes)).toEqual(expectedKinds);
  });

  it('protects the value of a signer whose signature has no lock', async () => {
    const signedOnce = await appendSignedEdit(await buildTwoSignerPackage(0), 'signature1');

    const bytes = await appendSignedEdit(signedOnce, 'signature2', { edit: setFieldText('text1', 'Forged') });

    expect(await listModificationKinds(bytes)).toEqual(['otherSignerFieldChanged']);
  });

  it.each([
    ['a value', setFieldText('unassigned', 'Text')],
    ['an appearance', setFieldAppearance('signature2')],
  ])('rejects %s that changes without a signature', async (_description, edit) => {
    expect(await listModificationKinds(appendEdit(await buildTwoSignerPackage(0), edit))).toEqual([
      'unsignedFieldChange',
    ]);
  });

  it('rejects a value that someone outside the package signs', async () => {
    const bytes = await appendSignedEdit(await buildTwoSignerPackage(1), 'outsider', {
      edit: setFieldText('unassigned', 'Text'),
    });

    expect(await listModificationKinds(bytes)).toEqual(['unsignedFieldChange']);
  });
});
