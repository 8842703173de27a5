import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { createBuilding } from '../support/factories';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { getParisRange } from '../support/time';
import { waitUntil } from '../support/wait';

const server = setUpServer();

const MORNING = getParisRange('10:00', '11:00');
const TOMORROW = getParisRange('08:00', '18:00', '2027-06-09');
const reason = 'The ceiling leaks';

async function setUpBoard() {
  const scenario = await createBookingScenario(server);
  const { buildingId, manager } = scenario;

  async function listBookingIds(date: string) {
    const { items } = await manager.call('getBoard', { buildingId, date, type: 'room' });
    return items.flatMap(({ bookings }) => bookings.map(({ id }) => id));
  }
  return { ...scenario, birch: await scenario.addRoom('Birch'), listBookingIds };
}

test('a booking across midnight is on the board of both days', async () => {
  const { mira, birch, listBookingIds } = await setUpBoard();
  const { id } = await bookResource(mira, birch, {
    start: '2027-06-08T23:45+02:00',
    end: '2027-06-09T09:45+02:00',
  });

  const idsByDay = await Promise.all(
    ['2027-06-08', '2027-06-09', '2027-06-10'].map(listBookingIds),
  );

  expect(idsByDay).toEqual([[id], [id], []]);
});

test('the 25th hour of a long day belongs to that day alone', async () => {
  server.clock.set('2027-10-30T10:00:00Z');
  const { mira, birch, listBookingIds } = await setUpBoard();
  const { id } = await bookResource(mira, birch, {
    start: '2027-10-31T23:00+01:00',
    end: '2027-11-01T00:00+01:00',
  });

  expect(await Promise.all(['2027-10-31', '2027-11-01'].map(listBookingIds))).toEqual([[id], []]);
});

test("omits a former member's plate from their past parking", async () => {
  const { buildingId, manager, mira, addParkingSpace } = await setUpBoard();
  const { id: resourceId } = await addParkingSpace();
  await mira.call('createBooking', { resourceId, ...getParisRange('07:00', '08:00') });
  await mira.call('leaveBuilding', { buildingId });
  await mira.call('updateProfile', { plate: 'AB-204-CD' });

  const board = await manager.call('getBoard', { buildingId, date: '2027-06-08', type: 'parking' });

  expect(board.items).toMatchObject([{ bookings: [{ userId: mira.id, plate: null }] }]);
});

test("an employee's responses and events say nothing about another member's booking", async () => {
  const { buildingId, manager, mira, ravi, addParkingSpace } = await setUpBoard();
  const { id: resourceId } = await addParkingSpace();
  await mira.call('updateProfile', { plate: 'AB-204-CD' });
  const { socket, events, listPayloads } = await connectSocket(server, ravi);
  await socket.emitWithAck('building:subscribe', { buildingId });
  await socket.emitWithAck('availability:subscribe', { buildingId, types: ['parking'] });

  const { id: bookingId } = await manager.call('createMemberBooking', {
    userId: mira.id,
    resourceId,
    ...MORNING,
    title: 'Interview',
  });
  await manager.call('moveMemberBooking', { bookingId, resourceId, ...TOMORROW, reason });
  const responses = [
    await ravi.call('getAvailability', { buildingId, type: 'parking', ...TOMORROW }),
    await ravi.call('getParkingAvailability', { buildingId }),
  ];
  await manager.call('cancelMemberBooking', { bookingId, reason });
  await waitUntil('all four changes', () => listPayloads('availability:changed').length === 4);

  const receivedText = JSON.stringify([responses, events]);
  const secrets = [mira.id, manager.id, bookingId, 'Mira', 'AB-204-CD', 'Interview', reason];
  expect(secrets.filter((secret) => receivedText.includes(secret))).toEqual([]);
});

test('counts who waits for parking on the day and on the next', async () => {
  const { buildingId, manager, mira, ravi } = await setUpBoard();
  await mira.call('joinWaitlist', { buildingId, ...MORNING });
  for (const driver of [mira, ravi]) await driver.call('joinWaitlist', { buildingId, ...TOMORROW });

  expect(await manager.call('getDaySummary', { buildingId, date: '2027-06-08' })).toMatchObject({
    waitingCount: 1,
    nextDayWaitingCount: 2,
  });
});

