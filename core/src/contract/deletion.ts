import { z } from 'zod';
import { accountEndpoints } from './accounts';
import type { EndpointTable } from './endpoint';
import { emptySchema, fileResponseSchema, idSchema, instantSchema, MAX_PAGE_SIZE } from './schemas';

/** The name that the API gives for a person who has requested deletion or been erased. */
export const DELETED_USER_NAME = 'Deleted user';

export const ERASURE_DELAY_DAYS = 7;

/** What the preview and the receipt count, grouped by what deletion does to it. */
export const DATA_CATEGORIES = {
  endedAtRequest: [
    'devices',
    'upcomingBookings',
    'waitingListEntries',
    'openServiceRequests',
    'calendarFeeds',
  ],
  erased: [
    'memberships',
    'photos',
    'notifications',
    'bookingTitles',
    'helpRequests',
    'serviceRequests',
    'feedbackComments',
  ],
  kept: ['messages', 'pastBookings', 'ratings', 'publications'],
} as const;

const dataCategorySchema = z.enum(Object.values(DATA_CATEGORIES).flat());
export type DataCategory = z.infer<typeof dataCategorySchema>;

/** A category in which the person has nothing is absent. */
const dataCountsSchema = z.partialRecord(dataCategorySchema, z.int());
export type DataCounts = z.infer<typeof dataCountsSchema>;

export const deletionOptionsSchema = z.object({
  eraseMessages: z.boolean().default(false),
  /** A missing or ineligible successor is replaced by the default: deletion is never refused. */
  successors: z
    .array(z.object({ buildingId: idSchema, userId: idSchema }))
    .max(MAX_PAGE_SIZE)
    .default([]),
});
export type DeletionOptions = z.output<typeof deletionOptionsSchema>;

const deletionRequestSchema = z.object({
  deletionRequestedAt: instantSchema,
  eraseAt: instantSchema,
});
export type DeletionRequest = z.input<typeof deletionRequestSchema>;
export type DeletionRequestRecord = z.output<typeof deletionRequestSchema>;

const successorSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Successor = z.infer<typeof successorSchema>;

/** A building in which the caller is the last manager. Without a successor, it is erased too. */
const successionSchema = z.object({
  buildingId: idSchema,
  buildingName: z.string(),
  successor: successorSchema.nullable(),
});
export type Succession = z.infer<typeof successionSchema>;

const deletionPreviewSchema = z.object({
  eraseAt: instantSchema,
  counts: dataCountsSchema,
  successions: z.array(successionSchema),
});
export type DeletionPreview = z.input<typeof deletionPreviewSchema>;

export const deletionEndpoints = {
  previewDeletion: {
    summary:
      'Counts what a deletion request would cancel, erase and keep, and proposes successors.',
    method: 'GET',
    path: '/me/deletion-preview',
    access: 'user',
    input: emptySchema,
    output: deletionPreviewSchema,
  },
  exportPersonalData: {
    summary: "Streams a zip of the caller's records, as JSON, and of their photos.",
    method: 'GET',
    path: '/me/export',
    access: 'session',
    input: emptySchema,
    output: fileResponseSchema,
    errors: ['try_later'],
  },
  requestDeletion: {
    summary:
      'Hides the caller, ends their sessions and schedules erasure. A repeat returns the first result.',
    method: 'POST',
    path: '/me/deletion-request',
    access: 'session',
    acceptsTokenRevokedByDeletion: true,
    input: deletionOptionsSchema,
    output: deletionRequestSchema,
  },
  getDeletionRequest: {
    summary: "Returns the caller's pending deletion request.",
    method: 'GET',
    path: '/me/deletion-request',
    access: 'session',
    acceptsTokenRevokedByDeletion: true,
    input: emptySchema,
    output: z.object({ request: deletionRequestSchema.nullable() }),
  },
  cancelDeletionRequest: {
    summary: 'Keeps the account. It succeeds also when no request is pending.',
    method: 'DELETE',
    path: '/me/deletion-request',
    access: 'session',
    input: emptySchema,
    output: accountEndpoints.getProfile.output,
    errors: ['erasure_started'],
  },
  expediteErasure: {
    summary: "Makes the pending request due now, and ends the caller's sessions.",
    method: 'POST',
    path: '/me/deletion-request/erase-now',
    status: 202,
    access: 'session',
    acceptsTokenRevokedByDeletion: true,
    input: emptySchema,
    output: deletionRequestSchema,
    errors: ['not_found'],
  },
  requestDeletionCode: {
    ...accountEndpoints.requestSignInCode,
    summary: 'Mails a sign-in code if the address has an account. The response is always the same.',
    path: '/auth/deletion-code/request',
  },
  signInWithDeletionCode: {
    ...accountEndpoints.signInWithCode,
    summary: 'Starts a session with a one-time code, but never creates an account.',
    path: '/auth/deletion-code/verify',
  },
} as const satisfies EndpointTable;

export interface DeletionEvents {
  /**
   * To a building's members when a person requests deletion, cancels the request or is erased.
   * Clients drop what they have cached of the building, since it can show that person.
   */
  'personal-data:changed': { buildingId: string };
}
