import { randomUUID } from 'node:crypto';
import { sendTestNotification } from '../../support/notifications';
import type { MarkerSource } from './marker-source';

export const notificationMarkers: MarkerSource = {
  async fillFields({ server, building, person, trackMarker }) {
    const token = randomUUID();
    trackMarker('device token', 'erased', token);
    await person.call('putDeviceToken', { token, platform: 'ios' });
    await person.call('updateNotificationSettings', { category: 'news', email: true });
    await sendTestNotification(server, {
      kind: 'join_requested',
      buildingId: building.id,
      to: 'managers',
      actorId: person.id,
    });
  },

  readAsOthers: ({ building }) => building.manager.call('listNotifications', {}),
};
