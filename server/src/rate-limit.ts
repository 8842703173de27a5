import { ApiError } from '@lintel/core/contract/errors';
import { millisecondsInSecond } from 'date-fns/constants';
import { getTableName, inArray, lt, sql } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext, Transaction } from './context';
import { computeKeyedHash } from './crypto';
import { rateLimits } from './db/tables';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter({ pool }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Subjects are e-mail addresses, IP addresses and user ids, so only their hashes are stored. */
function hashSubject({ config }: Pick<ServerContext, 'config'>, subject: string): string {
  return computeKeyedHash(config.secretKey, 'rate-limit', subject);
}

async function consumeAttempt(
  limiter: RateLimiterPostgres | RateLimiterMemory,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'try_later',
      `Rate limit ${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowSeconds} s`,
      {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / millisecondsInSecond),
      },
    );
  }
}

/** Counts one attempt by `subject`, and throws `try_later` beyond the limit. */
export function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return consumeAttempt(createLimiter(context, limit), limit, hashSubject(context, subject));
}

const memoryLimiterByLimit = new Map<RateLimit, RateLimiterMemory>();

/** Like `consumeRateLimit`, but counts in this process's memory. */
export function consumeProcessRateLimit(limit: RateLimit, subject: string): Promise<void> {
  let limiter = memoryLimiterByLimit.get(limit);
  if (!limiter) {
    limiter = new RateLimiterMemory({ points: limit.maxAttempts, duration: limit.windowSeconds });
    memoryLimiterByLimit.set(limit, limiter);
  }
  return consumeAttempt(limiter, limit, subject);
}

/** Takes back one attempt, for limits that count only failures. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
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

export async function deleteExpiredRateLimits({ db }: ServerContext): Promise<void> {
  // The library writes `expire` from the system time, not from the server's clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
