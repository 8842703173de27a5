import type { AuthResultRecord } from '@lintel/core/contract/accounts';
import { ApiError } from '@lintel/core/contract/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay } from 'date-fns/constants';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { computeKeyedHash, generateToken, hashToken } from '../../../crypto';
import { requireFirstRow } from '../../../db/errors';
import { runTransaction } from '../../../db/transaction';
import { consumeProcessRateLimit } from '../../../rate-limits/counters';
import { targetUsers } from '../../../socket/audience';
import { getUser, serializeUser } from '../queries';
import { REFRESHES_PER_SESSION } from '../rate-limits';
import { accessTokens, sessions, type UserRow } from '../tables';

// A refresh token is `<family>.<secret>`. The family is constant within a session, so the reuse of
// any earlier token is recognized without storing every token.

export const SESSION_IDLE_TIMEOUT_SECONDS = 30 * secondsInDay;
const ACCESS_TOKEN_TTL_MINUTES = 15;
const REUSE_GRACE_PERIOD_MS = 30_000;

function getTokenFamily(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

function matchTokenFamily(refreshToken: string): SQL {
  return eq(sessions.familyHash, hashToken(getTokenFamily(refreshToken)));
}

/** Deterministic, so that a repeated refresh can return the same token without storing it. */
function deriveNextToken(secretKey: string, refreshToken: string): string {
  return `${getTokenFamily(refreshToken)}.${computeKeyedHash(secretKey, 'refresh-token', refreshToken)}`;
}

async function issueAccessToken({ db, clock }: Transaction, sessionId: string): Promise<string> {
  const accessToken = generateToken();
  await db.insert(accessTokens).values({
    tokenHash: hashToken(accessToken),
    sessionId,
    expiresAt: addMinutes(clock.now(), ACCESS_TOKEN_TTL_MINUTES),
  });
  return accessToken;
}

export async function startSession(
  transaction: Transaction,
  user: UserRow,
): Promise<AuthResultRecord> {
  const family = generateToken();
  const refreshToken = `${family}.${generateToken()}`;
  const now = transaction.clock.now();
  const session = requireFirstRow(
    await transaction.db
      .insert(sessions)
      .values({
        userId: user.id,
        familyHash: hashToken(family),
        refreshTokenHash: hashToken(refreshToken),
        createdAt: now,
        refreshedAt: now,
      })
      .returning(),
  );
  return {
    accessToken: await issueAccessToken(transaction, session.id),
    refreshToken,
    user: serializeUser(user),
  };
}

/** Deletes the sessions that match `condition` with their access tokens, and closes their sockets. */
export async function endSessions(
  { db, publishEvent }: Transaction,
  condition: SQL,
): Promise<void> {
  const endedSessions = await db.delete(sessions).where(condition).returning();
  // Delivering any event to a user closes the sockets of their ended sessions.
  publishEvent(targetUsers(endedSessions.map((session) => session.userId)), 'account:changed', {});
}

export async function endSessionByToken(
  context: ServerContext,
  refreshToken: string,
): Promise<void> {
  await runTransaction(context, (transaction) =>
    endSessions(transaction, matchTokenFamily(refreshToken)),
  );
}

/** Returns null instead of throwing, so that ending a session after a reuse is committed. */
async function rotateRefreshToken(
  transaction: Transaction,
  refreshToken: string,
): Promise<AuthResultRecord | null> {
  const { db, clock, config } = transaction;
  const now = clock.now();
  const [session] = await db
    .select()
    .from(sessions)
    .where(
      and(
        matchTokenFamily(refreshToken),
        gt(sessions.refreshedAt, subSeconds(now, SESSION_IDLE_TIMEOUT_SECONDS)),
      ),
    )
    .for('update');
  if (!session) return null;

  const tokenHash = hashToken(refreshToken);
  const nextToken = deriveNextToken(config.secretKey, refreshToken);
  const recentRotations = session.recentRotations.filter(
    ({ usedAtMs }) => now.getTime() - usedAtMs <= REUSE_GRACE_PERIOD_MS,
  );
  const isRetry =
    hashToken(nextToken) === session.refreshTokenHash ||
    recentRotations.some((rotation) => rotation.tokenHash === tokenHash);

  if (tokenHash === session.refreshTokenHash) {
    await db
      .update(sessions)
      .set({
        refreshTokenHash: hashToken(nextToken),
        recentRotations: [...recentRotations, { tokenHash, usedAtMs: now.getTime() }],
        refreshedAt: now,
      })
      .where(eq(sessions.id, session.id));
  } else if (isRetry) {
    await db.update(sessions).set({ refreshedAt: now }).where(eq(sessions.id, session.id));
  } else {
    await endSessions(transaction, eq(sessions.id, session.id));
    return null;
  }

  // After the reuse check, so that a flood cannot hide a reuse. A refusal rolls the rotation back.
  consumeProcessRateLimit(clock, REFRESHES_PER_SESSION, session.id);
  return {
    accessToken: await issueAccessToken(transaction, session.id),
    refreshToken: nextToken,
    user: serializeUser(await getUser(db, session.userId)),
  };
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string | undefined,
): Promise<AuthResultRecord> {
  if (!refreshToken) throw new ApiError('signed_out', 'The request has no refreshToken');
  const result = await runTransaction(context, (transaction) =>
    rotateRefreshToken(transaction, refreshToken),
  );
  if (!result) throw new ApiError('signed_out', 'refreshToken is unknown, expired or revoked');
  return result;
}

export async function deleteExpiredSessions({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
  await db
    .delete(sessions)
    .where(lte(sessions.refreshedAt, subSeconds(now, SESSION_IDLE_TIMEOUT_SECONDS)));
}
