import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { createBuilding } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const MORNING = getParisRange('10:00', '11:00');
const TOMORROW = getParisRange('08:00', '18:00', '2027-06-09');

async function setUpBooking() {
  const scenario = await createBookingScenario(server);
  const birch = await scenario.addRoom('Birch');
  const booking = await bookResource(scenario.mira, birch, MORNING);
  return { ...scenario, birch, booking, bookingId: booking.id };
}

test('moves a booking to a time that overlaps its old time', async () => {
  const { mira, bookingId, listBookings } = await setUpBooking();
  const range = getParisRange('10:30', '11:30');

  await mira.call('changeBooking', { bookingId, ...range });

  expect(await listBookings(mira)).toMatchObject([{ id: bookingId, ...range }]);
});

test("moves tomorrow's parking to another space", async () => {
  const { mira, addParkingSpace, listBookings } = await createBookingScenario(server);
  const booking = await bookResource(mira, await addParkingSpace('P01'), TOMORROW);
  const otherSpace = await addParkingSpace('P02');

  await mira.call('changeBooking', { bookingId: booking.id, resourceId: otherSpace.id });

  expect(await listBookings(mira)).toMatchObject([{ id: booking.id, resource: { name: 'P02' } }]);
});

test.each([
  ['invalid_length', getParisRange('10:00', '21:00')],
  ['too_far_ahead', getParisRange('10:00', '11:00', '2027-07-09')],
  ['off_grid', { start: getParisInstant('10:07') }],
  ['in_the_past', getParisRange('06:00', '08:00')],
  ['overlap', { end: getParisInstant('11:15') }],
])('keeps the original when a change fails with %s', async (code, changes) => {
  const { mira, ravi, birch, booking, bookingId, listBookings } = await setUpBooking();
  await bookResource(ravi, birch, getParisRange('11:00', '12:00'));

  await expect(
    mira.call('changeBooking', { bookingId, title: 'Changed', ...changes }),
  ).rejects.toMatchObject({ code });

  expect(await listBookings(mira)).toEqual([booking]);
});

test('rejects a move to a day on which parking is already held', async () => {
  const { mira, addParkingSpace, listBookings } = await createBookingScenario(server);
  const today = await bookResource(mira, await addParkingSpace('P01'), MORNING);
  const tomorrow = await bookResource(mira, await addParkingSpace('P02'), TOMORROW);

  await expect(
    mira.call('changeBooking', { bookingId: today.id, ...TOMORROW }),
  ).rejects.toMatchObject({ code: 'parking_limit', details: { bookingId: tomorrow.id } });

  expect(await listBookings(mira)).toEqual([today, tomorrow]);
});

