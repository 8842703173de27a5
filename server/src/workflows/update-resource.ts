import { isDeepStrictEqual } from 'node:util';
import type { ActivityAction } from '@lintel/core/contract/activity';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import type { BuildingTransaction } from '../context';
import { recordActivity } from '../domains/activity/operations';
import { notifyOfDeactivation } from '../domains/bookings/operations/booking-notifications';
import { hasConfirmedBookings } from '../domains/bookings/queries/reservation';
import type { MembershipKey } from '../domains/members/queries';
import { saveResource } from '../domains/resources/operations';
import { getResource } from '../domains/resources/queries';

function listActions(current: Resource, next: Resource): ActivityAction[] {
  const actions: ActivityAction[] = [];
  if (!isDeepStrictEqual({ ...current, active: next.active }, next)) {
    actions.push('resource_updated');
  }
  if (current.active !== next.active) {
    actions.push(next.active ? 'resource_reactivated' : 'resource_deactivated');
  }
  return actions;
}

export async function updateResource(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  { buildingId, resourceId, ...changes }: ParsedInput<'updateResource'>,
): Promise<Resource> {
  const current = await getResource(transaction.db, buildingId, resourceId);
  const next = { ...current, ...changes };
  // Bookings were checked against the rules of the old type, such as the parking limit.
  if (next.type !== current.type && (await hasConfirmedBookings(transaction.db, resourceId))) {
    throw new ApiError(
      'resource_has_bookings',
      `type cannot change, because resource ${resourceId} has bookings`,
    );
  }
  if (current.active && !next.active) {
    await notifyOfDeactivation(transaction, [resourceId]);
  }
  const activities = listActions(current, next).map((action) => ({ action, resourceId }));
  await recordActivity(transaction, manager, activities);
  return saveResource(transaction, next);
}
