import { addDays } from 'date-fns/addDays';

import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { expect, test } from '@/e2e/support/fixtures';
import { createPkcs12File, fillNewPassword, submitFilePassword } from '@/e2e/support/identity-steps';
import { deleteEncryptedKey } from '@/services/identities/key-storage';

import { captureScreen } from './capture-screen';

test('identity list and details', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await addTestCardIdentity(account);
    await seedSoftwareIdentity(account, { issuer: null, notAfter: addDays(new Date(), 21) });
  });
  await app.launch('/identities');
  await expect(page.getByText('Expires in 21 days')).toBeVisible();
  await captureScreen(page, 'identities');

  await page.getByRole('button', { name: 'Common Access Card' }).click();
  await expect(page.getByText('Not trusted on this device')).toBeVisible();
  await captureScreen(page, 'identity-card');

  await page.getByRole('button', { name: 'Not trusted on this device' }).click();
  await captureScreen(page, 'identity-root-missing');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Expires in 21 days' }).click();
  await expect(page.getByText('Trusted on this device only')).toBeVisible();
  await captureScreen(page, 'identity-expiring');

  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen(page, 'identity-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete identity' }).click();
  await captureScreen(page, 'identity-delete');
});

test('reviewing the root of an imported identity', async ({ app, page }) => {
  const identity = await app.withAccount(seedSoftwareIdentity);
  await app.launch(`/identities/${identity.id}`);
  await page.getByRole('button', { name: 'Not trusted on this device' }).click();
  await expect(page.getByRole('button', { name: 'Trust this root' })).toBeVisible();
  await captureScreen(page, 'identity-root-review');
});

test('identities that cannot sign', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await addTestCardIdentity(account);
    const commonName = 'Maria Guadalupe Fernández-Villanueva de la Cruz (Contractor)';
    await deleteEncryptedKey(
      account.secureStore,
      (await seedSoftwareIdentity(account, { commonName })).keyRef,
    );
  });
  await app.setTime(new Date('2045-01-01'));
  await app.launch('/identities');
  await expect(page.getByText('Key missing')).toBeVisible();
  await captureScreen(page, 'identities-unusable');

  await page.getByRole('button', { name: 'Key missing' }).click();
  await expect(page.getByText('Keys aren’t restored from backups')).toBeVisible();
  await captureScreen(page, 'identity-key-missing');
});

test('creating the first identity', async ({ app, page }) => {
  await app.launch('/identities');
  await expect(page.getByText('No identities yet')).toBeVisible();
  await captureScreen(page, 'identities-empty');

  await page.getByRole('button', { name: 'Self-signed' }).click();
  await expect(page.getByLabel('Full name')).toBeVisible();
  await captureScreen(page, 'add-self-signed');

  await fillNewPassword(page, 'short', 'other');
  await page.getByRole('button', { name: 'Create identity' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 8 characters.',
    'The passwords don’t match.',
  ]);
  await captureScreen(page, 'add-self-signed-invalid');
});

test('importing a certificate file', async ({ app, page }) => {
  const chooseButton = page.getByRole('button', { name: 'Choose file' });
  await app.launch('/identities/add-file');
  await expect(chooseButton).toBeVisible();
  await captureScreen(page, 'add-file');

  await app.chooseFiles(chooseButton, [{ name: 'orders.pdf', bytes: new Uint8Array(8) }]);
  await expect(page.getByRole('alert')).toContainText('This isn’t a .p12 or .pfx file');
  await captureScreen(page, 'add-file-wrong-type');

  await app.chooseFiles(chooseButton, [
    await createPkcs12File({ notAfter: new Date('2024-03-03T12:00:00Z') }),
  ]);
  await submitFilePassword(page, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText('Password incorrect');
  await captureScreen(page, 'add-file-password-incorrect');

  await submitFilePassword(page);
  await expect(page.getByRole('alert')).toContainText('It expired on 3 Mar 2024');
  await captureScreen(page, 'add-file-expired');

  await app.chooseFiles(page.getByRole('button', { name: 'Change file' }), [await createPkcs12File({}, '')]);
  await submitFilePassword(page, '');
  await expect(page.getByText('This file has no password')).toBeVisible();
  await captureScreen(page, 'add-file-new-password');
});
