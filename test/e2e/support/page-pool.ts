import type { Page } from '@playwright/test';

/** Not the app, but on its origin, so that a page keeps its renderer process. */
export const BLANK_PATH = '/health';

export type PagePool = ReturnType<typeof createPagePool>;

/** Leaves the app, then deletes whatever it stored and whatever a test changed. */
async function resetPage(page: Page) {
  const context = page.context();
  await Promise.all(context.pages().map((tab) => tab !== page && tab.close()));
  await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await page.mouse.move(0, 0);

  await page.goto(BLANK_PATH);
  const { origin } = new URL(page.url());
  await page.evaluate(() => sessionStorage.clear());
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Lends pages to one test at a time, each in a context of its own. A new renderer process would
 * parse and compile the app again, which costs more than most tests do.
 */
export function createPagePool(createPage: () => Promise<Page>) {
  const idlePages: Page[] = [];
  return {
    acquirePage: async () => idlePages.pop() ?? createPage(),
    releasePage: async (page: Page) => {
      if (page.isClosed()) return page.context().close();
      await resetPage(page);
      idlePages.push(page);
    },
  };
}
