import { getBookingFacts } from '@lintel/core/notifications/kinds/bookings';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { and, gt, sql } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { groupBy } from '../../../group-by';
import { recordActivity } from '../../activity/operations';
import type { MembershipKey } from '../../members/queries';
import {
  sendNotificationBatch,
  type BatchItem,
} from '../../notifications/operations/send-notification-batch';
import type { UpdatedBooking } from '../queries/reservation';
import { bookings } from '../tables';
import { cancelMatchingBookings } from './cancel-booking';

/** Sends each owner one notification, however many of their bookings were cancelled. */
async function notifyOfCancellations(
  transaction: BuildingTransaction,
  { buildingId, userId: actorId }: MembershipKey,
  cancelledBookings: UpdatedBooking[],
  reason: string,
): Promise<void> {
  const singleItems: BatchItem<'booking_cancelled'>[] = [];
  const multipleItems: BatchItem<'bookings_cancelled'>[] = [];
  for (const [userId, ownBookings] of groupBy(cancelledBookings, ({ userId }) => userId)) {
    const earliest = ownBookings.reduce((a, b) => (b.start < a.start ? b : a));
    const facts = { ...getBookingFacts(earliest), note: reason };
    if (ownBookings.length === 1) singleItems.push({ userId, facts });
    else multipleItems.push({ userId, facts: { ...facts, bookingCount: ownBookings.length } });
  }
  await sendNotificationBatch(transaction, {
    kind: 'booking_cancelled',
    items: singleItems,
    buildingId,
    actorId,
  });
  await sendNotificationBatch(transaction, {
    kind: 'bookings_cancelled',
    items: multipleItems,
    buildingId,
    actorId,
  });
}

/**
 * Cancels those of `bookingIds` that are confirmed and have not started, and tells their owners
 * `reason`. Returns their number. The caller has checked that they are in the manager's building.
 */
export async function cancelBookingsAsManager(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  bookingIds: string[],
  reason: string,
): Promise<number> {
  const cancelledBookings = await cancelMatchingBookings(
    transaction,
    and(
      // One array parameter, since a long closure can exceed the limit on parameters.
      sql`${bookings.id} = any(${sql.param(bookingIds)})`,
      gt(bookings.start, transaction.clock.now()),
    ),
    { cancelCause: 'manager', cancelledBy: manager.userId, cancelReason: reason || undefined },
  );
  await notifyOfCancellations(transaction, manager, cancelledBookings, reason);
  await recordActivity(
    transaction,
    manager,
    cancelledBookings.map((booking) => ({
      action: 'booking_cancelled',
      memberId: booking.userId,
      resourceId: booking.resource.id,
      facts: { range: formatIsoRange(booking) },
    })),
  );
  return cancelledBookings.length;
}
