import { eq } from 'drizzle-orm';
import type { Transaction } from '../context';
import { endSessions } from '../domains/accounts/operations/sessions';
import { sessions } from '../domains/accounts/tables';
import { deleteUserFeeds } from '../domains/calendars/queries/feeds';

/** Revokes every credential that was issued to the user. Device tokens go with their sessions. */
export async function revokeAllAccess(transaction: Transaction, userId: string): Promise<void> {
  await endSessions(transaction, eq(sessions.userId, userId));
  await deleteUserFeeds(transaction.db, userId);
}
