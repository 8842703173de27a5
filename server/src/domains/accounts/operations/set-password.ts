import type { UserRecord } from '@lintel/core/contract/accounts';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { getUser, lockUser, serializeUser, updateUser } from '../queries';
import { sessions } from '../tables';
import { endOtherSessions } from './manage-sessions';
import { authenticatePassword } from './password-auth';
import { hashNewPassword } from './passwords';

export async function setPassword(
  context: ServerContext,
  caller: UserCaller,
  { currentPassword = '', password }: ParsedInput<'setPassword'>,
): Promise<UserRecord> {
  const user = await getUser(context.db, caller.userId);
  if (user.passwordHash) await authenticatePassword(context, user.email, currentPassword);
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
