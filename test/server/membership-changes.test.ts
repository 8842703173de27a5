import { describe, expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { insertTestMember, insertTestUser } from '../support/stored-users';
import { getParisRange } from '../support/time';

const server = setUpServer();

describe('invite codes', () => {
  test('have 8 symbols, none of them 0, 1, I or O', async () => {
    const { buildingId, manager } = await createBuilding(server);

    const results = await runInParallel(20, () =>
      manager.call('regenerateInviteCode', { buildingId }),
    );

    for (const { inviteCode } of results) expect(inviteCode).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  });

  test.each([
    ['in lower case', (code) => code.toLowerCase()],
    ['with spaces', (code) => ` ${code.slice(0, 4)} ${code.slice(4)} `],
    ['with a hyphen', (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
    ['with an en dash', (code) => `${code.slice(0, 4)} – ${code.slice(4)}`],
    ['as a link', (code) => `https://lintel.example.test/app/join/${code}?from=mail`],
  ])('are accepted %s', async (_description, formatCode) => {
    const { buildingId, inviteCode } = await createBuilding(server);
    const user = await insertTestUser(server);

    expect(await user.call('joinBuilding', { code: formatCode(inviteCode) })).toMatchObject({
      buildingId,
      status: 'pending',
    });
  });

  test('can be guessed only 10 times by one user', async () => {
    const user = await insertTestUser(server);

    const responses = await runInParallel(15, () =>
      user.send('joinBuilding', { code: 'AAAA2222' }),
    );

    expect(countOutcomes(responses)).toEqual({ not_found: 10, try_later: 5 });
  });

  test('are regenerated without changing members or requests', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(server);
    await addApplicant();
    const expected = await manager.call('listMembers', { buildingId });

    await manager.call('regenerateInviteCode', { buildingId });

    expect(await manager.call('listMembers', { buildingId })).toEqual(expected);
  });
});

describe('removal', () => {
  test.each([
    ['a rejected applicant', { status: 'pending' }],
    ['a removed manager', { role: 'manager' }],
  ] as const)('lets %s ask again, as a pending employee', async (_description, state) => {
    const { buildingId, inviteCode, manager } = await createBuilding(server);
    const user = await insertTestMember(server, buildingId, state);
    await manager.call('updateMember', { buildingId, userId: user.id, status: 'removed' });

    expect(await user.call('joinBuilding', { code: inviteCode! })).toMatchObject({
      status: 'pending',
      role: 'employee',
    });
  });

  test("drops the building from the member's list", async () => {
    const { buildingId, manager } = await createBuilding(server);
    const user = await insertTestMember(server, buildingId);

    await manager.call('updateMember', { buildingId, userId: user.id, status: 'removed' });

    expect((await user.call('listBuildings', {})).items).toEqual([]);
  });

  test('cancels only the bookings in that building that have not started', async () => {
    const { buildingId, addRoom, addParkingSpace } = await createBuilding(server);
    const user = await insertTestMember(server, buildingId);
    const otherBuilding = await createBuilding(server, {}, user);
    const bookResource = (title, { id: resourceId }, startTime) =>
      user.call('createBooking', { title, resourceId, ...getParisRange(startTime, '12:00') });
    await bookResource('running', await addRoom('Birch'), '07:00');
    await bookResource('future room', await addRoom('Linden'), '07:15');
    await bookResource('future parking', await addParkingSpace(), '08:00');
    await bookResource('other building', await otherBuilding.addRoom(), '08:00');

    await user.call('leaveBuilding', { buildingId });

    const { rows } = await server.context.pool.query(
      "SELECT title FROM bookings WHERE user_id = $1 AND status = 'confirmed' ORDER BY title",
      [user.id],
    );
    expect(rows.map(({ title }) => title)).toEqual(['other building', 'running']);
  });
});

describe('managers', () => {
  test.each([{ role: 'employee' }, { status: 'removed' }] as const)(
    'the last one cannot change to %o',
    async (change) => {
      const { buildingId, manager } = await createBuilding(server);
      await insertTestMember(server, buildingId);

      const update = manager.call('updateMember', { buildingId, userId: manager.id, ...change });

      expect(await getOutcome(update)).toBe('last_manager');
    },
  );

  test("the inbox holds only the latest change of a member's role", async () => {
    const { buildingId, manager } = await createBuilding(server);
    const member = await insertTestMember(server, buildingId);

    await manager.call('updateMember', { buildingId, userId: member.id, role: 'manager' });
    await manager.call('updateMember', { buildingId, userId: member.id, role: 'employee' });

    const { items } = await member.call('listNotifications', {});
    expect(items).toMatchObject([{ kind: 'member_demoted' }]);
  });

  test('an applicant cannot be promoted without being approved', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(server);
    const { id: userId } = await addApplicant();

    const update = manager.call('updateMember', { buildingId, userId, role: 'manager' });

    expect(await getOutcome(update)).toBe('invalid_transition');
  });

  test("a promoted one starts getting managers' events on an open socket", async () => {
    const { buildingId, manager } = await createBuilding(server);
    const user = await insertTestMember(server, buildingId);
    const { socket, listPayloads } = await connectSocket(server, user);
    await socket.emitWithAck('building:subscribe', { buildingId });

    await manager.call('updateMember', { buildingId, userId: user.id, role: 'manager' });

    await expect.poll(() => listPayloads('members:changed')).toEqual([{ buildingId }]);
  });

  test("a demoted one stops getting managers' events on an open socket", async () => {
    const { buildingId, manager, addRoom } = await createBuilding(server);
    const user = await insertTestMember(server, buildingId, { role: 'manager' });
    const { socket, listPayloads } = await connectSocket(server, user);
    await socket.emitWithAck('building:subscribe', { buildingId });

    await manager.call('updateMember', { buildingId, userId: user.id, role: 'employee' });

    // Events arrive in order, so this one proves that `members:changed` was withheld.
    await addRoom();
    await expect.poll(() => listPayloads('resources:changed')).toHaveLength(1);
    expect(listPayloads('members:changed')).toEqual([]);
  });
});
