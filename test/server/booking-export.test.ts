import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { parseCsv } from '../support/csv';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const MORNING = getParisRange('07:00', '08:30');

async function setUpBuilding() {
  const scenario = await createBookingScenario(server);
  const { buildingId, manager, mira } = scenario;
  await mira.call('updateProfile', { plate: 'AB-123-CD' });

  async function exportRows(fields = {}) {
    const input = { buildingId, firstDate: '1970-01-01', lastDate: '2999-12-31', ...fields };
    return parseCsv(await manager.call('exportBookings', input));
  }
  const [room, space] = [await scenario.addRoom(), await scenario.addParkingSpace()];
  return { ...scenario, room, space, exportRows };
}

test("exports a parking booking in the building's time, with its owner and plate", async () => {
  const { mira, space, exportRows } = await setUpBuilding();
  await bookResource(mira, space, MORNING);

  expect(await exportRows()).toEqual([
    {
      start: '2027-06-08 07:00',
      end: '2027-06-08 08:30',
      minutes: '90',
      type: 'parking',
      resource: 'P01',
      floor: '-1',
      person: 'Mira Holt',
      plate: 'AB-123-CD',
      title: '',
    },
  ]);
});

test('exports a room booking with its title as text, and no plate', async () => {
  const { mira, room, exportRows } = await setUpBuilding();
  await mira.call('createBooking', { resourceId: room.id, ...MORNING, title: '=SUM(A1,"x")' });

  expect(await exportRows()).toMatchObject([{ title: `'=SUM(A1,"x")`, plate: '' }]);
});

test('lists each booking that starts in the period once, earliest first', async () => {
  const { mira, room, exportRows } = await setUpBuilding();
  for (const date of ['2027-06-21', '2027-06-10', '2027-06-09']) {
    await bookResource(mira, room, getParisRange('00:00', '01:00', date));
  }
  for (const date of ['2027-06-20', '2027-06-09', '2027-06-08']) {
    await bookResource(mira, room, getParisRange('23:30', '23:45', date));
  }

  const rows = await exportRows({ firstDate: '2027-06-09', lastDate: '2027-06-20' });

  expect(rows.map(({ start }) => start)).toEqual([
    '2027-06-09 00:00',
    '2027-06-09 23:30',
    '2027-06-10 00:00',
    '2027-06-20 23:30',
  ]);
});

test('gives the true length of a booking across a clock change', async () => {
  server.clock.set('2027-10-30T12:00:00Z');
  const { mira, room, exportRows } = await setUpBuilding();
  await bookResource(mira, room, {
    start: '2027-10-31T01:00+02:00',
    end: '2027-10-31T04:00+01:00',
  });

  expect(await exportRows()).toMatchObject([
    { start: '2027-10-31 01:00', end: '2027-10-31 04:00', minutes: '240' },
  ]);
});

test('filters by type', async () => {
  const { mira, room, space, exportRows } = await setUpBuilding();
  await bookResource(mira, room, MORNING);
  await bookResource(mira, space, MORNING);

  expect(await exportRows({ type: 'room' })).toMatchObject([{ resource: 'Birch' }]);
});

test('omits cancelled bookings', async () => {
  const { mira, room, exportRows } = await setUpBuilding();
  const { id: bookingId } = await bookResource(mira, room, getParisRange('10:00', '11:00'));
  await mira.call('cancelBooking', { bookingId });

  expect(await exportRows()).toEqual([]);
});

test('omits the bookings of other buildings', async () => {
  const [building, otherBuilding] = [await setUpBuilding(), await setUpBuilding()];
  await bookResource(otherBuilding.mira, otherBuilding.room, MORNING);

  expect(await building.exportRows()).toEqual([]);
});

test('hides the name, plate and title of a user who awaits deletion', async () => {
  const { mira, space, exportRows } = await setUpBuilding();
  await mira.call('createBooking', { resourceId: space.id, ...MORNING, title: 'Dentist' });
  server.clock.set(getParisInstant('07:05'));
  await mira.call('requestDeletion', {});

  expect(await exportRows()).toMatchObject([{ person: 'Deleted user', plate: '', title: '' }]);
});

test('hides the plate of a former member', async () => {
  const { mira, space, removeMember, exportRows } = await setUpBuilding();
  await bookResource(mira, space, MORNING);
  server.clock.set(getParisInstant('07:05'));
  await removeMember(mira);

  expect(await exportRows()).toMatchObject([{ person: 'Mira Holt', plate: '' }]);
});

test('rejects a period that ends before it starts', async () => {
  const { exportRows } = await setUpBuilding();

  await expect(
    exportRows({ firstDate: '2027-06-09', lastDate: '2027-06-08' }),
  ).rejects.toMatchObject({
    details: { fields: { lastDate: 'invalid' } },
  });
});
