import type { RequestInput } from '@lintel/core/contract/api';
import type { Occurrence } from '@lintel/core/contract/booking-series';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadAfterWrite } from './bookings';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';

export function useSeriesPreview(
  input: RequestInput<'previewSeries'>,
): UseQueryResult<Occurrence[]> {
  return useQuery({
    queryKey: getBuildingKey(input.buildingId, 'bookings', 'series-preview', input),
    queryFn: async () => (await callApi('previewSeries', input)).occurrences,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export async function createSeries(request: RequestInput<'createSeries'>): Promise<Occurrence[]> {
  const write = callApiIdempotently('createSeries', request);
  return (await reloadAfterWrite(request.buildingId, write)).occurrences;
}
