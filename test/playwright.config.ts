import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';
import { DEFAULT_TIME_ZONE } from './support/time';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    // Its worker exports the dev entry first.
    { name: 'dev-entry', testMatch: 'dev-entry/*.spec.ts', workers: 1 },
    { name: 'release', testIgnore: 'dev-entry/**' },
  ],
  use: {
    // A document lives for seconds, in which optimizing its code costs more than it saves.
    launchOptions: getChromiumLaunchOptions(['--js-flags=--no-maglev --no-turbofan']),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: DEFAULT_TIME_ZONE,
    ignoreHTTPSErrors: true,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
