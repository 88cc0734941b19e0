import { createSigningRequest, storeDraft } from '@/dev/testing/stored-packages';
import { createTestUser } from '@/dev/testing/test-account';
import { createTestAdapters } from '@/dev/testing/test-adapters';

import { type AppContext, createAppContext } from './app-context';
import { getOrOpenAccount } from './open-account';
import { signPackage } from './packages/sign-package';

const user = createTestUser();

let appContext: AppContext;

beforeEach(async () => {
  appContext = await createAppContext(createTestAdapters());
});

describe('getOrOpenAccount', () => {
  it('keeps a signature that is being written while the account is opened again', async () => {
    const account = await getOrOpenAccount(appContext, user);
    const request = await createSigningRequest(account, await storeDraft(account));
    let reopenedAccount = account;
    async function signMessage(message: Uint8Array): Promise<Uint8Array> {
      reopenedAccount = await getOrOpenAccount(appContext, user);
      return request.key.signMessage(message);
    }

    await signPackage(account, { ...request, key: { ...request.key, signMessage } });

    expect(reopenedAccount.stores.packages.listRecords()).toMatchObject([{ status: 'completed' }]);
  });

  it('gives another user none of the packages', async () => {
    await storeDraft(await getOrOpenAccount(appContext, user));

    const { stores } = await getOrOpenAccount(appContext, createTestUser('Sam Lee'));

    expect(stores.packages.listRecords()).toEqual([]);
  });

  it('does not cache a failure', async () => {
    jest.spyOn(appContext.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
    await expect(getOrOpenAccount(appContext, user)).rejects.toThrow('read failed');

    const account = await getOrOpenAccount(appContext, user);

    expect(account.getUser()).toEqual(user);
  });
});
