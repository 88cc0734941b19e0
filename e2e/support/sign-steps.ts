import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';

import type { AppInstance } from './app-instance';
import { dragPointer, getPointIn, type Point } from './pointer';
import { getButton, getViewerPage, isTabletLayout } from './prepare-steps';

/** In fractions of the canvas. */
const SIGNATURE_STROKE: Point[] = [
  { x: 0.22, y: 0.2 },
  { x: 0.3, y: 0.68 },
  { x: 0.42, y: 0.4 },
  { x: 0.48, y: 0.66 },
  { x: 0.6, y: 0.44 },
  { x: 0.66, y: 0.64 },
  { x: 0.88, y: 0.46 },
];

export async function launchSign(app: AppInstance, packageId: string): Promise<void> {
  await app.launch(`/packages/${packageId}/sign`);
  await expect(getViewerPage(app.page)).toHaveAttribute('aria-busy', 'false');
}

/** A field's box on the page. */
export function getFieldBox(
  page: Page,
  label: string,
  state: 'empty' | 'filled' | 'needs attention',
): Locator {
  return getButton(page, `${label}, ${state}`);
}

export function getCanvas(page: Page): Locator {
  return page.getByRole('img', { name: 'Drawing area' });
}

export async function drawStroke(page: Page, fractions = SIGNATURE_STROKE): Promise<void> {
  const canvas = getCanvas(page);
  await canvas.hover();
  const points = await Promise.all(fractions.map((fraction) => getPointIn(canvas, fraction)));
  await dragPointer(page, [await getPointIn(canvas, { x: 0.12, y: 0.7 }), ...points]);
}

/** Draws in the only visible signature input. */
export async function drawSignature(page: Page): Promise<void> {
  await getButton(page, 'Draw').click();
  await drawStroke(page);
  await page.getByRole('button', { name: /^(Save|Use) signature$/ }).click();
  await expect(page.getByText('Signature added')).toBeVisible();
}

/** Needs a saved appearance. */
export function tapToSign(page: Page): Promise<void> {
  return getButton(page, 'Tap to sign').click();
}

/** Does nothing on a tablet, where the list is the side panel. */
export async function openFieldList(page: Page): Promise<void> {
  if (!isTabletLayout(page)) await getButton(page, 'Field list').click();
}

/** Passes the summary with the default identity, and ends where the PIN or password is asked. */
export async function finishFields(page: Page): Promise<void> {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Continue').click();
}

export async function submitPassword(page: Page, password = TEST_KEY_PASSWORD): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign document').click();
}

export async function expectSigned(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'signed it' })).toBeVisible();
}
