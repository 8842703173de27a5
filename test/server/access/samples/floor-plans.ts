import { addFloorPlan, addPinnedRoom, uploadPlanImage } from '../../../support/floor-plans';
import type { AccessSamples } from '../sample';

export const floorPlanSamples: AccessSamples = {
  listFloorPlans: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  saveFloorPlan: {
    allowed: 'managers',
    createInput: async ({ buildingId, caller }) => ({
      buildingId,
      floor: '2',
      imageUrl: await uploadPlanImage(caller),
    }),
  },
  deleteFloorPlan: {
    allowed: 'managers',
    createInput: async (context) => ({
      buildingId: context.buildingId,
      planId: (await addFloorPlan(context)).id,
    }),
  },
  savePin: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await addPinnedRoom(context)).scope, x: 0, y: 1 }),
  },
  deletePin: {
    allowed: 'managers',
    createInput: async (context) => (await addPinnedRoom(context)).scope,
  },
};
