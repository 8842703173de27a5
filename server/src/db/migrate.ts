import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Brings the application and job queue schemas up to date. Safe in several processes at once. */
export async function migrateDatabase(
  connectionString: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    // Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  } finally {
    await client.end();
  }
}
