import type { TimeZone } from '@lintel/core/contract/time-zones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client/api';
import { MEMORY_ONLY } from './client/query-client';

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () => (await callApi('listTimeZones', {})).items,
    meta: MEMORY_ONLY,
  });
}
