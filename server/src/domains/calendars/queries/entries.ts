import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { bookings, type BookingRow } from '../../bookings/tables';
import { buildings, type BuildingRow } from '../../buildings/tables';
import type { MembershipKey } from '../../members/queries';
import { resources } from '../../resources/tables';

export interface CalendarEntry {
  booking: BookingRow;
  resource: typeof resources.$inferSelect;
  building: BuildingRow;
}

function selectOwnEntries(
  db: Database,
  { userId, buildingId }: MembershipKey,
  condition: SQL,
): Promise<CalendarEntry[]> {
  return db
    .select({ booking: bookings, resource: resources, building: buildings })
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .innerJoin(buildings, eq(buildings.id, bookings.buildingId))
    .where(and(eq(bookings.userId, userId), eq(bookings.buildingId, buildingId), condition))
    .orderBy(bookings.start, bookings.id);
}

export async function findOwnEntry(
  db: Database,
  key: MembershipKey,
  bookingId: string,
): Promise<CalendarEntry | undefined> {
  const [entry] = await selectOwnEntries(db, key, eq(bookings.id, bookingId));
  return entry;
}

/** Includes cancelled bookings, so that a calendar that has copied one learns of its cancellation. */
export function listOwnEntries(
  db: Database,
  key: MembershipKey,
  earliestStart: Date,
): Promise<CalendarEntry[]> {
  return selectOwnEntries(db, key, gte(bookings.start, earliestStart));
}
