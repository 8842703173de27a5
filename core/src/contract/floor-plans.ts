import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { mediaUrlSchema } from './media';
import { resourceFieldsSchema } from './resources';
import { buildingScopeSchema, createPageSchema, emptySchema, idSchema } from './schemas';

export const MIN_PLAN_SIDE_PIXELS = 300;

const fractionSchema = z.number().min(0).max(1);

const planPointSchema = z.object({ x: fractionSchema, y: fractionSchema });
/** Fractions of the image's width and height, from its top left corner. */
export type PlanPoint = z.infer<typeof planPointSchema>;

const pinSchema = planPointSchema.extend({ resourceId: idSchema });
export type Pin = z.infer<typeof pinSchema>;

const floorPlanSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  floor: z.string(),
  imageUrl: z.string(),
  width: z.int(),
  height: z.int(),
  pins: z.array(pinSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;

const planScopeSchema = buildingScopeSchema.extend({ planId: idSchema });
export type PlanScope = z.infer<typeof planScopeSchema>;

const pinScopeSchema = planScopeSchema.extend({ resourceId: idSchema });
export type PinScope = z.infer<typeof pinScopeSchema>;

export const floorPlanEndpoints = {
  listFloorPlans: {
    summary: 'Lists the floor plans with their pins.',
    method: 'GET',
    path: '/buildings/:buildingId/floor-plans',
    access: 'member',
    input: buildingScopeSchema,
    output: createPageSchema(floorPlanSchema),
  },
  saveFloorPlan: {
    summary: "Sets a floor's image, uploaded as a `document`. An existing plan keeps its pins.",
    method: 'PUT',
    path: '/buildings/:buildingId/floor-plans',
    access: 'manager',
    input: buildingScopeSchema.extend({
      floor: resourceFieldsSchema.shape.floor,
      imageUrl: mediaUrlSchema,
    }),
    output: floorPlanSchema,
    errors: ['media_unavailable', 'unsupported_type', 'image_too_small'],
  },
  deleteFloorPlan: {
    summary: 'Deletes a plan with its image and its pins.',
    method: 'DELETE',
    path: '/buildings/:buildingId/floor-plans/:planId',
    access: 'manager',
    input: planScopeSchema,
    output: emptySchema,
    errors: ['not_found'],
  },
  savePin: {
    summary: 'Places a resource on the plan of its floor, or moves it.',
    method: 'PUT',
    path: '/buildings/:buildingId/floor-plans/:planId/pins/:resourceId',
    access: 'manager',
    input: pinScopeSchema.extend(planPointSchema.shape),
    output: emptySchema,
    errors: ['not_found', 'floor_mismatch'],
  },
  deletePin: {
    summary: 'Removes a resource from a plan.',
    method: 'DELETE',
    path: '/buildings/:buildingId/floor-plans/:planId/pins/:resourceId',
    access: 'manager',
    input: pinScopeSchema,
    output: emptySchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface PinChange extends PinScope {
  /** Null for a deleted pin. */
  point: PlanPoint | null;
}

export interface FloorPlanEvents {
  'floor-plans:changed': { buildingId: string };
  'pin:changed': PinChange;
}
