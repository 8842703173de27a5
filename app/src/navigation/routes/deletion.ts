import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    RequestDeletion: undefined;
    PendingDeletion: undefined;
    Privacy: undefined;
  }
}

export const deletionRoutes = {
  RequestDeletion: {
    path: 'delete-account',
    component: deferScreen('RequestDeletionScreen'),
    access: 'public',
    paletteItem: { labelKey: 'deletion.title', icon: 'trash-outline' },
  },
  PendingDeletion: {
    path: 'deletion-pending',
    component: deferScreen('PendingDeletionScreen'),
    access: 'deletionPending',
  },
  Privacy: {
    path: 'privacy',
    component: deferScreen('PrivacyScreen'),
    access: 'public',
    paletteItem: { labelKey: 'privacy.title', icon: 'shield-checkmark-outline' },
  },
} satisfies RouteTable;
