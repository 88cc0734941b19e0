import { CodedError } from '@/core/coded-error';
import type { AccountContext } from '@/services/account-context';
import type { BillingErrorCode, StoredCheck } from '@/types/billing.type';

import {
  createStoredCheck,
  type EntitlementStatus,
  evaluateEntitlement,
  MAX_CHECK_AGE_DAYS,
  updateCheckAge,
} from './entitlement-rules';

type EntitlementDependencies = Pick<AccountContext, 'clock' | 'getUser' | 'stores'>;

class BillingError extends CodedError<BillingErrorCode> {}

/** Until a check is stored, the entitlement that came with the sign-in counts as one. */
function getLastCheck({ getUser, stores }: EntitlementDependencies, deviceTime: Date): StoredCheck {
  return (
    stores.billing.getValue().lastCheck ??
    createStoredCheck({ entitlement: getUser().entitlement, checkedAt: deviceTime.toISOString() }, deviceTime)
  );
}

/** Needs no network. */
export function getEntitlementStatus(
  context: EntitlementDependencies,
  deviceTime = context.clock.getCurrentTime(),
): EntitlementStatus {
  return evaluateEntitlement(getLastCheck(context, deviceTime), context.getUser().trialStartedAt, deviceTime);
}

/** Throws unless the account may sign and send. */
export function assertEntitled(context: EntitlementDependencies): void {
  const { blockReason, checkedAt, subscription } = getEntitlementStatus(context);
  if (blockReason === 'expired') {
    throw new BillingError(subscription ? 'subscriptionExpired' : 'trialExpired', 'entitlement is expired');
  }
  if (blockReason === 'checkOverdue') {
    throw new BillingError(
      'entitlementCheckOverdue',
      `checkedAt ${checkedAt} is more than ${MAX_CHECK_AGE_DAYS} days ago`,
    );
  }
}

/** Persists the age of the last check, so that setting the clock back cannot reduce it. */
export function recordCheckAge(context: EntitlementDependencies): Promise<void> {
  return context.stores.billing.updateValue(() => {
    const deviceTime = context.clock.getCurrentTime();
    return { lastCheck: updateCheckAge(getLastCheck(context, deviceTime), deviceTime) };
  });
}
