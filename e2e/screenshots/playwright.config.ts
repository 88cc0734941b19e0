import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../output/e2e',
  timeout: 600_000,
  projects: [{ name: 'screenshots', testMatch: '*.screens.ts' }],
});
