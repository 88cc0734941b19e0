import { openCrashScreen, RENDER_FAULT_PATTERN, setRenderFault } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { expectHeading } from './support/locators';

test('each tab opens its screen @tablet', async ({ app, page }) => {
  await app.launch();

  for (const name of ['Outbox', 'Identities', 'Settings', 'Library']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('an unknown link leads back to the Library', async ({ app, page }) => {
  await app.launch('cachetsign://unknown');

  await page.getByRole('button', { name: 'Back to the app' }).click();

  await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible();
});

test('an unknown link leads to sign-in when signed out', async ({ signedOutApp, page }) => {
  await signedOutApp.launch('cachetsign://unknown');

  await page.getByRole('button', { name: 'Back to the app' }).click();

  await expectHeading(page, 'Sign in');
});

test('a rendering error shows the crash screen, and Try again recovers', async ({
  app,
  page,
  allowedErrors,
}) => {
  allowedErrors.push(RENDER_FAULT_PATTERN);
  await openCrashScreen(app);

  await setRenderFault(page, false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});
