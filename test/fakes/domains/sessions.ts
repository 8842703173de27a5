import { randomUUID } from 'node:crypto';
import type { Device } from '@lintel/core/contract/account-security';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { addMinutes } from 'date-fns/addMinutes';
import { defineState, type FakeContext } from '../context';

const ACCESS_TOKEN_TTL_MINUTES = 15;

interface Session extends UserCaller {
  /** Every refresh token of the session, oldest first. */
  refreshTokens: string[];
  expiryByAccessToken: Map<string | undefined, Date>;
  device: Device | null;
  createdAt: Date;
}

export const getSessions = defineState(() => new Set<Session>());

function issueTokens({ clock }: FakeContext, session: Session) {
  const accessToken = randomUUID();
  session.expiryByAccessToken.set(accessToken, addMinutes(clock.now(), ACCESS_TOKEN_TTL_MINUTES));
  return { accessToken, refreshToken: session.refreshTokens.at(-1) };
}

export function startSession(context: FakeContext, userId: string) {
  const session: Session = {
    userId,
    sessionId: randomUUID(),
    refreshTokens: [randomUUID()],
    expiryByAccessToken: new Map(),
    device: null,
    createdAt: context.clock.now(),
  };
  getSessions(context).add(session);
  return issueTokens(context, session);
}

export function endSessions(context: FakeContext, isMatch: (session: Session) => boolean) {
  for (const session of [...getSessions(context)].filter(isMatch)) {
    getSessions(context).delete(session);
    context.publishEvent({ userIds: [session.userId] }, 'account:changed', {});
  }
}

/** Treats every earlier token as a retry; only the server detects the reuse of a stolen one. */
export function rotateRefreshToken(context: FakeContext, refreshToken = '') {
  const session = [...getSessions(context)].find(({ refreshTokens }) =>
    refreshTokens.includes(refreshToken),
  );
  if (!session) throw new ApiError('signed_out', 'refreshToken is unknown or revoked');
  if (refreshToken === session.refreshTokens.at(-1)) session.refreshTokens.push(randomUUID());
  return { userId: session.userId, tokens: issueTokens(context, session) };
}

export function findSession(context: FakeContext, accessToken: string | undefined) {
  return [...getSessions(context)].find(({ expiryByAccessToken }) => {
    const expiresAt = expiryByAccessToken.get(accessToken);
    return expiresAt && expiresAt > context.clock.now();
  });
}

export function authenticateToken(context: FakeContext, accessToken: string | undefined) {
  const session = findSession(context, accessToken);
  if (!session) throw new ApiError('signed_out', 'The access token is unknown, expired or revoked');
  return { userId: session.userId, sessionId: session.sessionId };
}
