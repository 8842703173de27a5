import type { BookingRecord } from '@lintel/core/contract/bookings';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { sendNotification } from '../../notifications/operations/send-notification';
import { listBookings, matchNonExtensions } from '../queries/bookings';
import { bookings, bookingSeries, isConfirmed } from '../tables';

type BookingNotificationKind =
  'space_granted' | 'series_ending' | 'booking_reminder' | 'resource_deactivated';

export async function notifyOwner(
  transaction: Transaction,
  kind: BookingNotificationKind,
  booking: BookingRecord,
): Promise<void> {
  const { id: bookingId, buildingId, userId, resource } = booking;
  if (!userId) return;
  const facts = { bookingId, resourceName: resource.name, ...formatIsoRange(booking) };
  await sendNotification(transaction, { kind, facts, buildingId, to: [userId] });
}

/** Notifies each owner of future bookings of the resource once, about their next one. */
export async function notifyOfDeactivation(
  transaction: Transaction,
  resourceId: string,
): Promise<void> {
  const { db, clock } = transaction;
  const latestFirst = await listBookings(
    db,
    and(eq(bookings.resourceId, resourceId), isConfirmed, gt(bookings.start, clock.now())),
  );
  const nextBookingByUserId = new Map(latestFirst.map((booking) => [booking.userId, booking]));
  for (const booking of nextBookingByUserId.values())
    await notifyOwner(transaction, 'resource_deactivated', booking);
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
    for (const booking of upcomingBookings)
      await notifyOwner(transaction, 'booking_reminder', booking);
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
    for (const { id } of claimedRows) {
      const [lastBooking] = await listBookings(db, and(eq(bookings.seriesId, id), isConfirmed), 1);
      if (lastBooking) await notifyOwner(transaction, 'series_ending', lastBooking);
    }
  });
}
