import type { HandlerResult } from '@lintel/core/contract/api';
import { MAX_PREVIEWED_BOOKINGS, type AffectedBooking } from '@lintel/core/contract/closures';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { CLOSURE_REASON_TEXTS } from '@lintel/core/rules/closures';
import { formatIsoRange, hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, ServerContext } from '../../../context';
import { cancelBookingsAsManager } from '../../bookings/operations/cancel-as-manager';
import type { MembershipKey } from '../../members/queries';
import {
  sendNotificationBatch,
  type BatchItem,
} from '../../notifications/operations/send-notification-batch';
import { listAffectedBookings, type ClosureTarget } from '../queries/affected-bookings';
import type { ClosureRow } from '../tables';
import { checkHoldIsUsable, checkScopeExists } from './check-closure';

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
async function notifyOfKeptBookings(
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

interface ResolveOptions {
  cancelBookings: boolean;
  /** The closure's period before an edit. The owners of bookings in it were already notified. */
  previousRange?: TimeRange;
}

/** Cancels or keeps the bookings that a new or edited closure affects, and notifies their owners. */
export async function resolveAffectedBookings(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  closure: ClosureRow,
  { cancelBookings, previousRange }: ResolveOptions,
): Promise<{ cancelledCount: number; keptCount: number }> {
  const cancelledCount = cancelBookings
    ? await cancelAffectedBookings(transaction, manager, closure)
    : 0;
  const keptBookings = await listAffectedBookings(transaction.db, closure, transaction.clock.now());
  await checkHoldIsUsable(transaction, closure, keptBookings);
  const newlyAffectedBookings = keptBookings.filter(
    (booking) => !previousRange || !hasOverlap(booking, previousRange),
  );
  await notifyOfKeptBookings(transaction, manager, closure, newlyAffectedBookings);
  return { cancelledCount, keptCount: keptBookings.length };
}
