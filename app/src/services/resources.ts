import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import type { Resource } from '@lintel/core/contract/resources';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { compareNames } from '../utils/text';
import { reloadBookings } from './bookings';
import { callApi } from './client/api';
import { fetchAllPages } from './client/pagination';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

export async function reloadResources({ buildingId }: { buildingId: string }): Promise<void> {
  await Promise.all([
    invalidateQueries(getBuildingKey(buildingId, 'resources')),
    reloadBookings({ buildingId }),
  ]);
}

export function useResources(buildingId: string): UseQueryResult<Resource[]> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'resources'),
    queryFn: async () => {
      const resources = await fetchAllPages((cursor) =>
        callApi('listResources', { buildingId, cursor }),
      );
      return resources.sort((a, b) => compareNames(a.name, b.name));
    },
  });
}

export function useHasResources(buildingId: string): UseQueryResult<boolean> {
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'resources', 'exists'),
    queryFn: async () => {
      const { items } = await callApi('listResources', { buildingId, limit: 1 });
      return items.length > 0;
    },
  });
}

export async function createResource(input: RequestInput<'createResource'>): Promise<Resource> {
  const resource = await callApi('createResource', input);
  await reloadResources(resource);
  return resource;
}

export async function createNumberedResources(
  input: RequestInput<'createNumberedResources'>,
): Promise<ResponseBody<'createNumberedResources'>> {
  const counts = await callApi('createNumberedResources', input);
  await reloadResources(input);
  return counts;
}

export async function updateResource(input: RequestInput<'updateResource'>): Promise<Resource> {
  const resource = await callApi('updateResource', input);
  await reloadResources(resource);
  return resource;
}

export const resourceEventHandlers: EventHandlers = { 'resources:changed': reloadResources };
