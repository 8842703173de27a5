import { hasErrorCode } from '@lintel/core/contract/errors';
import { min } from 'date-fns/min';
import { sql } from 'drizzle-orm';
import type { BuildingTransaction, ServerContext } from '../../context';
import { users } from '../../domains/accounts/tables';
import { listLedgerUserIds, readLedger } from '../../domains/deletion/operations/ledger';
import { findDeletionRequest } from '../../domains/deletion/queries/requests';
import type { DataSubject } from '../../personal-data/declaration';
import { restoreAccount } from './cancel-request';
import { eraseDueAccounts } from './erase-account';
import { applyDeletionRequest } from './request-deletion';
import { runSubjectTransaction } from './subject-transaction';

async function applyLastEntry(
  transaction: BuildingTransaction,
  subject: DataSubject,
): Promise<void> {
  const entries = await readLedger(transaction, subject.userId);
  const lastEntry = entries.at(-1);
  if (!lastEntry) return;
  const { event, request } = lastEntry;

  if (event === 'erased') {
    const eraseAt = min([request.eraseAt, transaction.clock.now()]);
    return applyDeletionRequest(transaction, subject, { ...request, eraseAt });
  }

  // A request that the ledger lacks is newer than all its entries; a queued job will record it.
  const stored = await findDeletionRequest(transaction.db, subject.userId);
  if (stored && !entries.some((entry) => entry.request.id === stored.id)) return;

  const isApplied = stored?.id === request.id && stored.eraseAt <= request.eraseAt;
  if (event === 'requested' && !isApplied) {
    await applyDeletionRequest(transaction, subject, request);
  }
  if (event === 'cancelled' && stored) await restoreAccount(transaction, subject);
}

/** Brings a database that was restored from a backup up to date with the ledger. */
export async function replayLedger(context: ServerContext): Promise<void> {
  const storedUsers = await context.db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(await listLedgerUserIds(context))})`);
  for (const { id } of storedUsers) {
    await runSubjectTransaction(context, id, applyLastEntry).catch((error: unknown) => {
      const wasErasedByAnotherProcess = hasErrorCode(error, 'signed_out');
      if (!wasErasedByAnotherProcess) throw error;
    });
  }
  await eraseDueAccounts(context);
}
