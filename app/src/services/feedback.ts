import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import type { FeedbackComment, TopicSummary, ZoneFilter } from '@lintel/core/contract/feedback';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

function reloadFeedback({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'feedback'));
}

export async function createFeedback(input: RequestInput<'createFeedback'>): Promise<void> {
  await callApiIdempotently('createFeedback', input);
  await reloadFeedback(input);
}

export function useFeedbackSummary(buildingId: string): UseQueryResult<TopicSummary[]> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'feedback', 'summary'),
    queryFn: () => fetchAllPages((cursor) => callApi('getFeedbackSummary', { buildingId, cursor })),
  });
}

export function useFeedbackTrend(
  filter: ZoneFilter,
): UseQueryResult<ResponseBody<'getFeedbackTrend'>> {
  return useQuery({
    queryKey: getBuildingKey(filter.buildingId, 'feedback', 'trend', filter),
    queryFn: () => callApi('getFeedbackTrend', filter),
  });
}

export function useFeedbackComments(filter: ZoneFilter): PagedQuery<FeedbackComment> {
  return usePagedQuery({
    queryKey: getBuildingKey(filter.buildingId, 'feedback', 'comments', filter),
    fetchPage: (cursor) => callApi('listFeedbackComments', { ...filter, cursor }),
    // Other people's text is not stored on the device.
    meta: MEMORY_ONLY,
  });
}

export const feedbackEventHandlers: EventHandlers = { 'feedback:changed': reloadFeedback };
