import { deleteUnsentReceipts } from '@lintel/server/domains/deletion/operations/send-mail';
import { createLogger } from '@lintel/server/logging';
import { eraseDueAccounts } from '@lintel/server/workflows/deletion/erase-account';
import { expect, onTestFinished, test } from 'vitest';
import {
  DEFAULT_ERASE_AT,
  insertTestBuilding,
  isUserStored,
  runErasure,
  signInAgain,
} from '../../support/deletion';
import { createUser, type TestUser } from '../../support/factories';
import { uploadPhoto } from '../../support/media';
import { setUpServer } from '../../support/set-up-server';
import { insertTestMember, insertTestUser } from '../../support/stored-users';
import { getParisInstant, getParisRange } from '../../support/time';

const server = setUpServer();

async function createMember(status: 'pending' | 'active' | 'removed') {
  return insertTestMember(server, (await insertTestBuilding(server)).id, { status });
}

async function createRequester() {
  const user = await createMember('active');
  await user.call('requestDeletion', {});
  return user;
}

/** Makes PostgreSQL skip the deletion of the user's memberships without an error. */
async function protectMemberships(user: TestUser) {
  const { pool } = server.context;
  await pool.query(`
    CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
    CREATE TRIGGER skip_row BEFORE DELETE ON memberships FOR EACH ROW
    WHEN (OLD.user_id = '${user.id}') EXECUTE FUNCTION skip_row()`);
  onTestFinished(async () => void (await pool.query('DROP FUNCTION skip_row CASCADE')));
}

/** Runs erasure at `instant`, and returns the errors that it logged. */
async function collectErasureErrors(instant: string) {
  const errors: object[] = [];
  const logger = createLogger('error', { write: (line) => errors.push(JSON.parse(line)) });
  await eraseDueAccounts({ ...server.context, logger, clock: { now: () => new Date(instant) } });
  return errors;
}

test('erases nothing one second before day 7', async () => {
  const user = await createRequester();

  await runErasure(server, getParisInstant('06:59:59', '2027-06-15'));

  expect(await isUserStored(server, user)).toBe(true);
});

test.each([
  ['an empty', () => createUser(server, { displayName: undefined })],
  ['a code-only', () => insertTestUser(server)],
  ['a pending', () => createMember('pending')],
  ['a removed', () => createMember('removed')],
])('erases %s account, also when it runs twice', async (_kind, createAccount) => {
  const user = await createAccount();
  await user.call('requestDeletion', {});

  expect(await collectErasureErrors(DEFAULT_ERASE_AT)).toEqual([]);
  expect(await collectErasureErrors(DEFAULT_ERASE_AT)).toEqual([]);
  expect(await isUserStored(server, user)).toBe(false);
});

test('signing in alone cancels nothing', async () => {
  const user = await createRequester();
  await signInAgain(server, user);

  await runErasure(server);

  expect(await isUserStored(server, user)).toBe(false);
});

test('never erases a kept account', async () => {
  const user = await createRequester();
  await signInAgain(server, user);
  await user.call('cancelDeletionRequest', {});

  await runErasure(server);

  expect(await isUserStored(server, user)).toBe(true);
});

test('an account cannot be kept once its erasure is due', async () => {
  const user = await createRequester();
  await protectMemberships(user);
  server.clock.set(DEFAULT_ERASE_AT);
  await signInAgain(server, user);

  await expect(user.call('cancelDeletionRequest', {})).rejects.toMatchObject({
    code: 'erasure_started',
  });
});

test('"erase now" erases the account without a further call', async () => {
  const user = await createRequester();
  await signInAgain(server, user);

  await user.call('expediteErasure', {});

  await expect.poll(() => isUserStored(server, user)).toBe(false);
});

test('the receipt counts what was erased and what was kept', async () => {
  const { buildingId, addRoom } = await insertTestBuilding(server);
  const user = await insertTestMember(server, buildingId);
  await user.call('createBooking', {
    resourceId: (await addRoom()).id,
    ...getParisRange('07:00', '08:00'),
  });
  await Promise.all([uploadPhoto(user), uploadPhoto(user)]);
  await user.call('requestDeletion', {});

  await collectErasureErrors(DEFAULT_ERASE_AT);

  const { text } = await server.mailbox.readMail(user.email, /has been erased/);
  expect(text).toContain(
    'Erased: your profile, e-mail address, settings, 1 building membership and 2 photos.',
  );
  expect(text).toContain('Kept, with no link to you: 1 past booking.');
});

test('deletes the address of a receipt that could not be sent for 72 hours', async () => {
  await server.waitForJobs();
  const { pool } = server.context;
  await pool.query(
    `INSERT INTO erasure_receipts
    SELECT gen_random_uuid(), age || '@example.test', $1::timestamptz - age * interval '1 hour', 'UTC', '{}', false, 0
    FROM unnest(ARRAY[71, 72]) AS age`,
    [server.clock.now()],
  );

  await deleteUnsentReceipts(server.context);

  expect((await pool.query('SELECT email FROM erasure_receipts')).rows).toEqual([
    { email: '71@example.test' },
  ]);
});

test('the address can sign up afresh and inherits nothing', async () => {
  const { email } = await createRequester();
  await runErasure(server);

  const newUser = await createUser(server, { email });

  expect((await newUser.call('previewDeletion', {})).counts).toEqual({ devices: 1 });
});

test('a row that is left behind fails the erasure', async () => {
  const user = await createRequester();
  await protectMemberships(user);

  expect(await collectErasureErrors(DEFAULT_ERASE_AT)).toMatchObject([
    { msg: 'Erasure failed', error: { code: 'rows_left_in_memberships' } },
  ]);
  expect(await isUserStored(server, user)).toBe(true);
});

test('a failing request does not hold up a later one', async () => {
  await protectMemberships(await createRequester());
  server.clock.set(getParisInstant('07:01'));
  const laterUser = await createRequester();

  await collectErasureErrors(getParisInstant('07:01', '2027-06-15'));

  expect(await isUserStored(server, laterUser)).toBe(false);
});

test('logs a request that has failed for over an hour as overdue', async () => {
  await protectMemberships(await createRequester());

  expect(await collectErasureErrors(getParisInstant('08:01', '2027-06-15'))).toMatchObject([
    { msg: 'Erasure is overdue', eraseAt: DEFAULT_ERASE_AT },
  ]);
});
