import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import { pickParkingSpace, type SpaceRequest } from '@lintel/core/rules/parking';
import { findSharedClosedRange, isFree } from '@lintel/core/rules/schedules';
import type { BuildingTransaction, ServerContext } from '../../../context';
import { listNearbyParking } from '../queries/parking-dates';
import { insertBookings } from '../queries/reservation';
import type { ScheduleSnapshot } from '../queries/schedule-snapshot';
import { findMostFrequent, findRecentSpaceIds } from '../queries/usual-parking';
import { publishBookingChange } from './booking-events';
import {
  buildBooking,
  checkOpeningHours,
  checkParkingLimits,
  checkRules,
  checkTimeRules,
  createClosedError,
  createNotMemberError,
  createOverlapError,
  type NewBooking,
  type Reservation,
} from './reservation-rules';

/** Planning only reads, so it also runs outside a transaction, for a preview. */
export type PlanContext = Pick<ServerContext, 'db' | 'clock'>;

interface BookingRequest extends Omit<Reservation, 'resourceId'>, SpaceRequest {
  /** Null for any free parking space that has `feature`. */
  resourceId: string | null;
}

export interface ReservationPlan {
  /** Checks every rule, also against the plan's earlier bookings. An `ApiError` changes nothing. */
  addBooking(request: BookingRequest): BookingRecord;
  /** Needs the exclusive lock, held since before the snapshot was loaded. */
  saveBookings(transaction: BuildingTransaction): Promise<void>;
}

/** Decides any number of bookings for `userIds` in memory, with a constant number of statements. */
export async function createReservationPlan(
  { db, clock }: PlanContext,
  snapshot: ScheduleSnapshot,
  userIds: string[],
): Promise<ReservationPlan> {
  const { buildingId, window, rules, closures } = snapshot;
  const spaceIdsByMemberId = await findRecentSpaceIds(db, buildingId, userIds);
  const nearbyParking = await listNearbyParking(db, buildingId, userIds, window, rules.timezone);
  const plannedBookings: NewBooking[] = [];

  function chooseSpaceId(request: BookingRequest, recentSpaceIds: string[]): string {
    const schedules = snapshot.listSchedules(request.userId);
    const activeIds = recentSpaceIds.filter((id) =>
      schedules.some(({ resource }) => resource.id === id),
    );
    const usualSpaceId = findMostFrequent(activeIds, (id) => id);
    const space = pickParkingSpace(schedules, request, usualSpaceId);
    if (space) return space.id;

    // These take precedence, since the waitlist would not help.
    checkTimeRules(request, clock.now(), rules.timezone);
    checkOpeningHours(request, rules);
    checkParkingLimits(request, nearbyParking, rules);
    const closedRange = findSharedClosedRange(schedules, request);
    if (closedRange && closedRange.reason !== 'outside_hours') {
      throw createClosedError(closedRange.reason);
    }
    throw new ApiError('parking_full', 'No suitable parking space is free; the waitlist is open');
  }

  function addBooking(request: BookingRequest): BookingRecord {
    const recentSpaceIds = spaceIdsByMemberId.get(request.userId);
    if (!recentSpaceIds) throw createNotMemberError(request);
    const resourceId = request.resourceId ?? chooseSpaceId(request, recentSpaceIds);
    const schedule = snapshot
      .listSchedules(request.userId)
      .find(({ resource }) => resource.id === resourceId);
    if (!schedule) throw new Error(`The snapshot does not cover resourceId ${resourceId}`);

    const target = { resource: schedule.resource, rules, closures };
    const reservation = { ...request, resourceId };
    checkRules(reservation, target, nearbyParking, clock.now());
    if (!isFree(schedule, request)) throw createOverlapError();

    const { row, record } = buildBooking(reservation, target, clock.now());
    plannedBookings.push({ row, record });
    schedule.busyRanges.push(record);
    if (row.parkingDate) {
      nearbyParking.push({ ...row, parkingDate: row.parkingDate });
      recentSpaceIds.unshift(resourceId);
    }
    return record;
  }

  async function saveBookings(transaction: BuildingTransaction): Promise<void> {
    const rows = plannedBookings.map(({ row }) => row);
    if (!(await insertBookings(transaction.db, rows))) {
      throw new ApiError('id_conflict', 'id belongs to another booking');
    }
    for (const { record } of plannedBookings) publishBookingChange(transaction, record, 'reserved');
  }

  return { addBooking, saveBookings };
}
