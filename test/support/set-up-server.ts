import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from './test-server';
import { DEFAULT_NOW } from './time';

/** One server for the calling test file. Its clock returns to `DEFAULT_NOW` before each test. */
export function setUpServer() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(() => server.clock.set(DEFAULT_NOW));
  afterAll(() => server.close());
  return server;
}
