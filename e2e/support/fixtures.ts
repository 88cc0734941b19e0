import { randomInt } from 'node:crypto';

import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { startBackend } from '@/dev/backend/start-backend';
import type { TestLogin } from '@/dev/environment/test-logins';

import { AppInstance } from './app-instance';
import { SCREEN_SIZES, setScreenSize } from './screen-sizes';

interface InstallOptions extends Partial<TestLogin> {
  isSignedIn?: boolean;
  /** Replaces the worker's backend, for a test that stops or reconfigures its own. */
  backend?: { apiUrl: string; inboxUrl: string };
}

interface TestFixtures {
  /** Signed in to a new account, on the test's `page`, and not yet launched. */
  app: AppInstance;
  /** Like `app`, but never signed in. */
  signedOutApp: AppInstance;
  /** Installs the app on another device. */
  installApp: (options?: InstallOptions) => Promise<AppInstance>;
  installAppOnPage: (page: Page, options?: InstallOptions) => Promise<AppInstance>;
  /** A page error or console error fails the test unless it matches a pattern pushed here. */
  allowedErrors: RegExp[];
}

interface WorkerFixtures {
  backend: Awaited<ReturnType<typeof startBackend>>;
}

/** Chromium logs every 4xx or failed request, including those that the app handles. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

function createLogin({ name = 'Dana Whitfield', email }: Partial<TestLogin>): TestLogin {
  const localPart = `${name.toLowerCase().replace(/[^a-z]+/g, '.')}${randomInt(1_000_000)}`;
  return { name, email: email ?? `${localPart.replace(/^\./, '')}@agency.example` };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  allowedErrors: ({}, provide) => provide([FAILED_REQUEST_PATTERN]),

  async installAppOnPage({ backend, allowedErrors }, provide, testInfo) {
    const errors: string[] = [];
    await provide(async (page, options = {}) => {
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await setScreenSize(
        page,
        testInfo.project.name === 'tablet' ? SCREEN_SIZES.tablet : SCREEN_SIZES.phone,
      );
      const { apiUrl, inboxUrl } = options.backend ?? backend;
      const app = await AppInstance.install(page, { apiUrl, inboxUrl }, createLogin(options));
      if (options.isSignedIn ?? true) await app.signIn();
      return app;
    });
    const unexpectedErrors = errors.filter((error) => !allowedErrors.some((pattern) => pattern.test(error)));
    expect(unexpectedErrors, 'page errors and console errors').toEqual([]);
  },

  async installApp({ browser, installAppOnPage }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      return installAppOnPage(await context.newPage(), options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  app: async ({ page, installAppOnPage }, provide) => provide(await installAppOnPage(page)),

  signedOutApp: async ({ page, installAppOnPage }, provide) =>
    provide(await installAppOnPage(page, { isSignedIn: false })),
});

export { expect };
