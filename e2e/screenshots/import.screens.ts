import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { APPROVER, buildSamplePackage, buildTamperedPackage } from '@/dev/testing/seed-library';
import { REQUESTER, seedAccessRequest } from '@/dev/testing/seed-signing';
import { seedTemplate } from '@/dev/testing/seed-templates';
import type { AppInstance } from '@/e2e/support/app-instance';
import { expect, test } from '@/e2e/support/fixtures';
import {
  createSampleFile,
  getFilesButton,
  getImportRow,
  getTemplateButton,
} from '@/e2e/support/import-steps';
import { getButton } from '@/e2e/support/locators';
import { choosePhotos } from '@/e2e/support/photo-steps';
import { launchPrepare } from '@/e2e/support/prepare-steps';

import { captureScreen } from './capture-screen';

const { handReceipt, leaveRequest, travelVoucher } = SAMPLE_DOCUMENTS;
const LONG_TITLE =
  'Request for privileged access to the regional logistics and property accountability system';

/** Keeps every later import in progress. */
function suspendImports({ page }: AppInstance): Promise<void> {
  return page.evaluate(() => {
    const createPendingPromise = () => new Promise<never>(() => undefined);
    window.previewControls.device.fileSystem.copyExternalFile = createPendingPromise;
    window.createImageBitmap = createPendingPromise;
  });
}

test('files', async ({ app, page }) => {
  const incomingFiles = await app.withAccount(async (account) => [
    {
      name: 'System access request.pdf',
      bytes: await buildSamplePackage(account, { signers: [REQUESTER, 'me'], signatures: [{}] }),
    },
    { name: 'Travel voucher, November.pdf', bytes: await buildTamperedPackage(account) },
  ]);
  await app.launch('/import');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await captureScreen(page, 'import');

  await app.chooseFiles(getFilesButton(page), [
    { name: `${LONG_TITLE}.pdf`, bytes: await leaveRequest.createPdf() },
    { name: 'Duty roster.xlsx', bytes: new Uint8Array(2048) },
  ]);
  await app.openFiles(incomingFiles);
  await expect(getImportRow(page, 'Travel voucher')).toContainText('altered');
  await expect(getImportRow(page, 'Duty roster')).toContainText('isn’t a PDF');
  await captureScreen(page, 'import-results');

  await suspendImports(app);
  await app.chooseFiles(
    getFilesButton(page),
    await Promise.all([handReceipt, travelVoucher].map(createSampleFile)),
  );
  await expect(getImportRow(page, handReceipt.title)).toContainText('Checking');
  await captureScreen(page, 'import-progress');
});

test('photos', async ({ app, page }) => {
  await app.launch('/import');
  await choosePhotos(app, ['portrait', 'landscape', 'portrait']);
  await getButton(page, 'Rotate page 3').click();
  await captureScreen(page, 'import-photos');

  await getButton(page, 'Preview page 2').click();
  await captureScreen(page, 'import-photos-preview');
  await getButton(page, 'Close').click();

  await page.evaluate(() => window.previewControls.device.fileSystem.setCapacity(0));
  await getButton(page, 'Create PDF').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-photos-error');

  await suspendImports(app);
  await getButton(page, 'Create PDF').click();
  await expect(page.getByRole('dialog', { name: 'Creating your PDF' })).toBeVisible();
  await captureScreen(page, 'import-photos-progress');
});

test('no photos', async ({ app, page }) => {
  await app.updateSettings({ hasPhotoPermission: false });
  await app.launch('/import/photos');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureScreen(page, 'import-photos-empty');

  await getButton(page, 'Add photos').click();
  await expect(page.getByRole('dialog', { name: 'Photo access is off' })).toBeVisible();
  await captureScreen(page, 'import-photos-denied');
});

test('saving a template', async ({ app, page }) => {
  await launchPrepare(
    app,
    await app.withAccount((account) => seedAccessRequest(account, { signers: ['me', APPROVER] })),
  );
  await getButton(page, 'Save as template').click();
  await expect(getButton(page, 'Save template')).toBeVisible();
  await captureScreen(page, 'template-save');
});

test('starting from a template', async ({ app, page }) => {
  await app.withAccount(async (account) => {
    await seedTemplate(account, 'Access request');
    await seedTemplate(account, LONG_TITLE);
  });
  await app.launch('/import');
  await expect(getTemplateButton(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'template-list');

  await getTemplateButton(page, 'Access request').click();
  await expect(getButton(page, 'Create document')).toBeVisible();
  await captureScreen(page, 'template-roles');
});
