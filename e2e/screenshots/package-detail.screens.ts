import { seedTestRoot } from '@/dev/testing/seed-identities';
import {
  APPROVER,
  buildTamperedPackage,
  seedDivergedCopy,
  seedLibrary,
  seedReceivedPackage,
} from '@/dev/testing/seed-library';
import { REQUESTER, SECURITY_MANAGER } from '@/dev/testing/seed-signing';
import { buildReadOnlyForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import { getHistory } from '@/e2e/support/library-steps';
import { getButton, getViewerPage } from '@/e2e/support/locators';
import type { AccountContext } from '@/services/account-context';

import { captureScreen } from './capture-screen';

/** Each function stores a package in one state and returns its id. */
const STATE_SEEDS: Record<string, (account: AccountContext) => Promise<string>> = {
  draft: async (account) => (await seedLibrary(account)).draft,
  sent: async (account) => (await seedLibrary(account)).sent,
  waiting: (account) =>
    seedReceivedPackage(account, { signers: [REQUESTER, SECURITY_MANAGER, 'me'], signatures: [{}] }),
  unverified: (account) =>
    seedReceivedPackage(account, {
      signers: [REQUESTER, APPROVER, SECURITY_MANAGER],
      signatures: [{}, { issuer: null }, { commonName: 'PARK.JO.0000000003', email: 'jo.park@example.gov' }],
    }),
  declined: (account) =>
    seedReceivedPackage(account, {
      sampleName: 'travelVoucher',
      signers: ['me', APPROVER],
      signatures: [{}],
      declineReason: 'The lodging receipt for 14 December is missing.',
    }),
  modified: async (account) => (await receiveBytes(account, await buildTamperedPackage(account))).packageId,
  copy: async (account) => (await seedDivergedCopy(account)).copyId,
  'read-only': async (account) => (await receiveBytes(account, await buildReadOnlyForm())).packageId,
  async 'missing-file'(account) {
    const { awaitingMe } = await seedLibrary(account);
    await account.fileSystem.deletePath(account.stores.packages.getRecord(awaitingMe).pdfPath);
    return awaitingMe;
  },
};

for (const [stateName, seedState] of Object.entries(STATE_SEEDS)) {
  test(`package detail: ${stateName}`, async ({ app, page }) => {
    await app.withAccount(seedTestRoot);
    await app.launch(`/packages/${await app.withAccount(seedState)}`);
    await expect(getHistory(page)).toBeVisible();
    await captureScreen(page, `detail-${stateName}`);
  });
}

test('package detail, its menu and the reader', async ({ app, page }) => {
  const { awaitingMe, completed } = await app.withAccount(seedLibrary);
  await app.launch(`/packages/${awaitingMe}`);
  await expect(getButton(page, 'Sign')).toBeEnabled();
  await captureScreen(page, 'detail');

  await getButton(page, 'Open page 1').click();
  await expect(getViewerPage(page)).toBeVisible();
  await captureScreen(page, 'reader');

  await app.launch(`/packages/${completed}`);
  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Request more signatures')).toBeVisible();
  await captureScreen(page, 'detail-menu');
});
