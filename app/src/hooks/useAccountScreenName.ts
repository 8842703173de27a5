import type { StaticScreenName } from '../services/navigation';
import { useBuildingStore } from '../stores/building';
import { useSessionStore } from '../stores/session';

/** The screen with the account's actions in the current state: the parent of a public screen. */
export function useAccountScreenName(): StaticScreenName {
  const user = useSessionStore((state) => state.user);
  const building = useBuildingStore((state) => state.building);
  if (!user) return 'SignIn';
  if (user.deletionRequestedAt) return 'PendingDeletion';
  if (!user.displayName) return 'Name';
  if (!building) return 'BuildingChoice';
  return building.status === 'active' ? 'More' : 'Waiting';
}
