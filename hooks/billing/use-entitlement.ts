import { useStore } from 'zustand';

import { useAccountContext } from '@/hooks/use-account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getEntitlementStatus } from '@/services/billing/entitlement';
import type { EntitlementStatus } from '@/services/billing/entitlement-rules';

/** Renders again after each check, and as time passes. */
export function useEntitlement(): EntitlementStatus {
  const context = useAccountContext();
  useStore(context.stores.billing.store);
  return getEntitlementStatus(context, useCurrentTime());
}
