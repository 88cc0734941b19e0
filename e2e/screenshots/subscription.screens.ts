import { addDays } from 'date-fns';

import { seedLibrary } from '@/dev/testing/seed-library';
import { getPaywallHeading, placeOrder, setTrialAge } from '@/e2e/support/account-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading, getButton } from '@/e2e/support/locators';
import { recordCheckAge } from '@/services/billing/entitlement';

import { captureScreen } from './capture-screen';

test('ordering a plan', async ({ app, page }) => {
  await app.setTime(addDays(new Date(), 7));
  await app.launch('/settings/subscription');
  await expect(page.getByRole('radio', { name: 'Annual' })).toBeChecked();
  await captureScreen(page, 'subscription-trial');

  await getButton(page, 'Subscribe').click();
  await captureScreen(page, 'subscription-order');

  await app.updateSettings({ billingFault: 'fail' });
  await getButton(page, 'Place order').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'subscription-order-failed');

  await app.updateSettings({ billingFault: 'none' });
  await getButton(page, 'Place order').click();
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'subscription-pending');

  await app.updateSettings({ billingEntitlement: 'active' });
  await app.launch('/settings/subscription');
  await expect(page.getByText('Annual plan')).toBeVisible();
  await captureScreen(page, 'subscription-active');
});

test('plans that do not load', async ({ app, page }) => {
  await app.updateSettings({ billingFault: 'hang' });
  await app.launch('/settings/subscription');
  await expect(getButton(page, 'Subscribe')).toBeDisabled();
  await captureScreen(page, 'subscription-loading');

  await app.updateSettings({ billingEntitlement: 'expired', billingFault: 'none' });
  await getButton(page, 'Restore').click();
  await expect(page.getByText('No active subscription found')).toBeVisible();
  await app.updateSettings({ billingFault: 'fail' });
  await app.launch('/settings/subscription');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'subscription-expired-error');
});

test('a week offline', async ({ app, page }) => {
  await app.withAccount(recordCheckAge);
  await app.setOnline(false);
  await app.setTime(addDays(new Date(), 6));
  await app.launch('/settings/subscription');
  await expect(page.getByText('Connect to the internet to see the plans')).toBeVisible();
  await captureScreen(page, 'subscription-offline');

  await app.setTime(addDays(new Date(), 8));
  await app.launch('/batch');
  await expectHeading(page, 'Connect to keep signing');
  await captureScreen(page, 'subscription-check-overdue');
});

test('the end of the trial', async ({ app, page, backend }) => {
  await app.withAccount(seedLibrary);
  await setTrialAge(app, backend, 27);
  await app.launch();
  await expect(page.getByText('3 days left in your free trial')).toBeVisible();
  await captureScreen(page, 'subscription-trial-ending');

  await setTrialAge(app, backend, 31);
  await app.enterForeground();
  await expect(page.getByText('Your free trial has ended')).toBeVisible();
  await getButton(page, 'Subscribe').click();
  await expect(getPaywallHeading(page)).toBeVisible();
  await captureScreen(page, 'paywall');

  await placeOrder(page);
  await expect(page.getByText(/^Order CS-\d+$/)).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});
