import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { STEP_MINUTES } from '../rules/booking-rules';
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
  nameSchema,
} from './schemas';

export const MAX_WEEKLY_PARKING_LIMIT = 6;

const minuteOfDaySchema = z.int().min(0).max(minutesInDay).multipleOf(STEP_MINUTES);

const dailyHoursSchema = z
  .object({
    /** ISO weekday: 1 is Monday and 7 is Sunday. */
    weekday: z.int().min(1).max(7),
    /** Wall-clock times, in minutes after 00:00. */
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
  })
  .refine(({ startMinute, endMinute }) => startMinute < endMinute, {
    path: ['endMinute'],
    error: 'Expected endMinute after startMinute',
  });

export const buildingSettingsSchema = z.object({
  name: nameSchema,
  addressLabel: createTextSchema(160),
  timezone: z.string().max(64).refine(isValidTimeZone, 'Expected an IANA time zone name'),
  /** Null if the building is always open. It is closed on a weekday that is not listed. */
  openingHours: z
    .array(dailyHoursSchema)
    .min(1)
    .max(7)
    .refine(
      (days) => new Set(days.map(({ weekday }) => weekday)).size === days.length,
      'Expected each weekday at most once',
    )
    .nullable(),
  /** Per member, from Monday to Sunday. Null for no limit. */
  maxParkingDaysPerWeek: z.int().min(1).max(MAX_WEEKLY_PARKING_LIMIT).nullable(),
});
export type BuildingSettings = z.infer<typeof buildingSettingsSchema>;
export type BuildingRules = Omit<BuildingSettings, 'name' | 'addressLabel'>;

const buildingSchema = buildingSettingsSchema.extend({
  id: idSchema,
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
    input: buildingSettingsSchema.pick({ name: true, addressLabel: true, timezone: true }),
    output: buildingSchema,
    errors: ['try_later'],
  },
  updateBuilding: {
    summary: "Changes a building's settings. Existing bookings stay, and keep their instants.",
    method: 'PATCH',
    path: '/buildings/:buildingId',
    access: 'manager',
    input: buildingSettingsSchema.partial().extend({ buildingId: idSchema }),
    output: buildingSchema,
    errors: ['time_zone_conflict'],
  },
  deleteBuilding: {
    summary: 'Deletes a building whose only active member is the caller, with all its content.',
    method: 'DELETE',
    path: '/buildings/:buildingId',
    access: 'manager',
    input: buildingScopeSchema,
    output: emptySchema,
    errors: ['has_other_members'],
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
