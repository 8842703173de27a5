import type { Building } from '@lintel/core/contract/buildings';
import type { Unsubscribe } from '../ports';
import { createUserStore } from '../stores/user-stores';
import { reportUnexpectedError } from '../utils/errors';
import { observeBuildingList, reloadBuildings } from './buildings';
import { invalidateQueries, queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';
import { resetImageCache } from './media';

// Drops the names and photos of people who have requested deletion from this device.

/** The `personalDataRevision` of each building, as of its cached data. */
const useRevisionStore = createUserStore<Record<string, number>>('personal-data-revisions', {});

async function dropBuildingCache(buildingId: string): Promise<void> {
  const queryKey = getBuildingKey(buildingId);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  await Promise.all([invalidateQueries(queryKey), resetImageCache()]);
}

function dropOutdatedCaches(buildings: Building[]): void {
  const cachedRevisions = useRevisionStore.getState();
  const revisions: Record<string, number> = {};
  for (const { id, personalDataRevision } of buildings) {
    revisions[id] = personalDataRevision;
    if (id in cachedRevisions && cachedRevisions[id] !== personalDataRevision) {
      dropBuildingCache(id).catch(reportUnexpectedError);
    }
  }
  useRevisionStore.setState(revisions, true);
}

/** Compares revisions, so that it also covers a request that was made while the app was closed. */
export function startPersonalDataService(): Unsubscribe {
  return observeBuildingList(dropOutdatedCaches);
}

export const personalDataEventHandlers: EventHandlers = {
  'personal-data:changed': reloadBuildings,
};
