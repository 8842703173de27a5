import type { Event, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifier, PressListener } from './local-push-gateway';

export function createPhoneNotifier(onPress: PressListener): Notifier {
  // A static import would crash Expo Go, which lacks notifee's native module.
  const notifeeModule = import('@notifee/react-native');

  function reportPress({ id, title = '', body = '' }: Notification = {}): void {
    if (id) onPress({ id, title, body });
  }

  void notifeeModule.then(async ({ default: notifee, EventType }) => {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) reportPress(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      reportPress((await notifee.getInitialNotification())?.notification);
    }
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

    showNotification: async (notification) => {
      const { default: notifee, AndroidImportance } = await notifeeModule;
      // By default a notification is silent, and Android shows no banner for it.
      const channelId = await notifee.createChannel({
        id: 'default',
        name: 'Notifications',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        ...notification,
        android: { channelId, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      });
    },

    clearNotifications: async () => {
      const { default: notifee } = await notifeeModule;
      await notifee.cancelAllNotifications();
    },
  };
}
