import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';
import { DEFAULT_TIME_ZONE } from './support/time';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // The export runs beside the release tests, and only when a test of the dev entry is selected.
  projects: [
    { name: 'dev-export', testMatch: 'dev-entry/export.setup.ts' },
    { name: 'release', testIgnore: 'dev-entry/**' },
    { name: 'dev-entry', testMatch: 'dev-entry/*.spec.ts', dependencies: ['dev-export'] },
  ],
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: DEFAULT_TIME_ZONE,
    ignoreHTTPSErrors: true,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
