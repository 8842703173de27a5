import type { Succession, Successor } from '@lintel/core/contract/deletion';
import { and, desc, eq, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../../context';
import { users } from '../../accounts/tables';
import { buildings } from '../../buildings/tables';
import { shownUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';

const ownMembership = alias(memberships, 'own_membership');

const isOtherActiveMember = and(
  eq(memberships.buildingId, ownMembership.buildingId),
  ne(memberships.userId, ownMembership.userId),
  eq(memberships.status, 'active'),
);

/** The buildings in which the user has a membership of any status. */
export async function listBuildingIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db.select().from(memberships).where(eq(memberships.userId, userId));
  return rows.map((row) => row.buildingId);
}

/** The user's buildings in which nobody else is a manager, apart from those awaiting deletion. */
export function listBuildingsWithoutOtherManager(
  db: Database,
  userId: string,
): Promise<Omit<Succession, 'successor'>[]> {
  const otherManagers = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(users, shownUserJoin)
    .where(and(isOtherActiveMember, eq(memberships.role, 'manager')));
  return db
    .select({ buildingId: buildings.id, buildingName: buildings.name })
    .from(ownMembership)
    .innerJoin(buildings, eq(buildings.id, ownMembership.buildingId))
    .where(
      and(
        eq(ownMembership.userId, userId),
        eq(ownMembership.status, 'active'),
        notExists(otherManagers),
      ),
    )
    .orderBy(buildings.name);
}

/** A member who awaits deletion counts here, because they can still keep their account. */
export async function listBuildingIdsWithoutOtherMember(
  db: Database,
  userId: string,
): Promise<string[]> {
  const otherMembers = db.select().from(memberships).where(isOtherActiveMember);
  const rows = await db
    .select()
    .from(ownMembership)
    .where(
      and(
        eq(ownMembership.userId, userId),
        eq(ownMembership.status, 'active'),
        notExists(otherMembers),
      ),
    );
  return rows.map((row) => row.buildingId);
}

/**
 * Returns `preferredUserId` if that member is eligible, and otherwise the longest-standing one,
 * confirmed addresses first.
 */
export async function findSuccessor(
  db: Database,
  { buildingId, userId }: MembershipKey,
  preferredUserId?: string,
): Promise<Successor | null> {
  const preferredFirst = preferredUserId ? [desc(eq(users.id, preferredUserId))] : [];
  const [row] = await db
    .select({ userId: users.id, displayName: users.displayName, photoUrl: users.photoUrl })
    .from(memberships)
    .innerJoin(users, shownUserJoin)
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        eq(memberships.status, 'active'),
        ne(memberships.userId, userId),
      ),
    )
    .orderBy(...preferredFirst, desc(users.emailConfirmed), memberships.joinedAt, users.id)
    .limit(1);
  return row ?? null;
}

/** The zone in which mail gives times: that of the user's first building, or UTC without one. */
export async function getMailTimeZone(db: Database, userId: string): Promise<string> {
  const [row] = await db
    .select({ timezone: buildings.timezone })
    .from(memberships)
    .innerJoin(buildings, eq(buildings.id, memberships.buildingId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.joinedAt)
    .limit(1);
  return row?.timezone ?? 'UTC';
}
