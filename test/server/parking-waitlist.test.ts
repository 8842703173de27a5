import type { RequestInput } from '@lintel/core/contract/api';
import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import type { TestUser } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const WORKDAY = getParisRange('08:00', '18:00');

/** Inês holds the only space from 10:00 to 12:00. */
async function setUpFullDay() {
  const scenario = await createBookingScenario(server);
  const { buildingId, ines } = scenario;
  const space = await scenario.addParkingSpace('P01');
  const { id: bookingId } = await bookResource(ines, space, getParisRange('10:00', '12:00'));

  async function joinWaitlist(user: TestUser, fields?: Partial<RequestInput<'joinWaitlist'>>) {
    return (await user.call('joinWaitlist', { buildingId, ...WORKDAY, ...fields })).entry;
  }
  const releaseSpace = () => ines.call('cancelBooking', { bookingId });
  return { ...scenario, space, bookingId, joinWaitlist, releaseSpace };
}

type FullDay = Awaited<ReturnType<typeof setUpFullDay>>;

test('serves the first user once for a booking cancelled three times, then the second', async () => {
  const { mira, ravi, joinWaitlist, releaseSpace, addParkingSpace, listBookings } =
    await setUpFullDay();
  await joinWaitlist(mira);
  await joinWaitlist(ravi);

  await Promise.all([releaseSpace(), releaseSpace(), releaseSpace()]);
  expect(await listBookings(ravi)).toEqual([]);
  await addParkingSpace('P02');

  expect(await listBookings(mira)).toMatchObject([{ resource: { name: 'P01' }, ...WORKDAY }]);
  expect(await listBookings(ravi)).toMatchObject([{ resource: { name: 'P02' }, ...WORKDAY }]);
});

test.each<[string, (day: FullDay) => Promise<unknown>]>([
  [
    'its booking is moved',
    ({ ines, bookingId }) =>
      ines.call('changeBooking', { bookingId, ...getParisRange('18:00', '20:00') }),
  ],
  ['its holder is removed', ({ ines, removeMember }) => removeMember(ines)],
  ['its holder leaves', ({ ines, buildingId }) => ines.call('leaveBuilding', { buildingId })],
  [
    'it is reactivated',
    async ({ addParkingSpace, setResourceActive }) =>
      setResourceActive(await addParkingSpace('P02', { active: false }), true),
  ],
])('grants a space and notifies the user when %s', async (_cause, freeSpace) => {
  const day = await setUpFullDay();
  await day.joinWaitlist(day.mira);

  await freeSpace(day);

  const [booking] = await day.listBookings(day.mira);
  expect(await day.listNotifications(day.mira)).toMatchObject([
    { kind: 'space_granted', facts: { bookingId: booking!.id } },
  ]);
});

test('passes over an earlier entry that the space does not fit', async () => {
  const { mira, ravi, joinWaitlist, releaseSpace, listBookings, listWaitlistEntries } =
    await setUpFullDay();
  await joinWaitlist(mira, { feature: 'evCharger' });
  await joinWaitlist(ravi);

  await releaseSpace();

  expect(await listBookings(ravi)).toHaveLength(1);
  expect(await listWaitlistEntries(mira)).toMatchObject([{ position: 1 }]);
});

test('passes over a user whose overnight parking overlaps the entry', async () => {
  const { mira, ravi, space, joinWaitlist, addParkingSpace, listBookings } = await setUpFullDay();
  const earlyShift = getParisRange('04:00', '12:00', '2027-06-09');
  for (const user of [mira, ravi]) {
    await joinWaitlist(user, { ...earlyShift, feature: 'evCharger' });
  }
  await bookResource(mira, space, {
    start: getParisInstant('22:00'),
    end: getParisInstant('06:00', '2027-06-09'),
  });

  await addParkingSpace('P02', { equipment: ['EV charger'] });

  expect(await listBookings(ravi)).toMatchObject([earlyShift]);
});

test('moves a user up, and tells them, when someone ahead leaves', async () => {
  const { buildingId, mira, ravi, joinWaitlist, listWaitlistEntries } = await setUpFullDay();
  const firstEntry = await joinWaitlist(mira);
  expect(await joinWaitlist(ravi)).toMatchObject({ position: 2 });
  const { listPayloads } = await connectSocket(server, ravi);

  await mira.call('leaveWaitlist', { buildingId, entryId: firstEntry!.id });

  await expect.poll(() => listPayloads('waitlist:changed')).toContainEqual({ buildingId });
  expect(await listWaitlistEntries(ravi)).toMatchObject([{ position: 1 }]);
});

test("ignores a request to delete another user's entry", async () => {
  const { buildingId, mira, ravi, joinWaitlist, listWaitlistEntries } = await setUpFullDay();
  const entry = await joinWaitlist(mira);

  await ravi.call('leaveWaitlist', { buildingId, entryId: entry!.id });

  expect(await listWaitlistEntries(mira)).toEqual([entry]);
});

test('keeps the position of a user who joins the same date again', async () => {
  const { mira, ravi, joinWaitlist } = await setUpFullDay();
  await joinWaitlist(mira);
  await joinWaitlist(ravi);
  const expiresAt = getParisInstant('09:00');

  expect(await joinWaitlist(mira, { expiresAt })).toMatchObject({ position: 1, expiresAt });
});

test('grants a space at once if one is free on joining', async () => {
  const { mira, joinWaitlist, releaseSpace, listBookings } = await setUpFullDay();
  await releaseSpace();

  expect(await joinWaitlist(mira)).toBeNull();
  expect(await listBookings(mira)).toMatchObject([WORKDAY]);
});

test('rejects a user who already has parking that day', async () => {
  const { ines, joinWaitlist } = await setUpFullDay();

  await expect(joinWaitlist(ines)).rejects.toMatchObject({ code: 'parking_limit' });
});

test('deletes the entry of a user who books that day themselves', async () => {
  const { mira, space, joinWaitlist, listWaitlistEntries } = await setUpFullDay();
  await joinWaitlist(mira);

  await bookResource(mira, space, getParisRange('13:00', '18:00'));

  expect(await listWaitlistEntries(mira)).toEqual([]);
});

test('starts a late grant at the next quarter-hour', async () => {
  const { mira, joinWaitlist, releaseSpace, listBookings } = await setUpFullDay();
  await joinWaitlist(mira);
  server.clock.set(getParisInstant('09:07'));

  await releaseSpace();

  expect(await listBookings(mira)).toMatchObject([getParisRange('09:15', '18:00')]);
});

test('grants nothing from expiresAt on, and says so', async () => {
  const { mira, joinWaitlist, releaseSpace, listBookings, listNotifications } =
    await setUpFullDay();
  await joinWaitlist(mira, { expiresAt: getParisInstant('09:00') });
  server.clock.set(getParisInstant('09:00'));

  await releaseSpace();

  expect(await listBookings(mira)).toEqual([]);
  expect(await listNotifications(mira)).toMatchObject([{ kind: 'waitlist_expired' }]);
});

test('grants a space whose booking runs out before anyone else can take it', async () => {
  const { mira, ravi, space, joinWaitlist, listBookings } = await setUpFullDay();
  await joinWaitlist(mira);
  server.clock.set(getParisInstant('11:45'));

  await expect(bookResource(ravi, space, getParisRange('12:00', '18:00'))).rejects.toMatchObject({
    code: 'overlap',
  });
  await server.runPeriodicJob('serve_waitlists');

  expect(await listBookings(mira)).toMatchObject([getParisRange('12:00', '18:00')]);
});
