import { describe, expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const TOMORROW = '2027-06-09';
const MORNING = getParisRange('07:00', '09:00');
const AFTERNOON = getParisRange('14:00', '16:00');
const NIGHT = { start: getParisInstant('22:00'), end: getParisInstant('06:00', TOMORROW) };

async function createCarPark(fields = {}, creator?) {
  const building = await createBuilding(server, fields, creator);
  const spaces = [await building.addParkingSpace('P01'), await building.addParkingSpace('P02')];
  const bookSpace = (spaceIndex: number, range) =>
    building.manager.call('createBooking', { resourceId: spaces[spaceIndex].id, ...range });
  return { ...building, spaces, bookSpace };
}

describe('the parking limit', () => {
  test("goes by the building's date, not the UTC date", async () => {
    const getSydneyRange = (hour: string) => ({
      start: `${hour}:00:00+10:00`,
      end: `${hour}:45:00+10:00`,
    });
    server.clock.set('2027-06-07T12:00:00+10:00');
    const { bookSpace } = await createCarPark({ timezone: 'Australia/Sydney' });
    await bookSpace(0, getSydneyRange('2027-06-08T14'));

    expect(await getOutcome(bookSpace(1, getSydneyRange('2027-06-08T08')))).toBe('parking_limit');
    expect(await getOutcome(bookSpace(1, getSydneyRange('2027-06-09T08')))).toBe('success');
  });

  test('counts a finished booking for its day only', async () => {
    const { bookSpace } = await createCarPark();
    await bookSpace(0, MORNING);

    server.clock.set(getParisInstant('12:00'));

    expect(await getOutcome(bookSpace(0, AFTERNOON))).toBe('parking_limit');
    expect(await getOutcome(bookSpace(0, getParisRange('14:00', '16:00', TOMORROW)))).toBe(
      'success',
    );
  });

  test('does not count a cancelled booking', async () => {
    const { manager, bookSpace } = await createCarPark();
    const { id: bookingId } = await bookSpace(0, AFTERNOON);

    await manager.call('cancelBooking', { bookingId });

    expect(await getOutcome(bookSpace(1, AFTERNOON))).toBe('success');
  });

  test('counts a booking of a deactivated space', async () => {
    const { buildingId, manager, bookSpace } = await createCarPark();
    const { resourceId } = await bookSpace(0, AFTERNOON);

    await manager.call('updateResource', { buildingId, resourceId, active: false });

    expect(await getOutcome(bookSpace(1, MORNING))).toBe('parking_limit');
  });

  test('applies per building', async () => {
    const first = await createCarPark();
    const second = await createCarPark({}, first.manager);
    await first.bookSpace(0, MORNING);

    expect(await getOutcome(second.bookSpace(0, AFTERNOON))).toBe('success');
  });

  test('allows parking on consecutive nights', async () => {
    const { bookSpace } = await createCarPark();
    await bookSpace(0, NIGHT);
    const nextNight = {
      start: getParisInstant('22:00', TOMORROW),
      end: getParisInstant('06:00', '2027-06-10'),
    };

    expect(await getOutcome(bookSpace(0, nextNight))).toBe('success');
  });

  test("forbids a second space while last night's is held", async () => {
    const { bookSpace } = await createCarPark();
    await bookSpace(0, NIGHT);

    expect(await getOutcome(bookSpace(1, getParisRange('05:00', '09:00', TOMORROW)))).toBe(
      'parking_limit',
    );
  });

  test('takes precedence over an overlap', async () => {
    const { spaces, bookSpace, addEmployee } = await createCarPark();
    await (await addEmployee()).call('createBooking', { resourceId: spaces[1].id, ...AFTERNOON });
    const { id: bookingId } = await bookSpace(0, MORNING);

    await expect(bookSpace(1, AFTERNOON)).rejects.toMatchObject({
      code: 'parking_limit',
      message: 'You already have a parking space that day',
      details: { bookingId },
    });
  });
});

describe('PostgreSQL rejects a raw insert beside a night booking of space 0', () => {
  const earlyTomorrow = getParisRange('05:00', '09:00', TOMORROW);

  test.each([
    {
      constraint: 'bookings_resource_overlap_exclusion',
      spaceIndex: 0,
      parkingDate: null,
      ...earlyTomorrow,
    },
    {
      constraint: 'bookings_parking_overlap_exclusion',
      spaceIndex: 1,
      parkingDate: TOMORROW,
      ...earlyTomorrow,
    },
    {
      constraint: 'bookings_parking_date_unique',
      spaceIndex: 1,
      parkingDate: '2027-06-08',
      ...MORNING,
    },
    {
      constraint: 'bookings_length_check',
      spaceIndex: 1,
      parkingDate: null,
      ...getParisRange('08:00', '18:15'),
    },
  ])('by $constraint', async ({ constraint, spaceIndex, parkingDate, start, end }) => {
    const { buildingId, manager, spaces, bookSpace } = await createCarPark();
    await bookSpace(0, NIGHT);

    const insert = server.context.pool.query(
      `INSERT INTO bookings (id, building_id, resource_id, user_id, starts_at, ends_at, parking_date, created_at)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $4)`,
      [buildingId, spaces[spaceIndex].id, manager.id, start, end, parkingDate],
    );

    await expect(insert).rejects.toMatchObject({ constraint });
  });
});
