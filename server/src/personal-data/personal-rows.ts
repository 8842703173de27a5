import {
  DATA_CATEGORIES,
  type DataCategory,
  type DataCounts,
} from '@lintel/core/contract/deletion';
import { and, getTableName, notInArray } from 'drizzle-orm';
import type { Database, ServerContext } from '../context';
import { users } from '../domains/accounts/tables';
import type { DataSubject, ErasureSubject, ExportFile, PersonalRows } from './declaration';
import { personalDataMap } from './registry';

// The statements that follow from the declarations.

const KEPT_CATEGORIES: readonly DataCategory[] = DATA_CATEGORIES.kept;

export function listPersonalRows(): PersonalRows[] {
  return personalDataMap
    .flatMap(({ tables }) => tables)
    .flatMap(({ personalRows }) => personalRows ?? []);
}

export async function listPersonalFiles(
  context: Pick<ServerContext, 'db' | 'config'>,
  subject: DataSubject,
): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  for (const { listExportFiles } of personalDataMap) {
    for await (const file of listExportFiles?.(context, subject) ?? []) files.push(file);
  }
  return files;
}

/** Nothing in `erasedBuildingIds` counts as kept. */
export async function countPersonalData(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  subject: DataSubject,
  erasedBuildingIds: string[],
): Promise<DataCounts> {
  const totals: DataCounts = {};
  for (const { table, matchSubject, counts, buildingId } of listPersonalRows()) {
    const isInKeptBuilding = buildingId && notInArray(buildingId, erasedBuildingIds);
    for (const category of Object.keys(counts) as DataCategory[]) {
      const filter = counts[category];
      const condition = typeof filter === 'function' ? filter(clock.now()) : filter;
      const rowCount = await db.$count(
        table,
        and(
          matchSubject(subject),
          condition,
          isInKeptBuilding?.if(KEPT_CATEGORIES.includes(category)),
        ),
      );
      if (rowCount > 0) totals[category] = (totals[category] ?? 0) + rowCount;
    }
  }
  return totals;
}

/** `code` names the table, because the log omits messages. */
class IncompleteErasureError extends Error {
  readonly code: string;

  constructor(tableName: string, rowCount: number) {
    super(`Erasure left ${rowCount} rows of the subject in ${tableName}`);
    this.code = `rows_left_in_${tableName}`;
  }
}

async function eraseRows(db: Database, rows: PersonalRows, subject: ErasureSubject): Promise<void> {
  const { table, matchSubject, getErasedValues } = rows;
  const condition = matchSubject(subject);
  if (getErasedValues) await db.update(table).set(getErasedValues(subject)).where(condition);
  else await db.delete(table).where(condition);

  const rowCount = await db.$count(table, condition);
  if (rowCount > 0) throw new IncompleteErasureError(getTableName(table), rowCount);
}

/**
 * Anonymizes or deletes every declared row of `subject`, and checks that none is left. Deletions
 * come after updates and the user comes last, since a foreign key that nulls a row's owner would
 * hide the row from its own statement.
 */
export async function erasePersonalRows(db: Database, subject: ErasureSubject): Promise<void> {
  const allRows = listPersonalRows();
  const orderedRows = [
    ...allRows.filter((rows) => rows.getErasedValues),
    ...allRows.filter((rows) => !rows.getErasedValues && rows.table !== users),
    ...allRows.filter((rows) => rows.table === users),
  ];
  for (const rows of orderedRows) await eraseRows(db, rows, subject);
}
