import type { ResourceType } from '@lintel/core/contract/resources';
import type { ExportedBooking } from '@lintel/core/csv/booking-csv';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { and, eq, gte, lt, min, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { selectIfUserShown, selectShownName } from '../accounts/shown-user';
import { users } from '../accounts/tables';
import { selectParkingPlate } from '../bookings/queries/bookings';
import { bookings, isConfirmed } from '../bookings/tables';
import { resources } from '../resources/tables';

// Both queries probe the availability index once per resource, so their cost is flat in history.

export interface ExportFilter {
  buildingId: string;
  type?: ResourceType;
}

function matchResources({ buildingId, type }: ExportFilter): SQL | undefined {
  return and(eq(resources.buildingId, buildingId), type && eq(resources.type, type));
}

function matchBookingsOfResource({ start, end }: TimeRange): SQL | undefined {
  return and(
    eq(bookings.resourceId, resources.id),
    isConfirmed,
    gte(bookings.start, start),
    lt(bookings.start, end),
  );
}

/** The earliest start of a confirmed booking within `range`. */
export async function findFirstStart(
  db: Database,
  filter: ExportFilter,
  range: TimeRange,
): Promise<Date | null> {
  const firstBooking = db
    .select({ start: bookings.start })
    .from(bookings)
    .where(matchBookingsOfResource(range))
    .orderBy(bookings.start)
    .limit(1)
    .as('first_booking');
  const rows = await db
    .select({ start: min(firstBooking.start) })
    .from(resources)
    .crossJoinLateral(firstBooking)
    .where(matchResources(filter));
  return requireFirstRow(rows).start;
}

/** The confirmed bookings that start within `range`, earliest first. */
export function listExportedBookings(
  db: Database,
  filter: ExportFilter,
  range: TimeRange,
): Promise<ExportedBooking[]> {
  // ORDER BY keeps the planner from flattening the subquery into a scan of all bookings.
  const booking = db
    .select({
      start: bookings.start,
      end: bookings.end,
      userId: bookings.userId,
      title: bookings.title,
    })
    .from(bookings)
    .where(matchBookingsOfResource(range))
    .orderBy(bookings.start)
    .as('booking');
  return db
    .select({
      start: booking.start,
      end: booking.end,
      type: resources.type,
      resourceName: resources.name,
      floor: resources.floor,
      ownerName: selectShownName(),
      plate: selectParkingPlate(),
      title: selectIfUserShown(booking.title),
    })
    .from(resources)
    .crossJoinLateral(booking)
    .leftJoin(users, eq(users.id, booking.userId))
    .where(matchResources(filter))
    .orderBy(booking.start, resources.type, resources.name, resources.floor);
}
