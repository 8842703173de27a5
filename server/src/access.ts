import type { Procedure, ScopeField } from '@lintel/core/contract/endpoint';
import { ApiError, parseInput } from '@lintel/core/contract/errors';
import type { MemberCaller, PublicCaller, UserCaller } from '@lintel/core/contract/handlers';
import type { MembershipStatus, Role } from '@lintel/core/contract/members';
import type { ResourceType } from '@lintel/core/contract/resources';
import { idSchema } from '@lintel/core/contract/schemas';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database, ServerContext } from './context';
import { hashToken } from './crypto';
import { selectJsonObject } from './db/json-object';
import { definePreparedQuery, type Placeholders } from './db/prepared-query';
import { accessTokens, sessions, users } from './domains/accounts/tables';
import { bookings } from './domains/bookings/tables';
import { buildings } from './domains/buildings/tables';
import { conversations } from './domains/chat/tables';
import { findRetryCaller } from './domains/deletion/queries/requests';
import { memberships } from './domains/members/tables';
import { resources } from './domains/resources/tables';
import { consumeCallLimits, PUBLIC_CALLS_PER_IP } from './rate-limits/call-limits';
import { consumeProcessRateLimit } from './rate-limits/counters';

// Authorization for HTTP and sockets. Nothing is cached, so a revocation applies to the next call.

interface Authentication extends UserCaller {
  expiresAt: string;
  deletionRequestedAt: string | null;
  buildingId: string | null;
  timezone: string | null;
  role: Role | null;
  status: MembershipStatus | null;
  resourceType: ResourceType | null;
}

interface AuthenticationValues {
  tokenHash: string;
  scopeId: string | null;
}

type AuthenticationQuery = (
  db: Database,
  values: AuthenticationValues,
) => Promise<{ authentication: Authentication }[]>;

function defineAuthenticationQuery(
  name: string,
  buildingId: SQL,
  resourceType: SQL<ResourceType | null> = sql`null`,
): AuthenticationQuery {
  return definePreparedQuery(name, (db, { tokenHash }: Placeholders<AuthenticationValues>) =>
    db
      .select({
        authentication: selectJsonObject({
          userId: sessions.userId,
          sessionId: accessTokens.sessionId,
          expiresAt: accessTokens.expiresAt,
          deletionRequestedAt: users.deletionRequestedAt,
          buildingId: buildings.id,
          timezone: buildings.timezone,
          role: memberships.role,
          status: memberships.status,
          resourceType,
        }),
      })
      .from(accessTokens)
      .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(buildings, eq(buildings.id, buildingId))
      .leftJoin(
        memberships,
        and(eq(memberships.buildingId, buildings.id), eq(memberships.userId, users.id)),
      )
      .where(eq(accessTokens.tokenHash, tokenHash)),
  );
}

const scopeId = sql`${sql.placeholder('scopeId')}::uuid`;

const queryByScopeField = {
  buildingId: defineAuthenticationQuery('authenticate_by_building', scopeId),
  resourceId: defineAuthenticationQuery(
    'authenticate_by_resource',
    sql`(select ${resources.buildingId} from ${resources} where ${resources.id} = ${scopeId})`,
    sql`(select ${resources.type} from ${resources} where ${resources.id} = ${scopeId})`,
  ),
  bookingId: defineAuthenticationQuery(
    'authenticate_by_booking',
    sql`(select ${bookings.buildingId} from ${bookings} where ${bookings.id} = ${scopeId})`,
  ),
  conversationId: defineAuthenticationQuery(
    'authenticate_by_conversation',
    sql`(select ${conversations.buildingId} from ${conversations} where ${conversations.id} = ${scopeId})`,
  ),
};

export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Reads the token's session and, in the same query, its membership in the building of `scope`. */
export async function authenticateToken(
  { db, clock }: ServerContext,
  accessToken: string | undefined,
  scope: { field: ScopeField; id: string | null } = { field: 'buildingId', id: null },
): Promise<Authentication> {
  if (!accessToken) throw new ApiError('signed_out', 'The request has no bearer token');
  const [row] = await queryByScopeField[scope.field](db, {
    tokenHash: hashToken(accessToken),
    scopeId: scope.id,
  });
  if (!row || Date.parse(row.authentication.expiresAt) <= clock.now().getTime()) {
    throw new ApiError('signed_out', 'The access token is unknown, expired or revoked');
  }
  return row.authentication;
}

/** Like `authenticateToken`, but also accepts a token that the user's deletion request revoked. */
async function authenticateDeletionCall(
  context: ServerContext,
  accessToken: string | undefined,
): Promise<UserCaller> {
  try {
    const { userId, sessionId } = await authenticateToken(context, accessToken);
    return { userId, sessionId };
  } catch (error) {
    const retryCaller = accessToken && (await findRetryCaller(context.db, accessToken));
    if (!retryCaller) throw error;
    return retryCaller;
  }
}

export function authorizePublicCall({ clock }: ServerContext, ipAddress: string): PublicCaller {
  consumeProcessRateLimit(clock, PUBLIC_CALLS_PER_IP, ipAddress);
  return { ipAddress };
}

/** Returns the caller if `accessToken` satisfies `procedure.access`; throws otherwise. */
export async function authorizeCall(
  context: ServerContext,
  procedure: Procedure,
  accessToken: string | undefined,
  rawInput: Record<string, unknown>,
): Promise<UserCaller | MemberCaller> {
  if (procedure.acceptsTokenRevokedByDeletion) {
    return authenticateDeletionCall(context, accessToken);
  }

  const field = procedure.scopeField ?? 'buildingId';
  const id = field in rawInput ? (idSchema.safeParse(rawInput[field]).data ?? null) : null;
  const {
    userId,
    sessionId,
    deletionRequestedAt,
    buildingId,
    timezone,
    role,
    status,
    resourceType,
  } = await authenticateToken(context, accessToken, { field, id });
  consumeCallLimits(context.clock, procedure, userId);
  if (procedure.access === 'session') return { userId, sessionId };

  if (deletionRequestedAt) {
    throw new ApiError('deletion_pending', 'The account has a pending deletion request');
  }
  if (procedure.access === 'user') return { userId, sessionId };

  // A missing or malformed id is reported as `invalid_input`.
  if (id === null) parseInput(procedure.input, rawInput);
  if (!buildingId && field !== 'buildingId') {
    throw new ApiError('not_found', `No record has ${field} ${id}`);
  }
  if (status === 'pending') {
    throw new ApiError('membership_pending', 'The membership has not been approved yet');
  }
  if (!buildingId || !timezone || !role || status !== 'active') {
    throw new ApiError('not_member', 'The caller is not a member of the building');
  }
  if (procedure.access !== 'member' && role !== 'manager') {
    throw new ApiError('manager_only', 'The call requires the manager role');
  }
  return { userId, sessionId, buildingId, timezone, role, resourceType: resourceType ?? undefined };
}
