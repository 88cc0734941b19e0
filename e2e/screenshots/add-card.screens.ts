import { typeOnKeypad } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { expectHeading } from '@/e2e/support/locators';

import { captureScreen } from './capture-screen';

test('adding a card through a reader', async ({ app, page }) => {
  await app.updateSettings({ isReaderAttached: false, hasUsbPermission: false, isCardInserted: false });
  await app.launch('/identities/add-card');
  await expectHeading(page, 'Connect your card reader');
  await captureScreen(page, 'add-card-reader-missing');

  await app.updateSettings({ isReaderAttached: true });
  await expectHeading(page, 'Allow access to your reader');
  await captureScreen(page, 'add-card-usb-permission');

  await page.getByRole('button', { name: 'Allow access' }).click();
  await expectHeading(page, 'Insert your card');
  await captureScreen(page, 'add-card-card-missing');

  await app.updateSettings({ isCardInserted: true, isCardPaused: true });
  await expectHeading(page, 'Reading your card');
  await captureScreen(page, 'add-card-reading');

  await app.updateSettings({ isCardPaused: false });
  await expect(page.getByText('Recommended')).toBeVisible();
  await captureScreen(page, 'add-card-certificates');

  await app.updateSettings({ cardProfileName: 'expiredCac' });
  await page.getByRole('button', { name: 'Read the card again' }).click();
  await expect(page.getByText('This certificate has expired')).toBeVisible();
  await captureScreen(page, 'add-card-expired');
});

test('adding a card over NFC', async ({ app, page }) => {
  await app.updateSettings({ cardProfileName: 'piv', isReaderAttached: false, nfcState: 'absent' });
  await app.launch('/identities/add-card');
  await page.getByRole('radio', { name: 'Tap (NFC)' }).click();
  await expectHeading(page, 'This device has no NFC');
  await captureScreen(page, 'add-card-nfc-absent');

  await app.updateSettings({ nfcState: 'off' });
  await expectHeading(page, 'NFC is turned off');
  await captureScreen(page, 'add-card-nfc-off');

  await page.getByRole('button', { name: 'Open NFC settings' }).click();
  await expectHeading(page, 'Tap your card');
  await captureScreen(page, 'add-card-nfc-ready');

  await page.getByRole('button', { name: 'Scan card' }).click();
  await expectHeading(page, 'Hold your card');
  await captureScreen(page, 'add-card-nfc-scan');

  await app.updateSettings({ isCardInNfcField: true });
  await typeOnKeypad(page, '123');
  await captureScreen(page, 'add-card-pairing-code');
});
