import { z } from 'zod';
import { HELP_STATUSES } from '../rules/help-status';
import type { EndpointTable } from './endpoint';
import { mediaUrlSchema } from './media';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

export const MAX_HELP_PHOTOS = 3;
/** Counting closed requests stops here, because their number grows without bound. */
export const MAX_CLOSED_COUNT = 100;

export const HELP_CATEGORIES = ['it', 'maintenance', 'cleaning', 'other'] as const;
export const helpCategorySchema = z.enum(HELP_CATEGORIES);
export type HelpCategory = z.infer<typeof helpCategorySchema>;

export const helpStatusSchema = z.enum(HELP_STATUSES);
export const assigneeFilterSchema = z.enum(['me', 'none']);
export const helpNoteSchema = createTextSchema(500);

export const helpRequestFieldsSchema = z.object({
  category: z.string().toLowerCase().pipe(helpCategorySchema),
  location: createTextSchema(200).min(1),
  description: createTextSchema(1000).min(1),
});
export type HelpRequestFields = z.output<typeof helpRequestFieldsSchema>;

const statusChangeSchema = z.object({
  status: helpStatusSchema,
  /** Null when the server closed the request. */
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});

export const helpRequestSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  /** Null once the requester has asked for deletion. */
  userId: idSchema.nullable(),
  requesterName: z.string(),
  requesterPhotoUrl: z.string().nullable(),
  category: helpCategorySchema,
  /** This and `description` are empty once the requester has been erased. */
  location: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: helpStatusSchema,
  /** Null unless the assignee is an active manager. */
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** When the request was last resolved. */
  resolvedAt: instantSchema.nullable(),
  /** Oldest first. Creation is not a change. */
  statusChanges: z.array(statusChangeSchema),
});
export type HelpRequest = z.input<typeof helpRequestSchema>;
export type HelpRequestRecord = z.output<typeof helpRequestSchema>;

const queueFilterSchema = buildingScopeSchema.extend({
  category: helpCategorySchema.optional(),
  assignee: assigneeFilterSchema.optional(),
});

const requestScopeSchema = buildingScopeSchema.extend({ requestId: idSchema });

export const helpEndpoints = {
  listHelpRequests: {
    summary: 'Lists help requests, newest first. Employees get only their own.',
    method: 'GET',
    path: '/buildings/:buildingId/help-requests',
    access: 'member',
    input: queueFilterSchema.extend({
      status: helpStatusSchema.optional(),
      requester: z.literal('me').optional(),
      ...pageFields,
    }),
    output: createPageSchema(helpRequestSchema),
  },
  countHelpRequests: {
    summary: `Counts the help requests by status; the closed ones up to ${MAX_CLOSED_COUNT}.`,
    method: 'GET',
    path: '/buildings/:buildingId/help-requests/counts',
    access: 'manager',
    input: queueFilterSchema,
    output: z.record(helpStatusSchema, z.int()),
  },
  listHelpAssignees: {
    summary: 'Lists the managers to whom a help request can be assigned, by name.',
    method: 'GET',
    path: '/buildings/:buildingId/help-requests/assignees',
    access: 'manager',
    input: buildingScopeSchema,
    output: z.object({
      assignees: z.array(z.object({ userId: idSchema, displayName: z.string() })),
    }),
  },
  getHelpRequest: {
    summary: 'Returns a help request to its requester or a manager.',
    method: 'GET',
    path: '/buildings/:buildingId/help-requests/:requestId',
    access: 'member',
    input: requestScopeSchema,
    output: helpRequestSchema,
    errors: ['not_found'],
  },
  createHelpRequest: {
    summary: 'Files a help request and notifies the managers. A repeated `id` returns the first.',
    method: 'POST',
    path: '/buildings/:buildingId/help-requests',
    status: 201,
    access: 'member',
    input: helpRequestFieldsSchema.extend({
      id: idSchema.optional(),
      buildingId: idSchema,
      photoUrls: z.array(mediaUrlSchema).max(MAX_HELP_PHOTOS).default([]),
    }),
    output: helpRequestSchema,
    errors: ['media_unavailable', 'id_conflict', 'try_later'],
  },
  updateHelpRequest: {
    summary: 'Managers assign a request or move it to its next status. Its requester reopens it.',
    method: 'PATCH',
    path: '/buildings/:buildingId/help-requests/:requestId',
    access: 'member',
    input: requestScopeSchema
      .extend({
        status: helpStatusSchema.optional(),
        note: helpNoteSchema.optional(),
        assigneeId: idSchema.nullable().optional(),
      })
      .refine(({ status, note }) => status !== undefined || !note, {
        path: ['note'],
        error: 'Expected a status together with the note',
      }),
    output: helpRequestSchema,
    errors: ['not_found', 'manager_only', 'invalid_transition', 'invalid_assignee'],
  },
} as const satisfies EndpointTable;

export interface HelpEvents {
  /** To the requester and the building's managers. */
  'help-requests:changed': { buildingId: string };
}
