import type { Building } from '@lintel/core/contract/buildings';
import { createUserStore } from './user-stores';

/** The building that the user has open. */
export const useBuildingStore = createUserStore<{ building: Building | null }>('building', {
  building: null,
});

export function selectBuilding(building: Building | null): void {
  useBuildingStore.setState({ building });
}

export function useBuilding(): Building {
  const building = useBuildingStore((state) => state.building);
  if (!building) {
    throw new Error('useBuilding was called on a screen that does not require a building');
  }
  return building;
}
