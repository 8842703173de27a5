import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import { pickParkingSpace, type SpaceRequest } from '@lintel/core/rules/parking';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import type { Database } from '../../../context';
import { listParkingSchedules } from '../queries/availability';
import type { BookingOwner } from '../queries/bookings';
import { findUsualParking } from '../queries/usual-parking';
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
  const schedules = await listParkingSchedules(db, owner.buildingId, request);
  const space = await findFreeSpace(db, owner, schedules, request);
  if (space) return space;

  // The limit takes precedence, since the waitlist would not help.
  await checkParkingLimit(db, { ...owner, ...request }, owner.timezone);
  throw new ApiError('parking_full', 'No suitable parking space is free; the waitlist is open');
}
