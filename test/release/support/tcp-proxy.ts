import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { Client } from 'pg';

/** A loopback proxy to `target` that can fail the way a network does. `url` leads through it. */
async function startTcpProxy(targetUrl: string, target: NetConnectOpts) {
  const peerBySocket = new Map<Socket, Socket>();
  let mode: 'forwarding' | 'cut' | 'stalled' = 'forwarding';

  function addSocket(socket: Socket, peer: Socket) {
    peerBySocket.set(socket, peer);
    socket.setNoDelay().on('error', () => socket.destroy());
    socket.on('close', () => {
      peerBySocket.delete(socket);
      if (mode !== 'stalled') peer.destroy();
    });
    if (mode === 'forwarding') socket.pipe(peer);
  }

  const server = createServer((socket) => {
    if (mode === 'cut') return void socket.resetAndDestroy();
    const targetSocket = connect(target);
    addSocket(socket, targetSocket);
    addSocket(targetSocket, socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Closes every connection and resets new ones, like a server that has stopped. */
  function resetConnections() {
    mode = 'cut';
    for (const socket of peerBySocket.keys()) socket.destroy();
  }

  return {
    url: url.href,
    resetConnections,
    /** Keeps connections open but forwards nothing, like a network that drops packets. */
    stall: () => {
      mode = 'stalled';
      for (const socket of peerBySocket.keys()) socket.unpipe();
    },
    restore: () => {
      resetConnections();
      mode = 'forwarding';
    },
    hasConnections: () => peerBySocket.size > 0,
    close: () => {
      resetConnections();
      server.close();
    },
  };
}

export function startDatabaseProxy(connectionString: string) {
  const { host, port } = new Client({ connectionString });
  const isUnixSocket = host.startsWith('/');
  return startTcpProxy(
    connectionString,
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
}

export function startMailProxy(smtpUrl: string) {
  const { hostname, port } = new URL(smtpUrl);
  return startTcpProxy(smtpUrl, { host: hostname, port: Number(port) });
}
