import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';

import { runOrdersCommand } from '@/dev/backend/server-process';
import { seedTestRoot } from '@/dev/testing/seed-identities';
import { REQUESTER, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { recordCheckAge } from '@/services/billing/entitlement';

import { getPaywallHeading, placeOrder, setTrialAge } from './support/account-steps';
import type { AppInstance } from './support/app-instance';
import { expect, test } from './support/fixtures';
import { expectSignatureResult, openInspector } from './support/library-steps';
import { expectHeading, expectPageRendered, getButton } from './support/locators';

/** Returns the id of a package that awaits the user, on a device last checked `dayCount` days ago. */
async function seedOfflineDevice(app: AppInstance, dayCount: number): Promise<string> {
  const packageId = await app.withAccount(seedReceivedRequest);
  await app.withAccount(recordCheckAge);
  await app.setOnline(false);
  await app.setTime(addHours(new Date(), dayCount * 24));
  return packageId;
}

function expectSignScreen(page: Page): Promise<void> {
  return expect(getButton(page, 'Draw')).toBeVisible();
}

test('acceptance check 10: after the trial, Sign shows the paywall and Verify still works @tablet', async ({
  app,
  page,
  backend,
}) => {
  await app.withAccount(seedTestRoot);
  const packageId = await app.withAccount(seedReceivedRequest);
  await setTrialAge(app, backend, 31);
  await app.signIn();
  await app.launch(`/packages/${packageId}`);

  await getButton(page, 'Sign').click();
  await expect(getPaywallHeading(page)).toBeVisible();

  await getButton(page, 'Close').click();
  await openInspector(page);
  await expectSignatureResult(page, REQUESTER.name, 'Valid');
});

test('Send shows the paywall when the trial ended offline', async ({ app, page }) => {
  await app.launch(`/packages/${await seedOfflineDevice(app, 31)}`);

  await getButton(page, 'Send').click();

  await expect(getPaywallHeading(page)).toBeVisible();
});

test('batch signing shows the paywall after the trial', async ({ app, page }) => {
  await seedOfflineDevice(app, 31);

  await app.launch('/batch');

  await expect(getPaywallHeading(page)).toBeVisible();
});

test('a document can be exported and read after the trial', async ({ app, page }) => {
  await app.launch(`/packages/${await seedOfflineDevice(app, 31)}`);

  await getButton(page, 'Export').click();
  expect((await app.waitForSharedFile()).name).toBe('System access request.pdf');

  await getButton(page, '2 pages').click();
  await expectPageRendered(page);
});

test('the Library warns from the fifth day offline', async ({ app, page }) => {
  await seedOfflineDevice(app, 5);

  await app.launch();

  await expect(page.getByText('Connect within 2 days to keep signing')).toBeVisible();
});

test('after 8 days offline, Sign asks to connect and continues on reconnect', async ({ app, page }) => {
  await app.launch(`/packages/${await seedOfflineDevice(app, 8)}/sign`);
  await expectHeading(page, 'Connect to keep signing');

  await app.setOnline(true);

  await expectSignScreen(page);
});

test('Restore picks up an order that the operator activated, and signing continues', async ({
  app,
  page,
  backend,
}) => {
  const packageId = await app.withAccount(seedReceivedRequest);
  await setTrialAge(app, backend, 31);
  await app.signIn();
  await app.launch(`/packages/${packageId}/sign`);
  await placeOrder(page);
  const orderTitle = await page.getByText(/^Order CS-\d+$/).innerText();

  await runOrdersCommand(backend.databaseUrl, ['activate', orderTitle.replace('Order ', '')]);
  await getButton(page, 'Restore').click();

  await expectSignScreen(page);
});

test('Settings shows the trial days that the server reports @tablet', async ({ app, page, backend }) => {
  await setTrialAge(app, backend, 7);

  await app.launch('/settings');

  await expect(page.getByText('23 days left', { exact: true })).toBeVisible();
});

test('a failed purchase shows an error and can be repeated', async ({ app, page }) => {
  await app.launch('/settings/subscription');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.updateSettings({ billingFault: 'fail' });
  await placeOrder(page);
  await expect(page.getByRole('alert')).toContainText('The server had a problem');

  await app.updateSettings({ billingFault: 'none' });
  await getButton(page, 'Place order').click();

  await expect(page.getByText('Order CS-1001', { exact: true })).toBeVisible();
});
