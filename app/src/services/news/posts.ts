import type { NewsPost, PostScope } from '@lintel/core/contract/news';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { mapMissingRecordToNull } from '../../utils/errors';
import { callApi } from '../client/api';
import { usePagedQuery, type PagedQuery } from '../client/pagination';
import { invalidateQueries, queryClient } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import type { EventHandlers } from '../client/socket';
import { deleteCachedImage, prefetchImage } from '../media';

const PAGE_SIZE = 12;

function getPostKey({ buildingId, postId }: PostScope): QueryKey {
  return getBuildingKey(buildingId, 'news', 'post', postId);
}

export function reloadNews({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'news'));
}

/** Makes the detail view of each post, with its image, readable offline before it is opened. */
export function storeNewsPosts(posts: NewsPost[]): void {
  for (const post of posts) {
    const { id: postId, buildingId, imageUrl } = post;
    queryClient.setQueryData(getPostKey({ buildingId, postId }), post);
    if (imageUrl) void prefetchImage(imageUrl, 'full', buildingId);
  }
}

/** The posts on this device, newest first, whichever screen loaded them. */
export function listStoredNewsPosts(buildingId: string): NewsPost[] {
  return queryClient
    .getQueriesData<NewsPost | null>({ queryKey: getBuildingKey(buildingId, 'news', 'post') })
    .flatMap(([, post]) => post ?? [])
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

export function useNewsPosts(buildingId: string): PagedQuery<NewsPost> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'news', 'list'),
    fetchPage: async (cursor) => {
      const page = await callApi('listNewsPosts', { buildingId, cursor, limit: PAGE_SIZE });
      storeNewsPosts(page.items);
      return page;
    },
  });
}

/** The data is null for a deleted post, which replaces its stored copy. */
export function useNewsPost(scope: PostScope): UseQueryResult<NewsPost | null> {
  return useQuery({
    queryKey: getPostKey(scope),
    queryFn: () => callApi('getNewsPost', scope).catch(mapMissingRecordToNull),
  });
}

async function deleteStoredPost(scope: PostScope): Promise<void> {
  const imageUrl = queryClient.getQueryData<NewsPost | null>(getPostKey(scope))?.imageUrl;
  queryClient.setQueryData(getPostKey(scope), null);
  if (imageUrl) await deleteCachedImage(imageUrl, scope.buildingId);
}

export async function deleteNewsPost(scope: PostScope): Promise<void> {
  await callApi('deleteNewsPost', scope);
  await deleteStoredPost(scope);
  void reloadNews(scope);
}

export const newsEventHandlers: EventHandlers = {
  'news:changed': async ({ buildingId, deletedPostId }) => {
    if (deletedPostId) await deleteStoredPost({ buildingId, postId: deletedPostId });
    await reloadNews({ buildingId });
  },
};
