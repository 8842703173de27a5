import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type {
  FloorPlan,
  floorPlanEndpoints,
  PinChange,
  PlanScope,
} from '@lintel/core/contract/floor-plans';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { getResources } from './resources';

const getPlans = defineState(() => new Map<string, FloorPlan>());

function isOnFloor(context: FakeContext, resourceId: string, { floor }: FloorPlan) {
  return getResources(context).get(resourceId)?.floor.toLowerCase() === floor.toLowerCase();
}

function listPlans(context: FakeContext, buildingId: string) {
  return [...getPlans(context).values()]
    .filter((plan) => plan.buildingId === buildingId)
    .map((plan) => ({
      ...plan,
      pins: plan.pins.filter(({ resourceId }) => isOnFloor(context, resourceId, plan)),
    }));
}

function requirePlan(context: FakeContext, { buildingId, planId }: PlanScope) {
  const plan = getPlans(context).get(planId);
  if (plan?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no plan ${planId}`);
  }
  return plan;
}

function changePin(context: FakeContext, change: PinChange) {
  const { buildingId, resourceId, point } = change;
  const plan = requirePlan(context, change);
  plan.pins = plan.pins.filter((pin) => pin.resourceId !== resourceId);
  if (point) plan.pins.push({ resourceId, ...point });
  context.publishEvent({ buildingId }, 'pin:changed', change);
  return {};
}

/** Only the server reads an image's type and size. */
export const fakeFloorPlanHandlers: FakeHandlers<typeof floorPlanEndpoints> = {
  listFloorPlans: (context, { buildingId }) => ({
    items: listPlans(context, buildingId),
    nextCursor: null,
  }),

  saveFloorPlan: (context, { buildingId }, { floor, imageUrl }) => {
    const storedPlan = listPlans(context, buildingId).find(
      (plan) => plan.floor.toLowerCase() === floor.toLowerCase(),
    );
    const newPlan = { id: randomUUID(), buildingId, floor, width: 800, height: 600, pins: [] };
    const plan = { ...(storedPlan ?? newPlan), imageUrl };
    getPlans(context).set(plan.id, plan);
    context.publishEvent({ buildingId }, 'floor-plans:changed', { buildingId });
    return plan;
  },

  deleteFloorPlan: (context, { buildingId }, scope) => {
    getPlans(context).delete(requirePlan(context, scope).id);
    context.publishEvent({ buildingId }, 'floor-plans:changed', { buildingId });
    return {};
  },

  savePin: (context, _caller, { x, y, ...scope }) => {
    if (!isOnFloor(context, scope.resourceId, requirePlan(context, scope))) {
      throw new ApiError('floor_mismatch', `Resource ${scope.resourceId} is on another floor`);
    }
    return changePin(context, { ...scope, point: { x, y } });
  },

  deletePin: (context, _caller, scope) => changePin(context, { ...scope, point: null }),
};
