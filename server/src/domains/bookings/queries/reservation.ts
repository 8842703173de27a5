import type { Resource } from '@lintel/core/contract/resources';
import { and, eq, getTableColumns, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, bookingSeries, isConfirmed, type BookingRow } from '../tables';
import { getOverlapBounds, matchOverlappingBookings, type OverlapBounds } from './overlap';

export type NewBookingRow = Pick<
  BookingRow,
  | 'id'
  | 'buildingId'
  | 'resourceId'
  | 'userId'
  | 'start'
  | 'end'
  | 'title'
  | 'parkingDate'
  | 'seriesId'
  | 'occurrenceDate'
  | 'remindAt'
  | 'createdAt'
>;

const insertBookingQuery = definePreparedQuery(
  'insert_booking',
  (db, row: Placeholders<NewBookingRow>) =>
    db
      .insert(bookings)
      // Wrapped in SQL to bypass the column's encoder, which throws on a null placeholder value.
      .values({ ...row, remindAt: sql`${row.remindAt}` })
      // Unlike a plain INSERT, this cannot deadlock with another on an exclusion constraint.
      .onConflictDoNothing(),
);

/** Returns false if a constraint rejects the row: an overlap, the parking limit or a used id. */
export async function insertBooking(db: Database, row: NewBookingRow): Promise<boolean> {
  const { rowCount } = await insertBookingQuery(db, row);
  return rowCount === 1;
}

const insertBookingsQuery = definePreparedQuery(
  'insert_bookings',
  (db, { rowsJson }: Placeholders<{ rowsJson: string }>) => {
    const columns = Object.entries(getTableColumns(bookings)).map(
      ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
    );
    return db
      .insert(bookings)
      .select(sql`select * from json_to_recordset(${rowsJson}) as ${columns}`)
      .onConflictDoNothing({ target: bookings.id });
  },
);

/** For rows that were checked under the exclusive lock. Returns false if one has a used id. */
export async function insertBookings(db: Database, rows: NewBookingRow[]): Promise<boolean> {
  const rowsJson = JSON.stringify(
    rows.map((row) => ({ status: 'confirmed', revision: 0, ...row })),
  );
  const { rowCount } = await insertBookingsQuery(db, { rowsJson });
  return rowCount === rows.length;
}

const bookingIdQuery = definePreparedQuery(
  'find_booking_id',
  (db, { bookingId }: Placeholders<{ bookingId: string }>) =>
    db.select({ id: bookings.id }).from(bookings).where(eq(bookings.id, bookingId)),
);

export async function isBookingIdUsed(db: Database, bookingId: string): Promise<boolean> {
  return (await bookingIdQuery(db, { bookingId })).length > 0;
}

const overlappingBookingQuery = definePreparedQuery(
  'list_overlapping_bookings',
  (db, values: Placeholders<Pick<BookingRow, 'id' | 'resourceId'> & OverlapBounds>) =>
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        and(
          eq(bookings.resourceId, values.resourceId),
          matchOverlappingBookings(values),
          ne(bookings.id, values.id),
        ),
      ),
);

/** Whether a confirmed booking other than `id` overlaps the range on the resource. */
export async function hasOverlappingBooking(
  db: Database,
  { id, resourceId, start, end }: Pick<BookingRow, 'id' | 'resourceId' | 'start' | 'end'>,
): Promise<boolean> {
  const values = { id, resourceId, ...getOverlapBounds({ start, end }) };
  return (await overlappingBookingQuery(db, values)).length > 0;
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

/** A series with unprocessed dates counts too, since it will book the resource. */
export async function hasConfirmedBookings(db: Database, resourceId: string): Promise<boolean> {
  const rows = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.resourceId, resourceId), isConfirmed))
    .unionAll(
      db
        .select({ id: bookingSeries.id })
        .from(bookingSeries)
        .where(
          and(
            eq(bookingSeries.resourceId, resourceId),
            gt(bookingSeries.lastDate, bookingSeries.processedThrough),
          ),
        ),
    )
    .limit(1);
  return rows.length > 0;
}
