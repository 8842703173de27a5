import { getMediaId } from '@lintel/core/contract/media';
import { getChannelScope, openDirectScope } from '../../support/chat';
import { sendMessage } from '../../support/chat-server';
import { uploadPhoto } from '../../support/media';
import type { MarkerSource } from './marker-source';

export const chatMarkers: MarkerSource = {
  async fillFields({ server, building, person, colleague, createMarker, trackMarker }) {
    const { buildingId, manager } = building;
    const channel = await getChannelScope(person, buildingId);
    const direct = await openDirectScope(person, buildingId, colleague);

    for (const [name, scope] of Object.entries({ channel, direct })) {
      const photoUrl = await uploadPhoto(person);
      trackMarker(`${name} message photo`, 'hidden', getMediaId(photoUrl));
      const text = createMarker(`${name} message text`, 'message');
      const { id } = await sendMessage(server, person, scope, { text, photoUrl });
      await colleague.call('reportMessage', { ...scope, messageId: id, reason: 'spam' });
    }

    const reply = await sendMessage(server, colleague, direct);
    await person.call('markConversationRead', { ...direct, sequence: reply.sequence });
    await person.call('reportMessage', { ...direct, messageId: reply.id, reason: 'other' });
    await person.call('setPeerBlocked', { ...direct, blocked: true });
    await manager.call('setMemberMuted', { buildingId, userId: person.id, muted: true });
  },

  async readAsOthers({ building: { buildingId, manager }, colleague }) {
    const { items } = await colleague.call('listConversations', { buildingId });
    return Promise.all([
      items,
      ...items.map(({ id }) => colleague.call('listMessages', { buildingId, conversationId: id })),
      manager.call('listMessageReports', { buildingId }),
      manager.call('listMutedMembers', { buildingId }),
    ]);
  },
};
