import type { DailyHours } from '@lintel/core/rules/opening-hours';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

export const buildings = pgTable('buildings', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  addressLabel: text().notNull(),
  inviteCode: text().notNull().unique('buildings_invite_code_unique'),
  timezone: text().notNull(),
  openingHours: jsonb().$type<DailyHours[]>(),
  maxParkingDaysPerWeek: integer(),
  createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  personalDataRevision: integer().notNull().default(0),
});
export type BuildingRow = typeof buildings.$inferSelect;
