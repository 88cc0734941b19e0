import { setApiFault } from '@/dev/fake-api/fault-client';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { buildTamperedPackage } from '@/dev/testing/seed-library';
import { SECURITY_MANAGER, seedAccessRequest, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { receiveBytes, signAsNextSigner } from '@/dev/testing/stored-packages';
import { test } from '@/e2e/support/fake-api-fixtures';
import { expect } from '@/e2e/support/fixtures';
import { expectHeading, getButton } from '@/e2e/support/locators';

import { captureScreen } from './capture-screen';

const LONG_TITLE =
  'Request and authorization for temporary duty travel of department personnel, fourth quarter';
const LONG_NAMED_SIGNER = {
  name: 'Maximiliana Featherstonehaugh-Villanueva',
  email: 'maximiliana.featherstonehaugh-villanueva.civ@logistics.agency.example',
};
const UNKNOWN_LINK = `cachetsign://download?packageId=${crypto.randomUUID()}&sha256=${'0'.repeat(64)}`;

test('send with the mail app', async ({ app, page }) => {
  const { id } = await app.withAccount(async (account) =>
    signAsNextSigner(account, await seedReceivedRequest(account, { signers: ['me', SECURITY_MANAGER] })),
  );
  await app.launch(`/packages/${id}/send`);
  await expect(getButton(page, 'Open mail app')).toBeVisible();
  await captureScreen(page, 'send');

  await page.getByLabel('Also send to').fill('records@agency');
  await getButton(page, 'Open mail app').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'send-invalid-address');

  await page.getByLabel('Also send to').fill('records@agency.example');
  await page.evaluate(() => (window.previewControls.device.mailComposer.result = 'opened'));
  await getButton(page, 'Open mail app').click();
  await expectHeading(page, 'Opened in mail app');
  await captureScreen(page, 'send-opened-in-mail-app');
});

test('send a draft through the Outbox', async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedAccessRequest(account, { title: LONG_TITLE, signers: [LONG_NAMED_SIGNER] }),
  );
  await app.setOnline(false);
  await app.launch(`/packages/${packageId}/send`);
  await expect(getButton(page, 'Send when online')).toBeVisible();
  await captureScreen(page, 'send-offline-draft');

  await getButton(page, 'Send when online').click();
  await expectHeading(page, 'It’s in your Outbox');
  await captureScreen(page, 'send-queued');

  await app.setOnline(true);
  await expectHeading(page, 'It’s on its way');
  await captureScreen(page, 'send-sent');
});

test('send an incomplete draft', async ({ app, page }) => {
  const { packageId } = await app.withAccount(async (account) =>
    receiveBytes(account, await createLeaveRequest()),
  );
  await app.launch(`/packages/${packageId}/send`);
  await expectHeading(page, 'It isn’t ready to send');
  await captureScreen(page, 'send-not-ready');
});

test('send a modified package', async ({ app, page }) => {
  const { packageId } = await app.withAccount(async (account) =>
    receiveBytes(account, await buildTamperedPackage(account)),
  );
  await app.updateSettings({ hasMailAccount: false });
  await app.launch(`/packages/${packageId}/send`);
  await expect(page.getByRole('alert')).toContainText('Document changed');
  await captureScreen(page, 'send-modified-without-mail-account');
});

test('export', async ({ app, page }) => {
  const packageIds = await app.withAccount(async (account) => ({
    draft: await seedAccessRequest(account),
    completed: (await signAsNextSigner(account, await seedAccessRequest(account))).id,
  }));
  for (const [status, packageId] of Object.entries(packageIds)) {
    await app.launch(`/packages/${packageId}`);
    await getButton(page, 'Export').click();
    await expect(page.getByRole('dialog', { name: 'Export' })).toBeVisible();
    await captureScreen(page, `export-${status}`);
  }
});

test('download before sign-in', async ({ signedOutApp, page }) => {
  await signedOutApp.launch(UNKNOWN_LINK);
  await getButton(page, 'Skip').click();
  await expect(page.getByText('once you sign in')).toBeVisible();
  await captureScreen(page, 'download-before-sign-in');
});

test('download', async ({ app, page, fakeBackend }) => {
  await setApiFault(fakeBackend.apiUrl, {
    mode: 'delay',
    delayMs: 600_000,
    pathSuffix: '/file',
    requestCount: 1,
  });
  await app.setOnline(false);
  await app.launch(UNKNOWN_LINK);
  await expectHeading(page, 'You’re offline');
  await captureScreen(page, 'download-offline');

  await app.setOnline(true);
  await expectHeading(page, 'Downloading your document…');
  await captureScreen(page, 'download-progress');

  await app.launch(UNKNOWN_LINK);
  await expectHeading(page, 'This document isn’t available');
  await captureScreen(page, 'download-not-found');

  await app.openDeepLink('cachetsign://download?packageId=1234&sha256=56');
  await expectHeading(page, 'This link is incomplete');
  await captureScreen(page, 'download-incomplete-link');
});
