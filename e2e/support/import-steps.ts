import { expect, type Locator, type Page } from '@playwright/test';

import type { NamedFile } from '@/dev/fakes/named-file.type';
import type { SampleDocument } from '@/dev/samples/sample-documents';

import type { AppInstance } from './app-instance';
import { expectHeading, expectPageRendered, getButton } from './locators';

export async function createSampleFile({ title, createPdf }: SampleDocument): Promise<NamedFile> {
  return { name: `${title}.pdf`, bytes: await createPdf() };
}

export function getFilesButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Files/ });
}

export function getTemplateButton(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Taps "+" on any tab. */
export async function openImport(page: Page): Promise<void> {
  await getButton(page, 'Import').click();
  await expect(page.getByRole('heading', { name: 'Import', exact: true })).toBeVisible();
}

/** Starts on any tab. A single file leads to Prepare or Package Detail; several stay listed on Import. */
export async function importFromFiles(app: AppInstance, files: NamedFile[]): Promise<void> {
  await openImport(app.page);
  await app.chooseFiles(getFilesButton(app.page), files);
}

/** Returns a file's row on the Import screen, which holds its outcome or its error. */
export function getImportRow(page: Page, fileName: string): Locator {
  return page.getByRole('listitem').filter({ hasText: fileName });
}

export async function expectPrepareScreen(page: Page): Promise<void> {
  await expectHeading(page, /^Prepare/);
  await expectPageRendered(page);
}
