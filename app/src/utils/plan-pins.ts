import type { FloorPlan, PinChange, PlanPoint } from '@lintel/core/contract/floor-plans';
import { clampPoint } from './plan-geometry';

/** A fraction of the plan's width or height. */
const MOVE_STEP = 0.01;

const VECTOR_BY_DIRECTION = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
export type Direction = keyof typeof VECTOR_BY_DIRECTION;

export function movePoint({ x, y }: PlanPoint, direction: Direction, stepCount = 1): PlanPoint {
  const vector = VECTOR_BY_DIRECTION[direction];
  const distance = stepCount * MOVE_STEP;
  return clampPoint({ x: x + vector.x * distance, y: y + vector.y * distance });
}

export function applyPinChange(
  plan: FloorPlan,
  { planId, resourceId, point }: PinChange,
): FloorPlan {
  if (plan.id !== planId) return plan;
  const otherPins = plan.pins.filter((pin) => pin.resourceId !== resourceId);
  return { ...plan, pins: point ? [...otherPins, { ...point, resourceId }] : otherPins };
}

/** Maps each resource id to its point. */
export function indexPins(plan: FloorPlan): Map<string, PlanPoint> {
  return new Map(plan.pins.map(({ resourceId, x, y }) => [resourceId, { x, y }]));
}
