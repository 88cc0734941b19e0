import { createContext, use } from 'react';

import type { AccountContext } from '@/services/account-context';

export const AccountReactContext = createContext<AccountContext | null>(null);

/** Available in every route of the `(main)` group. */
export function useAccountContext(): AccountContext {
  const accountContext = use(AccountReactContext);
  if (!accountContext) throw new Error('useAccountContext was called outside AccountReactContext');
  return accountContext;
}
