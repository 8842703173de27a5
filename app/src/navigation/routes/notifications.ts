import { deferScreen } from '../defer-screen';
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
    component: deferScreen('NotificationsScreen'),
    access: 'member',
    parent: 'Home',
    paletteItem: { labelKey: 'notifications.title', icon: 'notifications-outline' },
  },
  NotificationLink: {
    path: 'notifications/:notificationId',
    component: deferScreen('NotificationLinkScreen'),
    access: 'user',
  },
  NotificationSettings: {
    path: 'more/notifications',
    component: deferScreen('NotificationSettingsScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'notifications.settings.title', icon: 'options-outline' },
  },
} satisfies RouteTable;
