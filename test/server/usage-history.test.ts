import { describe, expect, test } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { addClosure, OFFICE_HOURS, updateSettings } from '../support/closures';
import { createResourceCsv } from '../support/csv';
import { signInAgain } from '../support/deletion';
import { createBuilding } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const TUESDAY = '2027-06-08';
const WEDNESDAY = '2027-06-09';
const THURSDAY = '2027-06-10';
const FRIDAY = '2027-06-11';
const TUESDAY_INDEX = 1;
const WEDNESDAY_INDEX = 2;

const MORNING_HOURS = OFFICE_HOURS.map((day) => ({ ...day, endMinute: 12 * 60 }));

/** Birch, on floor 2, is booked for 3 of Tuesday's 10 measured hours. Shares below are in hours. */
async function setUpHistory() {
  const building = await createBuilding(server);
  const { buildingId, manager } = building;
  const birch = await building.addRoom('Birch');
  await bookResource(manager, birch, getParisRange('14:00', '17:00'));

  async function advanceClock(time: string, date: string) {
    server.clock.set(getParisInstant(time, date));
    await signInAgain(server, manager);
  }
  const setResourceActive = ({ id }: { id: string }, active: boolean) =>
    manager.call('updateResource', { buildingId, resourceId: id, active });
  const getUsage = (from = TUESDAY, to = FRIDAY) =>
    manager.call('getUsage', { buildingId, from, to });
  const getSummary = (date: string) => manager.call('getDaySummary', { buildingId, date });
  return { ...building, birch, advanceClock, setResourceActive, getUsage, getSummary };
}

describe('changed opening hours', () => {
  test('apply from the day of the change', async () => {
    const { advanceClock, getUsage, ...building } = await setUpHistory();
    await advanceClock('07:00', THURSDAY);
    await updateSettings(building, { openingHours: MORNING_HOURS });

    expect(await getUsage()).toMatchObject({
      measuredHours: MORNING_HOURS,
      hoursChangedOn: THURSDAY,
      types: { room: { share: 3 / (10 + 10 + 4 + 4) } },
    });
  });

  test('apply from the running quarter-hour', async () => {
    const { advanceClock, getUsage, ...building } = await setUpHistory();
    await advanceClock('15:10', TUESDAY);
    await updateSettings(building, { openingHours: MORNING_HOURS });

    expect((await getUsage(TUESDAY, TUESDAY)).types.room.share).toBe(1 / 7);
  });

  test('apply in turn after several changes', async () => {
    const { advanceClock, getUsage, ...building } = await setUpHistory();
    await advanceClock('07:00', WEDNESDAY);
    await updateSettings(building, { openingHours: MORNING_HOURS });
    await advanceClock('07:00', THURSDAY);
    await updateSettings(building, { openingHours: null });

    expect((await getUsage()).types.room.share).toBe(3 / (10 + 4 + 10 + 10));
  });

  test('leave an earlier period unchanged', async () => {
    const { advanceClock, getUsage, ...building } = await setUpHistory();
    const expectedUsage = await getUsage(TUESDAY, WEDNESDAY);
    await advanceClock('07:00', THURSDAY);
    await updateSettings(building, { openingHours: MORNING_HOURS });

    expect(await getUsage(TUESDAY, WEDNESDAY)).toEqual(expectedUsage);
  });
});

describe('a changed time zone', () => {
  test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    'leaves an earlier period unchanged: %s',
    async (timezone) => {
      const { advanceClock, getUsage, ...building } = await setUpHistory();
      const expectedUsage = await getUsage(TUESDAY, WEDNESDAY);
      await advanceClock('12:00', THURSDAY);
      await updateSettings(building, { timezone });

      expect(await getUsage(TUESDAY, WEDNESDAY)).toEqual(expectedUsage);
    },
  );

  test('splits the day of the change between both zones', async () => {
    const { advanceClock, getUsage, ...building } = await setUpHistory();
    await advanceClock('12:00', WEDNESDAY);
    await updateSettings(building, { timezone: 'Europe/Lisbon' });

    // Wednesday has 08:00 to 12:00 in Paris, then 11:00 to 18:00 in Lisbon.
    expect(await getUsage(TUESDAY, WEDNESDAY)).toMatchObject({
      hoursChangedOn: null,
      types: { room: { share: 3 / (10 + 4 + 7) } },
    });
  });
});

