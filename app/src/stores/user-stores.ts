import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Unsubscribe } from '../ports';
import { persistStore, type ItemStorage } from './persistence';

const storeByKey = new Map<string, StoreApi<object>>();

/**
 * A store whose JSON state survives restarts, belongs to one user and is wiped at sign-out. Call it
 * in a module that is loaded when the app starts: a store that is created later is not attached.
 */
export function createUserStore<State extends object>(
  key: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  storeByKey.set(key, store);
  return store;
}

/** Loads every user store from `storage`. The returned function detaches and resets them. */
export async function attachUserStores(storage: ItemStorage): Promise<Unsubscribe> {
  const subscriptions = await Promise.all(
    [...storeByKey].map(([key, store]) => persistStore(store, storage, key)),
  );
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const store of storeByKey.values()) store.setState(store.getInitialState(), true);
  };
}
