import { describe, expect, test } from 'vitest';
import { createBuilding, type TestUser } from '../support/factories';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';
import { getParisRange } from '../support/time';

const server = setUpServer();

describe('the member list', () => {
  test('gives an employee no e-mail address through search', async () => {
    const { buildingId, manager } = await createBuilding(server);
    const employee = await insertTestMember(server, buildingId);
    const input = { buildingId, search: manager.email };

    expect((await manager.call('listMembers', input)).items).toHaveLength(1);
    expect((await employee.call('listMembers', input)).items).toEqual([]);
  });

  test("refuses an employee's request for pending members", async () => {
    const { buildingId } = await createBuilding(server);
    const employee = await insertTestMember(server, buildingId);

    const request = employee.call('listMembers', { buildingId, status: 'pending' });

    expect(await getOutcome(request)).toBe('manager_only');
  });

  test("shows a manager that an applicant's address is not confirmed", async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(server);
    const { email } = await addApplicant();

    const { items } = await manager.call('listMembers', { buildingId, status: 'pending' });

    expect(items).toMatchObject([{ email, emailConfirmed: false }]);
  });

  test.each(['%', '_', '\\', "'"])('treats %s in a search as text', async (search) => {
    const { buildingId, manager } = await createBuilding(server);
    const { id: userId } = await insertTestMember(server, buildingId, {
      displayName: `A${search}B`,
    });

    expect((await manager.call('listMembers', { buildingId, search })).items).toMatchObject([
      { userId },
    ]);
  });
});

describe('the building list', () => {
  test('gives an employee no invite code', async () => {
    const { buildingId } = await createBuilding(server);
    const employee = await insertTestMember(server, buildingId);

    expect((await employee.call('listBuildings', {})).items[0]).not.toHaveProperty('inviteCode');
  });

  test.each(['Paris', '+02:00', 'BST', 'IST', ''])(
    'rejects the time zone "%s"',
    async (timezone) => {
      expect(await getOutcome(createBuilding(server, { timezone }))).toBe('invalid_input');
    },
  );

  test.each(['UTC', 'GMT', 'Asia/Kolkata', 'America/Argentina/Buenos_Aires', 'Singapore'])(
    'keeps the time zone %s as given',
    async (timezone) => {
      expect(await createBuilding(server, { timezone })).toMatchObject({ timezone });
    },
  );
});

describe('the resource list', () => {
  test.each([
    ['name', '  '],
    ['name', 'Birch\0'],
    ['capacity', 0],
    ['capacity', 201],
    ['capacity', 1.5],
    ['type', 'desk'],
  ])('rejects the %s %j, naming the field', async (field, value) => {
    const { addRoom } = await createBuilding(server);

    await expect(addRoom('Birch', { [field]: value })).rejects.toHaveProperty([
      'details',
      'fields',
      field,
    ]);
  });

  test('gets one room from parallel requests with one name', async () => {
    const { buildingId, manager } = await createBuilding(server);
    const room = { buildingId, type: 'room', name: 'Birch', floor: '2', capacity: 6 } as const;

    const responses = await runInParallel(5, () => manager.send('createResource', room));

    expect(countOutcomes(responses)).toEqual({ success: 1, duplicate_resource: 4 });
  });

  test('accepts one name on two floors', async () => {
    const { addRoom } = await createBuilding(server);
    await addRoom('Kitchen', { floor: '1' });

    expect(await getOutcome(addRoom('Kitchen', { floor: '2' }))).toBe('success');
  });

  test('refuses to change the type of a booked resource', async () => {
    const { buildingId, manager, addRoom } = await createBuilding(server);
    const { id: resourceId } = await addRoom();
    await manager.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });

    const update = manager.call('updateResource', { buildingId, resourceId, type: 'parking' });

    expect(await getOutcome(update)).toBe('resource_has_bookings');
  });
});

describe('paging', () => {
  const NAMES = ['Zoë', 'émile', 'Emile', 'Emile', 'Emile', '李雷', "O'Neil", 'de  Vries', '10'];
  const RANGE = getParisRange('10:00', '11:00');

  async function createBuildingWithLists() {
    const { buildingId, manager, addRoom } = await createBuilding(server);
    for (const [index, name] of NAMES.entries()) {
      const room = await addRoom(name, { floor: String(index) });
      await manager.call('createBooking', { resourceId: room.id, ...RANGE });
      await insertTestMember(server, buildingId, { displayName: name });
      await createBuilding(server, { name }, manager);
    }
    return { manager, input: { buildingId, type: 'room', ...RANGE } };
  }

  async function listAllPages(user: TestUser, name, input) {
    const { items, nextCursor } = await user.call(name, { ...input, limit: 2 });
    if (!nextCursor) return items;
    return [...items, ...(await listAllPages(user, name, { ...input, cursor: nextCursor }))];
  }

  test('returns each row once and in order, also among equal sort values', async () => {
    const { manager, input } = await createBuildingWithLists();

    for (const name of [
      'listBuildings',
      'listMembers',
      'listResources',
      'getAvailability',
      'listMyBookings',
    ]) {
      const { items: expected } = await manager.call(name, input);
      expect(expected.length, name).toBeGreaterThanOrEqual(NAMES.length);
      expect(await listAllPages(manager, name, input), name).toEqual(expected);
    }
  });

  test.each([{ cursor: 'not-a-cursor' }, { limit: 0 }, { limit: 1001 }])(
    'rejects %o',
    async (page) => {
      const { buildingId, manager } = await createBuilding(server);

      expect(await getOutcome(manager.call('listMembers', { buildingId, ...page }))).toBe(
        'invalid_input',
      );
    },
  );
});
