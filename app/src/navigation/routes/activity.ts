import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Activity: { subject?: string } | undefined;
  }
}

export const activityRoutes = {
  Activity: {
    path: 'admin/activity',
    component: deferScreen('ActivityScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'activity.title', icon: 'time-outline' },
  },
} satisfies RouteTable;
