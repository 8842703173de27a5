import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createTextSchema,
  emptySchema,
  fileResponseSchema,
  idSchema,
  instantSchema,
} from './schemas';

export const calendarEndpoints = {
  exportBookingCalendar: {
    summary: "Returns one of the caller's bookings as an iCalendar file.",
    method: 'GET',
    path: '/bookings/:bookingId/calendar.ics',
    access: 'member',
    scopeField: 'bookingId',
    input: z.object({ bookingId: idSchema }),
    output: fileResponseSchema,
    errors: ['not_found'],
  },
  getCalendarFeed: {
    summary: "Returns when the caller's calendar feed was created, or null if they have none.",
    method: 'GET',
    path: '/buildings/:buildingId/calendar-feed',
    access: 'member',
    input: buildingScopeSchema,
    output: z.object({ createdAt: instantSchema.nullable() }),
  },
  createCalendarFeed: {
    summary: "Creates a feed of the caller's bookings, replacing any other. Its URL is sent once.",
    method: 'POST',
    path: '/buildings/:buildingId/calendar-feed',
    status: 201,
    access: 'member',
    input: buildingScopeSchema,
    output: z.object({ url: z.url(), createdAt: instantSchema }),
  },
  deleteCalendarFeed: {
    summary: "Revokes the caller's calendar feed.",
    method: 'DELETE',
    path: '/buildings/:buildingId/calendar-feed',
    access: 'member',
    input: buildingScopeSchema,
    output: emptySchema,
  },
  readCalendarFeed: {
    summary: 'Returns a feed as iCalendar. Calendar apps cannot sign in, so `token` authorizes it.',
    method: 'GET',
    path: '/calendar-feeds/:token/bookings.ics',
    access: 'public',
    input: z.object({ token: createTextSchema(100) }),
    output: fileResponseSchema,
    errors: ['not_found', 'try_later'],
  },
} as const satisfies EndpointTable;
