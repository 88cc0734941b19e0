import { WRONG_PIN } from '@/dev/fakes/card/card-profiles';
import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { launchAtAuthentication } from '@/e2e/support/authentication-steps';
import { removeCardAtNextCommand, submitPin, typeOnKeypad } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading } from '@/e2e/support/locators';
import { deleteEncryptedKey } from '@/services/identities/key-storage';

import { captureScreen } from './capture-screen';

test('entering a card PIN until the card locks', async ({ app, page }) => {
  await app.withAccount(addTestCardIdentity);
  await launchAtAuthentication(app);
  await typeOnKeypad(page, '9999');
  await expect(page.getByText('3 attempts left')).toBeVisible();
  await captureScreen(page, 'authenticate-pin');

  await submitPin(page, '99');
  await expect(page.getByText('PIN incorrect · 2 attempts left')).toBeVisible();
  await captureScreen(page, 'authenticate-pin-incorrect');

  await submitPin(page, WRONG_PIN);
  await submitPin(page, WRONG_PIN);
  await expectHeading(page, 'This is your last attempt');
  await captureScreen(page, 'authenticate-last-attempt');

  await page.getByRole('button', { name: 'Use my last attempt' }).click();
  await expectHeading(page, 'Your card is locked');
  await captureScreen(page, 'authenticate-locked');

  await page.getByRole('button', { name: 'Use another identity' }).click();
  await expect(page.getByRole('dialog', { name: 'Sign with' })).toBeVisible();
  await captureScreen(page, 'authenticate-identity-picker');
});

test('problems with a card in a reader', async ({ app, page }) => {
  await app.withAccount(addTestCardIdentity);
  await app.updateSettings({ isReaderAttached: false, isCardInNfcField: true });
  await launchAtAuthentication(app);
  await expectHeading(page, 'Connect your card reader');
  await captureScreen(page, 'authenticate-reader-missing');

  await page.getByRole('radio', { name: 'Tap (NFC)' }).click();
  await submitPin(page);
  await expectHeading(page, 'This card needs a reader');
  await captureScreen(page, 'authenticate-reader-required');

  await page.getByRole('button', { name: 'Use a card reader' }).click();
  await app.updateSettings({ cardProfileName: 'piv', isReaderAttached: true });
  await expectHeading(page, 'This is a different card');
  await captureScreen(page, 'authenticate-wrong-card');

  await app.updateSettings({ cardProfileName: 'cac' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('3 attempts left')).toBeVisible();
  await app.updateSettings({ isCardPaused: true });
  await submitPin(page);
  await expect(page.getByText('Keep your card in the reader.')).toBeVisible();
  await captureScreen(page, 'authenticate-signing');

  await removeCardAtNextCommand(page);
  await app.updateSettings({ isCardPaused: false });
  await expectHeading(page, 'The card was removed');
  await captureScreen(page, 'authenticate-card-removed');
});

test('signing over NFC', async ({ app, page }) => {
  await app.withAccount((account) => addTestCardIdentity(account, { cardProfileName: 'pivEc' }));
  await app.updateSettings({ cardProfileName: 'pivEc', isReaderAttached: false, isCardInNfcField: true });
  await launchAtAuthentication(app);
  await expect(page.getByText('Tap after PIN')).toBeVisible();
  await captureScreen(page, 'authenticate-nfc-pin');

  for (let entryIndex = 0; entryIndex < 3; entryIndex++) await submitPin(page, WRONG_PIN);
  await expectHeading(page, 'Stopped after 3 wrong PINs');
  await captureScreen(page, 'authenticate-entry-limit');
});

test('a certificate outside its validity', async ({ app, page }) => {
  await app.setTime(new Date('2022-01-01'));
  await app.withAccount((account) => addTestCardIdentity(account, { cardProfileName: 'expiredCac' }));
  await app.setTime(new Date());
  await launchAtAuthentication(app);
  await expectHeading(page, 'This certificate has expired');
  await captureScreen(page, 'authenticate-certificate-expired');
});

test('entering a password', async ({ app, page }) => {
  const { keyRef } = await app.withAccount(seedSoftwareIdentity);
  await launchAtAuthentication(app);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await captureScreen(page, 'authenticate-password');

  await page.getByRole('button', { name: 'Sign document' }).click();
  await expect(page.getByText('Password incorrect')).toBeVisible();
  await captureScreen(page, 'authenticate-password-incorrect');

  await app.withAccount((account) => deleteEncryptedKey(account.secureStore, keyRef));
  await launchAtAuthentication(app);
  await expectHeading(page, 'key is missing');
  await captureScreen(page, 'authenticate-key-missing');
});
