import type { RequestInput } from '@lintel/core/contract/api';
import type { ApiClient } from './api-client';
import type { TestBuilding } from './factories';

export const CONCIERGE_FIELDS = {
  kind: 'concierge',
  name: 'Concierge',
  description: 'Parcels, taxis and visitor badges.',
  hours: 'Mon–Fri, 08:00–18:00',
  acceptsRequests: true,
} as const;

export function addService(
  { buildingId, manager }: Pick<TestBuilding, 'buildingId' | 'manager'>,
  fields: Partial<RequestInput<'createService'>> = {},
) {
  return manager.call('createService', { buildingId, ...CONCIERGE_FIELDS, ...fields });
}

export function requestService(
  requester: ApiClient,
  { id: serviceId, buildingId }: { id: string; buildingId: string },
  fields: Partial<RequestInput<'createServiceRequest'>> = {},
) {
  const input = { buildingId, serviceId, text: 'A taxi at five, please.', ...fields };
  return requester.call('createServiceRequest', input);
}
