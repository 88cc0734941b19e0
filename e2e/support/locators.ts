import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** The page that the document viewer shows. */
export function getViewerPage(page: Page): Locator {
  return page.getByRole('img', { name: /^Page \d+$/ });
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return box;
}

/** Returns the element's box once it has stopped moving. */
export async function getStableBox(locator: Locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  return getBoundingBox(locator);
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function expectPageRendered(page: Page): Promise<void> {
  await expect(getViewerPage(page)).toHaveAttribute('aria-busy', 'false');
}
