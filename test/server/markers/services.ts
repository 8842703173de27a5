import { SERVICE_REQUEST_STATUSES } from '@lintel/core/contract/service-requests';
import { addService, requestService } from '../../support/services';
import type { MarkerSource } from './marker-source';

export const serviceMarkers: MarkerSource = {
  async fillFields({ building, person, createMarker }) {
    const service = await addService(building);
    await requestService(person, service, { text: createMarker('open service request', 'erased') });
    const { id } = await requestService(person, service, {
      text: createMarker('completed service request', 'erased'),
    });
    await building.manager.call('closeServiceRequest', {
      buildingId: building.buildingId,
      requestId: id,
      status: 'done',
      reply: createMarker('service request reply', 'erased'),
    });
  },

  readAsOthers: ({ building: { buildingId, manager } }) =>
    Promise.all(
      SERVICE_REQUEST_STATUSES.map((status) =>
        manager.call('listServiceRequests', { buildingId, status }),
      ),
    ),
};
