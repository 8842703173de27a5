import { randomUUID } from 'node:crypto';
import type { DeletionOptions } from '@lintel/core/contract/deletion';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { getErasureTime } from '@lintel/core/rules/deletion-rules';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction, Database, ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { accessTokens, users } from '../../domains/accounts/tables';
import { eraseDueAccountsJob, recordRequestJob } from '../../domains/deletion/job-types';
import { recordRequest } from '../../domains/deletion/operations/ledger';
import { sendConfirmationJob } from '../../domains/deletion/operations/send-mail';
import {
  findSuccessor,
  listBuildingsWithoutOtherManager,
} from '../../domains/deletion/queries/buildings';
import { findDeletionRequest } from '../../domains/deletion/queries/requests';
import {
  deletionRequests,
  deletionRetryTokens,
  type DeletionRequestRow,
} from '../../domains/deletion/tables';
import type { DataSubject } from '../../personal-data/declaration';
import { personalDataMap } from '../../personal-data/registry';
import { enqueueJob } from '../../queue/job';
import { changeMembership } from '../change-membership';
import { revokeAllAccess } from '../revoke-access';
import { saveUserChanges } from '../update-profile';
import { publishPersonalDataChange, runSubjectTransaction } from './subject-transaction';

/** Promotes a member in each building that the request would leave without a manager. */
export async function promoteSuccessors(
  transaction: BuildingTransaction,
  { userId, successors }: DeletionRequestRow,
): Promise<void> {
  const { db } = transaction;
  for (const { buildingId } of await listBuildingsWithoutOtherManager(db, userId)) {
    const preferred = successors.find((choice) => choice.buildingId === buildingId);
    const successor = await findSuccessor(db, { buildingId, userId }, preferred?.userId);
    if (!successor) continue;
    await changeMembership(
      transaction,
      { buildingId, userId: successor.userId },
      { role: 'manager' },
    );
  }
}

/** Stores `request` in place of any earlier one, and applies its immediate effects. */
export async function applyDeletionRequest(
  transaction: BuildingTransaction,
  subject: DataSubject,
  request: DeletionRequestRow,
): Promise<void> {
  const { userId } = subject;
  await transaction.db.delete(deletionRequests).where(eq(deletionRequests.userId, userId));
  await transaction.db.insert(deletionRequests).values(request);
  await saveUserChanges(transaction, userId, { deletionRequestedAt: request.requestedAt });
  await revokeAllAccess(transaction, userId);
  await promoteSuccessors(transaction, request);
  for (const { onRequest } of personalDataMap) await onRequest?.(transaction, subject);
  await publishPersonalDataChange(transaction, subject);
}

/**
 * Copies the user's request to the ledger. This follows the request's commit, because an entry for
 * a request that was rolled back would erase an account at the next start.
 */
export function recordCommittedRequest(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    await db.select().from(users).where(eq(users.id, userId)).for('no key update');
    const request = await findDeletionRequest(db, userId);
    if (request) await recordRequest(context, request);
  });
}

/** Commits the request that `operation` returns, and records it before the caller is answered. */
async function commitRequest(
  context: ServerContext,
  userId: string,
  operation: (
    transaction: BuildingTransaction,
    subject: DataSubject,
  ) => Promise<DeletionRequestRow>,
): Promise<DeletionRequestRow> {
  const request = await runSubjectTransaction(context, userId, async (transaction, subject) => {
    // The job covers a crash or a write error after the commit.
    await enqueueJob(transaction, recordRequestJob, { userId });
    return operation(transaction, subject);
  });
  await recordCommittedRequest(context, userId).catch((error: unknown) =>
    context.logger.error({ error, requestId: request.id }, 'Ledger write failed'),
  );
  return request;
}

/** Throws if the session has ended: a revoked token may repeat a call, but change nothing. */
async function requireTokenHashes(
  db: Database,
  sessionId: string,
): Promise<{ tokenHash: string; sessionId: string }[]> {
  const tokens = await db
    .select({ tokenHash: accessTokens.tokenHash, sessionId: accessTokens.sessionId })
    .from(accessTokens)
    .where(eq(accessTokens.sessionId, sessionId));
  if (tokens.length === 0) throw new ApiError('signed_out', `Session ${sessionId} has ended`);
  return tokens;
}

async function saveRetryTokens(
  db: Database,
  requestId: string,
  tokens: { tokenHash: string; sessionId: string }[],
): Promise<void> {
  if (tokens.length === 0) return;
  await db.insert(deletionRetryTokens).values(tokens.map((token) => ({ ...token, requestId })));
}

/** Returns a pending request unchanged. `sessionId` is absent when an operator files the request. */
export function requestDeletion(
  context: ServerContext,
  { userId, sessionId }: { userId: string; sessionId?: string },
  options: DeletionOptions,
): Promise<DeletionRequestRow> {
  return commitRequest(context, userId, async (transaction, subject) => {
    const { db, clock } = transaction;
    const pendingRequest = await findDeletionRequest(db, userId);
    if (pendingRequest) return pendingRequest;

    const tokens = sessionId ? await requireTokenHashes(db, sessionId) : [];
    const requestedAt = clock.now();
    const eraseAt = getErasureTime(requestedAt);
    const request = { id: randomUUID(), userId, requestedAt, eraseAt, ...options };
    await applyDeletionRequest(transaction, subject, request);
    await saveRetryTokens(db, request.id, tokens);
    await enqueueJob(transaction, sendConfirmationJob, { requestId: request.id });
    return request;
  });
}

export function expediteErasure(
  context: ServerContext,
  { userId, sessionId }: UserCaller,
): Promise<DeletionRequestRow> {
  return commitRequest(context, userId, async (transaction) => {
    const { db, clock } = transaction;
    const eraseAt = clock.now();
    const request = await findDeletionRequest(db, userId);
    if (!request) throw new ApiError('not_found', 'The account has no pending deletion request');
    if (request.eraseAt <= eraseAt) return request;

    await saveRetryTokens(db, request.id, await requireTokenHashes(db, sessionId));
    await db.update(deletionRequests).set({ eraseAt }).where(eq(deletionRequests.id, request.id));
    await revokeAllAccess(transaction, userId);
    await enqueueJob(transaction, eraseDueAccountsJob, {});
    return { ...request, eraseAt };
  });
}
