import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../context';

const CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(
  connectionString: string,
  maxConnections: number,
  logger: Logger,
  overrides: PoolConfig = {},
): Pool {
  const pool = new Pool({
    connectionString,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection that only listens has no other way to notice that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...overrides,
  });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  // The pool listens only on idle clients; an unhandled error on a busy one ends the process.
  pool.on('connect', (client) => client.on('error', logError));
  pool.on('error', logError);
  return pool;
}

const databaseByClient = new WeakMap<Pool | PoolClient, Database>();

/** Returns the same Drizzle instance for the same client, so prepared queries can be cached on it. */
export function getDatabase(client: Pool | PoolClient): Database {
  let db = databaseByClient.get(client);
  if (!db) {
    db = drizzle(client, { casing: 'snake_case' });
    databaseByClient.set(client, db);
  }
  return db;
}
