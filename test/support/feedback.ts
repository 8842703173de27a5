import type { RequestInput } from '@lintel/core/contract/api';
import type { Zone } from '@lintel/core/contract/zones';
import type { ApiClient } from './api-client';

export function addZone(manager: ApiClient, buildingId: string, name = 'Library') {
  return manager.call('createZone', { buildingId, name, floor: '3' });
}

export function rateZone(
  user: ApiClient,
  { id, buildingId }: Zone,
  fields: Partial<RequestInput<'createFeedback'>> = {},
) {
  return user.call('createFeedback', {
    buildingId,
    zoneId: id,
    topic: 'temperature',
    rating: 3,
    ...fields,
  });
}
