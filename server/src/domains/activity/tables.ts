import type {
  ActivityAction,
  ActivityFacts,
  ActivitySubject,
} from '@lintel/core/contract/activity';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { resources } from '../resources/tables';

export const activityEntries = pgTable(
  'activity_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the entries that share `createdAt`, such as those of one request. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    subject: text().$type<ActivitySubject>().notNull(),
    action: text().$type<ActivityAction>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    memberId: uuid().references(() => users.id, { onDelete: 'set null' }),
    resourceId: uuid().references(() => resources.id, { onDelete: 'cascade' }),
    previousResourceId: uuid().references(() => resources.id, { onDelete: 'cascade' }),
    facts: jsonb().$type<ActivityFacts>().notNull().default({}),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('activity_entries_building_index').on(table.buildingId, table.createdAt, table.sequence),
    index('activity_entries_subject_index').on(
      table.buildingId,
      table.subject,
      table.createdAt,
      table.sequence,
    ),
    index('activity_entries_actor_index').on(table.actorId),
    index('activity_entries_member_index').on(table.memberId),
    index('activity_entries_resource_index').on(table.resourceId),
    index('activity_entries_previous_resource_index').on(table.previousResourceId),
  ],
);
