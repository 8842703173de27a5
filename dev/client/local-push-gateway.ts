import type { Unsubscribe } from '@lintel/app/src/ports';
import type { PushGateway, PushNotification, PushPermission } from '@lintel/app/src/push-gateway';
import { callApi } from '@lintel/app/src/services/client/api';
import { showAlertToast, watchAlerts } from '@lintel/app/src/services/notification-alerts';
import { reportUnexpectedError } from '@lintel/app/src/utils/errors';
import { Platform } from 'react-native';

/** A platform's API for local notifications. */
export interface Notifier {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<unknown>;
  /** Replaces a notification with the same id. */
  showNotification(notification: PushNotification, onPress: () => void): Promise<void>;
  clearNotifications(): Promise<void>;
}

/**
 * Stands in for a push vendor: each alert that arrives over the app's socket becomes an in-app
 * banner and a local notification. It therefore cannot reach a closed app.
 */
export function createLocalPushGateway(notifier: Notifier): PushGateway {
  const handlers = new Set<(notification: PushNotification) => void>();
  let stopDelivery: Unsubscribe | undefined;
  let permissionRequest: Promise<unknown> | undefined;

  function deliverNotification(notification: PushNotification): void {
    showAlertToast(notification);
    notifier
      .showNotification(notification, () => handlers.forEach((handler) => handler(notification)))
      .catch(reportUnexpectedError);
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
      return () => handlers.delete(handler);
    },
  };
}
