import { getBuildingRoom, getUserRoom, type Audience } from '../../socket/audience';
import { listParticipantIds } from './queries/conversations';
import type { ConversationRow } from './tables';

export function getConversationRoom(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/**
 * Besides the sockets that joined the conversation, this has those that show its unread count: the
 * building's subscribers for the channel, and every socket of the two members otherwise.
 */
export function targetConversation(conversation: ConversationRow): Audience {
  const { id, buildingId, type } = conversation;
  const memberRooms =
    type === 'building'
      ? [getBuildingRoom(buildingId)]
      : listParticipantIds(conversation).map(getUserRoom);
  return { rooms: [getConversationRoom(id), ...memberRooms], membership: { buildingId } };
}
