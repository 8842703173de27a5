import { getSiblingDatabaseUrl } from '@lintel/dev/server/database';
import { createServerError } from '@lintel/server/outage';
import { Client, DatabaseError } from 'pg';
import { expect, test } from 'vitest';

test('a connection to a missing database is reported as unavailable', async () => {
  const client = new Client({ connectionString: getSiblingDatabaseUrl('lintel_missing') });

  const error = await client.connect().catch(createServerError);

  expect(error).toMatchObject({ code: 'unavailable' });
});

test.each([
  ['a database that accepts no connections', 'unavailable', '55000'],
  ['a changed password', 'unavailable', '28P01'],
  ['a revoked CONNECT privilege', 'unavailable', '42501'],
  ['a syntax error', 'internal_error', '42601'],
  ['a unique violation', 'internal_error', '23505'],
])('%s is reported as %s', (_description, expectedCode, sqlState) => {
  const error = Object.assign(new DatabaseError('', 0, 'error'), { code: sqlState });

  expect(createServerError(error).code).toBe(expectedCode);
});
