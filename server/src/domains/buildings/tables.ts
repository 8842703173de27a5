import type { DailyHours } from '@lintel/core/rules/opening-hours';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';

export const buildings = pgTable(
  'buildings',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    addressLabel: text().notNull(),
    inviteCode: text().notNull().unique('buildings_invite_code_unique'),
    timezone: text().notNull(),
    openingHours: jsonb().$type<DailyHours[]>(),
    maxParkingDaysPerWeek: integer(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    personalDataRevision: integer().notNull().default(0),
  },
  (table) => [index('buildings_creator_index').on(table.createdBy)],
);
export type BuildingRow = typeof buildings.$inferSelect;

/**
 * The values that a building had until `validUntil`. Without a row, they never changed.
 * `updateBuilding`, the only code that changes those columns, maintains it.
 */
export const buildingHistory = pgTable(
  'building_history',
  {
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    validUntil: defineInstantColumn().notNull(),
    timezone: text().notNull(),
    openingHours: jsonb().$type<DailyHours[]>(),
  },
  (table) => [primaryKey({ columns: [table.buildingId, table.validUntil] })],
);
