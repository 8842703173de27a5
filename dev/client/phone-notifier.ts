import type { Event } from '@notifee/react-native';
import type { Notifier } from './local-push-gateway';

export function createPhoneNotifier(): Notifier {
  // A static import would crash Expo Go, which lacks notifee's native module.
  const notifeeModule = import('@notifee/react-native');
  const pressHandlerById = new Map<string, () => void>();

  void notifeeModule.then(({ default: notifee, EventType }) => {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      const id = detail.notification?.id;
      if (type === EventType.PRESS && id) pressHandlerById.get(id)?.();
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  });

  return {
    getPermission: async () => {
      const { default: notifee, AuthorizationStatus } = await notifeeModule;
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
      return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
    },

    requestPermission: async () => {
      const { default: notifee } = await notifeeModule;
      await notifee.requestPermission();
    },

    showNotification: async (notification, onPress) => {
      const { default: notifee } = await notifeeModule;
      pressHandlerById.set(notification.id, onPress);
      const channelId = await notifee.createChannel({ id: 'default', name: 'Notifications' });
      await notifee.displayNotification({
        ...notification,
        android: { channelId, pressAction: { id: 'default' } },
      });
    },

    clearNotifications: async () => {
      const { default: notifee } = await notifeeModule;
      pressHandlerById.clear();
      await notifee.cancelAllNotifications();
    },
  };
}
