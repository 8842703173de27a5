import { z } from 'zod';
import { bookingSchema } from './bookings';
import { closureSchema } from './closures';
import type { EndpointTable } from './endpoint';
import { helpRequestSchema } from './help';
import { newsPostSchema } from './news';
import { parkingDaySchema, usualParkingSchema, waitlistEntrySchema } from './parking';
import { buildingScopeSchema, createPageSchema } from './schemas';

export const HOME_NEWS_COUNT = 3;
export const MAX_HOME_HELP_REQUESTS = 20;
/** Counting a queue stops here, so that its cost does not grow with the backlog. */
export const MAX_QUEUE_COUNT = 100;

export const MANAGER_QUEUES = [
  'joinRequests',
  'helpRequests',
  'serviceRequests',
  'messageReports',
] as const;
export type ManagerQueue = (typeof MANAGER_QUEUES)[number];

export const SETUP_STEPS = ['resources', 'services', 'zones', 'documents', 'members'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const managerTasksSchema = z.object({
  queueCounts: z.record(z.enum(MANAGER_QUEUES), z.int().max(MAX_QUEUE_COUNT)),
  /** A step is complete once the building has one such record, or a second member. */
  completedSteps: z.record(z.enum(SETUP_STEPS), z.boolean()),
});
export type ManagerTasks = z.infer<typeof managerTasksSchema>;

const homeSchema = z.object({
  /** All that have not ended, so that a client can show any day's bookings while offline. */
  bookings: createPageSchema(bookingSchema),
  waitlistEntries: z.array(waitlistEntrySchema),
  usualParking: usualParkingSchema.nullable(),
  /** The dates that count towards the weekly parking limit. */
  parkingDays: z.array(parkingDaySchema),
  /** The caller's holds, and the closures of a floor or the building, that have not ended. */
  closures: z.array(closureSchema),
  /** The caller's newest requests that are open or in progress. */
  helpRequests: z.array(helpRequestSchema),
  news: z.array(newsPostSchema),
  /** Null for an employee. */
  managerTasks: managerTasksSchema.nullable(),
});
export type Home = z.input<typeof homeSchema>;

export const homeEndpoints = {
  getHome: {
    summary: "Returns everything that the caller's Home screen shows.",
    method: 'GET',
    path: '/buildings/:buildingId/home',
    access: 'member',
    input: buildingScopeSchema,
    output: homeSchema,
  },
} as const satisfies EndpointTable;
