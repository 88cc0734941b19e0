import type { Page } from '@playwright/test';

import type { Point } from '@/core/pdf/page-geometry';
import { addFormPage, createFormDocument } from '@/dev/samples/form-drawing';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { expect, test } from '@/e2e/support/fixtures';
import { dragPointer, getPointIn } from '@/e2e/support/pointer';
import { prepareSample } from '@/e2e/support/prepare-steps';

import { getButton, getStableBox, getViewerPage } from './support/locators';

async function createLongDocument(): Promise<Uint8Array> {
  const form = await createFormDocument('900');
  for (let pageNumber = 1; pageNumber <= 200; pageNumber++) addFormPage(form, `SECTION ${pageNumber}`);
  return form.document.save();
}

/** Spreads two fingers from 80 to 280 points apart. The pinch is recognized only partway through. */
async function dispatchPinchGesture(page: Page, { x, y }: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let radius = 40; radius <= 140; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getPageWidth(page: Page): Promise<number> {
  return (await getStableBox(getViewerPage(page))).width;
}

test.describe('with a two-page document', () => {
  test.beforeEach(({ app }) => prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest));

  test('a swipe turns the page', { tag: '@tablet' }, async ({ page }) => {
    const start = await getPointIn(getViewerPage(page), { x: 0.8, y: 0.3 });

    await dragPointer(page, [start, { x: start.x - 180, y: start.y }]);

    await expect(getButton(page, 'Page 2 of 2')).toBeVisible();
  });

  test('a pinch zooms in', async ({ page }) => {
    const fitWidth = await getPageWidth(page);

    await dispatchPinchGesture(page, await getPointIn(getViewerPage(page)));

    await expect.poll(() => getPageWidth(page)).toBeGreaterThan(1.5 * fitWidth);
  });

  test('a double tap zooms in, and another zooms out', async ({ page }) => {
    const fitWidth = await getPageWidth(page);
    const { x, y } = await getPointIn(getViewerPage(page));

    await page.mouse.dblclick(x, y);
    await expect.poll(() => getPageWidth(page)).toBeCloseTo(2.5 * fitWidth, 0);
    await page.mouse.dblclick(x, y);

    await expect.poll(() => getPageWidth(page)).toBeCloseTo(fitWidth, 0);
  });

  test('a drag pans a zoomed page', async ({ page }) => {
    const start = await getPointIn(getViewerPage(page));
    await getButton(page, 'Zoom in').dblclick();
    const { y } = await getStableBox(getViewerPage(page));

    await dragPointer(page, [start, { x: start.x, y: start.y - 120 }]);

    expect((await getStableBox(getViewerPage(page))).y).toBeLessThan(y - 90);
  });

  test('a button scrolls a page that was zoomed with a button', async ({ page }) => {
    await getButton(page, 'Zoom in').click();
    const { x } = await getStableBox(getViewerPage(page));

    await getButton(page, 'Scroll right').click();

    expect((await getStableBox(getViewerPage(page))).x).toBeLessThan(x - 50);
  });
});

test('the thumbnails of 200 pages are rendered only where visible', async ({ app, page }) => {
  await prepareSample(app, { title: 'Regulation', createPdf: createLongDocument });
  await getButton(page, 'Page 1 of 200').click();
  const thumbnails = page.getByRole('group', { name: 'Pages' }).getByRole('button');

  await getButton(page, 'Page 2').hover();
  await page.mouse.wheel(50_000, 0);
  await expect(getButton(page, 'Page 200')).toBeInViewport();

  expect(await thumbnails.count()).toBeLessThan(15);
  await getButton(page, 'Page 200').click();
  await expect(getButton(page, 'Page 200 of 200')).toBeVisible();
});
