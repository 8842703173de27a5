import { isValidTimeZone } from '@lintel/core/rules/building-time';
import { beforeEach, describe, expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { OFFICE_HOURS, updateSettings } from '../support/closures';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const [TUESDAY, WEDNESDAY, THURSDAY] = ['2027-06-08', '2027-06-09', '2027-06-10'];
const [SUNDAY, NEXT_MONDAY] = ['2027-06-13', '2027-06-14'];

function getWorkday(date: string) {
  return getParisRange('08:00', '18:00', date);
}

async function createScenario() {
  const building = await createBookingScenario(server);
  const space = await building.addParkingSpace();
  return { ...building, space, park: (range) => bookResource(building.mira, space, range) };
}

let scenario: Awaited<ReturnType<typeof createScenario>>;
beforeEach(async () => {
  scenario = await createScenario();
});

async function listSeriesOutcomes(firstDate: string, lastDate: string) {
  const { occurrences } = await scenario.mira.call('createSeries', {
    buildingId: scenario.buildingId,
    ...getWorkday(firstDate),
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    intervalWeeks: 1,
    lastDate,
  });
  return occurrences.map((item) => (item.status === 'skipped' ? item.reason : item.status));
}

describe('opening hours', () => {
  const EVENING = getParisRange('17:00', '18:15');

  test('they hold for a change, "any free space" and the waitlist', async () => {
    const { mira, buildingId, park } = scenario;
    await updateSettings(scenario, { openingHours: OFFICE_HOURS });
    const { id: bookingId } = await park(getWorkday(WEDNESDAY));

    const outcomes = await Promise.all([
      getOutcome(mira.call('changeBooking', { bookingId, ...EVENING })),
      getOutcome(mira.call('bookAnySpace', { buildingId, ...EVENING })),
      getOutcome(mira.call('joinWaitlist', { buildingId, ...EVENING })),
    ]);
    expect(outcomes).toEqual(Array(3).fill('outside_opening_hours'));
  });

  test('a series skips the days on which the building is closed', async () => {
    await updateSettings(scenario, { openingHours: OFFICE_HOURS });

    const outcomes = await listSeriesOutcomes(SUNDAY, NEXT_MONDAY);
    expect(outcomes).toEqual(['outside_opening_hours', 'booked']);
  });

  test('an earlier booking outside them stays', async () => {
    await scenario.park(EVENING);
    await updateSettings(scenario, { openingHours: OFFICE_HOURS });

    expect(await scenario.listBookings(scenario.mira)).toMatchObject([EVENING]);
  });

  test('invalid hours are rejected', async () => {
    const monday = { weekday: 1, startMinute: 480, endMinute: 1080 };
    const invalidHours = [
      [],
      [monday, monday],
      [{ ...monday, endMinute: 480 }],
      [{ ...monday, startMinute: 485 }],
    ];
    for (const openingHours of invalidHours) {
      expect(await getOutcome(updateSettings(scenario, { openingHours }))).toBe('invalid_input');
    }
  });
});

describe('the weekly parking limit', () => {
  test('the week runs from Monday to Sunday in the building', async () => {
    const { park } = scenario;
    await updateSettings(scenario, { maxParkingDaysPerWeek: 1 });
    await park(getWorkday(TUESDAY));

    expect(await getOutcome(park(getWorkday(SUNDAY)))).toBe('weekly_parking_limit');
    // This is still Sunday in UTC.
    expect(await getOutcome(park(getParisRange('00:00', '01:00', NEXT_MONDAY)))).toBe('success');
  });

  test('it holds under a race', async () => {
    await updateSettings(scenario, { maxParkingDaysPerWeek: 2 });
    const dates = [TUESDAY, WEDNESDAY, THURSDAY, SUNDAY];
    await Promise.all(dates.map((date) => getOutcome(scenario.park(getWorkday(date)))));

    expect(await scenario.listBookings(scenario.mira)).toHaveLength(2);
  });

  test('it comes before a full car park, and closes the waitlist', async () => {
    const { mira, ravi, buildingId, space, park } = scenario;
    await updateSettings(scenario, { maxParkingDaysPerWeek: 1 });
    await park(getWorkday(TUESDAY));
    await bookResource(ravi, space, getWorkday(THURSDAY));

    const request = { buildingId, ...getWorkday(THURSDAY) };
    expect(await getOutcome(mira.call('bookAnySpace', request))).toBe('weekly_parking_limit');
    expect(await getOutcome(mira.call('joinWaitlist', request))).toBe('weekly_parking_limit');
  });

  test('a series books the first days of each week', async () => {
    await updateSettings(scenario, { maxParkingDaysPerWeek: 1 });

    const outcomes = await listSeriesOutcomes('2027-06-12', NEXT_MONDAY);
    expect(outcomes).toEqual(['booked', 'weekly_parking_limit', 'booked']);
  });

  test('a series preview counts its own earlier dates', async () => {
    const { mira, buildingId, park } = scenario;
    await updateSettings(scenario, { maxParkingDaysPerWeek: 2 });
    await park(getWorkday(SUNDAY));
    const request = {
      buildingId,
      ...getWorkday(TUESDAY),
      weekdays: [1, 2, 3, 4, 5],
      intervalWeeks: 1 as const,
      lastDate: '2027-06-18',
    };

    const preview = await mira.call('previewSeries', request);
    const series = await mira.call('createSeries', request);
    expect(preview.occurrences).toEqual(series.occurrences);
  });

  test('the days that count include those of this week that have passed', async () => {
    const { mira, buildingId, park } = scenario;
    await park(getWorkday(TUESDAY));
    server.clock.set(getParisInstant('19:00'));

    const { items } = await mira.call('listMyParkingDays', { buildingId });
    expect(items).toMatchObject([{ parkingDate: TUESDAY }]);
  });

  test('a cancelled booking does not count', async () => {
    const { mira, park } = scenario;
    await updateSettings(scenario, { maxParkingDaysPerWeek: 1 });
    const { id: bookingId } = await park(getWorkday(TUESDAY));
    await mira.call('cancelBooking', { bookingId });

    expect(await getOutcome(park(getWorkday(WEDNESDAY)))).toBe('success');
  });

  test('a booking can move within its week after the limit was lowered', async () => {
    const { mira, park } = scenario;
    await park(getWorkday(TUESDAY));
    const { id: bookingId } = await park(getWorkday(WEDNESDAY));
    await updateSettings(scenario, { maxParkingDaysPerWeek: 1 });

    const change = mira.call('changeBooking', { bookingId, ...getWorkday(THURSDAY) });
    expect(await getOutcome(change)).toBe('success');
  });
});

test('every listed time zone is accepted as a setting', async () => {
  const { items } = await scenario.manager.call('listTimeZones', {});
  const names = items.map(({ name }) => name);

  expect(names).toContain('Asia/Kolkata');
  expect(names.filter((name) => !isValidTimeZone(name))).toEqual([]);
});

// Tokyo is 7 hours ahead of Paris, so its date changes at 17:00 in Paris.
describe('changing the time zone to Tokyo', () => {
  const getEvening = (date) => getParisRange('18:00', '20:00', date);
  const getMorning = (date) => getParisRange('08:00', '10:00', date);
  const moveToTokyo = () => updateSettings(scenario, { timezone: 'Asia/Tokyo' });

  test('bookings on consecutive days keep their instants', async () => {
    const { mira, park, listBookings } = scenario;
    const ranges = [TUESDAY, WEDNESDAY, THURSDAY].map(getEvening);
    for (const range of ranges) await park(range);
    await moveToTokyo();

    expect(await listBookings(mira)).toMatchObject(ranges);
  });

  test('the daily limit follows the new dates', async () => {
    const { park } = scenario;
    await park(getEvening(TUESDAY));
    await moveToTokyo();

    expect(await getOutcome(park(getMorning(WEDNESDAY)))).toBe('parking_limit');
    expect(await getOutcome(park(getMorning(TUESDAY)))).toBe('success');
  });

  test('it is refused, naming who would park twice on one day', async () => {
    const { mira, park } = scenario;
    await park(getEvening(TUESDAY));
    await park(getMorning(WEDNESDAY));

    await expect(moveToTokyo()).rejects.toMatchObject({
      code: 'time_zone_conflict',
      details: { memberNames: ['Mira Holt'] },
    });
    const { items } = await mira.call('listBuildings', {});
    expect(items).toMatchObject([{ timezone: 'Europe/Paris' }]);
  });

  test('a booking that has ended does not prevent it', async () => {
    await scenario.park(getEvening(TUESDAY));
    await scenario.park(getMorning(WEDNESDAY));
    server.clock.set(getParisInstant('21:00'));

    expect(await getOutcome(moveToTokyo())).toBe('success');
  });

  test('a waitlist with more values than one statement can bind stays whole', async () => {
    const { mira, buildingId } = scenario;
    const { pool } = server.context;
    const entryCount = 7300;
    await pool.query(
      `INSERT INTO waitlist_entries (building_id, user_id, feature, date, starts_at, ends_at, expires_at)
       SELECT $1, $2, 'motorbike', start, start, start + interval '1 hour', start
       FROM generate_series(1, $4) AS index,
         LATERAL (SELECT $3::timestamptz + index * interval '24 hours' AS start) AS starts`,
      [buildingId, mira.id, getParisInstant('12:00'), entryCount],
    );

    await moveToTokyo();

    const { rowCount } = await pool.query('SELECT FROM waitlist_entries WHERE building_id = $1', [
      buildingId,
    ]);
    expect(rowCount).toBe(entryCount);
  });

  test('of two waitlist entries that now share a date, the first stays', async () => {
    const { mira, buildingId, listWaitlistEntries, listNotifications } = scenario;
    for (const range of [getEvening(TUESDAY), getMorning(WEDNESDAY)]) {
      await mira.call('joinWaitlist', { buildingId, feature: 'motorbike', ...range });
    }
    await moveToTokyo();

    const expectedEntry = { date: WEDNESDAY, ...getEvening(TUESDAY) };
    expect(await listWaitlistEntries(mira)).toMatchObject([expectedEntry]);
    expect(await listNotifications(mira)).toMatchObject([{ kind: 'waitlist_expired' }]);
  });
});
