import type { Usage, UsagePeriod } from '@lintel/core/contract/usage';
import type { BuildingHours } from '@lintel/core/rules/opening-hours';
import { addElapsedDays, type TimeRange, type UnixRange } from '@lintel/core/rules/time-ranges';
import type { BookedResource, ResourceState, UsageRecords } from '@lintel/core/rules/usage';
import { createUsageTimeline } from '@lintel/core/rules/usage-timeline';
import type { PastVersion } from '@lintel/core/rules/versions';
import { and, between, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Database } from '../../context';
import { selectUnixRange } from '../../db/columns';
import { groupBy } from '../../group-by';
import { getOverlapBounds, matchOverlappingBookings } from '../bookings/queries/overlap';
import { bookings } from '../bookings/tables';
import { getBuildingRules } from '../buildings/queries';
import { buildingHistory } from '../buildings/tables';
import { listOverlappingClosures } from '../closures/queries/closures';
import { resourceHistory, resources } from '../resources/tables';
import { unmetParkingDemand } from './tables';

function listBuildingHistory(
  db: Database,
  buildingId: string,
  since: Date,
): Promise<PastVersion<BuildingHours>[]> {
  return db
    .select()
    .from(buildingHistory)
    .where(and(eq(buildingHistory.buildingId, buildingId), gt(buildingHistory.validUntil, since)))
    .orderBy(buildingHistory.validUntil);
}

async function getHistoryByResourceId(
  db: Database,
  buildingId: string,
  since: Date,
): Promise<Map<string, PastVersion<ResourceState>[]>> {
  const rows = await db
    .select(getTableColumns(resourceHistory))
    .from(resourceHistory)
    .innerJoin(resources, eq(resources.id, resourceHistory.resourceId))
    .where(and(eq(resources.buildingId, buildingId), gt(resourceHistory.validUntil, since)))
    .orderBy(resourceHistory.validUntil);
  return groupBy(rows, ({ resourceId }) => resourceId);
}

/** Every resource, with its versions since `range` began and its confirmed bookings in it. */
async function listBookedResources(
  db: Database,
  buildingId: string,
  range: TimeRange,
): Promise<BookedResource[]> {
  const bookedRanges = db
    .select({ range: selectUnixRange(bookings) })
    .from(bookings)
    .where(
      and(eq(bookings.resourceId, resources.id), matchOverlappingBookings(getOverlapBounds(range))),
    );
  const { id, type, name, floor, active, createdAt } = resources;
  const rows = await db
    .select({
      id,
      type,
      name,
      floor,
      active,
      createdAt,
      bookedRanges: sql<UnixRange[]>`to_json(array${bookedRanges})`,
    })
    .from(resources)
    .where(eq(resources.buildingId, buildingId))
    .orderBy(type, name, id);
  const historyById = await getHistoryByResourceId(db, buildingId, range.start);
  return rows.map((row) => ({ history: historyById.get(row.id) ?? [], ...row }));
}

export async function getUsageRecords(
  db: Database,
  buildingId: string,
  period: UsagePeriod,
): Promise<UsageRecords> {
  const rules = await getBuildingRules(db, buildingId);
  // In no time zone does a date start a whole day before it does in UTC.
  const history = await listBuildingHistory(
    db,
    buildingId,
    addElapsedDays(new Date(period.from), -1),
  );
  const timeline = createUsageTimeline(period, { ...rules, history });
  return {
    timeline,
    resources: await listBookedResources(db, buildingId, timeline.range),
    closures: await listOverlappingClosures(db, { buildingId, ...timeline.range }),
  };
}

export function listUnmetParking(
  db: Database,
  buildingId: string,
  { from, to }: UsagePeriod,
): Promise<Usage['unmetParking']> {
  const { date, requestCount } = unmetParkingDemand;
  return db
    .select({ date, requestCount })
    .from(unmetParkingDemand)
    .where(and(eq(unmetParkingDemand.buildingId, buildingId), between(date, from, to)))
    .orderBy(date);
}
