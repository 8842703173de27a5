import type { chatCommands, chatEndpoints } from '@lintel/core/contract/chat';
import type { chatModerationEndpoints } from '@lintel/core/contract/chat-moderation';
import type { Handlers } from '@lintel/core/contract/handlers';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';
import type { SocketContext } from '../../socket/types';
import { getConversationRoom } from './audience';
import {
  ensureChannel,
  markConversationRead,
  openConversation,
  setPeerBlocked,
} from './operations/conversations';
import { deleteMessage } from './operations/delete-message';
import { dismissMessageReports, reportMessage, setMemberMuted } from './operations/moderation';
import { sendMessage } from './operations/send-message';
import { listConversations } from './queries/conversation-list';
import { getConversationRow } from './queries/conversations';
import { listMessages } from './queries/messages';
import { listMessageReports, listMutedMembers } from './queries/moderation';

// High enough for an outbox that has filled up offline.
const MESSAGES_PER_USER: RateLimit = {
  name: 'messages',
  maxAttempts: 1000,
  windowSeconds: secondsInMinute,
};

const REPORTS_PER_USER: RateLimit = {
  name: 'message_reports',
  maxAttempts: 30,
  windowSeconds: secondsInHour,
};

export const chatHandlers: Handlers<ServerContext, typeof chatEndpoints> = {
  listConversations: async (context, caller, input) => {
    await ensureChannel(context, caller.buildingId);
    return listConversations(context.db, caller, input);
  },

  openConversation,
  markConversationRead,
  setPeerBlocked,

  listMessages: async ({ db }, caller, input) => {
    await getConversationRow(db, caller, input.conversationId);
    return listMessages(db, input);
  },

  deleteMessage: (context, caller, input) =>
    runTransaction(context, (transaction) => deleteMessage(transaction, caller, input)),
};

export const chatModerationHandlers: Handlers<ServerContext, typeof chatModerationEndpoints> = {
  reportMessage: async (context, caller, input) => {
    await consumeRateLimit(context, REPORTS_PER_USER, caller.userId);
    await runTransaction(context, (transaction) => reportMessage(transaction, caller, input));
  },

  listMessageReports: ({ db }, _caller, input) => listMessageReports(db, input),

  dismissMessageReports: (context, _caller, input) =>
    runTransaction(context, (transaction) => dismissMessageReports(transaction, input)),

  listMutedMembers: ({ db }, _caller, input) => listMutedMembers(db, input),

  setMemberMuted: (context, _caller, input) => setMemberMuted(context, input),
};

export const chatCommandHandlers: Handlers<SocketContext, typeof chatCommands> = {
  'conversation:join': async ({ db, socket }, caller, { conversationId }) => {
    await getConversationRow(db, caller, conversationId);
    await socket.join(getConversationRoom(conversationId));
  },

  'message:send': async (context, caller, input) => {
    await consumeRateLimit(context, MESSAGES_PER_USER, caller.userId);
    return runTransaction(context, (transaction) => sendMessage(transaction, caller, input));
  },
};
