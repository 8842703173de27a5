import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  createInstallation,
  startReleaseServer,
  WITHOUT_CERTIFICATE,
  type Installation,
  type ReleaseServer,
} from './support/release-server';

let installation: Installation;
let server: ReleaseServer;

beforeAll(async () => {
  installation = await createInstallation();
  server = await startReleaseServer(installation, {
    ...WITHOUT_CERTIFICATE,
    TRUST_PROXY: 'loopback',
  });
});

afterAll(async () => {
  await server.stop();
  await installation.remove();
});

/** A request that passes the TLS check fails with `signed_out`, because it has no token. */
async function getRequestErrorCode({ http }: ReleaseServer, protocol?: string) {
  return (await http.get('/me', { headers: { 'x-forwarded-proto': protocol } })).data.code;
}

/** Likewise `signed_out`, or "websocket error" when the HTTP upgrade is refused. */
function getHandshakeError({ url }: ReleaseServer, protocol?: string) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    extraHeaders: protocol ? { 'x-forwarded-proto': protocol } : {},
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve) => socket.once('connect_error', (error) => resolve(error.message)));
}

test.each(['https', 'HTTPS', 'http, https'])(
  'accepts a request forwarded as %s',
  async (protocol) => {
    expect(await getRequestErrorCode(server, protocol)).toBe('signed_out');
  },
);

test.each([undefined, 'http', 'https, http'])(
  'refuses a request forwarded as %s',
  async (protocol) => {
    expect(await getRequestErrorCode(server, protocol)).toBe('https_required');
  },
);

test('refuses to serve the web app over plain HTTP', async () => {
  expect((await server.http.get('/app/')).status).toBe(403);
});

test('answers the health check over plain HTTP', async () => {
  expect((await server.http.get('/health')).data).toEqual({ status: 'ok' });
});

test.each(['https', 'wss'])('accepts a socket handshake forwarded as %s', async (protocol) => {
  expect(await getHandshakeError(server, protocol)).toBe('signed_out');
});

test.each([undefined, 'http'])('refuses a socket handshake forwarded as %s', async (protocol) => {
  expect(await getHandshakeError(server, protocol)).toBe('websocket error');
});

test('ignores the header of a peer that TRUST_PROXY does not cover', async () => {
  const otherServer = await startReleaseServer(installation, {
    ...WITHOUT_CERTIFICATE,
    TRUST_PROXY: '192.0.2.0/24',
  });
  onTestFinished(async () => void (await otherServer.stop()));

  expect(await getRequestErrorCode(otherServer, 'https')).toBe('https_required');
  expect(await getHandshakeError(otherServer, 'https')).toBe('websocket error');
});
