import type { InboxNotification } from '@lintel/core/contract/notifications';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocationStore } from '../stores/location';
import { reportUnexpectedError } from '../utils/errors';
import { switchToBuilding } from './buildings';
import { callApi } from './client/api';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, queryClient } from './client/query-client';
import type { EventHandlers } from './client/socket';

const INBOX_KEY = ['notifications'];

// The inbox spans buildings and names other people, so it is not stored on the device.
const NOT_STORED = { maxStoredAgeMs: 0 };

function reloadInbox(): Promise<void> {
  return invalidateQueries(INBOX_KEY);
}

export function useNotifications(): PagedQuery<InboxNotification> {
  return usePagedQuery({
    queryKey: [...INBOX_KEY, 'list'],
    fetchPage: (cursor) => callApi('listNotifications', { cursor }),
    meta: NOT_STORED,
  });
}

export function useNotification(notificationId: string): UseQueryResult<InboxNotification> {
  return useQuery({
    queryKey: ['notification', notificationId],
    queryFn: () => callApi('getNotification', { notificationId }),
    gcTime: 0,
    meta: NOT_STORED,
  });
}

export function useUnreadNotificationCount(): number | undefined {
  return useQuery({
    queryKey: [...INBOX_KEY, 'unreadCount'],
    queryFn: () => callApi('countUnreadNotifications', {}),
  }).data?.count;
}

/** Without `notificationId`, marks all of them. */
export async function markNotificationsRead(notificationId?: string): Promise<void> {
  await callApi('markNotificationsRead', { notificationId });
  await reloadInbox();
}

/** Opens the screen that the notification is about, in its building. */
export async function openNotification(notification: InboxNotification): Promise<void> {
  if (!notification.readAt) markNotificationsRead(notification.id).catch(reportUnexpectedError);
  await switchToBuilding(notification.buildingId);
  useLocationStore.setState({ requestedPath: notification.path });
}

export const notificationEventHandlers: EventHandlers = {
  'notification:new': reloadInbox,
  'notifications:changed': reloadInbox,
  'personal-data:changed': reloadInbox,
  'membership:changed': () => queryClient.removeQueries({ queryKey: INBOX_KEY, type: 'inactive' }),
};
