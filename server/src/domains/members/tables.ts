import type { MembershipStatus, Role } from '@lintel/core/contract/members';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const memberships = pgTable(
  'memberships',
  {
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    status: text().$type<MembershipStatus>().notNull(),
    joinedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'memberships_pkey', columns: [table.buildingId, table.userId] }),
    index('memberships_user_index').on(table.userId),
    index('memberships_status_index').on(table.buildingId, table.status, table.role),
  ],
);
