import { expect, type Locator, type Page } from '@playwright/test';
import { subHours } from 'date-fns';

import { executeStatement } from '@/dev/backend/database';
import type { Backend } from '@/dev/backend/start-backend';
import type { FakeDeviceAuthenticator } from '@/dev/fakes/fake-device-authenticator';

import type { AppInstance } from './app-instance';
import { expectHeading, getButton } from './locators';

export const RENDER_FAULT_PATTERN = /Simulated clock failure/;

/** Moves `trialStartedAt` on the server, and makes the app use the production billing service. */
export async function setTrialAge(app: AppInstance, backend: Backend, dayCount: number): Promise<void> {
  await executeStatement(
    new URL(backend.databaseUrl),
    'UPDATE users SET trial_started_at = $1 WHERE email = $2',
    [subHours(new Date(), dayCount * 24), app.login.email],
  );
  await app.updateSettings({ usesFakeBilling: false });
}

export function getPaywallHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Your free trial has ended' });
}

export function getLockHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Cachet Sign is locked' });
}

/** Orders the selected plan, on the Subscription screen or the paywall. */
export async function placeOrder(page: Page): Promise<void> {
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Place order').click();
}

/** Taps a row of the Account screen. */
export function chooseAccountAction(
  page: Page,
  title: 'Change name' | 'Sign out' | 'Delete account',
): Promise<void> {
  return page.getByRole('button', { name: title }).click();
}

/** Lasts until the next launch. */
export function setAuthenticationOutcome(
  page: Page,
  outcome: FakeDeviceAuthenticator['outcome'],
): Promise<void> {
  return page.evaluate((value) => {
    window.previewControls.device.deviceAuthenticator.outcome = value;
  }, outcome);
}

/** While `hasFault` is true, mounting a screen that reads the clock throws during rendering. */
export function setRenderFault(page: Page, hasFault: boolean): Promise<void> {
  return page.evaluate((shouldThrow) => {
    window.previewControls.environment.adapters.clock.getCurrentTime = () => {
      if (shouldThrow) throw new Error('Simulated clock failure');
      return new Date();
    };
  }, hasFault);
}

/** The test must allow `RENDER_FAULT_PATTERN`. */
export async function openCrashScreen(app: AppInstance): Promise<void> {
  const settingsTab = app.page.getByRole('tab', { name: 'Settings' });
  await app.launch();
  await expect(settingsTab).toBeVisible();
  await setRenderFault(app.page, true);
  await settingsTab.click();
  await expectHeading(app.page, 'Something went wrong');
}
