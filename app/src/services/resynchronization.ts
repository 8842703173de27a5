import type { Unsubscribe } from '../ports';
import { getActiveBuildingId, useBuildingStore } from '../stores/building';
import { reportUnexpectedError } from '../utils/errors';
import { reloadUser } from './accounts';
import { invalidateQueries } from './client/query-client';
import { sendCommand, useSocketStore } from './client/socket';

/** Subscribes first and reloads second, so that no change falls between the two. */
async function synchronizeWithServer(): Promise<void> {
  if (!useSocketStore.getState().isConnected) return;
  const buildingId = getActiveBuildingId(useBuildingStore.getState());
  if (buildingId) {
    await sendCommand('building:subscribe', { buildingId }).catch(reportUnexpectedError);
  }
  await Promise.all([reloadUser().catch(reportUnexpectedError), invalidateQueries([])]);
}

/** Events are not replayed, so connecting, reconnecting and switching building all reload. */
export function watchConnection(): Unsubscribe {
  const unsubscribeFromSocket = useSocketStore.subscribe(() => void synchronizeWithServer());
  const unsubscribeFromBuilding = useBuildingStore.subscribe((state, previousState) => {
    if (getActiveBuildingId(state) !== getActiveBuildingId(previousState)) {
      void synchronizeWithServer();
    }
  });
  return () => {
    unsubscribeFromSocket();
    unsubscribeFromBuilding();
  };
}
