import type { BookingRecord, CancellationRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  type PageValues,
} from '../../../db/pagination';
import {
  definePreparedQuery,
  hideFromPlanner,
  type Bindable,
  type Placeholders,
} from '../../../db/prepared-query';
import { selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { shownUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, bookingSeries, isConfirmed } from '../tables';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The member for whom a booking is made. */
export interface BookingOwner extends MembershipKey {
  /** The building's IANA time zone. */
  timezone: string;
}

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
  resource: resourceColumns,
  series: {
    id: bookingSeries.id,
    resourceId: bookingSeries.resourceId,
    feature: bookingSeries.feature,
    weekdays: bookingSeries.weekdays,
    intervalWeeks: bookingSeries.intervalWeeks,
    firstDate: bookingSeries.firstDate,
    lastDate: bookingSeries.lastDate,
  },
};

const resourceJoin = eq(resources.id, bookings.resourceId);
const seriesJoin = eq(bookingSeries.id, bookings.seriesId);
const sortColumns = [bookings.start, bookings.id];

export function matchOwner({ buildingId, userId }: Bindable<MembershipKey>): SQL | undefined {
  return and(eq(bookings.userId, userId), eq(bookings.buildingId, buildingId));
}

/**
 * For a query that joins a booking's resource and owner. The plate is the profile's present one,
 * which a building that its owner has left has no right to.
 */
export function selectParkingPlate(): SQL<string | null> {
  const isOwnerMembership = and(
    eq(memberships.buildingId, resources.buildingId),
    shownUserJoin,
    eq(memberships.status, 'active').inlineParams(),
  );
  const plate = sql`(select ${users.plate} from ${memberships} where ${isOwnerMembership})`;
  return sql`case when ${resources.type} = 'parking' then ${plate} end`;
}

/** The bookings that match `condition`, latest first. */
export function listBookings(db: Database, condition: SQL | undefined): Promise<BookingRecord[]> {
  return db
    .select(bookingRecordColumns)
    .from(bookings)
    .innerJoin(resources, resourceJoin)
    .leftJoin(bookingSeries, seriesJoin)
    .where(condition)
    .orderBy(...sortColumns.map((column) => desc(column)));
}

interface OwnBookingFilter extends MembershipKey, PageValues {
  bookingId?: string;
  /** Selects the bookings that are cancelled, or have ended at this time. */
  pastAt?: Date;
}

const ownBookingsQuery = definePreparedQuery(
  'list_own_bookings',
  (db, filter: Placeholders<OwnBookingFilter>) =>
    db
      .select(bookingRecordColumns)
      .from(bookings)
      .innerJoin(resources, resourceJoin)
      .leftJoin(bookingSeries, seriesJoin)
      .where(
        and(
          matchOwner(filter),
          filter.bookingId && eq(bookings.id, filter.bookingId),
          filter.pastAt && or(lte(bookings.end, filter.pastAt), not(isConfirmed)),
          matchNextRows(sortColumns, 'descending', filter),
        ),
      )
      .orderBy(...sortColumns.map(desc))
      .limit(filter.rowLimit),
);

export async function findOwnBooking(
  db: Database,
  { buildingId, userId }: MembershipKey,
  bookingId: string,
): Promise<BookingRecord | undefined> {
  const [booking] = await ownBookingsQuery(db, { buildingId, userId, bookingId, rowLimit: 1 });
  return booking;
}

export async function getOwnBooking(
  db: Database,
  owner: MembershipKey,
  bookingId: string,
): Promise<BookingRecord> {
  const booking = await findOwnBooking(db, owner, bookingId);
  if (!booking) throw new ApiError('not_found', `The caller has no booking ${bookingId}`);
  return booking;
}

export async function findCancellation(
  db: Database,
  bookingId: string,
): Promise<CancellationRecord | null> {
  const [row] = await db
    .select({
      cause: bookings.cancelCause,
      // Cancelling is the last update that a booking can have.
      cancelledAt: bookings.updatedAt,
      cancelledByName: selectShownName(),
      reason: bookings.cancelReason,
    })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.cancelledBy))
    .where(eq(bookings.id, bookingId));
  if (!row?.cause || !row.cancelledAt) return null;
  const cancelledByName = row.cause === 'access_ended' ? null : row.cancelledByName;
  return { cause: row.cause, cancelledAt: row.cancelledAt, cancelledByName, reason: row.reason };
}

interface UpcomingValues extends MembershipKey, Required<PageValues> {
  now: Date;
}

const upcomingBookingsQuery = definePreparedQuery(
  'list_upcoming_bookings',
  (db, values: Placeholders<UpcomingValues>) =>
    db
      .select(bookingRecordColumns)
      .from(bookings)
      .innerJoin(resources, resourceJoin)
      .leftJoin(bookingSeries, seriesJoin)
      .where(
        and(
          matchOwner(values),
          isConfirmed,
          gt(bookings.end, values.now),
          matchNextRows(sortColumns, 'ascending', {
            lastValue: hideFromPlanner(values.lastValue, 'timestamptz'),
            lastId: values.lastId,
          }),
        ),
      )
      .orderBy(...sortColumns)
      .limit(values.rowLimit),
);

export async function listUpcomingBookings(
  db: Database,
  { buildingId, userId }: MembershipKey,
  now: Date,
  { cursor, limit }: PageInput,
): Promise<Page<BookingRecord>> {
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await upcomingBookingsQuery(db, {
    buildingId,
    userId,
    now,
    rowLimit: page.rowLimit,
    // The first page has a key too, so that the index scan skips the owner's history.
    lastValue: page.lastValue ?? subMinutes(now, MAX_BOOKING_MINUTES),
    lastId: page.lastId ?? NIL_UUID,
  });
  return createPage(rows, limit, ({ start, id }) => [start, id]);
}

export async function listPastBookings(
  db: Database,
  { buildingId, userId }: MembershipKey,
  now: Date,
  { cursor, limit }: PageInput,
): Promise<Page<BookingRecord>> {
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await ownBookingsQuery(db, { buildingId, userId, pastAt: now, ...page });
  return createPage(rows, limit, ({ start, id }) => [start, id]);
}
