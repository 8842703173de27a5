import type { Building } from '@lintel/core/contract/buildings';
import { createUserStore } from './user-stores';

interface BuildingState {
  /** The building that the user has open. */
  building: Building | null;
}

export const useBuildingStore = createUserStore<BuildingState>('building', { building: null });

/** Null unless the user is an active member of the open building. */
export function getActiveBuildingId({ building }: BuildingState): string | null {
  return building?.status === 'active' ? building.id : null;
}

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
