import type { StoreApi } from 'zustand';
import { getPorts, type Unsubscribe } from '../ports';
import { readStoredState } from './persistence';
import { getCurrentUserId } from './session';

/** Browser tabs share a user store's storage; without this, each would overwrite the others' state. */
export function syncStoreAcrossTabs<State extends object>(
  store: StoreApi<State>,
  storeKey: string,
): Unsubscribe | undefined {
  const { storage } = getPorts();
  return storage.onExternalChange?.(async (key) => {
    if (key?.endsWith(`${getCurrentUserId()}:${storeKey}`)) {
      store.setState(await readStoredState(store, storage, key));
    }
  });
}
