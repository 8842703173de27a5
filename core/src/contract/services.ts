import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  pageFields,
} from './schemas';

export const SERVICE_KINDS = ['canteen', 'concierge', 'sport', 'other'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export const serviceFieldsSchema = z.object({
  kind: z.enum(SERVICE_KINDS),
  name: nameSchema,
  description: createTextSchema(1000),
  hours: createTextSchema(200),
  /** A canteen's menu or any other service's further information, one item per line. */
  info: createTextSchema(3000),
  acceptsRequests: z.boolean(),
  active: z.boolean(),
});

const serviceSchema = serviceFieldsSchema.extend({ id: idSchema, buildingId: idSchema });
export type Service = z.infer<typeof serviceSchema>;

const listedServiceSchema = serviceSchema.extend({ ownOpenRequestCount: z.int() });
export type ListedService = z.infer<typeof listedServiceSchema>;

export const serviceEndpoints = {
  listServices: {
    summary: 'Lists services by name. Only managers get deactivated ones.',
    method: 'GET',
    path: '/buildings/:buildingId/services',
    access: 'member',
    input: buildingScopeSchema.extend({
      include: z.enum(['active', 'all']).default('all'),
      ...pageFields,
    }),
    output: createPageSchema(listedServiceSchema),
  },
  createService: {
    summary: 'Adds a service.',
    method: 'POST',
    path: '/buildings/:buildingId/services',
    status: 201,
    access: 'manager',
    input: serviceFieldsSchema
      .partial({ info: true, active: true })
      .extend({ buildingId: idSchema, id: idSchema.optional() }),
    output: serviceSchema,
    errors: ['id_conflict'],
  },
  updateService: {
    summary: 'Edits, deactivates or reactivates a service. Its requests stay.',
    method: 'PATCH',
    path: '/buildings/:buildingId/services/:serviceId',
    access: 'manager',
    input: serviceFieldsSchema.partial().extend({ buildingId: idSchema, serviceId: idSchema }),
    output: serviceSchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface ServiceEvents {
  /** A service changed, or a request that the recipient may see. */
  'services:changed': { buildingId: string };
}
