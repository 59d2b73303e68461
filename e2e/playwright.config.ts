import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/exportPreview.ts',
  outputDir: './test-results',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'cluster/**'] },
    { name: 'cluster', testDir: './cluster' },
    { name: 'screenshots-all', testDir: './screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
