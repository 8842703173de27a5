import type { QueryState } from './QueryContent';

/** The state of `data`, which is derived from all of `queries`. */
export function combineQueries<Data>(
  queries: QueryState[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    error: queries.find(({ error }) => error)?.error,
    isPaused: queries.some(({ isPaused }) => isPaused),
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => queries.map((query) => query.refetch()),
  };
}
