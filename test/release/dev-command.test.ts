import { tmpdir } from 'node:os';
import { DEFAULT_PORTS } from '@lintel/dev/default-ports';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { occupyPort, runNpmScript, type Environment } from './support/child-process';

let database: Awaited<ReturnType<typeof createTestDatabase>>;

beforeAll(async () => {
  database = await createTestDatabase();
});

afterAll(() => database.drop());

/** Returns the output of `npm run dev`, which must fail without a stack trace. */
async function getFailureOutput(environment: Environment) {
  const script = runNpmScript('dev', { DATABASE_URL: database.url, ...environment });
  const { exitCode, output } = await script.result;
  expect(exitCode).toBe(1);
  expect(output).not.toMatch(/^\s+at /m);
  return output;
}

test('says to start PostgreSQL when it is unreachable', async () => {
  const socketDirectory = encodeURIComponent(`${tmpdir()}/lintel-missing`);

  const output = await getFailureOutput({ DATABASE_URL: `postgresql://${socketDirectory}/lintel` });

  expect(output).toContain('PostgreSQL is not reachable (ENOENT). Start it');
});

test('gives the createuser command when the role is missing', async () => {
  const url = new URL(database.url);
  url.searchParams.set('user', 'lintel_missing_role');

  expect(await getFailureOutput({ DATABASE_URL: url.href })).toContain('createuser --createdb');
});

test('shows the form of DATABASE_URL when it is malformed', async () => {
  expect(await getFailureOutput({ DATABASE_URL: 'lintel' })).toContain('must look like');
});

test('names a port that is in use', async () => {
  const port = await occupyPort();

  const output = await getFailureOutput({ PORT_OFFSET: String(port - DEFAULT_PORTS.api) });

  expect(output).toContain(`Port ${port} (api) is in use`);
});
