import { createReadStream, existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { and, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { ZipFile } from 'yazl';
import type { Database, ServerContext } from '../context';
import type { DataSubject, PersonalRows } from './declaration';
import { listPersonalFiles, listPersonalRows } from './personal-rows';

const BATCH_SIZE = 1000;

const README = `This is the data that Lintel stores about you.

Each .json file lists your records of one kind; users.json is your profile. Times are in UTC.
The photos that you uploaded are in their own folder. Each is named after its id in
media_files.json, where recordId is the id of the message, request or post that it belongs to.
`;

function getPrimaryKeyColumns(table: PgTable): PgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const compositeKeyNames = primaryKeys.flatMap((key) => key.columns.map(({ name }) => name));
  return columns.filter((column) => column.primary || compositeKeyNames.includes(column.name));
}

/** Yields a JSON array. It reads in batches, so that a slow download holds no connection. */
async function* streamRowsAsJson(
  db: Database,
  { table, matchSubject, exported, exportedLabels, exportOrder }: PersonalRows,
  subject: DataSubject,
): AsyncGenerator<string> {
  const primaryKeyColumns = getPrimaryKeyColumns(table);
  const keyColumns = exportOrder ? [exportOrder, ...primaryKeyColumns] : primaryKeyColumns;
  const columns = Object.entries(getTableColumns(table)).filter(([name]) =>
    exported.includes(name),
  );
  let lastKey: unknown[] | undefined;
  let separator = '';

  yield '[';
  do {
    const rows = await db
      .select({
        record: { ...Object.fromEntries(columns), ...exportedLabels },
        key: sql<unknown[]>`json_build_array${keyColumns}`,
      })
      .from(table)
      .where(and(matchSubject(subject), lastKey && sql`${keyColumns} > ${lastKey}`))
      .orderBy(...keyColumns)
      .limit(BATCH_SIZE);
    if (rows.length > 0) {
      yield separator + rows.map(({ record }) => `\n  ${JSON.stringify(record)}`).join(',');
    }
    separator = ',';
    lastKey = rows[BATCH_SIZE - 1]?.key;
  } while (lastKey);
  yield '\n]\n';
}

/** Yields a zip with one JSON file per exported table, and the subject's files. */
export async function* streamExportArchive(
  context: ServerContext,
  subject: DataSubject,
): AsyncGenerator<Uint8Array> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  let openSource: Readable | undefined;

  // The library opens one source at a time, when the entry before it has been written.
  function addEntry(name: string, compress: boolean, createSource: () => Readable): void {
    zipFile.addReadStreamLazy(name, { compress, mtime: context.clock.now() }, (callback) => {
      openSource = createSource().on('error', (error) => output.destroy(error));
      callback(null, openSource);
    });
  }

  const files = await listPersonalFiles(context, subject);
  try {
    addEntry('README.txt', true, () => Readable.from([README]));
    for (const rows of listPersonalRows().filter(({ exported }) => exported.length > 0)) {
      addEntry(`${getTableName(rows.table)}.json`, true, () =>
        Readable.from(streamRowsAsJson(context.db, rows, subject), { objectMode: false }),
      );
    }
    for (const { name, path } of files) {
      if (existsSync(path)) addEntry(name, false, () => createReadStream(path));
    }
    zipFile.end();
    yield* output;
  } finally {
    // The client can disconnect in the middle of an entry.
    openSource?.destroy();
  }
}
