import { TEST_PAIRING_CODE, WRONG_PIN } from '@/dev/fakes/card/card-profiles';
import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { launchAtAuthentication } from '@/e2e/support/authentication-steps';
import {
  getPinAttempts,
  removeCardAtNextCommand,
  submitPairingCode,
  submitPin,
} from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import {
  drawSignature,
  expectSigned,
  finishFields,
  startSigningAs,
  submitPassword,
} from '@/e2e/support/sign-steps';

import { expectHeading } from './support/locators';

test.describe('with a CAC', () => {
  test.beforeEach(async ({ app }) => {
    await app.withAccount(addTestCardIdentity);
    await app.setOnline(false);
  });

  test('acceptance check 6: card PIN lock', async ({ app, page }) => {
    await launchAtAuthentication(app);

    await submitPin(page, WRONG_PIN);
    await expect(page.getByText('PIN incorrect · 2 attempts left')).toBeVisible();
    await submitPin(page, WRONG_PIN);
    await expect(page.getByText('PIN incorrect · 1 attempt left')).toBeVisible();
    await submitPin(page, WRONG_PIN);
    await page.getByRole('button', { name: 'Use my last attempt' }).click();
    await expectHeading(page, 'Your card is locked');

    await expect(page.getByRole('button', { name: 'Sign document' })).toBeHidden();
    expect(await getPinAttempts(page)).toEqual(['rejected', 'rejected', 'rejected']);
  });

  test('signs after the card was removed during the first try', async ({ app, page }) => {
    await launchAtAuthentication(app);
    await expect(page.getByText('3 attempts left')).toBeVisible();
    await removeCardAtNextCommand(page);
    await submitPin(page);
    await expectHeading(page, 'The card was removed');

    await page.getByRole('button', { name: 'Try again' }).click();
    await expectHeading(page, 'Insert your card');
    await app.updateSettings({ isCardInserted: true });
    await submitPin(page);

    await expectSigned(page);
  });

  test('offers the other identities when the reader is missing', async ({ app, page }) => {
    await app.withAccount(seedSoftwareIdentity);
    await app.updateSettings({ isReaderAttached: false });
    await launchAtAuthentication(app);
    await expectHeading(page, 'Connect your card reader');

    await page.getByRole('button', { name: 'Use another identity' }).click();
    await page.getByRole('radio', { name: /Certificate file/ }).click();
    await submitPassword(page);

    await expectSigned(page);
  });

  test('signs with the card of a guest, and does not save it', async ({ app, page }) => {
    await startSigningAs(app, 'Someone else, in person');
    await drawSignature(page);
    await finishFields(page);
    await expectHeading(page, 'Enter your card PIN');
    await app.updateSettings({ isCardInserted: false });
    await expectHeading(page, 'Insert your card');

    await app.updateSettings({ cardProfileName: 'piv', isCardInserted: true });
    await expect(page.getByText('Marcus Okafor', { exact: true }).filter({ visible: true })).toBeVisible();
    await submitPin(page);

    await expectSigned(page);
    expect(await app.withAccount(({ stores }) => stores.identities.listRecords())).toHaveLength(1);
  });
});

test('signs over NFC with one PIN entry although the pairing code is asked for in between', async ({
  app,
  page,
}) => {
  await app.withAccount((account) =>
    addTestCardIdentity(account, { cardProfileName: 'piv', pairingCode: null }),
  );
  await app.updateSettings({ cardProfileName: 'piv', isReaderAttached: false, isCardInNfcField: true });
  await launchAtAuthentication(app);

  await submitPin(page);
  await submitPairingCode(page, TEST_PAIRING_CODE);

  await expectSigned(page);
  expect(await getPinAttempts(page)).toEqual(['accepted']);
});
