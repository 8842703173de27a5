import type { RequestInput } from '@lintel/core/contract/api';
import type { Zone } from '@lintel/core/contract/zones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { compareNames } from '../utils/text';
import { callApi } from './client/api';
import { fetchAllPages } from './client/pagination';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

function reloadZones({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'zones'));
}

export function useZones(buildingId: string): UseQueryResult<Zone[]> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'zones'),
    queryFn: async () => {
      const zones = await fetchAllPages((cursor) => callApi('listZones', { buildingId, cursor }));
      return zones.sort((a, b) => compareNames(a.name, b.name));
    },
  });
}

export async function createZone(input: RequestInput<'createZone'>): Promise<void> {
  await callApi('createZone', input);
  await reloadZones(input);
}

export async function updateZone(input: RequestInput<'updateZone'>): Promise<void> {
  await callApi('updateZone', input);
  await reloadZones(input);
}

export const zoneEventHandlers: EventHandlers = { 'zones:changed': reloadZones };
