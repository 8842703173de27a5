import type { Conversation } from '@lintel/core/contract/chat';
import { useConversations } from '../services/chat/conversations';
import { useQueuedMessages } from '../services/chat/messages';
import { useBuilding } from '../stores/building';

/** Leaves out direct conversations that somebody opened but nobody has written in. */
export function useListedConversations(selectedId?: string): Conversation[] | undefined {
  const { id: buildingId } = useBuilding();
  const queuedMessages = useQueuedMessages(buildingId);
  return useConversations(buildingId).data?.filter(
    ({ id, type, lastMessage, sendRestriction }) =>
      type === 'building' ||
      lastMessage !== null ||
      id === selectedId ||
      sendRestriction === 'recipient_blocked' ||
      queuedMessages.some((message) => message.conversationId === id),
  );
}
