import { useState } from 'react';

import type { EntitlementStatus } from '@/services/billing/entitlement-rules';

import { useEntitlement } from './use-entitlement';

/**
 * Returns why a signing or sending flow cannot start, or null. It stays null once the flow has started, so
 * that an expiry never discards input or hides a result. The services still refuse to sign and send.
 */
export function useEntitlementGate(): EntitlementStatus['blockReason'] {
  const { blockReason } = useEntitlement();
  const [hasStarted, setHasStarted] = useState(blockReason === null);
  if (!hasStarted && blockReason === null) setHasStarted(true);
  return hasStarted ? null : blockReason;
}
