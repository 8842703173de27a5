import type { ServerConfig, Transaction } from '../../../context';
import { computeKeyedHash } from '../../../crypto';
import { acquireLock } from '../../../db/advisory-lock';

/** The key under which wrong codes are counted. */
export function hashEmail({ secretKey }: ServerConfig, email: string): string {
  return computeKeyedHash(secretKey, 'code-failure', email);
}

/** Serializes changes to the codes of `email`. Take it before the lock on the user's row. */
export function lockCodeAttempts(transaction: Transaction, email: string): Promise<void> {
  return acquireLock(transaction, `verification:${hashEmail(transaction.config, email)}`);
}
