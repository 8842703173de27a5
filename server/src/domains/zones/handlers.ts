import type { Handlers } from '@lintel/core/contract/handlers';
import type { zoneEndpoints } from '@lintel/core/contract/zones';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { createZone, updateZone } from './operations';
import { listZones } from './queries';

export const zoneHandlers: Handlers<ServerContext, typeof zoneEndpoints> = {
  listZones: ({ db }, { role }, input) => listZones(db, role, input),

  createZone: (context, _caller, input) =>
    runTransaction(context, (transaction) => createZone(transaction, input)),

  updateZone: (context, _caller, input) =>
    runTransaction(context, (transaction) => updateZone(transaction, input)),
};
