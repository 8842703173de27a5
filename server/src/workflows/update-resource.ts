import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import type { BuildingTransaction } from '../context';
import { notifyOfDeactivation } from '../domains/bookings/operations/booking-notifications';
import { hasConfirmedBookings } from '../domains/bookings/queries/bookings';
import { saveResource } from '../domains/resources/operations';
import { getResource } from '../domains/resources/queries';

export async function updateResource(
  transaction: BuildingTransaction,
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
  if (current.active && !next.active)
    await notifyOfDeactivation(transaction, buildingId, [resourceId]);
  return saveResource(transaction, next);
}
