import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { resourceSchema, resourceTypeSchema } from './resources';
import { buildingScopeSchema, localDateSchema } from './schemas';

const MAX_USAGE_DAYS = 92;

/** Local dates, both inclusive. */
export interface UsagePeriod {
  from: string;
  to: string;
}

function hasValidLength({ from, to }: UsagePeriod): boolean {
  const dayCount = (Date.parse(to) - Date.parse(from)) / millisecondsInDay + 1;
  return dayCount >= 1 && dayCount <= MAX_USAGE_DAYS;
}

const measuredHoursSchema = z.array(
  z.object({
    /** An ISO weekday: 1 is Monday. */
    weekday: z.int(),
    startMinute: z.int(),
    endMinute: z.int(),
  }),
);
/** The weekly wall-clock hours against which a `share` is measured. */
export type MeasuredHours = z.infer<typeof measuredHoursSchema>;

const bookedTimeFields = {
  /** Within the measured hours. */
  bookedMinutes: z.int(),
  /** From 0 to 1; null if there was no time to book. */
  share: z.number().nullable(),
};

const resourceUsageSchema = resourceSchema
  .pick({ id: true, type: true, name: true, floor: true })
  .extend({
    /** What has become of it. With `type_changed`, `type` is the one that it had. */
    status: z.enum(['active', 'deactivated', 'type_changed']),
    ...bookedTimeFields,
  });
export type ResourceUsage = z.infer<typeof resourceUsageSchema>;

const typeUsageSchema = z.object({
  ...bookedTimeFields,
  resources: z.array(resourceUsageSchema),
  /** The share booked in each hour (0 to 23) of each weekday (Monday first), measured or not. */
  heatMap: z.array(z.array(z.number().nullable())),
});
export type TypeUsage = z.infer<typeof typeUsageSchema>;

const usageSchema = z.object({
  /** Those that applied at the end of the period. */
  measuredHours: measuredHoursSchema,
  /** The last date within the period on which they changed. Earlier time uses the earlier hours. */
  hoursChangedOn: z.string().nullable(),
  types: z.record(resourceTypeSchema, typeUsageSchema),
  /** The dates on which waitlist entries expired without a space, in ascending order. */
  unmetParking: z.array(z.object({ date: z.string(), requestCount: z.int() })),
});
export type Usage = z.infer<typeof usageSchema>;

export const usageEndpoints = {
  getUsage: {
    summary: 'Returns how much the resources were booked in a period. It names no person.',
    method: 'GET',
    path: '/buildings/:buildingId/usage',
    access: 'manager',
    input: buildingScopeSchema
      .extend({ from: localDateSchema, to: localDateSchema })
      .refine(hasValidLength, {
        path: ['to'],
        error: `Expected from and to to span 1 to ${MAX_USAGE_DAYS} days`,
      }),
    output: usageSchema,
  },
} as const satisfies EndpointTable;
