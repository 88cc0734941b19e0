import { APPROVER, seedLibrary, seedOwnPackage, seedReceivedPackage } from '@/dev/testing/seed-library';
import { REQUESTER } from '@/dev/testing/seed-signing';
import { expect, test } from '@/e2e/support/fixtures';
import {
  chooseMenuAction,
  getPackageCard,
  getPackageCards,
  getSignerRow,
  openPackage,
  swipeCard,
} from '@/e2e/support/library-steps';
import { continueOffline } from '@/services/session/account';

import { getButton } from './support/locators';

test.describe('a library with one package for each filter', () => {
  test.beforeEach(async ({ app }) => {
    await app.withAccount(seedLibrary);
    await app.launch();
  });

  test('each filter shows only its packages', async ({ page }) => {
    const titlesByFilter = {
      Draft: /Leave request/,
      'Awaiting me': /System access request/,
      Sent: /Hand receipt/,
      Completed: /Travel voucher/,
    };
    for (const [filter, title] of Object.entries(titlesByFilter)) {
      await page.getByRole('radio', { name: filter }).click();
      await expect(getPackageCards(page)).toHaveText([title]);
    }
  });

  test('search finds a signer typed without accents', async ({ page }) => {
    await page.getByRole('searchbox').fill('NGUYEN');

    await expect(getPackageCards(page)).toHaveText([/Travel voucher/]);
  });

  test('a search without matches leads back to all packages', async ({ page }) => {
    await page.getByRole('searchbox').fill('zebra');
    await getButton(page, 'Show all documents').click();

    await expect(getPackageCards(page)).toHaveCount(4);
  });

  test('a swipe deletes a package after confirmation', async ({ app, page }) => {
    await swipeCard(page, 'Leave request');
    await getButton(page, 'Delete').click();
    await expect(getPackageCards(page)).toHaveCount(3);
    await app.launch();

    await expect(getPackageCards(page)).toHaveText([/System access/, /Hand receipt/, /Travel voucher/]);
  });

  test('a cancelled swipe leaves the package usable', async ({ page }) => {
    await swipeCard(page, 'Leave request');
    await getButton(page, 'Cancel').click();
    await openPackage(page, 'Leave request');

    await expect(getButton(page, 'Prepare')).toBeVisible();
  });

  test('a long press opens the menu of a package', async ({ page }) => {
    await getPackageCard(page, 'Leave request').hover();
    await page.mouse.down();

    await expect(page.getByRole('dialog', { name: 'Leave request' })).toBeVisible();
  });

  test('a tablet shows the selected package beside the list', { tag: '@tablet-only' }, async ({ page }) => {
    await openPackage(page, 'Travel voucher, December');

    await expect(getSignerRow(page, APPROVER.name)).toBeVisible();
    await expect(getPackageCards(page)).toHaveCount(4);
  });

  test('a tablet selects another package after a deletion', { tag: '@tablet-only' }, async ({ page }) => {
    await chooseMenuAction(page, 'Delete');
    await page
      .getByRole('dialog', { name: 'Delete this document?' })
      .getByRole('button', { name: 'Delete' })
      .click();

    await expect(page.getByRole('heading', { name: 'Hand receipt, Bravo Company' })).toBeVisible();
  });

  test('a tablet shows a duplicate that the filter would hide', { tag: '@tablet-only' }, async ({ page }) => {
    await page.getByRole('radio', { name: 'Completed' }).click();
    await chooseMenuAction(page, 'Duplicate');

    await expect(page.getByRole('heading', { name: 'Travel voucher, December (copy)' })).toBeVisible();
  });
});

test('an empty library says what to do', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByText('No documents yet – import a PDF or photo.', { exact: true })).toBeVisible();
});

test('deleting warns of a signature that was never sent', async ({ app, page }) => {
  await app.withAccount((account) =>
    seedOwnPackage(account, { title: 'Orders', signers: ['me'], signatures: [{}] }),
  );
  await app.launch();

  await swipeCard(page, 'Orders');

  await expect(page.getByRole('dialog')).toContainText('It has a signature that was never sent');
});

test('several packages that await the user lead to batch signing', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedReceivedPackage(account, { signers: ['me'] });
    await seedReceivedPackage(account, { signers: ['me', REQUESTER] });
  });
  await app.launch();

  await page.getByRole('button', { name: '2 await your signature' }).click();

  await expect(page).toHaveURL(/\/batch$/);
});

test('a session that continued offline can return to sign-in', async ({ app, page }) => {
  await app.withAccount(continueOffline);
  await app.launch();

  await getButton(page, 'Sign in').click();

  await expect(page).toHaveURL(/\/sign-in$/);
});
