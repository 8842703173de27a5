import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBuilding, type TestUser } from '../support/factories';
import { countOutcomes, runInParallel } from '../support/outcomes';
import { setUpSecondProcess } from '../support/server-process';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { insertTestMember, insertTestUser } from '../support/stored-users';
import { getParisInstant, getParisRange } from '../support/time';

// PostgreSQL aborts one side of a deadlock, which would show as `internal_error` in these counts.

const server = setUpServer();
const secondProcess = setUpSecondProcess(server);

const RANGE = getParisRange('10:00', '11:00');

/** Even indexes call the first process, odd ones the second. */
function selectClient(user: TestUser, index: number) {
  return index % 2 === 0 ? user : secondProcess.createClient(user);
}

async function countConfirmedBookings(buildingId: string) {
  const { rowCount } = await server.context.pool.query(
    "SELECT FROM bookings WHERE building_id = $1 AND status = 'confirmed'",
    [buildingId],
  );
  return rowCount;
}

test.each(['room', 'parking'] as const)('gives one %s slot to one of 50 users', async (type) => {
  const { buildingId, addRoom } = await createBuilding(server);
  const resource = await addRoom('Birch', { type });
  const users = await runInParallel(50, () => insertTestMember(server, buildingId));

  const responses = await runInParallel(50, (index) =>
    selectClient(users[index], index).send('createBooking', { resourceId: resource.id, ...RANGE }),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, overlap: 49 });
  expect(await countConfirmedBookings(buildingId)).toBe(1);
});

test('gives one of 20 parking spaces to a user who asks for all at once', async () => {
  const { buildingId, manager, addParkingSpace } = await createBuilding(server);
  const spaces = await runInParallel(20, (index) => addParkingSpace(`P${index}`));

  const responses = await runInParallel(20, (index) =>
    selectClient(manager, index).send('createBooking', { resourceId: spaces[index].id, ...RANGE }),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, parking_limit: 19 });
  expect(await countConfirmedBookings(buildingId)).toBe(1);
});

test('accepts one of many ranges that overlap only in part', async () => {
  const { manager, addRoom } = await createBuilding(server);
  const room = await addRoom();

  const responses = await runInParallel(25, (index) =>
    selectClient(manager, index).send('createBooking', {
      resourceId: room.id,
      start: getParisInstant(`${10 + (index % 5)}:00`),
      end: getParisInstant(`${15 + Math.floor(index / 5)}:00`),
    }),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, overlap: 24 });
});

test.each(['room', 'parking'] as const)(
  'returns one %s booking to simultaneous requests with the same id',
  async (type) => {
    const { buildingId, manager, addRoom } = await createBuilding(server);
    const resource = await addRoom('Birch', { type });
    const input = { id: randomUUID(), resourceId: resource.id, ...RANGE };

    const bookings = await runInParallel(8, (index) =>
      selectClient(manager, index).call('createBooking', input),
    );

    expect(bookings.map(({ id }) => id)).toEqual(Array(8).fill(input.id));
    expect(await countConfirmedBookings(buildingId)).toBe(1);
  },
);

test('leaves no booking to members who are removed while they book', async () => {
  const { buildingId, manager, addRoom } = await createBuilding(server);
  const users = await runInParallel(20, () => insertTestMember(server, buildingId));
  const rooms = await runInParallel(20, (index) => addRoom(`Room ${index}`));

  await runInParallel(20, async (index) => {
    const user = users[index];
    const [{ data }] = await Promise.all([
      selectClient(user, index).send('createBooking', { resourceId: rooms[index].id, ...RANGE }),
      selectClient(manager, index + 1).call('updateMember', {
        buildingId,
        userId: user.id,
        status: 'removed',
      }),
    ]);
    expect(data.code).toBeOneOf([undefined, 'not_member']);
  });

  expect(await countConfirmedBookings(buildingId)).toBe(0);
});

test('keeps one manager when all of them leave at once', async () => {
  const { buildingId, manager } = await createBuilding(server);
  const others = await runInParallel(5, () =>
    insertTestMember(server, buildingId, { role: 'manager' }),
  );
  const managers = [manager, ...others];

  const responses = await runInParallel(6, (index) =>
    selectClient(managers[index], index).send('leaveBuilding', { buildingId }),
  );

  expect(countOutcomes(responses)).toEqual({ success: 5, last_manager: 1 });
});

test('does not let a manager undo their demotion with a simultaneous request', async () => {
  const { buildingId, manager } = await createBuilding(server);
  const others = await runInParallel(10, () =>
    insertTestMember(server, buildingId, { role: 'manager' }),
  );

  await Promise.all(
    others.flatMap((other) => [
      manager.call('updateMember', { buildingId, userId: other.id, role: 'employee' }),
      secondProcess
        .createClient(other)
        .send('updateMember', { buildingId, userId: other.id, role: 'manager' }),
    ]),
  );

  const { items } = await manager.call('listMembers', { buildingId });
  expect(items.filter(({ role }) => role === 'manager')).toHaveLength(1);
});

test('returns the same successor to simultaneous refreshes', async () => {
  const user = await insertTestUser(server);
  const { refreshToken } = user.tokens;

  const results = await runInParallel(8, (index) =>
    selectClient(user, index).call('refreshSession', { refreshToken }),
  );

  expect(new Set(results.map((result) => result.refreshToken)).size).toBe(1);
});

test('delivers an event to a socket on the other process', async () => {
  const { buildingId, manager, addApplicant } = await createBuilding(server);
  const applicant = await addApplicant();
  const { listPayloads } = await connectSocket(secondProcess, applicant);

  await manager.call('updateMember', { buildingId, userId: applicant.id, status: 'active' });

  await expect.poll(() => listPayloads('membership:changed')).toContainEqual({ buildingId });
});

test('closes a socket on the other process at sign-out', async () => {
  const user = await insertTestUser(server);
  const { socket } = await connectSocket(secondProcess, user);

  await user.call('signOut', { refreshToken: user.tokens.refreshToken });

  await expect.poll(() => socket.connected).toBe(false);
});
