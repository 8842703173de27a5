import type { DeletionRequestRecord } from '@lintel/core/contract/deletion';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { addHours } from 'date-fns/addHours';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import type { Database } from '../../../context';
import { hashToken } from '../../../crypto';
import { users } from '../../accounts/tables';
import { deletionRequests, deletionRetryTokens, type DeletionRequestRow } from '../tables';

const OVERDUE_AFTER_HOURS = 1;

export function serializeDeletionRequest(request: DeletionRequestRow): DeletionRequestRecord {
  return { deletionRequestedAt: request.requestedAt, eraseAt: request.eraseAt };
}

export function isOverdue({ eraseAt }: DeletionRequestRow, now: Date): boolean {
  return now > addHours(eraseAt, OVERDUE_AFTER_HOURS);
}

export async function findDeletionRequest(
  db: Database,
  userId: string,
): Promise<DeletionRequestRow | undefined> {
  const [row] = await db.select().from(deletionRequests).where(eq(deletionRequests.userId, userId));
  return row;
}

export function listDueRequests(db: Database, now: Date): Promise<DeletionRequestRow[]> {
  return db
    .select()
    .from(deletionRequests)
    .where(lte(deletionRequests.eraseAt, now))
    .orderBy(deletionRequests.eraseAt);
}

export function listDeletionRequests(
  db: Database,
): Promise<(DeletionRequestRow & { email: string })[]> {
  return db
    .select({ ...getTableColumns(deletionRequests), email: users.email })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .orderBy(deletionRequests.eraseAt);
}

/** Returns the caller whose pending deletion request revoked `accessToken`. */
export async function findRetryCaller(
  db: Database,
  accessToken: string,
): Promise<UserCaller | undefined> {
  const [row] = await db
    .select({ userId: deletionRequests.userId, sessionId: deletionRetryTokens.sessionId })
    .from(deletionRetryTokens)
    .innerJoin(deletionRequests, eq(deletionRequests.id, deletionRetryTokens.requestId))
    .where(eq(deletionRetryTokens.tokenHash, hashToken(accessToken)));
  return row;
}
