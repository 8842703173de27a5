import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { getEarliestStart } from '@lintel/core/rules/booking-rules';
import { isSameRange } from '@lintel/core/rules/time-ranges';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetMembers } from '../../../socket/audience';
import { getClosure, getClosureRow } from '../queries/closures';
import { closures, type ClosureRow } from '../tables';
import { resolveAffectedBookings } from './affected-bookings';
import { checkClosure } from './check-closure';
import { notifyHeldForMember, recordClosureActivity } from './closure-events';

/** Elapsed time that a later start cuts off stays as an ended closure, which usage subtracts. */
async function keepElapsedPeriod(
  { db, clock }: BuildingTransaction,
  previous: ClosureRow,
  nextStart: Date,
): Promise<void> {
  const end = min([nextStart, getEarliestStart(clock.now())]);
  if (end <= previous.start) return;
  await db.insert(closures).values({ ...previous, id: randomUUID(), end });
}

/** Needs the exclusive lock, like `createClosure`. Idempotent: a repeat notifies nobody. */
export async function updateClosure(
  transaction: BuildingTransaction,
  manager: MemberCaller,
  { buildingId, closureId, cancelBookings, ...changes }: ParsedInput<'updateClosure'>,
): Promise<HandlerResult<'updateClosure'>> {
  const { db, clock, publishEvent } = transaction;
  const previous = await getClosureRow(db, buildingId, closureId);
  if (previous.end <= clock.now()) {
    throw new ApiError('closure_ended', `Closure ${closureId} has ended`);
  }
  const row = { ...previous, ...changes };
  await checkClosure(transaction, row);
  await db.update(closures).set(changes).where(eq(closures.id, closureId));
  await keepElapsedPeriod(transaction, previous, row.start);

  const counts = await resolveAffectedBookings(transaction, manager, row, {
    cancelBookings,
    previousRange: previous,
  });
  if (!isSameRange(row, previous)) {
    await notifyHeldForMember(transaction, 'hold_changed', row, manager.userId);
  }
  if (!isDeepStrictEqual(row, previous)) {
    await recordClosureActivity(transaction, manager, 'updated', row, previous);
    publishEvent(targetMembers(buildingId), 'closures:changed', { buildingId });
  }

  return { ...(await getClosure(db, manager, closureId)), ...counts };
}
