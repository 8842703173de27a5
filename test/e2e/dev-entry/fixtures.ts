import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import type { Page } from '@playwright/test';
import { test as base, signIn } from '../support/fixtures';

const COLD_EXPORT_TIMEOUT_MS = 400_000;

declare global {
  var shownNotifications: Notification[];
}

interface Fixtures {
  /** Like `openAppAs`, with notifications permitted and recorded until the page reloads. */
  openAppWithPush(user: { email: string }, path?: string): Promise<Page>;
}

/** With the options of `npm run build`, Metro takes most modules from its cache. */
async function exportDevEntry() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = [expoCli, 'export', '--platform', 'web', '--no-minify'];
  await promisify(execFile)(process.execPath, args, {
    cwd: resolveProjectPath('dev'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Playwright cannot see system notifications, so the page keeps each real one that it creates. */
function recordNotifications() {
  globalThis.shownNotifications = [];
  globalThis.Notification = class extends Notification {
    constructor(title: string, options?: NotificationOptions) {
      super(title, options);
      shownNotifications.push(this);
    }
  };
}

export function listShownNotifications(page: Page) {
  return page.evaluate(() => shownNotifications.map(({ title, body }) => ({ title, body })));
}

export function pressLastNotification(page: Page) {
  return page.evaluate(() => shownNotifications.at(-1)!.dispatchEvent(new Event('click')));
}

/** Tests in this directory run the dev entry, which has the local push gateway. */
export const test = base.extend<Fixtures>({
  webAppDirectory: [
    async ({}, use) => {
      await exportDevEntry();
      await use('dev/dist');
    },
    { scope: 'worker', timeout: COLD_EXPORT_TIMEOUT_MS },
  ],

  openAppWithPush: async ({ openApp }, use) => {
    await use(async (user, path) => {
      const page = await openApp(path, { permissions: ['notifications'] });
      await page.evaluate(recordNotifications);
      // An alert is lost if it is sent before the socket has connected.
      const subscription = page
        .waitForEvent('websocket')
        .then((socket) =>
          socket.waitForEvent('framesent', ({ payload }) => payload.includes('building:subscribe')),
        );
      await signIn(page, user);
      await page.getByRole('button', { name: 'Alder House' }).click();
      await subscription;
      return page;
    });
  },
});
