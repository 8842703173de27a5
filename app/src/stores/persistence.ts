import type { StoreApi } from 'zustand';
import type { KeyValueStorage, Unsubscribe } from '../ports';

export type ItemStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** The value stored under `key`, with the store's initial state for the fields that it lacks. */
export async function readStoredState<State extends object>(
  store: StoreApi<State>,
  storage: ItemStorage,
  key: string,
): Promise<State> {
  const json = await storage.getItem(key);
  return { ...store.getInitialState(), ...(JSON.parse(json ?? '{}') as Partial<State>) };
}

/** Loads the store from `key`, then saves every change until the returned function is called. */
export async function persistStore<State extends object>(
  store: StoreApi<State>,
  storage: ItemStorage,
  key: string,
): Promise<Unsubscribe> {
  store.setState(await readStoredState(store, storage, key), true);
  return store.subscribe((state) => void storage.setItem(key, JSON.stringify(state)));
}
