import type { SocketEventName, SocketEvents } from '@lintel/core/contract/api';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { ApiClient, Backend } from './api-client';

/** Connects as `user` until the test ends, recording every event. Rejects if the server refuses. */
export async function connectSocket(
  server: Partial<Backend> & { url: string },
  user: Pick<ApiClient, 'tokens'>,
) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ca: server.axiosConfig?.httpsAgent?.options.ca,
    auth: { token: user.tokens.accessToken },
  });
  onTestFinished(() => void socket.disconnect());

  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  function listPayloads<Name extends SocketEventName>(name: Name) {
    return events
      .filter((event) => event.name === name)
      .map((event) => event.payload as SocketEvents[Name]);
  }
  return { socket, events, listPayloads };
}
