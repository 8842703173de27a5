import { eq } from 'drizzle-orm';
import type { Transaction } from '../context';
import { endSessions } from '../domains/accounts/operations/sessions';
import { sessions } from '../domains/accounts/tables';

/** Revokes every credential that was issued to the user. */
export async function revokeAllAccess(transaction: Transaction, userId: string): Promise<void> {
  await endSessions(transaction, eq(sessions.userId, userId));
}
