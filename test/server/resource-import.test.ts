import { expect, test } from 'vitest';
import { bookResource, createBookingScenario } from '../support/booking-scenario';
import { createDeskCsv, createResourceCsv } from '../support/csv';
import { setUpServer } from '../support/set-up-server';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

const WORKDAY = getParisRange('08:00', '18:00');
const ACCENTED_CSV = createResourceCsv('room,Café,2,6,,');

async function setUpBuilding() {
  const scenario = await createBookingScenario(server);
  const { buildingId, manager } = scenario;
  return {
    ...scenario,
    importCsv: (csv) => manager.call('importResources', { buildingId, csv }),
    listResources: async () => (await manager.call('listResources', { buildingId })).items,
  };
}

test.each([
  ['Windows-1252', Buffer.from(ACCENTED_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${ACCENTED_CSV}`, 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from(createDeskCsv(1), 'utf16le')],
])('refuses %s and says how to save the file', async (_encoding, bytes) => {
  const { importCsv } = await setUpBuilding();

  await expect(importCsv(bytes)).rejects.toMatchObject({
    code: 'unsupported_type',
    message: expect.stringContaining('CSV UTF-8'),
  });
});

test('imports 5,000 rows', async () => {
  const { buildingId, importCsv } = await setUpBuilding();

  await importCsv(createDeskCsv(5000));

  const query = 'SELECT FROM resources WHERE building_id = $1';
  expect((await server.context.pool.query(query, [buildingId])).rowCount).toBe(5000);
});

test('refuses 5,001 rows', async () => {
  const { importCsv } = await setUpBuilding();

  await expect(importCsv(createDeskCsv(5001))).rejects.toMatchObject({ code: 'too_large' });
});

test('refuses a body of more than 2 MB', async () => {
  const { importCsv } = await setUpBuilding();

  await expect(importCsv(ACCENTED_CSV.padEnd(20_000_000))).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('concurrent imports of one file add each resource once', async () => {
  const { importCsv, listResources } = await setUpBuilding();

  await Promise.all(Array.from({ length: 4 }, () => importCsv(createDeskCsv(20))));

  expect(await listResources()).toHaveLength(20);
});

test('grants an imported space to the waiting list', async () => {
  const { buildingId, mira, ravi, addParkingSpace, importCsv, listBookings } =
    await setUpBuilding();
  await bookResource(ravi, await addParkingSpace('P01'), WORKDAY);
  await mira.call('joinWaitlist', { buildingId, ...WORKDAY });

  await importCsv(createResourceCsv('parking,P02,-1,,,'));

  expect(await listBookings(mira)).toMatchObject([{ resource: { name: 'P02' }, ...WORKDAY }]);
});

test('notifies each owner once per deactivated resource, about their next booking', async () => {
  const { mira, ravi, addRoom, importCsv, listNotifications } = await setUpBuilding();
  const [birch, oak] = [await addRoom('Birch'), await addRoom('Oak')];
  await bookResource(mira, birch, getParisRange('14:00', '15:00'));
  await bookResource(mira, birch, getParisRange('09:00', '10:00'));
  await bookResource(mira, oak, getParisRange('11:00', '12:00'));
  await bookResource(ravi, oak, getParisRange('16:00', '17:00'));
  const listFacts = async (user) =>
    (await listNotifications(user)).map(({ facts }) => [facts.resourceName, facts.start]).sort();

  await importCsv(createResourceCsv('room,Birch,2,,,no', 'room,Oak,2,,,no'));

  expect(await listFacts(mira)).toEqual([
    ['Birch', getParisInstant('09:00')],
    ['Oak', getParisInstant('11:00')],
  ]);
  expect(await listFacts(ravi)).toEqual([['Oak', getParisInstant('16:00')]]);
});

test('mails the owner of a booking on a deactivated resource', async () => {
  const { mira, addRoom, importCsv } = await setUpBuilding();
  await bookResource(mira, await addRoom('Birch'), WORKDAY);

  await importCsv(createResourceCsv('room,Birch,2,,,no'));

  const { subject } = await server.mailbox.readMail(mira.email);
  expect(subject).toContain('Birch was taken out of use');
});
