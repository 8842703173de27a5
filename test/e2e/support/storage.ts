import type { Page } from '@playwright/test';

/** Everything that the page's scripts can read from web storage and cookies, as one string. */
export function dumpWebStorage(page: Page) {
  return page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]),
  );
}
