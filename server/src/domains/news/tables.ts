import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    body: text().notNull(),
    /** Not `id`, which a client chooses and could set to that of another notification. */
    notificationId: uuid().notNull().defaultRandom(),
    publishedAt: defineInstantColumn().notNull(),
    editedAt: defineInstantColumn(),
  },
  (table) => [
    index('news_posts_list_index').on(table.buildingId, table.publishedAt, table.id),
    index('news_posts_author_index').on(table.authorId),
  ],
);
