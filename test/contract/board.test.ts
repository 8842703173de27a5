import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

const date = '2027-06-08';
const MORNING = getParisRange('10:00', '11:00');

function getUnixRange({ start, end }: typeof MORNING) {
  return [Date.parse(start) / 1000, Date.parse(end) / 1000];
}

describeBackends((backend) => {
  async function setUpBoard() {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const mira = await building.addEmployee();
    await mira.call('updateProfile', { plate: 'ab-204-cd' });
    const room = await building.addRoom();
    const booking = await manager.call('createMemberBooking', {
      userId: mira.id,
      resourceId: room.id,
      ...MORNING,
      title: 'Design review',
    });
    const getItems = async (type: 'room' | 'parking' = 'room') =>
      (await manager.call('getBoard', { buildingId, date, type })).items;
    return { ...building, mira, room, bookingId: booking.id, getItems };
  }

  test('shows who booked a room and its title, without their plate', async () => {
    const { mira, room, bookingId, getItems } = await setUpBoard();

    expect(await getItems()).toEqual([
      {
        ...room,
        bookings: [
          {
            id: bookingId,
            range: getUnixRange(MORNING),
            userId: mira.id,
            ownerName: 'Mira Holt',
            title: 'Design review',
            plate: null,
          },
        ],
      },
    ]);
  });

  test('shows the plate on a parking booking', async () => {
    const { mira, addParkingSpace, getItems } = await setUpBoard();
    await mira.call('createBooking', { resourceId: (await addParkingSpace()).id, ...MORNING });

    expect(await getItems('parking')).toMatchObject([{ bookings: [{ plate: 'AB-204-CD' }] }]);
  });

  test('lists a deactivated resource only while it is booked', async () => {
    const { buildingId, manager, room, addRoom, getItems } = await setUpBoard();
    for (const { id: resourceId } of [room, await addRoom('Linden')]) {
      await manager.call('updateResource', { buildingId, resourceId, active: false });
    }

    expect(await getItems()).toMatchObject([{ name: 'Birch', active: false }]);
  });

  test('shows a moved booking at its new time', async () => {
    const { manager, room, bookingId, getItems } = await setUpBoard();
    const range = getParisRange('10:30', '12:00');

    await manager.call('moveMemberBooking', {
      bookingId,
      resourceId: room.id,
      ...range,
      reason: 'Repairs',
    });

    expect(await getItems()).toMatchObject([
      { bookings: [{ id: bookingId, range: getUnixRange(range) }] },
    ]);
  });

  test('omits a cancelled booking', async () => {
    const { manager, bookingId, getItems } = await setUpBoard();

    await manager.call('cancelMemberBooking', { bookingId, reason: 'Repairs' });

    expect(await getItems()).toMatchObject([{ bookings: [] }]);
  });

  test('sums up room time and booked spaces', async () => {
    const { buildingId, manager, mira, addRoom, addParkingSpace } = await setUpBoard();
    await addRoom('Linden');
    await addParkingSpace('P02');
    await mira.call('createBooking', { resourceId: (await addParkingSpace()).id, ...MORNING });

    expect(await manager.call('getDaySummary', { buildingId, date })).toMatchObject({
      // One hour, of two rooms from 08:00 to 18:00.
      roomShare: 1 / 20,
      office: { bookedCount: 0, totalCount: 0 },
      parking: { bookedCount: 1, totalCount: 2 },
    });
  });
});
