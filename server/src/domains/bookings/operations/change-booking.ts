import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { isSameRange } from '@lintel/core/rules/time-ranges';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { getResource } from '../../resources/queries';
import { updateBookings } from '../queries/reservation';
import { bookings } from '../tables';
import { publishBookingChange } from './booking-events';
import { checkReservation } from './reserve-resource';
import { serveDueEntries, serveWaitlist } from './waitlist';

export function checkNotStarted(booking: BookingRecord, now: Date): void {
  if (hasStarted(booking, now)) {
    throw new ApiError(
      'booking_started',
      `Booking ${booking.id} started at ${booking.start.toISOString()}`,
    );
  }
}

/** Needs the exclusive lock, and `booking` as read under it. */
export async function changeBooking(
  transaction: BuildingTransaction,
  booking: BookingRecord,
  changes: Omit<ParsedInput<'changeBooking'>, 'bookingId'>,
): Promise<BookingRecord> {
  const { db, clock } = transaction;
  const { id, buildingId, userId } = booking;
  if (booking.status === 'cancelled' || !userId) {
    throw new ApiError('booking_cancelled', `Booking ${id} is cancelled`);
  }
  checkNotStarted(booking, clock.now());

  const fields = {
    resourceId: changes.resourceId ?? booking.resourceId,
    start: changes.start ?? booking.start,
    end: changes.end ?? booking.end,
    title: (changes.title ?? booking.title) || null,
  };
  const resource = await getResource(db, buildingId, fields.resourceId);
  // A new title alone is allowed on a deactivated resource too.
  const isMoved = fields.resourceId !== booking.resourceId || !isSameRange(fields, booking);
  if (isMoved && resource.type === 'parking') await serveDueEntries(transaction, buildingId);
  const checked = isMoved
    ? await checkReservation(transaction, { id, buildingId, userId, ...fields })
    : undefined;
  await updateBookings(db, eq(bookings.id, id), {
    ...fields,
    ...(checked && { parkingDate: checked.parkingDate, remindAt: checked.remindAt }),
    updatedAt: clock.now(),
  });

  const changedBooking = { ...booking, ...fields, resource };
  if (isMoved) {
    publishBookingChange(transaction, booking, 'released');
    publishBookingChange(transaction, changedBooking, 'reserved');
    const isParkingChanged = resource.type === 'parking' || booking.resource.type === 'parking';
    if (isParkingChanged) await serveWaitlist(transaction, buildingId);
  } else {
    transaction.publishEvent(targetUsers([userId]), 'bookings:changed', { buildingId });
    transaction.publishEvent(targetManagers(buildingId), 'board:changed', { buildingId });
  }
  return changedBooking;
}
