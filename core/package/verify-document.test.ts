import { createCountingCrypto } from '@/dev/testing/counting-crypto';
import {
  appendSignature,
  buildPreparedPackage,
  buildSignedPackage,
  createLayoutField,
  createTestKey,
  getTestSigner,
  TEST_SIGNING_TIME,
} from '@/dev/testing/package-builder';
import {
  appendDeclineEntry,
  listModificationKinds,
  listVerifyResults,
  verifyBytes,
} from '@/dev/testing/pdf-edits';
import { buildRawPdf, editPdfText, replaceLastText } from '@/dev/testing/raw-pdf';

const original = buildRawPdf();

describe('signatures', () => {
  it('finds nothing in a plain PDF', async () => {
    expect(await verifyBytes(original)).toEqual({ signatures: [], modifications: [], verifiedPackage: null });
  });

  it('describes a valid signature', async () => {
    const bytes = await buildSignedPackage({ original });

    expect((await verifyBytes(bytes)).signatures).toMatchObject([
      {
        fieldName: 'signature1',
        signerId: getTestSigner(1).id,
        certificate: { displayName: 'Alex J. Kim' },
        signingTime: TEST_SIGNING_TIME,
        signedByteCount: bytes.length,
        modifications: [],
        untrustedReason: null,
        verifyResult: 'valid',
      },
    ]);
  });

  it('verifies signatures that use different digest algorithms', async () => {
    const signedOnce = await buildSignedPackage({ original, signerCount: 3, signedCount: 1 });
    const signedTwice = await appendSignature(signedOnce, 2, {
      key: await createTestKey({ keyType: 'p384' }),
    });

    expect(await listVerifyResults(await appendSignature(signedTwice, 3))).toEqual([
      'valid',
      'valid',
      'valid',
    ]);
  });

  it('does not trust a root for being inside the file', async () => {
    const trustStore = { roots: [], pinnedCertificates: [], intermediates: [] };

    const { signatures } = await verifyBytes(await buildSignedPackage({ original }), { trustStore });

    expect(signatures).toMatchObject([{ verifyResult: 'untrusted', untrustedReason: 'unknownIssuer' }]);
  });

  it('says that an expired certificate was valid at signing', async () => {
    const { signatures } = await verifyBytes(await buildSignedPackage({ original }), {
      currentTime: new Date('2045-01-01'),
    });

    expect(signatures).toMatchObject([
      { verifyResult: 'expired', isCertificateCurrentlyValid: false, wasCertificateValidAtSigning: true },
    ]);
  });

  it('flags a signing time that precedes the previous one', async () => {
    const signedOnce = await buildSignedPackage({ original, signerCount: 2, signedCount: 1 });

    const { signatures } = await verifyBytes(
      await appendSignature(signedOnce, 2, { signingTime: new Date('2026-01-01') }),
    );

    expect(signatures.map(({ isSigningTimeOutOfOrder }) => isSigningTimeOutOfOrder)).toEqual([false, true]);
  });

  it('lists what later signers filled, initialed and signed', async () => {
    const fields = [
      createLayoutField('signature', 1),
      ...(['text', 'checkbox', 'initials', 'signature'] as const).map((type) => createLayoutField(type, 2)),
    ];

    const { signatures } = await verifyBytes(await buildSignedPackage({ original, signerCount: 2, fields }));

    expect(signatures[0]?.laterFieldChanges).toMatchObject([
      { fieldLabel: 'text 2', kind: 'filled', oldValue: '', newValue: 'Value 2' },
      { fieldLabel: 'initials 2', kind: 'signed' },
      { fieldLabel: 'signature 2', kind: 'signed' },
    ]);
  });

  it('hashes the file once for five signatures', async () => {
    const bytes = await buildSignedPackage({
      original: buildRawPdf({ 10: `(${'x'.repeat(2_000_000)})` }),
      signerCount: 5,
    });
    const crypto = createCountingCrypto();

    await verifyBytes(bytes, { crypto });

    expect(crypto.getHashedByteCount() / bytes.length).toBeCloseTo(1, 1);
  });

  it('treats PDF syntax in a value as text', async () => {
    const fields = [
      createLayoutField('signature', 1),
      createLayoutField('text', 1, {
        placement: { pageIndex: 0, rect: { x: 0, y: 200, width: 400, height: 200 } },
      }),
    ];
    const values = { text1: 'endobj 4 0 obj << /ByteRange [0 1 2 3] >> startxref 9 %%EOF' };

    const bytes = await appendSignature(await buildPreparedPackage({ original, fields }), 1, { values });

    expect(await listVerifyResults(bytes)).toEqual(['valid']);
  });
});

