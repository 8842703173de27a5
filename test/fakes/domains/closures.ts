import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { closureEndpoints } from '@lintel/core/contract/closures';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { getEarliestStart, hasStarted } from '@lintel/core/rules/booking-rules';
import { coversResource } from '@lintel/core/rules/closures';
import { hasOverlap } from '@lintel/core/rules/time-ranges';
import type { FakeContext, FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';
import { listConfirmedBookings, saveBooking } from './bookings';
import { getClosures, listClosures, type StoredClosure } from './closure-rules';
import { getResources } from './resources';

function serializeClosure(
  context: FakeContext,
  viewer: MemberCaller,
  { heldForUserId: id, ...closure }: StoredClosure,
) {
  const canSeeMember = viewer.role === 'manager' || viewer.userId === id;
  return {
    ...closure,
    resource: closure.resourceId ? getResources(context).get(closure.resourceId)! : null,
    heldFor: id && canSeeMember ? { id, displayName: getUser(context, id).displayName } : null,
  };
}

export function listMemberClosures(context: FakeContext, caller: MemberCaller) {
  return listClosures(context, caller.buildingId)
    .filter(({ end }) => end > context.clock.now())
    .filter(({ resourceId, heldForUserId }) => !resourceId || heldForUserId === caller.userId)
    .map((closure) => serializeClosure(context, caller, closure));
}

function listAffectedBookings(context: FakeContext, target: ParsedInput<'previewClosure'>) {
  return listConfirmedBookings(context, target.buildingId)
    .filter((booking) => coversResource(target, booking.resource) && hasOverlap(booking, target))
    .filter(({ end, userId }) => end > context.clock.now() && userId !== target.heldForUserId);
}

function listUpcomingBookings(context: FakeContext, target: ParsedInput<'previewClosure'>) {
  const now = context.clock.now();
  return listAffectedBookings(context, target).filter((booking) => !hasStarted(booking, now));
}

function cancelAffectedBookings(context: FakeContext, closure: StoredClosure) {
  const bookings = listUpcomingBookings(context, closure);
  for (const booking of bookings) saveBooking(context, { ...booking, status: 'cancelled' });
  return bookings.length;
}

function getClosure(context: FakeContext, { buildingId, closureId }: ParsedInput<'endClosure'>) {
  const closure = getClosures(context).get(closureId);
  if (closure?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no closure ${closureId}`);
  }
  return closure;
}

function saveClosure(
  context: FakeContext,
  caller: MemberCaller,
  closure: StoredClosure,
  cancelBookings: boolean,
) {
  const { buildingId } = caller;
  const cancellableCount = cancelBookings ? listUpcomingBookings(context, closure).length : 0;
  const keptCount = listAffectedBookings(context, closure).length - cancellableCount;
  if (closure.heldForUserId && keptCount > 0) {
    throw new ApiError('hold_conflict', `Another member has booked ${closure.resourceId}`);
  }

  getClosures(context).set(closure.id, closure);
  const cancelledCount = cancelBookings ? cancelAffectedBookings(context, closure) : 0;
  context.publishEvent({ buildingId }, 'closures:changed', { buildingId });
  return { ...serializeClosure(context, caller, closure), cancelledCount, keptCount };
}

export const fakeClosureHandlers: FakeHandlers<typeof closureEndpoints> = {
  listClosures: (context, caller, { start = context.clock.now(), end, ...page }) => {
    const closures = listClosures(context, caller.buildingId)
      .filter((closure) => closure.end > start && (!end || closure.start < end))
      .map((closure) => serializeClosure(context, caller, closure));
    return createPage(closures, page);
  },

  previewClosure: (context, _caller, target) => {
    const bookings = listAffectedBookings(context, target).map(
      ({ id, userId, start, end, resource }) => ({
        id,
        userId,
        start,
        end,
        resourceName: resource.name,
        ownerName: getUser(context, userId!).displayName,
      }),
    );
    const upcomingCount = listUpcomingBookings(context, target).length;
    return { bookings, upcomingCount, startedCount: bookings.length - upcomingCount };
  },

  createClosure: (context, caller, { id = randomUUID(), cancelBookings, ...fields }) =>
    saveClosure(context, caller, { id, ...fields }, cancelBookings),

  updateClosure: (context, caller, { buildingId, closureId, cancelBookings, ...changes }) => {
    const closure = { ...getClosure(context, { buildingId, closureId }), ...changes };
    return saveClosure(context, caller, closure, cancelBookings);
  },

  cancelClosureBookings: (context, _caller, key) => ({
    cancelledCount: cancelAffectedBookings(context, getClosure(context, key)),
  }),

  endClosure: (context, { buildingId }, key) => {
    const closure = getClosure(context, key);
    const end = getEarliestStart(context.clock.now());
    if (closure.start >= end) getClosures(context).delete(closure.id);
    else if (closure.end > end) closure.end = end;
    context.publishEvent({ buildingId }, 'closures:changed', { buildingId });
    return {};
  },
};
