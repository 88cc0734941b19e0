import { useEffect } from 'react';

import type { AccountContext } from '@/services/account-context';
import { startEntitlementMonitor } from '@/services/billing/entitlement-monitor';

export function useEntitlementMonitor(account: AccountContext | null): void {
  useEffect(() => (account ? startEntitlementMonitor(account) : undefined), [account]);
}
