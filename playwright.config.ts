import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import { SCREEN_SIZES } from './e2e/support/screen-sizes';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'output/e2e',
  globalSetup: require.resolve('./e2e/support/serve-preview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    // With hinting, the headless shell spaces letters unevenly.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    viewport: SCREEN_SIZES.phone.viewport,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet-only/ },
    { name: 'tablet', grep: /@tablet/, use: { viewport: SCREEN_SIZES.tablet.viewport } },
    { name: 'accessibility', testMatch: '*.screens.ts' },
  ],
});
