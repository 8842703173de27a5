import { z } from 'zod';
import { RESERVATION_ERRORS } from '../rules/booking-rules';
import { bookingEndpoints, bookingSchema } from './bookings';
import type { EndpointTable } from './endpoint';
import { resourceSchema, resourceTypeSchema } from './resources';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
  localDateSchema,
  unixRangeSchema,
} from './schemas';

const boardBookingSchema = z.object({
  id: idSchema,
  range: unixRangeSchema,
  /** Null from the owner's deletion request on, as are `title` and `plate`. */
  userId: idSchema.nullable(),
  ownerName: z.string(),
  title: z.string().nullable(),
  /** For parking only. */
  plate: z.string().nullable(),
});
export type BoardBooking = z.infer<typeof boardBookingSchema>;

const boardResourceSchema = resourceSchema.extend({ bookings: z.array(boardBookingSchema) });
export type BoardResource = z.infer<typeof boardResourceSchema>;

/** Counts active resources; `bookedCount` those with a booking during any part of the day. */
const occupancySchema = z.object({ bookedCount: z.int(), totalCount: z.int() });

const daySummarySchema = z.object({
  /** The share of room time that is booked, as `getUsage` measures it. */
  roomShare: z.number().nullable(),
  office: occupancySchema,
  parking: occupancySchema,
  waitingCount: z.int(),
  nextDayWaitingCount: z.int(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

/** What a manager tells the owner of a booking that they move or cancel. */
export const reasonFormSchema = z.object({ reason: createTextSchema(200).min(1) });

export const boardEndpoints = {
  getBoard: {
    summary:
      "Lists a type's resources with one day's bookings and their owners. A deactivated one is listed if it is booked.",
    method: 'GET',
    path: '/buildings/:buildingId/board',
    access: 'manager',
    input: buildingScopeSchema.extend({
      date: localDateSchema,
      type: resourceTypeSchema,
      ...fullPageFields,
    }),
    output: createPageSchema(boardResourceSchema),
  },
  getDaySummary: {
    summary: 'Returns how much of the building is booked on one day.',
    method: 'GET',
    path: '/buildings/:buildingId/board/summary',
    access: 'manager',
    input: buildingScopeSchema.extend({ date: localDateSchema }),
    output: daySummarySchema,
  },
  createMemberBooking: {
    summary: 'Books a resource for the member `userId`, to whom all rules apply, and tells them.',
    method: 'POST',
    path: '/member-bookings',
    status: 201,
    access: 'manager',
    scopeField: 'resourceId',
    input: bookingEndpoints.createBooking.input.extend({ userId: idSchema }),
    output: bookingSchema,
    errors: [...RESERVATION_ERRORS, 'id_conflict', 'member_unavailable'],
  },
  moveMemberBooking: {
    summary: "Moves a member's booking before its start, and tells them the reason.",
    method: 'POST',
    path: '/member-bookings/:bookingId/move',
    access: 'manager',
    scopeField: 'bookingId',
    input: reasonFormSchema.extend({
      bookingId: idSchema,
      resourceId: idSchema,
      start: instantSchema,
      end: instantSchema,
    }),
    output: bookingSchema,
    errors: bookingEndpoints.changeBooking.errors,
  },
  cancelMemberBooking: {
    summary: "Cancels a member's booking before its start, and tells them the reason.",
    method: 'POST',
    path: '/member-bookings/:bookingId/cancel',
    access: 'manager',
    scopeField: 'bookingId',
    input: reasonFormSchema.extend({ bookingId: idSchema }),
    output: emptySchema,
    errors: ['not_found', 'booking_started'],
  },
} as const satisfies EndpointTable;

export interface BoardEvents {
  /** To managers, for what `availability:changed` does not cover: a title or the waitlist. */
  'board:changed': { buildingId: string };
}
