import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { migrateDatabase } from '@lintel/server/db/migrate';
import { describeRootCause } from '@lintel/server/logging';
import { Client, DatabaseError, escapeIdentifier, type QueryResult } from 'pg';
import { loadEnvFile, resolveProjectPath } from './environment';
import { SetupError } from './setup-error';

// Shared by `npm run dev`, the tests and the benchmarks, which each use their own databases.

export const MIGRATIONS_DIRECTORY = resolveProjectPath('server/migrations');

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;

/** `DATABASE_URL`, or the local server as the current system user, by its socket if it has one. */
export function getDevDatabaseUrl(): string {
  loadEnvFile();
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/lintel_dev`;
}

function parseDatabaseUrl(databaseUrl: string): URL {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL must look like postgresql://user:password@localhost:5432/lintel_dev',
    );
  }
  return new URL(databaseUrl);
}

/** The URL of the database `name` on the development database's server. */
export function getSiblingDatabaseUrl(name: string): string {
  const url = parseDatabaseUrl(getDevDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function createConnectionError(error: unknown): SetupError {
  const alternative = 'To use another server or role, set DATABASE_URL in .env (see .env.example).';
  const isUnreachable =
    error instanceof Error && !(error instanceof DatabaseError) && 'code' in error;
  if (isUnreachable) {
    return new SetupError(
      `PostgreSQL is not reachable (${String(error.code)}). Start it, then run this again.\n${alternative}`,
    );
  }
  return new SetupError(
    [
      `PostgreSQL refused: ${describeRootCause(error)}`,
      'On a stock installation, create a role that may create databases:',
      '  sudo -u postgres createuser --createdb "$USER"',
      alternative,
    ].join('\n'),
  );
}

/** Runs a query on a connection of its own. */
export async function runQuery(
  connectionString: string,
  text: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Runs one statement, such as CREATE DATABASE, in the server's maintenance database. */
export async function runMaintenanceQuery(text: string, values?: unknown[]): Promise<QueryResult> {
  return runQuery(getSiblingDatabaseUrl('postgres'), text, values).catch((error: unknown) => {
    throw createConnectionError(error);
  });
}

export function getDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
  if (!name) {
    throw new SetupError('DATABASE_URL must end with a database name, such as /lintel_dev');
  }
  return name;
}

export async function migrateDevDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY).catch((error: unknown) => {
    throw new SetupError(
      `The database ${getDatabaseName(databaseUrl)} cannot be migrated: ${describeRootCause(error)}\nTo use a new database, change its name in DATABASE_URL in .env (see .env.example).`,
    );
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
