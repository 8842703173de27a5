import { randomInt, randomUUID } from 'node:crypto';
import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_TTL_MINUTES,
} from '@lintel/core/contract/accounts';
import { ApiError } from '@lintel/core/contract/errors';
import { idSchema } from '@lintel/core/contract/schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerConfig, ServerContext, Transaction } from '../../../context';
import { computeKeyedHash } from '../../../crypto';
import { runTransaction } from '../../../db/transaction';
import { renderMail } from '../../../mail/render-mail';
import { enqueueJob } from '../../../queue/job';
import { consumeRateLimit } from '../../../rate-limits/counters';
import { composeCodeMail } from '../mail';
import { findUserByEmail } from '../queries';
import { CODE_REQUESTS_PER_EMAIL } from '../rate-limits';
import { verificationCodes, verificationFailures, type CodePurpose } from '../tables';
import { hashEmail, lockCodeAttempts } from './code-attempts';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_EMAIL = 10;
const FAILURE_WINDOW_HOURS = 24;

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export const sendCodeJob = {
  name: 'send_verification_code',
  payloadSchema: z.object({ codeId: idSchema }),
};

export function hashCode(
  { secretKey }: ServerConfig,
  { email, purpose, code }: CodeAttempt,
): string {
  return computeKeyedHash(secretKey, `code:${purpose}`, `${email}\n${code}`);
}

/** Replaces any earlier code for the same address and purpose, and enqueues the mail. */
export async function enqueueCode(
  transaction: Transaction,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const values = {
    id: randomUUID(),
    codeHash: null,
    failureCount: 0,
    expiresAt: addMinutes(transaction.clock.now(), VERIFICATION_CODE_TTL_MINUTES),
  };
  await transaction.db
    .insert(verificationCodes)
    .values({ ...values, email, purpose })
    .onConflictDoUpdate({
      target: [verificationCodes.email, verificationCodes.purpose],
      set: values,
    });
  await enqueueJob(transaction, sendCodeJob, { codeId: values.id });
}

export async function requestCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
  await runTransaction(context, (transaction) => enqueueCode(transaction, email, purpose));
}

/** The attempt counts without an account too, so that the limit does not reveal accounts. */
export async function requestCodeIfRegistered(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  if (await findUserByEmail(context.db, email)) await requestCode(context, email, purpose);
  else await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
}

/** The code is generated here, in the job, so that it is never stored in the queue. */
export async function sendCode(
  { db, clock, config, mailer }: ServerContext,
  { codeId }: { codeId: string },
): Promise<void> {
  const now = clock.now();
  const [row] = await db
    .select()
    .from(verificationCodes)
    .where(and(eq(verificationCodes.id, codeId), gt(verificationCodes.expiresAt, now)));
  if (!row) return;

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  await db
    .update(verificationCodes)
    .set({
      codeHash: hashCode(config, { ...row, code }),
      expiresAt: addMinutes(now, VERIFICATION_CODE_TTL_MINUTES),
    })
    .where(eq(verificationCodes.id, codeId));
  await mailer.send(renderMail(row.email, composeCodeMail(row.purpose, code)));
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
