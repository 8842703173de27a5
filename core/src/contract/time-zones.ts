import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { createPageSchema, emptySchema } from './schemas';

const timeZoneSchema = z.object({
  /** The IANA name. */
  name: z.string(),
  /** Such as "Central European Time". */
  genericName: z.string(),
  countryName: z.string(),
  mainCities: z.array(z.string()),
  /** The current offset from UTC. */
  offsetMinutes: z.int(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const timeZoneEndpoints = {
  listTimeZones: {
    summary: 'Lists the time zones that a building can have, from west to east, in one page.',
    method: 'GET',
    path: '/time-zones',
    access: 'user',
    input: emptySchema,
    output: createPageSchema(timeZoneSchema),
  },
} as const satisfies EndpointTable;
