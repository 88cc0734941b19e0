import { expect, type Page } from '@playwright/test';

import { TEST_PIN } from '@/dev/fakes/card/card-profiles';

import type { AppInstance } from './app-instance';
import { expectHeading, getButton } from './locators';

export async function typeOnKeypad(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function submitPin(page: Page, pin = TEST_PIN): Promise<void> {
  await typeOnKeypad(page, pin);
  await page.getByRole('button', { name: 'Sign document' }).click();
}

export async function submitPairingCode(page: Page, pairingCode: string): Promise<void> {
  await expectHeading(page, 'Enter the pairing code');
  await typeOnKeypad(page, pairingCode);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export function removeCardAtNextCommand(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { cardSimulator } = window.previewControls.environment;
    cardSimulator.scheduleRemoval({ commandIndex: 0, timing: 'afterExecution' });
  });
}

/** Adds the card in the simulated reader through the screens, and returns to the current screen. */
export async function addInsertedCard(app: AppInstance): Promise<void> {
  const addButton = app.page.getByRole('button', { name: 'Add this card' });
  await app.openDeepLink('/identities/add-card');
  await addButton.click();
  await expect(addButton).toBeHidden();
}

/** Returns the simulated card's own log of the PINs that it received since the app started. */
export function getPinAttempts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewControls.environment.cardSimulator.getCard().pinState.attempts);
}
