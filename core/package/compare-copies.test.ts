import { createMemorySource } from '@/core/byte-source';
import { appendSignature, buildPreparedPackage } from '@/dev/testing/package-builder';
import { appendDeclineEntry, appendEdit, setFieldText, verifyBytes } from '@/dev/testing/pdf-edits';
import { buildRawPdf } from '@/dev/testing/raw-pdf';

import { compareCopies } from './compare-copies';

async function compareBytes(stored: Uint8Array, incoming: Uint8Array) {
  const createCopy = async (bytes: Uint8Array) => ({
    source: createMemorySource(bytes),
    verification: await verifyBytes(bytes),
  });
  return compareCopies(await createCopy(stored), await createCopy(incoming));
}

describe('compareCopies', () => {
  let preparedBytes: Uint8Array;
  let signedBytes: Uint8Array;

  beforeAll(async () => {
    preparedBytes = await buildPreparedPackage({ original: buildRawPdf(), signerCount: 2 });
    signedBytes = await appendSignature(preparedBytes, 1);
  });

  it('recognizes an identical copy', async () => {
    expect(await compareBytes(signedBytes, signedBytes.slice())).toBe('identical');
  });

  it('recognizes a copy with a further signature', async () => {
    expect(await compareBytes(preparedBytes, signedBytes)).toBe('extends');
  });

  it('recognizes an earlier revision', async () => {
    expect(await compareBytes(signedBytes, preparedBytes)).toBe('earlier');
  });

  it('recognizes a copy that was signed separately', async () => {
    expect(
      await compareBytes(
        signedBytes,
        await appendSignature(preparedBytes, 1, { values: { text1: 'Other' } }),
      ),
    ).toBe('diverged');
  });

  it('reports a modified copy even when it extends the stored one', async () => {
    expect(await compareBytes(signedBytes, appendEdit(signedBytes, setFieldText('text1', 'Forged')))).toBe(
      'modified',
    );
  });

  it('lets a signature replace the decline of the same signer', async () => {
    expect(await compareBytes(appendDeclineEntry(preparedBytes, 1), signedBytes)).toBe('extends');
  });

  it('does not let a decline replace the signature of the same signer', async () => {
    expect(await compareBytes(signedBytes, appendDeclineEntry(preparedBytes, 1))).toBe('earlier');
  });

  it('keeps a decline when the undeclined revision arrives again', async () => {
    expect(await compareBytes(appendDeclineEntry(signedBytes, 2), signedBytes)).toBe('earlier');
  });
});
