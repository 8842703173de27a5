import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import { pickParkingSpace, type SpaceRequest } from '@lintel/core/rules/parking';
import { findSharedClosedRange, type ResourceSchedule } from '@lintel/core/rules/schedules';
import type { Database } from '../../../context';
import { loadParkingSnapshot } from '../queries/availability';
import type { BookingOwner } from '../queries/bookings';
import { findUsualParking } from '../queries/usual-parking';
import { checkOpeningHours, createClosedError } from './building-rules';
import { checkParkingLimit, checkTimeRules, type CheckContext } from './reserve-resource';

/** Makes no query when no space is free, which is the common case in a rush and on a waitlist. */
export async function findFreeSpace(
  db: Database,
  owner: BookingOwner,
  schedules: ResourceSchedule[],
  request: SpaceRequest,
): Promise<Resource | undefined> {
  if (!pickParkingSpace(schedules, request)) return undefined;
  const usual = await findUsualParking(db, owner);
  return pickParkingSpace(schedules, request, usual?.resource.id);
}

/** Resolves "any free space". The space stays free only under the exclusive lock. */
export async function chooseParkingSpace(
  { db, clock }: CheckContext,
  owner: BookingOwner,
  request: SpaceRequest,
): Promise<Resource> {
  checkTimeRules(request, clock.now(), owner.timezone);
  const parking = await loadParkingSnapshot(db, owner.buildingId, request);
  checkOpeningHours(request, parking.rules);
  const schedules = parking.listSchedules(owner.userId);
  const space = await findFreeSpace(db, owner, schedules, request);
  if (space) return space;

  // The limits take precedence, since the waitlist would not help.
  await checkParkingLimit(db, { ...owner, ...request }, parking.rules);
  const closedRange = findSharedClosedRange(schedules, request);
  if (closedRange && closedRange.reason !== 'outside_hours') {
    throw createClosedError(closedRange.reason);
  }
  throw new ApiError('parking_full', 'No suitable parking space is free; the waitlist is open');
}
