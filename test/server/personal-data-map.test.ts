import { personalDataMap } from '@lintel/server/personal-data/registry';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();

const declarations = personalDataMap.flatMap(({ tables }) => tables);
const declaredColumns = declarations.flatMap(({ table, columns }) =>
  columns.map(
    (key) => `public.${getTableName(table)}.${toSnakeCase(getTableColumns(table)[key]!.name)}`,
  ),
);

async function queryNames(statement: string) {
  const { rows } = await server.context.pool.query<{ name: string }>(statement);
  return rows.map(({ name }) => name);
}

/** Skips the migration journal and the job queue, whose columns their libraries define. */
async function listUndeclaredColumns() {
  const columns = await queryNames(`
    SELECT concat_ws('.', table_schema, table_name, column_name) AS name
    FROM information_schema.columns
    WHERE table_schema NOT IN ('pg_catalog', 'information_schema', 'drizzle', 'graphile_worker')`);
  return columns.filter((column) => !declaredColumns.includes(column));
}

test("accounts for every column in PostgreSQL's catalogue", async () => {
  expect(await listUndeclaredColumns()).toEqual([]);
});

test('reports a column that was added without a declaration', async () => {
  await queryNames('ALTER TABLE users ADD nickname text');
  onTestFinished(async () => void (await queryNames('ALTER TABLE users DROP nickname')));

  expect(await listUndeclaredColumns()).toContain('public.users.nickname');
});

test('reports a table that was added without a declaration', async () => {
  await queryNames('CREATE TABLE visitors (name text)');
  onTestFinished(async () => void (await queryNames('DROP TABLE visitors')));

  expect(await listUndeclaredColumns()).toContain('public.visitors.name');
});

test('has no foreign key that blocks the deletion of a user or a building', async () => {
  const blockingKeys = await queryNames(`
    SELECT conname AS name FROM pg_constraint
    WHERE confrelid IN ('users'::regclass, 'buildings'::regclass) AND confdeltype NOT IN ('c', 'n')`);

  expect(blockingKeys).toEqual([]);
});

test('exports only tables that have a primary key to paginate by', async () => {
  const keyedTables = await queryNames(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE contype = 'p'`,
  );
  const exportedTables = declarations
    .filter(({ personalRows }) => personalRows?.exported.length)
    .map(({ table }) => getTableName(table));

  expect(keyedTables).toEqual(expect.arrayContaining(exportedTables));
});
