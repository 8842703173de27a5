import { z } from 'zod';
import { BOOKING_TIME_VIOLATIONS, BUILDING_RULE_ERRORS } from '../rules/booking-rules';
import {
  bookingSchema,
  bookingTitleSchema,
  parkingFeatureSchema,
  resourceBusyTimesSchema,
} from './bookings';
import type { EndpointTable } from './endpoint';
import { resourceSchema } from './resources';
import {
  buildingScopeSchema,
  createPageSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
} from './schemas';

export const usualParkingSchema = z.object({
  resource: resourceSchema,
  /** The wall-clock start, in minutes after 00:00. */
  startMinute: z.int(),
  durationMinutes: z.int(),
});
export type UsualParking = z.infer<typeof usualParkingSchema>;

export const parkingDaySchema = z.object({
  /** The id of the booking. */
  id: idSchema,
  parkingDate: z.iso.date(),
});

const spaceRequestSchema = buildingScopeSchema.extend({
  start: instantSchema,
  end: instantSchema,
  feature: parkingFeatureSchema.default(null),
});

export const waitlistEntrySchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  date: z.iso.date(),
  start: instantSchema,
  end: instantSchema,
  feature: parkingFeatureSchema,
  expiresAt: instantSchema,
  /** From 1, among the entries of that date that compete for the same spaces. */
  position: z.int(),
});
export type WaitlistEntry = z.input<typeof waitlistEntrySchema>;
export type WaitlistEntryRecord = z.output<typeof waitlistEntrySchema>;

export const parkingEndpoints = {
  getParkingAvailability: {
    summary: 'Lists the active parking spaces, each with its busy times in the booking window.',
    method: 'GET',
    path: '/buildings/:buildingId/parking/availability',
    access: 'member',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(resourceBusyTimesSchema),
  },
  getUsualParking: {
    summary:
      "Returns the most frequent space and hours among the caller's latest parking bookings.",
    method: 'GET',
    path: '/buildings/:buildingId/parking/usual',
    access: 'member',
    input: buildingScopeSchema,
    output: z.object({ usual: usualParkingSchema.nullable() }),
  },
  listMyParkingDays: {
    summary:
      "Lists the dates that count towards the caller's weekly limit, from this week on, in one page.",
    method: 'GET',
    path: '/buildings/:buildingId/parking/days/mine',
    access: 'member',
    input: buildingScopeSchema,
    output: createPageSchema(parkingDaySchema),
  },
  bookAnySpace: {
    summary: 'Books any free parking space. A repeat with the same `id` returns the first booking.',
    method: 'POST',
    path: '/buildings/:buildingId/parking/bookings',
    status: 201,
    access: 'member',
    input: spaceRequestSchema.extend({
      id: idSchema.optional(),
      title: bookingTitleSchema.optional(),
    }),
    output: bookingSchema,
    errors: [
      ...BOOKING_TIME_VIOLATIONS,
      ...BUILDING_RULE_ERRORS,
      'parking_limit',
      'parking_full',
      'resource_closed',
      'id_conflict',
    ],
  },
  listMyWaitlistEntries: {
    summary: "Lists the caller's waitlist entries, earliest date first, in one page.",
    method: 'GET',
    path: '/buildings/:buildingId/waitlist/mine',
    access: 'member',
    input: buildingScopeSchema,
    output: createPageSchema(waitlistEntrySchema),
  },
  joinWaitlist: {
    summary:
      'Waits for a parking space until `expiresAt`. Joining a date again keeps the position.',
    method: 'POST',
    path: '/buildings/:buildingId/waitlist',
    status: 201,
    access: 'member',
    input: spaceRequestSchema.extend({ expiresAt: instantSchema.optional() }),
    /** `entry` is null if a space was free and has been granted at once. */
    output: z.object({ entry: waitlistEntrySchema.nullable() }),
    errors: [...BOOKING_TIME_VIOLATIONS, ...BUILDING_RULE_ERRORS, 'parking_limit'],
  },
  leaveWaitlist: {
    summary: "Deletes the caller's waitlist entry, if it still exists.",
    method: 'DELETE',
    path: '/buildings/:buildingId/waitlist/:entryId',
    access: 'member',
    input: buildingScopeSchema.extend({ entryId: idSchema }),
    output: emptySchema,
  },
} as const satisfies EndpointTable;

export interface ParkingEvents {
  /** To users whose entry was added, removed or moved up. */
  'waitlist:changed': { buildingId: string };
}
