import type { BookingRecord } from '@lintel/core/contract/bookings';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  buildAfterCondition,
  createPage,
  decodeCursor,
  instantCursorSchema,
  NIL_UUID,
} from '../../../db/pagination';
import { definePreparedQuery } from '../../../db/prepared-query';
import type { MembershipKey } from '../../members/queries';
import { resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';

const bookingRecordColumns = {
  id: bookings.id,
  resourceId: bookings.resourceId,
  buildingId: bookings.buildingId,
  userId: bookings.userId,
  start: bookings.start,
  end: bookings.end,
  status: bookings.status,
  title: bookings.title,
  createdAt: bookings.createdAt,
  resource: resources,
};

export async function findOwnBooking(
  db: Database,
  { buildingId, userId }: MembershipKey,
  bookingId: string,
): Promise<BookingRecord | undefined> {
  const [row] = await db
    .select(bookingRecordColumns)
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .where(
      and(
        eq(bookings.id, bookingId),
        eq(bookings.buildingId, buildingId),
        eq(bookings.userId, userId),
      ),
    );
  return row;
}

const upcomingBookingsQuery = definePreparedQuery((db) => {
  const sortColumns = [bookings.start, bookings.id];
  return db
    .select(bookingRecordColumns)
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .where(
      and(
        eq(bookings.userId, sql.placeholder('userId')),
        eq(bookings.buildingId, sql.placeholder('buildingId')),
        isConfirmed,
        gt(bookings.end, sql.placeholder('now')),
        buildAfterCondition(sortColumns, [
          sql.placeholder('afterStart'),
          sql.placeholder('afterId'),
        ]),
      ),
    )
    .orderBy(...sortColumns)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_upcoming_bookings');
});

export async function listUpcomingBookings(
  db: Database,
  { buildingId, userId }: MembershipKey,
  now: Date,
  { cursor, limit }: PageInput,
): Promise<Page<BookingRecord>> {
  const [afterStart, afterId] = decodeCursor(cursor, instantCursorSchema) ?? [
    subMinutes(now, MAX_BOOKING_MINUTES),
    NIL_UUID,
  ];
  const rows = await upcomingBookingsQuery(db).execute({
    buildingId,
    userId,
    now,
    afterStart,
    afterId,
    rowLimit: limit + 1,
  });
  return createPage(rows, limit, ({ start, id }) => [start, id]);
}

export async function hasConfirmedBookings(db: Database, resourceId: string): Promise<boolean> {
  const rows = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.resourceId, resourceId), isConfirmed))
    .limit(1);
  return rows.length > 0;
}
