import type { PushPermission } from '../push-gateway';
import { createUserStore } from './user-stores';

interface PushState {
  deviceToken: string | null;
  permission: PushPermission;
}

export const usePushStore = createUserStore<PushState>('push', {
  deviceToken: null,
  permission: 'undetermined',
});
