import type { BuildingTransaction, ServerContext, Transaction } from '../../../context';
import { buildLockStatement, type LockMode } from '../../../db/advisory-lock';
import { runTransaction } from '../../../db/transaction';
import { listBuildingsWithDueEntries } from '../queries/waitlist';
import { serveWaitlist } from './waitlist';

/**
 * Wraps every change to the bookings, members or resources of one or more buildings. Constraints
 * alone keep the data valid but can deadlock; with the lock, competing changes run in turn.
 * An exclusive transaction ends by serving the waitlist, so a space that it frees is granted before
 * anyone else can see it. Only the creation of one room or office booking may be "shared".
 */
export function runBuildingTransaction<Result>(
  context: ServerContext,
  buildingIds: string | string[],
  operation: (transaction: BuildingTransaction) => Promise<Result>,
  lockMode: LockMode = 'exclusive',
): Promise<Result> {
  // A fixed order prevents deadlocks between transactions that span buildings.
  const sortedIds = [buildingIds].flat().toSorted();
  const lockStatements = sortedIds.map((id) => buildLockStatement(`building/${id}`, lockMode));

  async function runWhileLocked(transaction: Transaction): Promise<Result> {
    const lockedTransaction: BuildingTransaction = { holdsBuildingLock: true, ...transaction };
    const result = await operation(lockedTransaction);
    if (lockMode === 'exclusive') {
      for (const buildingId of sortedIds) await serveWaitlist(lockedTransaction, buildingId);
    }
    return result;
  }
  return runTransaction(context, runWhileLocked, lockStatements);
}

/**
 * An exclusive transaction for an operation that can take a parking space. It also serves the
 * waitlist first, because the passing of time alone can make a space fit an entry that has started.
 */
export function runReservationTransaction<Result>(
  context: ServerContext,
  buildingId: string,
  operation: (transaction: BuildingTransaction) => Promise<Result>,
): Promise<Result> {
  return runBuildingTransaction(context, buildingId, async (transaction) => {
    await serveWaitlist(transaction, buildingId);
    return operation(transaction);
  });
}

export async function serveDueWaitlists(context: ServerContext): Promise<void> {
  for (const buildingId of await listBuildingsWithDueEntries(context.db, context.clock.now())) {
    // The transaction itself serves the waitlist.
    await runBuildingTransaction(context, buildingId, () => Promise.resolve());
  }
}
