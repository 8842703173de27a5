import { randomUUID } from 'node:crypto';
import type {
  chatCommands,
  chatEndpoints,
  ConversationRecord,
  MessageRecord,
} from '@lintel/core/contract/chat';
import type { chatModerationEndpoints } from '@lintel/core/contract/chat-moderation';
import { ApiError } from '@lintel/core/contract/errors';
import {
  canDeleteMessage,
  getSendRestriction,
  type ConversationType,
} from '@lintel/core/rules/chat-rules';
import {
  defineState,
  type FakeCommandHandlers,
  type FakeContext,
  type FakeHandlers,
  type ScopeResolvers,
} from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';
import { findMembership, listMemberships, type MembershipKey } from './memberships';

type StoredConversation = ReturnType<typeof createConversation>;

const getConversations = defineState(() => new Map<string, StoredConversation>());
const getMutedKeys = defineState(() => new Set<string>());

function createConversation(buildingId: string, memberIds: string[], createdAt: Date) {
  const type: ConversationType = memberIds.length === 0 ? 'building' : 'direct';
  return {
    id: randomUUID() as string,
    buildingId,
    type,
    memberIds,
    createdAt,
    messages: [] as MessageRecord[],
    readSequenceByUserId: new Map<string, number>(),
    blockerIds: new Set<string>(),
  };
}

/** `memberIds` are sorted, and empty for the channel. */
function ensureConversation(context: FakeContext, buildingId: string, memberIds: string[]) {
  const conversation =
    [...getConversations(context).values()].find(
      (other) => other.buildingId === buildingId && other.memberIds.join() === memberIds.join(),
    ) ?? createConversation(buildingId, memberIds, context.clock.now());
  getConversations(context).set(conversation.id, conversation);
  return conversation;
}

function listVisibleConversations(context: FakeContext, { buildingId, userId }: MembershipKey) {
  return [...getConversations(context).values()]
    .filter((conversation) => conversation.buildingId === buildingId)
    .filter(({ type, memberIds }) => type === 'building' || memberIds.includes(userId));
}

function getConversation(context: FakeContext, caller: MembershipKey, conversationId: string) {
  const match = listVisibleConversations(context, caller).find(({ id }) => id === conversationId);
  if (!match) throw new ApiError('not_found', `The caller has no conversation ${conversationId}`);
  return match;
}

function getAudience({ type, buildingId, memberIds }: StoredConversation) {
  return type === 'building' ? { buildingId } : { userIds: memberIds };
}

function serializeConversation(
  context: FakeContext,
  conversation: StoredConversation,
  userId: string,
): ConversationRecord {
  const { id, buildingId, type, memberIds, messages, blockerIds } = conversation;
  const peerId = memberIds.find((memberId) => memberId !== userId) ?? '';
  const peer = type === 'direct' ? getUser(context, peerId) : null;
  const readSequence = conversation.readSequenceByUserId.get(userId) ?? 0;
  const activeMembers = listMemberships(context).filter(
    (membership) => membership.buildingId === buildingId && membership.status === 'active',
  );
  return {
    id,
    buildingId,
    type,
    memberIds,
    memberCount: peer ? memberIds.length : activeMembers.length,
    peer: peer && { userId: peerId, displayName: peer.displayName, photoUrl: peer.photoUrl },
    lastMessageAt: messages.at(-1)?.sentAt ?? conversation.createdAt,
    lastMessage: messages.at(-1) ?? null,
    readSequence,
    unreadCount: messages
      .slice(readSequence)
      .filter(({ senderId, deleted }) => senderId !== userId && !deleted).length,
    sendRestriction: getSendRestriction({
      type,
      isMuted: getMutedKeys(context).has(`${buildingId}:${userId}`),
      hasBlockedPeer: blockerIds.has(userId),
      isBlockedByPeer: blockerIds.has(peerId),
      isPeerActive: findMembership(context, { buildingId, userId: peerId })?.status === 'active',
    }),
  };
}

