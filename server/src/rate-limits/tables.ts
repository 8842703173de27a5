import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  /** The attempts in the current window. */
  attemptCount: integer('points').notNull().default(0),
  /** The end of that window, in Unix milliseconds. */
  expiresAtMs: bigint('expire', { mode: 'number' }),
});
