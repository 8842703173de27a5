import type { BookingStatus } from '@lintel/core/contract/bookings';
import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { resources } from '../resources/tables';

/**
 * Drizzle cannot declare exclusion constraints. The migration `booking_exclusions` adds two, over
 * confirmed rows: no overlap on one resource, and no overlap among one user's parking bookings.
 */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    resourceId: uuid()
      .notNull()
      .references(() => resources.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    start: defineInstantColumn('starts_at').notNull(),
    end: defineInstantColumn('ends_at').notNull(),
    status: text().$type<BookingStatus>().notNull().default('confirmed'),
    title: text(),
    /** The local start date of a parking booking; null for other types. */
    parkingDate: date(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    // Queries bound their index scans by this maximum, which keeps them flat as history grows.
    check(
      'bookings_length_check',
      sql`${table.end} - ${table.start} between interval '15 minutes' and interval '10 hours'`,
    ),
    uniqueIndex('bookings_parking_date_unique')
      .on(table.userId, table.buildingId, table.parkingDate)
      .where(sql`${table.status} = 'confirmed' and ${table.parkingDate} is not null`),
    index('bookings_availability_index')
      .on(table.resourceId, table.start, table.end)
      .where(sql`${table.status} = 'confirmed'`),
    index('bookings_user_index').on(table.userId, table.buildingId, table.start),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** A literal, because a prepared statement cannot use a partial index through a parameter. */
export const isConfirmed = sql`${bookings.status} = 'confirmed'`;
