import type { RequestInput, SocketEvents } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { Conversation, ConversationScope, Message } from '@lintel/core/contract/chat';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { eraseIfMatching } from '../../utils/messages';
import { callApi } from '../client/api';
import { loadWithUpdates, updateLiveQuery } from '../client/live-query';
import { fetchAllPages } from '../client/pagination';
import { invalidateQueries, queryClient } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';

// Events update the list in place, since a reload per message would come from every member at once.

function getListKey(buildingId: string): QueryKey {
  return getBuildingKey(buildingId, 'chat', 'conversations');
}

export function getConversationScope({ id, buildingId }: Conversation): ConversationScope {
  return { buildingId, conversationId: id };
}

/** The channel first, then the latest activity first. */
function sortConversations(conversations: Conversation[]): Conversation[] {
  return [...conversations].sort(
    (first, second) =>
      Number(second.type === 'building') - Number(first.type === 'building') ||
      Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );
}

export function useConversations(buildingId: string): UseQueryResult<Conversation[]> {
  return useQuery({
    queryKey: getListKey(buildingId),
    queryFn: ({ queryKey }) =>
      loadWithUpdates(queryKey, () =>
        fetchAllPages((cursor) => callApi('listConversations', { buildingId, cursor })),
      ),
    select: sortConversations,
  });
}

export function useUnreadMessageCount({ id }: Building): number | undefined {
  return useConversations(id).data?.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function reloadConversations({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getListKey(buildingId));
}

function findCachedConversation(scope: ConversationScope): Conversation | undefined {
  return queryClient
    .getQueryData<Conversation[]>(getListKey(scope.buildingId))
    ?.find(({ id }) => id === scope.conversationId);
}

function updateConversation(
  { buildingId, conversationId }: ConversationScope,
  update: (conversation: Conversation) => Conversation,
): void {
  updateLiveQuery<Conversation[]>(getListKey(buildingId), (conversations) =>
    conversations.map((item) => (item.id === conversationId ? update(item) : item)),
  );
}

function getLastSequence({ lastMessage }: Conversation): number {
  return lastMessage?.sequence ?? 0;
}

export function addMessageToList(message: Message, isOwn: boolean): void {
  const cached = findCachedConversation(message);
  updateConversation(message, (conversation) => {
    if (message.sequence <= getLastSequence(conversation)) return conversation;
    const unreadCount = conversation.unreadCount + (isOwn ? 0 : 1);
    return { ...conversation, lastMessage: message, lastMessageAt: message.sentAt, unreadCount };
  });
  if (!cached || message.sequence > getLastSequence(cached) + 1) void reloadConversations(message);
}

export function eraseMessageInList(event: SocketEvents['message:deleted']): void {
  updateConversation(event, (conversation) => ({
    ...conversation,
    lastMessage: conversation.lastMessage && eraseIfMatching(conversation.lastMessage, event.id),
  }));
  // The message may be among the unread ones.
  if (findCachedConversation(event)?.unreadCount) void reloadConversations(event);
}

export function applyReadSequence(event: SocketEvents['conversation:read']): void {
  const { readSequence } = event;
  updateConversation(event, (conversation) => {
    if (readSequence <= conversation.readSequence) return conversation;
    const laterMessageCount = Math.max(0, getLastSequence(conversation) - readSequence);
    const unreadCount = Math.min(conversation.unreadCount, laterMessageCount);
    return { ...conversation, readSequence, unreadCount };
  });
}

export async function markConversationRead(
  scope: ConversationScope,
  sequence: number,
): Promise<void> {
  applyReadSequence({ ...scope, readSequence: sequence });
  await callApi('markConversationRead', { ...scope, sequence });
}

export async function openConversation(
  input: RequestInput<'openConversation'>,
): Promise<Conversation> {
  const conversation = await callApi('openConversation', input);
  updateLiveQuery<Conversation[]>(getListKey(input.buildingId), (conversations) =>
    conversations.some(({ id }) => id === conversation.id)
      ? conversations
      : [conversation, ...conversations],
  );
  return conversation;
}

export async function setPeerBlocked(conversation: Conversation, blocked: boolean): Promise<void> {
  await callApi('setPeerBlocked', { ...getConversationScope(conversation), blocked });
  await reloadConversations(conversation);
}
