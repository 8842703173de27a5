import type { Resource } from '@lintel/core/contract/resources';
import { addLocalDays, type LocalDate } from '@lintel/core/rules/building-time';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { buildings } from '../../buildings/tables';
import { visibleUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resources } from '../../resources/tables';
import { bookings, isConfirmed, type BookingRow } from '../tables';

const reservationTargetQuery = definePreparedQuery((db) =>
  db
    .select({ resource: resources, timezone: buildings.timezone })
    .from(resources)
    .innerJoin(buildings, eq(buildings.id, resources.buildingId))
    .innerJoin(memberships, eq(memberships.buildingId, resources.buildingId))
    .innerJoin(users, visibleUserJoin)
    .where(
      and(
        eq(resources.id, sql.placeholder('resourceId')),
        eq(resources.buildingId, sql.placeholder('buildingId')),
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
      ),
    )
    .prepare('find_reservation_target'),
);

/** Returns undefined unless the user is an active member of the resource's building. */
export async function findReservationTarget(
  db: Database,
  { buildingId, userId }: MembershipKey,
  resourceId: string,
): Promise<{ resource: Resource; timezone: string } | undefined> {
  const [row] = await reservationTargetQuery(db).execute({ buildingId, userId, resourceId });
  return row;
}

const insertBookingQuery = definePreparedQuery((db) =>
  db
    .insert(bookings)
    .values({
      id: sql.placeholder('id'),
      buildingId: sql.placeholder('buildingId'),
      resourceId: sql.placeholder('resourceId'),
      userId: sql.placeholder('userId'),
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
      title: sql.placeholder('title'),
      parkingDate: sql.placeholder('parkingDate'),
      createdAt: sql.placeholder('createdAt'),
    })
    // Unlike a plain INSERT, this cannot deadlock with another on an exclusion constraint.
    .onConflictDoNothing()
    .prepare('insert_booking'),
);

/** Returns false if a constraint rejects the row: an overlap, the parking limit or a used id. */
export async function insertBooking(db: Database, row: BookingRow): Promise<boolean> {
  const { rowCount } = await insertBookingQuery(db).execute(row);
  return rowCount === 1;
}

export async function isBookingIdUsed(db: Database, bookingId: string): Promise<boolean> {
  return (await db.$count(bookings, eq(bookings.id, bookingId))) > 0;
}

/** The user's confirmed parking bookings that start on `date` or on an adjacent day. */
export function listParkingAroundDate(
  db: Database,
  { buildingId, userId }: MembershipKey,
  date: LocalDate,
): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, userId),
        eq(bookings.buildingId, buildingId),
        isConfirmed,
        between(bookings.parkingDate, addLocalDays(date, -1), addLocalDays(date, 1)),
      ),
    );
}
