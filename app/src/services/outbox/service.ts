import type { Unsubscribe } from '../../ports';
import { syncStoreAcrossTabs } from '../../stores/tab-sync';
import { watchActiveBuildingIds } from '../buildings';
import { OUTBOX_STORE_KEY, removeOutboxItem, useOutboxStore } from './queue';
import { startOutboxWorker } from './worker';

function retainItems(buildingIds: string[]): void {
  for (const { id, buildingId } of useOutboxStore.getState().items) {
    if (buildingId !== null && !buildingIds.includes(buildingId)) removeOutboxItem(id);
  }
}

export function startOutboxService(): Unsubscribe {
  const subscriptions = [
    // Two workers, so that a message never waits for the upload of a large document.
    startOutboxWorker('photo'),
    startOutboxWorker('document'),
    syncStoreAcrossTabs(useOutboxStore, OUTBOX_STORE_KEY),
    watchActiveBuildingIds(retainItems),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}
