import { appendSignature, buildSignedPackage } from '@/dev/testing/package-builder';
import { appendEdit, setFieldText } from '@/dev/testing/pdf-edits';
import { buildTamperedPackage, seedLibrary } from '@/dev/testing/seed-library';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { deletePackage } from '@/services/packages/delete-package';

import { extractSignedVersion } from './signed-version';

describe('extractSignedVersion', () => {
  let account: TestAccount;
  let signedOnce: Uint8Array;

  async function readFirstSignedVersion(bytes: Uint8Array): Promise<Uint8Array> {
    const { path } = await extractSignedVersion(account, (await receiveBytes(account, bytes)).packageId, 0);
    return account.fileSystem.readUri(account.fileSystem.getUri(path));
  }

  beforeEach(async () => {
    account = await createTestAccount();
    signedOnce = await buildSignedPackage({ signerCount: 2, signedCount: 1 });
  });

  it("leaves out a later signer's revision", async () => {
    expect(await readFirstSignedVersion(await appendSignature(signedOnce, 2))).toEqual(signedOnce);
  });

  it('recovers the signed version from under a forbidden revision', async () => {
    expect(await readFirstSignedVersion(appendEdit(signedOnce, setFieldText('text1', 'Forged')))).toEqual(
      signedOnce,
    );
  });

  it('refuses when the signed bytes were edited', async () => {
    await expect(readFirstSignedVersion(await buildTamperedPackage(account))).rejects.toMatchObject({
      code: 'documentModified',
    });
  });

  it('names the page that holds the signature', async () => {
    const { completed } = await seedLibrary(account);

    expect(await extractSignedVersion(account, completed, 0)).toMatchObject({ signaturePageIndex: 1 });
  });

  it('reuses its file when asked again', async () => {
    const { packageId } = await receiveBytes(account, signedOnce);
    const firstResult = await extractSignedVersion(account, packageId, 0);

    expect(await extractSignedVersion(account, packageId, 0)).toEqual(firstResult);
  });

  it('leaves no file once the package is deleted', async () => {
    const { packageId } = await receiveBytes(account, signedOnce);
    const { path } = await extractSignedVersion(account, packageId, 0);

    await deletePackage(account, packageId);

    expect(account.fileSystem.hasFile(path)).toBe(false);
  });
});
