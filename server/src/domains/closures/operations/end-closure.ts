import { getEarliestStart } from '@lintel/core/rules/booking-rules';
import { and, eq, gt, gte, type SQL } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetMembers } from '../../../socket/audience';
import type { MembershipKey } from '../../members/queries';
import { getClosureRow } from '../queries/closures';
import { closures } from '../tables';
import { notifyHeldForMember, recordClosureActivity } from './closure-events';

/** Ends the closures where the running quarter-hour starts, so that it can be booked. */
async function endMatchingClosures(
  { db, clock, publishEvent }: BuildingTransaction,
  buildingId: string,
  condition: SQL,
): Promise<void> {
  const end = getEarliestStart(clock.now());
  const isUnfinished = and(eq(closures.buildingId, buildingId), gt(closures.end, end), condition);
  const deletion = await db.delete(closures).where(and(isUnfinished, gte(closures.start, end)));
  const update = await db.update(closures).set({ end }).where(isUnfinished);
  if (deletion.rowCount || update.rowCount) {
    publishEvent(targetMembers(buildingId), 'closures:changed', { buildingId });
  }
}

export async function endClosure(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  closureId: string,
): Promise<void> {
  const { buildingId } = manager;
  const closure = await getClosureRow(transaction.db, buildingId, closureId);
  const now = transaction.clock.now();
  if (closure.end <= now) return;
  await endMatchingClosures(transaction, buildingId, eq(closures.id, closureId));
  await notifyHeldForMember(transaction, 'hold_ended', closure, manager.userId);
  await recordClosureActivity(
    transaction,
    manager,
    closure.start > now ? 'removed' : 'ended',
    closure,
  );
}

export function endMemberHolds(
  transaction: BuildingTransaction,
  { buildingId, userId }: MembershipKey,
): Promise<void> {
  return endMatchingClosures(transaction, buildingId, eq(closures.heldForUserId, userId));
}
