import type { closureEndpoints } from '@lintel/core/contract/closures';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runBuildingTransaction } from '../bookings/operations/building-transaction';
import { cancelAffectedBookings, previewClosure } from './operations/affected-bookings';
import { createClosure } from './operations/create-closure';
import { endClosure } from './operations/end-closure';
import { updateClosure } from './operations/update-closure';
import { getClosureRow, listClosures } from './queries/closures';

export const closureHandlers: Handlers<ServerContext, typeof closureEndpoints> = {
  listClosures: ({ db, clock }, caller, input) => listClosures(db, caller, clock.now(), input),

  previewClosure: (context, _caller, input) => previewClosure(context, input),

  createClosure: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      createClosure(transaction, caller, input),
    ),

  updateClosure: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      updateClosure(transaction, caller, input),
    ),

  cancelClosureBookings: (context, caller, { buildingId, closureId }) =>
    runBuildingTransaction(context, buildingId, async (transaction) => {
      const closure = await getClosureRow(transaction.db, buildingId, closureId);
      return { cancelledCount: await cancelAffectedBookings(transaction, caller, closure) };
    }),

  endClosure: (context, caller, { closureId }) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      endClosure(transaction, caller, closureId),
    ),
};
