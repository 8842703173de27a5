import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { isHttpsRequest, type ProxyTrust } from '../http/proxy-trust';
import type { SocketServer } from './types';

const MAX_MESSAGE_BYTES = 64_000;

export function createSocketServer(
  httpServer: HttpServer,
  trustProxy: ProxyTrust | undefined,
): SocketServer {
  return new Server(httpServer, {
    // A handshake does not pass through Fastify's hooks.
    allowRequest: (request, callback) => {
      const isAllowed = !trustProxy || isHttpsRequest(request, trustProxy);
      callback(isAllowed ? null : 'https_required', isAllowed);
    },
    // Long polling would need sticky routing between server processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
}
