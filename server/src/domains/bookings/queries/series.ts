import type { LocalDate } from '@lintel/core/rules/building-time';
import { and, arrayContained, eq, gt, lt } from 'drizzle-orm';
import type { Database } from '../../../context';
import { buildings } from '../../buildings/tables';
import type { MembershipKey } from '../../members/queries';
import { bookings, bookingSeries, type SeriesRow } from '../tables';

export async function findSeries(db: Database, seriesId: string): Promise<SeriesRow | undefined> {
  const [row] = await db.select().from(bookingSeries).where(eq(bookingSeries.id, seriesId));
  return row;
}

/** Returns false if the id is used. */
export async function insertSeries(db: Database, series: SeriesRow): Promise<boolean> {
  const { rowCount } = await db.insert(bookingSeries).values(series).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateSeries(
  db: Database,
  seriesId: string,
  changes: Partial<SeriesRow>,
): Promise<void> {
  await db.update(bookingSeries).set(changes).where(eq(bookingSeries.id, seriesId));
}

/** Never lengthens the series. A series that its owner ended needs no renewal offer. */
export async function truncateSeries(
  db: Database,
  seriesId: string,
  lastDate: LocalDate,
): Promise<void> {
  await db
    .update(bookingSeries)
    .set({ lastDate, offerRenewalAt: null })
    .where(and(eq(bookingSeries.id, seriesId), gt(bookingSeries.lastDate, lastDate)));
}

/** Also withdraws the offers of the owner's earlier series that `series` continues. */
export async function scheduleRenewalOffer(
  db: Database,
  series: SeriesRow,
  offerRenewalAt: Date,
): Promise<void> {
  await updateSeries(db, series.id, { offerRenewalAt });
  await db
    .update(bookingSeries)
    .set({ offerRenewalAt: null })
    .where(
      and(
        eq(bookingSeries.userId, series.userId),
        eq(bookingSeries.buildingId, series.buildingId),
        lt(bookingSeries.lastDate, series.lastDate),
        arrayContained(bookingSeries.weekdays, series.weekdays),
      ),
    );
}

export async function deleteOwnSeries(
  db: Database,
  { buildingId, userId }: MembershipKey,
): Promise<void> {
  await db
    .delete(bookingSeries)
    .where(and(eq(bookingSeries.userId, userId), eq(bookingSeries.buildingId, buildingId)));
}

/** The series with unprocessed dates. Where two compete for a date, the older one comes first. */
export function listUnfinishedSeries(
  db: Database,
): Promise<{ id: string; owner: MembershipKey; processedThrough: LocalDate; timezone: string }[]> {
  return db
    .select({
      id: bookingSeries.id,
      owner: { buildingId: bookingSeries.buildingId, userId: bookingSeries.userId },
      processedThrough: bookingSeries.processedThrough,
      timezone: buildings.timezone,
    })
    .from(bookingSeries)
    .innerJoin(buildings, eq(buildings.id, bookingSeries.buildingId))
    .where(lt(bookingSeries.processedThrough, bookingSeries.lastDate))
    .orderBy(bookingSeries.firstDate);
}

export async function findOccurrenceDate(
  db: Database,
  bookingId: string,
): Promise<LocalDate | null> {
  const [row] = await db
    .select({ occurrenceDate: bookings.occurrenceDate })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  return row?.occurrenceDate ?? null;
}
