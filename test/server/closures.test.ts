import { beforeEach, describe, expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { addClosure } from '../support/closures';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const HOUR = getParisRange('10:00', '11:00');
const DAY = getParisRange('08:00', '18:00');

async function createScenario() {
  const building = await createBookingScenario(server);
  const { buildingId, manager } = building;
  return {
    ...building,
    room: await building.addRoom(),
    space: await building.addParkingSpace(),
    endClosure: ({ id }) => manager.call('endClosure', { buildingId, closureId: id }),
  };
}

let scenario: Awaited<ReturnType<typeof createScenario>>;
beforeEach(async () => {
  scenario = await createScenario();
});

describe('what a closure covers', () => {
  test('a floor closure covers that floor in any case, and no other', async () => {
    const { mira, room, addRoom } = scenario;
    const annexRoom = await addRoom('Cedar', { floor: 'Annex' });
    await addClosure(scenario, { floor: 'ANNEX' });

    expect(await getOutcome(bookResource(mira, annexRoom, HOUR))).toBe('resource_closed');
    expect(await getOutcome(bookResource(mira, room, HOUR))).toBe('success');
  });

  test('a building closure covers a resource that is added later', async () => {
    await addClosure(scenario);
    const newRoom = await scenario.addRoom('Cedar');

    expect(await getOutcome(bookResource(scenario.manager, newRoom, HOUR))).toBe('resource_closed');
  });

  test('a booking may touch a closure but not overlap it', async () => {
    await addClosure(scenario, HOUR);
    const book = (start, end) =>
      getOutcome(bookResource(scenario.mira, scenario.room, getParisRange(start, end)));

    expect(await book('09:00', '10:15')).toBe('resource_closed');
    expect(await book('10:45', '12:00')).toBe('resource_closed');
    expect(await book('09:00', '10:00')).toBe('success');
    expect(await book('11:00', '12:00')).toBe('success');
  });

  test('an invalid closure is rejected with its cause', async () => {
    const { room, mira } = scenario;
    const close = (fields) => getOutcome(addClosure(scenario, fields));

    expect(await close(getParisRange('11:00', '10:00'))).toBe('invalid_input');
    expect(await close({ resourceId: room.id, floor: '2' })).toBe('invalid_input');
    expect(await close({ heldForUserId: mira.id })).toBe('invalid_input');
    expect(await close(getParisRange('10:05', '11:00'))).toBe('off_grid');
    expect(await close(getParisRange('05:00', '06:00'))).toBe('in_the_past');
    expect(await close({ floor: '99' })).toBe('not_found');
  });
});

describe('every way to book', () => {
  test('a booking cannot be moved into a closure', async () => {
    const { mira, room } = scenario;
    const { id: bookingId } = await bookResource(mira, room, getParisRange('19:00', '20:00'));
    await addClosure(scenario);

    const change = mira.call('changeBooking', { bookingId, ...HOUR });
    expect(await getOutcome(change)).toBe('resource_closed');
  });

  test('parking from Monday to Friday skips a closed Wednesday, with the reason', async () => {
    const { mira, buildingId, listBookings } = scenario;
    const wednesday = getParisRange('00:00', '23:45', '2027-06-16');
    await addClosure(scenario, { ...wednesday, reason: 'holiday' });

    const { occurrences } = await mira.call('createSeries', {
      buildingId,
      ...getParisRange('08:00', '18:00', '2027-06-14'),
      weekdays: [1, 2, 3, 4, 5],
      intervalWeeks: 1,
      lastDate: '2027-06-18',
    });

    expect(await listBookings(mira)).toHaveLength(4);
    expect(occurrences.filter(({ status }) => status === 'skipped')).toEqual([
      { date: '2027-06-16', status: 'skipped', reason: 'closed_for_holiday' },
    ]);
  });

  test('"any free space" skips a closed space', async () => {
    const { mira, buildingId, space, addParkingSpace } = scenario;
    const openSpace = await addParkingSpace('P02');
    await addClosure(scenario, { resourceId: space.id });

    const booking = await mira.call('bookAnySpace', { buildingId, ...DAY });
    expect(booking.resourceId).toBe(openSpace.id);
  });

  test('the waitlist is granted a space only when its closure ends', async () => {
    const { mira, buildingId, space, listBookings, endClosure } = scenario;
    const closure = await addClosure(scenario, { resourceId: space.id });
    await mira.call('joinWaitlist', { buildingId, ...DAY });
    expect(await listBookings(mira)).toEqual([]);

    await endClosure(closure);
    expect(await listBookings(mira)).toMatchObject([{ resourceId: space.id, ...DAY }]);
  });

  test('a booking that races a closure is either rejected or cancelled', async () => {
    const { mira, room, listBookings } = scenario;
    const book = (hour) =>
      getOutcome(bookResource(mira, room, getParisRange(`${hour}:00`, `${hour}:30`)));

    const [earlyOutcomes, closure, lateOutcomes] = await Promise.all([
      Promise.all([10, 11, 12, 13].map(book)),
      addClosure(scenario, { cancelBookings: true }),
      Promise.all([14, 15, 16, 17].map(book)),
    ]);

    const rejections = [...earlyOutcomes, ...lateOutcomes].filter(
      (outcome) => outcome === 'resource_closed',
    );
    expect(closure.cancelledCount + rejections.length).toBe(8);
    expect(await listBookings(mira)).toEqual([]);
  });
});

describe('affected bookings', () => {
  test('the owner of a cancelled booking is told who cancelled it and why', async () => {
    const { mira, room, listNotifications } = scenario;
    const { id: bookingId } = await bookResource(mira, room, HOUR);
    await addClosure(scenario, { note: 'New carpet', cancelBookings: true });

    const reason = 'Closed for repairs. New carpet';
    expect(await listNotifications(mira)).toMatchObject([
      { kind: 'booking_cancelled', actorName: 'Tomas Okafor', facts: { bookingId, note: reason } },
    ]);
    const { cancellation } = await mira.call('getBooking', { bookingId });
    expect(cancellation).toMatchObject({ cause: 'manager', reason });
  });

  test('an owner gets one notification for several cancelled bookings', async () => {
    const { mira, room, space, listNotifications } = scenario;
    await bookResource(mira, room, HOUR);
    await bookResource(mira, space, DAY);
    await addClosure(scenario, { cancelBookings: true });

    expect(await listNotifications(mira)).toMatchObject([
      { kind: 'bookings_cancelled', facts: { bookingCount: 2, resourceName: 'P01' } },
    ]);
  });

  test('a booking that has started is never cancelled', async () => {
    await bookResource(scenario.mira, scenario.room, getParisRange('07:00', '09:00'));

    const closure = await addClosure(scenario, { cancelBookings: true });
    expect(closure).toMatchObject({ cancelledCount: 0, keptCount: 1 });
  });

  test('the owner of a kept booking is told once, even if the request is repeated', async () => {
    const { mira, room, listNotifications } = scenario;
    await bookResource(mira, room, HOUR);
    const { id } = await addClosure(scenario);
    await addClosure(scenario, { id });

    expect(await listNotifications(mira)).toMatchObject([{ kind: 'booked_resource_closed' }]);
  });
});

test('ending a running closure frees the running quarter-hour and keeps its past', async () => {
  const { mira, room, buildingId, endClosure } = scenario;
  const closure = await addClosure(scenario, getParisRange('06:00', '18:00'));
  server.clock.set(getParisInstant('07:05'));
  await endClosure(closure);

  const booking = bookResource(mira, room, getParisRange('07:00', '08:00'));
  expect(await getOutcome(booking)).toBe('success');
  const { items } = await mira.call('listClosures', { buildingId, start: closure.start });
  expect(items).toMatchObject([getParisRange('06:00', '07:00')]);
});
