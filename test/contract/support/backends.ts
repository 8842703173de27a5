import { createSocketTransport } from '@lintel/app/src/adapters/socket-io';
import type { SocketEventName } from '@lintel/core/contract/api';
import { beforeEach, describe, onTestFinished } from 'vitest';
import { createFakeBackend, type FakeBackend } from '../../fakes/backend';
import type { ApiClient } from '../../support/api-client';
import { setUpServer } from '../../support/set-up-server';
import type { TestServer } from '../../support/test-server';
import { DEFAULT_NOW } from '../../support/time';
import { waitUntil } from '../../support/wait';

type ContractBackend = FakeBackend | TestServer;

/** Declares the tests of `defineTests` twice: on the fake and on the real server. */
export function describeBackends(defineTests: (backend: ContractBackend) => void) {
  describe('fake', () => {
    const backend = createFakeBackend();
    beforeEach(() => backend.clock.set(DEFAULT_NOW));
    defineTests(backend);
  });
  describe('server', () => defineTests(setUpServer()));
}

/** Opens the app's `SocketTransport` as `user` until the test ends, and awaits the handshake. */
export async function openSocket(backend: ContractBackend, user: Pick<ApiClient, 'tokens'>) {
  const transport = 'url' in backend ? createSocketTransport(backend.url) : backend.socketTransport;
  const events: { name: string; payload: unknown }[] = [];
  let status: 'connected' | 'rejected' | 'lost' | undefined;
  const connection = transport.open(async () => user.tokens.accessToken, {
    onConnect: () => (status = 'connected'),
    onDisconnect: (reason) => (status = reason),
    onEvent: (name, payload) => events.push({ name, payload }),
  });
  onTestFinished(() => void connection.close());
  await waitUntil('the socket handshake', () => status);

  return {
    emitCommand: connection.emit,
    getStatus: () => status,
    listPayloads: (name: SocketEventName) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  };
}
