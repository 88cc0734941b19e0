import { expect, type Page } from '@playwright/test';

import type { PageGeometry, PdfRect } from '@/core/pdf/document.type';
import { getDisplaySize, type Point, toDisplayRect } from '@/core/pdf/page-geometry';
import type { SampleDocument } from '@/dev/samples/sample-documents';
import { LETTER_PAGE } from '@/dev/testing/layout-builders';
import { importBytes } from '@/services/packages/import-document';
import type { Person } from '@/services/prepare/signer-editing';
import { getRectCenter } from '@/services/viewer/rect-math';

import type { AppInstance } from './app-instance';
import { expectPageRendered, getButton, getStableBox, getViewerPage } from './locators';
import { dragPointer, getPointIn } from './pointer';
import { isTabletLayout } from './screen-sizes';

type PaletteLabel = 'Signature' | 'Initials' | 'Date signed' | 'Text' | 'Checkbox';

/** Returns where the center of `rect` is on the screen. */
export async function getScreenPoint(page: Page, rect: PdfRect, geometry = LETTER_PAGE): Promise<Point> {
  const box = await getStableBox(getViewerPage(page));
  const scale = box.width / getDisplaySize(geometry).width;
  const center = getRectCenter(toDisplayRect(geometry, rect));
  return { x: box.x + center.x * scale, y: box.y + center.y * scale };
}

export async function launchPrepare(app: AppInstance, packageId: string): Promise<void> {
  await app.launch(`/packages/${packageId}/prepare`);
  await expectPageRendered(app.page);
}

/** Imports a sample document, opens it in Prepare and returns its package id. */
export async function prepareSample(app: AppInstance, { title, createPdf }: SampleDocument): Promise<string> {
  const bytes = await createPdf();
  const { packageId } = await app.withAccount((account) => importBytes(account, { bytes, title }));
  await launchPrepare(app, packageId);
  return packageId;
}

/** Drags a field for the active signer from the palette to the center of `rect`. */
export async function placeField(
  page: Page,
  label: PaletteLabel,
  rect: PdfRect,
  geometry?: PageGeometry,
): Promise<void> {
  const target = await getScreenPoint(page, rect, geometry);
  const paletteItem = getButton(page, `Add ${label}`);
  await paletteItem.hover();
  await dragPointer(page, [await getPointIn(paletteItem), target]);
  await expect(getButton(page, 'Delete field')).toBeVisible();
}

/** The new signer becomes the active one. */
export async function addSigner(page: Page, { name, email }: Person): Promise<void> {
  await getButton(page, 'Add signer').click();
  const sheet = page.getByRole('dialog', { name: 'Add signer', includeHidden: true });
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await sheet.getByRole('textbox', { name: 'Email' }).fill(email);
  await sheet.getByRole('button', { name: 'Add signer' }).click();
  await expect(sheet).toHaveCount(0);
}

/** `order` starts at 1. On a form with its own fields, the following taps assign them to this signer. */
export async function selectSigner(page: Page, order: number): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${order} `) }).click();
}

/** Does nothing on a tablet, where the side panel takes the place of the sheet. */
export async function closePhoneSheet(page: Page): Promise<void> {
  if (isTabletLayout(page)) return;
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function setSelectedFieldLabel(page: Page, label: string): Promise<void> {
  await getButton(page, 'Field settings').click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await closePhoneSheet(page);
}

export function failNextRecordWrite(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { keyValueStore } = window.previewControls.device;
    const setItem = keyValueStore.setItem.bind(keyValueStore);
    keyValueStore.setItem = () => {
      keyValueStore.setItem = setItem;
      return Promise.reject(new Error('Injected write failure'));
    };
  });
}
