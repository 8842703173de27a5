import { NotificationLinkScreen } from '../../screens/notifications/NotificationLinkScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Notifications: undefined;
    NotificationLink: { notificationId: string };
    NotificationSettings: undefined;
  }
}

export const notificationRoutes = {
  Notifications: {
    path: 'notifications',
    component: NotificationsScreen,
    access: 'member',
    parent: 'Home',
    paletteItem: { labelKey: 'notifications.title', icon: 'notifications-outline' },
  },
  NotificationLink: {
    path: 'notifications/:notificationId',
    component: NotificationLinkScreen,
    access: 'user',
  },
  NotificationSettings: {
    path: 'more/notifications',
    component: NotificationSettingsScreen,
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'notifications.settings.title', icon: 'options-outline' },
  },
} satisfies RouteTable;
