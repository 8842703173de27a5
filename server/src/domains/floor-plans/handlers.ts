import type { floorPlanEndpoints } from '@lintel/core/contract/floor-plans';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runLockedTransaction } from '../bookings/operations/building-transaction';
import { deleteFloorPlan, deletePin, saveFloorPlan, savePin } from './operations';
import { listFloorPlans } from './queries';

export const floorPlanHandlers: Handlers<ServerContext, typeof floorPlanEndpoints> = {
  listFloorPlans: async ({ db }, { buildingId }) => ({
    items: await listFloorPlans(db, buildingId),
    nextCursor: null,
  }),

  saveFloorPlan: (context, { buildingId, userId }, input) =>
    runLockedTransaction(context, buildingId, (transaction) =>
      saveFloorPlan(transaction, userId, input),
    ),

  deleteFloorPlan: async (context, { buildingId, userId }, input) => {
    await runLockedTransaction(context, buildingId, (transaction) =>
      deleteFloorPlan(transaction, userId, input),
    );
    return {};
  },

  savePin: async (context, { buildingId }, input) => {
    await runLockedTransaction(context, buildingId, (transaction) => savePin(transaction, input));
    return {};
  },

  deletePin: async (context, { buildingId }, input) => {
    await runLockedTransaction(context, buildingId, (transaction) => deletePin(transaction, input));
    return {};
  },
};
