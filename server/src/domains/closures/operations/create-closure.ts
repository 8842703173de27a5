import { randomUUID } from 'node:crypto';
import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import type { AffectedBooking } from '@lintel/core/contract/closures';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { isOnGrid, STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { coversResource } from '@lintel/core/rules/closures';
import { containsRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, Database } from '../../../context';
import { targetMembers } from '../../../socket/audience';
import { isActiveMember } from '../../bookings/queries/reservation';
import { getResource } from '../../resources/queries';
import { listAffectedBookings } from '../queries/affected-bookings';
import { findClosure, listOverlappingClosures } from '../queries/closures';
import { closures, type ClosureRow } from '../tables';
import {
  cancelAffectedBookings,
  checkScopeExists,
  notifyOfKeptBookings,
} from './affected-bookings';
import { notifyHeldForMember, recordClosureActivity } from './closure-events';

async function checkClosure(
  { db, clock }: BuildingTransaction,
  closure: ClosureRow,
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
async function checkHoldIsUsable(
  db: Database,
  hold: ClosureRow,
  keptBookings: AffectedBooking[],
): Promise<void> {
  const { buildingId, resourceId, heldForUserId } = hold;
  if (!heldForUserId || !resourceId) return;
  if (keptBookings.length > 0) {
    throw new ApiError('hold_conflict', `Another member has booked resource ${resourceId}`);
  }

  const resource = await getResource(db, buildingId, resourceId);
  // A long hold may span a shorter closure of the floor or the building, such as a holiday.
  const conflict = (await listOverlappingClosures(db, hold))
    .filter((other) => other.id !== hold.id && coversResource(other, resource))
    .find((other) => other.resourceId !== null || containsRange(other, hold));
  if (conflict) {
    throw new ApiError('hold_conflict', `Closure ${conflict.id} covers resource ${resourceId}`);
  }
}

/** Returns the number of bookings that were cancelled. */
async function applyNewClosure(
  transaction: BuildingTransaction,
  manager: MemberCaller,
  closure: ClosureRow,
  cancelBookings: boolean,
): Promise<number> {
  const { db, clock, publishEvent } = transaction;
  const { buildingId } = closure;
  const cancelledCount = cancelBookings
    ? await cancelAffectedBookings(transaction, manager, closure)
    : 0;
  const keptBookings = await listAffectedBookings(db, closure, clock.now());
  await checkHoldIsUsable(db, closure, keptBookings);
  await notifyOfKeptBookings(transaction, manager, closure, keptBookings);
  await notifyHeldForMember(transaction, 'resource_held', closure, manager.userId);
  await recordClosureActivity(transaction, manager, 'closure_created', closure);
  publishEvent(targetMembers(buildingId), 'closures:changed', { buildingId });
  return cancelledCount;
}

/** Needs the exclusive lock, so that a concurrent booking is either affected or rejected. */
export async function createClosure(
  transaction: BuildingTransaction,
  manager: MemberCaller,
  { id = randomUUID(), cancelBookings, ...fields }: ParsedInput<'createClosure'>,
): Promise<HandlerResult<'createClosure'>> {
  const { db, clock } = transaction;
  const row = { id, ...fields };
  await checkClosure(transaction, row);
  const { rowCount } = await db.insert(closures).values(row).onConflictDoNothing();
  const closure = await findClosure(db, manager, id);
  if (!closure) throw new ApiError('id_conflict', `id ${id} belongs to another building's closure`);

  const isRetry = rowCount === 0;
  const cancelledCount = isRetry
    ? 0
    : await applyNewClosure(transaction, manager, row, cancelBookings);
  const keptCount = (await listAffectedBookings(db, row, clock.now())).length;
  return { ...closure, cancelledCount, keptCount };
}
