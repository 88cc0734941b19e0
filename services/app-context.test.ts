import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';

import { clearSession } from './session/account';

describe('the user id in crash reports', () => {
  it('is set at sign-in', async () => {
    const account = await createTestAccount();

    expect(account.crashReporter.userId).toBe(account.getUser().id);
  });

  it('is set again after a restart', async () => {
    const account = await restartTestAccount(await createTestAccount());

    expect(account.crashReporter.userId).toBe(account.getUser().id);
  });

  it('is cleared when the session ends', async () => {
    const account = await createTestAccount();

    await clearSession(account);

    expect(account.crashReporter.userId).toBeNull();
  });
});
