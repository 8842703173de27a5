import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

export const activitySubjectSchema = z.enum(['bookings', 'members', 'resources']);
export type ActivitySubject = z.infer<typeof activitySubjectSchema>;

export const SUBJECT_BY_ACTION = {
  booking_created: 'bookings',
  booking_moved: 'bookings',
  booking_cancelled: 'bookings',
  member_approved: 'members',
  member_rejected: 'members',
  member_removed: 'members',
  member_promoted: 'members',
  member_demoted: 'members',
  resource_created: 'resources',
  resource_updated: 'resources',
  resource_deactivated: 'resources',
  resource_reactivated: 'resources',
  resources_created: 'resources',
  resources_imported: 'resources',
  closure_created: 'resources',
  closure_updated: 'resources',
  closure_ended: 'resources',
  closure_removed: 'resources',
  hold_created: 'resources',
  hold_updated: 'resources',
  hold_ended: 'resources',
  hold_removed: 'resources',
} as const satisfies Record<string, ActivitySubject>;
export type ActivityAction = keyof typeof SUBJECT_BY_ACTION;

const isoRangeSchema = z.object({ start: z.string(), end: z.string() });

/** Never a person's name, or text that a person wrote about a booking. */
const activityFactsSchema = z.object({
  range: isoRangeSchema.optional(),
  /** The time of a booking before it was moved, or of a closure before it was changed. */
  previousRange: isoRangeSchema.optional(),
  /** The floor that a closure covers. */
  floor: z.string().optional(),
  /** Set on a hold that has no member. */
  isForVisitor: z.literal(true).optional(),
  /** The number of resources that a numbered run or an import saved. */
  count: z.int().optional(),
});
export type ActivityFacts = z.infer<typeof activityFactsSchema>;

/** The log stores ids. These names are looked up when it is read. */
const activityEntrySchema = z.object({
  id: idSchema,
  action: z.enum(Object.keys(SUBJECT_BY_ACTION) as ActivityAction[]),
  actorName: z.string(),
  /** Null if the action concerns no member, or if their account is deleted. */
  memberName: z.string().nullable(),
  resourceName: z.string().nullable(),
  previousResourceName: z.string().nullable(),
  facts: activityFactsSchema,
  createdAt: instantSchema,
});
export type ActivityEntry = z.input<typeof activityEntrySchema>;
export type ActivityEntryRecord = z.output<typeof activityEntrySchema>;

export const activityEndpoints = {
  listActivity: {
    summary: 'Lists what managers did to bookings, members and resources, latest first.',
    method: 'GET',
    path: '/buildings/:buildingId/activity',
    access: 'manager',
    input: buildingScopeSchema.extend({ subject: activitySubjectSchema.optional(), ...pageFields }),
    output: createPageSchema(activityEntrySchema),
  },
} as const satisfies EndpointTable;

export interface ActivityEvents {
  /** To managers. */
  'activity:changed': { buildingId: string };
}
