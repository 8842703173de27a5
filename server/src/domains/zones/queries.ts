import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Role } from '@lintel/core/contract/members';
import type { Page } from '@lintel/core/contract/schemas';
import type { Zone } from '@lintel/core/contract/zones';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../db/pagination';
import { zones } from './tables';

export function matchZone(buildingId: string, zoneId: string): SQL | undefined {
  return and(eq(zones.buildingId, buildingId), eq(zones.id, zoneId));
}

export async function getZone(db: Database, buildingId: string, zoneId: string): Promise<Zone> {
  const [row] = await db.select().from(zones).where(matchZone(buildingId, zoneId));
  if (!row) throw new ApiError('not_found', `Building ${buildingId} has no zone ${zoneId}`);
  return row;
}

export async function listZones(
  db: Database,
  viewerRole: Role,
  { buildingId, cursor, limit }: ParsedInput<'listZones'>,
): Promise<Page<Zone>> {
  const sortColumns = [zones.name, zones.id];
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select()
    .from(zones)
    .where(
      and(
        eq(zones.buildingId, buildingId),
        eq(zones.active, true).if(viewerRole !== 'manager'),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, ({ name, id }) => [name, id]);
}
