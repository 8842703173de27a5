import type { BookingRecord } from '@lintel/core/contract/bookings';
import { getBookingFacts } from '@lintel/core/notifications/kinds/bookings';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { and, desc, gt, inArray, lte } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { groupBy } from '../../../group-by';
import { sendNotificationBatch } from '../../notifications/operations/send-notification-batch';
import { listBookings, matchNonExtensions } from '../queries/bookings';
import { bookings, bookingSeries, isConfirmed, type WaitlistRow } from '../tables';

type BookingNotificationKind =
  'space_granted' | 'series_ending' | 'booking_reminder' | 'resource_deactivated';

/** Sends one notification for each of `ownedBookings`, in one batch per building. */
export async function notifyOwners(
  transaction: Transaction,
  kind: BookingNotificationKind,
  ownedBookings: BookingRecord[],
): Promise<void> {
  for (const [buildingId, group] of groupBy(ownedBookings, (booking) => booking.buildingId)) {
    const items = group.map((booking) => ({
      userId: booking.userId,
      facts: getBookingFacts(booking),
    }));
    await sendNotificationBatch(transaction, { kind, buildingId, items });
  }
}

export function notifyOfExpiredEntries(
  transaction: Transaction,
  buildingId: string,
  entries: WaitlistRow[],
): Promise<void> {
  const items = entries.map((entry) => ({ userId: entry.userId, facts: formatIsoRange(entry) }));
  return sendNotificationBatch(transaction, { kind: 'waitlist_expired', buildingId, items });
}

/** Notifies the owners of future bookings once per resource, about their next booking of it. */
export async function notifyOfDeactivation(
  transaction: Transaction,
  resourceIds: string[],
): Promise<void> {
  if (resourceIds.length === 0) return;
  const { db, clock } = transaction;
  const latestFirst = await listBookings(
    db,
    and(inArray(bookings.resourceId, resourceIds), isConfirmed, gt(bookings.start, clock.now())),
  );
  const nextBookingByKey = new Map(
    latestFirst.map((booking) => [`${booking.userId}:${booking.resourceId}`, booking]),
  );
  await notifyOwners(transaction, 'resource_deactivated', [...nextBookingByKey.values()]);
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
