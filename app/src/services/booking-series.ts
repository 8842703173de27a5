import type { RequestInput } from '@lintel/core/contract/api';
import type { Occurrence } from '@lintel/core/contract/booking-series';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadAfterWrite } from './bookings';
import { callApi } from './client/api';
import { sendIdempotently } from './client/idempotency';
import { getBuildingKey } from './client/query-keys';

export function useSeriesPreview(
  input: RequestInput<'previewSeries'>,
): UseQueryResult<Occurrence[]> {
  return useQuery({
    queryKey: getBuildingKey(input.buildingId, 'bookings', 'series-preview', input),
    queryFn: async () => (await callApi('previewSeries', input)).occurrences,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { maxStoredAgeMs: 0 },
  });
}

export async function createSeries(request: RequestInput<'createSeries'>): Promise<Occurrence[]> {
  const write = sendIdempotently(request, (input) => callApi('createSeries', input));
  return (await reloadAfterWrite(request.buildingId, write)).occurrences;
}
