import { createBuilding } from '../support/factories';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { storeSession } from './support/stored-session';

// The other tests rely on this, as they would on a new context.
test('a reused page keeps nothing of its previous test', async ({ server, acquirePage }) => {
  const { manager } = await createBuilding(server);
  const { page, releasePage } = await acquirePage(WITH_SERVICE_WORKER);
  await storeSession(page, server, manager.email);
  await page.goto('');
  await waitForServiceWorker(page);
  await page.evaluate(() => sessionStorage.setItem('draft', 'Hello'));
  await page.context().newPage();
  await page.context().setOffline(true);
  await releasePage();

  const nextLease = await acquirePage(WITH_SERVICE_WORKER);

  expect(nextLease.page).toBe(page);
  expect(page.context().pages()).toHaveLength(1);
  expect(await page.context().cookies()).toEqual([]);
  expect(
    await page.evaluate(async () => ({
      storageKeys: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
      cacheNames: await caches.keys(),
      serviceWorkers: await navigator.serviceWorker.getRegistrations(),
      historyLength: history.length,
      isOnline: navigator.onLine,
    })),
  ).toEqual({
    storageKeys: [],
    cacheNames: [],
    serviceWorkers: [],
    historyLength: 1,
    isOnline: true,
  });
  await nextLease.releasePage();
});
