import type { AuthResultRecord } from '@lintel/core/contract/accounts';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { consumeRateLimit, refundRateLimit } from '../../../rate-limits/counters';
import { findUserByEmail, insertUser, lockUser } from '../queries';
import { WRONG_PASSWORDS_PER_EMAIL } from '../rate-limits';
import type { UserRow } from '../tables';
import { hashNewPassword, verifyPassword } from './passwords';
import { startSession } from './sessions';
import { enqueueCode } from './verification-codes';

export async function signUp(
  context: ServerContext,
  { email, password, displayName }: ParsedInput<'signUp'>,
): Promise<AuthResultRecord> {
  const passwordHash = await hashNewPassword(password);
  return runTransaction(context, async (transaction) => {
    const user = await insertUser(transaction.db, {
      email,
      passwordHash,
      displayName,
      createdAt: transaction.clock.now(),
    });
    if (!user) throw new ApiError('email_taken', 'An account with this email already exists');
    await enqueueCode(transaction, email, 'confirm_email');
    return startSession(transaction, user);
  });
}

/** Returns the user whose password it is. A wrong one counts towards the address's limit. */
export async function authenticatePassword(
  context: ServerContext,
  email: string,
  password: string,
): Promise<UserRow> {
  await consumeRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  const user = await findUserByEmail(context.db, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', "email or the account's current password is wrong");
  }
  await refundRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  return user;
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: ParsedInput<'signInWithPassword'>,
): Promise<AuthResultRecord> {
  const user = await authenticatePassword(context, email, password);
  return runTransaction(context, async (transaction) => {
    // A reset that committed during verification must not be followed by a new session.
    const lockedUser = await lockUser(transaction.db, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials', 'password was changed during the request');
    }
    return startSession(transaction, lockedUser);
  });
}
