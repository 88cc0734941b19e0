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
  let prepared: Uint8Array;
  let signed: Uint8Array;

  beforeAll(async () => {
    prepared = await buildPreparedPackage({ original: buildRawPdf(), signerCount: 2 });
    signed = await appendSignature(prepared, 1);
  });

  it('recognizes an identical copy', async () => {
    expect(await compareBytes(signed, signed.slice())).toBe('identical');
  });

  it('recognizes a copy with a further signature', async () => {
    expect(await compareBytes(prepared, signed)).toBe('extends');
  });

  it('recognizes an earlier revision', async () => {
    expect(await compareBytes(signed, prepared)).toBe('earlier');
  });

  it('recognizes a copy that was signed separately', async () => {
    expect(
      await compareBytes(signed, await appendSignature(prepared, 1, { values: { text1: 'Other' } })),
    ).toBe('diverged');
  });

  it('reports a modified copy even when it extends the stored one', async () => {
    expect(await compareBytes(signed, appendEdit(signed, setFieldText('text1', 'Forged')))).toBe('modified');
  });

  it('lets a signature replace the decline of the same signer', async () => {
    expect(await compareBytes(appendDeclineEntry(prepared, 1), signed)).toBe('extends');
  });

  it('does not let a decline replace the signature of the same signer', async () => {
    expect(await compareBytes(signed, appendDeclineEntry(prepared, 1))).toBe('earlier');
  });

  it('keeps a decline when the undeclined revision arrives again', async () => {
    expect(await compareBytes(appendDeclineEntry(signed, 2), signed)).toBe('earlier');
  });
});
