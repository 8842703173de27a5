import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord, CancelCause } from '@lintel/core/contract/bookings';
import { addLocalDays } from '@lintel/core/rules/building-time';
import { and, eq, gt, gte, type SQL } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { endMemberHolds } from '../../closures/operations/end-closure';
import type { MembershipKey } from '../../members/queries';
import { getOwnBooking, matchOwner } from '../queries/bookings';
import { updateBookings, type UpdatedBooking } from '../queries/reservation';
import { deleteOwnSeries, findOccurrenceDate, truncateSeries } from '../queries/series';
import { bookings, isConfirmed } from '../tables';
import { publishBookingChange } from './booking-events';
import { checkNotStarted } from './change-booking';
import { leaveWaitlist, serveWaitlist } from './waitlist';

interface CancellationFields {
  cancelCause: CancelCause;
  cancelledBy?: string;
  cancelReason?: string;
}

/** Cancels the confirmed bookings that match `condition`. */
export async function cancelMatchingBookings(
  transaction: BuildingTransaction,
  condition: SQL | undefined,
  cancellation: CancellationFields,
): Promise<UpdatedBooking[]> {
  const cancelledBookings = await updateBookings(transaction.db, and(isConfirmed, condition), {
    ...cancellation,
    status: 'cancelled',
    remindAt: null,
    updatedAt: transaction.clock.now(),
  });
  for (const booking of cancelledBookings) publishBookingChange(transaction, booking, 'released');
  return cancelledBookings;
}

/** Ends the series of `booking` before it, and cancels the occurrences from there on. */
async function cancelFollowingOccurrences(
  transaction: BuildingTransaction,
  { id, series }: BookingRecord,
  cancellation: CancellationFields,
): Promise<void> {
  const { db, clock } = transaction;
  const occurrenceDate = await findOccurrenceDate(db, id);
  if (!series || !occurrenceDate) return;
  await truncateSeries(db, series.id, addLocalDays(occurrenceDate, -1));
  const isFollowing = and(
    eq(bookings.seriesId, series.id),
    gte(bookings.occurrenceDate, occurrenceDate),
    gt(bookings.start, clock.now()),
  );
  await cancelMatchingBookings(transaction, isFollowing, cancellation);
}

/** Idempotent: cancelling a cancelled booking returns it unchanged. */
export async function cancelOwnBooking(
  transaction: BuildingTransaction,
  owner: MembershipKey,
  { bookingId, scope }: ParsedInput<'cancelBooking'>,
): Promise<BookingRecord> {
  const booking = await getOwnBooking(transaction.db, owner, bookingId);
  const cancellation: CancellationFields = { cancelCause: 'owner', cancelledBy: owner.userId };
  if (booking.status === 'confirmed') {
    checkNotStarted(booking, transaction.clock.now());
    await cancelMatchingBookings(transaction, eq(bookings.id, bookingId), cancellation);
  }
  if (scope === 'following') await cancelFollowingOccurrences(transaction, booking, cancellation);

  // An occurrence of any series can have been moved to a parking space.
  const canFreeParking = booking.resource.type === 'parking' || scope === 'following';
  if (canFreeParking) await serveWaitlist(transaction, owner.buildingId);
  return { ...booking, status: 'cancelled' };
}

/** Cancels the owner's bookings that have not started, and their series, waitlist entries and holds. */
export async function cancelFutureBookings(
  transaction: BuildingTransaction,
  owner: MembershipKey,
): Promise<void> {
  const isOwnFutureBooking = and(matchOwner(owner), gt(bookings.start, transaction.clock.now()));
  await cancelMatchingBookings(transaction, isOwnFutureBooking, { cancelCause: 'access_ended' });
  await deleteOwnSeries(transaction.db, owner);
  await leaveWaitlist(transaction, owner);
  await endMemberHolds(transaction, owner);
}
