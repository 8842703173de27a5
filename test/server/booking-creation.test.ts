import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBuilding, type TestBuilding } from '../support/factories';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember, insertTestUser } from '../support/stored-users';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const TEN_TO_ELEVEN = getParisRange('10:00', '11:00');

let building: TestBuilding;
let resourceId: string;
beforeEach(async () => {
  building = await createBuilding(server, {}, await insertTestUser(server));
  resourceId = (await building.addRoom('Birch')).id;
});

function bookRoom(fields, user = building.manager) {
  return user.call('createBooking', { resourceId, ...fields });
}

async function searchRooms(fields) {
  const { buildingId, manager } = building;
  return (await manager.call('getAvailability', { buildingId, type: 'room', ...fields })).items;
}

/** Moves the clock, and returns a member who has signed in at that time. */
function signInAt(now: string) {
  server.clock.set(now);
  return insertTestMember(server, building.buildingId);
}

describe('overlap', () => {
  test.each([
    ['11:00', '12:00', 'success'],
    ['09:00', '10:00', 'success'],
    ['10:45', '11:15', 'overlap'],
    ['10:15', '10:30', 'overlap'],
    ['09:00', '12:00', 'overlap'],
  ])('beside 10:00–11:00, %s–%s gives %s', async (startTime, endTime, expected) => {
    await bookRoom(TEN_TO_ELEVEN);
    const range = getParisRange(startTime, endTime);

    expect(await searchRooms(range)).toMatchObject([{ free: expected === 'success' }]);
    expect(await getOutcome(bookRoom(range))).toBe(expected);
  });

  test.each([
    ['22:00', '02:00', '01:00', '01:30'],
    ['23:45', '09:45', '09:30', '10:00'],
  ])('%s–%s blocks %s–%s on the second day', async (bookedStart, bookedEnd, startTime, endTime) => {
    await bookRoom({
      start: getParisInstant(bookedStart),
      end: getParisInstant(bookedEnd, '2027-06-09'),
    });
    const range = getParisRange(startTime, endTime, '2027-06-09');

    expect(await searchRooms(range)).toMatchObject([{ free: false }]);
    expect(await getOutcome(bookRoom(range))).toBe('overlap');
  });
});

describe('time rules', () => {
  test.each([
    ['08:00', '18:00', 'success'],
    ['08:00', '18:15', 'invalid_length'],
    ['08:00', '08:15', 'success'],
    ['08:00', '08:00', 'invalid_length'],
    ['09:00', '08:00', 'invalid_length'],
    ['10:07', '11:07', 'off_grid'],
    ['10:00', '11:00:01', 'off_grid'],
  ])('%s–%s gives %s', async (startTime, endTime, expected) => {
    expect(await getOutcome(bookRoom(getParisRange(startTime, endTime)))).toBe(expected);
  });

  test.each([
    ['10:14:59', 'success'],
    ['10:15:00', 'in_the_past'],
  ])('at %s a start of 10:00 gives %s', async (time, expected) => {
    server.clock.set(getParisInstant(time));

    expect(await getOutcome(bookRoom(TEN_TO_ELEVEN))).toBe(expected);
  });

  test('01:30–03:30 on 28 March is booked for 60 minutes', async () => {
    const user = await signInAt('2027-03-27T12:00:00+01:00');
    const range = { start: '2027-03-28T01:30:00+01:00', end: '2027-03-28T03:30:00+02:00' };

    expect(await bookRoom(range, user)).toMatchObject({
      start: '2027-03-28T00:30:00.000Z',
      end: '2027-03-28T01:30:00.000Z',
    });
  });

  test.each([
    ['2027-03-27T22:00:00+01:00', '2027-03-28T09:00:00+02:00', 'success'],
    ['2027-10-30T22:00:00+02:00', '2027-10-31T08:00:00+01:00', 'invalid_length'],
    ['2027-10-30T22:00:00+02:00', '2027-10-31T07:00:00+01:00', 'success'],
  ])('across a clock change, %s to %s gives %s', async (start, end, expected) => {
    const user = await signInAt(start);

    expect(await getOutcome(bookRoom({ start, end }, user))).toBe(expected);
  });

  test.each([
    ['2027-04-09T23:45:00+02:00', 'success'],
    ['2027-04-10T00:00:00+02:00', 'too_far_ahead'],
  ])('on 10 March at 23:30, a start of %s gives %s', async (start, expected) => {
    const user = await signInAt('2027-03-10T23:30:00+01:00');

    expect(await getOutcome(bookRoom({ start, end: '2027-04-10T01:00:00+02:00' }, user))).toBe(
      expected,
    );
  });

  test.each(['2027-06-08T17:00:00+09:00', '2027-06-08T13:45+05:45', '2027-06-08T08:00:00.000000Z'])(
    'responds to the start %s in UTC',
    async (start) => {
      expect(await bookRoom({ ...TEN_TO_ELEVEN, start })).toMatchObject({
        start: '2027-06-08T08:00:00.000Z',
      });
    },
  );

  test.each(['2027-06-08T10:00:00', '2027-06-31T10:00:00Z', '0000-06-08T10:00:00Z'])(
    'rejects the start %s as invalid input',
    async (start) => {
      expect(await getOutcome(bookRoom({ ...TEN_TO_ELEVEN, start }))).toBe('invalid_input');
    },
  );
});

