import { useEffect, useState } from 'react';

import type { AccountContext } from '@/services/account-context';
import { getOrOpenAccount } from '@/services/open-account';

import { useAppContext } from '@/hooks/use-app-context';

/** Loads the local data of the signed-in account, whose id is `userId`. */
export function useOpenedAccount(userId: string | undefined) {
  const appContext = useAppContext();
  const [account, setAccount] = useState<AccountContext | null>(null);
  const [error, setError] = useState<unknown>(null);
  const hasFailed = error !== null;

  useEffect(() => {
    const { user } = appContext.deviceStores.session.getValue();
    if (user && !hasFailed) getOrOpenAccount(appContext, user).then(setAccount, setError);
  }, [appContext, userId, hasFailed]);

  return { account: account?.getUser().id === userId ? account : null, error, retry: () => setError(null) };
}
