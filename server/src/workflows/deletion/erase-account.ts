import { existsSync } from 'node:fs';
import { hasErrorCode } from '@lintel/core/contract/errors';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction, ServerContext } from '../../context';
import { users } from '../../domains/accounts/tables';
import {
  appendToLedger,
  readLedger,
  recordRequest,
} from '../../domains/deletion/operations/ledger';
import { enqueueReceipt } from '../../domains/deletion/operations/send-mail';
import {
  getMailTimeZone,
  listBuildingIdsWithoutOtherMember,
} from '../../domains/deletion/queries/buildings';
import {
  findDeletionRequest,
  isOverdue,
  listDueRequests,
} from '../../domains/deletion/queries/requests';
import type { DeletionRequestRow } from '../../domains/deletion/tables';
import type { DataSubject, ErasureSubject } from '../../personal-data/declaration';
import {
  countPersonalData,
  erasePersonalRows,
  listPersonalFiles,
} from '../../personal-data/personal-rows';
import { personalDataMap } from '../../personal-data/registry';
import { deleteBuilding } from '../delete-building';
import { revokeAllAccess } from '../revoke-access';
import { promoteSuccessors } from './request-deletion';
import { publishPersonalDataChange, runSubjectTransaction } from './subject-transaction';

/** Files go first: their rows, which a failure restores, are the only record of them. */
async function erasePersonalData(
  transaction: BuildingTransaction,
  subject: ErasureSubject,
): Promise<void> {
  const files = await listPersonalFiles(transaction, subject);
  for (const { onErasure } of personalDataMap) await onErasure?.(transaction, subject);
  const remainingFile = files.find(({ path }) => existsSync(path));
  if (remainingFile) throw new Error(`Erasure left the file ${remainingFile.path}`);

  for (const buildingId of subject.erasedBuildingIds) await deleteBuilding(transaction, buildingId);
  await erasePersonalRows(transaction.db, subject);
}

/** Returns the request that it fulfilled, if any. */
async function eraseAccountIfDue(
  transaction: BuildingTransaction,
  subject: DataSubject,
): Promise<DeletionRequestRow | undefined> {
  const { db, clock } = transaction;
  const { userId, email } = subject;
  // Read under the locks: the request can have been cancelled since it was listed.
  const request = await findDeletionRequest(db, userId);
  if (!request || request.eraseAt > clock.now()) return undefined;
  await recordRequest(transaction, request);
  // FOR UPDATE blocks the insertion of rows that refer to the user, which erasure would miss.
  await db.select().from(users).where(eq(users.id, userId)).for('update');

  const { eraseMessages } = request;
  const erasedBuildingIds = await listBuildingIdsWithoutOtherMember(db, userId);
  const receipt = {
    email,
    eraseMessages,
    erasedAt: clock.now(),
    erasedBuildingCount: erasedBuildingIds.length,
    timezone: await getMailTimeZone(db, userId),
    counts: await countPersonalData(transaction, subject, erasedBuildingIds),
  };

  await revokeAllAccess(transaction, userId);
  await promoteSuccessors(transaction, request);
  await erasePersonalData(transaction, { ...subject, eraseMessages, erasedBuildingIds });
  await publishPersonalDataChange(transaction, subject);

  // A person whom a restored backup brought back has had their receipt.
  const entries = await readLedger(transaction, userId);
  if (entries.at(-1)?.event !== 'erased') await enqueueReceipt(transaction, receipt);
  return request;
}

/** One transaction per person: a failure undoes no other erasure, and the next run repeats it. */
export async function eraseDueAccounts(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  for (const dueRequest of await listDueRequests(db, clock.now())) {
    const { id: requestId, userId, eraseAt } = dueRequest;
    try {
      const request = await runSubjectTransaction(context, userId, eraseAccountIfDue);
      if (!request) continue;
      logger.info({ requestId }, 'Account erased');
      await appendToLedger(context, 'erased', request);
    } catch (error) {
      const wasErasedByAnotherProcess = hasErrorCode(error, 'signed_out');
      if (wasErasedByAnotherProcess) continue;
      const message = isOverdue(dueRequest, clock.now()) ? 'Erasure is overdue' : 'Erasure failed';
      logger.error({ error, requestId, eraseAt }, message);
    }
  }
}
