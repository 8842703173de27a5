import type { Handlers } from '@lintel/core/contract/handlers';
import type { resourceEndpoints } from '@lintel/core/contract/resources';
import type { ServerContext } from '../../context';
import { updateResource } from '../../workflows/update-resource';
import { runBuildingTransaction } from '../bookings/operations/building-transaction';
import { createResource } from './operations';
import { listResources } from './queries';

export const resourceHandlers: Handlers<ServerContext, typeof resourceEndpoints> = {
  listResources: ({ db }, { role }, input) => listResources(db, role, input),

  createResource: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      createResource(transaction, input),
    ),

  updateResource: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      updateResource(transaction, input),
    ),
};
