import { date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { buildings } from '../buildings/tables';

/** Counts expired waitlist entries, which are deleted. It names nobody, so no erasure changes it. */
export const unmetParkingDemand = pgTable(
  'unmet_parking_demand',
  {
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    requestCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.buildingId, table.date] })],
);
