import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { setUpServer } from '../support/set-up-server';
import { getParisRange } from '../support/time';

const server = setUpServer();

function getWorkday(date?: string) {
  return getParisRange('08:00', '18:00', date);
}

test('assigns the usual space when it is free', async () => {
  const { buildingId, mira, addParkingSpace } = await createBookingScenario(server);
  const otherSpace = await addParkingSpace('P01');
  const usualSpace = await addParkingSpace('P14');
  await bookResource(mira, usualSpace, getWorkday('2027-06-08'));
  await bookResource(mira, usualSpace, getWorkday('2027-06-09'));
  await bookResource(mira, otherSpace, getWorkday('2027-06-10'));

  const booking = await mira.call('bookAnySpace', { buildingId, ...getWorkday('2027-06-11') });

  expect(booking.resource.name).toBe('P14');
});

test('assigns EV spaces last, and accessible and motorbike spaces never unasked', async () => {
  const { buildingId, mira, ravi, ines, addParkingSpace } = await createBookingScenario(server);
  await addParkingSpace('P01', { equipment: ['Accessible'] });
  await addParkingSpace('P02', { equipment: ['motorcycles only'] });
  await addParkingSpace('P03', { equipment: ['EV charger'] });
  await addParkingSpace('P04', { equipment: ['Near the elevator'] });
  const input = { buildingId, ...getWorkday() };

  expect((await mira.call('bookAnySpace', input)).resource.name).toBe('P04');
  expect((await ravi.call('bookAnySpace', input)).resource.name).toBe('P03');
  await expect(ines.call('bookAnySpace', input)).rejects.toMatchObject({ code: 'parking_full' });
});

test.each([
  ['accessible', 'P02'],
  ['evCharger', 'P03'],
] as const)('assigns a space with the requested feature %s', async (feature, expectedName) => {
  const { buildingId, mira, addParkingSpace } = await createBookingScenario(server);
  await addParkingSpace('P01');
  await addParkingSpace('P02', { equipment: ['EV charger', 'Accessible'] });
  await addParkingSpace('P03', { equipment: ['ev'] });

  const booking = await mira.call('bookAnySpace', { buildingId, feature, ...getWorkday() });

  expect(booking.resource.name).toBe(expectedName);
});

test('reports the daily limit instead of a full day', async () => {
  const { buildingId, mira, addParkingSpace } = await createBookingScenario(server);
  const { id: bookingId } = await bookResource(mira, await addParkingSpace(), getWorkday());

  await expect(mira.call('bookAnySpace', { buildingId, ...getWorkday() })).rejects.toMatchObject({
    code: 'parking_limit',
    details: { bookingId },
  });
});

test('returns the first booking to a retry that finds the day full', async () => {
  const { buildingId, mira, addParkingSpace } = await createBookingScenario(server);
  await addParkingSpace();
  const input = { id: randomUUID(), buildingId, ...getWorkday() };
  const booking = await mira.call('bookAnySpace', input);

  expect(await mira.call('bookAnySpace', input)).toEqual(booking);
});

test('assigns 50 spaces among 200 simultaneous requests and offers the rest the waitlist', async () => {
  const { buildingId, addMember, addParkingSpace } = await createBookingScenario(server);
  for (let index = 0; index < 50; index++) await addParkingSpace(`P${index}`);
  const users = await Promise.all(Array.from({ length: 200 }, () => addMember()));

  const responses = await Promise.all(
    users.map((user) => user.send('bookAnySpace', { buildingId, ...getWorkday() })),
  );

  const bookedSpaceIds = responses.flatMap(({ data }) => data.resourceId ?? []);
  expect(new Set(bookedSpaceIds).size).toBe(50);
  expect(responses.flatMap(({ data }) => data.code ?? [])).toEqual(Array(150).fill('parking_full'));
});
