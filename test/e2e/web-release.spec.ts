import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServiceWorker } from '@lintel/app/scripts/build-service-worker.ts';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import type { Page } from '@playwright/test';
import { createLoopbackCertificate } from '../support/certificate';
import { createBuilding } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { getParisRange } from '../support/time';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';

const WEB_APP_DIRECTORY = resolveProjectPath('app/dist');
const DARK_PAGE_COLOR = 'rgb(11, 13, 18)';

function isCached(page: Page, url: string) {
  return page.evaluate(async (cachedUrl) => (await caches.match(cachedUrl)) !== undefined, url);
}

/** Gives the entry script another content hash, as a change of the source would. */
async function publishNewRelease(directory: string) {
  const html = await readFile(join(directory, 'index.html'), 'utf8');
  const oldPath = /_expo\/[^"]+\/index-\w+\.js/.exec(html)![0];
  const newPath = oldPath.replace(/[0-9a-f]{32}/, '0'.repeat(32));
  await rename(join(directory, oldPath), join(directory, newPath));
  await writeFile(join(directory, 'index.html'), html.replace(oldPath, newPath));
  await buildServiceWorker(directory);
  return { oldScriptUrl: `/app/${oldPath}`, newScriptUrl: `/app/${newPath}` };
}

test('opens offline at any URL, with the bookings', async ({ server, openAppAs }) => {
  const { manager, addRoom } = await createBuilding(server);
  const { id: resourceId } = await addRoom('Birch');
  await manager.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });
  const page = await openAppAs(manager, '', WITH_SERVICE_WORKER);
  await waitForServiceWorker(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Birch');

  await page.context().setOffline(true);

  await page.reload();
  await expect(page.getByText('Birch')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Good morning, Tomas' })).toBeVisible();
  await page.goto('bookings');
  await expect(page.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  await expect(page.getByText('Birch')).toBeVisible();
});

test('a new release replaces the cached app and leaves an open tab working', async ({
  openApp,
}) => {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-web-'));
  await cp(WEB_APP_DIRECTORY, directory, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  const server = await startTestServer({
    tls: await createLoopbackCertificate(),
    webAppDirectory: directory,
  });
  const oldTab = await openApp(server.url, WITH_SERVICE_WORKER);
  const context = oldTab.context();
  await waitForServiceWorker(oldTab);
  await oldTab.getByRole('textbox', { name: 'E-mail' }).fill('mira@');
  const { oldScriptUrl, newScriptUrl } = await publishNewRelease(directory);

  await test.step('the open tab offers a reload, and keeps its input', async () => {
    await oldTab.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(oldTab.getByRole('button', { name: 'A new version of Lintel' })).toBeVisible();
    await expect(oldTab.getByRole('textbox', { name: 'E-mail' })).toHaveValue('mira@');
  });

  await test.step('a second tab runs the new release', async () => {
    const newTab = await context.newPage();
    await newTab.goto(server.url);
    await expect(newTab.locator(`script[src="${newScriptUrl}"]`)).toBeAttached();
    await newTab.close();
  });

  await test.step('the open tab still loads the files of its release', async () => {
    const status = await oldTab.evaluate(
      async (url) => (await fetch(url, { cache: 'no-store' })).status,
      oldScriptUrl,
    );
    expect(status).toBe(200);
  });

  await test.step('those files are deleted once no tab can need them', async () => {
    await oldTab.close();
    await expect(async () => {
      const onlyTab = await context.newPage();
      await onlyTab.goto(server.url);
      const isOldScriptCached = await isCached(onlyTab, oldScriptUrl);
      await onlyTab.close();
      expect(isOldScriptCached).toBe(false);
    }).toPass();
  });

  await server.close();
  await rm(directory, { recursive: true });
});

test('is installable', async ({ openApp }) => {
  const page = await openApp();
  const session = await page.context().newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);
});

for (const [theme, colorScheme] of [
  ['system', 'dark'],
  ['dark', 'light'],
] as const) {
  test(`is dark before the app loads, with theme "${theme}" on a ${colorScheme} device`, async ({
    server,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(
      (json) => localStorage.setItem('lintel:appearance', json),
      JSON.stringify({ theme }),
    );
    await page.route('**/_expo/**', (route) => route.abort());

    await page.goto(server.url);

    await expect(page.locator('body')).toHaveCSS('background-color', DARK_PAGE_COLOR);
  });
}
