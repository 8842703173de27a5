import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

// Tables whose columns are dictated by libraries.

/** Used by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
