import { rm } from 'node:fs/promises';
import type { ServerConfig } from '@lintel/server/context';
import { runQuery } from './database';

// The seed spans many transactions. This empty schema exists from its start to its success.
const MARKER_SCHEMA = 'lintel_incomplete_seed';

/** Deletes Lintel's rows, not the database, which may also hold another project's tables. */
async function deleteAllData(config: ServerConfig): Promise<void> {
  await runQuery(
    config.databaseUrl,
    `TRUNCATE users, buildings, verification_codes, verification_failures, rate_limits CASCADE;
     SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs));
     SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`,
  );
  for (const directory of [config.dataDirectory, config.ledgerDirectory]) {
    await rm(directory, { recursive: true, force: true });
  }
}

/**
 * Leaves a seeded database alone, unless `shouldReseed`. Otherwise it deletes what an earlier seed
 * has left, and marks the seed as incomplete until `markSeedComplete`. Returns whether a seed is due.
 */
export async function prepareSeed(config: ServerConfig, shouldReseed: boolean): Promise<boolean> {
  const { rowCount } = await runQuery(
    config.databaseUrl,
    'SELECT FROM users WHERE to_regnamespace($1) IS NULL LIMIT 1',
    [MARKER_SCHEMA],
  );
  const isSeeded = rowCount === 1;
  if (isSeeded && !shouldReseed) return false;
  await runQuery(config.databaseUrl, `CREATE SCHEMA IF NOT EXISTS ${MARKER_SCHEMA}`);
  await deleteAllData(config);
  return true;
}

export async function markSeedComplete({ databaseUrl }: ServerConfig): Promise<void> {
  await runQuery(databaseUrl, `DROP SCHEMA IF EXISTS ${MARKER_SCHEMA}`);
}
