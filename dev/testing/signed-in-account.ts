import { signInByMail } from '@/dev/backend/sign-in-by-mail';
import type { DevAddresses } from '@/dev/environment/dev-addresses';
import type { DeviceStorage } from '@/dev/fakes/device-storage';
import { startSession } from '@/services/session/sign-in';

import { createTestAccount, createTestUser, type TestAccount } from './test-account';

/** Returns an account with a session on `backend`. Passing a used `storage` simulates a restart. */
export async function signInTestAccount(
  backend: DevAddresses,
  displayName = 'Alex Kim',
  storage?: DeviceStorage,
): Promise<TestAccount> {
  const session = await signInByMail(backend, createTestUser(displayName).email);
  const user = { ...session.user, displayName };
  const account = await createTestAccount({ user, storage, adapters: { apiBaseUrl: backend.apiUrl } });
  await startSession(account, { ...session, user });
  return account;
}
