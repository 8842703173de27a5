import type { Building, BuildingRules } from '@lintel/core/contract/buildings';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { isActiveManager, type MembershipState } from '@lintel/core/rules/membership-rules';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../db/pagination';
import { memberships } from '../members/tables';
import { buildings, type BuildingRow } from './tables';

export const buildingRuleColumns = {
  timezone: buildings.timezone,
  openingHours: buildings.openingHours,
  maxParkingDaysPerWeek: buildings.maxParkingDaysPerWeek,
};

export async function getBuildingRules(db: Database, buildingId: string): Promise<BuildingRules> {
  return requireFirstRow(
    await db.select(buildingRuleColumns).from(buildings).where(eq(buildings.id, buildingId)),
  );
}

export async function getBuildingName(db: Database, buildingId: string): Promise<string> {
  return requireFirstRow(await db.select().from(buildings).where(eq(buildings.id, buildingId)))
    .name;
}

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
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select({ building: buildings, membership: memberships })
    .from(memberships)
    .innerJoin(buildings, eq(buildings.id, memberships.buildingId))
    .where(
      and(
        eq(memberships.userId, userId),
        ne(memberships.status, 'removed'),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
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
