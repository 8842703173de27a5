import type { BuildingTransaction, ServerContext } from '../../../context';
import { buildLockStatement, type LockMode } from '../../../db/advisory-lock';
import { runTransaction } from '../../../db/transaction';
import type { MembershipKey } from '../../members/queries';
import { listBuildingsWithDueEntries } from '../queries/waitlist';
import { serveDueEntries, serveWaitlist } from './waitlist';

type Operation<Result> = (transaction: BuildingTransaction) => Promise<Result>;

/**
 * Takes the lock under which the bookings, members and resources of a building change. Constraints
 * alone keep the data valid but can deadlock; with the lock, competing changes run in turn.
 * An `operation` that frees or takes a parking space must serve the waitlist itself.
 * Only the creation of one room or office booking may be "shared".
 */
export function runLockedTransaction<Result>(
  context: ServerContext,
  buildingIds: string | string[],
  operation: Operation<Result>,
  lockMode: LockMode = 'exclusive',
): Promise<Result> {
  // A fixed order prevents deadlocks between transactions that span buildings.
  const sortedIds = typeof buildingIds === 'string' ? [buildingIds] : buildingIds.toSorted();
  const lockStatements = sortedIds.map((id) => buildLockStatement(`building/${id}`, lockMode));
  return runTransaction(
    context,
    (transaction) => operation({ holdsBuildingLock: true, ...transaction }),
    lockStatements,
  );
}

/**
 * For a change that can free a parking space. It ends by serving the waitlist, so that the space is
 * granted before anyone else can see it.
 */
export function runBuildingTransaction<Result>(
  context: ServerContext,
  buildingIds: string | string[],
  operation: Operation<Result>,
): Promise<Result> {
  return runLockedTransaction(context, buildingIds, async (transaction) => {
    const result = await operation(transaction);
    for (const buildingId of [buildingIds].flat()) await serveWaitlist(transaction, buildingId);
    return result;
  });
}

/** For a change that only adds bookings of `owner`, which can supersede their waitlist entries. */
export function runReservationTransaction<Result>(
  context: ServerContext,
  owner: MembershipKey,
  operation: Operation<Result>,
): Promise<Result> {
  const { buildingId, userId } = owner;
  return runLockedTransaction(context, buildingId, async (transaction) => {
    await serveDueEntries(transaction, buildingId);
    const result = await operation(transaction);
    await serveWaitlist(transaction, buildingId, { userId });
    return result;
  });
}

export async function serveDueWaitlists(context: ServerContext): Promise<void> {
  for (const buildingId of await listBuildingsWithDueEntries(context.db, context.clock.now())) {
    // The transaction itself serves the waitlist.
    await runBuildingTransaction(context, buildingId, () => Promise.resolve());
  }
}