test("rejects a move to another building's resource", async () => {
  const { mira, bookingId } = await setUpBooking();
  const foreignRoom = await (await createBuilding(server)).addRoom();

  await expect(
    mira.call('changeBooking', { bookingId, resourceId: foreignRoom.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('rejects a change from the start of the booking', async () => {
  const { mira, bookingId } = await setUpBooking();
  server.clock.set(MORNING.start);

  await expect(mira.call('changeBooking', { bookingId, title: 'Late' })).rejects.toMatchObject({
    code: 'booking_started',
  });
});

test('rejects a change of a cancelled booking', async () => {
  const { mira, bookingId } = await setUpBooking();
  await mira.call('cancelBooking', { bookingId });

  await expect(mira.call('changeBooking', { bookingId, ...TOMORROW })).rejects.toMatchObject({
    code: 'booking_cancelled',
  });
});

test('changes the title of a booking whose resource is deactivated', async () => {
  const { mira, birch, bookingId, setResourceActive } = await setUpBooking();
  await setResourceActive(birch, false);

  await mira.call('changeBooking', { bookingId, title: ' Design review ' });

  expect(await mira.call('getBooking', { bookingId })).toMatchObject({ title: 'Design review' });
});

test('records who cancelled a booking and when', async () => {
  const { mira, bookingId } = await setUpBooking();
  server.clock.set(getParisInstant('07:05'));

  await mira.call('cancelBooking', { bookingId });

  expect((await mira.call('getBooking', { bookingId })).cancellation).toEqual({
    cause: 'owner',
    cancelledAt: getParisInstant('07:05'),
    cancelledByName: 'Mira Holt',
    reason: null,
  });
});

test('pages through ended and cancelled bookings, latest first', async () => {
  const { mira, birch, buildingId, bookingId: endedId } = await setUpBooking();
  await bookResource(mira, birch, getParisRange('11:00', '12:00'));
  const cancelled = await bookResource(mira, birch, TOMORROW);
  await mira.call('cancelBooking', { bookingId: cancelled.id });
  server.clock.set(MORNING.end);

  const firstPage = await mira.call('listMyPastBookings', { buildingId, limit: 1 });
  const cursor = firstPage.nextCursor!;
  const secondPage = await mira.call('listMyPastBookings', { buildingId, cursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    cancelled.id,
    endedId,
  ]);
});

test('notifies only the owners of future confirmed bookings of a deactivation, once', async () => {
  const { mira, ravi, ines, birch, bookingId, setResourceActive, listNotifications } =
    await setUpBooking();
  await bookResource(mira, birch, TOMORROW);
  await bookResource(ravi, birch, getParisRange('07:00', '08:00'));
  const cancelled = await bookResource(ines, birch, getParisRange('12:00', '13:00'));
  await ines.call('cancelBooking', { bookingId: cancelled.id });

  await setResourceActive(birch, false);
  await setResourceActive(birch, false);

  expect(await Promise.all([mira, ravi, ines].map(listNotifications))).toMatchObject([
    [{ kind: 'resource_deactivated', facts: { bookingId } }],
    [],
    [],
  ]);
});

async function sendRemindersAt(time: string) {
  server.clock.set(getParisInstant(time));
  await server.runPeriodicJob('send_booking_reminders');
}

test('sends one reminder for a room booking and none for its extension', async () => {
  const { mira, birch, bookingId, listNotifications } = await setUpBooking();
  await bookResource(mira, birch, getParisRange('11:00', '11:30'));

  for (const time of ['09:45', '09:46', '10:45']) await sendRemindersAt(time);

  await expect
    .poll(() => listNotifications(mira))
    .toMatchObject([{ kind: 'booking_reminder', facts: { bookingId } }]);
});

test('sends no reminder at the old time of a moved booking', async () => {
  const { mira, bookingId, listNotifications } = await setUpBooking();
  await mira.call('changeBooking', { bookingId, ...TOMORROW });

  await sendRemindersAt('09:45');

  expect(await listNotifications(mira)).toEqual([]);
});

test('publishes a move as a released and a reserved range, without the owner', async () => {
  const { mira, ravi, birch, buildingId, bookingId } = await setUpBooking();
  const { socket, listPayloads } = await connectSocket(server, ravi);
  await socket.emitWithAck('availability:subscribe', { buildingId, types: ['room'] });

  await mira.call('changeBooking', { bookingId, ...TOMORROW });

  const fields = { buildingId, type: 'room', resourceId: birch.id };
  const convertToSeconds = (instant: string) => Date.parse(instant) / 1000;
  await expect
    .poll(() => listPayloads('availability:changed'))
    .toEqual([
      { ...fields, range: [MORNING.start, MORNING.end].map(convertToSeconds), isBusy: false },
      { ...fields, range: [TOMORROW.start, TOMORROW.end].map(convertToSeconds), isBusy: true },
    ]);
});

test('publishes availability only for the types of the latest subscription', async () => {
  const { mira, ravi, birch, buildingId, addParkingSpace } = await setUpBooking();
  const { socket, listPayloads } = await connectSocket(server, ravi);
  await socket.emitWithAck('availability:subscribe', { buildingId, types: ['room'] });
  await socket.emitWithAck('availability:subscribe', { buildingId, types: ['parking'] });

  await bookResource(mira, birch, TOMORROW);
  await bookResource(mira, await addParkingSpace(), TOMORROW);

  await expect
    .poll(() => listPayloads('availability:changed'))
    .toMatchObject([{ type: 'parking' }]);
});
