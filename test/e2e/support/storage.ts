import type { Page } from '@playwright/test';

/** Everything that the page's scripts can read from web storage and cookies, as one string. */
export function dumpWebStorage(page: Page) {
  return page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]),
  );
}

/** The keys of the photos and documents in the app's file store. */
export function listStoredFileUrls(page: Page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('lintel-files')).keys();
    return requests.map(({ url }) => url);
  });
}
