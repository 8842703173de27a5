import type { Role } from '@lintel/core/contract/members';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../context';
import { definePreparedQuery, matchAnyId, type Placeholders } from '../db/prepared-query';
import { sessions } from '../domains/accounts/tables';
import { memberships } from '../domains/members/tables';

const managersQuery = definePreparedQuery(
  'list_manager_ids',
  (db, { buildingIds }: Placeholders<{ buildingIds: string[] }>) =>
    db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(
        and(
          matchAnyId(memberships.buildingId, buildingIds),
          eq(memberships.status, 'active').inlineParams(),
          eq(memberships.role, 'manager').inlineParams(),
        ),
      ),
);

/** The ids of the users who manage any of `buildingIds`. */
export async function findManagerIds(db: Database, buildingIds: string[]): Promise<Set<string>> {
  const rows = await managersQuery(db, { buildingIds });
  return new Set(rows.map(({ userId }) => userId));
}

const sessionRolesQuery = definePreparedQuery(
  'find_session_roles',
  (db, values: Placeholders<{ sessionIds: string[]; buildingIds: string[] }>) =>
    db
      .select({
        sessionId: sessions.id,
        buildingId: memberships.buildingId,
        role: memberships.role,
      })
      .from(sessions)
      .leftJoin(
        memberships,
        and(
          sql`${memberships.buildingId} = any(${values.buildingIds})`,
          eq(memberships.userId, sessions.userId),
          eq(memberships.status, 'active'),
        ),
      )
      .where(sql`${sessions.id} = any(${values.sessionIds})`),
);

/** Maps each session that still exists to its user's active roles, by id, in `buildingIds`. */
export async function findSessionRoles(
  db: Database,
  sessionIds: string[],
  buildingIds: string[],
): Promise<Map<string, Map<string, Role>>> {
  const rows = await sessionRolesQuery(db, { sessionIds, buildingIds });
  const rolesBySessionId = new Map(rows.map((row) => [row.sessionId, new Map<string, Role>()]));
  for (const { sessionId, buildingId, role } of rows) {
    if (buildingId && role) rolesBySessionId.get(sessionId)?.set(buildingId, role);
  }
  return rolesBySessionId;
}
