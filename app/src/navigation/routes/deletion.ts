import { PendingDeletionScreen } from '../../screens/deletion/PendingDeletionScreen';
import { PrivacyScreen } from '../../screens/deletion/PrivacyScreen';
import { RequestDeletionScreen } from '../../screens/deletion/RequestDeletionScreen';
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
    component: RequestDeletionScreen,
    access: 'public',
    paletteItem: { labelKey: 'deletion.title', icon: 'trash-outline' },
  },
  PendingDeletion: {
    path: 'deletion-pending',
    component: PendingDeletionScreen,
    access: 'deletionPending',
  },
  Privacy: {
    path: 'privacy',
    component: PrivacyScreen,
    access: 'public',
    paletteItem: { labelKey: 'privacy.title', icon: 'shield-checkmark-outline' },
  },
} satisfies RouteTable;
