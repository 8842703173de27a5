import type { AuthResultRecord, UserRecord } from '@lintel/core/contract/accounts';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import type { Database, ServerContext, Transaction } from '../context';
import { redeemCode } from '../domains/accounts/operations/code-attempts';
import { hashNewPassword } from '../domains/accounts/operations/passwords';
import { startSession } from '../domains/accounts/operations/sessions';
import {
  findUserByEmail,
  getUser,
  insertUser,
  lockUser,
  serializeUser,
} from '../domains/accounts/queries';
import type { UserRow } from '../domains/accounts/tables';
import { revokeAllAccess } from './revoke-access';
import { saveUserChanges } from './update-profile';

async function lockUserByEmail(db: Database, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  if (!user) throw new ApiError('invalid_credentials', 'No account has this email');
  return lockUser(db, user.id);
}

/** Starts a session for the person who has just proved that `email` is theirs. */
async function startOwnerSession(
  transaction: Transaction,
  email: string,
): Promise<AuthResultRecord> {
  const user = await lockUserByEmail(transaction.db, email);
  if (user.emailConfirmed) return startSession(transaction, user);

  // Whoever signed up never proved the address, so they may not be its owner.
  await revokeAllAccess(transaction, user.id);
  const owner = await saveUserChanges(transaction, user.id, {
    emailConfirmed: true,
    passwordHash: null,
  });
  return { ...(await startSession(transaction, owner)), passwordRemoved: true };
}

export function signInToExistingAccount(
  context: ServerContext,
  { email, code }: ParsedInput<'signInWithDeletionCode'>,
): Promise<AuthResultRecord> {
  return redeemCode(context, { email, code, purpose: 'sign_in' }, (transaction) =>
    startOwnerSession(transaction, email),
  );
}

export function signInWithCode(
  context: ServerContext,
  { email, code }: ParsedInput<'signInWithCode'>,
): Promise<AuthResultRecord> {
  return redeemCode(context, { email, code, purpose: 'sign_in' }, async (transaction) => {
    await insertUser(transaction.db, {
      email,
      emailConfirmed: true,
      createdAt: transaction.clock.now(),
    });
    return startOwnerSession(transaction, email);
  });
}

export async function resetPassword(
  context: ServerContext,
  { email, code, password }: ParsedInput<'resetPassword'>,
): Promise<AuthResultRecord> {
  const passwordHash = await hashNewPassword(password);
  return redeemCode(context, { email, code, purpose: 'reset_password' }, async (transaction) => {
    const { id: userId } = await lockUserByEmail(transaction.db, email);
    await revokeAllAccess(transaction, userId);
    const user = await saveUserChanges(transaction, userId, { emailConfirmed: true, passwordHash });
    return startSession(transaction, user);
  });
}

export async function confirmEmail(
  context: ServerContext,
  { userId }: UserCaller,
  { code }: ParsedInput<'confirmEmail'>,
): Promise<UserRecord> {
  const { email } = await getUser(context.db, userId);
  return redeemCode(context, { email, code, purpose: 'confirm_email' }, async (transaction) =>
    serializeUser(await saveUserChanges(transaction, userId, { emailConfirmed: true })),
  );
}
