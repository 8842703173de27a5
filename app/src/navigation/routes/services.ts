import { ManageServicesScreen } from '../../screens/services/ManageServicesScreen';
import { MyServiceRequestsScreen } from '../../screens/services/MyServiceRequestsScreen';
import { ServiceQueueScreen } from '../../screens/services/ServiceQueueScreen';
import { ServicesScreen } from '../../screens/services/ServicesScreen';
import { useOpenServiceRequestCount } from '../../services/service-requests';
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
    component: ServicesScreen,
    access: 'member',
    menuItem: { labelKey: 'services.title', icon: 'cafe-outline', activeIcon: 'cafe' },
  },
  MyServiceRequests: {
    path: 'services/requests',
    component: MyServiceRequestsScreen,
    access: 'member',
    parent: 'Services',
    paletteItem: { labelKey: 'serviceRequests.mine.title', icon: 'file-tray-outline' },
  },
  ServiceQueue: {
    path: 'admin/service-requests',
    component: ServiceQueueScreen,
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
    component: ManageServicesScreen,
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'services.manage', icon: 'cafe-outline' },
  },
} satisfies RouteTable;
