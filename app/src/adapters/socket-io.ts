import { io } from 'socket.io-client';
import type { SocketTransport } from '../ports';

const ACK_TIMEOUT_MS = 15_000;

export function createSocketTransport(apiUrl: string): SocketTransport {
  return {
    open: (getAccessToken, listener) => {
      const socket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        auth: (sendAuth) => void getAccessToken().then((token) => sendAuth({ token })),
      });
      // `active` is true while Socket.IO reconnects by itself.
      const reportDisconnect = (): void =>
        listener.onDisconnect(socket.active ? 'lost' : 'rejected');
      socket.on('connect', listener.onConnect);
      socket.on('disconnect', reportDisconnect);
      socket.on('connect_error', reportDisconnect);
      socket.onAny(listener.onEvent);

      return {
        connect: () => {
          // Disconnecting first cancels the delay before the next automatic attempt.
          if (!socket.connected) socket.disconnect().connect();
        },
        emit: (name, payload) => socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload),
        close: () => socket.off().offAny().disconnect(),
      };
    },
  };
}
