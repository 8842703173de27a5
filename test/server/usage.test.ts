import { describe, expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { addClosure, updateSettings } from '../support/closures';
import { isUserStored, runErasure, signInAgain } from '../support/deletion';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const [MONDAY, TUESDAY, WEDNESDAY, SUNDAY] = [0, 1, 2, 6];

async function setUpUsage() {
  const scenario = await createBookingScenario(server);
  const { buildingId, manager } = scenario;
  /** Defaults to the week from today, a Tuesday, which has 5 × 600 measured minutes. */
  const getUsage = (from = '2027-06-08', to = '2027-06-14') =>
    manager.call('getUsage', { buildingId, from, to });
  return { ...scenario, getUsage, birch: await scenario.addRoom('Birch') };
}

describe('share booked', () => {
  test('divides booked by measured minutes, per resource and per type', async () => {
    const { mira, birch, addRoom, getUsage } = await setUpUsage();
    await addRoom('Linden');
    await bookResource(mira, birch, getParisRange('09:00', '10:30'));
    await bookResource(mira, birch, getParisRange('13:00', '16:30', '2027-06-10'));

    expect((await getUsage()).types.room).toMatchObject({
      bookedMinutes: 300,
      share: 300 / 6000,
      resources: [
        { name: 'Birch', bookedMinutes: 300, share: 300 / 3000 },
        { name: 'Linden', bookedMinutes: 0, share: 0 },
      ],
    });
  });

  test('counts only the part of a booking within the measured hours', async () => {
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, getParisRange('17:15', '20:00'));

    expect((await getUsage()).types.room.bookedMinutes).toBe(45);
  });

  test('ignores a cancelled booking', async () => {
    const { mira, birch, getUsage } = await setUpUsage();
    const booking = await bookResource(mira, birch, getParisRange('09:00', '10:00'));
    await mira.call('cancelBooking', { bookingId: booking.id });

    expect((await getUsage()).types.room.bookedMinutes).toBe(0);
  });

  test('ignores a resource that was never active in the period', async () => {
    const { birch, setResourceActive, getUsage } = await setUpUsage();
    await setResourceActive(birch, false);

    expect((await getUsage()).types.room).toMatchObject({ share: null, resources: [] });
  });

  test('subtracts overlapping closures once', async () => {
    const { mira, birch, getUsage, ...building } = await setUpUsage();
    await bookResource(mira, birch, getParisRange('08:00', '11:00'));
    await addClosure(building, getParisRange('14:00', '17:00'));
    await addClosure(building, { resourceId: birch.id, ...getParisRange('16:00', '22:00') });

    expect((await getUsage('2027-06-08', '2027-06-08')).types.room.share).toBe(3 / 6);
  });

  test('does not subtract closed time that is booked', async () => {
    const { mira, birch, getUsage, ...building } = await setUpUsage();
    await bookResource(mira, birch, getParisRange('08:00', '11:00'));
    await addClosure(building, getParisRange('08:00', '18:00'));

    expect((await getUsage('2027-06-08', '2027-06-08')).types.room.share).toBe(1);
  });

  test.each([
    { date: '2027-03-28', start: '00:00+01:00', end: '04:00+02:00', expectedShare: 3 / 23 },
    { date: '2027-10-31', start: '00:00+02:00', end: '04:00+01:00', expectedShare: 5 / 25 },
  ])(
    'uses the elapsed opening hours of $date, a clock change',
    async ({ date, start, end, expectedShare }) => {
      server.clock.set(`${date}T00:00+06:00`);
      const { mira, birch, getUsage, ...building } = await setUpUsage();
      await updateSettings(building, {
        openingHours: [{ weekday: 7, startMinute: 0, endMinute: 1440 }],
      });
      await bookResource(mira, birch, { start: `${date}T${start}`, end: `${date}T${end}` });

      expect((await getUsage(date, date)).types.room.share).toBe(expectedShare);
    },
  );

  test('is null for a period without measured hours', async () => {
    const { getUsage } = await setUpUsage();

    expect((await getUsage('2027-06-12', '2027-06-13')).types.room.share).toBeNull();
  });
});

describe('a resource added during the period', () => {
  /** Birch exists from 07:00 on Tuesday. Linden is added at 13:05 and booked for two hours. */
  async function setUpAddedRoom() {
    const scenario = await setUpUsage();
    await addClosure(scenario, getParisRange('12:00', '14:00'));
    server.clock.set(getParisInstant('13:05'));
    await signInAgain(server, scenario.manager);
    const linden = await scenario.addRoom('Linden');
    await bookResource(scenario.manager, linden, getParisRange('14:00', '16:00'));
    return scenario;
  }

  test('is available only from its creation, less the rest of a closure', async () => {
    const { getUsage } = await setUpAddedRoom();

    expect((await getUsage('2027-06-01', '2027-06-08')).types.room).toMatchObject({
      share: 2 / (8 + 4),
      resources: [{ name: 'Birch' }, { name: 'Linden', share: 2 / 4 }],
    });
  });

  test('does not lower the heat map for earlier hours', async () => {
    const { manager, birch, addRoom, getUsage } = await setUpUsage();
    await bookResource(manager, birch, getParisRange('09:00', '10:00'));
    server.clock.set(getParisInstant('13:05'));
    await signInAgain(server, manager);
    await addRoom('Linden');

    expect((await getUsage('2027-06-01', '2027-06-08')).types.room.heatMap[TUESDAY]![9]).toBe(1);
  });

  test('has no share in an earlier period', async () => {
    const { getUsage } = await setUpUsage();

    expect((await getUsage('2027-06-01', '2027-06-07')).types.room.share).toBeNull();
  });

  test('keeps its creation time when it is updated', async () => {
    const { birch, setResourceActive, getUsage } = await setUpAddedRoom();
    const expectedUsage = await getUsage();

    await setResourceActive(birch, false);
    await setResourceActive(birch, true);

    expect(await getUsage()).toEqual(expectedUsage);
  });
});

