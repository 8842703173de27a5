import type { Handlers } from '@lintel/core/contract/handlers';
import type { zoneEndpoints } from '@lintel/core/contract/zones';
import type { ServerContext } from '../../context';
import { createZone, updateZone } from './operations';
import { listZones } from './queries';

export const zoneHandlers: Handlers<ServerContext, typeof zoneEndpoints> = {
  listZones: ({ db }, { role }, input) => listZones(db, role, input),
  createZone: (context, _caller, input) => createZone(context, input),
  updateZone: (context, _caller, input) => updateZone(context, input),
};
