import { seedTestRoot } from '@/dev/testing/seed-identities';
import {
  APPROVER,
  buildTamperedPackage,
  seedDivergedCopy,
  seedLibrary,
  seedOwnPackage,
  seedReceivedPackage,
} from '@/dev/testing/seed-library';
import { REQUESTER, SECURITY_MANAGER } from '@/dev/testing/seed-signing';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import { getPackageCard, swipeCard } from '@/e2e/support/library-steps';
import { queuePackage } from '@/services/outbox/queue-package';
import { continueOffline } from '@/services/session/account';
import { getUserKeyPrefix } from '@/store/create-stores';

import { captureScreen } from './capture-screen';

test('empty library', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'library-empty');
});

test('library with documents', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    const { completed } = await seedLibrary(account);
    await queuePackage(account, { packageId: completed, recipients: [REQUESTER.email] });
  });
  await app.setOnline(false);
  await app.launch();
  await expect(page.getByText('1 waiting to send')).toBeVisible();
  await captureScreen(page, 'library-offline');
});

test('library search', async ({ app, page }) => {
  await app.withAccount(seedLibrary);
  await app.launch();
  await expect(getPackageCard(page, 'Leave request')).toBeVisible();
  await captureScreen(page, 'library');

  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'library-no-matches');
});

test('library with problems', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedTestRoot(account);
    await seedReceivedPackage(account, {
      title: 'Request for temporary access to the consolidated personnel and property records system',
      signers: [REQUESTER, 'me'],
      signatures: [{}],
      ageMinutes: 90,
    });
    await seedReceivedPackage(account, {
      sampleName: 'handReceipt',
      signers: [REQUESTER, APPROVER],
      signatures: [{}, { issuer: null }],
      ageMinutes: 20,
    });
    await seedReceivedPackage(account, {
      sampleName: 'travelVoucher',
      signers: ['me', APPROVER],
      signatures: [{}],
      declineReason: 'The lodging receipt is missing.',
      ageMinutes: 40,
    });
    await seedDivergedCopy(account);
    await receiveBytes(account, await buildTamperedPackage(account));
  });
  await app.launch();
  await expect(page.getByText('2 await your signature')).toBeVisible();
  await captureScreen(page, 'library-problems');

  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreen(page, 'library-empty-filter');
});

test('library notices and deletion', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedTestRoot(account);
    await seedOwnPackage(account, {
      title: 'System access request',
      signers: ['me', SECURITY_MANAGER],
      signatures: [{}],
    });
    await account.keyValueStore.setItem(`${getUserKeyPrefix(account.getUser().id)}packages/unreadable`, '{');
    await continueOffline(account);
  });
  await app.launch();
  await expect(page.getByText('Your session ended')).toBeVisible();
  await captureScreen(page, 'library-notices');

  await swipeCard(page, 'System access request');
  await expect(page.getByText('never sent')).toBeVisible();
  await captureScreen(page, 'library-delete');
});
