import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { escapeLiteral } from 'pg';

type JsonValue<Value> = Value extends Date ? string : Value;
type JsonObject<Row> = { [Key in keyof Row]: JsonValue<Row[Key]> };

/**
 * Selects `fields` as one JSON column, which pg and Drizzle read several times faster than as many
 * separate columns. An instant arrives as ISO 8601 text.
 */
export function selectJsonObject<Fields extends Record<string, PgColumn | SQL>>(
  fields: Fields,
): SQL<JsonObject<SelectResultFields<Fields>>> {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(escapeLiteral(key))}, ${field}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