describe('a deactivated resource', () => {
  async function setUpDeactivation() {
    const scenario = await setUpHistory();
    await scenario.advanceClock('07:00', WEDNESDAY);
    await scenario.setResourceActive(scenario.birch, false);
    return scenario;
  }

  test('counts for the days on which it was active', async () => {
    const { getUsage } = await setUpDeactivation();

    expect((await getUsage()).types.room).toMatchObject({
      share: 3 / 10,
      resources: [{ name: 'Birch', status: 'deactivated', share: 3 / 10 }],
    });
  });

  test('is not listed for a later period', async () => {
    const { getUsage } = await setUpDeactivation();

    expect((await getUsage(THURSDAY, FRIDAY)).types.room.resources).toEqual([]);
  });

  test('does not count its inactive days once it is reactivated', async () => {
    const { birch, advanceClock, setResourceActive, getUsage } = await setUpDeactivation();
    await advanceClock('13:00', FRIDAY);
    await setResourceActive(birch, true);

    expect((await getUsage()).types.room.share).toBe(3 / (10 + 5));
  });

  test('is in the heat map for its active hours only', async () => {
    const { getUsage } = await setUpDeactivation();

    const { heatMap } = (await getUsage()).types.room;

    expect([heatMap[TUESDAY_INDEX]![14], heatMap[WEDNESDAY_INDEX]![14]]).toEqual([1, null]);
  });

  test('counts a booking that stayed as available and booked', async () => {
    const { manager, birch, advanceClock, setResourceActive, getUsage } = await setUpHistory();
    await bookResource(manager, birch, getParisRange('09:00', '11:00', FRIDAY));
    await advanceClock('07:00', WEDNESDAY);
    await setResourceActive(birch, false);

    expect((await getUsage()).types.room.share).toBe((3 + 2) / (10 + 2));
  });

  test('keeps its active days if an import deactivated it', async () => {
    const { buildingId, manager, advanceClock, getUsage } = await setUpHistory();
    await advanceClock('07:00', THURSDAY);
    const csv = createResourceCsv('room,Birch,2,4,,no');
    await manager.call('importResources', { buildingId, csv });

    expect((await getUsage()).types.room.share).toBe(3 / (10 + 10));
  });
});

test('a resource whose type changed counts under each type for its time', async () => {
  const { buildingId, manager, addRoom, advanceClock, getUsage } = await setUpHistory();
  const linden = await addRoom('Linden');
  await advanceClock('07:00', FRIDAY);
  await manager.call('updateResource', { buildingId, resourceId: linden.id, type: 'office' });
  await bookResource(manager, linden, getParisRange('08:00', '13:00', FRIDAY));

  expect((await getUsage()).types).toMatchObject({
    room: {
      share: 3 / (40 + 30),
      resources: [{ name: 'Linden', status: 'type_changed', share: 0 }, { name: 'Birch' }],
    },
    office: { share: 5 / 10, resources: [{ name: 'Linden', status: 'active' }] },
  });
});

test('the closure of a floor covers a resource only while it was on that floor', async () => {
  const { birch, advanceClock, getUsage, ...building } = await setUpHistory();
  const { buildingId, manager } = building;
  await addClosure(building, {
    floor: '2',
    start: getParisInstant('00:00', WEDNESDAY),
    end: getParisInstant('23:00', FRIDAY),
  });
  await advanceClock('07:00', FRIDAY);
  await manager.call('updateResource', { buildingId, resourceId: birch.id, floor: '3' });

  expect((await getUsage()).types.room.share).toBe(3 / (10 + 10));
});

describe("a past day's summary", () => {
  test('keeps its room share when the opening hours change', async () => {
    const { advanceClock, getSummary, ...building } = await setUpHistory();
    await advanceClock('07:00', WEDNESDAY);
    await updateSettings(building, { openingHours: MORNING_HOURS });

    expect((await getSummary(TUESDAY)).roomShare).toBe(3 / 10);
  });

  test('counts spaces that were deactivated later', async () => {
    const { manager, addParkingSpace, advanceClock, setResourceActive, getSummary } =
      await setUpHistory();
    const spaces = [await addParkingSpace('P1'), await addParkingSpace('P2')];
    await bookResource(manager, spaces[0]!, getParisRange('08:00', '18:00'));
    await advanceClock('07:00', WEDNESDAY);
    for (const space of spaces) await setResourceActive(space, false);

    expect((await getSummary(TUESDAY)).parking).toEqual({ bookedCount: 1, totalCount: 2 });
  });

  test('does not count a numbered run that was added later', async () => {
    const { buildingId, manager, advanceClock, getSummary } = await setUpHistory();
    await advanceClock('07:00', WEDNESDAY);
    await manager.call('createNumberedResources', {
      buildingId,
      type: 'parking',
      firstName: 'P1',
      lastName: 'P5',
      floor: '-1',
      capacity: 1,
    });

    expect((await getSummary(TUESDAY)).parking.totalCount).toBe(0);
  });
});
