import { TEST_PAIRING_CODE } from '@/dev/fakes/card/card-profiles';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { addInsertedCard, getPinAttempts, submitPairingCode } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';

import { expectHeading } from './support/locators';

test('adds an inserted CAC offline, without its PIN', async ({ app, page }) => {
  await app.setOnline(false);
  await app.launch('/identities');
  await expectHeading(page, 'No identities yet');

  await addInsertedCard(app);

  await expect(page.getByRole('button', { name: /Dana R\. Whitfield/ })).toBeVisible();
  expect(await getPinAttempts(page)).toEqual([]);
});

test('does not add the same certificate twice', async ({ app, page }) => {
  await app.withAccount(addTestCardIdentity);

  await app.launch('/identities/add-card');

  await expect(page.getByText('Already added')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add this card' })).toBeDisabled();
});

test.describe('over NFC', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.updateSettings({ isReaderAttached: false });
    await app.launch('/identities/add-card');
    await page.getByRole('radio', { name: 'Tap (NFC)' }).click();
    await page.getByRole('button', { name: 'Scan card' }).click();
  });

  test('adds a PIV card once its pairing code is correct', async ({ app, page }) => {
    await app.updateSettings({ cardProfileName: 'piv', isCardInNfcField: true });
    await submitPairingCode(page, '00000000');
    await expect(page.getByText('Pairing code incorrect')).toBeVisible();

    await submitPairingCode(page, TEST_PAIRING_CODE);
    await page.getByRole('button', { name: 'Add this card' }).click();

    await expect(page.getByText('Identity added')).toBeVisible();
  });

  test('asks for a reader when a CAC is tapped', async ({ app, page }) => {
    await app.updateSettings({ isCardInNfcField: true });

    await expectHeading(page, 'This card needs a reader');
  });

  test('cancels a scan', async ({ page }) => {
    await page.getByRole('button', { name: 'Cancel' }).click();

    await expectHeading(page, 'Tap your card');
  });
});
