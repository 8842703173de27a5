import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../ports';
import { watchActiveBuildingIds } from './buildings';

/** Drops a building's drafts when the membership ends. `startFileCleanupService` deletes their files. */
export function startDraftCleanup<Draft extends { buildingId: string }>(
  store: StoreApi<{ drafts: Draft[] }>,
): Unsubscribe {
  return watchActiveBuildingIds((buildingIds) =>
    store.setState(({ drafts }) => ({
      drafts: drafts.filter((draft) => buildingIds.includes(draft.buildingId)),
    })),
  );
}