describe('package state', () => {
  it('derives the state of each signer', async () => {
    const { verifiedPackage } = await verifyBytes(
      await buildSignedPackage({ original, signerCount: 2, signedCount: 1 }),
    );

    expect(verifiedPackage?.signers).toMatchObject([
      { state: 'signed', signedAt: TEST_SIGNING_TIME },
      { state: 'pending', signedAt: null },
    ]);
  });

  it.each([
    ['no line break', ''],
    ['line breaks', '\r\n\n'],
    ['other bytes', '\n\0\0 scanner log'],
  ])('measures an original that has %s after its end marker', async (_description, suffix) => {
    const paddedOriginal = editPdfText(original, (text) => text.trimEnd() + suffix);

    expect(await verifyBytes(await buildPreparedPackage({ original: paddedOriginal }))).toMatchObject({
      modifications: [],
      verifiedPackage: { originalByteCount: paddedOriginal.length },
    });
  });

  it('counts a decline that names the next signer', async () => {
    const bytes = appendDeclineEntry(
      await buildSignedPackage({ original, signerCount: 2, signedCount: 1 }),
      2,
    );

    expect(await verifyBytes(bytes)).toMatchObject({
      modifications: [],
      verifiedPackage: {
        decline: { reason: 'Wrong dates' },
        signers: [{ state: 'signed' }, { state: 'declined' }],
      },
    });
  });

  it('ignores a decline that names another signer', async () => {
    const bytes = appendDeclineEntry(await buildPreparedPackage({ original, signerCount: 2 }), 2);

    expect((await verifyBytes(bytes)).verifiedPackage?.decline).toBeNull();
  });

  it('accepts a new package on top of a completed one', async () => {
    const packageId = '00000000-0000-4000-8000-200000000000';
    const fields = [createLayoutField('signature', 1, { name: 'approval' })];
    const preparedBytes = await buildPreparedPackage({
      original: await buildSignedPackage({ original }),
      packageId,
      fields,
    });

    expect(await verifyBytes(await appendSignature(preparedBytes, 1))).toMatchObject({
      signatures: [
        { verifyResult: 'valid', signerId: null },
        { verifyResult: 'valid', signerId: getTestSigner(1).id },
      ],
      verifiedPackage: { manifest: { packageId } },
    });
  });
});

describe('damaged files', () => {
  let completed: Uint8Array;

  beforeAll(async () => {
    completed = await buildSignedPackage({ original, signerCount: 2 });
  });

  it('reports a changed byte in every signature that covers it', async () => {
    const { signatures } = await verifyBytes(replaceLastText(completed, 'Pay 100', 'Pay 900'));

    expect(signatures.map(({ modifications }) => modifications)).toEqual([
      [{ kind: 'signedBytesChanged' }],
      [{ kind: 'signedBytesChanged' }],
    ]);
  });

  it('reports a changed original before the first signature', async () => {
    const bytes = replaceLastText(await buildPreparedPackage({ original }), 'Pay 100', 'Pay 900');

    expect(await listModificationKinds(bytes)).toEqual(['unexplainedChange']);
  });

  it('still names the signers when no revision is readable', async () => {
    const { signatures } = await verifyBytes(editPdfText(completed, (text) => text.replaceAll('\n', '\r\n')));

    const expectedSignature = { verifyResult: 'modified', certificate: { displayName: 'Alex J. Kim' } };
    expect(signatures).toMatchObject([expectedSignature, expectedSignature]);
  });

  it('still lists a signature whose own dictionary is damaged', async () => {
    const bytes = replaceLastText(completed, '<<\n/ByteRange', '(<\n/ByteRange');

    expect(await listVerifyResults(bytes)).toEqual(['modified', 'modified']);
  });

  it('still identifies the package when its end is truncated', async () => {
    expect(await verifyBytes(completed.subarray(0, -20))).toMatchObject({
      signatures: [{ verifyResult: 'modified' }, { verifyResult: 'modified' }],
      verifiedPackage: { manifest: { title: 'Test package' } },
    });
  });

  it('accepts padding that a mail gateway appends', async () => {
    expect(await listVerifyResults(editPdfText(completed, (text) => `${text}\r\n\0\0`))).toEqual([
      'valid',
      'valid',
    ]);
  });

  it('throws when neither a revision nor a signature can be read', async () => {
    await expect(verifyBytes(original.subarray(0, 100))).rejects.toMatchObject({ code: 'malformedPdf' });
  });
});
