import { type FakeBackend, startFakeBackend } from '@/dev/fake-api/start-fake-backend';

import { test as baseTest } from './fixtures';

/** Connects `app` to a fake API of the test's own, which can delay, drop or refuse requests. */
export const test = baseTest.extend<{ fakeBackend: FakeBackend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async fakeBackend({}, provide) {
    const backend = await startFakeBackend();
    await provide(backend);
    await backend.stop();
  },

  app: async ({ page, installAppOnPage, fakeBackend }, provide) =>
    provide(await installAppOnPage(page, { backend: fakeBackend })),
});
