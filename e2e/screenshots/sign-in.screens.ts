import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import {
  expireSession,
  openSignIn,
  requestCode,
  submitCode,
  submitEmail,
  submitName,
} from '@/e2e/support/sign-in-steps';

import { captureScreen } from './capture-screen';

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test('introduction', async ({ signedOutApp: app, page }) => {
  await app.launch();
  await captureState(page, 'introduction-card', 'Sign with your CAC or PIV');
  await page.getByRole('button', { name: 'Next' }).click();
  await captureState(page, 'introduction-prepare', 'Prepare any form by touch');
  await page.getByRole('button', { name: 'Next' }).click();
  await captureState(page, 'introduction-offline', 'No signal needed');
});

test('email address', async ({ signedOutApp: app, page }) => {
  await openSignIn(app);
  await captureState(page, 'sign-in-empty', 'Your first 30 days are free');
  await submitEmail(app, 'dana.whitfield');
  await captureState(page, 'sign-in-invalid-address', 'Enter an email address');
  await app.setOnline(false);
  await page.getByRole('textbox', { name: 'Email address' }).fill(app.login.email);
  await captureState(page, 'sign-in-offline', 'Connect to sign in');
});

test('code and name', async ({ signedOutApp: app, backend, page }) => {
  await openSignIn(app);
  const code = await requestCode(app, backend.inboxUrl);
  await captureScreen(page, 'sign-in-code');
  await submitCode(app, '7K2M-9QXD-4TBW');
  await captureState(page, 'sign-in-code-refused', 'That code didn’t work');
  await submitCode(app, code);
  await captureState(page, 'sign-in-name', 'What’s your name?');
  await submitName(app, ' ');
  await captureState(page, 'sign-in-name-missing', 'Enter a name.');
});

test('link that this device did not request', async ({ signedOutApp: app, page }) => {
  await app.launch('cachetsign://verify?token=7K2M9QXD4TBW');
  await captureState(page, 'sign-in-unrequested-link', 'wasn’t requested on this device');
});

test('expired session', async ({ app, page }) => {
  await expireSession(app);
  await app.launch();
  await captureState(page, 'sign-in-session-expired', 'Your session has ended');
});

test('unknown link', async ({ app, page }) => {
  await app.launch('cachetsign://unknown');
  await captureState(page, 'not-found', 'This link leads nowhere');
});
