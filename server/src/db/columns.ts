import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, like `Date`, so that a value read into a cursor compares equal. */
export function defineInstantColumn(name = ''): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
