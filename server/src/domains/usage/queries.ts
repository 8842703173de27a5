import type { MeasuredHours, Usage, UsagePeriod } from '@lintel/core/contract/usage';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { coversResource } from '@lintel/core/rules/closures';
import { formatUnixRange, type TimeRange, type UnixRange } from '@lintel/core/rules/time-ranges';
import { DEFAULT_MEASURED_HOURS, type BookedResource } from '@lintel/core/rules/usage';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../context';
import { bookings, isConfirmed } from '../bookings/tables';
import { getBuildingRules } from '../buildings/queries';
import { closures } from '../closures/tables';
import { resources } from '../resources/tables';
import { unmetParkingDemand } from './tables';

export async function getMeasuredHours(db: Database, buildingId: string): Promise<MeasuredHours> {
  const { openingHours } = await getBuildingRules(db, buildingId);
  return openingHours ?? DEFAULT_MEASURED_HOURS;
}

function listResourcesWithBookings(
  db: Database,
  buildingId: string,
  range: TimeRange,
): Promise<BookedResource[]> {
  const bookedRanges = db
    .select({
      range: sql`array[date_part('epoch', ${bookings.start}), date_part('epoch', ${bookings.end})]::bigint[]`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.resourceId, resources.id),
        isConfirmed,
        gt(bookings.start, subMinutes(range.start, MAX_BOOKING_MINUTES)),
        lt(bookings.start, range.end),
        gt(bookings.end, range.start),
      ),
    );
  const { id, type, name, floor, createdAt } = resources;
  return db
    .select({
      id,
      type,
      name,
      floor,
      createdAt,
      bookedRanges: sql<UnixRange[]>`to_json(array${bookedRanges})`,
    })
    .from(resources)
    .where(and(eq(resources.buildingId, buildingId), eq(resources.active, true)))
    .orderBy(type, name, id);
}

/** Every active resource, with its confirmed bookings and its closures that overlap `range`. */
export async function listBookedResources(
  db: Database,
  buildingId: string,
  range: TimeRange,
): Promise<BookedResource[]> {
  const closureRows = await db
    .select()
    .from(closures)
    .where(
      and(
        eq(closures.buildingId, buildingId),
        gt(closures.end, range.start),
        lt(closures.start, range.end),
      ),
    );
  return (await listResourcesWithBookings(db, buildingId, range)).map((resource) => ({
    ...resource,
    closedRanges: closureRows.filter((row) => coversResource(row, resource)).map(formatUnixRange),
  }));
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
