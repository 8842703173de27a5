import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { createPool, getDatabase } from './db/connection';
import { commandHandlers, endpointHandlers } from './handlers';
import { createHttpServer, type HttpOptions } from './http/http-server';
import { registerRoutes } from './http/routes';
import { jobHandlers } from './jobs';
import { startWorker } from './queue/worker';
import { acceptConnections } from './socket/connections';
import { createEventBus } from './socket/event-bus';
import { ADAPTER_POOL_SIZE, createSocketServer } from './socket/socket-server';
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
  const pool = createPool(config.databaseUrl, POOL_SIZE, logger);
  const adapterPool = createPool(config.databaseUrl, ADAPTER_POOL_SIZE, logger);
  const db = getDatabase(pool);

  const http = await createHttpServer(httpOptions, logger);
  const io = createSocketServer(http.server, adapterPool, logger, httpOptions.trustProxy);
  const eventBus = createEventBus(io, db, logger);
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
      await eventBus.drainEvents();
      await Promise.all([pool.end(), adapterPool.end()]);
    },
  };
}