export const fakeChatHandlers: FakeHandlers<typeof chatEndpoints> = {
  listConversations: (context, caller, page) => {
    ensureConversation(context, caller.buildingId, []);
    const records = listVisibleConversations(context, caller)
      .map((conversation) => serializeConversation(context, conversation, caller.userId))
      .sort((a, b) => b.lastMessageAt.getTime() - a.lastMessageAt.getTime());
    return createPage(records, page);
  },

  openConversation: (context, { userId }, { buildingId, userId: peerId }) => {
    const conversation = ensureConversation(context, buildingId, [userId, peerId].sort());
    return serializeConversation(context, conversation, userId);
  },

  markConversationRead: (context, caller, { sequence, ...scope }) => {
    const { userId } = caller;
    const { readSequenceByUserId } = getConversation(context, caller, scope.conversationId);
    const readSequence = Math.max(sequence, readSequenceByUserId.get(userId) ?? 0);
    readSequenceByUserId.set(userId, readSequence);
    context.publishEvent({ userIds: [userId] }, 'conversation:read', { ...scope, readSequence });
    return {};
  },

  setPeerBlocked: (context, caller, { buildingId, conversationId, blocked }) => {
    const { blockerIds, memberIds } = getConversation(context, caller, conversationId);
    if (blocked) blockerIds.add(caller.userId);
    else blockerIds.delete(caller.userId);
    context.publishEvent({ userIds: memberIds }, 'conversations:changed', { buildingId });
    return {};
  },

  listMessages: (context, caller, { afterSequence = 0, beforeSequence = Infinity, ...input }) => {
    const messages = getConversation(context, caller, input.conversationId).messages.filter(
      ({ sequence }) => sequence > afterSequence && sequence < beforeSequence,
    );
    return createPage(messages.reverse(), input);
  },

  deleteMessage: (context, caller, { messageId, ...scope }) => {
    const conversation = getConversation(context, caller, scope.conversationId);
    const message = conversation.messages.find(({ id }) => id === messageId)!;
    if (!canDeleteMessage(caller, message.senderId, conversation.type)) {
      throw new ApiError('not_sender', `The caller did not send message ${messageId}`);
    }
    Object.assign(message, { deleted: true, text: null, photoUrl: null });
    context.publishEvent(getAudience(conversation), 'message:deleted', { ...scope, id: messageId });
    return {};
  },
};

export const fakeChatModerationHandlers: FakeHandlers<typeof chatModerationEndpoints> = {
  setMemberMuted: (context, _caller, { buildingId, userId, muted }) => {
    if (muted) getMutedKeys(context).add(`${buildingId}:${userId}`);
    else getMutedKeys(context).delete(`${buildingId}:${userId}`);
    context.publishEvent({ userIds: [userId] }, 'conversations:changed', { buildingId });
    return {};
  },
};

export const fakeChatCommandHandlers: FakeCommandHandlers<typeof chatCommands> = {
  'conversation:join': (context, caller, { conversationId }) => {
    context.subscribedBuildingIds.add(getConversation(context, caller, conversationId).buildingId);
    return {};
  },

  'message:send': (context, caller, { id, conversationId, text, photoUrl }) => {
    const conversation = getConversation(context, caller, conversationId);
    const storedMessage = conversation.messages.find((message) => message.id === id);
    if (storedMessage) return storedMessage;
    const { sendRestriction } = serializeConversation(context, conversation, caller.userId);
    if (sendRestriction) throw new ApiError(sendRestriction, 'The caller may not send');

    const sender = getUser(context, caller.userId);
    const message = {
      id,
      conversationId,
      buildingId: conversation.buildingId,
      sequence: conversation.messages.length + 1,
      senderId: sender.id,
      senderName: sender.displayName,
      senderPhotoUrl: sender.photoUrl,
      text: text || null,
      photoUrl: photoUrl ?? null,
      sentAt: context.clock.now(),
      deleted: false,
    };
    conversation.messages.push(message);
    const payload = { ...message, sentAt: message.sentAt.toISOString() };
    context.publishEvent(getAudience(conversation), 'message:new', payload);
    return message;
  },
};

export const fakeChatScopes: ScopeResolvers = {
  conversationId: (context, id) => getConversations(context).get(id)?.buildingId,
};
