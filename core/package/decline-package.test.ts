import { concatUint8Arrays } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import {
  appendSignature,
  buildSignedPackage,
  getTestSigner,
  TEST_PACKAGE_ID,
  TEST_SIGNING_TIME,
  writerDependencies,
} from '@/dev/testing/package-builder';
import { listVerifyResults, verifyBytes } from '@/dev/testing/pdf-edits';

import { createDeclineRevision } from './decline-package';

const REASON = 'Dates (block 4) are wrong.\nAsk Nguyễn.';

/** Declines a package that the first of three signers has signed. */
async function buildDeclinedPackage(order: number): Promise<Uint8Array> {
  const bytes = await buildSignedPackage({ signerCount: 3, signedCount: 1 });
  const decline = {
    packageId: TEST_PACKAGE_ID,
    signerId: getTestSigner(order).id,
    reason: REASON,
    declinedAt: TEST_SIGNING_TIME.toISOString(),
  };
  return concatUint8Arrays([
    bytes,
    createDeclineRevision(writerDependencies, createMemorySource(bytes), decline),
  ]);
}

describe('createDeclineRevision', () => {
  it('records the reason', async () => {
    expect((await verifyBytes(await buildDeclinedPackage(2))).verifiedPackage?.decline?.reason).toBe(REASON);
  });

  it('leaves the earlier signature valid', async () => {
    expect(await listVerifyResults(await buildDeclinedPackage(2))).toEqual(['valid']);
  });

  it('refuses a signer who is not next', async () => {
    await expect(buildDeclinedPackage(3)).rejects.toMatchObject({ code: 'signerOutOfOrder' });
  });

  it('prevents further signing', async () => {
    await expect(appendSignature(await buildDeclinedPackage(2), 2)).rejects.toMatchObject({
      code: 'packageDeclined',
    });
  });
});
