import type { RequestInput } from '@lintel/core/contract/api';
import type { ListedService } from '@lintel/core/contract/services';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

/** Also reloads the service requests, whose keys share this prefix. */
export function reloadServices({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'services'));
}

export function useServices(
  buildingId: string,
  include: RequestInput<'listServices'>['include'],
): PagedQuery<ListedService> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'services', 'list', include),
    fetchPage: (cursor) => callApi('listServices', { buildingId, include, cursor }),
  });
}

export async function createService(input: RequestInput<'createService'>): Promise<void> {
  await callApiIdempotently('createService', input);
  await reloadServices(input);
}

export async function updateService(input: RequestInput<'updateService'>): Promise<void> {
  await callApi('updateService', input);
  await reloadServices(input);
}

export const serviceEventHandlers: EventHandlers = { 'services:changed': reloadServices };
