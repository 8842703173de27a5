import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
  MIGRATIONS_DIRECTORY,
  runMaintenanceQuery,
} from '@lintel/dev/server/database';
import { migrateDatabase } from '@lintel/server/db/migrate';

/** Migrates one template database per run; `createTestDatabase` clones it. */
export default async function createTemplateDatabase() {
  const templateName = `lintel_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = getSiblingDatabaseUrl(templateName);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, MIGRATIONS_DIRECTORY);
  process.env.TEST_TEMPLATE_DATABASE = templateName;

  return async function dropTestDatabases() {
    const { rows } = await runMaintenanceQuery(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [templateName],
    );
    await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
  };
}
