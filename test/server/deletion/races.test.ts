import { eraseDueAccounts } from '@lintel/server/workflows/deletion/erase-account';
import { afterEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import {
  DEFAULT_ERASE_AT,
  insertTestBuilding,
  isUserStored,
  signInAgain,
} from '../../support/deletion';
import type { TestUser } from '../../support/factories';
import { listStoredFiles, uploadPhoto } from '../../support/media';
import { setUpServer } from '../../support/set-up-server';
import { insertTestMember, insertTestUser } from '../../support/stored-users';
import { DEFAULT_TIME_ZONE, getParisRange } from '../../support/time';
import { waitUntil } from '../../support/wait';

const server = setUpServer();

type Call = () => Promise<unknown>;

// A deadlock or a violated foreign key is logged as an error.
afterEach(() => expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]));

async function countRows(source: string, values: unknown[] = []) {
  return (await server.context.pool.query(`SELECT FROM ${source}`, values)).rowCount!;
}

/**
 * Starts each call once the one before it waits for a lock, then lets all of them continue. So
 * every call is authorized before any commits. Returns "success" or the error code of each.
 */
async function runOverlapping(user: TestUser, calls: Call[]) {
  await server.waitForJobs();
  const client = await server.context.pool.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  await client.query('SELECT FROM sessions WHERE user_id = $1 FOR UPDATE', [user.id]);

  const outcomes: Promise<string>[] = [];
  const blockedBackends = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  try {
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => 'success',
          (error) => error.code,
        ),
      );
      await waitUntil(
        'a blocked call',
        async () => (await countRows(blockedBackends)) >= outcomes.length,
      );
    }
  } finally {
    await client.query('COMMIT');
    client.release();
  }
  return Promise.all(outcomes);
}

/** Erasure by a process whose clock is already past the due time. */
function eraseAccounts() {
  return eraseDueAccounts({ ...server.context, clock: { now: () => new Date(DEFAULT_ERASE_AT) } });
}

describe.each(['first', 'second'])('when the deletion request comes %s', (position) => {
  /** Returns the outcome of `call`. */
  async function raceWithRequest(user: TestUser, call: Call) {
    const requestDeletion = () => user.call('requestDeletion', {});
    const calls = position === 'first' ? [requestDeletion, call] : [call, requestDeletion];
    const outcomes = await runOverlapping(user, calls);
    expect(outcomes[calls.indexOf(requestDeletion)]).toBe('success');
    return outcomes[calls.indexOf(call)];
  }

  const expectedOutcome = position === 'first' ? 'deletion_pending' : 'success';

  test('a booking does not stay confirmed', async () => {
    const { buildingId, addRoom } = await insertTestBuilding(server);
    const { id: resourceId } = await addRoom();
    const user = await insertTestMember(server, buildingId);

    await raceWithRequest(user, () =>
      user.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') }),
    );

    expect(await countRows(`bookings WHERE user_id = $1 AND status = 'confirmed'`, [user.id])).toBe(
      0,
    );
  });

  test(`a join ends in ${expectedOutcome}`, async () => {
    const { inviteCode } = await insertTestBuilding(server);
    const user = await insertTestUser(server);

    const outcome = await raceWithRequest(user, () =>
      user.call('joinBuilding', { code: inviteCode! }),
    );

    expect(outcome).toBe(expectedOutcome);
  });

  test('a new building does not outlive the erasure', async () => {
    const user = await insertTestUser(server);
    const input = { name: user.id, addressLabel: '', timezone: DEFAULT_TIME_ZONE };

    expect(await raceWithRequest(user, () => user.call('createBuilding', input))).toBe(
      expectedOutcome,
    );
    await eraseAccounts();

    expect(await countRows('buildings WHERE name = $1', [input.name])).toBe(0);
  });

  test('an upload leaves no file after the erasure', async () => {
    const user = await insertTestUser(server);

    await raceWithRequest(user, () => uploadPhoto(user));
    await eraseAccounts();

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('a refresh leaves no session', async () => {
    const user = await insertTestUser(server);
    const { refreshToken } = user.tokens;

    await raceWithRequest(user, () => user.call('refreshSession', { refreshToken }));

    expect(await countRows('sessions WHERE user_id = $1', [user.id])).toBe(0);
  });

  test('a sign-in with an earlier code leaves no session', async () => {
    const user = await insertTestUser(server);
    const { email } = user;
    await user.call('requestSignInCode', { email });
    const code = await server.mailbox.readCode(email, /sign-in code/);

    await raceWithRequest(user, () =>
      createApiClient(server).call('signInWithCode', { email, code }),
    );

    expect(await countRows('sessions WHERE user_id = $1', [user.id])).toBe(0);
  });
});

async function createSignedInRequester() {
  const user = await insertTestUser(server);
  await user.call('requestDeletion', {});
  await signInAgain(server, user);
  return { user, keepAccount: () => user.call('cancelDeletionRequest', {}) };
}

test('a request that is sent twice at once succeeds twice', async () => {
  const user = await insertTestUser(server);
  const requestDeletion = () => user.call('requestDeletion', {});

  expect(await runOverlapping(user, [requestDeletion, requestDeletion])).toEqual([
    'success',
    'success',
  ]);
});

test('an undo that comes just before erasure keeps the account', async () => {
  const { user, keepAccount } = await createSignedInRequester();

  expect(await runOverlapping(user, [keepAccount, eraseAccounts])).toEqual(['success', 'success']);
  expect(await isUserStored(server, user)).toBe(true);
});

test('an undo that comes just after erasure is refused', async () => {
  const { user, keepAccount } = await createSignedInRequester();

  expect(await runOverlapping(user, [eraseAccounts, keepAccount])).toEqual([
    'success',
    'signed_out',
  ]);
  expect(await isUserStored(server, user)).toBe(false);
});

test('two erasures at once send one receipt', async () => {
  const { user } = await createSignedInRequester();

  await runOverlapping(user, [eraseAccounts, eraseAccounts]);
  await server.waitForJobs();

  const receipts = server.mailbox.messages.filter(
    ({ to, subject }) => to === user.email && /has been erased/.test(subject),
  );
  expect(receipts).toHaveLength(1);
});
