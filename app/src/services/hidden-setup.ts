import type { Unsubscribe } from '../ports';
import { createUserStore } from '../stores/user-stores';
import { watchActiveBuildingIds } from './buildings';

/** The buildings whose set-up steps the manager has hidden from Home. */
const useHiddenSetupStore = createUserStore<{ buildingIds: string[] }>('hidden-setup', {
  buildingIds: [],
});

export function useIsSetupHidden(buildingId: string): boolean {
  return useHiddenSetupStore(({ buildingIds }) => buildingIds.includes(buildingId));
}

export function hideSetup(buildingId: string): void {
  useHiddenSetupStore.setState(({ buildingIds }) => ({
    buildingIds: [...buildingIds, buildingId],
  }));
}

export function startHiddenSetupService(): Unsubscribe {
  return watchActiveBuildingIds((activeIds) =>
    useHiddenSetupStore.setState(({ buildingIds }) => ({
      buildingIds: buildingIds.filter((id) => activeIds.includes(id)),
    })),
  );
}
