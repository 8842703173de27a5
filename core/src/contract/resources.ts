import { z } from 'zod';
import { expandNumberedRun, MAX_RUN_LENGTH } from '../rules/numbered-run';
import { normalizeFloor } from '../rules/resource-key';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  fullPageFields,
  idSchema,
  nameSchema,
} from './schemas';

export const MAX_CAPACITY = 200;

export const RESOURCE_TYPES = ['room', 'office', 'parking'] as const;
export const resourceTypeSchema = z.enum(RESOURCE_TYPES);
export type ResourceType = z.infer<typeof resourceTypeSchema>;

export const MAX_EQUIPMENT_ITEMS = 20;
export const equipmentItemSchema = createTextSchema(40).min(1);

export const resourceFieldsSchema = z.object({
  type: resourceTypeSchema,
  name: nameSchema,
  floor: createTextSchema(40).overwrite(normalizeFloor),
  capacity: z.int().min(1).max(MAX_CAPACITY),
  equipment: z.array(equipmentItemSchema).max(MAX_EQUIPMENT_ITEMS),
  active: z.boolean(),
});
export type ResourceFields = z.infer<typeof resourceFieldsSchema>;

export const resourceSchema = resourceFieldsSchema.extend({ id: idSchema, buildingId: idSchema });
export type Resource = z.infer<typeof resourceSchema>;

export const resourceEndpoints = {
  listResources: {
    summary: 'Lists resources by name. Managers also get the deactivated ones.',
    method: 'GET',
    path: '/buildings/:buildingId/resources',
    access: 'member',
    input: buildingScopeSchema.extend({ type: resourceTypeSchema.optional(), ...fullPageFields }),
    output: createPageSchema(resourceSchema),
  },
  createResource: {
    summary: 'Adds a room, office or parking space. Type, floor and name are unique together.',
    method: 'POST',
    path: '/buildings/:buildingId/resources',
    status: 201,
    access: 'manager',
    input: resourceFieldsSchema
      .partial({ equipment: true, active: true })
      .extend({ buildingId: idSchema }),
    output: resourceSchema,
    errors: ['duplicate_resource'],
  },
  createNumberedResources: {
    summary: 'Adds a numbered run, such as P01 to P80. Names that the floor has are skipped.',
    method: 'POST',
    path: '/buildings/:buildingId/resources/numbered',
    status: 201,
    access: 'manager',
    input: resourceFieldsSchema
      .omit({ name: true, active: true })
      .partial({ equipment: true })
      .extend({
        buildingId: idSchema,
        firstName: resourceFieldsSchema.shape.name,
        lastName: resourceFieldsSchema.shape.name,
      })
      .refine(({ firstName, lastName }) => !expandNumberedRun(firstName, lastName).problem, {
        path: ['lastName'],
        error: `Expected firstName with one number raised by less than ${MAX_RUN_LENGTH}`,
      }),
    output: z.object({ createdCount: z.int(), skippedCount: z.int() }),
    errors: ['duplicate_resource'],
  },
  updateResource: {
    summary: 'Edits, deactivates or reactivates a resource. Its bookings stay.',
    method: 'PATCH',
    path: '/buildings/:buildingId/resources/:resourceId',
    access: 'manager',
    input: resourceFieldsSchema.partial().extend({ buildingId: idSchema, resourceId: idSchema }),
    output: resourceSchema,
    errors: ['not_found', 'duplicate_resource', 'resource_has_bookings'],
  },
} as const satisfies EndpointTable;

export interface ResourceEvents {
  'resources:changed': { buildingId: string };
}
