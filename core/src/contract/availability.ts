import { z } from 'zod';
import type { UnixRange } from '../rules/time-ranges';
import type { ProcedureTable } from './endpoint';
import { RESOURCE_TYPES, resourceTypeSchema, type ResourceType } from './resources';
import { buildingScopeSchema, emptySchema } from './schemas';

export const availabilityCommands = {
  'availability:subscribe': {
    summary: 'Replaces the resource types for which the socket receives `availability:changed`.',
    access: 'member',
    input: buildingScopeSchema.extend({
      types: z.array(resourceTypeSchema).max(RESOURCE_TYPES.length),
    }),
    output: emptySchema,
  },
} as const satisfies ProcedureTable;

/** One range of one resource became busy or free. It never identifies a booking or its owner. */
export interface AvailabilityChange {
  buildingId: string;
  type: ResourceType;
  resourceId: string;
  range: UnixRange;
  isBusy: boolean;
}

export interface AvailabilityEvents {
  'availability:changed': AvailabilityChange;
}
