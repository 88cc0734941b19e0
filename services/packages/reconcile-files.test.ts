import { storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { getUserKeyPrefix } from '@/store/create-stores';

import { loadPackageContent } from './package-content';

describe('reconcileFiles', () => {
  it('keeps the file of a package whose record is unreadable', async () => {
    const account = await createTestAccount();
    const { id, pdfPath } = account.stores.packages.getRecord(await storeDraft(account));
    await account.keyValueStore.setItem(`${getUserKeyPrefix(account.getUser().id)}packages/${id}`, '{');

    const { fileSystem } = await restartTestAccount(account);

    expect(fileSystem.hasFile(pdfPath)).toBe(true);
  });

  it('keeps a package whose file is missing, and reports that when it is opened', async () => {
    const account = await createTestAccount();
    const { id, pdfPath } = account.stores.packages.getRecord(await storeDraft(account));
    await account.fileSystem.deletePath(pdfPath);

    const restartedAccount = await restartTestAccount(account);

    await expect(loadPackageContent(restartedAccount, id)).rejects.toMatchObject({
      code: 'packageFileMissing',
    });
  });
});
