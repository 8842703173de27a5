import type { SocketEvents } from '@lintel/core/contract/api';
import type { ConversationScope, Message } from '@lintel/core/contract/chat';
import { getCurrentUserId, useUser } from '../../stores/session';
import { callApi } from '../client/api';
import { sendCommand, type EventHandlers } from '../client/socket';
import { defineOutboxKind, useOutboxItems, type OutboxItem } from '../outbox/queue';
import {
  addMessageToList,
  applyReadSequence,
  eraseMessageInList,
  reloadConversations,
} from './conversations';
import { takeChatDraft } from './drafts';
import { reloadModeration } from './moderation';
import { addMessageToThread, eraseMessageInThread } from './threads';

/** A message that the server has not acknowledged yet. */
export interface QueuedMessage extends Pick<
  Message,
  'id' | 'conversationId' | 'senderId' | 'sentAt' | 'text'
> {
  outboxItem: OutboxItem;
}

export type ThreadEntry = Message | QueuedMessage;

export function isQueued(entry: ThreadEntry): entry is QueuedMessage {
  return 'outboxItem' in entry;
}

function addMessage(message: Message): void {
  addMessageToThread(message);
  addMessageToList(message, message.senderId === getCurrentUserId());
}

function eraseMessage(event: SocketEvents['message:deleted']): void {
  eraseMessageInThread(event);
  eraseMessageInList(event);
}

const messageOutbox = defineOutboxKind<{ conversationId: string; text: string }>({
  name: 'message',
  purpose: 'photo',
  sendItem: async ({ id, payload, fileUrls }) =>
    addMessage(await sendCommand('message:send', { id, ...payload, photoUrl: fileUrls[0] })),
});

/** Moves the conversation's draft to the outbox. A second call finds it empty and does nothing. */
export function sendChatDraft(scope: ConversationScope): void {
  const { text, photo } = takeChatDraft(scope);
  if (text.trim() === '' && !photo) return;
  messageOutbox.enqueue({
    buildingId: scope.buildingId,
    payload: { conversationId: scope.conversationId, text: text.trim() },
    files: photo ? [photo] : [],
  });
}

export function useQueuedMessages(buildingId: string): QueuedMessage[] {
  const { id: senderId } = useUser();
  return useOutboxItems(messageOutbox, buildingId).map((item) => ({
    id: item.id,
    conversationId: item.payload.conversationId,
    senderId,
    sentAt: item.createdAt,
    text: item.payload.text || null,
    outboxItem: item,
  }));
}

/** The stored messages, then the queued ones that are not among them yet. */
export function useThreadEntries(
  { buildingId, conversationId }: ConversationScope,
  messages: Message[],
): ThreadEntry[] {
  const queuedMessages = useQueuedMessages(buildingId)
    .filter((queued) => queued.conversationId === conversationId)
    .filter((queued) => !messages.some(({ id }) => id === queued.id));
  return [...messages, ...queuedMessages];
}

export async function deleteMessage({ id, buildingId, conversationId }: Message): Promise<void> {
  await callApi('deleteMessage', { buildingId, conversationId, messageId: id });
  eraseMessage({ id, buildingId, conversationId });
  await reloadModeration({ buildingId });
}

export const chatEventHandlers: EventHandlers = {
  'message:new': addMessage,
  'message:deleted': eraseMessage,
  'conversation:read': applyReadSequence,
  'conversations:changed': reloadConversations,
};
