import { randomUUID } from 'node:crypto';
import type { Zone, zoneEndpoints } from '@lintel/core/contract/zones';
import { defineState, type FakeHandlers } from '../context';
import { createPage } from '../pagination';

const getZones = defineState((): Zone[] => []);

export const fakeZoneHandlers: FakeHandlers<typeof zoneEndpoints> = {
  listZones: (context, { buildingId }, page) => {
    const zones = getZones(context)
      .filter((zone) => zone.buildingId === buildingId)
      .sort((a, b) => a.name.localeCompare(b.name));
    return createPage(zones, page);
  },

  createZone: (context, { buildingId }, fields) => {
    const zone = { ...fields, id: randomUUID(), active: true };
    getZones(context).push(zone);
    context.publishEvent({ buildingId }, 'zones:changed', { buildingId });
    return zone;
  },
};
