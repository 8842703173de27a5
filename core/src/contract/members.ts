import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageFields,
} from './schemas';

export const roleSchema = z.enum(['employee', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const membershipStatusSchema = z.enum(['pending', 'active', 'removed']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

const targetStatusSchema = membershipStatusSchema.exclude(['pending']);

export const membershipSchema = z.object({
  buildingId: idSchema,
  userId: idSchema,
  role: roleSchema,
  status: membershipStatusSchema,
  /** The time of the request while pending, then the time of approval. */
  joinedAt: instantSchema,
});
export type MembershipRecord = z.output<typeof membershipSchema>;

const memberSchema = membershipSchema.extend({
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  /** For managers only. */
  email: z.string().optional(),
  /** For managers only. */
  emailConfirmed: z.boolean().optional(),
});
export type Member = z.input<typeof memberSchema>;
export type MemberRecord = z.output<typeof memberSchema>;

export const memberEndpoints = {
  listMembers: {
    summary: 'Lists members by name. Managers also get pending members and e-mail addresses.',
    method: 'GET',
    path: '/buildings/:buildingId/members',
    access: 'member',
    input: buildingScopeSchema.extend({
      status: membershipStatusSchema.exclude(['removed']).optional(),
      search: createTextSchema(254).optional(),
      ...pageFields,
    }),
    output: createPageSchema(memberSchema),
    errors: ['manager_only'],
  },
  countMembers: {
    summary: 'Counts active and pending members.',
    method: 'GET',
    path: '/buildings/:buildingId/members/counts',
    access: 'manager',
    input: buildingScopeSchema,
    output: z.object({ active: z.int(), pending: z.int() }),
  },
  updateMember: {
    summary: 'Approves, rejects, removes, promotes or demotes one member.',
    method: 'PATCH',
    path: '/buildings/:buildingId/members/:userId',
    access: 'manager',
    input: buildingScopeSchema.extend({
      userId: idSchema,
      status: targetStatusSchema.optional(),
      role: roleSchema.optional(),
    }),
    output: membershipSchema,
    errors: ['not_found', 'invalid_transition', 'last_manager'],
  },
  reviewJoinRequests: {
    summary:
      'Approves or rejects those of the given users who are still pending, and returns them.',
    method: 'POST',
    path: '/buildings/:buildingId/members/review',
    access: 'manager',
    input: buildingScopeSchema.extend({
      userIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
      status: targetStatusSchema,
    }),
    output: z.object({ userIds: z.array(idSchema) }),
  },
  leaveBuilding: {
    summary: "Ends the caller's membership or withdraws their join request.",
    method: 'POST',
    path: '/me/memberships/:buildingId/leave',
    access: 'user',
    input: buildingScopeSchema,
    output: membershipSchema,
    errors: ['not_found', 'last_manager'],
  },
} as const satisfies EndpointTable;

export interface MemberEvents {
  /** To a user whose own status or role changed. */
  'membership:changed': { buildingId: string };
  /** To the building's managers when any membership changed. */
  'members:changed': { buildingId: string };
}
