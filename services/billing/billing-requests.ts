import type { AccountContext } from '@/services/account-context';
import { runRequest } from '@/services/api/run-request';
import { assertValidSession } from '@/services/session/account-token';
import type { EntitlementCheck, Plan } from '@/types/billing.type';

import { getEntitlementStatus } from './entitlement';
import { createStoredCheck, type EntitlementStatus } from './entitlement-rules';

export type BillingDependencies = Pick<
  AccountContext,
  'billing' | 'clock' | 'deviceStores' | 'getUser' | 'network' | 'stores'
>;

/** Applies the request timeout to any `BillingService`. */
async function callBilling<Result>(
  context: BillingDependencies,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  assertValidSession(context);
  const result = await runRequest(context.network, new AbortController().signal, sendRequest);
  // The service answers for the current session, which can change during the request.
  assertValidSession(context);
  return result;
}

/** A failure keeps the last check. */
async function runCheck(
  context: BillingDependencies,
  sendRequest: () => Promise<EntitlementCheck>,
): Promise<EntitlementStatus> {
  const { clock, stores } = context;
  const resultAtStart = stores.billing.getValue().lastCheck?.result;
  const result = await callBilling(context, sendRequest);
  await stores.billing.updateValue(({ lastCheck }) => {
    // The responses to concurrent requests can arrive out of order.
    const isSuperseded =
      lastCheck && lastCheck.result !== resultAtStart && lastCheck.result.checkedAt > result.checkedAt;
    return isSuperseded ? {} : { lastCheck: createStoredCheck(result, clock.getCurrentTime()) };
  });
  return getEntitlementStatus(context);
}

export function listPlans(context: BillingDependencies): Promise<Plan[]> {
  return callBilling(context, () => context.billing.listPlans());
}

export function refreshEntitlement(context: BillingDependencies): Promise<EntitlementStatus> {
  return runCheck(context, () => context.billing.getEntitlement());
}

export function purchasePlan(context: BillingDependencies, planId: string): Promise<EntitlementStatus> {
  return runCheck(context, () => context.billing.purchase(planId));
}

export function restoreSubscription(context: BillingDependencies): Promise<EntitlementStatus> {
  return runCheck(context, () => context.billing.restore());
}
