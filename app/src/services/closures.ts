import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import type { Closure, ClosureImpact } from '@lintel/core/contract/closures';
import { formatIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadAfterWrite, reloadBookings } from './bookings';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { fetchAllPages } from './client/pagination';
import { MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

/** The closures that overlap `period` or, without it, all that have not ended. */
export function useClosures(buildingId: string, period?: TimeRange): UseQueryResult<Closure[]> {
  const range = period && formatIsoRange(period);
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'bookings', 'closures', range ?? 'current'),
    queryFn: () =>
      fetchAllPages((cursor) => callApi('listClosures', { buildingId, ...range, cursor })),
  });
}

/** Makes no request while `target` is undefined. */
export function useClosureImpact(
  buildingId: string,
  target: RequestInput<'previewClosure'> | undefined,
): UseQueryResult<ClosureImpact> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'bookings', 'closure-impact', target),
    queryFn: target ? () => callApi('previewClosure', target) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function createClosure(
  request: RequestInput<'createClosure'>,
): Promise<ResponseBody<'createClosure'>> {
  const write = callApiIdempotently('createClosure', request);
  return reloadAfterWrite(request.buildingId, write);
}

export function updateClosure(
  request: RequestInput<'updateClosure'>,
): Promise<ResponseBody<'updateClosure'>> {
  return reloadAfterWrite(request.buildingId, callApi('updateClosure', request));
}

/** Returns the number of cancelled bookings. */
export async function cancelClosureBookings({ id, buildingId }: Closure): Promise<number> {
  const write = callApi('cancelClosureBookings', { buildingId, closureId: id });
  return (await reloadAfterWrite(buildingId, write)).cancelledCount;
}

export async function endClosure({ id, buildingId }: Closure): Promise<void> {
  await reloadAfterWrite(buildingId, callApi('endClosure', { buildingId, closureId: id }));
}

export const closureEventHandlers: EventHandlers = { 'closures:changed': reloadBookings };
