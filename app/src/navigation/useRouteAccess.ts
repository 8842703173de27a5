import type { User } from '@lintel/core/contract/accounts';
import type { Building } from '@lintel/core/contract/buildings';
import { useBuildingStore } from '../stores/building';
import { useSessionStore } from '../stores/session';
import type { RouteAccess } from './route';

/** The app opens on the first route of the first level. */
export function listAccessLevels(user: User | null, building: Building | null): RouteAccess[] {
  if (!user) return ['signedOut', 'public'];
  if (user.deletionRequestedAt) return ['deletionPending', 'public'];
  if (!user.displayName) return ['unnamed', 'public'];
  if (!building) return ['user', 'public'];
  if (building.status !== 'active') return ['pending', 'user', 'public'];
  return building.role === 'manager'
    ? ['member', 'manager', 'user', 'public']
    : ['member', 'user', 'public'];
}

interface RouteAccessState {
  levels: RouteAccess[];
  /** Changes whenever the open screens belong to another user or building and must close. */
  resetKey: string;
}

export function useRouteAccess(): RouteAccessState {
  const user = useSessionStore((state) => state.user);
  const building = useBuildingStore((state) => state.building);
  const levels = listAccessLevels(user, building);
  return { levels, resetKey: user ? `${user.id}:${building?.id}:${levels[0]}` : 'signedOut' };
}
