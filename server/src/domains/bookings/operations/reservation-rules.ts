import type { BookingRecord, Series } from '@lintel/core/contract/bookings';
import type { BuildingRules } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import {
  BOOKING_WINDOW_DAYS,
  findTimeViolation,
  getReminderTime,
  MAX_BOOKING_MINUTES,
  STEP_MINUTES,
  type BookingTimeViolation,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures, type ClosureReason } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { exceedsWeeklyLimit, findParkingConflict } from '@lintel/core/rules/parking';
import { hasOverlap, parseUnixRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { MembershipKey } from '../../members/queries';
import type { ParkingBooking } from '../queries/parking-dates';
import type { NewBookingRow } from '../queries/reservation';
import type { ReservationTarget } from '../queries/reservation-target';

export interface Reservation extends MembershipKey, TimeRange {
  /** An existing booking with this id is the one being changed, and is no conflict. */
  id: string;
  resourceId: string;
  title: string | null;
  occurrence?: { series: Series; date: LocalDate };
}

/** A booking that is not stored yet. */
export interface NewBooking {
  row: NewBookingRow;
  record: BookingRecord;
}

const MESSAGE_BY_VIOLATION: Record<BookingTimeViolation, string> = {
  invalid_length: `end must be ${STEP_MINUTES} to ${MAX_BOOKING_MINUTES} minutes after start`,
  off_grid: `start and end must be multiples of ${STEP_MINUTES} minutes`,
  in_the_past: 'start is before the current quarter-hour',
  too_far_ahead: `start is more than ${BOOKING_WINDOW_DAYS} days after today in the building's time zone`,
};

export function createOverlapError(): ApiError {
  return new ApiError('overlap', 'Just taken, pick another slot');
}

export function createNotMemberError({ buildingId, userId }: MembershipKey): ApiError {
  return new ApiError(
    'not_member',
    `User ${userId} is not an active member of building ${buildingId}`,
  );
}

export function createClosedError(closureReason: ClosureReason): ApiError {
  return new ApiError('resource_closed', `A closure (${closureReason}) overlaps start to end`, {
    closureReason,
  });
}

export function checkTimeRules(range: TimeRange, now: Date, timezone: string): void {
  const violation = findTimeViolation(range, now, timezone);
  if (violation) throw new ApiError(violation, MESSAGE_BY_VIOLATION[violation]);
}

export function checkOpeningHours(range: TimeRange, rules: BuildingRules): void {
  if (!isWithinOpeningHours(rules, range)) {
    throw new ApiError(
      'outside_opening_hours',
      "start to end is not within the building's openingHours",
    );
  }
}

/** The limits on one user's parking, whichever space they ask for. */
export function checkParkingLimits(
  request: TimeRange & { id?: string; userId: string },
  nearbyParking: ParkingBooking[],
  { timezone, maxParkingDaysPerWeek }: BuildingRules,
): void {
  const ownBookings = nearbyParking.filter(({ userId }) => userId === request.userId);
  const otherBookings = ownBookings.filter(({ id }) => id !== request.id);
  const heldBooking = findParkingConflict(otherBookings, request, timezone);
  if (heldBooking) {
    throw new ApiError('parking_limit', 'You already have a parking space that day', {
      bookingId: heldBooking.id,
    });
  }

  const parkingDate = getLocalDate(request.start, timezone);
  if (exceedsWeeklyLimit(ownBookings, { id: request.id, parkingDate }, maxParkingDaysPerWeek)) {
    throw new ApiError(
      'weekly_parking_limit',
      `The week of ${parkingDate} would exceed maxParkingDaysPerWeek (${maxParkingDaysPerWeek})`,
    );
  }
}

/** Every rule except the overlap with another booking. Every create, change and preview passes here. */
export function checkRules(
  reservation: Reservation,
  { resource, rules, closures }: ReservationTarget,
  nearbyParking: ParkingBooking[],
  now: Date,
): void {
  const { userId, resourceId } = reservation;
  if (!resource.active) {
    throw new ApiError('resource_inactive', `Resource ${resourceId} is deactivated`);
  }
  checkTimeRules(reservation, now, rules.timezone);
  checkOpeningHours(reservation, rules);
  // The limits come before a closure or an overlap, since another space would not help.
  if (resource.type === 'parking') checkParkingLimits(reservation, nearbyParking, rules);
  const closure = listResourceClosures(closures, resource, userId).find(
    ({ range, isHeldForCaller }) =>
      !isHeldForCaller && hasOverlap(parseUnixRange(range), reservation),
  );
  if (closure) throw createClosedError(closure.reason);
}

export function buildBooking(
  reservation: Reservation,
  { resource, rules }: ReservationTarget,
  now: Date,
): NewBooking {
  const { id, buildingId, userId, resourceId, start, end, title, occurrence } = reservation;
  const fields = { id, buildingId, userId, resourceId, start, end, title, createdAt: now };
  return {
    row: {
      parkingDate: resource.type === 'parking' ? getLocalDate(start, rules.timezone) : null,
      remindAt: resource.type === 'room' ? getReminderTime(reservation, now) : null,
      seriesId: occurrence?.series.id ?? null,
      occurrenceDate: occurrence?.date ?? null,
      ...fields,
    },
    record: { status: 'confirmed', resource, series: occurrence?.series ?? null, ...fields },
  };
}
