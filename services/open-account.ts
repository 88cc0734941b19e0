import { createStores, loadStores } from '@/store/create-stores';
import { createKeyedMutex } from '@/store/keyed-mutex';
import type { User } from '@/types/user.type';

import type { AccountContext } from './account-context';
import type { AppContext } from './app-context';
import { reconcileFiles } from './packages/reconcile-files';
import { startVerificationRefresh } from './packages/refresh-verification';

/** Loads the local data of `user`. It needs no network. */
export async function openAccount(appContext: AppContext, user: User): Promise<AccountContext> {
  const stores = createStores(appContext.keyValueStore, user.id);
  await loadStores(stores, (error) => appContext.crashReporter.reportError(error));

  // A task that outlives a sign-out keeps writing to its own account.
  function getUser(): User {
    const sessionUser = appContext.deviceStores.session.getValue().user;
    return sessionUser?.id === user.id ? sessionUser : user;
  }

  const context = { ...appContext, stores, packageMutex: createKeyedMutex(), getUser };
  await reconcileFiles(context);
  startVerificationRefresh(context);
  return context;
}

/**
 * Opens an account once per app process. A write can outlive a 401 or a sign-out, and a second context would
 * miss its result and delete its files as orphaned.
 */
export function getOrOpenAccount(appContext: AppContext, user: User): Promise<AccountContext> {
  const { openedAccounts } = appContext;
  const pendingAccount =
    openedAccounts.get(user.id) ??
    openAccount(appContext, user).catch((error: unknown) => {
      openedAccounts.delete(user.id);
      throw error;
    });
  openedAccounts.set(user.id, pendingAccount);
  return pendingAccount;
}
