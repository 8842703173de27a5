import { ApiError } from '@lintel/core/contract/errors';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction, ServerContext } from '../../context';
import { appendToLedger } from '../../domains/deletion/operations/ledger';
import { listBuildingsWithoutOtherManager } from '../../domains/deletion/queries/buildings';
import { findDeletionRequest } from '../../domains/deletion/queries/requests';
import { deletionRequests } from '../../domains/deletion/tables';
import type { DataSubject } from '../../personal-data/declaration';
import { personalDataMap } from '../../personal-data/registry';
import { changeMembership } from '../change-membership';
import { saveUserChanges } from '../update-profile';
import { publishPersonalDataChange, runSubjectTransaction } from './subject-transaction';

/** Shows the person again. Cancelled bookings stay cancelled, and successors stay managers. */
export async function restoreAccount(
  transaction: BuildingTransaction,
  subject: DataSubject,
): Promise<void> {
  const { db } = transaction;
  const { userId } = subject;
  await db.delete(deletionRequests).where(eq(deletionRequests.userId, userId));
  await saveUserChanges(transaction, userId, { deletionRequestedAt: null });
  // A last manager who left meanwhile could not name this person as their successor.
  for (const { buildingId } of await listBuildingsWithoutOtherManager(db, userId)) {
    await changeMembership(transaction, { buildingId, userId }, { role: 'manager' });
  }
  for (const { onCancellation } of personalDataMap) await onCancellation?.(transaction, subject);
  await publishPersonalDataChange(transaction, subject);
}

export function cancelDeletionRequest(context: ServerContext, userId: string): Promise<void> {
  return runSubjectTransaction(context, userId, async (transaction, subject) => {
    const request = await findDeletionRequest(transaction.db, userId);
    if (!request) return;
    if (request.eraseAt <= transaction.clock.now()) {
      throw new ApiError('erasure_started', `Erasure was due at ${request.eraseAt.toISOString()}`);
    }
    await restoreAccount(transaction, subject);
    // Before the commit: otherwise a crash would leave the request as the ledger's last entry.
    await appendToLedger(transaction, 'cancelled', request);
  });
}
