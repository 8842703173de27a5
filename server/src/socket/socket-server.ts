import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { isHttpsRequest, type ProxyTrust } from '../http/proxy-trust';
import type { SocketServer } from './types';

/** One connection listens and one publishes. A second publisher would reorder events. */
export const ADAPTER_POOL_SIZE = 2;

// NOTIFY rejects payloads of 8,000 bytes or more.
const MAX_NOTIFY_BYTES = 7900;
const MAX_MESSAGE_BYTES = 64_000;

export function createSocketServer(
  httpServer: HttpServer,
  adapterPool: Pool,
  logger: Logger,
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
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: (error) => logger.warn({ error }, 'Socket adapter failed'),
    }),
  });
}
