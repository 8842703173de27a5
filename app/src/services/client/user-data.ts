import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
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

/** Also true after a failed refetch, which leaves the earlier data in place. */
function shouldStoreQuery({ state, meta }: Query): boolean {
  const ageMs = Date.now() - state.dataUpdatedAt;
  return state.data !== undefined && ageMs < (meta?.maxStoredAgeMs ?? MAX_STORED_AGE_MS);
}

async function attachQueryCache(storage: ItemStorage): Promise<Unsubscribe> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: Constants.expoConfig?.version,
  };
  await persistQueryClientRestore({ ...options, maxAge: MAX_STORED_AGE_MS }).catch(
    getPorts().reportError,
  );
  // No socket was open while the data was stored.
  await queryClient.invalidateQueries();
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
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
    // A throttled write can fall due after sign-out has wiped the storage.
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
