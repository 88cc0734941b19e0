import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { dragPointer, getPointIn } from './pointer';

/** Returns every card in the Library. Each holds its title, status, updated time and signer progress. */
export function getPackageCards(page: Page): Locator {
  return page
    .getByRole('group', { name: 'Documents' })
    .getByRole('button', { name: /(\d+ of \d+ signed|View only|Modified|unverified)$/ });
}

export function getPackageCard(page: Page, title: string): Locator {
  return getPackageCards(page).filter({ has: page.getByText(title, { exact: true }) });
}

/** Opens Package Detail from the Library: a screen on a phone, a pane on a tablet. */
export async function openPackage(page: Page, title: string): Promise<void> {
  await getPackageCard(page, title).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export function getSignerRow(page: Page, signerName: string): Locator {
  return page.getByRole('list', { name: 'Signers' }).getByRole('listitem').filter({ hasText: signerName });
}

export function getHistory(page: Page): Locator {
  return page.getByRole('list', { name: 'History' });
}

/** Opens the Signature Inspector from Package Detail. */
export async function openInspector(page: Page): Promise<void> {
  await getButton(page, 'Verify').click();
  await expect(page.getByRole('heading', { name: 'Signatures', exact: true })).toBeVisible();
}

/** Returns the Inspector's card for the signature whose certificate has `certificateName`. */
export function getSignatureCard(page: Page, certificateName: string): Locator {
  return page.getByRole('group', { name: certificateName, exact: true });
}

export async function expectSignatureResult(
  page: Page,
  certificateName: string,
  result: 'Valid' | 'Document changed' | 'Certificate untrusted' | 'Expired',
): Promise<void> {
  await expect(getSignatureCard(page, certificateName).getByText(result, { exact: true })).toBeVisible();
}

export async function swipeCard(page: Page, title: string): Promise<void> {
  const card = getPackageCard(page, title);
  await card.hover();
  await dragPointer(page, [
    await getPointIn(card, { x: 0.9, y: 0.5 }),
    await getPointIn(card, { x: 0.3, y: 0.5 }),
  ]);
}
