import { runTransaction } from '@lintel/server/db/transaction';
import { revokeAllAccess } from '@lintel/server/workflows/revoke-access';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember, insertTestUser, setMembership } from '../support/stored-users';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const RANGE = getParisRange('10:00', '11:00');

/** An employee with one booking and a feed. */
async function createSubscriber({ roomName = 'Birch', name = 'Alder House', title = '' } = {}) {
  const building = await createBuilding(server, { name }, await insertTestUser(server));
  const room = await building.addRoom(roomName);
  const employee = await insertTestMember(server, building.id);
  const booking = await employee.call('createBooking', { resourceId: room.id, title, ...RANGE });
  const { url } = await employee.call('createCalendarFeed', { buildingId: building.id });
  return { ...building, employee, bookingId: booking.id, url };
}

function parseEvents(text: unknown) {
  return ICAL.Component.fromString(String(text))
    .getAllSubcomponents('vevent')
    .map((event) =>
      Object.fromEntries(
        event
          .getAllProperties()
          .map((property) => [property.name, String(property.getFirstValue())]),
      ),
    );
}

async function fetchEvents(url: string) {
  return parseEvents(await (await fetch(url)).text());
}

async function fetchStatus(url: string) {
  return (await fetch(url)).status;
}

test('keeps one UID and raises SEQUENCE through two moves and a cancellation', async () => {
  const { employee, bookingId, url } = await createSubscriber({ roomName: 'Érable, nord; 2' });
  const events = await fetchEvents(url);

  for (const range of [getParisRange('12:00', '13:00'), getParisRange('14:00', '15:30')]) {
    await employee.call('changeBooking', { bookingId, ...range });
    events.push(...(await fetchEvents(url)));
  }
  await employee.call('cancelBooking', { bookingId });
  events.push(...(await fetchEvents(url)));

  const identity = { uid: bookingId, location: 'Érable, nord; 2' };
  expect(events).toMatchObject([
    { ...identity, sequence: '0', dtstart: '2027-06-08T08:00:00Z', status: 'CONFIRMED' },
    { ...identity, sequence: '1', dtstart: '2027-06-08T10:00:00Z', status: 'CONFIRMED' },
    { ...identity, sequence: '2', dtend: '2027-06-08T13:30:00Z', status: 'CONFIRMED' },
    { ...identity, sequence: '3', dtend: '2027-06-08T13:30:00Z', status: 'CANCELLED' },
  ]);
});

test('exports one booking as the same event that the feed holds', async () => {
  const { employee, bookingId, url } = await createSubscriber();

  const events = parseEvents(await employee.call('exportBookingCalendar', { bookingId }));

  expect(events).toMatchObject([{ uid: bookingId, summary: 'Room: Birch' }]);
  expect(events).toEqual(await fetchEvents(url));
});

test("keeps line breaks, backslashes and emoji in users' text as text", async () => {
  const title = `Plan\\B\nEND:VEVENT ${'🎉'.repeat(30)}`;
  const { url } = await createSubscriber({ title, name: 'A\nBEGIN:VEVENT\nEND:VEVENT\nX-A:' });

  expect(await fetchEvents(url)).toMatchObject([{ summary: title }]);
});

test('does not show the holder of a parking space as busy', async () => {
  const { employee, addParkingSpace } = await createSubscriber();
  const space = await addParkingSpace();
  const { id } = await employee.call('createBooking', { resourceId: space.id, ...RANGE });

  expect(
    parseEvents(await employee.call('exportBookingCalendar', { bookingId: id })),
  ).toMatchObject([{ summary: 'Parking: P01', transp: 'TRANSPARENT' }]);
});

test("omits other people's bookings from a feed", async () => {
  const { manager, addRoom, bookingId, url } = await createSubscriber();
  await manager.call('createBooking', { resourceId: (await addRoom('Linden')).id, ...RANGE });

  expect(await fetchEvents(url)).toMatchObject([{ uid: bookingId }]);
});

test('omits a booking from the feed 30 days after its start', async () => {
  const { url } = await createSubscriber();

  server.clock.set(getParisInstant('10:00', '2027-07-08'));
  expect(await fetchEvents(url)).toHaveLength(1);
  server.clock.set(getParisInstant('10:01', '2027-07-08'));
  expect(await fetchEvents(url)).toHaveLength(0);
});

test('neither stores nor logs the feed token', async () => {
  const { url } = await createSubscriber();
  await fetchEvents(url);

  const { rows } = await server.context.pool.query('SELECT * FROM calendar_feeds');

  expect(JSON.stringify([rows, server.logLines])).not.toContain(url.split('/').at(-2));
});

test('revokes the previous URL when a new one is created', async () => {
  const { employee, buildingId, url } = await createSubscriber();

  const replacement = await employee.call('createCalendarFeed', { buildingId });

  expect([await fetchStatus(url), await fetchStatus(replacement.url)]).toEqual([404, 200]);
});

test('revokes a feed on request', async () => {
  const { employee, buildingId, url } = await createSubscriber();

  await employee.call('deleteCalendarFeed', { buildingId });

  expect(await fetchStatus(url)).toBe(404);
});

test('revokes the feed of a removed member, even if they rejoin', async () => {
  const { manager, employee, buildingId, url } = await createSubscriber();

  await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });
  await setMembership(server, buildingId, employee.id);

  expect(await fetchStatus(url)).toBe(404);
});

test('revokes a feed together with all other access', async () => {
  const { employee, url } = await createSubscriber();

  await runTransaction(server.context, (transaction) => revokeAllAccess(transaction, employee.id));

  expect(await fetchStatus(url)).toBe(404);
});
