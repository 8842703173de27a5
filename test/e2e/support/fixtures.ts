import { resolveProjectPath } from '@lintel/dev/server/environment';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
  type WebError,
} from '@playwright/test';
import { createLoopbackCertificate } from '../../support/certificate';
import { PASSWORD } from '../../support/factories';
import { startTestServer, type TestServer } from '../../support/test-server';
import { DEFAULT_NOW } from '../../support/time';
import { addAxeLoader } from './axe';
import { BLANK_PATH, createPagePool } from './page-pool';
import { storeSession } from './stored-session';

export { expect };
export { expectNoAxeViolations } from './axe';

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

// Chromium itself logs these for a 4xx response and for a connection that a test has cut.
const EXPECTED_NETWORK_MESSAGE = /status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|FAILED)/;

interface Fixtures {
  /** A page on the server's origin, in a browser context of its own that has stored nothing. */
  openBlankPage(options?: BrowserContextOptions): Promise<Page>;
  /** Opens `path` below /app in such a page, signed out. */
  openApp(path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Like `openApp`, with `user` signed in and the building "Alder House" chosen. */
  openAppAs(user: { email: string }, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  webAppDirectory: string;
  server: TestServer;
  acquirePage: ReturnType<typeof createPagePool>;
}

export async function signIn(page: Page, { email }: { email: string }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

async function createPage(browser: Browser, server: TestServer, options: BrowserContextOptions) {
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    serviceWorkers: 'block',
    ...options,
  });
  await addAxeLoader(context);
  const page = await context.newPage();
  await page.goto(BLANK_PATH);
  return page;
}

/** Adds uncaught exceptions and console errors to `errors`, until the returned function is called. */
function recordErrors(context: BrowserContext, errors: string[]) {
  function recordException(webError: WebError) {
    errors.push(String(webError.error().stack));
  }
  function recordMessage(message: ConsoleMessage) {
    if (message.type() === 'error' && !EXPECTED_NETWORK_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  }
  context.on('weberror', recordException).on('console', recordMessage);
  return () => context.off('weberror', recordException).off('console', recordMessage);
}

/** Runs against the release web build. A console error or an uncaught exception fails the test. */
export const test = base.extend<Fixtures, WorkerFixtures>({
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

  acquirePage: [
    ({ browser, server }, use) =>
      use(createPagePool((options) => createPage(browser, server, options))),
    { scope: 'worker' },
  ],

  openBlankPage: async ({ server, acquirePage, viewport: defaultViewport }, use) => {
    server.clock.set(DEFAULT_NOW);
    const teardowns: (() => Promise<void>)[] = [];
    const errors: string[] = [];

    await use(async ({ viewport = defaultViewport, ...contextOptions } = {}) => {
      const { page, releasePage } = await acquirePage(contextOptions);
      const stopRecording = recordErrors(page.context(), errors);
      teardowns.push(() => {
        stopRecording();
        return releasePage();
      });
      await page.setViewportSize(viewport!);
      // The browser's clock starts at the server's time, and runs.
      await page.clock.setSystemTime(server.clock.now());
      return page;
    });

    await Promise.all(teardowns.map((tearDown) => tearDown()));
    expect(errors).toEqual([]);
  },

  openApp: ({ openBlankPage }, use) =>
    use(async (path = '', options) => {
      const page = await openBlankPage(options);
      await page.goto(path);
      return page;
    }),

  openAppAs: ({ server, openBlankPage }, use) =>
    use(async (user, path = '', options) => {
      const page = await openBlankPage(options);
      await storeSession(page, server, user.email);
      await page.goto(path);
      await page.getByRole('main').first().waitFor();
      return page;
    }),
});
