import { once } from 'node:events';
import { request } from 'node:https';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createUser } from '../support/factories';
import { runNpmScript, occupyPort, type Environment } from './support/child-process';
import {
  createInstallation,
  startReleaseServer,
  type Installation,
} from './support/release-server';

let installation: Installation;

beforeAll(async () => {
  installation = await createInstallation();
});

afterAll(() => installation.remove());

describe('npm start fails with one line that names', () => {
  async function expectStartFailure(overrides: Environment, expectedMessage: RegExp) {
    const { exitCode, output } = await runNpmScript('start', {
      ...installation.settings,
      ...overrides,
    }).result;

    expect(output.trim().split('\n')).toEqual([
      'Lintel cannot start:',
      expect.stringMatching(expectedMessage),
    ]);
    expect(exitCode).toBe(1);
    return output;
  }

  test('a missing setting', async () => {
    await expectStartFailure({ SECRET_KEY: undefined }, /^SECRET_KEY must have 32 characters/);
  });

  test('an unreachable database, but not its password', async () => {
    const socketDirectory = encodeURIComponent(installation.directory);
    const output = await expectStartFailure(
      { DATABASE_URL: `postgresql://lintel:hunter2@${socketDirectory}/lintel` },
      /^DATABASE_URL .*ENOENT/,
    );

    expect(output).not.toContain('hunter2');
  });

  test('an unwritable DATA_DIR', async () => {
    const pathBelowFile = join(installation.settings.TLS_CERT_FILE, 'files');

    await expectStartFailure({ DATA_DIR: pathBelowFile }, /^DATA_DIR must be a writable directory/);
  });

  test('a port in use', async () => {
    await expectStartFailure({ PORT: String(await occupyPort()) }, /^HOST and PORT .*EADDRINUSE/);
  });
});

describe('a signal to npm', () => {
  test('lets a request in progress finish', async () => {
    const server = await startReleaseServer(installation);
    const pendingRequest = request(`${server.url}/auth/logout`, {
      method: 'POST',
      agent: server.axiosConfig.httpsAgent,
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    const result = server.stop('SIGTERM');
    await server.waitForOutput('Server stopping');
    const [response] = await once(pendingRequest.end('{"refreshToken":"unknown"}'), 'response');

    expect(response.statusCode).toBe(200);
    expect(await result).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Server stopped'),
    });
  });

  test('closes sockets in a way that makes clients reconnect', async () => {
    const server = await startReleaseServer(installation);
    const socket = io(server.url, {
      transports: ['websocket'],
      reconnection: false,
      ca: installation.certificate.cert,
      auth: { token: (await createUser(server)).tokens.accessToken },
    });
    await new Promise<void>((resolve) => socket.once('connect', resolve));
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

    const { exitCode } = await server.stop('SIGINT');

    expect(await disconnectReason).toBe('transport close');
    expect(exitCode).toBe(0);
  });
});
