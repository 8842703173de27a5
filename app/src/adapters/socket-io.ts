import { io } from 'socket.io-client';
import type { SocketTransport } from '../ports';

const ACK_TIMEOUT_MS = 15_000;

export function createSocketTransport(apiUrl: string): SocketTransport {
  return {
    open: (getAccessToken, listener) => {
      const socket = io(apiUrl, { transports: ['websocket'], forceNew: true, autoConnect: false });
      let isClosed = false;

      // Automatic attempts reuse the token. Once it has expired they end as "rejected".
      async function connectWithToken(): Promise<void> {
        const token = (await getAccessToken()) ?? '';
        if (isClosed || socket.connected) return;
        socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
        // For browsers, which cannot set a header on a WebSocket.
        socket.auth = { token };
        // Disconnecting first cancels the delay before the next automatic attempt.
        socket.disconnect().connect();
      }

      // `active` is true while Socket.IO reconnects by itself.
      const reportDisconnect = (): void =>
        listener.onDisconnect(socket.active ? 'lost' : 'rejected');
      socket.on('connect', listener.onConnect);
      socket.on('disconnect', reportDisconnect);
      socket.on('connect_error', reportDisconnect);
      socket.onAny(listener.onEvent);
      void connectWithToken();

      return {
        connect: () => {
          if (!socket.connected) void connectWithToken();
        },
        emit: (name, payload) => socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload),
        close: () => {
          isClosed = true;
          socket.off().offAny().disconnect();
        },
      };
    },
  };
}
