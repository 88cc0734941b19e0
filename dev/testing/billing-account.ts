import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_BILLING_SETTINGS, FakeBilling } from '@/dev/fakes/fake-billing';
import { refreshEntitlement } from '@/services/billing/billing-requests';
import type { Entitlement } from '@/types/billing.type';

import { createTestAccount, type TestAccount } from './test-account';

/** Returns an account on `FakeBilling` whose last check has just returned `billingEntitlement`. */
export async function createBillingAccount(billingEntitlement: Entitlement = 'trial') {
  const testAccount = await createTestAccount();
  const billingSettings = createStore(() => ({ ...DEFAULT_BILLING_SETTINGS, billingEntitlement }));
  const account = { ...testAccount, billing: new FakeBilling(testAccount, billingSettings), billingSettings };
  await refreshEntitlement(account);
  return account;
}

export type BillingAccount = Awaited<ReturnType<typeof createBillingAccount>>;

export function advanceDays({ clock }: TestAccount, dayCount: number): void {
  clock.advanceTime(dayCount * millisecondsInDay);
}
