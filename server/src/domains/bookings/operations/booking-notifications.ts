import type { BookingRecord } from '@lintel/core/contract/bookings';
import type { FactsOf } from '@lintel/core/notifications/registry';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { sendNotification } from '../../notifications/operations/send-notification';
import { sendNotificationBatch } from '../../notifications/operations/send-notification-batch';
import { listBookings, matchNonExtensions } from '../queries/bookings';
import { bookings, bookingSeries, isConfirmed } from '../tables';

type BookingNotificationKind =
  'space_granted' | 'series_ending' | 'booking_reminder' | 'resource_deactivated';

function getBookingFacts(booking: BookingRecord): FactsOf<BookingNotificationKind> {
  return { bookingId: booking.id, resourceName: booking.resource.name, ...formatIsoRange(booking) };
}

export async function notifyOwner(
  transaction: Transaction,
  kind: BookingNotificationKind,
  booking: BookingRecord,
): Promise<void> {
  const { buildingId, userId } = booking;
  if (!userId) return;
  const facts = getBookingFacts(booking);
  await sendNotification(transaction, { kind, facts, buildingId, to: [userId] });
}

/** Notifies the owners of future bookings once per resource, about their next booking of it. */
export async function notifyOfDeactivation(
  transaction: Transaction,
  buildingId: string,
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
  const factsByUserId = new Map<string, FactsOf<'resource_deactivated'>[]>();
  for (const booking of nextBookingByKey.values()) {
    if (!booking.userId) continue;
    const otherFacts = factsByUserId.get(booking.userId) ?? [];
    factsByUserId.set(booking.userId, [...otherFacts, getBookingFacts(booking)]);
  }
  await sendNotificationBatch(transaction, {
    kind: 'resource_deactivated',
    buildingId,
    factsByUserId,
  });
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
    for (const booking of upcomingBookings) {
      await notifyOwner(transaction, 'booking_reminder', booking);
    }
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
