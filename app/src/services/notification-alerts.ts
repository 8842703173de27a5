import type { InboxNotification } from '@lintel/core/contract/notifications';
import type { NotificationCategory } from '@lintel/core/notifications/categories';
import { focusManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../ports';
import type { PushNotification } from '../push-gateway';
import { useLocationStore } from '../stores/location';
import { showErrorToast, showToast } from '../stores/toast';
import { describeNotification } from '../utils/notification-text';
import { callApi } from './client/api';
import type { EventHandlers } from './client/socket';
import { openNotification } from './notifications';

type AlertListener = (alert: PushNotification) => void;

const CHAT_CATEGORIES: NotificationCategory[] = ['directMessages', 'channelMessages'];

const listeners = new Set<AlertListener>();

/** Reports each notification that arrives over the socket and should interrupt the user. */
export function watchAlerts(listener: AlertListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function openAlert({ id }: PushNotification): void {
  callApi('getNotification', { notificationId: id }).then(openNotification).catch(showErrorToast);
}

export function showAlertToast(alert: PushNotification): void {
  showToast(alert.title, { tone: 'info', detail: alert.body, onPress: () => openAlert(alert) });
}

function isAboutVisibleConversation({ category, path }: InboxNotification): boolean {
  return (
    CHAT_CATEGORIES.includes(category) &&
    path === useLocationStore.getState().currentPath &&
    focusManager.isFocused()
  );
}

async function emitAlert(notificationId: string): Promise<void> {
  const notification = await callApi('getNotification', { notificationId });
  if (notification.readAt || isAboutVisibleConversation(notification)) return;
  const alert = { id: notification.id, ...describeNotification(notification) };
  for (const listener of listeners) listener(alert);
}

export const alertEventHandlers: EventHandlers = {
  'notification:new': ({ id, alert }) => alert && emitAlert(id),
};
