import { randomUUID } from 'node:crypto';
import { openDirectScope } from '../../../support/chat';
import { sendMessage } from '../../../support/chat-server';
import { insertTestMember } from '../../../support/stored-users';
import type { AccessSamples, Refusals, SampleContext } from '../sample';

// The samples use a direct conversation, which no third member may touch, whatever their role.
const THIRD_MEMBER_REFUSALS: Refusals = { employee: 'not_found', manager: 'not_found' };
const PARTICIPANTS_ONLY = { allowed: 'members', refusals: THIRD_MEMBER_REFUSALS } as const;

async function createPeerInput({ server, buildingId }: SampleContext) {
  return { buildingId, userId: (await insertTestMember(server, buildingId)).id };
}

async function createDirectInput({ server, buildingId, caller }: SampleContext) {
  return openDirectScope(caller, buildingId, await insertTestMember(server, buildingId));
}

async function createMessageInput(context: SampleContext) {
  const scope = await createDirectInput(context);
  return { ...scope, messageId: (await sendMessage(context.server, context.caller, scope)).id };
}

export const chatSamples: AccessSamples = {
  listConversations: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  openConversation: { allowed: 'members', createInput: createPeerInput },
  listMessages: { ...PARTICIPANTS_ONLY, createInput: createDirectInput },
  markConversationRead: {
    ...PARTICIPANTS_ONLY,
    createInput: async (context) => ({ ...(await createDirectInput(context)), sequence: 0 }),
  },
  setPeerBlocked: {
    ...PARTICIPANTS_ONLY,
    createInput: async (context) => ({ ...(await createDirectInput(context)), blocked: true }),
  },
  deleteMessage: { ...PARTICIPANTS_ONLY, createInput: createMessageInput },
  reportMessage: {
    ...PARTICIPANTS_ONLY,
    createInput: async (context) => ({ ...(await createMessageInput(context)), reason: 'spam' }),
  },
  'conversation:join': {
    ...PARTICIPANTS_ONLY,
    createInput: async (context) => {
      const { conversationId } = await createDirectInput(context);
      return { conversationId };
    },
  },
  'message:send': {
    ...PARTICIPANTS_ONLY,
    createInput: async (context) => {
      const { conversationId } = await createDirectInput(context);
      return { id: randomUUID(), conversationId, text: 'Hello' };
    },
  },
  listMessageReports: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  dismissMessageReports: {
    allowed: 'managers',
    createInput: async (context) => {
      const input = await createMessageInput(context);
      await context.caller.call('reportMessage', { ...input, reason: 'spam' });
      return { buildingId: input.buildingId, messageId: input.messageId };
    },
  },
  listMutedMembers: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  setMemberMuted: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await createPeerInput(context)), muted: true }),
  },
};
