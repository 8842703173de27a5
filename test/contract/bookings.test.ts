import { expect, test } from 'vitest';
import { createBuilding, type TestUser } from '../support/factories';
import { getParisInstant, getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

const TEN_TO_ELEVEN = getParisRange('10:00', '11:00');

function bookResource(user: TestUser, resource: { id: string }, range = TEN_TO_ELEVEN) {
  return user.call('createBooking', { resourceId: resource.id, ...range });
}

describeBackends((backend) => {
  test('accepts adjoining bookings and lists them earliest first', async () => {
    const { buildingId, manager, addRoom } = await createBuilding(backend);
    const room = await addRoom();

    const later = await bookResource(manager, room, getParisRange('11:00', '12:00'));
    const earlier = await bookResource(manager, room, TEN_TO_ELEVEN);

    expect((await manager.call('listMyBookings', { buildingId })).items).toEqual([earlier, later]);
  });

  test.each([
    ['overlap', getParisRange('10:45', '11:15')],
    ['invalid_length', getParisRange('12:00', '22:15')],
    ['off_grid', getParisRange('12:07', '13:07')],
    ['in_the_past', getParisRange('06:45', '07:45')],
    ['too_far_ahead', getParisRange('10:00', '11:00', '2027-07-09')],
  ])('rejects a booking with %s', async (code, range) => {
    const { manager, addRoom } = await createBuilding(backend);
    const room = await addRoom();
    await bookResource(manager, room, TEN_TO_ELEVEN);

    await expect(bookResource(manager, room, range)).rejects.toMatchObject({ code });
  });

  test('rejects a booking of a deactivated resource', async () => {
    const { manager, addRoom } = await createBuilding(backend);
    const room = await addRoom('Birch', { active: false });

    await expect(bookResource(manager, room)).rejects.toMatchObject({ code: 'resource_inactive' });
  });

  test('rejects a second parking space on one day, naming the first booking', async () => {
    const { manager, addParkingSpace } = await createBuilding(backend);
    const { id: bookingId } = await bookResource(manager, await addParkingSpace('P01'));

    await expect(
      bookResource(manager, await addParkingSpace('P02'), getParisRange('14:00', '15:00')),
    ).rejects.toMatchObject({ code: 'parking_limit', details: { bookingId } });
  });

  test('returns the first booking when a request is repeated with its id', async () => {
    const { manager, addRoom } = await createBuilding(backend);
    const input = { id: crypto.randomUUID(), resourceId: (await addRoom()).id, ...TEN_TO_ELEVEN };
    const booking = await manager.call('createBooking', input);

    expect(await manager.call('createBooking', input)).toEqual(booking);
  });

  test('reports which resources are free, with their busy times', async () => {
    const { buildingId, manager, addRoom } = await createBuilding(backend);
    await bookResource(manager, await addRoom('Birch'), TEN_TO_ELEVEN);
    await addRoom('Linden');
    const search = { buildingId, type: 'room', ...getParisRange('10:30', '11:30') } as const;

    const { items } = await manager.call('getAvailability', search);

    const busyRange = [TEN_TO_ELEVEN.start, TEN_TO_ELEVEN.end].map((iso) => Date.parse(iso) / 1000);
    expect(items).toMatchObject([
      { name: 'Birch', free: false, busy: [busyRange] },
      { name: 'Linden', free: true, busy: [] },
    ]);
  });

  test('frees the slot of a cancelled booking', async () => {
    const { manager, addRoom } = await createBuilding(backend);
    const room = await addRoom();
    const { id: bookingId } = await bookResource(manager, room);

    await manager.call('cancelBooking', { bookingId });

    expect(await bookResource(manager, room)).toMatchObject({ status: 'confirmed' });
  });

  test('frees the slots of a removed member', async () => {
    const { buildingId, manager, addEmployee, addRoom } = await createBuilding(backend);
    const employee = await addEmployee();
    const room = await addRoom();
    await bookResource(employee, room);

    await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });

    expect(await bookResource(manager, room)).toMatchObject({ status: 'confirmed' });
  });

  test('rejects a cancellation at the start', async () => {
    const { manager, addRoom } = await createBuilding(backend);
    const { id: bookingId } = await bookResource(manager, await addRoom(), TEN_TO_ELEVEN);

    backend.clock.set(getParisInstant('10:00'));

    await expect(manager.call('cancelBooking', { bookingId })).rejects.toMatchObject({
      code: 'booking_started',
    });
  });

  test("does not let an employee cancel someone else's booking", async () => {
    const { manager, addEmployee, addRoom } = await createBuilding(backend);
    const employee = await addEmployee();
    const { id: bookingId } = await bookResource(manager, await addRoom());

    await expect(employee.call('cancelBooking', { bookingId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
