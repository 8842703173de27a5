import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  fullPageFields,
  idSchema,
  nameSchema,
} from './schemas';

export const zoneFieldsSchema = z.object({
  name: nameSchema,
  floor: createTextSchema(40),
});

const zoneSchema = zoneFieldsSchema.extend({
  id: idSchema,
  buildingId: idSchema,
  active: z.boolean(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const zoneEndpoints = {
  listZones: {
    summary: 'Lists zones by name. Managers also get the deactivated ones.',
    method: 'GET',
    path: '/buildings/:buildingId/zones',
    access: 'member',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(zoneSchema),
  },
  createZone: {
    summary: 'Adds a zone. Floor and name are unique together.',
    method: 'POST',
    path: '/buildings/:buildingId/zones',
    status: 201,
    access: 'manager',
    input: zoneFieldsSchema.extend({ buildingId: idSchema }),
    output: zoneSchema,
    errors: ['duplicate_zone'],
  },
  updateZone: {
    summary: 'Edits, deactivates or reactivates a zone. Its feedback stays.',
    method: 'PATCH',
    path: '/buildings/:buildingId/zones/:zoneId',
    access: 'manager',
    input: zoneFieldsSchema
      .partial()
      .extend({ buildingId: idSchema, zoneId: idSchema, active: z.boolean().optional() }),
    output: zoneSchema,
    errors: ['not_found', 'duplicate_zone'],
  },
} as const satisfies EndpointTable;

export interface ZoneEvents {
  'zones:changed': { buildingId: string };
}
