import { signInAgain } from '../../../support/deletion';
import type { AccessSamples } from '../sample';

export const deletionSamples: AccessSamples = {
  previewDeletion: { allowed: 'signed_in', createInput: () => ({}) },
  exportPersonalData: { allowed: 'signed_in_or_awaiting_deletion', createInput: () => ({}) },
  requestDeletion: { allowed: 'signed_in_or_awaiting_deletion', createInput: () => ({}) },
  getDeletionRequest: { allowed: 'signed_in_or_awaiting_deletion', createInput: () => ({}) },
  cancelDeletionRequest: { allowed: 'signed_in_or_awaiting_deletion', createInput: () => ({}) },
  expediteErasure: {
    allowed: 'signed_in_or_awaiting_deletion',
    createInput: async ({ server, caller }) => {
      await caller.call('requestDeletion', {});
      await signInAgain(server, caller);
      return {};
    },
  },
  requestDeletionCode: {
    allowed: 'anyone',
    createInput: ({ caller }) => ({ email: caller.email }),
  },
  signInWithDeletionCode: {
    allowed: 'anyone',
    createInput: async ({ server, caller: { call, email } }) => {
      await call('requestDeletionCode', { email });
      return { email, code: await server.mailbox.readCode(email, /sign-in/) };
    },
  },
};
