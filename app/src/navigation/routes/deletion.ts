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
  RequestDeletion: { path: 'delete-account', component: RequestDeletionScreen, access: 'public' },
  PendingDeletion: {
    path: 'deletion-pending',
    component: PendingDeletionScreen,
    access: 'deletionPending',
  },
  Privacy: { path: 'privacy', component: PrivacyScreen, access: 'public' },
} satisfies RouteTable;
