import { chooseAccountAction, getLockHeading, setAuthenticationOutcome } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { expectHeading, getButton } from './support/locators';

test.beforeEach(async ({ app, page }) => {
  await app.launch('/settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
});

test('a cold start asks to unlock once', async ({ app, page }) => {
  await app.launch();

  await expectHeading(page, 'Library');
  const promptMessages = await page.evaluate(
    () => window.previewControls.device.deviceAuthenticator.promptMessages,
  );
  expect(promptMessages).toEqual(['Unlock Cachet Sign']);
});

test('the lock covers an open dialog, which keeps its text', async ({ app, page }) => {
  const nameInput = page.getByRole('textbox', { name: 'Full name' });
  await app.openDeepLink('/settings/account');
  await chooseAccountAction(page, 'Change name');
  await nameInput.fill('Dana R. Whit');
  await setAuthenticationOutcome(page, 'rejected');

  await app.enterBackground();
  await app.enterForeground();
  await expect(getLockHeading(page)).toBeVisible();
  await expect(nameInput).toBeHidden();

  await setAuthenticationOutcome(page, 'accepted');
  await getButton(page, 'Unlock').click();
  await expect(nameInput).toHaveValue('Dana R. Whit');
});

test('a toast is withheld until the app is unlocked', async ({ app, page }) => {
  const toast = page.getByText('Name changed');
  await app.openDeepLink('/settings/account');
  await setAuthenticationOutcome(page, 'rejected');
  await chooseAccountAction(page, 'Change name');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana R. Whitfield');
  await getButton(page, 'Save').click();
  await expect(toast).toBeVisible();

  await app.enterBackground();
  await app.enterForeground();
  await expect(getLockHeading(page)).toBeVisible();
  await expect(toast).toBeHidden();

  await setAuthenticationOutcome(page, 'accepted');
  await getButton(page, 'Unlock').click();
  await expect(toast).toBeVisible();
});

test('the lock screen shows a failure of the system prompt', async ({ app, page, allowedErrors }) => {
  allowedErrors.push(/Injected prompt failure/);
  await page.evaluate(() => {
    window.previewControls.device.deviceAuthenticator.authenticateUser = () =>
      Promise.reject(new Error('Injected prompt failure'));
  });

  await app.enterBackground();
  await app.enterForeground();

  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await expect(getLockHeading(page)).toBeVisible();
});

test('the lock turns off, and says so, when the device passcode was removed', async ({ app, page }) => {
  await app.enterBackground();
  await setAuthenticationOutcome(page, 'unavailable');

  await app.enterForeground();

  await expect(page.getByText('App lock is off')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
