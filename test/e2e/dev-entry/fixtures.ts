import type { Page } from '@playwright/test';
import { test as base, signIn } from '../support/fixtures';

declare global {
  var shownNotifications: Notification[];
}

interface Fixtures {
  /** Like `openAppAs`, with notifications permitted and recorded until the page reloads. */
  openAppWithPush(user: { email: string }, path?: string): Promise<Page>;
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
  webAppDirectory: ['dev/dist', { scope: 'worker' }],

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
