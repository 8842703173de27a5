import type { ClosureReason } from '@lintel/core/rules/closures';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { resources } from '../resources/tables';

/** Rows change under the building's exclusive lock, and every reservation reads them under it. */
export const closures = pgTable(
  'closures',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    resourceId: uuid().references(() => resources.id, { onDelete: 'cascade' }),
    floor: text(),
    start: defineInstantColumn('starts_at').notNull(),
    end: defineInstantColumn('ends_at').notNull(),
    reason: text().$type<ClosureReason>().notNull(),
    note: text().notNull(),
    heldForUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Not `id`, which a client chooses and could set to that of another notification. */
    notificationId: uuid().notNull().defaultRandom(),
  },
  (table) => [
    check('closures_period_check', sql`${table.start} < ${table.end}`),
    check('closures_scope_check', sql`${table.resourceId} is null or ${table.floor} is null`),
    // Queries start their scan at an end time, so closures that have ended cost nothing.
    index('closures_period_index').on(table.buildingId, table.end, table.start),
    index('closures_resource_index').on(table.resourceId, table.end),
    index('closures_held_for_index')
      .on(table.heldForUserId)
      .where(sql`${table.heldForUserId} is not null`),
  ],
);
export type ClosureRow = typeof closures.$inferSelect;
