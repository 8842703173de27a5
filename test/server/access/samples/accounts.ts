import { createUser, generateEmail, PASSWORD } from '../../../support/factories';
import type { AccessSamples } from '../sample';

export const accountSamples: AccessSamples = {
  signUp: {
    allowed: 'anyone',
    createInput: () => ({ email: generateEmail(), password: PASSWORD }),
  },
  signInWithPassword: {
    allowed: 'anyone',
    createInput: async ({ server }) => {
      const { email } = await createUser(server);
      return { email, password: PASSWORD };
    },
  },
  requestSignInCode: { allowed: 'anyone', createInput: () => ({ email: generateEmail() }) },
  signInWithCode: {
    allowed: 'anyone',
    createInput: async ({ server, caller: { call, email } }) => {
      await call('requestSignInCode', { email });
      return { email, code: await server.mailbox.readCode(email, /sign-in/) };
    },
  },
  refreshSession: {
    allowed: 'anyone',
    createInput: ({ caller }) => ({ refreshToken: caller.tokens.refreshToken }),
  },
  signOut: {
    allowed: 'anyone',
    createInput: ({ caller }) => ({ refreshToken: caller.tokens.refreshToken }),
  },
  requestPasswordReset: {
    allowed: 'anyone',
    createInput: ({ caller }) => ({ email: caller.email }),
  },
  resetPassword: {
    allowed: 'anyone',
    createInput: async ({ server, caller: { call, email } }) => {
      await call('requestPasswordReset', { email });
      return { email, code: await server.mailbox.readCode(email, /Reset/), password: PASSWORD };
    },
  },
  requestEmailConfirmation: { allowed: 'signed_in', createInput: () => ({}) },
  confirmEmail: {
    allowed: 'signed_in',
    createInput: async ({ server, caller }) => {
      await caller.call('requestEmailConfirmation', {});
      return { code: await server.mailbox.readCode(caller.email, /Confirm/) };
    },
  },
  getProfile: { allowed: 'signed_in_or_awaiting_deletion', createInput: () => ({}) },
  updateProfile: { allowed: 'signed_in', createInput: () => ({ displayName: 'Mira' }) },
};
