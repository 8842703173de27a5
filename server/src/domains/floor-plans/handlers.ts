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

  deleteFloorPlan: (context, { buildingId }, input) =>
    runLockedTransaction(context, buildingId, (transaction) => deleteFloorPlan(transaction, input)),

  savePin: (context, { buildingId }, input) =>
    runLockedTransaction(context, buildingId, (transaction) => savePin(transaction, input)),

  deletePin: (context, { buildingId }, input) =>
    runLockedTransaction(context, buildingId, (transaction) => deletePin(transaction, input)),
};
