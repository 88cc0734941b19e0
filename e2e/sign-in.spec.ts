import type { Page } from '@playwright/test';
import { Client } from 'pg';

import { expect, test } from './support/fixtures';
import { expectHeading } from './support/locators';
import {
  expireSession,
  openSignIn,
  receiveCode,
  requestCode,
  submitCode,
  submitEmail,
  submitName,
} from './support/sign-in-steps';

const getLibraryTab = (page: Page) => page.getByRole('tab', { name: 'Library', selected: true });

async function expireCodes(databaseUrl: string, email: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`UPDATE sign_in_tokens SET expires_at = now() - interval '1 minute' WHERE email = $1`, [
    email,
  ]);
  await client.end();
}

test('the introduction leads to sign-in', async ({ signedOutApp: app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expectHeading(page, 'Sign in');
});

test.describe('after the introduction', () => {
  test.beforeEach(({ signedOutApp }) => openSignIn(signedOutApp));

  test('a restart opens sign-in', async ({ signedOutApp: app, page }) => {
    await expectHeading(page, 'Sign in');

    await app.launch();

    await expectHeading(page, 'Sign in');
  });

  test('a code typed in lower case with spaces signs in @tablet', async ({
    signedOutApp: app,
    backend,
    page,
  }) => {
    const code = await requestCode(app, backend.inboxUrl);

    await submitCode(app, code.toLowerCase().replaceAll('-', ' '));
    await submitName(app, app.login.name);

    await expect(getLibraryTab(page)).toBeVisible();
  });

  test('a link signs in while the app runs', async ({ signedOutApp: app, backend, page }) => {
    const code = await requestCode(app, backend.inboxUrl);

    await app.openDeepLink(`cachetsign://verify?token=${code}`);
    await submitName(app, app.login.name);

    await expect(getLibraryTab(page)).toBeVisible();
  });

  test('a link signs in on a cold start', async ({ signedOutApp: app, backend, page }) => {
    const code = await requestCode(app, backend.inboxUrl);

    await app.launch(`cachetsign://verify?token=${code}`);
    await submitName(app, app.login.name);

    await expect(getLibraryTab(page)).toBeVisible();
  });

  test('the session survives a restart offline', async ({ signedOutApp: app, backend, page }) => {
    await submitCode(app, await requestCode(app, backend.inboxUrl));
    await submitName(app, app.login.name);
    await expect(getLibraryTab(page)).toBeVisible();

    await app.setOnline(false);
    await app.launch();

    await expect(getLibraryTab(page)).toBeVisible();
  });

  test('a link for another address is refused', async ({ signedOutApp: app, backend, page }) => {
    const otherCode = await requestCode(app, backend.inboxUrl, `other.${app.login.email}`);
    await page.getByRole('button', { name: 'Change address' }).click();
    await requestCode(app, backend.inboxUrl);

    await app.openDeepLink(`cachetsign://verify?token=${otherCode}`);

    await expect(page.getByRole('alert')).toContainText('That code didn’t work');
  });

  test('an expired code is refused', async ({ signedOutApp: app, backend, page }) => {
    const code = await requestCode(app, backend.inboxUrl);
    await expireCodes(backend.databaseUrl, app.login.email);

    await submitCode(app, code);

    await expect(page.getByRole('alert')).toContainText('That code didn’t work');
  });

  test('a resent code is accepted', async ({ signedOutApp: app, backend, page }) => {
    await requestCode(app, backend.inboxUrl);

    const code = await receiveCode(backend.inboxUrl, app.login.email, () =>
      page.getByRole('button', { name: 'Send a new code' }).click(),
    );
    await submitCode(app, code);

    await expectHeading(page, 'What’s your name?');
  });

  test('a request made offline fails and keeps the address', async ({ signedOutApp: app, page }) => {
    await app.setOnline(false);

    await submitEmail(app, app.login.email);

    await expect(page.getByRole('alert')).toContainText('You’re offline');
    await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(app.login.email);
  });
});

test.describe('after a 401', () => {
  test.beforeEach(async ({ app }) => {
    await expireSession(app);
    await app.launch();
  });

  test('"Continue offline" opens the Library', async ({ page }) => {
    await page.getByRole('button', { name: 'Continue offline' }).click();

    await expect(getLibraryTab(page)).toBeVisible();
  });

  test('signing in again does not ask for a name', async ({ app, backend, page }) => {
    await submitCode(app, await requestCode(app, backend.inboxUrl));

    await expect(getLibraryTab(page)).toBeVisible();
  });
});

test('a sign-in link opens the Library when already signed in', async ({ app, page }) => {
  await app.launch('cachetsign://verify?token=7K2M9QXD4TBW');

  await expect(getLibraryTab(page)).toBeVisible();
});
