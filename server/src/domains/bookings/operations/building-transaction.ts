import type { BuildingTransaction, ServerContext } from '../../../context';
import { acquireLock, type LockMode } from '../../../db/advisory-lock';
import { runTransaction } from '../../../db/transaction';

/**
 * Wraps every change to the bookings, members or resources of one or more buildings. Constraints
 * alone keep the data valid but can deadlock; with the lock, competing changes run in turn.
 * Only the creation of a single room or office booking may use `lockMode` "shared".
 */
export function runBuildingTransaction<Result>(
  context: ServerContext,
  buildingIds: string | string[],
  operation: (transaction: BuildingTransaction) => Promise<Result>,
  lockMode: LockMode = 'exclusive',
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    // A fixed order prevents deadlocks between transactions that span buildings.
    for (const buildingId of [buildingIds].flat().toSorted()) {
      await acquireLock(transaction, `building:${buildingId}`, lockMode);
    }
    return operation({ ...transaction, holdsBuildingLock: true });
  });
}
