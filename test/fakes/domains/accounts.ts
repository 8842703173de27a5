import { randomUUID } from 'node:crypto';
import type { accountEndpoints, UserRecord } from '@lintel/core/contract/accounts';
import { ApiError } from '@lintel/core/contract/errors';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { endSessions, rotateRefreshToken, startSession } from './sessions';
import { mailCode, redeemCode } from './verification-codes';

const getUsers = defineState(() => new Map<string, UserRecord>());
const getPasswords = defineState(() => new Map<string, string | undefined>());

export function getUser(context: FakeContext, userId: string) {
  return getUsers(context).get(userId)!;
}

function findUserByEmail(context: FakeContext, email: string) {
  return [...getUsers(context).values()].find((user) => user.email === email);
}

function insertUser(context: FakeContext, fields: Partial<UserRecord> & { email: string }) {
  const user: UserRecord = {
    id: randomUUID(),
    displayName: '',
    photoUrl: null,
    plate: null,
    emailConfirmed: false,
    hasPassword: false,
    createdAt: context.clock.now(),
    deletionRequestedAt: null,
    ...fields,
  };
  getUsers(context).set(user.id, user);
  return user;
}

export function updateUser(context: FakeContext, userId: string, changes: Partial<UserRecord>) {
  context.publishEvent({ userIds: [userId] }, 'account:changed', {});
  return Object.assign(getUser(context, userId), changes);
}

/** For a user who has proved their address. Ends their sessions; no `password` removes it. */
function replacePassword(context: FakeContext, userId: string, password?: string) {
  endSessions(context, (session) => session.userId === userId);
  getPasswords(context).set(userId, password);
  updateUser(context, userId, { emailConfirmed: true, hasPassword: password !== undefined });
}

function signInUser(context: FakeContext, user: UserRecord) {
  return { ...startSession(context, user.id), user };
}

export const fakeAccountHandlers: FakeHandlers<typeof accountEndpoints> = {
  signUp: (context, _caller, { email, password, displayName = '' }) => {
    if (findUserByEmail(context, email)) {
      throw new ApiError('email_taken', 'An account with this email already exists');
    }
    const user = insertUser(context, { email, displayName, hasPassword: true });
    getPasswords(context).set(user.id, password);
    mailCode(context, email, 'confirm_email');
    return signInUser(context, user);
  },

  signInWithPassword: (context, _caller, { email, password }) => {
    const user = findUserByEmail(context, email);
    if (!user || getPasswords(context).get(user.id) !== password) {
      throw new ApiError('invalid_credentials', 'email or password is wrong');
    }
    return signInUser(context, user);
  },

  requestSignInCode: (context, _caller, { email }) => {
    mailCode(context, email, 'sign_in');
    return {};
  },

  signInWithCode: (context, _caller, { email, code }) => {
    redeemCode(context, { email, code, purpose: 'sign_in' });
    const user =
      findUserByEmail(context, email) ?? insertUser(context, { email, emailConfirmed: true });
    if (user.emailConfirmed) return signInUser(context, user);
    replacePassword(context, user.id);
    return { ...signInUser(context, user), passwordRemoved: true };
  },

  requestPasswordReset: (context, _caller, { email }) => {
    if (findUserByEmail(context, email)) mailCode(context, email, 'reset_password');
    return {};
  },

  resetPassword: (context, _caller, { email, code, password }) => {
    redeemCode(context, { email, code, purpose: 'reset_password' });
    const user = findUserByEmail(context, email)!;
    replacePassword(context, user.id, password);
    return signInUser(context, user);
  },

  requestEmailConfirmation: (context, { userId }) => {
    mailCode(context, getUser(context, userId).email, 'confirm_email');
    return {};
  },

  confirmEmail: (context, { userId }, { code }) => {
    redeemCode(context, { email: getUser(context, userId).email, code, purpose: 'confirm_email' });
    return updateUser(context, userId, { emailConfirmed: true });
  },

  refreshSession: (context, _caller, { refreshToken }) => {
    const { userId, tokens } = rotateRefreshToken(context, refreshToken);
    return { ...tokens, user: getUser(context, userId) };
  },

  signOut: (context, _caller, { refreshToken = '' }) => {
    endSessions(context, (session) => session.refreshTokens.includes(refreshToken));
    return {};
  },

  getProfile: (context, { userId }) => getUser(context, userId),

  updateProfile: (context, { userId }, changes) =>
    updateUser(context, userId, changes.plate === '' ? { ...changes, plate: null } : changes),
};
