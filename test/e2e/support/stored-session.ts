import { TOKEN_TRANSPORT_HEADER } from '@lintel/core/contract/accounts';
import type { Page } from '@playwright/test';
import { createApiClient } from '../../support/api-client';
import { PASSWORD } from '../../support/factories';
import type { TestServer } from '../../support/test-server';

/**
 * Leaves the cookie and the storage that signing in and choosing "Alder House" would leave.
 * `page` must be on the server's origin.
 */
export async function storeSession(page: Page, server: TestServer, email: string) {
  const response = await page.request.post('/auth/login', {
    data: { email, password: PASSWORD },
    headers: { [TOKEN_TRANSPORT_HEADER]: 'cookie', Origin: server.url },
    failOnStatusCode: true,
  });
  const { user, accessToken } = await response.json();
  const { items } = await createApiClient(server, { accessToken }).call('listBuildings', {});
  const building = items.find(({ name }) => name === 'Alder House');

  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    'lintel:session': JSON.stringify({ user }),
    [`lintel:user:${user.id}:building`]: JSON.stringify({ building }),
  });
}
