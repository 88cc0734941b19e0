import { setApiFault } from '@/dev/fake-api/fault-client';
import { REQUESTER, SECURITY_MANAGER } from '@/dev/testing/seed-signing';
import { test } from '@/e2e/support/fake-api-fixtures';
import { expect } from '@/e2e/support/fixtures';
import { expectHeading, getButton } from '@/e2e/support/locators';
import { expectItemState, seedQueuedItem, seedSentItem } from '@/e2e/support/send-steps';
import { updateItem } from '@/services/outbox/outbox-items';
import { continueOffline } from '@/services/session/account';

import { captureScreen } from './capture-screen';

test('empty Outbox', async ({ app, page }) => {
  await app.launch('/outbox');
  await expectHeading(page, 'Nothing waiting to send');
  await captureScreen(page, 'outbox-empty');
});

test('Outbox that is waiting', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedSentItem(account, REQUESTER, 'Hand receipt');
    await seedQueuedItem(account, SECURITY_MANAGER);
  });
  await app.setOnline(false);
  await app.launch('/outbox');
  await expectItemState(page, 'Queued');
  await captureScreen(page, 'outbox-offline');

  await getButton(page, 'Don’t send').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'outbox-cancel');

  await app.withAccount(continueOffline);
  await app.setOnline(true);
  await app.launch('/outbox');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'outbox-waiting-for-sign-in');
});

test('Outbox with errors', async ({ app, page, fakeBackend }) => {
  await app.withAccount(async (account) => {
    await seedSentItem(account, REQUESTER, 'Hand receipt');
    const { id } = await seedQueuedItem(account, SECURITY_MANAGER);
    await updateItem(account, id, { state: 'failed', attempts: 5, lastError: 'requestTimeout' });
  });
  await app.launch('/outbox');
  await expectItemState(page, 'Failed');
  await captureScreen(page, 'outbox-failed');

  await setApiFault(fakeBackend.apiUrl, { mode: 'refuse', code: 'serviceUnavailable', pathSuffix: '/file' });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry now')).toBeVisible();
  await captureScreen(page, 'outbox-retrying');

  await setApiFault(fakeBackend.apiUrl, { mode: 'delay', delayMs: 600_000, pathSuffix: '/file' });
  await app.enterForeground();
  await expectItemState(page, 'Sending');
  await captureScreen(page, 'outbox-sending');
});
