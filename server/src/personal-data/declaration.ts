import type { DataCategory } from '@lintel/core/contract/deletion';
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { BuildingTransaction, ServerContext } from '../context';

// Each domain declares its tables in a `personal-data.ts`; see docs/privacy.md.

/** The person whose data is counted, exported or erased. */
export interface DataSubject {
  userId: string;
  email: string;
  /** Every building in which they have a membership of any status. Hooks hold these locks. */
  buildingIds: string[];
}

export interface ErasureSubject extends DataSubject {
  eraseMessages: boolean;
  /** The buildings that have no other active member, and are deleted with the person. */
  erasedBuildingIds: string[];
}

export interface ExportFile {
  /** The path inside the zip. */
  name: string;
  /** The path on disk. */
  path: string;
}

/** For each category, the condition on the person's rows that it counts. */
type Counts = Partial<Record<DataCategory, SQL | ((now: Date) => SQL | undefined)>>;

export const ALL_ROWS = sql`true`;

export interface PersonalRows {
  table: PgTable;
  matchSubject(subject: DataSubject): SQL | undefined;
  exported: string[];
  exportedLabels?: Record<string, SQL>;
  exportOrder?: PgColumn;
  counts: Counts;
  buildingId?: SQLWrapper;
  /** Returns the column values that anonymize a row. Without it, erasure deletes the rows. */
  getErasedValues?(subject: ErasureSubject): PgUpdateSetSource<PgTable>;
}

export interface TableDeclaration {
  table: PgTable;
  /** The property names of the columns that the declaration accounts for. */
  columns: string[];
  personalRows?: PersonalRows;
}

export interface PersonalData {
  tables: TableDeclaration[];
  /** Runs in the transaction of the request, after the person was hidden and signed out. */
  onRequest?(transaction: BuildingTransaction, subject: DataSubject): Promise<void>;
  /** Runs when the person keeps their account, after they are shown again. */
  onCancellation?(transaction: BuildingTransaction, subject: DataSubject): Promise<void>;
  /**
   * Erases what `tables` cannot express, such as files. It runs in the erasure's transaction before
   * any declared row changes, and runs again if that transaction fails.
   */
  onErasure?(transaction: BuildingTransaction, subject: ErasureSubject): Promise<void>;
  /** The person's own files. Erasure fails if one of them is still on disk after `onErasure`. */
  listExportFiles?(
    context: Pick<ServerContext, 'db' | 'config'>,
    subject: DataSubject,
  ): AsyncIterable<ExportFile>;
}

type ColumnName<Table extends PgTable> = keyof Table['_']['columns'] & string;

interface RowOptions<Table extends PgTable> {
  /** The column that holds the person's id, or a condition that selects their rows. */
  owner: PgColumn | PersonalRows['matchSubject'];
  /** The columns in "Download my data": no secrets, and nothing about anyone else. */
  exported: ColumnName<Table>[];
  /** Further exported values that make ids readable, such as the name of a building. */
  exportedLabels?: Record<string, SQL>;
  /** The non-null column by which the export is sorted. Defaults to `createdAt`, if present. */
  exportOrder?: PgColumn;
  counts?: Counts;
  /** The building of a row, for a table with a kept category and no `buildingId` column. */
  buildingId?: SQLWrapper;
}

interface DeletedRowOptions<Table extends PgTable> extends RowOptions<Table> {
  /** Every column that is not exported. */
  internal: ColumnName<Table>[];
}

interface AnonymizedRowOptions<Table extends PgTable> extends RowOptions<Table> {
  /** The values that erasure writes. Afterwards `owner` must no longer match the row. */
  erased: PgUpdateSetSource<Table>;
  /** Further values, written if the person chose "Also erase the text of my messages". */
  erasedWithMessages?: PgUpdateSetSource<Table>;
  /** Every column that is not in `erased`. */
  kept: ColumnName<Table>[];
}

function createPersonalRows<Table extends PgTable>(
  table: Table,
  { owner, exported, exportedLabels, exportOrder, counts = {}, buildingId }: RowOptions<Table>,
): PersonalRows {
  return {
    table,
    exported,
    exportedLabels,
    exportOrder: exportOrder ?? getTableColumns(table).createdAt,
    counts,
    buildingId: buildingId ?? getTableColumns(table).buildingId,
    matchSubject: typeof owner === 'function' ? owner : ({ userId }) => eq(owner, userId),
  };
}

/** For `exportedLabels`: the name of the row of `table` to which `foreignKey` refers. */
export function selectName(
  table: PgTable & Record<'id' | 'name', PgColumn>,
  foreignKey: PgColumn,
): SQL {
  return sql`(select ${table.name} from ${table} where ${eq(table.id, foreignKey)})`;
}

/** A table from which erasure deletes the person's rows. */
export function declareDeletedRows<Table extends PgTable>(
  table: Table,
  options: DeletedRowOptions<Table>,
): TableDeclaration {
  return {
    table,
    columns: [...options.exported, ...options.internal],
    personalRows: createPersonalRows(table, options),
  };
}

/** A table in which the person's rows stay, without an author. */
export function declareAnonymizedRows<Table extends PgTable>(
  table: Table,
  options: AnonymizedRowOptions<Table>,
): TableDeclaration {
  const { erased, erasedWithMessages, kept } = options;
  return {
    table,
    columns: [...Object.keys(erased), ...kept],
    personalRows: {
      ...createPersonalRows(table, options),
      getErasedValues: ({ eraseMessages }) =>
        eraseMessages ? { ...erased, ...erasedWithMessages } : erased,
    },
  };
}

/**
 * A table that needs no statement of its own at erasure. `reason` says why: it holds nothing
 * personal, or a foreign key or an `onErasure` hook clears it.
 */
export function declareUnownedTable<Table extends PgTable>(
  table: Table,
  { columns }: { reason: string; columns: ColumnName<Table>[] },
): TableDeclaration {
  return { table, columns };
}
