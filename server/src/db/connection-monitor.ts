import { Socket } from 'node:net';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import { startInterval } from '../interval';
import { OutageError } from '../outage';
import { createPool } from './connection';

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 5000;

interface ConnectionMonitor {
  /** For the `stream` option of a pool. */
  createSocket(): Socket;
  stop(): Promise<void>;
}

/**
 * A circuit breaker: while a probe gets no answer, every monitored socket fails at once. Otherwise
 * queries over a network that drops packets would wait for minutes, until TCP times out.
 */
export function startConnectionMonitor(
  connectionString: string,
  logger: Logger,
): ConnectionMonitor {
  const probePool = createPool(connectionString, 1, logger, {
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  const sockets = new Set<Socket>();
  let isReachable = true;

  function destroySockets(): void {
    for (const socket of sockets) socket.destroy(new OutageError('The database is unreachable'));
  }

  async function probeDatabase(): Promise<void> {
    const wasReachable = isReachable;
    isReachable = await probePool.query('SELECT 1').then(
      () => true,
      // A refusal, such as "too many connections", is still an answer.
      (error: unknown) => error instanceof DatabaseError,
    );
    if (isReachable !== wasReachable) {
      logger.warn(isReachable ? 'Database reachable again' : 'Database unreachable');
    }
    if (!isReachable) destroySockets();
  }

  const stopProbing = startInterval(PROBE_INTERVAL_MS, probeDatabase);

  return {
    createSocket: () => {
      const socket = new Socket();
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      // pg adds its listeners and connects in the current tick.
      if (!isReachable) setImmediate(destroySockets);
      return socket;
    },
    stop: async () => {
      await stopProbing();
      await probePool.end();
    },
  };
}
