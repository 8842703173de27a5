import type { Building } from '@lintel/core/contract/buildings';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { isActiveManager, type MembershipState } from '@lintel/core/rules/membership-rules';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../context';
import {
  buildAfterCondition,
  createPage,
  decodeCursor,
  textCursorSchema,
} from '../../db/pagination';
import { memberships } from '../members/tables';
import { buildings, type BuildingRow } from './tables';

/** The building as the holder of `membership` may see it. */
export function serializeBuilding(row: BuildingRow, membership: MembershipState): Building {
  return {
    ...row,
    inviteCode: isActiveManager(membership) ? row.inviteCode : undefined,
    role: membership.role,
    status: membership.status,
  };
}

export async function listBuildings(
  db: Database,
  userId: string,
  { cursor, limit }: PageInput,
): Promise<Page<Building>> {
  const sortColumns = [buildings.name, buildings.id];
  const rows = await db
    .select({ building: buildings, membership: memberships })
    .from(memberships)
    .innerJoin(buildings, eq(buildings.id, memberships.buildingId))
    .where(
      and(
        eq(memberships.userId, userId),
        ne(memberships.status, 'removed'),
        buildAfterCondition(sortColumns, decodeCursor(cursor, textCursorSchema)),
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const items = rows.map((row) => serializeBuilding(row.building, row.membership));
  return createPage(items, limit, ({ name, id }) => [name, id]);
}

export async function findBuildingByInviteCode(
  db: Database,
  inviteCode: string,
): Promise<BuildingRow | undefined> {
  const [row] = await db.select().from(buildings).where(eq(buildings.inviteCode, inviteCode));
  return row;
}
