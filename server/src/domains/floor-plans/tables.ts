import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildings } from '../buildings/tables';
import { resources } from '../resources/tables';

export const floorPlans = pgTable(
  'floor_plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    /** Matches `resources.floor`, ignoring case. */
    floor: text().notNull(),
    /** This and `height` are those of the image, in pixels. */
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('floor_plans_floor_unique').on(table.buildingId, sql`lower(${table.floor})`),
  ],
);

export const floorPlanPins = pgTable(
  'floor_plan_pins',
  {
    resourceId: uuid()
      .primaryKey()
      .references(() => resources.id, { onDelete: 'cascade' }),
    planId: uuid()
      .notNull()
      .references(() => floorPlans.id, { onDelete: 'cascade' }),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
  },
  (table) => [index('floor_plan_pins_plan_index').on(table.planId)],
);
