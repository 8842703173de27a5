import type { Page } from '@lintel/core/contract/schemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './query-client';

type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: FetchPage<Item>;
  enabled?: boolean;
  meta?: QueryMeta;
  /** Shows the previous key's items while the next key loads, as when a search term changes. */
  keepsPreviousItems?: boolean;
}

interface PagingOptions<Item> {
  queryFn(context: { pageParam: string | null }): Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam(page: Page<Item>): string | null;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

function createPagingOptions<Item>(fetchPage: FetchPage<Item>): PagingOptions<Item> {
  return {
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A list that loads page by page; `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    ...createPagingOptions(fetchPage),
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
}

/** The cached items of all lists under `queryKey`, those of the latest response first. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) =>
      state.data ? flattenPages(state.data as InfiniteData<Page<Item>>) : [],
    );
}

/** Loads a stale list into the cache, whether or not a screen shows it. */
export function prefetchPagedQuery<Item>({
  queryKey,
  fetchPage,
}: Pick<PagedQueryOptions<Item>, 'queryKey' | 'fetchPage'>): Promise<void> {
  return queryClient.prefetchInfiniteQuery({ queryKey, ...createPagingOptions(fetchPage) });
}

export async function fetchAllPages<Item>(fetchPage: FetchPage<Item>): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
