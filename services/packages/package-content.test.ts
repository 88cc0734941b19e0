import { signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { getUserKeyPrefix } from '@/store/create-stores';

import { loadPackageContent } from './package-content';

describe('loadPackageContent', () => {
  it('rebuilds an unreadable content record from the file', async () => {
    const account = await createTestAccount();
    const { id } = await signAsNextSigner(account, await storeDraft(account));
    const { fields: expectedFields } = await loadPackageContent(account, id);
    await account.keyValueStore.setItem(
      `${getUserKeyPrefix(account.getUser().id)}package-contents/${id}`,
      '{',
    );

    const { fields } = await loadPackageContent(await restartTestAccount(account), id);

    expect(fields).toEqual(expectedFields);
  });
});
