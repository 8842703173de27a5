import type { BookingRecord, Series } from '@lintel/core/contract/bookings';
import type { BuildingRules } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import {
  BOOKING_WINDOW_DAYS,
  findTimeViolation,
  getReminderTime,
  MAX_BOOKING_MINUTES,
  STEP_MINUTES,
  type BookingTimeViolation,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures } from '@lintel/core/rules/closures';
import { findParkingConflict, type ParkingDay } from '@lintel/core/rules/parking';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, Database, ServerContext } from '../../../context';
import type { MembershipKey } from '../../members/queries';
import {
  hasOverlappingBooking,
  insertBooking,
  isBookingIdUsed,
  listParkingAroundWeek,
} from '../queries/reservation';
import { findReservationTarget } from '../queries/reservation-target';
import { publishBookingChange } from './booking-events';
import { checkOpeningHours, checkWeeklyLimit, createClosedError } from './building-rules';

/** Checks only read, so they also run outside a transaction, for a preview. */
export type CheckContext = Pick<ServerContext, 'db' | 'clock'>;

export interface Reservation extends MembershipKey, TimeRange {
  /** An existing booking with this id is the one being changed, and is no conflict. */
  id: string;
  resourceId: string;
  title: string | null;
}

interface CheckedReservation {
  resource: Resource;
  rules: BuildingRules;
  /** The user's other parking in and around that week, if a weekly limit applies. */
  parkingDays: ParkingDay[];
  /** The columns that are derived from the resource and the time. */
  derivedColumns: { parkingDate: LocalDate | null; remindAt: Date | null };
}

const MESSAGE_BY_VIOLATION: Record<BookingTimeViolation, string> = {
  invalid_length: `end must be ${STEP_MINUTES} to ${MAX_BOOKING_MINUTES} minutes after start`,
  off_grid: `start and end must be multiples of ${STEP_MINUTES} minutes`,
  in_the_past: 'start is before the current quarter-hour',
  too_far_ahead: `start is more than ${BOOKING_WINDOW_DAYS} days after today in the building's time zone`,
};

const OVERLAP_MESSAGE = 'Just taken, pick another slot';

export function createNotMemberError({ buildingId, userId }: MembershipKey): ApiError {
  return new ApiError(
    'not_member',
    `User ${userId} is not an active member of building ${buildingId}`,
  );
}

export function checkTimeRules(range: TimeRange, now: Date, timezone: string): void {
  const violation = findTimeViolation(range, now, timezone);
  if (violation) throw new ApiError(violation, MESSAGE_BY_VIOLATION[violation]);
}

/** The limits on one user's parking, whichever space they ask for. */
export async function checkParkingLimit(
  db: Database,
  request: MembershipKey & TimeRange & { id?: string },
  rules: BuildingRules,
): Promise<void> {
  const date = getLocalDate(request.start, rules.timezone);
  const nearbyBookings = await listParkingAroundWeek(db, request, date);
  const otherBookings = nearbyBookings.filter(({ id }) => id !== request.id);
  const heldBooking = findParkingConflict(otherBookings, request, rules.timezone);
  if (heldBooking) {
    throw new ApiError('parking_limit', 'You already have a parking space that day', {
      bookingId: heldBooking.id,
    });
  }
  checkWeeklyLimit(nearbyBookings, request, rules);
}

/** The rules that no database constraint enforces. Every create, change and preview passes here. */
async function checkRules(
  { db, clock }: CheckContext,
  reservation: Reservation,
): Promise<CheckedReservation> {
  const { resourceId, start } = reservation;
  // Read under the lock: a removal, closure or new rule can have committed since authorization.
  const target = await findReservationTarget(db, reservation);
  if (!target) throw createNotMemberError(reservation);
  const { resource, rules, parkingDays } = target;
  const isParking = resource.type === 'parking';
  if (!resource.active) {
    throw new ApiError('resource_inactive', `Resource ${resourceId} is deactivated`);
  }

  const now = clock.now();
  checkTimeRules(reservation, now, rules.timezone);
  checkOpeningHours(reservation, rules);
  if (isParking) checkWeeklyLimit(parkingDays, reservation, rules);

  const closures = listResourceClosures(target.closures, resource, reservation.userId);
  const closure = closures.find(({ isHeldForCaller }) => !isHeldForCaller);
  if (closure) {
    // The parking limit comes before a closure, since another space would not help.
    if (isParking) await checkParkingLimit(db, reservation, rules);
    throw createClosedError(closure.reason);
  }

  const derivedColumns = {
    parkingDate: isParking ? getLocalDate(start, rules.timezone) : null,
    remindAt: resource.type === 'room' ? getReminderTime(reservation, now) : null,
  };
  return { resource, rules, parkingDays, derivedColumns };
}

/** The rules that the database constraints also enforce. */
async function checkConflicts(
  db: Database,
  reservation: Reservation,
  { resource, rules }: CheckedReservation,
): Promise<void> {
  // The parking limit comes before an overlap, since another space would not help.
  if (resource.type === 'parking') await checkParkingLimit(db, reservation, rules);
  if (await hasOverlappingBooking(db, reservation)) throw new ApiError('overlap', OVERLAP_MESSAGE);
}

/** Checks every rule without writing. The result stays true only under the exclusive lock. */
export async function checkReservation(
  context: CheckContext,
  reservation: Reservation,
): Promise<CheckedReservation> {
  const checked = await checkRules(context, reservation);
  await checkConflicts(context.db, reservation, checked);
  return checked;
}

/**
 * Checks every booking rule and inserts the booking. All paths that create one end here.
 * An `ApiError` from this function leaves the transaction usable.
 */
export async function reserveResource(
  transaction: BuildingTransaction,
  { id, buildingId, userId, resourceId, start, end, title }: Reservation,
  occurrence?: { series: Series; date: LocalDate },
): Promise<BookingRecord> {
  const { db, clock } = transaction;
  const fields = { id, buildingId, userId, resourceId, start, end, title, createdAt: clock.now() };
  const checked = await checkRules(transaction, fields);

  // Under the shared lock only the constraints can decide a race, so the insert comes first.
  const wasInserted = await insertBooking(db, {
    seriesId: occurrence?.series.id ?? null,
    occurrenceDate: occurrence?.date ?? null,
    ...fields,
    ...checked.derivedColumns,
  });
  if (!wasInserted) {
    if (await isBookingIdUsed(db, id)) {
      throw new ApiError('id_conflict', `id ${id} belongs to another booking`);
    }
    await checkConflicts(db, fields, checked);
    throw new ApiError('overlap', OVERLAP_MESSAGE);
  }

  const booking: BookingRecord = {
    status: 'confirmed',
    resource: checked.resource,
    series: occurrence?.series ?? null,
    ...fields,
  };
  publishBookingChange(transaction, booking, 'reserved');
  return booking;
}
