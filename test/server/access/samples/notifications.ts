import { randomUUID } from 'node:crypto';
import { sendTestNotification } from '../../../support/notifications';
import { setMembership } from '../../../support/stored-users';
import type { AccessSamples } from '../sample';

export const notificationSamples: AccessSamples = {
  listNotifications: { allowed: 'signed_in', createInput: () => ({}) },
  countUnreadNotifications: { allowed: 'signed_in', createInput: () => ({}) },
  getNotification: {
    allowed: 'signed_in',
    refusals: { employee: 'not_found', manager: 'not_found' },
    createInput: async ({ server, buildingId, caller }) => {
      const id = randomUUID();
      await setMembership(server, buildingId, caller.id);
      await sendTestNotification(server, { id, buildingId, to: [caller.id] });
      return { notificationId: id };
    },
  },
  markNotificationsRead: { allowed: 'signed_in', createInput: () => ({}) },
  getNotificationSettings: { allowed: 'signed_in', createInput: () => ({}) },
  updateNotificationSettings: {
    allowed: 'signed_in',
    createInput: () => ({ category: 'news', email: true }),
  },
  putDeviceToken: {
    allowed: 'signed_in',
    createInput: () => ({ token: randomUUID(), platform: 'android' }),
  },
};
