import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  getSiblingDatabaseUrl,
  runMaintenanceQuery,
} from '@lintel/dev/server/database';

export async function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return { url: getSiblingDatabaseUrl(name), drop: () => dropDatabase(name) };
}
