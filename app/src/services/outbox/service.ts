import type { Unsubscribe } from '../../ports';
import { syncStoreAcrossTabs } from '../../stores/tab-sync';
import { watchActiveBuildingIds } from '../buildings';
import { OUTBOX_STORE_KEY, removeOutboxItem, useOutboxStore } from './queue';
import { startOutboxWorker } from './worker';

function retainItems(buildingIds: string[]): void {
  for (const { id, buildingId } of useOutboxStore.getState().items) {
    if (!buildingIds.includes(buildingId)) removeOutboxItem(id);
  }
}

export function startOutboxService(): Unsubscribe {
  const subscriptions = [
    startOutboxWorker(),
    syncStoreAcrossTabs(useOutboxStore, OUTBOX_STORE_KEY),
    watchActiveBuildingIds(retainItems),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}
