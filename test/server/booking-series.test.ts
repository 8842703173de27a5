import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

function getMorning(date?: string) {
  return getParisRange('09:00', '10:00', date);
}

function listDates(bookings: { start: string }[]) {
  return bookings.map(({ start }) => start.slice(0, 10));
}

async function runJobOn(name: string, date: string, time = '00:00') {
  server.clock.set(getParisInstant(time, date));
  await server.runPeriodicJob(name);
}

/** `tuesdays` has five occurrences inside the booking window and two after it. */
async function setUpSeries() {
  const scenario = await createBookingScenario(server);
  const birch = await scenario.addRoom('Birch');
  const fields = { buildingId: scenario.buildingId, ...getMorning(), intervalWeeks: 1 as const };
  return {
    ...scenario,
    birch,
    tuesdays: { ...fields, resourceId: birch.id, weekdays: [2], lastDate: '2027-07-20' },
    parkingWeek: {
      ...fields,
      ...getMorning('2027-06-14'),
      weekdays: [1, 2, 3, 4, 5],
      lastDate: '2027-06-18',
    },
  };
}

test('keeps the wall-clock time across a clock change', async () => {
  server.clock.set('2027-03-22T08:00:00Z');
  const { mira, tuesdays, listBookings } = await setUpSeries();

  await mira.call('createSeries', {
    ...tuesdays,
    start: '2027-03-23T09:00:00+01:00',
    end: '2027-03-23T10:00:00+01:00',
    lastDate: '2027-04-06',
  });

  expect((await listBookings(mira)).map(({ start }) => start)).toEqual([
    '2027-03-23T08:00:00.000Z',
    '2027-03-30T07:00:00.000Z',
    '2027-04-06T07:00:00.000Z',
  ]);
});

test('books the chosen weekdays of every second week', async () => {
  const { mira, tuesdays, listBookings } = await setUpSeries();

  await mira.call('createSeries', { ...tuesdays, weekdays: [4, 1], intervalWeeks: 2 });

  expect(listDates(await listBookings(mira))).toEqual([
    '2027-06-10',
    '2027-06-21',
    '2027-06-24',
    '2027-07-05',
    '2027-07-08',
  ]);
});

test('previews the occurrences that creating the series has', async () => {
  const { mira, ravi, birch, tuesdays } = await setUpSeries();
  await bookResource(ravi, birch, getMorning('2027-06-22'));
  const input = { ...tuesdays, intervalWeeks: 2 as const };
  const occurrences = [
    { date: '2027-06-08', status: 'booked' },
    { date: '2027-06-22', status: 'skipped', reason: 'overlap' },
    { date: '2027-07-06', status: 'booked' },
    { date: '2027-07-20', status: 'scheduled' },
  ];

  expect(await mira.call('previewSeries', input)).toEqual({ occurrences });
  expect(await mira.call('createSeries', input)).toMatchObject({ occurrences });
});

test('returns the first result when a series is sent twice', async () => {
  const { mira, tuesdays, listBookings } = await setUpSeries();
  const input = { ...tuesdays, id: randomUUID() };

  const [first, second] = await Promise.all([
    mira.call('createSeries', input),
    mira.call('createSeries', input),
  ]);

  expect(second).toEqual(first);
  expect(await listBookings(mira)).toHaveLength(5);
});

test('allows a room series of six months and no more', async () => {
  const { mira, tuesdays } = await setUpSeries();

  await expect(
    mira.call('createSeries', { ...tuesdays, lastDate: '2027-12-09' }),
  ).rejects.toMatchObject({ code: 'series_too_long' });
  const series = await mira.call('createSeries', { ...tuesdays, lastDate: '2027-12-08' });

  expect(series.occurrences).toHaveLength(27);
});

test('books an occurrence when its date enters the booking window', async () => {
  const { mira, tuesdays, listBookings } = await setUpSeries();
  await mira.call('createSeries', { ...tuesdays, title: 'Planning' });

  await runJobOn('extend_booking_series', '2027-06-12', '23:59');
  expect((await listBookings(mira)).at(-1)).toMatchObject(getMorning('2027-07-06'));

  await runJobOn('extend_booking_series', '2027-06-13');
  expect((await listBookings(mira)).at(-1)).toMatchObject({
    ...getMorning('2027-07-13'),
    title: 'Planning',
  });
});

