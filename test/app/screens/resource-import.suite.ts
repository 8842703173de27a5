import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createFakeBackend } from '../../fakes/backend';
import { createDeskCsv } from '../../support/csv';
import { createBuilding } from '../../support/factories';
import { fillField, openTab, pressButton, pressControl } from '../support/actions';
import { pickDate } from '../support/date-picker';
import { renderAppAs } from '../support/render-app';

async function openResources() {
  const backend = createFakeBackend();
  const { buildingId, manager, addParkingSpace } = await createBuilding(backend);
  await addParkingSpace('P01');
  const device = await renderAppAs(backend, manager);
  await openTab('More');
  await pressButton(/^Admin/);
  await pressButton(/Resources/);
  const listResources = async (type) =>
    (await manager.call('listResources', { buildingId, type })).items;
  return { device, listResources };
}

async function previewFile(csv: string) {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(csv);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, name: 'desks.csv', lastModified: 0 }],
  });
  await pressButton('More actions');
  await pressButton('Import');
  await pressButton('Choose a file');
}

test('the Admin hub of a building without resources links to their set-up', async () => {
  const backend = createFakeBackend();
  await renderAppAs(backend, (await createBuilding(backend)).manager);
  await openTab('More');
  await pressButton(/^Admin/);

  await pressButton(/Set up your building/);

  expect(await screen.findByText('No rooms set up yet')).toBeOnTheScreen();
});

test('imports a file from the document picker', async () => {
  const { listResources } = await openResources();

  await previewFile(createDeskCsv(3));
  await pressButton('Import 3 resources');

  expect(await listResources('office')).toHaveLength(3);
  expect(await screen.findByRole('button', { name: /Desk 3/ })).toBeOnTheScreen();
});

test('names a bad line and offers no import', async () => {
  await openResources();

  await previewFile(`${createDeskCsv(1)}\nroom,Oak,2,,,`);

  expect(await screen.findByText('Fill in the capacity.')).toBeOnTheScreen();
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('names the column that a file lacks', async () => {
  await openResources();

  await previewFile('type,name\nroom,Oak');

  expect(await screen.findByText(/Missing from this file: floor\./)).toBeOnTheScreen();
});

test('adds the missing spaces of a numbered run to the only parking floor', async () => {
  const { listResources } = await openResources();
  await pressControl('radio', 'Parking');
  await pressButton('More actions');
  await pressButton('Add several');

  await fillField('From', 'P01');
  await fillField('To', 'P03');
  await pressButton('Add 2');

  expect(await listResources('parking')).toMatchObject(
    ['P01', 'P02', 'P03'].map((name) => ({ name, floor: '-1' })),
  );
});

test("exports bookings up to the date from the system's picker", async () => {
  const { device } = await openResources();
  await pressButton('More actions');
  await pressButton('Export');
  await pressButton(/^Bookings/);

  await pressControl('radio', 'Last month');
  await pickDate('Last day', '2027-06-04');
  await pressButton('Export');

  expect(device.network.listCalls('exportBookings')).toMatchObject([
    { firstDate: '2027-05-01', lastDate: '2027-06-04' },
  ]);
});
