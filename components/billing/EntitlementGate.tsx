import type { PropsWithChildren } from 'react';

import { useEntitlementGate } from '@/hooks/billing/use-entitlement-gate';

import { CheckOverdueScreen } from './CheckOverdueScreen';
import { PaywallScreen } from './PaywallScreen';

/** Wraps a signing or sending screen. It shows the paywall, or asks to connect, until the account is entitled. */
export function EntitlementGate({ children }: PropsWithChildren) {
  const blockReason = useEntitlementGate();
  if (blockReason === 'expired') return <PaywallScreen />;
  if (blockReason === 'checkOverdue') return <CheckOverdueScreen />;
  return children;
}