test('notifies the owner once of an occurrence that cannot be booked', async () => {
  const { mira, birch, tuesdays, setResourceActive, listNotifications } = await setUpSeries();
  await mira.call('createSeries', tuesdays);
  await setResourceActive(birch, false);

  await runJobOn('extend_booking_series', '2027-06-13');
  await runJobOn('extend_booking_series', '2027-06-14');

  expect(await listNotifications(mira)).toMatchObject([
    { kind: 'occurrence_skipped', facts: getMorning('2027-07-13') },
    { kind: 'resource_deactivated' },
  ]);
});

test('never books a cancelled occurrence again', async () => {
  const { mira, ravi, birch, tuesdays, listBookings } = await setUpSeries();
  await mira.call('createSeries', tuesdays);
  await mira.call('cancelBooking', { bookingId: (await listBookings(mira))[1]!.id });
  const otherBooking = await bookResource(ravi, birch, getMorning('2027-06-15'));
  await ravi.call('cancelBooking', { bookingId: otherBooking.id });

  await runJobOn('extend_booking_series', '2027-06-13');

  expect(listDates(await listBookings(mira))).toEqual([
    '2027-06-22',
    '2027-06-29',
    '2027-07-06',
    '2027-07-13',
  ]);
});

test('ends the series when an occurrence and the following ones are cancelled', async () => {
  const { mira, tuesdays, listBookings } = await setUpSeries();
  await mira.call('createSeries', tuesdays);
  const thirdBooking = (await listBookings(mira))[2]!;

  await mira.call('cancelBooking', { bookingId: thirdBooking.id, scope: 'following' });
  await runJobOn('extend_booking_series', '2027-06-13');

  expect(listDates(await listBookings(mira))).toEqual(['2027-06-15']);
});

test('books no more occurrences for a removed member', async () => {
  const { mira, ravi, birch, tuesdays, removeMember } = await setUpSeries();
  await mira.call('createSeries', tuesdays);
  await removeMember(mira);

  await runJobOn('extend_booking_series', '2027-06-13');

  expect(await bookResource(ravi, birch, getMorning('2027-07-13'))).toMatchObject({
    status: 'confirmed',
  });
});

test('keeps a parking series inside the booking window', async () => {
  const { mira, parkingWeek, addParkingSpace } = await setUpSeries();
  const { id: resourceId } = await addParkingSpace();

  await expect(
    mira.call('createSeries', { ...parkingWeek, resourceId, lastDate: '2027-07-09' }),
  ).rejects.toMatchObject({ code: 'too_far_ahead' });
});

test('skips parking days that are full or already held, with the reason', async () => {
  const { mira, ravi, parkingWeek, addParkingSpace } = await setUpSeries();
  const space = await addParkingSpace();
  await bookResource(ravi, space, getMorning('2027-06-16'));
  await bookResource(mira, space, getParisRange('14:00', '15:00', '2027-06-17'));

  const { occurrences } = await mira.call('createSeries', parkingWeek);

  expect(occurrences).toEqual([
    { date: '2027-06-14', status: 'booked' },
    { date: '2027-06-15', status: 'booked' },
    { date: '2027-06-16', status: 'skipped', reason: 'parking_full' },
    { date: '2027-06-17', status: 'skipped', reason: 'parking_limit' },
    { date: '2027-06-18', status: 'booked' },
  ]);
});

test('rejects a series of which no occurrence can be booked', async () => {
  const { mira, parkingWeek } = await setUpSeries();

  await expect(mira.call('createSeries', parkingWeek)).rejects.toMatchObject({
    code: 'series_empty',
  });
});

test('offers to renew a parking series once, two days before its last booking', async () => {
  const { mira, parkingWeek, addParkingSpace, listNotifications } = await setUpSeries();
  await addParkingSpace();
  await mira.call('createSeries', parkingWeek);

  for (const date of ['2027-06-15', '2027-06-16', '2027-06-17']) {
    await runJobOn('send_renewal_offers', date, '09:00');
  }

  await expect
    .poll(() => listNotifications(mira))
    .toMatchObject([
      {
        kind: 'series_ending',
        facts: getMorning('2027-06-18'),
        createdAt: getParisInstant('09:00', '2027-06-16'),
      },
    ]);
});

test('offers no renewal of a parking series that has been renewed', async () => {
  const { mira, parkingWeek, addParkingSpace, listNotifications } = await setUpSeries();
  await addParkingSpace();
  await mira.call('createSeries', parkingWeek);
  await mira.call('createSeries', {
    ...parkingWeek,
    ...getMorning('2027-06-21'),
    lastDate: '2027-06-25',
  });

  await runJobOn('send_renewal_offers', '2027-06-17');

  expect(await listNotifications(mira)).toEqual([]);
});
