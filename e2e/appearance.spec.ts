import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getStableBox } from './support/locators';
import { setScreenSize } from './support/screen-sizes';
import { drawStroke, getCanvas } from './support/sign-steps';

const LANDSCAPE_PHONE = { viewport: { width: 844, height: 390 }, insets: { top: 0, bottom: 21 } };

const getPreviewPath = (page: Page) => page.getByRole('img', { name: 'Signature preview' }).locator('path');
const getCanvasPath = (page: Page) => getCanvas(page).locator('path').first();

test.beforeEach(async ({ app, page }) => {
  await app.setOnline(false);
  await app.launch('/settings/appearance');
  await page.getByRole('button', { name: 'Create your signature' }).click();
});

test('a drawn signature survives a restart', { tag: '@tablet' }, async ({ app, page }) => {
  await drawStroke(page);
  const pathData = await getPreviewPath(page).getAttribute('d');
  await getButton(page, 'Save signature').click();
  await expect(getButton(page, 'Change signature')).toBeVisible();

  await app.launch('/settings/appearance');

  expect(await getPreviewPath(page).getAttribute('d')).toBe(pathData);
});

test('ink follows the pointer before it is lifted', async ({ page }) => {
  const { x, y } = await getStableBox(getCanvas(page));

  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 120, { steps: 6 });

  await expect(getCanvas(page).locator('path').last()).toHaveAttribute('d', /^M.+Q/);
});

test('Undo removes only the last stroke, which can be a dot', async ({ page }) => {
  await drawStroke(page);
  await getCanvas(page).click();
  await expect(getCanvasPath(page)).toHaveAttribute('d', /^(M[^M]+){2}$/);

  await getButton(page, 'Undo').click();

  await expect(getCanvasPath(page)).toHaveAttribute('d', /^M[^M]+Q[^M]+$/);
});

test('Clear can be undone', async ({ page }) => {
  await drawStroke(page);
  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Save signature')).toBeDisabled();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Save signature')).toBeEnabled();
});

test('landscape enlarges the canvas and keeps the drawing', async ({ page }) => {
  await drawStroke(page);
  const portraitBox = await getStableBox(getCanvas(page));

  await setScreenSize(page, LANDSCAPE_PHONE);

  await expect
    .poll(async () => (await getCanvas(page).boundingBox())?.width)
    .toBeGreaterThan(portraitBox.width);
  await expect(getCanvas(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save signature')).toBeEnabled();
});

test('a typed style names the characters that it cannot write', async ({ page }) => {
  await page.getByRole('radio', { name: 'Type' }).click();

  await page.getByRole('textbox', { name: 'Your name' }).fill('Li 李');

  await expect(page.getByText('This style can’t write 李.')).toBeVisible();
  await expect(getButton(page, 'Save signature')).toBeDisabled();
});

test('removing the signature keeps the initials', async ({ page }) => {
  await page.getByRole('radio', { name: 'Type' }).click();
  await getButton(page, 'Save signature').click();

  await getButton(page, 'Remove signature').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByRole('button', { name: 'Create your signature' })).toBeVisible();
  await expect(getButton(page, 'Change initials')).toBeVisible();
});
