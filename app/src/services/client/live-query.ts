import { hashKey, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

// For queries that socket events update in place. A response can be older than an event that
// arrived while it was in flight, so such updates are applied to the response as well.

/** Must be idempotent, since the response may already include the change. */
type Update<Data> = (data: Data) => Data;

interface PendingLoad {
  queryHash: string;
  updates: unknown[];
}

const pendingLoads = new Set<PendingLoad>();

/** Leaves the cache alone if the query has no data yet. */
export function updateLiveQuery<Data>(queryKey: QueryKey, update: Update<Data>): void {
  for (const { queryHash, updates } of pendingLoads) {
    if (queryHash === hashKey(queryKey)) updates.push(update);
  }
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
}

export async function loadWithUpdates<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
): Promise<Data> {
  const updates: Update<Data>[] = [];
  const pendingLoad = { queryHash: hashKey(queryKey), updates };
  pendingLoads.add(pendingLoad);
  try {
    const loadedData: Data = await loadData();
    return updates.reduce((data, update) => update(data), loadedData);
  } finally {
    pendingLoads.delete(pendingLoad);
  }
}
