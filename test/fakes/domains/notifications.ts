import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type {
  notificationEndpoints,
  NotificationRecord,
  NotificationSettings,
} from '@lintel/core/contract/notifications';
import { CATEGORY_NAMES, notificationCategories } from '@lintel/core/notifications/categories';
import type { NotificationFacts, NotificationKind } from '@lintel/core/notifications/kind';
import { notificationKinds, type NotificationKindName } from '@lintel/core/notifications/registry';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getBuildings } from './buildings';
import type { MembershipKey } from './memberships';

const getInboxes = defineState(() => new Map<string, NotificationRecord[]>());
const getSettingsByUserId = defineState(() => new Map<string, NotificationSettings>());

const DEFAULT_SETTINGS = Object.fromEntries(
  CATEGORY_NAMES.map((name) => [name, notificationCategories[name].defaults]),
) as NotificationSettings;

function getInbox(context: FakeContext, userId: string) {
  return getInboxes(context).get(userId) ?? [];
}

function getSettings(context: FakeContext, userId: string) {
  return getSettingsByUserId(context).get(userId) ?? DEFAULT_SETTINGS;
}

export function sendNotification(
  context: FakeContext,
  { buildingId, userId }: MembershipKey,
  kind: NotificationKindName,
  facts: NotificationFacts = {},
) {
  const { category, getPath }: NotificationKind = notificationKinds[kind];
  const building = getBuildings(context).get(buildingId)!;
  const notification: NotificationRecord = {
    id: randomUUID(),
    kind,
    category,
    buildingId,
    buildingName: building.name,
    timezone: building.timezone,
    actorName: null,
    facts,
    count: 1,
    path: getPath(facts),
    createdAt: context.clock.now(),
    readAt: null,
  };
  getInboxes(context).set(userId, [notification, ...getInbox(context, userId)]);
  const { alert } = getSettings(context, userId)[category];
  context.publishEvent({ userIds: [userId] }, 'notification:new', { id: notification.id, alert });
}

export const fakeNotificationHandlers: FakeHandlers<typeof notificationEndpoints> = {
  listNotifications: (context, { userId }, page) => createPage(getInbox(context, userId), page),

  countUnreadNotifications: (context, { userId }) => ({
    count: getInbox(context, userId).filter(({ readAt }) => !readAt).length,
  }),

  getNotification: (context, { userId }, { notificationId }) => {
    const notification = getInbox(context, userId).find(({ id }) => id === notificationId);
    if (!notification) throw new ApiError('not_found', `No notification has id ${notificationId}`);
    return notification;
  },

  markNotificationsRead: (context, { userId }, { notificationId }) => {
    for (const notification of getInbox(context, userId)) {
      if (!notificationId || notification.id === notificationId) {
        notification.readAt ??= context.clock.now();
      }
    }
    context.publishEvent({ userIds: [userId] }, 'notifications:changed', {});
    return {};
  },

  getNotificationSettings: (context, { userId }) => getSettings(context, userId),

  updateNotificationSettings: (context, { userId }, { category, ...delivery }) => {
    const previous = getSettings(context, userId);
    const settings = { ...previous, [category]: { ...previous[category], ...delivery } };
    getSettingsByUserId(context).set(userId, settings);
    return settings;
  },
};
