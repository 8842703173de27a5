import { z } from 'zod';
import { isValidTimeZone } from '../rules/building-time';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../rules/invite-codes';
import type { EndpointTable, ProcedureTable } from './endpoint';
import { membershipSchema, membershipStatusSchema, roleSchema } from './members';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  fullPageFields,
  idSchema,
} from './schemas';

const buildingSchema = z.object({
  id: idSchema,
  name: z.string(),
  addressLabel: z.string(),
  timezone: z.string(),
  /** Null once the creator has been erased. */
  createdBy: idSchema.nullable(),
  /** Rises when a member is hidden, shown again or erased; clients then drop their cache. */
  personalDataRevision: z.int(),
  /** For managers only. */
  inviteCode: z.string().optional(),
  /** The caller's role. */
  role: roleSchema,
  /** The status of the caller's membership. */
  status: membershipStatusSchema,
});
export type Building = z.infer<typeof buildingSchema>;

export const buildingEndpoints = {
  listBuildings: {
    summary: 'Lists the buildings in which the caller is an active or pending member.',
    method: 'GET',
    path: '/buildings',
    access: 'user',
    input: z.object(fullPageFields),
    output: createPageSchema(buildingSchema),
  },
  createBuilding: {
    summary: 'Creates a building with the caller as its manager.',
    method: 'POST',
    path: '/buildings',
    status: 201,
    access: 'user',
    input: z.object({
      name: createTextSchema(80).min(1),
      addressLabel: createTextSchema(160),
      timezone: z.string().max(64).refine(isValidTimeZone, 'Expected an IANA time zone name'),
    }),
    output: buildingSchema,
    errors: ['try_later'],
  },
  joinBuilding: {
    summary: 'Asks to join the building that has this invite code.',
    method: 'POST',
    path: '/buildings/join',
    access: 'user',
    input: z.object({
      code: z
        .string()
        .max(300)
        .overwrite(normalizeInviteCode)
        .length(INVITE_CODE_LENGTH)
        .regex(/^[A-Z0-9]+$/),
    }),
    output: membershipSchema,
    errors: ['not_found', 'try_later'],
  },
  regenerateInviteCode: {
    summary: 'Replaces the invite code. Members and join requests stay.',
    method: 'POST',
    path: '/buildings/:buildingId/invite-code',
    access: 'manager',
    input: buildingScopeSchema,
    output: z.object({ inviteCode: z.string() }),
  },
} as const satisfies EndpointTable;

export const buildingCommands = {
  'building:subscribe': {
    summary: "Subscribes the socket to a building's events.",
    access: 'member',
    input: buildingScopeSchema,
    output: emptySchema,
  },
} as const satisfies ProcedureTable;

export interface BuildingEvents {
  'building:changed': { buildingId: string };
}
