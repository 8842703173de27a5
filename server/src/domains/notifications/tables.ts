import type { NotificationCategory } from '@lintel/core/notifications/categories';
import type { NotificationFacts } from '@lintel/core/notifications/kind';
import type { NotificationKindName } from '@lintel/core/notifications/registry';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { sessions, users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKindName>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    facts: jsonb().$type<NotificationFacts>().notNull(),
    count: integer().notNull(),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ name: 'notifications_pkey', columns: [table.id, table.userId] }),
    index('notifications_user_index').on(table.userId, table.createdAt, table.id),
    index('notifications_building_index').on(table.buildingId),
    index('notifications_actor_index').on(table.actorId),
    index('notifications_created_index').on(table.createdAt),
  ],
);

/** A missing row or a null column stands for the category's default. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    category: text().$type<NotificationCategory>().notNull(),
    alert: boolean(),
    email: boolean(),
  },
  (table) => [
    primaryKey({ name: 'notification_settings_pkey', columns: [table.userId, table.category] }),
  ],
);

/** A token belongs to a session, so whatever ends the session deletes it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('device_tokens_session_index').on(table.sessionId),
    index('device_tokens_user_index').on(table.userId),
  ],
);
