import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/tools/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
