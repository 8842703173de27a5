import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

// Below the 10 s after which container runtimes send SIGKILL.
const DRAIN_TIMEOUT_MS = 8000;

/** Makes `http.close()` wait for the requests in progress, but not for idle or stalled clients. */
export function registerGracefulClose(http: FastifyInstance): void {
  const openSockets = new Set<Socket>();
  http.server.on('connection', (socket: Socket) => {
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
  });

  // Node closes only the keep-alive connections that are idle when the server stops listening.
  http.addHook('onResponse', (_request, _reply, done) => {
    if (!http.server.listening) http.server.closeIdleConnections();
    done();
  });

  http.addHook('preClose', (done) => {
    setTimeout(() => openSockets.forEach((socket) => socket.destroy()), DRAIN_TIMEOUT_MS).unref();
    done();
  });
}
