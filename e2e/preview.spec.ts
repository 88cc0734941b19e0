import { stringToUint8Array } from 'uint8array-extras';

import { waitForMail } from '@/dev/mail-inbox/inbox-client';
import { expect, test } from '@/e2e/support/fixtures';

import { expectHeading } from './support/locators';

const BYTES = stringToUint8Array('%PDF-1.7');

test('the preview keeps a written file across a restart', async ({ signedOutApp, page }) => {
  await signedOutApp.launch();
  await page.evaluate((bytes) => window.previewControls.device.fileSystem.writeFile('a/b.pdf', bytes), BYTES);

  await signedOutApp.launch();

  expect((await page.evaluate(() => window.previewControls.takeSnapshot())).files).toEqual([
    ['a/b.pdf', BYTES],
  ]);
});

test('a file written in Node reaches the share sheet of the preview', async ({ app, page }) => {
  await app.withAccount(({ fileSystem }) => fileSystem.writeFile('a/Leave request.pdf', BYTES));
  await app.launch();

  await page.evaluate(() => {
    const { fileSystem, shareSheet } = window.previewControls.environment.adapters;
    return shareSheet.shareFile(fileSystem.getUri('a/Leave request.pdf'), 'application/pdf');
  });

  expect(await app.waitForSharedFile()).toMatchObject({ name: 'Leave request.pdf', bytes: BYTES });
});

test('API requests fail while the preview is offline', async ({ signedOutApp, page, backend }) => {
  await signedOutApp.launch();

  await signedOutApp.setOnline(false);

  await expect(page.evaluate((url) => fetch(url), `${backend.apiUrl}/me`)).rejects.toThrow(
    'Network request failed',
  );
});

test('a test login in the dev panel signs in', async ({ signedOutApp, page }) => {
  await signedOutApp.launch('/', { showsDevPanel: true });
  await page.getByRole('button', { name: 'Open the dev panel' }).click();

  await page.getByRole('button', { name: /^Linh Nguyễn/ }).click();

  await expectHeading(page, 'Library');
});

test('the inbox in the dev panel opens a sign-in link', async ({ signedOutApp, page, backend }) => {
  const { email } = signedOutApp.login;
  await signedOutApp.launch('/sign-in', { showsDevPanel: true });
  await page.getByRole('textbox').fill(email);
  await page.getByRole('textbox').press('Enter');
  await waitForMail(backend.inboxUrl, email);

  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  await page.getByRole('button', { name: email }).click();

  await expect(page).toHaveURL(/\/name$/);
});
