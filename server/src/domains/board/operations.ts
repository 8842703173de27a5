import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError, hasErrorCode } from '@lintel/core/contract/errors';
import { getBookingFacts } from '@lintel/core/notifications/kinds/bookings';
import { formatIsoRange, isSameRange } from '@lintel/core/rules/time-ranges';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction, Database, ServerContext } from '../../context';
import { recordActivity } from '../activity/operations';
import { cancelBookingsAsManager } from '../bookings/operations/cancel-as-manager';
import { changeBooking, checkNotStarted } from '../bookings/operations/change-booking';
import { createBooking } from '../bookings/operations/create-booking';
import { listBookings } from '../bookings/queries/bookings';
import { bookings } from '../bookings/tables';
import type { MembershipKey } from '../members/queries';
import { sendNotification } from '../notifications/operations/send-notification';

async function getBooking(db: Database, bookingId: string): Promise<BookingRecord> {
  const [booking] = await listBookings(db, eq(bookings.id, bookingId));
  if (!booking) throw new ApiError('not_found', `No booking has id ${bookingId}`);
  return booking;
}

export async function createMemberBooking(
  context: ServerContext,
  manager: MembershipKey,
  { userId, ...input }: ParsedInput<'createMemberBooking'>,
): Promise<BookingRecord> {
  const { buildingId, userId: actorId } = manager;

  async function propagateBooking(
    transaction: BuildingTransaction,
    booking: BookingRecord,
  ): Promise<void> {
    if (userId === actorId) return;
    const facts = getBookingFacts(booking);
    await sendNotification(transaction, {
      kind: 'booking_created',
      facts,
      buildingId,
      actorId,
      to: [userId],
    });
    await recordActivity(transaction, manager, [
      {
        action: 'booking_created',
        memberId: userId,
        resourceId: booking.resourceId,
        facts: { range: formatIsoRange(booking) },
      },
    ]);
  }

  try {
    return await createBooking(context, { buildingId, userId }, input, propagateBooking);
  } catch (error) {
    // `not_member` would tell the client that the manager's own membership has ended.
    if (hasErrorCode(error, 'not_member')) {
      throw new ApiError('member_unavailable', `userId ${userId} is not an active member`);
    }
    throw error;
  }
}

/** Idempotent: a move to the booking's own resource and time tells nobody. */
export async function moveMemberBooking(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  { bookingId, reason, ...target }: ParsedInput<'moveMemberBooking'>,
): Promise<BookingRecord> {
  const previous = await getBooking(transaction.db, bookingId);
  const booking = await changeBooking(transaction, previous, target);
  const isUnchanged = booking.resourceId === previous.resourceId && isSameRange(booking, previous);
  if (isUnchanged || !booking.userId) return booking;

  await sendNotification(transaction, {
    kind: 'booking_moved',
    facts: { ...getBookingFacts(booking), note: reason },
    buildingId: manager.buildingId,
    actorId: manager.userId,
    to: [booking.userId],
  });
  await recordActivity(transaction, manager, [
    {
      action: 'booking_moved',
      memberId: booking.userId,
      resourceId: booking.resourceId,
      previousResourceId: previous.resourceId,
      facts: { range: formatIsoRange(booking), previousRange: formatIsoRange(previous) },
    },
  ]);
  return booking;
}

/** Idempotent: a cancelled booking keeps its first cause and reason. */
export async function cancelMemberBooking(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  { bookingId, reason }: ParsedInput<'cancelMemberBooking'>,
): Promise<void> {
  await cancelBookingsAsManager(transaction, manager, [bookingId], reason);
  // Checked afterwards, so that a booking that starts at this very moment is not reported as cancelled.
  const booking = await getBooking(transaction.db, bookingId);
  if (booking.status === 'confirmed') checkNotStarted(booking, transaction.clock.now());
}
