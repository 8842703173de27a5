import { resolveProjectPath } from '@lintel/dev/server/environment';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import axe from 'axe-core';
import { createLoopbackCertificate } from '../../support/certificate';
import { PASSWORD } from '../../support/factories';
import { startTestServer, type TestServer } from '../../support/test-server';
import { DEFAULT_NOW } from '../../support/time';

export { expect };

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

// Chromium itself logs these for a 4xx response and for a connection that a test has cut.
const EXPECTED_NETWORK_MESSAGE = /status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|FAILED)/;

interface Fixtures {
  /** Opens `path` below /app in a new browser context, signed out. */
  openApp(path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Signs `user` in, in a new browser context, and opens `path` in the building "Alder House". */
  openAppAs(user: { email: string }, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export async function signIn(page: Page, { email }: { email: string }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

export async function expectNoAxeViolations(page: Page) {
  // Loading axe costs more than a check, so a document loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    // The only frame is the browser's own PDF viewer.
    const results = await window.axe.run({ resultTypes: ['violations'], iframes: false });
    return results.violations;
  });
  expect(
    violations.map(({ id, nodes }) => ({
      id,
      nodes: nodes.map(({ html, failureSummary }) => `${html.slice(0, 200)} ${failureSummary}`),
    })),
  ).toEqual([]);
}

/** Runs against the release web build. A console error or an uncaught exception fails the test. */
export const test = base.extend<Fixtures, { server: TestServer; webAppDirectory: string }>({
  webAppDirectory: ['app/dist', { scope: 'worker' }],

  server: [
    async ({ webAppDirectory }, use) => {
      const server = await startTestServer({
        tls: await createLoopbackCertificate(),
        webAppDirectory: resolveProjectPath(webAppDirectory),
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server }, use) => {
    server.clock.set(DEFAULT_NOW);
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (path = '', options = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NETWORK_MESSAGE.test(message.text())) {
          errors.push(message.text());
        }
      });
      // The browser's clock starts at the server's time, and runs.
      await context.clock.install({ time: server.clock.now() });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  openAppAs: async ({ openApp }, use) => {
    await use(async (user, path, options) => {
      const page = await openApp(path, options);
      await signIn(page, user);
      await page.getByRole('button', { name: 'Alder House' }).click();
      return page;
    });
  },
});
