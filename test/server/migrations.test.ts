import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
  MIGRATIONS_DIRECTORY,
} from '@lintel/dev/server/database';
import { migrateDatabase } from '@lintel/server/db/migrate';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

/** Applies the migrations that precede the one whose tag ends with `name`. */
async function applyMigrationsBefore(databaseUrl: string, name: string) {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8')) as { entries: { tag: string }[] };
  const entryCount = journal.entries.findIndex(({ tag }) => tag.endsWith(name));
  const entries = journal.entries.slice(0, entryCount);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

describe('an upgrade from the first release', () => {
  const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = getSiblingDatabaseUrl(databaseName);
  const client = new Client({ connectionString: databaseUrl });
  const [buildingId, birchId, lindenId] = [randomUUID(), randomUUID(), randomUUID()];
  let rowsBefore: Awaited<ReturnType<typeof readRows>>;

  async function readRows() {
    const [birch, linden] = (await client.query('SELECT * FROM resources ORDER BY name')).rows;
    const [building] = (await client.query('SELECT * FROM buildings')).rows;
    const [closure] = (await client.query('SELECT * FROM closures')).rows;
    return { birch, linden, building, closure };
  }

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await applyMigrationsBefore(databaseUrl, 'usage_history');
    await client.connect();
    await client.query(`
      INSERT INTO buildings (id, name, address_label, invite_code, timezone, opening_hours)
      VALUES ('${buildingId}', 'Harbour House', 'Quay 1', 'ABCD2345', 'Europe/Paris',
        '[{"weekday": 1, "startMinute": 480, "endMinute": 720}]');

      INSERT INTO resources (id, building_id, type, name, floor, capacity, equipment, active, created_at)
      VALUES
        ('${birchId}', '${buildingId}', 'room', 'Birch', '2', 6, '["Screen"]', true, '2027-06-01T08:00Z'),
        ('${lindenId}', '${buildingId}', 'office', 'Linden', '3', 1, '[]', false, NULL);

      INSERT INTO closures (id, building_id, resource_id, starts_at, ends_at, reason, note)
      VALUES ('${randomUUID()}', '${buildingId}', '${birchId}', '2027-06-08T08:00Z', '2027-06-08T10:00Z', 'visitor', 'Audit');

      INSERT INTO activity_entries (building_id, subject, action, resource_id, created_at)
      VALUES
        ('${buildingId}', 'resources', 'resource_created', '${birchId}', '2027-06-01T08:00Z'),
        ('${buildingId}', 'resources', 'resource_deactivated', '${birchId}', '2027-06-02T08:00Z'),
        ('${buildingId}', 'resources', 'resource_reactivated', '${birchId}', '2027-06-04T08:00Z')`);
    rowsBefore = await readRows();
    await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  });

  afterAll(async () => {
    await client.end();
    await dropDatabase(databaseName);
  });

  test('keeps every value of a building and a resource', async () => {
    const { birch, building } = rowsBefore;

    expect(await readRows()).toMatchObject({ birch, building });
  });

  test('dates a resource without a creation time before any usage period', async () => {
    const { linden } = await readRows();

    expect(linden).toMatchObject({ ...rowsBefore.linden, created_at: new Date(0) });
  });

  test('keeps a closure, and its id as that of its notification', async () => {
    const { closure } = await readRows();

    expect(closure).toEqual({ ...rowsBefore.closure, notification_id: rowsBefore.closure.id });
  });

  test('derives earlier deactivations from the activity log', async () => {
    const { rows } = await client.query('SELECT * FROM resource_history ORDER BY valid_until');

    const birch = { resource_id: birchId, type: 'room', floor: '2' };
    expect(rows).toEqual([
      { ...birch, active: true, valid_until: new Date('2027-06-02T08:00Z') },
      { ...birch, active: false, valid_until: new Date('2027-06-04T08:00Z') },
    ]);
  });
});
