import { millisecondsInHour } from 'date-fns/constants';

import { advanceDays, type BillingAccount, createBillingAccount } from '@/dev/testing/billing-account';
import type { Unsubscribe } from '@/types/adapters.type';

import { getEntitlementStatus } from './entitlement';
import { startEntitlementMonitor } from './entitlement-monitor';

let account: BillingAccount;
let stopMonitor: Unsubscribe;

async function getStatusAfter(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return getEntitlementStatus(account);
}

const getSettledStatus = () => getStatusAfter(100);

beforeEach(async () => {
  account = await createBillingAccount('expired');
  account.billingSettings.setState({ billingEntitlement: 'trial' });
  jest.useFakeTimers();
  stopMonitor = startEntitlementMonitor(account);
  await getSettledStatus();
  account.billingSettings.setState({ billingEntitlement: 'active' });
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

it('checks once at start', async () => {
  expect((await getSettledStatus()).entitlement).toBe('trial');
});

it('checks when the app enters the foreground', async () => {
  account.appLifecycle.enterForeground();

  expect((await getSettledStatus()).entitlement).toBe('active');
});

it('checks when the connection returns', async () => {
  account.network.setOnline(false);
  await getSettledStatus();

  account.network.setOnline(true);

  expect((await getSettledStatus()).entitlement).toBe('active');
});

it('checks every hour', async () => {
  expect((await getStatusAfter(millisecondsInHour)).entitlement).toBe('active');
});

it('does not check after it is stopped', async () => {
  stopMonitor();
  account.appLifecycle.enterForeground();

  expect((await getStatusAfter(millisecondsInHour)).entitlement).toBe('trial');
});

it('records the elapsed days before the user can set the clock back', async () => {
  advanceDays(account, 8);
  account.appLifecycle.enterBackground();
  await getSettledStatus();

  advanceDays(account, -8);

  expect(getEntitlementStatus(account).blockReason).toBe('checkOverdue');
});

it('sends no crash report for a failed check', async () => {
  account.billingSettings.setState({ billingFault: 'fail' });

  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(account.crashReporter.reportedErrors).toEqual([]);
});
