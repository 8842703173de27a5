import { execFile } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { runTransaction } from '@lintel/server/db/transaction';
import { startSession } from '@lintel/server/domains/accounts/operations/sessions';
import { getUser } from '@lintel/server/domains/accounts/queries';
import yauzl from 'yauzl';
import type { ApiClient } from './api-client';
import { createBuilding, type TestUser } from './factories';
import { insertTestUser } from './stored-users';
import type { TestServer } from './test-server';
import { getParisInstant } from './time';

/** When a request that was made at `DEFAULT_NOW` falls due. */
export const DEFAULT_ERASE_AT = getParisInstant('07:00', '2027-06-15');

/** Gives `user` the tokens of a new session, without the cost of a password or a mail. */
export async function signInAgain(server: TestServer, user: TestUser) {
  const { accessToken, refreshToken } = await runTransaction(server.context, async (transaction) =>
    startSession(transaction, await getUser(transaction.db, user.id)),
  );
  Object.assign(user.tokens, { accessToken, refreshToken });
}

/** Moves the clock to `instant` and runs the erasure job. */
export async function runErasure(server: TestServer, instant = DEFAULT_ERASE_AT) {
  server.clock.set(instant);
  await server.runPeriodicJob('erase_due_accounts');
}

export async function isUserStored(server: TestServer, user: { id: string }) {
  const { rowCount } = await server.context.pool.query('SELECT FROM users WHERE id = $1', [
    user.id,
  ]);
  return rowCount === 1;
}

/** Maps the name of each entry of a zip to its content. */
export async function readZip(content: Buffer) {
  const zipFile = await yauzl.fromBufferPromise(content);
  const entries: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return entries;
}

export async function downloadExport(user: ApiClient) {
  const { data } = await user.send('exportPersonalData', {}, { responseType: 'arraybuffer' });
  return readZip(data);
}

export async function readExportedRows(user: ApiClient, tableName: string) {
  return JSON.parse(String((await downloadExport(user))[`${tableName}.json`]));
}

/** A building whose manager was created without a password hash or a mail. */
export async function insertTestBuilding(server: TestServer) {
  return createBuilding(server, {}, await insertTestUser(server, 'Tomas Okafor'));
}

/** The whole database as SQL text, the job queue included. */
export async function dumpDatabase({ context }: TestServer) {
  const { stdout } = await promisify(execFile)(
    'pg_dump',
    ['--clean', '--if-exists', context.config.databaseUrl],
    { maxBuffer: Infinity },
  );
  return stdout;
}
