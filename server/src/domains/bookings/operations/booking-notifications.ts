import type { BookingRecord } from '@lintel/core/contract/bookings';
import { getBookingFacts } from '@lintel/core/notifications/kinds/bookings';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { and, gt, inArray } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { groupBy } from '../../../group-by';
import { sendNotificationBatch } from '../../notifications/operations/send-notification-batch';
import { listBookings } from '../queries/bookings';
import { bookings, isConfirmed, type WaitlistRow } from '../tables';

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
