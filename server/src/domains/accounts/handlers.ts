import type { accountSecurityEndpoints } from '@lintel/core/contract/account-security';
import type { accountEndpoints } from '@lintel/core/contract/accounts';
import type { Handlers, PublicCaller } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { consumeRateLimit } from '../../rate-limit';
import { confirmEmail, resetPassword, signInWithCode } from '../../workflows/code-auth';
import { updateProfile } from '../../workflows/update-profile';
import {
  endOtherSessions,
  endUserSession,
  listSessions,
  saveSessionDevice,
} from './operations/manage-sessions';
import { signInWithPassword, signUp } from './operations/password-auth';
import { endSessionByToken, refreshSession } from './operations/sessions';
import { setPassword } from './operations/set-password';
import { requestCode } from './operations/verification-codes';
import { findUserByEmail, getUser, serializeUser } from './queries';
import { AUTH_CALLS_PER_IP, CODE_REQUESTS_PER_EMAIL } from './rate-limits';

function limitByIpAddress<Input, Output>(
  operation: (context: ServerContext, input: Input) => Promise<Output>,
): (context: ServerContext, caller: PublicCaller, input: Input) => Promise<Output> {
  return async (context, { ipAddress }, input) => {
    await consumeRateLimit(context, AUTH_CALLS_PER_IP, ipAddress);
    return operation(context, input);
  };
}

export const accountHandlers: Handlers<ServerContext, typeof accountEndpoints> = {
  signUp: limitByIpAddress(signUp),
  signInWithPassword: limitByIpAddress(signInWithPassword),
  signInWithCode: limitByIpAddress(signInWithCode),
  resetPassword: limitByIpAddress(resetPassword),
  confirmEmail,
  updateProfile,

  requestSignInCode: limitByIpAddress(async (context, { email }) => {
    await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
    await runTransaction(context, (transaction) => requestCode(transaction, email, 'sign_in'));
  }),

  requestPasswordReset: limitByIpAddress(async (context, { email }) => {
    await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
    if (await findUserByEmail(context.db, email)) {
      await runTransaction(context, (transaction) =>
        requestCode(transaction, email, 'reset_password'),
      );
    }
  }),

  requestEmailConfirmation: async (context, { userId }) => {
    const { email } = await getUser(context.db, userId);
    await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
    await runTransaction(context, (transaction) =>
      requestCode(transaction, email, 'confirm_email'),
    );
  },

  refreshSession: (context, _caller, { refreshToken }) => refreshSession(context, refreshToken),

  signOut: async (context, _caller, { refreshToken }) => {
    if (refreshToken) await endSessionByToken(context, refreshToken);
  },

  getProfile: async ({ db }, { userId }) => serializeUser(await getUser(db, userId)),
};

export const accountSecurityHandlers: Handlers<ServerContext, typeof accountSecurityEndpoints> = {
  setPassword,
  listSessions,

  describeDevice: (context, { sessionId }, device) => saveSessionDevice(context, sessionId, device),

  endSession: (context, { userId }, { sessionId }) =>
    runTransaction(context, (transaction) => endUserSession(transaction, userId, sessionId)),

  endOtherSessions: (context, caller) =>
    runTransaction(context, (transaction) => endOtherSessions(transaction, caller)),
};
