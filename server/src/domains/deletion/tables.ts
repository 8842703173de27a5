import type { DataCounts, DeletionOptions } from '@lintel/core/contract/deletion';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';

/** A user has a row here exactly while their `deletionRequestedAt` is set. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .unique('deletion_requests_user_unique')
      .references(() => users.id, { onDelete: 'cascade' }),
    requestedAt: defineInstantColumn().notNull(),
    /** From this instant the request cannot be cancelled, since files may already be gone. */
    eraseAt: defineInstantColumn().notNull(),
    eraseMessages: boolean().notNull(),
    successors: jsonb().$type<DeletionOptions['successors']>().notNull(),
  },
  (table) => [index('deletion_requests_erase_at_index').on(table.eraseAt)],
);
export type DeletionRequestRow = typeof deletionRequests.$inferSelect;

/** The access tokens of the session that a request ended, so that its retry is recognized. */
export const deletionRetryTokens = pgTable(
  'deletion_retry_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid().notNull(),
    requestId: uuid()
      .notNull()
      .references(() => deletionRequests.id, { onDelete: 'cascade' }),
  },
  (table) => [index('deletion_retry_tokens_request_index').on(table.requestId)],
);

/** A receipt that has not been mailed yet. It holds the last copy of the address. */
export const erasureReceipts = pgTable('erasure_receipts', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  erasedAt: defineInstantColumn().notNull(),
  timezone: text().notNull(),
  counts: jsonb().$type<DataCounts>().notNull(),
  eraseMessages: boolean().notNull(),
  erasedBuildingCount: integer().notNull(),
});
export type ErasureReceiptRow = typeof erasureReceipts.$inferSelect;