describe('heat map', () => {
  test('splits a booking over the local hours that it covers', async () => {
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, getParisRange('09:45', '11:30'));

    const { heatMap } = (await getUsage()).types.room;

    expect(heatMap[TUESDAY]!.slice(8, 13)).toEqual([0, 0.25, 1, 0.5, 0]);
  });

  test('averages over every occurrence of a weekday', async () => {
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, getParisRange('09:00', '10:00', '2027-06-14'));

    const { heatMap } = (await getUsage('2027-06-08', '2027-07-07')).types.room;

    expect(heatMap[MONDAY]![9]).toBe(1 / 4);
  });

  test('includes the end of a booking that began before the period', async () => {
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, {
      start: getParisInstant('22:00'),
      end: getParisInstant('01:30', '2027-06-09'),
    });

    const { heatMap } = (await getUsage('2027-06-09', '2027-06-09')).types.room;

    expect(heatMap[WEDNESDAY]!.slice(0, 3)).toEqual([1, 0.5, 0]);
  });

  test('has no value for the hour that a clock change skips', async () => {
    server.clock.set('2027-03-26T12:00+01:00');
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, {
      start: '2027-03-28T01:30+01:00',
      end: '2027-03-28T03:45+02:00',
    });

    const { heatMap } = (await getUsage('2027-03-28', '2027-03-28')).types.room;

    expect(heatMap[SUNDAY]!.slice(0, 5)).toEqual([0, 0.5, null, 0.75, 0]);
  });

  test('gives 120 minutes to the hour that a clock change repeats', async () => {
    server.clock.set('2027-10-29T12:00+02:00');
    const { mira, birch, getUsage } = await setUpUsage();
    await bookResource(mira, birch, {
      start: '2027-10-31T01:00+02:00',
      end: '2027-10-31T02:30+01:00',
    });

    const { heatMap } = (await getUsage('2027-10-31', '2027-10-31')).types.room;

    expect(heatMap[SUNDAY]!.slice(0, 4)).toEqual([0, 1, 90 / 120, 0]);
  });
});

test('the measured hours follow the wall clock across a clock change', async () => {
  server.clock.set('2027-10-29T07:00+02:00');
  const { mira, birch, getUsage } = await setUpUsage();
  await bookResource(mira, birch, {
    start: '2027-10-29T08:00+02:00',
    end: '2027-10-29T18:00+02:00',
  });
  await bookResource(mira, birch, {
    start: '2027-11-01T08:00+01:00',
    end: '2027-11-01T18:00+01:00',
  });

  expect((await getUsage('2027-10-29', '2027-11-01')).types.room).toMatchObject({
    bookedMinutes: 1200,
    share: 1,
  });
});

test.each([
  ['ends before it starts', '2027-06-08', '2027-06-07'],
  ['has 93 days', '2027-06-01', '2027-09-01'],
  ['starts on a date that does not exist', '2027-02-30', '2027-03-05'],
])('rejects a period that %s', async (_description, from, to) => {
  const { getUsage } = await setUpUsage();

  await expect(getUsage(from, to)).rejects.toMatchObject({ code: 'invalid_input' });
});

describe('unmet parking demand', () => {
  /** Inês holds the only space; Mira and Ravi wait. */
  async function setUpWaitlist() {
    const scenario = await setUpUsage();
    const { buildingId, manager, mira, ravi, ines } = scenario;
    const range = getParisRange('08:00', '18:00');
    const booking = await bookResource(ines, await scenario.addParkingSpace(), range);
    for (const driver of [mira, ravi]) await driver.call('joinWaitlist', { buildingId, ...range });

    async function expireEntries() {
      server.clock.set(getParisInstant('18:00'));
      await server.runPeriodicJob('serve_waitlists');
      await signInAgain(server, manager);
    }
    return { ...scenario, booking, expireEntries };
  }

  test('counts each expired entry once', async () => {
    const { expireEntries, getUsage } = await setUpWaitlist();

    await expireEntries();
    await expireEntries();

    expect((await getUsage()).unmetParking).toEqual([{ date: '2027-06-08', requestCount: 2 }]);
  });

  test('does not count an entry that was granted', async () => {
    const { ines, booking, expireEntries, getUsage } = await setUpWaitlist();
    await ines.call('cancelBooking', { bookingId: booking.id });

    await expireEntries();

    expect((await getUsage()).unmetParking).toMatchObject([{ requestCount: 1 }]);
  });

  test('erasing a driver and a waiting member changes no figure', async () => {
    const { manager, mira, ines, expireEntries, getUsage } = await setUpWaitlist();
    await expireEntries();
    const expectedUsage = await getUsage();

    for (const user of [mira, ines]) {
      await signInAgain(server, user);
      await user.call('requestDeletion', {});
    }
    await runErasure(server, getParisInstant('18:00', '2027-06-15'));
    await signInAgain(server, manager);

    expect(await isUserStored(server, mira)).toBe(false);
    expect(await getUsage()).toEqual(expectedUsage);
  });
});
