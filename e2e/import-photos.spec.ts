import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import type { AppInstance } from '@/e2e/support/app-instance';
import { expect, test } from '@/e2e/support/fixtures';
import {
  createSampleFile,
  expectPrepareScreen,
  getFilesButton,
  openImport,
} from '@/e2e/support/import-steps';
import { getPackageCard } from '@/e2e/support/library-steps';
import { choosePhotos, createPhotos, getPhotoLibraryButton } from '@/e2e/support/photo-steps';
import { dragPointer, getPointIn } from '@/e2e/support/pointer';

import { getButton } from './support/locators';

const LETTER_PORTRAIT = '612x792';
const LETTER_LANDSCAPE = '792x612';

/** Creates the PDF, and returns the size of each of its pages in points. */
async function createPdf(app: AppInstance): Promise<string[]> {
  await getButton(app.page, 'Create PDF').click();
  await expectPrepareScreen(app.page);
  const pages = await app.withAccount(async ({ stores }) => {
    await stores.packageContents.loadAllRecords();
    return stores.packageContents.listRecords().flatMap((content) => content.pages);
  });
  return pages.map(({ cropBox }) => `${Math.round(cropBox.width)}x${Math.round(cropBox.height)}`);
}

test.beforeEach(async ({ app, page }) => {
  await app.setOnline(false);
  await app.launch();
  await openImport(page);
});

test(
  'acceptance check 2: three photos become a 3-page package',
  { tag: '@tablet' },
  async ({ app, page }) => {
    await choosePhotos(app, ['portrait', 'portrait', 'landscape']);
    await page.getByRole('textbox', { name: 'Document title' }).fill('Fuel receipts');
    await getButton(page, 'Create PDF').click();
    await expectPrepareScreen(page);
    await getButton(page, 'Close').click();

    await expect(getPackageCard(page, 'Fuel receipts')).toContainText('3 pages');
  },
);

test('reorders pages by dragging', { tag: '@tablet' }, async ({ app, page }) => {
  await choosePhotos(app, ['landscape', 'portrait', 'portrait']);

  await dragPointer(page, [
    await getPointIn(page.getByTestId('photo-handle-1')),
    await getPointIn(page.getByTestId('photo-handle-3')),
  ]);

  expect(await createPdf(app)).toEqual([LETTER_PORTRAIT, LETTER_PORTRAIT, LETTER_LANDSCAPE]);
});

test('moves an added photo with the buttons', async ({ app, page }) => {
  await choosePhotos(app, ['portrait']);
  await app.chooseFiles(getButton(page, 'Add photos'), await createPhotos(page, ['landscape']));

  await getButton(page, 'Move page 2 up').click();

  expect(await createPdf(app)).toEqual([LETTER_LANDSCAPE, LETTER_PORTRAIT]);
});

test('rotates a page', async ({ app, page }) => {
  await choosePhotos(app, ['portrait', 'portrait']);

  await getButton(page, 'Rotate page 2').click();

  expect(await createPdf(app)).toEqual([LETTER_PORTRAIT, LETTER_LANDSCAPE]);
});

test('leaves out a removed page', async ({ app, page }) => {
  await choosePhotos(app, ['portrait', 'landscape']);

  await getButton(page, 'Remove page 1').click();

  expect(await createPdf(app)).toEqual([LETTER_LANDSCAPE]);
});

test('uses A4 when it is chosen', async ({ app, page }) => {
  await choosePhotos(app, ['portrait']);

  await page.getByRole('radio', { name: 'A4' }).click();

  expect(await createPdf(app)).toEqual(['595x842']);
});

test('starts without the photos that were discarded', async ({ app, page }) => {
  await choosePhotos(app, ['portrait']);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await choosePhotos(app, ['landscape']);

  expect(await createPdf(app)).toEqual([LETTER_LANDSCAPE]);
});

test.describe('without photo access', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.updateSettings({ hasPhotoPermission: false });
    await getPhotoLibraryButton(page).click();
  });

  test('links to the system settings', async ({ page }) => {
    const [message] = await Promise.all([
      page.waitForEvent('console', (candidate) => candidate.type() === 'info'),
      getButton(page, 'Open Settings').click(),
    ]);

    expect(message.text()).toContain('system settings');
  });

  test('still imports from Files', async ({ app, page }) => {
    await getButton(page, 'Not now').click();

    await app.chooseFiles(getFilesButton(page), [await createSampleFile(SAMPLE_DOCUMENTS.handReceipt)]);

    await expectPrepareScreen(page);
  });
});

test('a long list renders its last page only once it is scrolled to', async ({ app, page }) => {
  const photos = await createPhotos(page, ['portrait']);
  await app.chooseFiles(getPhotoLibraryButton(page), Array.from({ length: 24 }, () => photos).flat());
  await getButton(page, 'Remove page 1').hover();
  await expect(getButton(page, 'Remove page 24')).toHaveCount(0);

  await page.mouse.wheel(0, 5000);

  await expect(getButton(page, 'Remove page 24')).toBeInViewport();
});
