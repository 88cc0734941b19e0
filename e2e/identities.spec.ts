import { seedSoftwareIdentity, TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';
import { unlockSoftwareKey } from '@/services/identities/software-identity';

import type { AppInstance } from './support/app-instance';
import { expect, test } from './support/fixtures';
import {
  addSelfSignedIdentity,
  chooseCertificateFile,
  createPkcs12File,
  fillNewPassword,
  submitFilePassword,
} from './support/identity-steps';

/** Returns the certificate name of each stored identity. Rejects unless `TEST_KEY_PASSWORD` unlocks them all. */
function listUnlockedNames(app: AppInstance): Promise<string[]> {
  return app.withAccount(async (account) => {
    const identities = account.stores.identities.listRecords();
    const keys = await Promise.all(
      identities.map((identity) => unlockSoftwareKey(account, identity, TEST_KEY_PASSWORD)),
    );
    return keys.map(({ certificate }) => certificate.displayName);
  });
}

test.beforeEach(({ app }) => app.setOnline(false));

test('acceptance check 11: certificate password', async ({ app, page }) => {
  await app.launch('/identities');
  await chooseCertificateFile(app, await createPkcs12File());

  await submitFilePassword(page, 'wrong password');

  await expect(page.getByRole('alert')).toHaveText('Password incorrect');
  expect(await app.withAccount(({ stores }) => stores.identities.listRecords())).toEqual([]);
});

test('a certificate file becomes an identity that its password unlocks', async ({ app, page }) => {
  await app.launch('/identities');
  await chooseCertificateFile(app, await createPkcs12File());

  await submitFilePassword(page);

  await expect(page.getByRole('button', { name: 'Alex J. Kim' })).toContainText('Default');
  expect(await listUnlockedNames(app)).toEqual(['Alex J. Kim']);
});

test('a certificate file without a password is stored under a new one', async ({ app, page }) => {
  await app.launch('/identities');
  await chooseCertificateFile(app, await createPkcs12File({}, ''));
  await submitFilePassword(page, '');

  await fillNewPassword(page);
  await page.getByRole('button', { name: 'Import identity' }).click();

  await expect(page.getByText('Identity added')).toBeVisible();
  expect(await listUnlockedNames(app)).toEqual(['Alex J. Kim']);
});

test(
  'a self-signed identity is created in the name of the user',
  { tag: '@tablet' },
  async ({ app, page }) => {
    await app.launch('/identities');

    await addSelfSignedIdentity(page);

    await expect(page.getByRole('button', { name: app.login.name })).toContainText('Self-signed');
    expect(await listUnlockedNames(app)).toEqual([app.login.name]);
  },
);

for (const route of ['/identities/add-self-signed', '/identities/add-file']) {
  test(`${route} is hidden from screen capture`, async ({ app, page }) => {
    await app.launch(route);

    await expect
      .poll(() => page.evaluate(() => window.previewControls.device.screenCaptureGuard.isCapturePrevented()))
      .toBe(true);
  });
}

test.describe('the details of a second identity', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.withAccount(async (account) => {
      await seedSoftwareIdentity(account);
      await seedSoftwareIdentity(account, { commonName: 'Supply Office' });
    });
    await app.launch('/identities');
    await page.getByRole('button', { name: 'Supply Office' }).click();
  });

  test('rename it', async ({ page }) => {
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Logistics');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Logistics' })).toBeVisible();
  });

  test('make it the default across a restart', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Make default' }).click();
    await expect(page.getByText('Default identity changed')).toBeVisible();

    await app.launch('/identities');

    await expect(page.getByRole('button', { name: 'Supply Office' })).toContainText('Default');
  });

  test('delete it', { tag: '@tablet' }, async ({ app, page }) => {
    await page.getByRole('button', { name: 'Delete identity' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('button', { name: app.login.name })).toBeVisible();
    expect(await listUnlockedNames(app)).toEqual([app.login.name]);
  });

  test('trust its root after a review', async ({ page }) => {
    await page.getByRole('button', { name: 'Not trusted on this device' }).click();
    await expect(page.getByRole('dialog')).toContainText('Example Agency Root CA');

    await page.getByRole('button', { name: 'Trust this root' }).click();

    await expect(page.getByText('Trusted on this device', { exact: true })).toBeVisible();
  });
});
