import type { accountSecurityEndpoints } from '@lintel/core/contract/account-security';
import type { accountEndpoints } from '@lintel/core/contract/accounts';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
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
import { requestCode, requestCodeIfRegistered } from './operations/verification-codes';
import { getUser, serializeUser } from './queries';
import { limitByIpAddress } from './rate-limits';

export const accountHandlers: Handlers<ServerContext, typeof accountEndpoints> = {
  signUp: limitByIpAddress(signUp),
  signInWithPassword: limitByIpAddress(signInWithPassword),
  signInWithCode: limitByIpAddress(signInWithCode),
  resetPassword: limitByIpAddress(resetPassword),
  confirmEmail,
  updateProfile,

  requestSignInCode: limitByIpAddress((context, { email }) =>
    requestCode(context, email, 'sign_in'),
  ),

  requestPasswordReset: limitByIpAddress((context, { email }) =>
    requestCodeIfRegistered(context, email, 'reset_password'),
  ),

  requestEmailConfirmation: async (context, { userId }) => {
    const { email } = await getUser(context.db, userId);
    await requestCode(context, email, 'confirm_email');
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
