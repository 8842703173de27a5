import { beforeEach, describe, expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { addClosure, updateClosure } from '../support/closures';
import { signInAgain } from '../support/deletion';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const MORNING = getParisRange('08:00', '12:00');
const AFTERNOON = getParisRange('14:00', '18:00');
const DAY = getParisRange('08:00', '18:00');

let scenario: Awaited<ReturnType<typeof createBookingScenario>>;
beforeEach(async () => {
  scenario = await createBookingScenario(server);
});

async function advanceClock(time: string) {
  server.clock.set(getParisInstant(time));
  await signInAgain(server, scenario.manager);
}

test('a longer closure notifies only the owners of newly affected bookings', async () => {
  const { mira, ravi, addRoom, listNotifications } = scenario;
  const room = await addRoom();
  await bookResource(mira, room, MORNING);
  await bookResource(ravi, room, AFTERNOON);

  await updateClosure(scenario, await addClosure(scenario, MORNING), DAY);

  for (const owner of [mira, ravi]) {
    expect(await listNotifications(owner)).toMatchObject([{ kind: 'booked_resource_closed' }]);
  }
});

test('a shorter closure gives the freed space to the waitlist', async () => {
  const { mira, buildingId, addParkingSpace, listBookings } = scenario;
  const { id: resourceId } = await addParkingSpace();
  const closure = await addClosure(scenario, { resourceId, ...DAY });
  await mira.call('joinWaitlist', { buildingId, ...AFTERNOON });

  await updateClosure(scenario, closure, MORNING);

  expect(await listBookings(mira)).toMatchObject([{ resourceId, ...AFTERNOON }]);
});

test('a repeated update is logged once, with the previous period', async () => {
  const { manager, buildingId } = scenario;
  const closure = await addClosure(scenario, MORNING);

  await updateClosure(scenario, closure, DAY);
  await updateClosure(scenario, closure, DAY);

  const { items } = await manager.call('listActivity', { buildingId, subject: 'resources' });
  expect(items).toMatchObject([
    { action: 'closure_updated', facts: { range: DAY, previousRange: MORNING } },
    { action: 'closure_created' },
  ]);
});

test('postponing a running closure keeps its elapsed time closed in usage', async () => {
  const { manager, buildingId, addRoom } = scenario;
  await bookResource(manager, await addRoom(), getParisRange('12:00', '13:00'));
  const closure = await addClosure(scenario, MORNING);
  await advanceClock('10:05');

  await updateClosure(scenario, closure, AFTERNOON);

  // Only 10:00 to 14:00 is open.
  const summary = await manager.call('getDaySummary', { buildingId, date: '2027-06-08' });
  expect(summary.roomShare).toBe(1 / 4);
});

test('a closure that has ended cannot be updated', async () => {
  const closure = await addClosure(scenario, MORNING);
  await advanceClock('12:00');

  expect(await getOutcome(updateClosure(scenario, closure, DAY))).toBe('closure_ended');
});

test.each([
  ['off_grid', getParisRange('08:05', '12:00')],
  ['in_the_past', getParisRange('05:00', '06:00')],
  ['invalid_input', getParisRange('12:00', '12:00')],
])('rejects a period with %s', async (expectedCode, period) => {
  const closure = await addClosure(scenario);

  expect(await getOutcome(updateClosure(scenario, closure, period))).toBe(expectedCode);
});

describe('a hold', () => {
  async function addHold() {
    const space = await scenario.addParkingSpace();
    const fields = { resourceId: space.id, heldForUserId: scenario.mira.id, ...MORNING };
    return { space, hold: await addClosure(scenario, { reason: 'member', ...fields }) };
  }

  test('notifies its member of a new period, in the same inbox entry', async () => {
    const { hold } = await addHold();

    await updateClosure(scenario, hold, DAY);

    expect(await scenario.listNotifications(scenario.mira)).toMatchObject([
      { kind: 'hold_changed' },
    ]);
  });

  test("cannot be extended over another member's booking that is kept", async () => {
    const { space, hold } = await addHold();
    await bookResource(scenario.ravi, space, AFTERNOON);

    expect(await getOutcome(updateClosure(scenario, hold, DAY))).toBe('hold_conflict');
  });

  test('does not conflict with its own elapsed period', async () => {
    const { hold } = await addHold();
    await advanceClock('10:05');
    await updateClosure(scenario, hold, AFTERNOON);

    expect(await getOutcome(updateClosure(scenario, hold, DAY))).toBe('success');
  });
});
