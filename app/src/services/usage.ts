import type { Usage, UsagePeriod } from '@lintel/core/contract/usage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client/api';
import { getBuildingKey } from './client/query-keys';

export function useUsage(buildingId: string, period: UsagePeriod): UseQueryResult<Usage> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'usage', period),
    queryFn: () => callApi('getUsage', { buildingId, ...period }),
    // No event announces a change, so each visit reloads.
    staleTime: 0,
  });
}
