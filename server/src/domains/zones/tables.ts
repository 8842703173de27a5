import { sql } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildings } from '../buildings/tables';

export const ZONE_NAME_CONSTRAINT = 'zones_name_unique';

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    floor: text().notNull(),
    active: boolean().notNull(),
  },
  (table) => [
    uniqueIndex(ZONE_NAME_CONSTRAINT).on(
      table.buildingId,
      sql`lower(${table.floor})`,
      sql`lower(${table.name})`,
    ),
  ],
);
