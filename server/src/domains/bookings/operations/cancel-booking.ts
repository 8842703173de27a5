import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetUsers } from '../../../socket/audience';
import type { MembershipKey } from '../../members/queries';
import { findOwnBooking } from '../queries/bookings';
import { bookings, isConfirmed } from '../tables';

async function cancelMatchingBookings(
  { db, publishEvent }: BuildingTransaction,
  { buildingId, userId }: MembershipKey,
  condition: SQL,
): Promise<void> {
  await db
    .update(bookings)
    .set({ status: 'cancelled' })
    .where(
      and(eq(bookings.userId, userId), eq(bookings.buildingId, buildingId), isConfirmed, condition),
    );
  publishEvent(targetUsers([userId]), 'bookings:changed', { buildingId });
}

/** Idempotent: cancelling a cancelled booking returns it unchanged. */
export async function cancelBooking(
  transaction: BuildingTransaction,
  owner: MembershipKey,
  bookingId: string,
): Promise<BookingRecord> {
  const booking = await findOwnBooking(transaction.db, owner, bookingId);
  if (!booking) throw new ApiError('not_found', `The caller has no booking ${bookingId}`);
  if (booking.status === 'cancelled') return booking;
  if (hasStarted(booking, transaction.clock.now())) {
    throw new ApiError(
      'booking_started',
      `Booking ${bookingId} started at ${booking.start.toISOString()}`,
    );
  }
  await cancelMatchingBookings(transaction, owner, eq(bookings.id, bookingId));
  return { ...booking, status: 'cancelled' };
}

/** Cancels all of the owner's bookings in the building that have not started. */
export function cancelFutureBookings(
  transaction: BuildingTransaction,
  owner: MembershipKey,
): Promise<void> {
  return cancelMatchingBookings(transaction, owner, gt(bookings.start, transaction.clock.now()));
}
