import { addLocalDays, getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import type { ParkingDay } from '@lintel/core/rules/parking';
import { getWeekStart } from '@lintel/core/rules/recurrence';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { daysInWeek } from 'date-fns/constants';
import { and, between, desc, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  definePreparedQuery,
  hideFromPlanner,
  matchAnyId,
  type Placeholders,
} from '../../../db/prepared-query';
import { selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import type { MembershipKey } from '../../members/queries';
import { resources } from '../../resources/tables';
import { bookings, isConfirmed, type BookingRow } from '../tables';
import type { BookingOwner } from './bookings';

const parkingDaysQuery = definePreparedQuery(
  'list_parking_days',
  (db, values: Placeholders<MembershipKey & { firstDate: LocalDate }>) =>
    db
      .select({ id: bookings.id, parkingDate: sql<LocalDate>`${bookings.parkingDate}` })
      .from(bookings)
      .where(
        and(
          eq(bookings.userId, values.userId),
          eq(bookings.buildingId, values.buildingId),
          isConfirmed,
          gte(bookings.parkingDate, hideFromPlanner(values.firstDate, 'date')),
        ),
      )
      .orderBy(bookings.parkingDate),
);

/** The dates of the user's confirmed parking, from the Monday of the current week. */
export function listOwnParkingDays(
  db: Database,
  { buildingId, userId, timezone }: BookingOwner,
  now: Date,
): Promise<Required<ParkingDay>[]> {
  const firstDate = getWeekStart(getLocalDate(now, timezone));
  return parkingDaysQuery(db, { buildingId, userId, firstDate });
}

export interface ParkingBooking extends TimeRange, Required<ParkingDay> {
  userId: string | null;
}

interface NearbyParkingValues {
  buildingId: string;
  userIds: string[];
  firstDate: LocalDate;
  lastDate: LocalDate;
}

const nearbyParkingQuery = definePreparedQuery(
  'list_nearby_parking',
  (db, values: Placeholders<NearbyParkingValues>) => {
    const { id, userId, start, end, parkingDate } = bookings;
    return db
      .select({ id, userId, start, end, parkingDate: sql<LocalDate>`${parkingDate}` })
      .from(bookings)
      .where(
        and(
          matchAnyId(userId, values.userIds),
          eq(bookings.buildingId, values.buildingId),
          isConfirmed,
          between(
            parkingDate,
            hideFromPlanner(values.firstDate, 'date'),
            hideFromPlanner(values.lastDate, 'date'),
          ),
        ),
      );
  },
);

/** The users' confirmed parking bookings in the weeks of `window` and on the two days next to them. */
export function listNearbyParking(
  db: Database,
  buildingId: string,
  userIds: string[],
  window: TimeRange,
  timezone: string,
): Promise<ParkingBooking[]> {
  return nearbyParkingQuery(db, {
    buildingId,
    userIds,
    firstDate: addLocalDays(getWeekStart(getLocalDate(window.start, timezone)), -1),
    lastDate: addLocalDays(getWeekStart(getLocalDate(window.end, timezone)), daysInWeek),
  });
}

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
