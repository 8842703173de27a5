import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { createBuilding, createUser } from '../../support/factories';
import { getParisRange } from '../../support/time';
import { fillField, openTab, pressButton, pressControl } from '../support/actions';
import { renderApp, renderAppAs, signIn } from '../support/render-app';
import { pickTime } from '../support/time-picker';

test('acceptance check 1: create a building', async () => {
  const backend = createFakeBackend();
  await renderApp(createFakeDevice(backend));
  await signIn(await createUser(backend));

  await pressButton(/^Create building/);
  await fillField('Building name', 'Test HQ');
  await pressButton('Create building');

  expect(await screen.findByText('Good morning, Mira')).toBeOnTheScreen();
  await openTab('More');
  await pressButton(/^Admin/);
  expect(await screen.findByText(/^[A-Z2-9]{8}$/)).toBeOnTheScreen();
});

test('acceptance check 2: an applicant waits, and enters on approval', async () => {
  const backend = createFakeBackend();
  const { buildingId, manager, inviteCode } = await createBuilding(backend);
  const applicant = await createUser(backend);
  await renderApp(createFakeDevice(backend));
  await signIn(applicant);

  await pressButton(/^Join with code/);
  await fillField('Invite code', inviteCode!);
  await pressButton('Ask to join');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  await manager.call('updateMember', { buildingId, userId: applicant.id, status: 'active' });

  expect(await screen.findByText('Good morning, Mira')).toBeOnTheScreen();
});

test('acceptance check 2: a manager approves an applicant', async () => {
  const backend = createFakeBackend();
  const { manager, addApplicant } = await createBuilding(backend);
  const applicant = await addApplicant();
  await renderAppAs(backend, manager);

  await openTab('More');
  await pressButton(/^Admin/);
  await pressButton(/Waiting for approval/);
  await pressButton('Approve Mira Holt');

  expect((await applicant.call('listBuildings', {})).items).toMatchObject([{ status: 'active' }]);
});

test('acceptance check 3: book an empty building', async () => {
  const backend = createFakeBackend();
  const { addEmployee } = await createBuilding(backend);
  await renderAppAs(backend, await addEmployee());

  await openTab('Book');

  expect(await screen.findByText('No rooms set up yet')).toBeOnTheScreen();
});

test('acceptance check 4: prevent overlapping bookings', async () => {
  const backend = createFakeBackend();
  const { manager, addEmployee, addRoom } = await createBuilding(backend);
  const room = await addRoom('Room A');
  await renderAppAs(backend, await addEmployee());
  await openTab('Book');
  await pickTime('From', '10:30');
  await pressButton(/^Room A, Free/);
  expect(screen.getByText('Tue 8 Jun, 10:30–11:30')).toBeOnTheScreen();

  await manager.call('createBooking', { resourceId: room.id, ...getParisRange('10:00', '11:00') });
  await pressButton('Confirm');

  expect(await screen.findByText('Just taken, pick another slot')).toBeOnTheScreen();
  await pressButton('Back to all rooms');
  expect(await screen.findByRole('button', { name: /^Room A, Taken until 11:00/ })).toBeDisabled();
});

test('acceptance check 5: limit parking bookings', async () => {
  const backend = createFakeBackend();
  const { buildingId, addEmployee, addParkingSpace } = await createBuilding(backend);
  const employee = await addEmployee();
  const { id: resourceId } = await addParkingSpace('P01');
  await addParkingSpace('P02');
  await employee.call('createBooking', { resourceId, ...getParisRange('08:00', '12:00') });
  await renderAppAs(backend, employee);
  await openTab('Book');

  await pressControl('radio', 'Parking');
  await pickTime('From', '14:00');
  await pressButton(/^P02, Free/);
  await pressButton('Confirm');

  expect(await screen.findByText('You already have a parking space that day')).toBeOnTheScreen();
  expect((await employee.call('listMyBookings', { buildingId })).items).toHaveLength(1);
});
