import { computeKeyedHash } from '@lintel/server/crypto';
import { DEFAULT_TIME_ZONE } from '../../support/time';
import type { MarkerSource } from './marker-source';

export const buildingMarkers: MarkerSource = {
  // A building with no other member is erased with the person.
  async fillFields({ server, person, createMarker, trackMarker }) {
    const { id: buildingId } = await person.call('createBuilding', {
      name: createMarker('own building name', 'erased'),
      addressLabel: createMarker('own building address', 'erased'),
      timezone: DEFAULT_TIME_ZONE,
    });
    const { id: resourceId } = await person.call('createResource', {
      buildingId,
      type: 'room',
      name: createMarker('own building room', 'erased'),
      floor: createMarker('former floor in resource_history', 'erased'),
      capacity: 4,
    });
    await person.call('updateResource', { buildingId, resourceId, floor: '1' });
    await person.call('updateBuilding', { buildingId, timezone: 'Europe/Lisbon' });
    trackMarker('own building id, also in building_history', 'erased', buildingId);
    const limiterKey = computeKeyedHash(server.context.config.secretKey, 'rate-limit', person.id);
    trackMarker('new building limiter key', 'erased', limiterKey);
  },

  readAsOthers: ({ colleague }) => colleague.call('listBuildings', {}),
};
