import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Usage: { type?: string; days?: string } | undefined;
  }
}

export const usageRoutes = {
  Usage: {
    path: 'admin/usage',
    component: deferScreen('UsageScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: { labelKey: 'usage.title', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  },
} satisfies RouteTable;
