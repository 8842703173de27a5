import { buffer } from 'node:stream/consumers';
import { runTransaction } from '@lintel/server/db/transaction';
import { startSession } from '@lintel/server/domains/accounts/operations/sessions';
import { getUser } from '@lintel/server/domains/accounts/queries';
import yauzl from 'yauzl';
import type { ApiClient } from './api-client';
import type { TestUser } from './factories';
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
