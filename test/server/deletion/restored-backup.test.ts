import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer, type Server } from '@lintel/server/build-server';
import { readLedger } from '@lintel/server/domains/deletion/operations/ledger';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dumpDatabase, insertTestBuilding, signInAgain } from '../../support/deletion';
import type { TestUser } from '../../support/factories';
import { listStoredFiles, uploadPhoto } from '../../support/media';
import { createTestDatabase } from '../../support/database';
import { setUpServer } from '../../support/set-up-server';
import { insertTestMember, insertTestUser } from '../../support/stored-users';
import { DEFAULT_NOW } from '../../support/time';

// One backup is taken, the people below act, and a second server starts on the restored backup.

const server = setUpServer();

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let restored: Server;
let erased: TestUser;
let erasedPhotoUrl: string;
let requester: TestUser;
let chosenSuccessor: TestUser;
let keptAfterBackup: TestUser;
let unrecordedRequester: TestUser;

async function callAfterSignIn(user: TestUser, name: 'cancelDeletionRequest' | 'expediteErasure') {
  await signInAgain(server, user);
  await user.call(name, {});
}

async function findRestoredUser({ id }: TestUser) {
  const { rows } = await restored.context.pool.query(
    `SELECT deletion_requested_at AS "requestedAt", role,
      (SELECT count(*)::int FROM sessions WHERE user_id = $1) AS "sessionCount"
    FROM users LEFT JOIN memberships ON user_id = id WHERE id = $1`,
    [id],
  );
  return rows[0];
}

beforeAll(async () => {
  const { config, clock, logger, mailer } = server.context;
  const { buildingId, manager } = await insertTestBuilding(server);
  requester = manager;
  erased = await insertTestMember(server, buildingId);
  erasedPhotoUrl = await uploadPhoto(erased);
  chosenSuccessor = await insertTestMember(server, buildingId);
  keptAfterBackup = await insertTestUser(server);
  await keptAfterBackup.call('requestDeletion', {});
  unrecordedRequester = await insertTestUser(server);
  await unrecordedRequester.call('requestDeletion', {});
  await server.waitForJobs();
  await rm(join(config.ledgerDirectory, `${unrecordedRequester.id}.json`));

  const dump = await dumpDatabase(server);
  const dataDirectory = `${config.dataDirectory}-backup`;
  await cp(config.dataDirectory, dataDirectory, { recursive: true });

  await requester.call('requestDeletion', {
    successors: [{ buildingId, userId: chosenSuccessor.id }],
  });
  await callAfterSignIn(keptAfterBackup, 'cancelDeletionRequest');
  await erased.call('requestDeletion', {});
  await callAfterSignIn(erased, 'expediteErasure');
  await server.waitForJobs();

  database = await createTestDatabase();
  execFileSync(
    'psql',
    ['--no-psqlrc', '--set=ON_ERROR_STOP=1', '--single-transaction', '--file=-', database.url],
    { input: dump },
  );
  restored = await buildServer({
    config: { ...config, databaseUrl: database.url, dataDirectory },
    clock,
    logger,
    mailer,
  });
});

afterAll(async () => {
  await restored.close();
  await database.drop();
});

test('an erased person is erased again before the server listens', async () => {
  expect(await findRestoredUser(erased)).toBeUndefined();
});

test("an erased person's restored photos are erased again", async () => {
  expect(await listStoredFiles(restored, erasedPhotoUrl)).toEqual([]);
});

test('an erased person gets no second receipt', async () => {
  const { rowCount: unsentCount } = await restored.context.pool.query(
    'SELECT FROM erasure_receipts',
  );
  const sentReceipts = server.mailbox.messages.filter(({ subject }) =>
    /has been erased/.test(subject),
  );

  expect([unsentCount, sentReceipts.length]).toEqual([0, 1]);
});

test('a request made after the backup is pending again, and its sessions are ended', async () => {
  expect(await findRestoredUser(requester)).toMatchObject({
    requestedAt: new Date(DEFAULT_NOW),
    sessionCount: 0,
  });
});

test('the chosen successor is promoted again', async () => {
  expect(await findRestoredUser(chosenSuccessor)).toMatchObject({ role: 'manager' });
});

test('an account that was kept after the backup is not pending', async () => {
  expect(await findRestoredUser(keptAfterBackup)).toMatchObject({ requestedAt: null });
});

test('a request that the ledger lacks stays pending', async () => {
  expect(await findRestoredUser(unrecordedRequester)).toMatchObject({
    requestedAt: new Date(DEFAULT_NOW),
  });
});

test('the ledger records each request and undo', async () => {
  expect(await readLedger(server.context, keptAfterBackup.id)).toMatchObject([
    { event: 'requested' },
    { event: 'cancelled' },
  ]);
});
