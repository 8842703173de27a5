import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction } from '../../../context';
import { recordActivity } from '../../activity/operations';
import type { MembershipKey } from '../../members/queries';
import { sendNotification } from '../../notifications/operations/send-notification';
import { getResource } from '../../resources/queries';
import type { ClosureRow } from '../tables';

/** The member's inbox holds one entry per hold, so `hold_ended` replaces `resource_held`. */
export async function notifyHeldForMember(
  transaction: BuildingTransaction,
  kind: 'resource_held' | 'hold_ended',
  { id, buildingId, resourceId, heldForUserId, start }: ClosureRow,
  actorId: string,
): Promise<void> {
  if (!heldForUserId || !resourceId) return;
  const { name } = await getResource(transaction.db, buildingId, resourceId);
  const facts = { resourceName: name, start: start.toISOString() };
  await sendNotification(transaction, {
    id,
    kind,
    facts,
    buildingId,
    actorId,
    to: [heldForUserId],
  });
}

export function recordClosureActivity(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  action: 'closure_created' | 'closure_ended',
  closure: ClosureRow,
): Promise<void> {
  const facts = { floor: closure.floor ?? undefined, range: formatIsoRange(closure) };
  return recordActivity(transaction, manager, [{ action, resourceId: closure.resourceId, facts }]);
}
