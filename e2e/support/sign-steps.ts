import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';
import { SECURITY_MANAGER, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { loadPackageContent } from '@/services/packages/package-content';
import type { PackageContent } from '@/types/package-content.type';

import type { AppInstance } from './app-instance';
import { expectHeading, expectPageRendered, getButton, getStableBox } from './locators';
import { isTabletLayout } from './screen-sizes';

const STROKE_SAMPLE_COUNT = 36;
const STROKE_LOOP_COUNT = 4;

export async function launchSign(app: AppInstance, packageId: string): Promise<void> {
  await app.launch(`/packages/${packageId}/sign`);
  await expectPageRendered(app.page);
}

/** Receives a package that awaits `SECURITY_MANAGER`, and takes that turn through Package Detail. */
export async function startSigningAs(
  app: AppInstance,
  choice: 'Someone else, in person' | 'That’s me',
): Promise<void> {
  const packageId = await app.withAccount((account) =>
    seedReceivedRequest(account, { signers: [SECURITY_MANAGER] }),
  );
  await app.launch(`/packages/${packageId}`);
  await getButton(app.page, 'Sign as…').click();
  await app.page.getByRole('button', { name: choice }).click();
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

/** Draws a line of cursive loops, each lower than the one before. */
export async function drawStroke(page: Page): Promise<void> {
  const box = await getStableBox(getCanvas(page));
  for (let index = 0; index <= STROKE_SAMPLE_COUNT; index++) {
    const progress = index / STROKE_SAMPLE_COUNT;
    const angle = 2 * Math.PI * STROKE_LOOP_COUNT * progress;
    const x = 0.12 + 0.74 * progress + 0.08 * Math.sin(angle);
    const y = 0.7 - (0.06 + 0.24 * (1 - progress) ** 2) * (1 - Math.cos(angle));
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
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
  await expectHeading(page, 'signed it');
}

/** Stops the app. */
export function readContent(app: AppInstance, packageId: string): Promise<PackageContent> {
  return app.withAccount((account) => loadPackageContent(account, packageId));
}
