import { ApiError } from '@lintel/core/contract/errors';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, lte } from 'drizzle-orm';
import type { ServerConfig, ServerContext, Transaction } from '../../../context';
import { computeKeyedHash } from '../../../crypto';
import { acquireLock } from '../../../db/advisory-lock';
import { runTransaction } from '../../../db/transaction';
import { verificationCodes, verificationFailures } from '../tables';
import { hashCode, type CodeAttempt } from './verification-codes';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_EMAIL = 10;
const FAILURE_WINDOW_HOURS = 24;

/** The key under which wrong codes are counted. */
export function hashEmail({ secretKey }: ServerConfig, email: string): string {
  return computeKeyedHash(secretKey, 'code-failure', email);
}

/** Serializes changes to the codes of `email`. Take it before the lock on the user's row. */
export function lockCodeAttempts(transaction: Transaction, email: string): Promise<void> {
  return acquireLock(transaction, `verification:${hashEmail(transaction.config, email)}`);
}

async function checkFailureLimit({ db, clock }: Transaction, emailHash: string): Promise<void> {
  const windowStart = subHours(clock.now(), FAILURE_WINDOW_HOURS);
  const failures = await db
    .select()
    .from(verificationFailures)
    .where(
      and(
        eq(verificationFailures.emailHash, emailHash),
        gt(verificationFailures.failedAt, windowStart),
      ),
    )
    .orderBy(verificationFailures.failedAt);
  const [oldestFailure] = failures;
  if (oldestFailure && failures.length >= MAX_FAILURES_PER_EMAIL) {
    throw new ApiError(
      'try_later',
      `The address had ${failures.length} wrong codes in ${FAILURE_WINDOW_HOURS} hours`,
      {
        retryAfterSeconds: differenceInSeconds(oldestFailure.failedAt, windowStart, {
          roundingMethod: 'ceil',
        }),
      },
    );
  }
}

/** Deletes the code if `attempt` matches it, and counts a failure if not. */
async function consumeCode(transaction: Transaction, attempt: CodeAttempt): Promise<boolean> {
  const { db, clock, config } = transaction;
  const emailHash = hashEmail(config, attempt.email);
  // Serializes attempts per address, so that parallel guesses cannot exceed the limits.
  await lockCodeAttempts(transaction, attempt.email);
  await checkFailureLimit(transaction, emailHash);

  const [row] = await db
    .select()
    .from(verificationCodes)
    .where(
      and(
        eq(verificationCodes.email, attempt.email),
        eq(verificationCodes.purpose, attempt.purpose),
        gt(verificationCodes.expiresAt, clock.now()),
        lt(verificationCodes.failureCount, MAX_FAILURES_PER_CODE),
      ),
    );
  if (!row) return false;

  if (row.codeHash === hashCode(config, attempt)) {
    await db.delete(verificationCodes).where(eq(verificationCodes.id, row.id));
    return true;
  }
  await db
    .update(verificationCodes)
    .set({ failureCount: row.failureCount + 1 })
    .where(eq(verificationCodes.id, row.id));
  await db.insert(verificationFailures).values({ emailHash, failedAt: clock.now() });
  return false;
}

/** Runs `operation` in the transaction that consumes the code, or throws `invalid_credentials`. */
export async function redeemCode<Result extends object>(
  context: ServerContext,
  attempt: CodeAttempt,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(context, async (transaction) =>
    (await consumeCode(transaction, attempt)) ? operation(transaction) : null,
  );
  // Thrown after the commit, so that the failure stays counted.
  if (!result) throw new ApiError('invalid_credentials', 'code is wrong, expired or already used');
  return result;
}

export async function deleteExpiredCodes({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.delete(verificationCodes).where(lte(verificationCodes.expiresAt, now));
  await db
    .delete(verificationFailures)
    .where(lte(verificationFailures.failedAt, subHours(now, FAILURE_WINDOW_HOURS)));
}
