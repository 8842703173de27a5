import type { HandlerResult } from '@lintel/core/contract/api';
import { MAX_PREVIEWED_BOOKINGS, type AffectedBooking } from '@lintel/core/contract/closures';
import { ApiError } from '@lintel/core/contract/errors';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { CLOSURE_REASON_TEXTS } from '@lintel/core/rules/closures';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, Database, ServerContext } from '../../../context';
import { cancelBookingsAsManager } from '../../bookings/operations/cancel-as-manager';
import type { MembershipKey } from '../../members/queries';
import {
  sendNotificationBatch,
  type BatchItem,
} from '../../notifications/operations/send-notification-batch';
import {
  listAffectedBookings,
  listCoveredResourceIds,
  type ClosureTarget,
} from '../queries/affected-bookings';
import type { ClosureRow } from '../tables';

/** A whole building can be closed before it has any resource. */
export async function checkScopeExists(db: Database, target: ClosureTarget): Promise<void> {
  const { buildingId, resourceId, floor } = target;
  if (resourceId === null && floor === null) return;
  if ((await listCoveredResourceIds(db, target)).length > 0) return;
  const scope = resourceId ? `resource ${resourceId}` : `floor ${JSON.stringify(floor)}`;
  throw new ApiError('not_found', `Building ${buildingId} has no ${scope}`);
}

export async function previewClosure(
  { db, clock }: ServerContext,
  target: ClosureTarget,
): Promise<HandlerResult<'previewClosure'>> {
  await checkScopeExists(db, target);
  const now = clock.now();
  const affectedBookings = await listAffectedBookings(db, target, now);
  const upcomingBookings = affectedBookings.filter((booking) => !hasStarted(booking, now));
  const startedBookings = affectedBookings.filter((booking) => hasStarted(booking, now));
  return {
    bookings: [...upcomingBookings, ...startedBookings].slice(0, MAX_PREVIEWED_BOOKINGS),
    upcomingCount: upcomingBookings.length,
    startedCount: startedBookings.length,
  };
}

/** Returns the number of cancelled bookings. Those that have started stay. */
export async function cancelAffectedBookings(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  closure: ClosureRow,
): Promise<number> {
  const { db, clock } = transaction;
  const bookingIds = (await listAffectedBookings(db, closure, clock.now())).map(({ id }) => id);
  // The note of a hold is erased with its member, so it is not copied to other members' rows.
  const note = closure.heldForUserId ? '' : closure.note;
  const reason = [CLOSURE_REASON_TEXTS[closure.reason], note].filter(Boolean).join('. ');
  return cancelBookingsAsManager(transaction, manager, bookingIds, reason);
}

/** Notifies each owner once, about the earliest of their `keptBookings`. */
export async function notifyOfKeptBookings(
  transaction: BuildingTransaction,
  { buildingId, userId: actorId }: MembershipKey,
  closure: ClosureRow,
  keptBookings: AffectedBooking[],
): Promise<void> {
  const reasonText = CLOSURE_REASON_TEXTS[closure.reason];
  const itemByUserId = new Map<string | null, BatchItem<'booked_resource_closed'>>();
  for (const booking of keptBookings) {
    const { id: bookingId, userId, resourceName } = booking;
    const facts = { bookingId, resourceName, reasonText, ...formatIsoRange(booking) };
    if (!itemByUserId.has(userId)) itemByUserId.set(userId, { userId, facts });
  }
  await sendNotificationBatch(transaction, {
    kind: 'booked_resource_closed',
    items: [...itemByUserId.values()],
    buildingId,
    actorId,
  });
}
