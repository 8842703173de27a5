import type { Device, SessionRecord } from '@lintel/core/contract/account-security';
import type { UserCaller } from '@lintel/core/contract/handlers';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
} from '../../../db/pagination';
import { sessions } from '../tables';
import { endSessions, SESSION_IDLE_TIMEOUT_SECONDS } from './sessions';

export async function listSessions(
  { db, clock }: ServerContext,
  { userId, sessionId }: UserCaller,
  { cursor, limit }: PageInput,
): Promise<Page<SessionRecord>> {
  const sortColumns = [sessions.createdAt, sessions.id];
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await db
    .select({
      id: sessions.id,
      device: sessions.device,
      isCurrent: eq(sessions.id, sessionId).mapWith(Boolean),
      createdAt: sessions.createdAt,
      refreshedAt: sessions.refreshedAt,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        gt(sessions.refreshedAt, subSeconds(clock.now(), SESSION_IDLE_TIMEOUT_SECONDS)),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function saveSessionDevice(
  { db }: ServerContext,
  sessionId: string,
  device: Device,
): Promise<void> {
  await db.update(sessions).set({ device }).where(eq(sessions.id, sessionId));
}

export function endUserSession(
  transaction: Transaction,
  userId: string,
  sessionId: string,
): Promise<void> {
  return endSessions(
    transaction,
    sql`${eq(sessions.userId, userId)} and ${eq(sessions.id, sessionId)}`,
  );
}

export function endOtherSessions(
  transaction: Transaction,
  { userId, sessionId }: UserCaller,
): Promise<void> {
  return endSessions(
    transaction,
    sql`${eq(sessions.userId, userId)} and ${ne(sessions.id, sessionId)}`,
  );
}
