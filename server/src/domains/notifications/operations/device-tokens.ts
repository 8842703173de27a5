import type { ParsedInput } from '@lintel/core/contract/api';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { deviceTokens } from '../tables';

/** Replaces the session's token. A token that another session held moves to this one. */
export async function putDeviceToken(
  { db, clock }: Transaction,
  { userId, sessionId }: UserCaller,
  { token, platform }: ParsedInput<'putDeviceToken'>,
): Promise<void> {
  const values = { token, sessionId, userId, platform, updatedAt: clock.now() };
  await db
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.sessionId, sessionId), ne(deviceTokens.token, token)));
  await db
    .insert(deviceTokens)
    .values(values)
    .onConflictDoUpdate({ target: deviceTokens.token, set: values });
}
