import { usePendingMemberCount } from '../../services/members';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Admin: undefined;
    Members: { status?: string; sheet?: string } | undefined;
    Resources: { type?: string } | undefined;
  }
}

export const adminRoutes = {
  Admin: {
    path: 'admin',
    component: deferScreen('AdminScreen'),
    access: 'manager',
    parent: 'More',
    menuItem: {
      labelKey: 'admin.overview',
      icon: 'speedometer-outline',
      activeIcon: 'speedometer',
    },
  },
  Members: {
    path: 'admin/members',
    component: deferScreen('MembersScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'members.title',
      icon: 'people-outline',
      activeIcon: 'people',
      useBadgeCount: usePendingMemberCount,
    },
  },
  Resources: {
    path: 'admin/resources',
    component: deferScreen('ResourcesScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: { labelKey: 'resources.title', icon: 'business-outline', activeIcon: 'business' },
  },
} satisfies RouteTable;
