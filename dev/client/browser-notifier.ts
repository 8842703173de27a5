import type { Notifier, PressListener } from './local-push-gateway';

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

/** Uses the Notification API, because notifee does nothing in a browser. */
export function createBrowserNotifier(onPress: PressListener): Notifier {
  const notificationById = new Map<string, Notification>();
  return {
    getPermission: async () => PERMISSIONS[Notification.permission],

    requestPermission: () => Notification.requestPermission(),

    showNotification: async ({ id, title, body }) => {
      if (Notification.permission !== 'granted') return;
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        onPress({ id, title, body });
      });
      notificationById.set(id, notification);
    },

    clearNotifications: async () => {
      for (const notification of notificationById.values()) notification.close();
      notificationById.clear();
    },
  };
}
