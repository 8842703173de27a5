import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { resourceTypeSchema } from './resources';
import { buildingScopeSchema, fileResponseSchema } from './schemas';

const periodDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '3000', 'Expected a year from 1970 to 2999');

export const bookingExportEndpoints = {
  exportBookings: {
    summary:
      "Returns the confirmed bookings that start from `firstDate` to `lastDate` as CSV, in the building's time.",
    method: 'GET',
    path: '/buildings/:buildingId/bookings/export',
    access: 'manager',
    input: buildingScopeSchema
      .extend({
        firstDate: periodDateSchema,
        lastDate: periodDateSchema,
        type: resourceTypeSchema.optional(),
      })
      .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
        path: ['lastDate'],
        error: 'Expected firstDate or a later date',
      }),
    output: fileResponseSchema,
  },
} as const satisfies EndpointTable;
