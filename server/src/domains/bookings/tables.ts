import type { SkipReason } from '@lintel/core/contract/booking-series';
import type { BookingStatus, CancelCause } from '@lintel/core/contract/bookings';
import type { LocalDate } from '@lintel/core/rules/building-time';
import type { ParkingFeature } from '@lintel/core/rules/parking';
import type { Recurrence } from '@lintel/core/rules/recurrence';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { resources } from '../resources/tables';

export const bookingSeries = pgTable(
  'booking_series',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for any free parking space that has `feature`. */
    resourceId: uuid().references(() => resources.id, { onDelete: 'cascade' }),
    feature: text().$type<ParkingFeature>(),
    title: text(),
    weekdays: integer().array().notNull(),
    intervalWeeks: integer().$type<Recurrence['intervalWeeks']>().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    startMinute: integer().notNull(),
    durationMinutes: integer().notNull(),
    /** Every occurrence up to this date has been booked or skipped. */
    processedThrough: date().notNull(),
    skipReasons: jsonb().$type<Record<LocalDate, SkipReason>>().notNull(),
    /** Set on a parking series until its renewal has been offered. */
    offerRenewalAt: defineInstantColumn(),
  },
  (table) => [
    index('booking_series_user_index').on(table.userId, table.buildingId),
    index('booking_series_resource_index').on(table.resourceId),
    index('booking_series_unfinished_index')
      .on(table.firstDate)
      .where(sql`${table.processedThrough} < ${table.lastDate}`),
    index('booking_series_renewal_index')
      .on(table.offerRenewalAt)
      .where(sql`${table.offerRenewalAt} is not null`),
  ],
);
export type SeriesRow = typeof bookingSeries.$inferSelect;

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
    seriesId: uuid().references(() => bookingSeries.id, { onDelete: 'set null' }),
    /** The date for which the series made this booking. Moving the booking does not change it. */
    occurrenceDate: date(),
    /** Set until the reminder has been sent. */
    remindAt: defineInstantColumn(),
    cancelCause: text().$type<CancelCause>(),
    cancelledBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    cancelReason: text(),
    /** The number of updates, including the cancellation. */
    revision: integer().notNull().default(0),
    createdAt: defineInstantColumn().notNull(),
    /** Null until the first update. */
    updatedAt: defineInstantColumn(),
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
    // For the cascade from a resource, which cannot use a partial index. With `start`, an overlap
    // query stays bounded if it chooses this index.
    index('bookings_resource_index').on(table.resourceId, table.start),
    index('bookings_user_index').on(table.userId, table.buildingId, table.start),
    index('bookings_series_index')
      .on(table.seriesId)
      .where(sql`${table.seriesId} is not null`),
    index('bookings_reminder_index')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index('bookings_cancelled_by_index')
      .on(table.cancelledBy)
      .where(sql`${table.cancelledBy} is not null`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** A literal, because a prepared statement cannot use a partial index through a parameter. */
export const isConfirmed = sql`${bookings.status} = 'confirmed'`;

/** An entry is deleted when it is granted, left or expired, so the table holds no history. */
export const waitlistEntries = pgTable(
  'waitlist_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Assigned under the building's exclusive lock, so it is the order of joining. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    start: defineInstantColumn('starts_at').notNull(),
    end: defineInstantColumn('ends_at').notNull(),
    feature: text().$type<ParkingFeature>(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('waitlist_entries_date_unique').on(table.userId, table.buildingId, table.date),
    index('waitlist_entries_building_index').on(table.buildingId, table.date, table.sequence),
  ],
);
export type WaitlistRow = typeof waitlistEntries.$inferSelect;
