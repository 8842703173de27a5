import type { BrowserContextOptions, Page } from '@playwright/test';

/** Not the app, but on its origin, so that a page keeps its renderer process. */
export const BLANK_PATH = '/health';

/** Leaves the app, then deletes whatever it stored and undoes the changes that tests make. */
async function resetPage(page: Page) {
  const context = page.context();
  const otherTabs = context.pages().filter((tab) => tab !== page);
  await Promise.all(otherTabs.map((tab) => tab.close()));
  await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await page.mouse.move(0, 0);

  await page.goto(BLANK_PATH);
  await page.evaluate(() => sessionStorage.clear());
  const { origin } = new URL(page.url());
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Lends pages to one test at a time, each in a context of its own. A new renderer process would
 * parse and compile the app again, which costs more than most tests do.
 */
export function createPagePool(createPage: (options: BrowserContextOptions) => Promise<Page>) {
  const idlePagesByOptions = new Map<string, Page[]>();

  return async function acquirePage(options: BrowserContextOptions) {
    const key = JSON.stringify(options);
    const idlePages = idlePagesByOptions.get(key) ?? [];
    idlePagesByOptions.set(key, idlePages);
    const page = idlePages.pop() ?? (await createPage(options));

    /** A page that its test has closed is not reused. */
    async function releasePage() {
      if (page.isClosed()) return page.context().close();
      await resetPage(page);
      idlePages.push(page);
    }
    return { page, releasePage };
  };
}
