import type { Resource } from '@lintel/core/contract/resources';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { addLocalDays, type LocalDate } from '@lintel/core/rules/building-time';
import { getWeekStart } from '@lintel/core/rules/recurrence';
import { daysInWeek } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { visibleUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed, type BookingRow } from '../tables';

export async function isActiveMember(
  db: Database,
  { buildingId, userId }: MembershipKey,
): Promise<boolean> {
  const [row] = await db
    .select({ status: memberships.status })
    .from(memberships)
    .innerJoin(users, visibleUserJoin)
    .where(and(eq(memberships.buildingId, buildingId), eq(memberships.userId, userId)));
  return row?.status === 'active';
}

const insertBookingQuery = definePreparedQuery(
  'insert_booking',
  (db, values: Placeholders<typeof bookings.$inferInsert>) =>
    db
      .insert(bookings)
      .values({
        id: values.id,
        buildingId: values.buildingId,
        resourceId: values.resourceId,
        userId: values.userId,
        start: values.start,
        end: values.end,
        title: values.title,
        parkingDate: values.parkingDate,
        seriesId: values.seriesId,
        occurrenceDate: values.occurrenceDate,
        // Wrapped in SQL to bypass the column's encoder, which throws on a null placeholder value.
        remindAt: sql`${values.remindAt}`,
        createdAt: values.createdAt,
      })
      // Unlike a plain INSERT, this cannot deadlock with another on an exclusion constraint.
      .onConflictDoNothing(),
);

/** Returns false if a constraint rejects the row: an overlap, the parking limit or a used id. */
export async function insertBooking(
  db: Database,
  row: typeof bookings.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await insertBookingQuery(db, row);
  return rowCount === 1;
}

export async function isBookingIdUsed(db: Database, bookingId: string): Promise<boolean> {
  return (await db.$count(bookings, eq(bookings.id, bookingId))) > 0;
}

const overlappingBookingQuery = definePreparedQuery(
  'list_overlapping_bookings',
  (
    db,
    values: Placeholders<
      Pick<BookingRow, 'id' | 'resourceId' | 'start' | 'end'> & { earliestStart: Date }
    >,
  ) =>
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        and(
          eq(bookings.resourceId, values.resourceId),
          isConfirmed,
          gt(bookings.start, values.earliestStart),
          lt(bookings.start, values.end),
          gt(bookings.end, values.start),
          ne(bookings.id, values.id),
        ),
      ),
);

/** Whether a confirmed booking other than `id` overlaps the range on the resource. */
export async function hasOverlappingBooking(
  db: Database,
  { id, resourceId, start, end }: Pick<BookingRow, 'id' | 'resourceId' | 'start' | 'end'>,
): Promise<boolean> {
  const earliestStart = subMinutes(start, MAX_BOOKING_MINUTES);
  const values = { id, resourceId, start, end, earliestStart };
  return (await overlappingBookingQuery(db, values)).length > 0;
}

const parkingBetweenDatesQuery = definePreparedQuery(
  'list_parking_between_dates',
  (db, values: Placeholders<MembershipKey & { firstDate: LocalDate; lastDate: LocalDate }>) =>
    db
      .select({
        id: bookings.id,
        start: bookings.start,
        end: bookings.end,
        parkingDate: sql<LocalDate>`${bookings.parkingDate}`,
      })
      .from(bookings)
      .where(
        and(
          eq(bookings.userId, values.userId),
          eq(bookings.buildingId, values.buildingId),
          isConfirmed,
          between(bookings.parkingDate, values.firstDate, values.lastDate),
        ),
      ),
);

/** The user's confirmed parking bookings in the week of `date` and on the two days next to it. */
export function listParkingAroundWeek(
  db: Database,
  { buildingId, userId }: MembershipKey,
  date: LocalDate,
): Promise<(Pick<BookingRow, 'id' | 'start' | 'end'> & { parkingDate: LocalDate })[]> {
  const weekStart = getWeekStart(date);
  return parkingBetweenDatesQuery(db, {
    buildingId,
    userId,
    firstDate: addLocalDays(weekStart, -1),
    lastDate: addLocalDays(weekStart, daysInWeek),
  });
}

export interface UpdatedBooking extends Pick<BookingRow, 'id' | 'userId' | 'start' | 'end'> {
  resource: Resource;
}

/** Updates the bookings that match `condition` and increments their revision. */
export function updateBookings(
  db: Database,
  condition: SQL | undefined,
  changes: Partial<BookingRow> & { updatedAt: Date },
): Promise<UpdatedBooking[]> {
  const { id, userId, start, end, revision } = bookings;
  return db
    .update(bookings)
    .set({ ...changes, revision: sql`${revision} + 1` })
    .from(resources)
    .where(and(eq(resources.id, bookings.resourceId), condition))
    .returning({ id, userId, start, end, resource: resourceColumns });
}