test('a repeated booking for a member makes one booking and one notification', async () => {
  const { manager, mira, birch, listBookings, listNotifications } = await setUpBoard();
  const input = { id: crypto.randomUUID(), userId: mira.id, resourceId: birch.id, ...MORNING };

  await Promise.all([
    manager.call('createMemberBooking', input),
    manager.call('createMemberBooking', input),
  ]);

  expect(await listBookings(mira)).toMatchObject([{ id: input.id }]);
  expect(await listNotifications(mira)).toMatchObject([{ kind: 'booking_created' }]);
});

test('the parking limit applies to the member, not to the manager who books', async () => {
  const { manager, mira, addParkingSpace } = await setUpBoard();
  await bookResource(manager, await addParkingSpace('P01'), TOMORROW);
  const bookForMira = async (name: string) =>
    getOutcome(
      manager.call('createMemberBooking', {
        userId: mira.id,
        resourceId: (await addParkingSpace(name)).id,
        ...TOMORROW,
      }),
    );

  expect([await bookForMira('P02'), await bookForMira('P03')]).toEqual([
    'success',
    'parking_limit',
  ]);
});

test('refuses to book for anyone but an active member', async () => {
  const { manager, mira, birch, addApplicant, removeMember } = await setUpBoard();
  await removeMember(mira);
  const outsider = (await createBuilding(server)).manager;

  for (const { id: userId } of [mira, await addApplicant(), outsider]) {
    const call = manager.call('createMemberBooking', { userId, resourceId: birch.id, ...MORNING });
    expect(await getOutcome(call)).toBe('member_unavailable');
  }
});

test('a repeated move tells the owner the reason once', async () => {
  const { manager, mira, birch, addRoom, listNotifications } = await setUpBoard();
  const { id: bookingId } = await bookResource(mira, birch, MORNING);
  const input = { bookingId, resourceId: (await addRoom('Linden')).id, ...MORNING, reason };

  await manager.call('moveMemberBooking', input);
  await manager.call('moveMemberBooking', input);

  expect(await listNotifications(mira)).toMatchObject([
    { kind: 'booking_moved', facts: { resourceName: 'Linden', note: reason } },
  ]);
});

test('the owner of a cancelled booking sees who cancelled it and why', async () => {
  const { manager, mira, birch } = await setUpBoard();
  const { id: bookingId } = await bookResource(mira, birch, MORNING);

  await manager.call('cancelMemberBooking', { bookingId, reason });
  await manager.call('cancelMemberBooking', { bookingId, reason: 'A later reason' });

  expect((await mira.call('getBooking', { bookingId })).cancellation).toMatchObject({
    cause: 'manager',
    cancelledByName: 'Tomas Okafor',
    reason,
  });
});

test('a started booking is read-only for managers too', async () => {
  const { manager, mira, birch } = await setUpBoard();
  const { id: bookingId } = await bookResource(mira, birch, getParisRange('07:00', '08:00'));

  const outcomes = await Promise.all([
    getOutcome(
      manager.call('moveMemberBooking', { bookingId, resourceId: birch.id, ...MORNING, reason }),
    ),
    getOutcome(manager.call('cancelMemberBooking', { bookingId, reason })),
  ]);

  expect(outcomes).toEqual(['booking_started', 'booking_started']);
});

test('a space that a manager frees goes to the waitlist', async () => {
  const { buildingId, manager, mira, ravi, addParkingSpace, listBookings } = await setUpBoard();
  const { id: bookingId } = await bookResource(mira, await addParkingSpace('P01'), TOMORROW);
  await ravi.call('joinWaitlist', { buildingId, ...TOMORROW });

  await manager.call('cancelMemberBooking', { bookingId, reason });

  expect(await listBookings(ravi)).toMatchObject([{ resource: { name: 'P01' } }]);
});
