import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import type {
  MemberRecord,
  MembershipRecord,
  MembershipStatus,
  Role,
} from '@lintel/core/contract/members';
import type { Page } from '@lintel/core/contract/schemas';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import {
  and,
  count,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../db/prepared-query';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { memberships } from './tables';

export interface MembershipKey {
  buildingId: string;
  userId: string;
}

/** Joins `users` to `memberships`, leaving out users who have asked for deletion. */
export const shownUserJoin = and(
  eq(users.id, memberships.userId),
  isNull(users.deletionRequestedAt),
);

function matchMembership({ buildingId, userId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.buildingId, buildingId), eq(memberships.userId, userId));
}

export async function findMembership(
  db: Database,
  key: MembershipKey,
): Promise<MembershipRecord | undefined> {
  const [row] = await db.select().from(memberships).where(matchMembership(key));
  return row;
}

/** False from the user's deletion request on. */
export async function isActiveMember(db: Database, key: MembershipKey): Promise<boolean> {
  const [row] = await db
    .select({ status: memberships.status })
    .from(memberships)
    .innerJoin(users, shownUserJoin)
    .where(matchMembership(key));
  return row?.status === 'active';
}

/** The user's active and pending memberships. */
export function listUserMemberships(db: Database, userId: string): Promise<MembershipRecord[]> {
  return db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')));
}

export async function upsertMembership(
  db: Database,
  membership: MembershipRecord,
): Promise<MembershipRecord> {
  await db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({ target: [memberships.buildingId, memberships.userId], set: membership });
  return membership;
}

export async function updateMembership(
  db: Database,
  key: MembershipKey,
  changes: Partial<MembershipRecord>,
): Promise<MembershipRecord> {
  return requireFirstRow(
    await db.update(memberships).set(changes).where(matchMembership(key)).returning(),
  );
}

export async function countActiveManagers(
  db: Database,
  buildingId: string,
  excludedUserId?: string,
): Promise<number> {
  const rows = await db
    .select({ managerCount: count() })
    .from(memberships)
    .innerJoin(users, shownUserJoin)
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        eq(memberships.status, 'active'),
        eq(memberships.role, 'manager'),
        excludedUserId ? ne(memberships.userId, excludedUserId) : undefined,
      ),
    );
  return requireFirstRow(rows).managerCount;
}

const memberCountsQuery = definePreparedQuery(
  'count_members',
  (db, { buildingId }: Placeholders<{ buildingId: string }>) => {
    // Subtracting the few users who await deletion reads indexes only; a join would read every user.
    const hiddenUserIds = db
      .select({ id: users.id })
      .from(users)
      .where(isNotNull(users.deletionRequestedAt));
    function selectCount(status: MembershipStatus): SQL<number> {
      const hasStatus = and(
        eq(memberships.buildingId, buildingId),
        eq(memberships.status, status).inlineParams(),
      );
      const isHidden = and(hasStatus, inArray(memberships.userId, hiddenUserIds));
      return sql`${db.$count(memberships, hasStatus)} - ${db.$count(memberships, isHidden)}`.mapWith(
        Number,
      );
    }
    return db
      .select({ active: selectCount('active'), pending: selectCount('pending') })
      .from(buildings)
      .where(eq(buildings.id, buildingId));
  },
);

export async function countMembers(
  db: Database,
  buildingId: string,
): Promise<HandlerResult<'countMembers'>> {
  return requireFirstRow(await memberCountsQuery(db, { buildingId }));
}

function matchSearchText(search: string, includesEmail: boolean): SQL | undefined {
  const text = normalizeSearchText(search);
  return or(
    sql`strpos(${users.searchName}, ${text}) > 0`,
    sql`strpos(${users.email}, ${text}) > 0`.if(includesEmail),
  );
}

/** Employees get active members only, and can neither read nor search e-mail addresses. */
export async function listMembers(
  db: Database,
  viewerRole: Role,
  { buildingId, status, search, cursor, limit }: ParsedInput<'listMembers'>,
): Promise<Page<MemberRecord>> {
  const isManager = viewerRole === 'manager';
  const sortColumns = [users.searchName, users.id];
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select({
      ...getTableColumns(memberships),
      displayName: users.displayName,
      photoUrl: users.photoUrl,
      ...(isManager ? { email: users.email, emailConfirmed: users.emailConfirmed } : {}),
    })
    .from(memberships)
    .innerJoin(users, shownUserJoin)
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        inArray(memberships.status, isManager ? ['active', 'pending'] : ['active']),
        status && eq(memberships.status, status),
        search ? matchSearchText(search, isManager) : undefined,
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, (row) => [normalizeSearchText(row.displayName), row.userId]);
}
