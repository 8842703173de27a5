import { useOpenServiceRequestCount } from '../../services/service-requests';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Services: undefined;
    MyServiceRequests: undefined;
    ServiceQueue: { status?: string } | undefined;
    ManageServices: undefined;
  }
}

export const serviceRoutes = {
  Services: {
    path: 'services',
    component: deferScreen('ServicesScreen'),
    access: 'member',
    menuItem: { labelKey: 'services.title', icon: 'cafe-outline', activeIcon: 'cafe' },
  },
  MyServiceRequests: {
    path: 'services/requests',
    component: deferScreen('MyServiceRequestsScreen'),
    access: 'member',
    parent: 'Services',
    paletteItem: { labelKey: 'serviceRequests.mine.title', icon: 'file-tray-outline' },
  },
  ServiceQueue: {
    path: 'admin/service-requests',
    component: deferScreen('ServiceQueueScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'serviceRequests.queue.title',
      icon: 'file-tray-outline',
      activeIcon: 'file-tray',
      useBadgeCount: useOpenServiceRequestCount,
    },
  },
  ManageServices: {
    path: 'admin/services',
    component: deferScreen('ManageServicesScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'services.manage', icon: 'cafe-outline' },
  },
} satisfies RouteTable;
