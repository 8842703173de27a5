import { useOpenHelpRequestCount } from '../../services/help';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    HelpRequests: undefined;
    NewHelpRequest: { category?: string; location?: string; description?: string } | undefined;
    HelpRequest: { requestId: string };
    HelpQueue:
      { status?: string; category?: string; assignee?: string; requestId?: string } | undefined;
  }
}

export const helpRoutes = {
  HelpRequests: {
    path: 'help',
    component: deferScreen('HelpRequestsScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'help.title', icon: 'help-buoy-outline' },
  },
  NewHelpRequest: {
    path: 'help/new',
    component: deferScreen('NewHelpRequestScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'help.form.title', icon: 'help-buoy-outline' },
  },
  HelpRequest: {
    path: 'help/:requestId',
    component: deferScreen('HelpRequestScreen'),
    access: 'member',
    parent: 'More',
  },
  HelpQueue: {
    path: 'admin/help',
    component: deferScreen('HelpQueueScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'help.queue.title',
      icon: 'help-buoy-outline',
      activeIcon: 'help-buoy',
      useBadgeCount: useOpenHelpRequestCount,
    },
  },
} satisfies RouteTable;
