import { addDays } from 'date-fns';

import { seedTestRoot } from '@/dev/testing/seed-identities';
import { SECURITY_MANAGER, seedAppearance, seedLeaveRequest } from '@/dev/testing/seed-signing';
import {
  chooseAccountAction,
  getLockHeading,
  openCrashScreen,
  RENDER_FAULT_PATTERN,
} from '@/e2e/support/account-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading, getDialogButton } from '@/e2e/support/locators';
import { seedQueuedItem, seedSignedRequest } from '@/e2e/support/send-steps';

import { captureScreen } from './capture-screen';

test('settings and the app lock', async ({ app, page }) => {
  await app.withAccount(seedTestRoot);
  await app.withAccount(seedAppearance);
  await app.setTime(addDays(new Date(), 7));
  await app.launch('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(page, 'settings');

  await app.enterBackground();
  await expect(getLockHeading(page)).toBeVisible();
  await captureScreen(page, 'app-locked');
});

test('settings of a subscriber with a long name', async ({ installAppOnPage, page }) => {
  const app = await installAppOnPage(page, { name: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein' });
  await app.updateSettings({ billingEntitlement: 'active' });
  await app.launch('/settings');
  await expect(page.getByText('Annual plan')).toBeVisible();
  await captureScreen(page, 'settings-subscribed');
});

test('account', async ({ app, page }) => {
  await app.launch('/settings/account');
  await expectHeading(page, app.login.name);
  await captureScreen(page, 'account');

  for (const [action, name] of [
    ['Change name', 'account-name'],
    ['Sign out', 'account-sign-out'],
    ['Delete account', 'account-delete'],
  ] as const) {
    await chooseAccountAction(page, action);
    await captureScreen(page, name);
    await getDialogButton(page, 'Cancel').click();
  }
});

test('account with unsent work, offline', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedQueuedItem(account, SECURITY_MANAGER, 'Access request, logistics network and depot systems');
    await seedSignedRequest(account, SECURITY_MANAGER);
    await seedLeaveRequest(account);
  });
  await app.setOnline(false);
  await app.launch('/settings/account');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await captureScreen(page, 'account-offline');

  await chooseAccountAction(page, 'Sign out');
  await expect(page.getByRole('dialog', { name: '3 documents aren’t sent' })).toBeVisible();
  await captureScreen(page, 'account-unsent-work');
});

test('a crash', async ({ app, page, allowedErrors }) => {
  allowedErrors.push(RENDER_FAULT_PATTERN);
  await openCrashScreen(app);
  await captureScreen(page, 'crash');
});
