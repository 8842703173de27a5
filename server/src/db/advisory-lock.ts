import { sql } from 'drizzle-orm';
import { escapeLiteral } from 'pg';
import type { Transaction } from '../context';

export type LockMode = 'exclusive' | 'shared';

const LOCK_FUNCTIONS: Record<LockMode, string> = {
  exclusive: 'pg_advisory_xact_lock',
  shared: 'pg_advisory_xact_lock_shared',
};

/**
 * The SQL that holds the lock named `key` until the transaction ends. It must remain a statement of
 * its own: one that also read rows would use a snapshot from before the lock was granted.
 */
export function buildLockStatement(key: string, mode: LockMode): string {
  return `SELECT ${LOCK_FUNCTIONS[mode]}(hashtextextended(${escapeLiteral(key)}, 0))`;
}

export async function acquireLock({ db }: Transaction, key: string): Promise<void> {
  await db.execute(sql.raw(buildLockStatement(key, 'exclusive')));
}
