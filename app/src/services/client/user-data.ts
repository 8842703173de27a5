import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import Constants from 'expo-constants';
import { getPorts, type Unsubscribe } from '../../ports';
import type { ItemStorage } from '../../stores/persistence';
import { attachUserStores } from '../../stores/user-stores';
import { queryClient } from './query-client';

// What the device keeps for the signed-in user: the query cache, the user stores and files.

const USER_KEY_PREFIX = 'lintel:user:';
const MAX_STORED_AGE_MS = 30 * millisecondsInDay;
/** Saving the cache blocks the thread, so it waits until the new data has been painted. */
const SAVE_DELAY_MS = 1000;

/** Also true after a failed refetch, which leaves the earlier data in place. */
function shouldStoreQuery({ state, meta }: Query): boolean {
  const ageMs = Date.now() - state.dataUpdatedAt;
  return state.data !== undefined && ageMs < (meta?.maxStoredAgeMs ?? MAX_STORED_AGE_MS);
}

function changesQueryData(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

async function attachQueryCache(storage: ItemStorage): Promise<Unsubscribe> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 0 }),
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  };
  await persistQueryClientRestore({ ...options, maxAge: MAX_STORED_AGE_MS }).catch(
    getPorts().reportError,
  );
  // No socket was open while the data was stored.
  await queryClient.invalidateQueries();

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  return queryClient.getQueryCache().subscribe((event) => {
    if (!changesQueryData(event)) return;
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      void persistQueryClientSave(options);
    }, SAVE_DELAY_MS);
  });
}

/** Loads the user's data and keeps storing it. The returned function drops it from memory. */
export async function attachUserData(userId: string): Promise<Unsubscribe> {
  const { storage } = getPorts();
  const prefix = `${USER_KEY_PREFIX}${userId}:`;
  let isAttached = true;
  const userStorage: ItemStorage = {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    // A delayed write can fall due after sign-out has wiped the storage.
    setItem: async (key, value) => {
      if (isAttached) await storage.setItem(prefix + key, value);
    },
  };

  const subscriptions = await Promise.all([
    attachUserStores(userStorage),
    attachQueryCache(userStorage),
  ]);
  return () => {
    isAttached = false;
    for (const unsubscribe of subscriptions) unsubscribe();
    queryClient.clear();
  };
}

/** Deletes everything that the device has stored for any user. */
export async function deleteUserData(): Promise<void> {
  const { storage, fileStore } = getPorts();
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(USER_KEY_PREFIX));
  await Promise.all([fileStore.clear(), ...keys.map((key) => storage.removeItem(key))]);
}
