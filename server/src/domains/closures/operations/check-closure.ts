import type { AffectedBooking } from '@lintel/core/contract/closures';
import { ApiError } from '@lintel/core/contract/errors';
import { isOnGrid, STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { coversResource } from '@lintel/core/rules/closures';
import { containsRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, Database } from '../../../context';
import { isActiveMember } from '../../members/queries';
import { getResource } from '../../resources/queries';
import { listCoveredResourceIds, type ClosureTarget } from '../queries/affected-bookings';
import { listOverlappingClosures } from '../queries/closures';
import type { ClosureRow } from '../tables';

/** A whole building can be closed before it has any resource. */
export async function checkScopeExists(db: Database, target: ClosureTarget): Promise<void> {
  const { buildingId, resourceId, floor } = target;
  if (resourceId === null && floor === null) return;
  if ((await listCoveredResourceIds(db, target)).length > 0) return;
  const scope = resourceId ? `resource ${resourceId}` : `floor ${JSON.stringify(floor)}`;
  throw new ApiError('not_found', `Building ${buildingId} has no ${scope}`);
}

export async function checkClosure(
  { db, clock }: BuildingTransaction,
  closure: ClosureTarget,
): Promise<void> {
  const { buildingId, start, end, heldForUserId } = closure;
  if (!isOnGrid(start) || !isOnGrid(end)) {
    throw new ApiError('off_grid', `start and end must be multiples of ${STEP_MINUTES} minutes`);
  }
  if (end <= clock.now()) throw new ApiError('in_the_past', `end ${end.toISOString()} has passed`);
  await checkScopeExists(db, closure);
  if (heldForUserId && !(await isActiveMember(db, { buildingId, userId: heldForUserId }))) {
    throw new ApiError('not_found', `heldForUserId ${heldForUserId} is not an active member`);
  }
}

/** The member of a hold is told that the resource is theirs, so nothing else may claim it. */
export async function checkHoldIsUsable(
  { db, clock }: BuildingTransaction,
  hold: ClosureRow,
  keptBookings: AffectedBooking[],
): Promise<void> {
  const { buildingId, resourceId, heldForUserId } = hold;
  if (!heldForUserId || !resourceId) return;
  if (keptBookings.length > 0) {
    throw new ApiError('hold_conflict', `Another member has booked resource ${resourceId}`);
  }

  const resource = await getResource(db, buildingId, resourceId);
  const now = clock.now();
  // A long hold may span a shorter closure of the floor or the building, such as a holiday.
  const conflict = (await listOverlappingClosures(db, hold))
    .filter((other) => other.id !== hold.id && other.end > now && coversResource(other, resource))
    .find((other) => other.resourceId !== null || containsRange(other, hold));
  if (conflict) {
    throw new ApiError('hold_conflict', `Closure ${conflict.id} covers resource ${resourceId}`);
  }
}
