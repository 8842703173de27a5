import { expect, type Page } from '@playwright/test';

export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } as const;

export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
