import { beforeEach, expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { addClosure } from '../support/closures';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisRange } from '../support/time';

const server = setUpServer();

const DAY = getParisRange('08:00', '18:00');
const FROM_NOW = getParisRange('07:00', '17:00');

async function createScenario() {
  const building = await createBookingScenario(server);
  const otherSpace = await building.addParkingSpace('P01');
  const heldSpace = await building.addParkingSpace('P02');
  const holdForMira = (fields = {}) =>
    addClosure(building, {
      resourceId: heldSpace.id,
      reason: 'member',
      heldForUserId: building.mira.id,
      ...fields,
    });
  return { ...building, otherSpace, heldSpace, holdForMira };
}

let scenario: Awaited<ReturnType<typeof createScenario>>;
beforeEach(async () => {
  scenario = await createScenario();
});

test('the member is told of a hold, and of its early end in the same inbox entry', async () => {
  const { mira, manager, buildingId, holdForMira, listNotifications } = scenario;
  const { id: closureId } = await holdForMira();
  expect(await listNotifications(mira)).toMatchObject([
    { kind: 'resource_held', facts: { resourceName: 'P02' } },
  ]);

  await manager.call('endClosure', { buildingId, closureId });
  expect(await listNotifications(mira)).toMatchObject([{ kind: 'hold_ended' }]);
});

test('a hold with the id of another notification does not replace that entry', async () => {
  const { mira, manager, buildingId, holdForMira } = scenario;
  await manager.call('createNewsPost', { buildingId, title: 'Drill', body: 'At 11', notify: true });
  const [entry] = (await mira.call('listNotifications', {})).items;

  await holdForMira({ id: entry.id });

  expect(await mira.call('getNotification', { notificationId: entry.id })).toEqual(entry);
});

test('a booking that has not started can be moved to the held space', async () => {
  const { mira, otherSpace, heldSpace, holdForMira } = scenario;
  const { id: bookingId } = await bookResource(mira, otherSpace, DAY);
  await holdForMira();

  const change = mira.call('changeBooking', { bookingId, resourceId: heldSpace.id });
  expect(await getOutcome(change)).toBe('success');
});

test('after their booking has started, the hold keeps the space without a second booking', async () => {
  const { mira, ravi, buildingId, otherSpace, heldSpace, holdForMira, listBookings } = scenario;
  await bookResource(mira, otherSpace, FROM_NOW);
  await holdForMira(FROM_NOW);
  await ravi.call('joinWaitlist', { buildingId, ...FROM_NOW });

  expect(await getOutcome(bookResource(mira, heldSpace, FROM_NOW))).toBe('parking_limit');
  expect(await getOutcome(bookResource(ravi, heldSpace, FROM_NOW))).toBe('resource_closed');
  expect(await listBookings(ravi)).toEqual([]);
});

test('"any free space" prefers the held space', async () => {
  const { mira, buildingId, heldSpace, holdForMira } = scenario;
  await holdForMira();

  const booking = await mira.call('bookAnySpace', { buildingId, ...DAY });
  expect(booking.resourceId).toBe(heldSpace.id);
});

test('the waitlist grants a held space to its member, ahead of earlier entries', async () => {
  const { mira, ravi, ines, manager, buildingId, otherSpace, heldSpace, listBookings } = scenario;
  await bookResource(manager, otherSpace, DAY);
  await bookResource(ines, heldSpace, DAY);
  await ravi.call('joinWaitlist', { buildingId, ...DAY });
  await mira.call('joinWaitlist', { buildingId, ...DAY });

  await scenario.holdForMira({ cancelBookings: true });

  expect(await listBookings(mira)).toMatchObject([{ resourceId: heldSpace.id }]);
  expect(await listBookings(ravi)).toEqual([]);
});

test('a space cannot be held for two members at once', async () => {
  const { ravi, holdForMira } = scenario;
  await holdForMira({ heldForUserId: ravi.id });

  expect(await getOutcome(holdForMira())).toBe('hold_conflict');
});

test('a hold may span a shorter closure of the building, but not lie inside one', async () => {
  const { holdForMira } = scenario;
  await addClosure(scenario, getParisRange('10:00', '12:00'));

  expect(await getOutcome(holdForMira(getParisRange('10:00', '11:00')))).toBe('hold_conflict');
  expect(await getOutcome(holdForMira(DAY))).toBe('success');
});

test('removing the member ends their hold', async () => {
  const { mira, ravi, heldSpace, holdForMira, removeMember } = scenario;
  await holdForMira();
  await removeMember(mira);

  expect(await getOutcome(bookResource(ravi, heldSpace, DAY))).toBe('success');
});

test('nothing can be held for a removed member', async () => {
  await scenario.removeMember(scenario.mira);

  expect(await getOutcome(scenario.holdForMira())).toBe('not_found');
});
