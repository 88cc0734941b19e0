import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/core/pdf/page-geometry';

import { getBoundingBox } from './locators';

const DRAG_STEP_COUNT = 12;

/** Returns the point at the given fractions of the element's width and height; by default, its center. */
export async function getPointIn(locator: Locator, fraction: Point = { x: 0.5, y: 0.5 }): Promise<Point> {
  const box = await getBoundingBox(locator);
  return { x: box.x + box.width * fraction.x, y: box.y + box.height * fraction.y };
}

/** Drags with real pointer events. `holdMs` is for gestures that start with a long press. */
export async function dragPointer(page: Page, path: [Point, ...Point[]], { holdMs = 0 } = {}): Promise<void> {
  const [start, ...points] = path;
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
