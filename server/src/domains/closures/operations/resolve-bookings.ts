import { hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction } from '../../../context';
import type { MembershipKey } from '../../members/queries';
import { listAffectedBookings } from '../queries/affected-bookings';
import type { ClosureRow } from '../tables';
import { cancelAffectedBookings, notifyOfKeptBookings } from './affected-bookings';
import { checkHoldIsUsable } from './check-closure';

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
