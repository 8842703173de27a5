import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { createPool, getDatabase } from './db/connection';
import { startConnectionMonitor } from './db/connection-monitor';
import { commandHandlers, endpointHandlers } from './handlers';
import { createHttpServer, type HttpOptions } from './http/http-server';
import { registerRoutes } from './http/routes';
import { jobHandlers } from './jobs';
import { startWorker } from './queue/worker';
import { acceptConnections } from './socket/connections';
import { createEventBus } from './socket/event-bus';
import { RELAY_POOL_SIZE } from './socket/relay';
import { createSocketServer } from './socket/socket-server';
import { replayLedger } from './workflows/deletion/replay-ledger';

const POOL_SIZE = 10;

export type ServerOptions = Pick<ServerContext, 'config' | 'clock' | 'logger' | 'mailer'> &
  HttpOptions;

export interface Server {
  /** Not listening yet. */
  http: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close(): Promise<void>;
}

/** Assembles HTTP routes, sockets and the job worker over a migrated database. */
export async function buildServer({
  config,
  clock,
  logger,
  mailer,
  ...httpOptions
}: ServerOptions): Promise<Server> {
  const monitor = startConnectionMonitor(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, POOL_SIZE, logger, {
    stream: monitor.createSocket,
    // Closing an idle connection would discard its prepared statements.
    min: POOL_SIZE,
    // PostgreSQL then releases the locks of a process that is frozen or unreachable.
    onConnect: (client) => client.query(`SET idle_in_transaction_session_timeout = '30s'`),
  });
  const relayPool = createPool(config.databaseUrl, RELAY_POOL_SIZE, logger, {
    stream: monitor.createSocket,
  });
  const db = getDatabase(pool);

  const http = await createHttpServer(httpOptions, logger);
  const io = createSocketServer(http.server, httpOptions.trustProxy);
  const eventBus = await createEventBus(io, db, relayPool, logger);
  const context: ServerContext = {
    config,
    clock,
    logger,
    mailer,
    pool,
    db,
    publishEvent: eventBus.publishEvent,
  };

  await replayLedger(context);
  registerRoutes(http, context, endpointHandlers);
  acceptConnections(io, context, commandHandlers);
  const worker = await startWorker(context, jobHandlers);

  return {
    http,
    context,
    close: async () => {
      // Open WebSockets would keep the HTTP server from closing.
      io.engine.close();
      await Promise.all([http.close(), worker.stop()]);
      await io.close();
      await eventBus.stop();
      await Promise.all([pool.end(), relayPool.end()]);
      await monitor.stop();
    },
  };
}
