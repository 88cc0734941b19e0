import { advanceDays, createBillingAccount } from '@/dev/testing/billing-account';
import { createTestUser, restartTestAccount } from '@/dev/testing/test-account';
import { REQUEST_TIMEOUT_MS } from '@/services/api/run-request';
import { startSession } from '@/services/session/sign-in';

import { purchasePlan, refreshEntitlement, restoreSubscription } from './billing-requests';
import { getEntitlementStatus, recordCheckAge } from './entitlement';

afterEach(() => jest.useRealTimers());

it('keeps a pending order across a restart', async () => {
  const account = await createBillingAccount();

  await purchasePlan(account, 'annual');

  expect(getEntitlementStatus(await restartTestAccount(account)).pendingOrder?.planId).toBe('annual');
});

it('grants nothing for a pending order', async () => {
  const account = await createBillingAccount('expired');

  expect((await purchasePlan(account, 'annual')).blockReason).toBe('expired');
});

it('restores an activated subscription', async () => {
  const account = await createBillingAccount('expired');
  account.billingSettings.setState({ billingEntitlement: 'active' });

  expect(await restoreSubscription(account)).toMatchObject({ entitlement: 'active', blockReason: null });
});

it('restarts the offline days with each check', async () => {
  const account = await createBillingAccount('active');
  advanceDays(account, 8);

  await Promise.all([refreshEntitlement(account), recordCheckAge(account)]);

  expect(getEntitlementStatus(account)).toMatchObject({ blockReason: null, offlineDaysLeft: 7 });
});

describe.each([
  { billingFault: 'fail', code: 'serviceUnavailable' },
  { billingFault: 'hang', code: 'requestTimeout' },
] as const)('with the billing fault $billingFault', ({ billingFault, code }) => {
  async function createFaultyAccount() {
    const account = await createBillingAccount('active');
    account.billingSettings.setState({ billingEntitlement: 'expired', billingFault });
    jest.useFakeTimers();
    return account;
  }

  async function advanceToTimeout(request: Promise<unknown>): Promise<void> {
    await Promise.allSettled([request, jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)]);
  }

  it('keeps the last value', async () => {
    const account = await createFaultyAccount();

    await advanceToTimeout(refreshEntitlement(account));

    expect(getEntitlementStatus(account).entitlement).toBe('active');
  });

  it(`rejects a purchase with ${code}`, async () => {
    const purchase = purchasePlan(await createFaultyAccount(), 'annual');

    await advanceToTimeout(purchase);

    await expect(purchase).rejects.toMatchObject({ code });
  });
});

it('ignores a slow response that predates a purchase', async () => {
  const account = await createBillingAccount();
  const earlierResult = await account.billing.getEntitlement();
  jest.spyOn(account.billing, 'getEntitlement').mockImplementationOnce(async () => {
    account.clock.advanceTime(1000);
    await purchasePlan(account, 'annual');
    return earlierResult;
  });

  expect((await refreshEntitlement(account)).pendingOrder?.planId).toBe('annual');
});

it('ignores a response that arrives after another account has signed in', async () => {
  const account = await createBillingAccount('expired');
  jest.spyOn(account.billing, 'getEntitlement').mockImplementationOnce(async () => {
    await startSession(account, { sessionToken: 'other-token', user: createTestUser('Sam Lee') });
    return { entitlement: 'active', checkedAt: account.clock.getCurrentTime().toISOString() };
  });

  await expect(refreshEntitlement(account)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(getEntitlementStatus(account).entitlement).toBe('expired');
});
