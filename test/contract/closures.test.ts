import { expect, test } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { addClosure, OFFICE_HOURS, updateClosure, updateSettings } from '../support/closures';
import { createBuilding } from '../support/factories';
import { getOutcome } from '../support/outcomes';
import { getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

const HOUR = getParisRange('10:00', '11:00');

describeBackends((backend) => {
  async function createScenario() {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    return {
      ...building,
      room: await building.addRoom(),
      listRooms: async (range = HOUR) =>
        (await manager.call('getAvailability', { buildingId, type: 'room', ...range })).items,
    };
  }

  test('a closed room is not free, and carries the reason', async () => {
    const scenario = await createScenario();
    await addClosure(scenario, { note: 'New carpet' });

    expect(await scenario.listRooms()).toMatchObject([
      { free: false, busy: [], closures: [{ reason: 'repairs', note: 'New carpet' }] },
    ]);
    await expect(bookResource(scenario.manager, scenario.room, HOUR)).rejects.toMatchObject({
      code: 'resource_closed',
      details: { closureReason: 'repairs' },
    });
  });

  test('the bookings that a closure kept can be previewed and cancelled later', async () => {
    const scenario = await createScenario();
    const { manager, buildingId, room } = scenario;
    await bookResource(manager, room, HOUR);
    const { id: closureId, start, end } = await addClosure(scenario);

    expect(await manager.call('previewClosure', { buildingId, start, end })).toMatchObject({
      bookings: [{ ownerName: 'Tomas Okafor', resourceName: 'Birch', ...HOUR }],
      upcomingCount: 1,
      startedCount: 0,
    });
    const result = await manager.call('cancelClosureBookings', { buildingId, closureId });
    expect(result).toEqual({ cancelledCount: 1 });
  });

  test('only the member of a hold can book it', async () => {
    const scenario = await createScenario();
    const { manager, room } = scenario;
    const mira = await scenario.addEmployee();
    await addClosure(scenario, { resourceId: room.id, heldForUserId: mira.id });

    expect(await getOutcome(bookResource(manager, room, HOUR))).toBe('resource_closed');
    expect(await getOutcome(bookResource(mira, room, HOUR))).toBe('success');
  });

  test('an employee is not told for whom a room is held', async () => {
    const scenario = await createScenario();
    const { manager, buildingId, room } = scenario;
    const mira = await scenario.addEmployee();
    await addClosure(scenario, { resourceId: room.id, heldForUserId: manager.id });

    const closures = await mira.call('listClosures', { buildingId });
    const rooms = await mira.call('getAvailability', { buildingId, type: 'room', ...HOUR });
    expect(closures.items).toMatchObject([{ heldFor: null }]);
    expect(JSON.stringify([closures, rooms])).not.toContain(manager.id);
  });

  test('an update replaces the period and the reason, and can cancel bookings', async () => {
    const scenario = await createScenario();
    await bookResource(scenario.manager, scenario.room, HOUR);
    const closure = await addClosure(scenario, getParisRange('16:00', '18:00'));
    const changes = { reason: 'event', ...HOUR } as const;

    const result = await updateClosure(scenario, closure, { cancelBookings: true, ...changes });

    expect(result).toEqual({ ...closure, ...changes, cancelledCount: 1 });
  });

  test('a new building has no optional rule', async () => {
    const building = await createBuilding(backend);

    expect(building).toMatchObject({ openingHours: null, maxParkingDaysPerWeek: null });
  });

  test('nothing is free or bookable outside the opening hours', async () => {
    const scenario = await createScenario();
    const evening = getParisRange('17:00', '18:15');
    await updateSettings(scenario, { openingHours: OFFICE_HOURS });

    expect(await scenario.listRooms(evening)).toMatchObject([{ free: false }]);
    const booking = bookResource(scenario.manager, scenario.room, evening);
    expect(await getOutcome(booking)).toBe('outside_opening_hours');
  });

  test('the weekly parking limit applies to managers too', async () => {
    const building = await createBuilding(backend);
    const space = await building.addParkingSpace();
    await updateSettings(building, { maxParkingDaysPerWeek: 1 });
    await bookResource(building.manager, space, HOUR);

    const nextDay = getParisRange('10:00', '11:00', '2027-06-09');
    const booking = bookResource(building.manager, space, nextDay);
    expect(await getOutcome(booking)).toBe('weekly_parking_limit');
  });
});
