import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { dropResponse } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { advanceTime, fillField, openTab, pressButton, pressControl } from '../support/actions';
import { renderAppAs } from '../support/render-app';

async function openAdmin() {
  await openTab('More');
  await pressButton(/^Admin/);
}

test('"Select all" covers more join requests than the default page size', async () => {
  const backend = createFakeBackend();
  const { buildingId, manager, addApplicant } = await createBuilding(backend);
  await Promise.all(Array.from({ length: 60 }, () => addApplicant()));
  await renderAppAs(backend, manager);
  await openAdmin();
  await pressButton(/Waiting for approval/);

  await pressControl('checkbox', 'Select all');
  await pressButton('Approve 60 selected');

  expect(await manager.call('countMembers', { buildingId })).toEqual({ active: 61, pending: 0 });
});

test("opening a sheet does not restart a toast's timeout", async () => {
  const backend = createFakeBackend();
  const { manager, addApplicant } = await createBuilding(backend);
  await addApplicant();
  await renderAppAs(backend, manager);
  await pressButton(/Waiting for approval/);
  await pressButton('Approve Mira Holt');
  await advanceTime(3000);

  await pressButton('Invite');
  expect(screen.getByText('Mira Holt was approved')).toBeOnTheScreen();
  await advanceTime(2000);

  expect(screen.queryByText('Mira Holt was approved')).not.toBeOnTheScreen();
});

test("the invite step on Home shares the building's link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const backend = createFakeBackend();
  const { manager, inviteCode } = await createBuilding(backend);
  await renderAppAs(backend, manager);

  await pressButton(/Invite your colleagues/);
  await pressButton('Share invitation');

  expect(share.mock.lastCall?.[0].message).toContain(`/join/${inviteCode}`);
});

test('a building is created once although its response was lost', async () => {
  const backend = createFakeBackend();
  const { manager } = await createBuilding(backend);
  const { network } = await renderAppAs(backend, manager);
  await openTab('More');
  await pressButton(/Switch building/);
  await pressButton(/^Create building/);
  await fillField('Building name', 'Annex');
  const stopIntercepting = network.interceptCalls('createBuilding', dropResponse);
  await pressButton('Create building');
  stopIntercepting();

  await pressButton('Create building');

  const { items } = await manager.call('listBuildings', {});
  expect(items).toMatchObject([{ name: 'Alder House' }, { name: 'Annex' }]);
});

test('the last manager hands the building over when leaving', async () => {
  const backend = createFakeBackend();
  const { buildingId, manager, addEmployee } = await createBuilding(backend);
  const employee = await addEmployee({ displayName: 'Ada Lind' });
  await renderAppAs(backend, manager);
  await openTab('More');
  await pressButton(/Leave building/);
  await pressButton('Leave building');

  await pressButton(/Ada Lind/);
  await pressButton('Leave building');

  const { items } = await employee.call('listMembers', { buildingId, status: 'active' });
  expect(items).toMatchObject([{ displayName: 'Ada Lind', role: 'manager' }]);
});

test('deactivating a resource keeps its form open while it has unsaved edits', async () => {
  const backend = createFakeBackend();
  const { buildingId, manager, addRoom } = await createBuilding(backend);
  await addRoom('Birch');
  await renderAppAs(backend, manager);
  await openAdmin();
  await pressButton(/Resources/);
  await pressButton(/Birch/);
  await fillField('Seats', '12');

  await pressButton('Deactivate');
  expect(screen.getByText('Deactivate Birch?')).toBeOnTheScreen();
  await pressButton('Deactivate');
  await pressButton('Save');

  expect((await manager.call('listResources', { buildingId })).items).toMatchObject([
    { capacity: 12, active: false },
  ]);
});

test("a building's only member deletes it", async () => {
  const backend = createFakeBackend();
  const { manager } = await createBuilding(backend);
  await renderAppAs(backend, manager);
  await openTab('More');
  await pressButton(/^Leave building/);

  await pressButton('Delete building');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your buildings')).toBeOnTheScreen();
  expect((await manager.call('listBuildings', {})).items).toEqual([]);
});

test('"Switch building" marks the open building, and can be cancelled', async () => {
  const backend = createFakeBackend();
  await renderAppAs(backend, (await createBuilding(backend)).manager);
  await openTab('More');
  await pressButton(/^Switch building/);
  expect(await screen.findByText('Current')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(screen.queryByText('Your buildings')).toBeNull();
});
