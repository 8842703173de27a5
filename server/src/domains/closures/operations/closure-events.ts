import type { ActivityFacts } from '@lintel/core/contract/activity';
import { formatIsoRange, isSameRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction } from '../../../context';
import { recordActivity } from '../../activity/operations';
import type { MembershipKey } from '../../members/queries';
import { sendNotification } from '../../notifications/operations/send-notification';
import { getResource } from '../../resources/queries';
import type { ClosureRow } from '../tables';

/** The member's inbox holds one entry per hold, so each notification replaces the last. */
export async function notifyHeldForMember(
  transaction: BuildingTransaction,
  kind: 'resource_held' | 'hold_changed' | 'hold_ended',
  { notificationId, buildingId, resourceId, heldForUserId, start }: ClosureRow,
  actorId: string,
): Promise<void> {
  if (!heldForUserId || !resourceId) return;
  const { name } = await getResource(transaction.db, buildingId, resourceId);
  const facts = { resourceName: name, start: start.toISOString() };
  await sendNotification(transaction, {
    id: notificationId,
    kind,
    facts,
    buildingId,
    actorId,
    to: [heldForUserId],
  });
}

/** A closure for a member or a visitor is recorded as a hold. */
export function recordClosureActivity(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  change: 'created' | 'updated' | 'ended' | 'removed',
  closure: ClosureRow,
  previousRange: TimeRange = closure,
): Promise<void> {
  const { resourceId, floor, reason, heldForUserId: memberId } = closure;
  const facts: ActivityFacts = { floor: floor ?? undefined, range: formatIsoRange(closure) };
  if (!isSameRange(closure, previousRange)) facts.previousRange = formatIsoRange(previousRange);
  if (reason === 'visitor' && !memberId) facts.isForVisitor = true;
  const kind = memberId || facts.isForVisitor ? 'hold' : 'closure';
  return recordActivity(transaction, manager, [
    { action: `${kind}_${change}`, memberId, resourceId, facts },
  ]);
}
