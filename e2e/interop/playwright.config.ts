import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../output/interop',
  timeout: 600_000,
  projects: [{ name: 'interop', testMatch: '*.interop.ts' }],
});
