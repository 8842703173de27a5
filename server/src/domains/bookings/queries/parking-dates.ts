import type { LocalDate } from '@lintel/core/rules/building-time';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { resources } from '../../resources/tables';
import { bookings, isConfirmed, type BookingRow } from '../tables';

export interface DatedParking extends Pick<BookingRow, 'id' | 'start' | 'end' | 'parkingDate'> {
  userId: string;
  ownerName: string;
}

/** The confirmed parking bookings that have an owner and start at `start` or later, latest first. */
export function listParkingSince(
  db: Database,
  buildingId: string,
  start: Date,
): Promise<DatedParking[]> {
  return db
    .select({
      id: bookings.id,
      start: bookings.start,
      end: bookings.end,
      parkingDate: bookings.parkingDate,
      userId: users.id,
      ownerName: selectShownName(),
    })
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(
      and(
        eq(resources.buildingId, buildingId),
        eq(resources.type, 'parking'),
        isConfirmed,
        gte(bookings.start, start),
      ),
    )
    .orderBy(desc(bookings.start));
}

export async function setParkingDates(
  db: Database,
  dateByBookingId: Map<string, LocalDate | null>,
): Promise<void> {
  const ids = sql.param([...dateByBookingId.keys()]);
  const dates = sql.param([...dateByBookingId.values()]);
  // The unique index is checked row by row, so a date must be free before a booking moves to it.
  await db
    .update(bookings)
    .set({ parkingDate: null })
    .where(sql`${bookings.id} = any(${ids})`);
  await db
    .update(bookings)
    .set({ parkingDate: sql`changes.date` })
    .from(sql`unnest(${ids}::uuid[], ${dates}::date[]) as changes (id, date)`)
    .where(sql`${bookings.id} = changes.id`);
}
