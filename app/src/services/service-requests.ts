import type { RequestInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type {
  ServiceRequest,
  ServiceRequestScope,
  ServiceRequestStatus,
} from '@lintel/core/contract/service-requests';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import { useQuery } from '@tanstack/react-query';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import { reloadServices } from './services';

export function useMyServiceRequests(buildingId: string): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'services', 'own-requests'),
    fetchPage: (cursor) => callApi('listOwnServiceRequests', { buildingId, cursor }),
  });
}

export function useServiceQueue(
  buildingId: string,
  status: ServiceRequestStatus,
): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'services', 'queue', status),
    fetchPage: (cursor) => callApi('listServiceRequests', { buildingId, status, cursor }),
    // The queue holds other people's private text.
    meta: MEMORY_ONLY,
  });
}

/** Undefined for an employee. */
export function useOpenServiceRequestCount(building: Building): number | undefined {
  const buildingId = building.id;
  return useQuery({
    queryKey: getBuildingKey(buildingId, 'services', 'open-count', building.role),
    queryFn: () => callApi('countOpenServiceRequests', { buildingId }),
    enabled: isActiveManager(building),
  }).data?.count;
}

export async function createServiceRequest(
  input: RequestInput<'createServiceRequest'>,
): Promise<void> {
  await callApiIdempotently('createServiceRequest', input);
  await reloadServices(input);
}

export async function cancelServiceRequest(scope: ServiceRequestScope): Promise<void> {
  await callApi('cancelServiceRequest', scope);
  await reloadServices(scope);
}

export async function closeServiceRequest(
  input: RequestInput<'closeServiceRequest'>,
): Promise<void> {
  await callApi('closeServiceRequest', input);
  await reloadServices(input);
}
