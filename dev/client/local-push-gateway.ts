import type { Unsubscribe } from '@lintel/app/src/ports';
import type { PushGateway, PushNotification, PushPermission } from '@lintel/app/src/push-gateway';
import { callApi } from '@lintel/app/src/services/client/api';
import { showAlertToast, watchAlerts } from '@lintel/app/src/services/notification-alerts';
import { reportUnexpectedError } from '@lintel/app/src/utils/errors';
import { Platform } from 'react-native';

export type PressListener = (notification: PushNotification) => void;

/** A platform's API for local notifications. */
export interface Notifier {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<unknown>;
  /** Replaces a notification with the same id. */
  showNotification(notification: PushNotification): Promise<void>;
  clearNotifications(): Promise<void>;
}

/**
 * Stands in for a push vendor: each alert that arrives over the app's socket becomes an in-app
 * banner and a local notification. It therefore cannot reach a closed app.
 */
export function createLocalPushGateway(
  createNotifier: (onPress: PressListener) => Notifier,
): PushGateway {
  const handlers = new Set<PressListener>();
  /** A press that launches the app arrives before the session is restored. */
  let unhandledPress: PushNotification | undefined;
  let stopDelivery: Unsubscribe | undefined;
  let permissionRequest: Promise<unknown> | undefined;

  const notifier = createNotifier((notification) => {
    if (handlers.size === 0) unhandledPress = notification;
    for (const handler of handlers) handler(notification);
  });

  function deliverNotification(notification: PushNotification): void {
    showAlertToast(notification);
    notifier.showNotification(notification).catch(reportUnexpectedError);
  }

  return {
    register: async (token) => {
      stopDelivery ??= watchAlerts(deliverNotification);
      callApi('putDeviceToken', { token, platform: Platform.OS }).catch(reportUnexpectedError);
      // Once per launch: closing Android's prompt refocuses the app, which registers again.
      permissionRequest ??= notifier.requestPermission();
      await permissionRequest;
      return notifier.getPermission();
    },

    // The server deletes the token together with the session.
    unregister: async () => {
      stopDelivery?.();
      stopDelivery = undefined;
      await notifier.clearNotifications();
    },

    onNotification: (handler) => {
      handlers.add(handler);
      if (unhandledPress) handler(unhandledPress);
      unhandledPress = undefined;
      return () => handlers.delete(handler);
    },
  };
}
