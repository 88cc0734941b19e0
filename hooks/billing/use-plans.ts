import { useCallback } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncValue, useAsyncValue } from '@/hooks/use-async-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { listPlans } from '@/services/billing/billing-requests';
import type { Plan } from '@/types/billing.type';

/** The value is null while the device is offline. The plans load when it reconnects. */
export function usePlans(): AsyncValue<Plan[] | null> {
  const context = useAccountContext();
  const isOnline = useIsOnline();
  return useAsyncValue(
    useCallback(() => (isOnline ? listPlans(context) : Promise.resolve(null)), [context, isOnline]),
  );
}
