import { randomUUID } from 'node:crypto';

import { createMemoryDeviceStorage, type DeviceStorage } from '@/dev/fakes/device-storage';
import type { AccountContext } from '@/services/account-context';
import { createAppContext } from '@/services/app-context';
import { openAccount } from '@/services/open-account';
import { startSession } from '@/services/session/sign-in';
import type { Adapters } from '@/types/adapters.type';
import type { User } from '@/types/user.type';

import { createTestAdapters, type TestAdapters } from './test-adapters';

/** An account context whose adapters keep the types of their stand-ins. */
export type TestAccount = AccountContext & TestAdapters & { storage: DeviceStorage };

interface TestAccountOptions {
  user?: User;
  storage?: DeviceStorage;
  adapters?: Partial<Adapters>;
}

export function createTestUser(displayName = 'Alex Kim'): User {
  const createdAt = new Date().toISOString();
  const email = `${displayName.toLowerCase().replace(' ', '.')}@example.gov`;
  return { id: randomUUID(), email, displayName, createdAt, trialStartedAt: createdAt, entitlement: 'trial' };
}

export async function createTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
  const { user = createTestUser(), storage = createMemoryDeviceStorage() } = options;
  const adapters: TestAdapters = createTestAdapters(options.adapters, storage);
  const appContext = await createAppContext(adapters);
  if (appContext.deviceStores.session.getValue().user?.id !== user.id) {
    await startSession(appContext, { sessionToken: 'test-session-token', user });
  }
  return Object.assign(await openAccount(appContext, user), adapters, { storage });
}

/** Opens the account again from its storage, as the app does after a restart. */
export function restartTestAccount(account: TestAccount): Promise<TestAccount> {
  return createTestAccount({ user: account.getUser(), storage: account.storage });
}
