import { getPorts, type Unsubscribe } from '../../ports';
import { readStoredState } from '../../stores/persistence';
import { getCurrentUserId } from '../../stores/session';
import { watchActiveBuildingIds } from '../buildings';
import { OUTBOX_STORE_KEY, removeOutboxItem, useOutboxStore } from './queue';
import { startOutboxWorker } from './worker';

function retainItems(buildingIds: string[]): void {
  for (const { id, buildingId } of useOutboxStore.getState().items) {
    if (!buildingIds.includes(buildingId)) removeOutboxItem(id);
  }
}

/** Browser tabs share the stored queue; without this, each would overwrite the others' items. */
function watchStoredQueue(): Unsubscribe | undefined {
  const { storage } = getPorts();
  return storage.onExternalChange?.(async (key) => {
    if (key?.endsWith(`${getCurrentUserId()}:${OUTBOX_STORE_KEY}`))
      useOutboxStore.setState(await readStoredState(useOutboxStore, storage, key));
  });
}

export function startOutboxService(): Unsubscribe {
  const subscriptions = [
    startOutboxWorker(),
    watchStoredQueue(),
    watchActiveBuildingIds(retainItems),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}
