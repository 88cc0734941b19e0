import { stringToUint8Array } from 'uint8array-extras';

import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { buildSamplePackage, buildTamperedPackage } from '@/dev/testing/seed-library';
import { REQUESTER } from '@/dev/testing/seed-signing';
import { expect, test } from '@/e2e/support/fixtures';
import {
  createSampleFile,
  expectPrepareScreen,
  getImportRow,
  importFromFiles,
} from '@/e2e/support/import-steps';
import { getPackageCard, getPackageCards } from '@/e2e/support/library-steps';

import { getButton } from './support/locators';

const { handReceipt, leaveRequest, systemAccessRequest } = SAMPLE_DOCUMENTS;
const TEXT_FILE = { name: 'Minutes.pdf', bytes: stringToUint8Array('Minutes of the staff meeting') };

test.beforeEach(({ app }) => app.setOnline(false));

test(
  'acceptance check 1: a 2-page PDF from Files appears as a Draft with 2 pages',
  { tag: '@tablet' },
  async ({ app, page }) => {
    await app.launch();
    await expect(page.getByText('No documents yet – import a PDF or photo.')).toBeVisible();

    await importFromFiles(app, [await createSampleFile(systemAccessRequest)]);
    await expectPrepareScreen(page);
    await getButton(page, 'Close').click();

    await expect(getPackageCard(page, systemAccessRequest.title)).toContainText('Draft');
    await expect(getPackageCard(page, systemAccessRequest.title)).toContainText('2 pages');
  },
);

test('rejects a file that is named like a PDF but is not one', async ({ app, page }) => {
  await app.launch();

  await importFromFiles(app, [TEXT_FILE]);

  await expect(getImportRow(page, TEXT_FILE.name)).toContainText('This file isn’t a PDF');
});

test('imports a PDF that is named like something else', async ({ app, page }) => {
  await app.launch();

  await importFromFiles(app, [{ name: 'attachment.dat', bytes: await leaveRequest.createPdf() }]);

  await expectPrepareScreen(page);
});

test('imports the other files when one of several is rejected', { tag: '@tablet' }, async ({ app, page }) => {
  await app.launch();

  await importFromFiles(app, [
    await createSampleFile(leaveRequest),
    TEXT_FILE,
    await createSampleFile(handReceipt),
  ]);

  await expect(getImportRow(page, TEXT_FILE.name)).toContainText('This file isn’t a PDF');
  await expect(getImportRow(page, handReceipt.title)).toContainText('Added to your Library');
  await getButton(page, 'Close').click();
  await expect(getPackageCards(page)).toHaveCount(2);
});

test('opens a received package in Package Detail', async ({ app, page }) => {
  const bytes = await app.withAccount((account) =>
    buildSamplePackage(account, { signers: [REQUESTER, 'me'], signatures: [{}] }),
  );
  await app.launch();

  await importFromFiles(app, [{ name: 'Request.pdf', bytes }]);

  await expect(page.getByText('Document received')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeEnabled();
});

test('opens a modified file in Package Detail with a warning', async ({ app, page }) => {
  const bytes = await app.withAccount(buildTamperedPackage);
  await app.launch();

  await importFromFiles(app, [{ name: 'Voucher.pdf', bytes }]);

  await expect(page.getByText('This file has been altered')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});
