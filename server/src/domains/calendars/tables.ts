import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('calendar_feeds_token_hash_unique'),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'calendar_feeds_pkey', columns: [table.userId, table.buildingId] }),
    index('calendar_feeds_building_index').on(table.buildingId),
  ],
);
export type CalendarFeedRow = typeof calendarFeeds.$inferSelect;
