import { ApiError } from '@lintel/core/contract/errors';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { reportUnexpectedError } from '../../utils/errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** How long the result stays on the device for offline use. Defaults to 30 days. */
      maxStoredAgeMs?: number;
    };
  }
}

/** The `meta` of a query whose result is never stored on the device. */
export const MEMORY_ONLY: QueryMeta = { maxStoredAgeMs: 0 };

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportUnexpectedError }),
  mutationCache: new MutationCache({ onError: reportUnexpectedError }),
  defaultOptions: {
    queries: {
      // Socket events invalidate what changes, so results need no eager refetch.
      staleTime: millisecondsInMinute,
      // A collected query is no longer stored for offline use. A timer overflows after 24.8 days.
      gcTime: 24 * millisecondsInDay,
      retry: (failureCount, error) =>
        failureCount === 0 && !(error instanceof ApiError && error.status < 500),
    },
    // By default, TanStack Query holds a write while offline and sends it later.
    mutations: { networkMode: 'always', gcTime: 0 },
    // A stored mutation is restored without its function, and would block all others of its scope.
    dehydrate: { shouldDehydrateMutation: () => false },
  },
});

/** Marks the queries under `queryKey` as stale, and resolves when the visible ones have reloaded. */
export function invalidateQueries(queryKey: QueryKey): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}
