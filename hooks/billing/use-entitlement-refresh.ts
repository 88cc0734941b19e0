import { useCallback } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncValue, useAsyncValue } from '@/hooks/use-async-value';
import { refreshEntitlement } from '@/services/billing/billing-requests';

/** Checks the entitlement on mount. The result arrives through `useEntitlement`. */
export function useEntitlementRefresh(): AsyncValue<unknown> {
  const context = useAccountContext();
  return useAsyncValue(useCallback(() => refreshEntitlement(context), [context]));
}
