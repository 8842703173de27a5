import { activityEntries } from '@lintel/server/domains/activity/tables';
import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { addClosure } from '../support/closures';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { getParisRange } from '../support/time';

const server = setUpServer();

const MORNING = getParisRange('10:00', '11:00');
const AFTERNOON = getParisRange('14:00', '15:00');

async function setUpLog() {
  const scenario = await createBookingScenario(server);
  const { buildingId, manager } = scenario;
  /** Earliest first. */
  const listEntries = async () =>
    (await manager.call('listActivity', { buildingId })).items.toReversed();
  const listActions = async () => (await listEntries()).map(({ action }) => action);
  return { ...scenario, listEntries, listActions };
}

async function manageBooking({ manager, mira, addRoom }: Awaited<ReturnType<typeof setUpLog>>) {
  const [birch, linden] = [await addRoom('Birch'), await addRoom('Linden')];
  const { id: bookingId } = await manager.call('createMemberBooking', {
    userId: mira.id,
    resourceId: birch.id,
    ...MORNING,
    title: 'Interview',
  });
  await manager.call('moveMemberBooking', {
    bookingId,
    resourceId: linden.id,
    ...AFTERNOON,
    reason: 'Leak',
  });
  await manager.call('cancelMemberBooking', { bookingId, reason: 'Leak' });
}

test("records what a manager did to a member's booking", async () => {
  const log = await setUpLog();

  await manageBooking(log);

  const people = { actorName: 'Tomas Okafor', memberName: 'Mira Holt' };
  expect((await log.listEntries()).slice(2)).toMatchObject([
    { ...people, action: 'booking_created', resourceName: 'Birch', facts: { range: MORNING } },
    {
      ...people,
      action: 'booking_moved',
      resourceName: 'Linden',
      previousResourceName: 'Birch',
      facts: { range: AFTERNOON, previousRange: MORNING },
    },
    { ...people, action: 'booking_cancelled', resourceName: 'Linden', facts: { range: AFTERNOON } },
  ]);
});

test('stores no name, title or reason', async () => {
  await manageBooking(await setUpLog());

  const storedText = JSON.stringify(await server.context.db.select().from(activityEntries));

  expect(storedText).toContain('booking_moved');
  expect(storedText).not.toMatch(/Mira|Tomas|Birch|Linden|Interview|Leak/);
});

test('records each change of a membership, and none for a repeat', async () => {
  const { buildingId, manager, addEmployee, listActions } = await setUpLog();
  const member = { buildingId, userId: (await addEmployee()).id };

  await manager.call('updateMember', { ...member, role: 'manager' });
  await manager.call('updateMember', { ...member, role: 'manager' });
  await manager.call('updateMember', { ...member, role: 'employee' });
  await manager.call('updateMember', { ...member, status: 'removed' });

  expect(await listActions()).toEqual([
    'member_approved',
    'member_promoted',
    'member_demoted',
    'member_removed',
  ]);
});

test('records one entry for each reviewed join request', async () => {
  const { buildingId, manager, addApplicant, listActions } = await setUpLog();
  const userIds = [(await addApplicant()).id, (await addApplicant()).id];

  await manager.call('reviewJoinRequests', { buildingId, userIds, status: 'removed' });

  expect(await listActions()).toEqual(['member_rejected', 'member_rejected']);
});

test('records each change of a resource, and none for a save that changes nothing', async () => {
  const { buildingId, manager, addRoom, listActions } = await setUpLog();
  const { id: resourceId } = await addRoom();

  for (const changes of [{ capacity: 9 }, { capacity: 9 }, { active: false }, { active: true }]) {
    await manager.call('updateResource', { buildingId, resourceId, ...changes });
  }

  expect(await listActions()).toEqual([
    'resource_created',
    'resource_updated',
    'resource_deactivated',
    'resource_reactivated',
  ]);
});

test('records a numbered run and an import as one entry each', async () => {
  const { buildingId, manager, listEntries } = await setUpLog();
  const csv = 'type,name,floor\nparking,Q1,-2\nparking,Q2,-2';

  await manager.call('createNumberedResources', {
    buildingId,
    type: 'parking',
    firstName: 'P01',
    lastName: 'P80',
    floor: '-1',
    capacity: 1,
  });
  await manager.call('importResources', { buildingId, csv });
  await manager.call('importResources', { buildingId, csv });

  expect(await listEntries()).toMatchObject([
    { action: 'resources_created', facts: { count: 80 } },
    { action: 'resources_imported', facts: { count: 2 } },
  ]);
});

test('records a closure, the booking that it cancels and its removal', async () => {
  const log = await setUpLog();
  await bookResource(log.mira, await log.addRoom(), MORNING);

  const { id: closureId } = await addClosure(log, { cancelBookings: true });
  await log.manager.call('endClosure', { buildingId: log.buildingId, closureId });

  expect(await log.listActions()).toEqual([
    'resource_created',
    'booking_cancelled',
    'closure_created',
    'closure_removed',
  ]);
});

test('records a hold and its end with its member', async () => {
  const log = await setUpLog();
  const { id: resourceId } = await log.addParkingSpace('P21');

  const { id: closureId } = await addClosure(log, {
    resourceId,
    reason: 'member',
    heldForUserId: log.mira.id,
    ...getParisRange('06:00', '18:00'),
  });
  await log.manager.call('endClosure', { buildingId: log.buildingId, closureId });

  expect((await log.listEntries()).slice(1)).toMatchObject([
    { action: 'hold_created', resourceName: 'P21', memberName: 'Mira Holt' },
    { action: 'hold_ended', resourceName: 'P21', memberName: 'Mira Holt' },
  ]);
});

test('records a closure for a visitor as a hold', async () => {
  const log = await setUpLog();
  const { id: resourceId } = await log.addParkingSpace();

  await addClosure(log, { resourceId, reason: 'visitor' });

  expect((await log.listEntries()).at(-1)).toMatchObject({
    action: 'hold_created',
    facts: { isForVisitor: true },
  });
});

test('records nothing for a change that is rolled back', async () => {
  const { buildingId, manager, addRoom, listActions } = await setUpLog();
  await addRoom('Birch');
  const { id: resourceId } = await addRoom('Linden');

  const outcome = await getOutcome(
    manager.call('updateResource', { buildingId, resourceId, name: 'Birch' }),
  );

  expect(outcome).toBe('duplicate_resource');
  expect(await listActions()).toEqual(['resource_created', 'resource_created']);
});

test('records nothing that people do for themselves', async () => {
  const { buildingId, manager, mira, addRoom, listActions } = await setUpLog();
  const { id: resourceId } = await addRoom();

  await manager.call('createMemberBooking', { userId: manager.id, resourceId, ...MORNING });
  await mira.call('leaveBuilding', { buildingId });

  expect(await listActions()).toEqual(['resource_created']);
});

test('pages through one subject, latest first', async () => {
  const log = await setUpLog();
  await manageBooking(log);
  const filter = { buildingId: log.buildingId, subject: 'bookings', limit: 2 } as const;

  const firstPage = await log.manager.call('listActivity', filter);
  const lastPage = await log.manager.call('listActivity', {
    ...filter,
    cursor: firstPage.nextCursor!,
  });

  expect(firstPage.items).toMatchObject([
    { action: 'booking_cancelled' },
    { action: 'booking_moved' },
  ]);
  expect(lastPage).toMatchObject({ items: [{ action: 'booking_created' }], nextCursor: null });
});
