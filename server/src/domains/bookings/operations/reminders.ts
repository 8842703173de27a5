import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { and, desc, eq, gt, gte, inArray, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database, ServerContext } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { listBookings } from '../queries/bookings';
import { bookings, bookingSeries, isConfirmed } from '../tables';
import { notifyOwners } from './booking-notifications';

/** Excludes a booking that starts when its owner's previous one on that resource ends. */
function matchNonExtensions(db: Database): SQL {
  const previous = alias(bookings, 'previous');
  return notExists(
    db
      .select({ id: previous.id })
      .from(previous)
      .where(
        and(
          eq(previous.resourceId, bookings.resourceId),
          eq(previous.status, 'confirmed'),
          gte(
            previous.start,
            sql`${bookings.start} - make_interval(mins => ${MAX_BOOKING_MINUTES})`,
          ),
          eq(previous.end, bookings.start),
          eq(previous.userId, bookings.userId),
        ),
      ),
  );
}

export function sendDueReminders(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const now = clock.now();
    // This holds no building lock, so waiting for a row could deadlock. The next run gets that row.
    const dueIds = db
      .select({ id: bookings.id })
      .from(bookings)
      .where(lte(bookings.remindAt, now))
      .for('update', { skipLocked: true });
    const claimedRows = await db
      .update(bookings)
      .set({ remindAt: null })
      .where(inArray(bookings.id, dueIds))
      .returning({ id: bookings.id });
    const claimedIds = claimedRows.map(({ id }) => id);
    const upcomingBookings = await listBookings(
      db,
      and(inArray(bookings.id, claimedIds), gt(bookings.start, now), matchNonExtensions(db)),
    );
    await notifyOwners(transaction, 'booking_reminder', upcomingBookings);
  });
}

/** The notification opens the last booking of the series, from which the owner can renew it. */
export function sendDueRenewalOffers(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const dueIds = db
      .select({ id: bookingSeries.id })
      .from(bookingSeries)
      .where(lte(bookingSeries.offerRenewalAt, clock.now()))
      .for('update', { skipLocked: true });
    const claimedRows = await db
      .update(bookingSeries)
      .set({ offerRenewalAt: null })
      .where(inArray(bookingSeries.id, dueIds))
      .returning({ id: bookingSeries.id });
    const seriesIds = claimedRows.map(({ id }) => id);
    const lastBookingIds = db
      .selectDistinctOn([bookings.seriesId], { id: bookings.id })
      .from(bookings)
      .where(and(inArray(bookings.seriesId, seriesIds), isConfirmed))
      .orderBy(bookings.seriesId, desc(bookings.start));
    const lastBookings = await listBookings(db, inArray(bookings.id, lastBookingIds));
    await notifyOwners(transaction, 'series_ending', lastBookings);
  });
}
