import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import {
  BOOKING_WINDOW_DAYS,
  findTimeViolation,
  MAX_BOOKING_MINUTES,
  STEP_MINUTES,
  type BookingTimeViolation,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { findParkingConflict } from '@lintel/core/rules/parking';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, Database } from '../../../context';
import { targetUsers } from '../../../socket/audience';
import type { MembershipKey } from '../../members/queries';
import {
  findReservationTarget,
  insertBooking,
  isBookingIdUsed,
  listParkingAroundDate,
} from '../queries/reservation';

interface Reservation extends MembershipKey, TimeRange {
  id: string;
  resourceId: string;
  title: string | null;
}

const MESSAGE_BY_VIOLATION: Record<BookingTimeViolation, string> = {
  invalid_length: `end must be ${STEP_MINUTES} to ${MAX_BOOKING_MINUTES} minutes after start`,
  off_grid: `start and end must be multiples of ${STEP_MINUTES} minutes`,
  in_the_past: 'start is before the current quarter-hour',
  too_far_ahead: `start is more than ${BOOKING_WINDOW_DAYS} days after today in the building's time zone`,
};

/** Determines which constraint rejected `reservation`. */
async function diagnoseConflict(
  db: Database,
  reservation: Reservation,
  parkingDate: LocalDate | null,
  timezone: string,
): Promise<ApiError> {
  if (await isBookingIdUsed(db, reservation.id)) {
    return new ApiError('id_conflict', `id ${reservation.id} belongs to another booking`);
  }
  // The parking limit comes before an overlap, since another space would not help.
  const heldBookings = parkingDate ? await listParkingAroundDate(db, reservation, parkingDate) : [];
  const heldBooking = findParkingConflict(heldBookings, reservation, timezone);
  if (heldBooking) {
    return new ApiError('parking_limit', 'You already have a parking space that day', {
      bookingId: heldBooking.id,
    });
  }
  return new ApiError('overlap', 'Just taken, pick another slot');
}

/**
 * Checks every booking rule and inserts the booking. All paths that create one end here.
 * An `ApiError` from this function leaves the transaction usable.
 */
export async function reserveResource(
  { db, clock, publishEvent }: BuildingTransaction,
  reservation: Reservation,
): Promise<BookingRecord> {
  const { buildingId, userId, resourceId } = reservation;
  // Read under the lock: a removal or deactivation can have committed since authorization.
  const target = await findReservationTarget(db, reservation, resourceId);
  if (!target)
    throw new ApiError(
      'not_member',
      `User ${userId} is not an active member of building ${buildingId}`,
    );
  const { resource, timezone } = target;
  if (!resource.active)
    throw new ApiError('resource_inactive', `Resource ${resourceId} is deactivated`);

  const now = clock.now();
  const violation = findTimeViolation(reservation, now, timezone);
  if (violation) throw new ApiError(violation, MESSAGE_BY_VIOLATION[violation]);

  const booking = { ...reservation, status: 'confirmed', createdAt: now } as const;
  const parkingDate =
    resource.type === 'parking' ? getLocalDate(reservation.start, timezone) : null;
  const wasInserted = await insertBooking(db, { ...booking, parkingDate });
  if (!wasInserted) throw await diagnoseConflict(db, reservation, parkingDate, timezone);

  publishEvent(targetUsers([userId]), 'bookings:changed', { buildingId });
  return { ...booking, resource };
}
