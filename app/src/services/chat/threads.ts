import type { SocketEvents } from '@lintel/core/contract/api';
import type { ConversationScope, Message } from '@lintel/core/contract/chat';
import { MAX_PAGE_SIZE } from '@lintel/core/contract/schemas';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { reportUnexpectedError } from '../../utils/errors';
import { eraseIfMatching, getLastSequence, insertMessage } from '../../utils/messages';
import { callApi } from '../client/api';
import { loadWithUpdates, updateLiveQuery } from '../client/live-query';
import { invalidateQueries, MEMORY_ONLY, queryClient } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import { sendCommand } from '../client/socket';
import { deleteCachedImage } from '../media';

// A thread is the loaded messages of a conversation, oldest first, up to the latest one. It can grow
// without limit, so it is kept only while it is on screen; the device stores its recent messages.

const RECENT_MESSAGE_COUNT = 50;
const OLDER_PAGE_SIZE = 100;

function getThreadKey({ buildingId, conversationId }: ConversationScope): QueryKey {
  return getBuildingKey(buildingId, 'chat', 'thread', conversationId);
}

function getRecentKey({ buildingId, conversationId }: ConversationScope): QueryKey {
  return getBuildingKey(buildingId, 'chat', 'recent', conversationId);
}

function getCachedThread(scope: ConversationScope): Message[] {
  return queryClient.getQueryData<Message[]>(getThreadKey(scope)) ?? [];
}

function deleteCachedPhoto({ photoUrl, buildingId }: Message): void {
  if (photoUrl) deleteCachedImage(photoUrl, buildingId).catch(reportUnexpectedError);
}

/**
 * Reloads from the oldest loaded message on, which brings in what was sent, deleted or renamed
 * meanwhile. After a gap of thousands, the oldest are dropped and load again on scrolling back.
 */
async function fetchThread(scope: ConversationScope): Promise<Message[]> {
  const loadedMessages = getCachedThread(scope);
  const oldestMessage = loadedMessages[0];
  if (!oldestMessage) {
    const { items } = await callApi('listMessages', { ...scope, limit: RECENT_MESSAGE_COUNT });
    return items.reverse();
  }

  const input = { ...scope, afterSequence: oldestMessage.sequence - 1, limit: MAX_PAGE_SIZE };
  let page = await callApi('listMessages', input);
  const messages = [...page.items];
  while (page.nextCursor && messages.length < loadedMessages.length + MAX_PAGE_SIZE) {
    page = await callApi('listMessages', { ...input, cursor: page.nextCursor });
    messages.push(...page.items);
  }

  const deletedIds = new Set(messages.filter(({ deleted }) => deleted).map(({ id }) => id));
  loadedMessages.filter(({ id }) => deletedIds.has(id)).forEach(deleteCachedPhoto);

  // An older page can have been loaded during this reload.
  const olderMessages = page.nextCursor
    ? []
    : getCachedThread(scope).filter(({ sequence }) => sequence < oldestMessage.sequence);
  return [...olderMessages, ...messages.reverse()];
}

export function useThread(scope: ConversationScope): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: getThreadKey(scope),
    queryFn: async ({ queryKey }) => {
      const messages = await loadWithUpdates(queryKey, () => fetchThread(scope));
      queryClient.setQueryData(getRecentKey(scope), messages.slice(-RECENT_MESSAGE_COUNT));
      return messages;
    },
    initialData: () => queryClient.getQueryData<Message[]>(getRecentKey(scope)),
    staleTime: 0,
    gcTime: 0,
    // It compares by index, so prepending a page would copy every message.
    structuralSharing: false,
    meta: MEMORY_ONLY,
  });
}

export async function loadOlderMessages(scope: ConversationScope): Promise<void> {
  const beforeSequence = getCachedThread(scope)[0]?.sequence;
  const messages = await loadWithUpdates(getThreadKey(scope), async () => {
    const input = { ...scope, beforeSequence, limit: OLDER_PAGE_SIZE };
    const { items } = await callApi('listMessages', input);
    const thread = getCachedThread(scope);
    // A reload can have moved the start of the thread.
    return thread[0]?.sequence === beforeSequence ? [...items.reverse(), ...thread] : thread;
  });
  queryClient.setQueryData<Message[]>(getThreadKey(scope), (thread) => thread && messages);
}

export async function joinConversation(conversationId: string): Promise<void> {
  await sendCommand('conversation:join', { conversationId });
}

export function addMessageToThread(message: Message): void {
  const followsGap = (messages: Message[]): boolean =>
    message.sequence > getLastSequence(messages) + 1;
  const hasMissedEvents = followsGap(getCachedThread(message));

  updateLiveQuery<Message[]>(getThreadKey(message), (thread) => insertMessage(thread, message));
  updateLiveQuery<Message[]>(getRecentKey(message), (messages) =>
    followsGap(messages) ? messages : insertMessage(messages, message).slice(-RECENT_MESSAGE_COUNT),
  );
  if (hasMissedEvents) void invalidateQueries(getThreadKey(message));
}

export function eraseMessageInThread(event: SocketEvents['message:deleted']): void {
  for (const queryKey of [getThreadKey(event), getRecentKey(event)]) {
    const cached = queryClient.getQueryData<Message[]>(queryKey)?.find(({ id }) => id === event.id);
    if (cached) deleteCachedPhoto(cached);
    updateLiveQuery<Message[]>(queryKey, (messages) =>
      messages.map((message) => eraseIfMatching(message, event.id)),
    );
  }
}
