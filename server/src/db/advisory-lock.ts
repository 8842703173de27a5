import { sql } from 'drizzle-orm';
import type { Transaction } from '../context';
import { definePreparedQuery } from './prepared-query';

export type LockMode = 'exclusive' | 'shared';

const lockId = sql`hashtextextended(${sql.placeholder('key')}, 0)`;

const lockQueries = {
  exclusive: definePreparedQuery((db) =>
    db
      .select({ locked: sql`true` })
      .from(sql`pg_advisory_xact_lock(${lockId})`)
      .prepare('lock_exclusive'),
  ),
  shared: definePreparedQuery((db) =>
    db
      .select({ locked: sql`true` })
      .from(sql`pg_advisory_xact_lock_shared(${lockId})`)
      .prepare('lock_shared'),
  ),
};

/**
 * Holds the lock named `key` until the transaction ends. This must remain a statement of its own:
 * one that also read rows would use a snapshot from before the lock was granted.
 */
export async function acquireLock(
  { db }: Transaction,
  key: string,
  mode: LockMode = 'exclusive',
): Promise<void> {
  await lockQueries[mode](db).execute({ key });
}
