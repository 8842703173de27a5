import type { FeedbackTopic } from '@lintel/core/contract/feedback';
import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { zones } from '../zones/tables';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    topic: text().$type<FeedbackTopic>().notNull(),
    rating: smallint().notNull(),
    comment: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('feedback_building_index').on(table.buildingId, table.createdAt),
    index('feedback_zone_index').on(table.zoneId, table.createdAt, table.id),
    index('feedback_user_index').on(table.userId, table.zoneId, table.topic, table.createdAt),
  ],
);
