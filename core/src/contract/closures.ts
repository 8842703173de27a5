import { z } from 'zod';
import { CLOSURE_REASONS } from '../rules/closures';
import type { EndpointTable } from './endpoint';
import { resourceSchema } from './resources';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
  unixRangeSchema,
} from './schemas';

export const MAX_PREVIEWED_BOOKINGS = 50;

const closureReasonSchema = z.enum(CLOSURE_REASONS);

export const closureNoteSchema = createTextSchema(120);

export const resourceClosureSchema = z.object({
  range: unixRangeSchema,
  reason: closureReasonSchema,
  note: z.string(),
  /** The caller can book the resource during this closure, and nobody else can. */
  isHeldForCaller: z.boolean(),
});

export const closureSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  /** With a null `floor`, null stands for the whole building. */
  resourceId: idSchema.nullable(),
  floor: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  reason: closureReasonSchema,
  /** Every member can read it. */
  note: z.string(),
  resource: resourceSchema.nullable(),
  /** Set only for managers and for that member. */
  heldFor: z.object({ id: idSchema, displayName: z.string() }).nullable(),
});
export type Closure = z.input<typeof closureSchema>;
export type ClosureRecord = z.output<typeof closureSchema>;

const closureTargetSchema = buildingScopeSchema
  .extend({
    resourceId: idSchema.nullable().default(null),
    floor: resourceSchema.shape.floor.min(1).nullable().default(null),
    start: instantSchema,
    end: instantSchema,
    /** The one member who can still book `resourceId`. Such a closure is a hold. */
    heldForUserId: idSchema.nullable().default(null),
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'Expected end after start' })
  .refine(({ resourceId, floor }) => resourceId === null || floor === null, {
    path: ['floor'],
    error: 'Expected at most one of resourceId and floor',
  })
  .refine(({ resourceId, heldForUserId }) => resourceId !== null || heldForUserId === null, {
    path: ['heldForUserId'],
    error: 'Expected resourceId with heldForUserId',
  });

const affectedBookingSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  resourceName: z.string(),
  ownerName: z.string(),
});

export type AffectedBooking = z.output<typeof affectedBookingSchema>;

const closureImpactSchema = z.object({
  /** Upcoming bookings by start, then running ones. Those of the held-for member are left out. */
  bookings: z.array(affectedBookingSchema).max(MAX_PREVIEWED_BOOKINGS),
  upcomingCount: z.int(),
  /** These cannot be cancelled. */
  startedCount: z.int(),
});
export type ClosureImpact = z.input<typeof closureImpactSchema>;

const closureKeySchema = buildingScopeSchema.extend({ closureId: idSchema });

const closureDetailFields = {
  reason: closureReasonSchema,
  note: closureNoteSchema.default(''),
  /** Cancels the affected bookings that have not started. Either way, owners are notified. */
  cancelBookings: z.boolean().default(false),
};

const savedClosureSchema = closureSchema.extend({ cancelledCount: z.int(), keptCount: z.int() });

export const closureEndpoints = {
  listClosures: {
    summary: 'Lists the closures between `start` (by default now) and `end`, earliest first.',
    method: 'GET',
    path: '/buildings/:buildingId/closures',
    access: 'member',
    input: buildingScopeSchema.extend({
      start: instantSchema.optional(),
      end: instantSchema.optional(),
      ...fullPageFields,
    }),
    output: createPageSchema(closureSchema),
  },
  previewClosure: {
    summary: 'Returns the bookings that a closure would affect. It writes nothing.',
    method: 'POST',
    path: '/buildings/:buildingId/closures/preview',
    access: 'manager',
    input: closureTargetSchema,
    output: closureImpactSchema,
    errors: ['not_found'],
  },
  createClosure: {
    summary:
      'Closes a resource, a floor or the building. A repeat with the same `id` changes nothing.',
    method: 'POST',
    path: '/buildings/:buildingId/closures',
    status: 201,
    access: 'manager',
    input: closureTargetSchema.safeExtend({ id: idSchema.optional(), ...closureDetailFields }),
    output: savedClosureSchema,
    errors: ['not_found', 'off_grid', 'in_the_past', 'hold_conflict', 'id_conflict'],
  },
  updateClosure: {
    summary: 'Replaces the period, reason and note of a closure. Its scope and its member stay.',
    method: 'PUT',
    path: '/buildings/:buildingId/closures/:closureId',
    access: 'manager',
    input: closureKeySchema
      .extend({ start: instantSchema, end: instantSchema, ...closureDetailFields })
      .refine(({ start, end }) => start < end, {
        path: ['end'],
        error: 'Expected end after start',
      }),
    output: savedClosureSchema,
    errors: ['not_found', 'closure_ended', 'off_grid', 'in_the_past', 'hold_conflict'],
  },
  cancelClosureBookings: {
    summary: 'Cancels the bookings that a closure affects and that have not started.',
    method: 'POST',
    path: '/buildings/:buildingId/closures/:closureId/cancel-bookings',
    access: 'manager',
    input: closureKeySchema,
    output: z.object({ cancelledCount: z.int() }),
    errors: ['not_found'],
  },
  endClosure: {
    summary: 'Ends a closure at the running quarter-hour. One that has not begun is deleted.',
    method: 'POST',
    path: '/buildings/:buildingId/closures/:closureId/end',
    access: 'manager',
    input: closureKeySchema,
    output: emptySchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface ClosureEvents {
  'closures:changed': { buildingId: string };
}
