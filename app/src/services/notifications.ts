import type { InboxNotification } from '@lintel/core/contract/notifications';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Unsubscribe } from '../ports';
import { useLocationStore } from '../stores/location';
import { reportUnexpectedError } from '../utils/errors';
import { observeBuildingList, switchToBuilding } from './buildings';
import { callApi } from './client/api';
import { prefetchPagedQuery, usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, MEMORY_ONLY, queryClient } from './client/query-client';
import type { EventHandlers } from './client/socket';

const INBOX_KEY = ['notifications'];

const inboxQuery = {
  queryKey: [...INBOX_KEY, 'list'],
  fetchPage: (cursor: string | undefined) => callApi('listNotifications', { cursor }),
};

/** The stored inbox names people and buildings, so it follows the server even while closed. */
function refreshStoredInbox(): void {
  if (queryClient.getQueryData(inboxQuery.queryKey)) void prefetchPagedQuery(inboxQuery);
}

async function reloadInbox(): Promise<void> {
  await invalidateQueries(INBOX_KEY);
  refreshStoredInbox();
}

/** The building list reloads on every connection, which covers the events that were missed. */
export function startStoredInboxService(): Unsubscribe {
  return observeBuildingList(refreshStoredInbox);
}

export function useNotifications(): PagedQuery<InboxNotification> {
  return usePagedQuery(inboxQuery);
}

export function useNotification(notificationId: string): UseQueryResult<InboxNotification> {
  return useQuery({
    queryKey: ['notification', notificationId],
    queryFn: () => callApi('getNotification', { notificationId }),
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useUnreadNotificationCount(): number | undefined {
  return useQuery({
    queryKey: [...INBOX_KEY, 'unread-count'],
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
