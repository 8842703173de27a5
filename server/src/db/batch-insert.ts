import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../context';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

export async function insertInBatches<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await db.insert<PgTable>(table).values(rows.slice(offset, offset + BATCH_SIZE));
  }
}
