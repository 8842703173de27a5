import { ApiError } from '@lintel/core/contract/errors';
import { eq, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../context';

/**
 * Inserts a row whose `id` the client chose. If that id is used by a row with the same values in
 * `identityKeys`, the call is a retry and gets the stored row. Any other use is an `id_conflict`.
 */
export async function insertIdempotently<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  values: Table['$inferInsert'] & { id: string },
  identityKeys: (keyof Table['$inferSelect'] & string)[],
): Promise<{ row: Table['$inferSelect']; isRetry: boolean }> {
  const [newRow] = await db.insert<PgTable>(table).values(values).onConflictDoNothing().returning();
  if (newRow) return { row: newRow, isRetry: false };

  const [row] = await db.select().from<PgTable>(table).where(eq(table.id, values.id));
  if (row && identityKeys.every((key) => row[key] === values[key])) return { row, isRetry: true };
  throw new ApiError(
    'id_conflict',
    `id ${values.id} belongs to another row of ${getTableName(table)}`,
  );
}
