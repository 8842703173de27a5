import type { UserRecord } from '@lintel/core/contract/accounts';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { consumeRateLimit, refundRateLimit } from '../../../rate-limit';
import { getUser, lockUser, serializeUser, updateUser } from '../queries';
import { WRONG_PASSWORDS_PER_EMAIL } from '../rate-limits';
import { sessions, type UserRow } from '../tables';
import { endOtherSessions } from './manage-sessions';
import { hashNewPassword, verifyPassword } from './passwords';

async function assertCurrentPassword(
  context: ServerContext,
  { email, passwordHash }: UserRow,
  currentPassword: string,
): Promise<void> {
  await consumeRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  if (!(await verifyPassword(passwordHash, currentPassword))) {
    throw new ApiError('invalid_credentials', 'currentPassword is missing or wrong');
  }
  await refundRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
}

export async function setPassword(
  context: ServerContext,
  caller: UserCaller,
  { currentPassword = '', password }: ParsedInput<'setPassword'>,
): Promise<UserRecord> {
  const user = await getUser(context.db, caller.userId);
  if (user.passwordHash) await assertCurrentPassword(context, user, currentPassword);
  const passwordHash = await hashNewPassword(password);

  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockUser(db, user.id);
    // A reset or a code sign-in that committed during hashing has revoked the caller.
    if ((await db.$count(sessions, eq(sessions.id, caller.sessionId))) === 0) {
      throw new ApiError('signed_out', 'The session ended during the request');
    }
    await endOtherSessions(transaction, caller);
    return serializeUser(await updateUser(db, user.id, { passwordHash }));
  });
}
