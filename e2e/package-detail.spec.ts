import { seedDivergedCopy, seedLibrary, seedReceivedPackage } from '@/dev/testing/seed-library';
import { REQUESTER, SECURITY_MANAGER } from '@/dev/testing/seed-signing';
import { buildReadOnlyForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import {
  chooseMenuAction,
  getHistory,
  getPackageCard,
  getPackageCards,
  getSignerRow,
} from '@/e2e/support/library-steps';

import { getButton } from './support/locators';

test('the history lists events newest first', async ({ app, page }) => {
  const { sent } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${sent}`);

  await expect(getHistory(page).getByRole('listitem')).toHaveText([
    /Sent to Marcus Okafor/,
    /signed/,
    /prepared it/,
    /Imported/,
  ]);
});

test("a certificate in another person's name is flagged", async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedReceivedPackage(account, {
      signers: [REQUESTER],
      signatures: [{ commonName: 'Jo Park', email: 'jo@example.gov' }],
    }),
  );
  await app.launch(`/packages/${packageId}`);

  await expect(getSignerRow(page, REQUESTER.name)).toContainText('Certificate: Jo Park');
  await expect(getSignerRow(page, REQUESTER.name)).toContainText('Doesn’t match this signer');
});

test('a page opens in the reader', async ({ app, page }) => {
  const { completed } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${completed}`);

  await getButton(page, 'Open page 2').click();

  await expect(page.getByText('Page 2 of 2')).toBeVisible();
});

test('a new title appears in the Library', async ({ app, page }) => {
  const { draft } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${draft}`);

  await chooseMenuAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('  Leave, March  ');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getPackageCard(page, 'Leave, March')).toBeVisible();
});

test('Duplicate opens an unsigned draft with the same signers', async ({ app, page }) => {
  const { sent } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${sent}`);

  await chooseMenuAction(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Hand receipt, Bravo Company (copy)' })).toBeVisible();
  await expect(getSignerRow(page, app.login.name)).toContainText('Your turn');
  await expect(getSignerRow(page, SECURITY_MANAGER.name)).toContainText('Pending');
});

test('"Request more signatures" prepares a draft that keeps the signatures', async ({ app, page }) => {
  const { completed } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${completed}`);

  await chooseMenuAction(page, 'Request more signatures');
  await expect(page).toHaveURL(/\/prepare$/);
  await app.launch();
  await getPackageCard(page, 'Travel voucher, December').filter({ hasText: 'Draft' }).click();

  await expect(page.getByRole('list', { name: 'Existing signatures' }).getByText('Valid')).toHaveCount(2);
});

test('"Sign as…" opens Sign for the next signer', async ({ app, page }) => {
  const { sent } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${sent}`);

  await getButton(page, 'Sign as…').click();

  await expect(page.getByRole('button', { name: 'Someone else, in person' })).toBeVisible();
});

test('"Use this copy" makes a diverged copy signable', async ({ app, page }) => {
  const { copyId } = await app.withAccount(seedDivergedCopy);
  await app.launch(`/packages/${copyId}`);

  await getButton(page, 'Use this copy').click();

  await expect(getButton(page, 'Sign')).toBeEnabled();
});

test('a package whose file is missing can be deleted', async ({ app, page }) => {
  const { draft } = await app.withAccount(seedLibrary);
  await app.withAccount(({ fileSystem, stores }) =>
    fileSystem.deletePath(stores.packages.getRecord(draft).pdfPath),
  );
  await app.launch(`/packages/${draft}`);
  await expect(page.getByText('This document’s file is missing')).toBeVisible();

  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getPackageCards(page)).toHaveCount(3);
});

test('a file that permits no signature is view only', async ({ app, page }) => {
  const { packageId } = await app.withAccount(async (account) =>
    receiveBytes(account, await buildReadOnlyForm()),
  );
  await app.launch(`/packages/${packageId}`);

  await expect(page.getByText('View only').last()).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeDisabled();
  await expect(getSignerRow(page, app.login.name)).toHaveCount(0);
});