describe('a repeated id', () => {
  test('returns the booking even after its start has passed', async () => {
    const input = { id: randomUUID(), ...TEN_TO_ELEVEN };
    const expected = await bookRoom(input);

    server.clock.set(getParisInstant('10:30'));

    expect(await bookRoom(input)).toEqual(expected);
  });

  test("does not return another user's booking", async () => {
    const { id } = await bookRoom(
      TEN_TO_ELEVEN,
      await insertTestMember(server, building.buildingId),
    );

    expect(await getOutcome(bookRoom({ id, ...getParisRange('14:00', '15:00') }))).toBe(
      'id_conflict',
    );
  });
});

describe('cancellation', () => {
  test.each([
    ['09:59:59', 'success'],
    ['10:00:00', 'booking_started'],
  ])('at %s, of a booking at 10:00, gives %s', async (time, expected) => {
    const { id: bookingId } = await bookRoom(TEN_TO_ELEVEN);

    server.clock.set(getParisInstant(time));

    expect(await getOutcome(building.manager.call('cancelBooking', { bookingId }))).toBe(expected);
  });

  test('can be repeated, also after the start', async () => {
    const { id: bookingId } = await bookRoom(TEN_TO_ELEVEN);
    const expected = await building.manager.call('cancelBooking', { bookingId });

    server.clock.set(getParisInstant('10:30'));

    expect(await building.manager.call('cancelBooking', { bookingId })).toEqual(expected);
  });
});

describe('lists', () => {
  async function listMyBookings() {
    return (await building.manager.call('listMyBookings', { buildingId: building.buildingId }))
      .items;
  }

  test.each([
    ['17:59:59', 1],
    ['18:00:00', 0],
  ])('at %s my bookings has %i booking of 08:00–18:00', async (time, expectedCount) => {
    await bookRoom(getParisRange('08:00', '18:00'));

    server.clock.set(getParisInstant(time));

    expect(await listMyBookings()).toHaveLength(expectedCount);
  });

  test('a deactivated room leaves availability but keeps its bookings', async () => {
    const { buildingId, manager } = building;
    await bookRoom(TEN_TO_ELEVEN);

    await manager.call('updateResource', { buildingId, resourceId, active: false });

    expect(await searchRooms(TEN_TO_ELEVEN)).toEqual([]);
    expect(await listMyBookings()).toMatchObject([{ status: 'confirmed' }]);
  });

  test('availability omits rooms below minCapacity', async () => {
    await building.addRoom('Linden', { capacity: 7 });

    expect(await searchRooms({ ...TEN_TO_ELEVEN, minCapacity: 7 })).toMatchObject([
      { name: 'Linden' },
    ]);
  });
});
