import { z } from 'zod';
import { RESERVATION_ERRORS } from '../rules/booking-rules';
import { CLOSURE_REASONS } from '../rules/closures';
import { bookingTitleSchema, parkingFeatureSchema, seriesSchema } from './bookings';
import type { EndpointTable } from './endpoint';
import { buildingScopeSchema, idSchema, instantSchema } from './schemas';

/** An error code, except that `resource_closed` is replaced by the closure's reason. */
export const skipReasonSchema = z
  .enum([
    ...RESERVATION_ERRORS,
    'parking_full',
    ...CLOSURE_REASONS.map((reason) => `closed_for_${reason}` as const),
  ])
  .exclude(['resource_closed']);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const occurrenceSchema = z.discriminatedUnion('status', [
  /** A `scheduled` occurrence is booked when its date enters the booking window. */
  z.object({ date: z.iso.date(), status: z.enum(['booked', 'scheduled']) }),
  z.object({ date: z.iso.date(), status: z.literal('skipped'), reason: skipReasonSchema }),
]);
export type Occurrence = z.infer<typeof occurrenceSchema>;

const seriesInputSchema = buildingScopeSchema.extend({
  /** Without it, each occurrence takes any free parking space that has `feature`. */
  resourceId: idSchema.optional(),
  feature: parkingFeatureSchema.default(null),
  /** The first date of the series, and the time of every occurrence. */
  start: instantSchema,
  end: instantSchema,
  ...seriesSchema.pick({ weekdays: true, intervalWeeks: true, lastDate: true }).shape,
});

const SERIES_ERRORS = [...RESERVATION_ERRORS, 'not_found', 'series_too_long'] as const;

export const seriesEndpoints = {
  previewSeries: {
    summary: 'Returns the occurrences that creating the series would have. It writes nothing.',
    method: 'POST',
    path: '/buildings/:buildingId/booking-series/preview',
    access: 'member',
    input: seriesInputSchema,
    output: z.object({ occurrences: z.array(occurrenceSchema) }),
    errors: SERIES_ERRORS,
  },
  createSeries: {
    summary: 'Creates a recurring booking, skipping the dates that cannot be booked.',
    method: 'POST',
    path: '/buildings/:buildingId/booking-series',
    status: 201,
    access: 'member',
    input: seriesInputSchema.extend({
      id: idSchema.optional(),
      title: bookingTitleSchema.optional(),
    }),
    output: seriesSchema.extend({ occurrences: z.array(occurrenceSchema) }),
    errors: [...SERIES_ERRORS, 'series_empty', 'id_conflict'],
  },
} as const satisfies EndpointTable;
