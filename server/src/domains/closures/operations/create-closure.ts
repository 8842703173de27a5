import { randomUUID } from 'node:crypto';
import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { BuildingTransaction } from '../../../context';
import { insertIdempotently } from '../../../db/idempotent-insert';
import { targetMembers } from '../../../socket/audience';
import { listAffectedBookings } from '../queries/affected-bookings';
import { getClosure } from '../queries/closures';
import { closures } from '../tables';
import { resolveAffectedBookings } from './affected-bookings';
import { checkClosure } from './check-closure';
import { notifyHeldForMember, recordClosureActivity } from './closure-events';

/** Needs the exclusive lock, so that a concurrent booking is either affected or rejected. */
export async function createClosure(
  transaction: BuildingTransaction,
  manager: MemberCaller,
  { id = randomUUID(), cancelBookings, ...fields }: ParsedInput<'createClosure'>,
): Promise<HandlerResult<'createClosure'>> {
  const { db, clock, publishEvent } = transaction;
  const { buildingId } = manager;
  await checkClosure(transaction, fields);
  const { row, isRetry } = await insertIdempotently(db, closures, { id, ...fields }, [
    'buildingId',
  ]);
  const closure = await getClosure(db, manager, id);
  if (isRetry) {
    const keptBookings = await listAffectedBookings(db, row, clock.now());
    return { ...closure, cancelledCount: 0, keptCount: keptBookings.length };
  }

  const counts = await resolveAffectedBookings(transaction, manager, row, { cancelBookings });
  await notifyHeldForMember(transaction, 'resource_held', row, manager.userId);
  await recordClosureActivity(transaction, manager, 'created', row);
  publishEvent(targetMembers(buildingId), 'closures:changed', { buildingId });
  return { ...closure, ...counts };
}
