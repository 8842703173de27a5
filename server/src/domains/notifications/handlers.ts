import { ApiError } from '@lintel/core/contract/errors';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { notificationEndpoints } from '@lintel/core/contract/notifications';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { putDeviceToken } from './operations/device-tokens';
import { markNotificationsRead } from './operations/inbox';
import { countUnreadNotifications, findNotification, listNotifications } from './queries/inbox';
import { getNotificationSettings, upsertNotificationSetting } from './queries/settings';

export const notificationHandlers: Handlers<ServerContext, typeof notificationEndpoints> = {
  listNotifications: ({ db }, { userId }, page) => listNotifications(db, userId, page),

  countUnreadNotifications: ({ db }, { userId }) => countUnreadNotifications(db, userId),

  getNotification: async ({ db }, { userId }, { notificationId }) => {
    const notification = await findNotification(db, { userId, notificationId });
    if (!notification) {
      throw new ApiError('not_found', `The caller has no notification ${notificationId}`);
    }
    return notification;
  },

  markNotificationsRead: (context, { userId }, { notificationId }) =>
    markNotificationsRead(context, userId, notificationId),

  getNotificationSettings: ({ db }, { userId }) => getNotificationSettings(db, userId),

  updateNotificationSettings: async ({ db }, { userId }, setting) => {
    await upsertNotificationSetting(db, userId, setting);
    return getNotificationSettings(db, userId);
  },

  putDeviceToken: (context, caller, input) =>
    runTransaction(context, (transaction) => putDeviceToken(transaction, caller, input)),
};
