import type { UnixRange } from '@lintel/core/rules/time-ranges';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, like `Date`, so that a value read into a cursor compares equal. */
export function defineInstantColumn(name = ''): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

/** `[start, end]` in Unix seconds. Select it inside JSON, since pg reads a bigint as a string. */
export function selectUnixRange({
  start,
  end,
}: Record<'start' | 'end', SQLWrapper>): SQL<UnixRange> {
  return sql`array[date_part('epoch', ${start}), date_part('epoch', ${end})]::bigint[]`;
}
