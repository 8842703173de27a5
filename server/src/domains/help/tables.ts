import type { HelpCategory } from '@lintel/core/contract/help';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const helpRequests = pgTable(
  'help_requests',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    category: text().$type<HelpCategory>().notNull(),
    location: text().notNull(),
    description: text().notNull(),
    status: text().$type<HelpStatus>().notNull(),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: defineInstantColumn().notNull(),
    updatedAt: defineInstantColumn().notNull(),
    resolvedAt: defineInstantColumn(),
  },
  (table) => [
    index('help_requests_building_index').on(table.buildingId, table.createdAt, table.id),
    index('help_requests_queue_index').on(
      table.buildingId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('help_requests_user_index').on(table.userId, table.buildingId, table.createdAt, table.id),
    index('help_requests_assignee_index').on(table.assigneeId),
    index('help_requests_resolved_index')
      .on(table.resolvedAt)
      .where(sql`${table.status} = 'resolved'`),
  ],
);
export type HelpRequestRow = typeof helpRequests.$inferSelect;

export const helpStatusChanges = pgTable(
  'help_status_changes',
  {
    /** Orders a request's changes, since they are inserted under its row lock. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => helpRequests.id, { onDelete: 'cascade' }),
    status: text().$type<HelpStatus>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Distinguishes a change by the server from one whose actor has been erased. */
    automatic: boolean().notNull(),
    note: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('help_status_changes_request_index').on(table.requestId),
    index('help_status_changes_actor_index').on(table.actorId),
  ],
);
