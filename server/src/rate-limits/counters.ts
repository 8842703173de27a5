import { ApiError } from '@lintel/core/contract/errors';
import { millisecondsInSecond } from 'date-fns/constants';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { Clock, ServerContext, Transaction } from '../context';
import { computeKeyedHash } from '../crypto';
import { requireFirstRow } from '../db/errors';
import { definePreparedQuery, type Placeholders } from '../db/prepared-query';
import { rateLimits } from './tables';

/** A fixed window, which starts with its first attempt. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

interface Counter {
  attemptCount: number;
  expiresAtMs: number;
}

function getExpiryMs({ windowSeconds }: RateLimit, nowMs: number): number {
  return nowMs + windowSeconds * millisecondsInSecond;
}

function checkAttemptCount(limit: RateLimit, counter: Counter, nowMs: number): void {
  if (counter.attemptCount <= limit.maxAttempts) return;
  throw new ApiError(
    'try_later',
    `Rate limit ${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowSeconds} s`,
    { retryAfterSeconds: Math.ceil((counter.expiresAtMs - nowMs) / millisecondsInSecond) },
  );
}

/** Subjects are e-mail addresses, IP addresses and user ids, so only their hashes are stored. */
function hashSubject({ config }: Pick<ServerContext, 'config'>, subject: string): string {
  return computeKeyedHash(config.secretKey, 'rate-limit', subject);
}

function getCounterKey(context: ServerContext, limit: RateLimit, subject: string): string {
  return `${limit.name}:${hashSubject(context, subject)}`;
}

const countAttemptQuery = definePreparedQuery(
  'count_rate_limit_attempt',
  (db, values: Placeholders<{ key: string; nowMs: number; expiresAtMs: number }>) => {
    const { key, attemptCount, expiresAtMs } = rateLimits;
    const isWindowOpen = gt(expiresAtMs, values.nowMs);
    return db
      .insert(rateLimits)
      .values({ key: values.key, attemptCount: 1, expiresAtMs: values.expiresAtMs })
      .onConflictDoUpdate({
        target: key,
        set: {
          attemptCount: sql`case when ${isWindowOpen} then ${attemptCount} + 1 else 1 end`,
          expiresAtMs: sql`case when ${isWindowOpen} then ${expiresAtMs} else excluded.expire end`,
        },
      })
      .returning({ attemptCount, expiresAtMs: sql`${expiresAtMs}`.mapWith(Number) });
  },
);

/** Counts one attempt by `subject`, and throws `try_later` beyond the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const rows = await countAttemptQuery(context.db, {
    key: getCounterKey(context, limit, subject),
    nowMs,
    expiresAtMs: getExpiryMs(limit, nowMs),
  });
  checkAttemptCount(limit, requireFirstRow(rows), nowMs);
}

/** Each map holds its counters by subject, in the order in which they expire. */
const processCountersByLimit = new Map<RateLimit, Map<string, Counter>>();

function startProcessCounter(limit: RateLimit, subject: string, nowMs: number): Counter {
  const counters = processCountersByLimit.get(limit) ?? new Map<string, Counter>();
  processCountersByLimit.set(limit, counters);
  for (const [otherSubject, { expiresAtMs }] of counters) {
    if (expiresAtMs > nowMs) break;
    counters.delete(otherSubject);
  }
  const counter = { attemptCount: 0, expiresAtMs: getExpiryMs(limit, nowMs) };
  counters.set(subject, counter);
  return counter;
}

/** Like `consumeRateLimit`, but counts in this process's memory. */
export function consumeProcessRateLimit(clock: Clock, limit: RateLimit, subject: string): void {
  const nowMs = clock.now().getTime();
  let counter = processCountersByLimit.get(limit)?.get(subject);
  if (!counter || counter.expiresAtMs <= nowMs) {
    counter = startProcessCounter(limit, subject, nowMs);
  }
  counter.attemptCount += 1;
  checkAttemptCount(limit, counter, nowMs);
}

/** Takes back one attempt, for limits that count only failures. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { key, attemptCount } = rateLimits;
  await context.db
    .update(rateLimits)
    .set({ attemptCount: sql`${attemptCount} - 1` })
    .where(and(eq(key, getCounterKey(context, limit, subject)), gt(attemptCount, 0)));
}

/** Deletes the counters of `subjects` under every limit. A key is `<limit name>:<hash>`. */
export async function deleteRateLimits(
  transaction: Transaction,
  subjects: string[],
): Promise<void> {
  const hashes = subjects.map((subject) => hashSubject(transaction, subject));
  await transaction.db
    .delete(rateLimits)
    .where(inArray(sql`split_part(${rateLimits.key}, ':', 2)`, hashes));
}

export async function deleteExpiredRateLimits({ db, clock }: ServerContext): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expiresAtMs, clock.now().getTime()));
}
