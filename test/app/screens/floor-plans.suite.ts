import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { getResourceCreationTimes } from '../../fakes/domains/resources';
import { createResponseDelay } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { getParisRange } from '../../support/time';
import { openTab, pressButton, pressControl, setOnline } from '../support/actions';
import { mockDocumentPicker } from '../support/document-picker';
import { renderAppAs, restartApp } from '../support/render-app';

async function setUpPlan() {
  const backend = createFakeBackend();
  const { buildingId, manager, addRoom } = await createBuilding(backend);
  const { id: resourceId } = await addRoom('Birch');
  const imageUrl = `/media/${crypto.randomUUID()}`;
  const { id: planId } = await manager.call('saveFloorPlan', { buildingId, floor: '2', imageUrl });
  const addPin = () => manager.call('savePin', { buildingId, planId, resourceId, x: 0.2, y: 0.2 });
  return { backend, buildingId, manager, resourceId, addPin };
}

async function openAdminScreen(name: RegExp) {
  await openTab('More');
  await pressButton(/^Admin/);
  await pressButton(name);
}

test('a room is booked from its pin', async () => {
  const { backend, manager, addPin } = await setUpPlan();
  await addPin();
  await renderAppAs(backend, manager);
  await openTab('Book');
  await pressControl('button', 'Show on plan');

  await pressButton('Birch, Free');
  await pressButton('Book Birch');
  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Birch, Yours' })).toBeOnTheScreen();
});

async function selectPinAndChangeDate() {
  const { backend, manager, addPin } = await setUpPlan();
  await addPin();
  const { network } = await renderAppAs(backend, manager);
  await openTab('Book');
  await pressControl('button', 'Show on plan');
  await pressButton('Birch, Free');
  const { delayResponse, releaseResponse } = createResponseDelay();
  network.interceptCalls('getAvailability', delayResponse);
  await pressControl('radio', 'Thursday 10 June');
  return { releaseResponse };
}

test('a pin shows no availability while another date loads', async () => {
  await selectPinAndChangeDate();

  expect(await screen.findByRole('button', { name: 'Birch, Loading' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book Birch' })).not.toBeOnTheScreen();
});

test('a pin stays selected on another date', async () => {
  const { releaseResponse } = await selectPinAndChangeDate();

  releaseResponse();

  expect(await screen.findByRole('button', { name: 'Book Birch' })).toBeOnTheScreen();
});

test('a pin is placed and moved without a gesture', async () => {
  const { backend, buildingId, manager, resourceId } = await setUpPlan();
  await renderAppAs(backend, manager);
  await openAdminScreen(/Floor plans/);

  await pressButton('Place in the middle');
  await pressButton('Move right');

  expect((await manager.call('listFloorPlans', { buildingId })).items).toMatchObject([
    { pins: [{ resourceId, x: 0.51, y: 0.5 }] },
  ]);
});

test('a move that cannot be saved is reverted', async () => {
  const { backend, manager, addPin } = await setUpPlan();
  await addPin();
  const device = await renderAppAs(backend, manager);
  await openAdminScreen(/Floor plans/);
  await pressButton(/^Birch, 20%/);
  await setOnline(device, false);

  await pressButton('Move right');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Birch, 20%/ })).toBeOnTheScreen();
});

test('a move that was still waiting at a restart does not block the next one', async () => {
  const { backend, buildingId, manager, addPin } = await setUpPlan();
  await addPin();
  const device = await renderAppAs(backend, manager);
  await openAdminScreen(/Floor plans/);
  await pressButton(/^Birch, 20%/);
  device.network.interceptCalls('savePin', createResponseDelay().delayResponse);
  await pressButton('Move right');
  await pressButton('Move right');
  await restartApp(device);
  await openAdminScreen(/Floor plans/);
  await pressButton(/^Birch, 21%/);

  await pressButton('Take off the plan');

  const { items } = await manager.call('listFloorPlans', { buildingId });
  expect(items).toMatchObject([{ pins: [] }]);
});

test('a picture that was picked offline is saved after a restart', async () => {
  const { backend, manager } = await setUpPlan();
  const device = await renderAppAs(backend, manager);
  await openAdminScreen(/Floor plans/);
  await setOnline(device, false);
  mockDocumentPicker({ name: 'plan.png', mimeType: 'image/png' });
  await pressButton('Replace picture');

  await restartApp(device);
  await setOnline(device, true);

  expect(device.network.listCalls('saveFloorPlan')).toMatchObject([{ floor: '2' }]);
});

test('usage shows the share of the chosen period', async () => {
  const { backend, manager, resourceId } = await setUpPlan();
  getResourceCreationTimes(backend.context).set(resourceId, new Date('2027-01-01T00:00Z'));
  await manager.call('createBooking', { resourceId, ...getParisRange('09:00', '15:00') });
  await renderAppAs(backend, manager);
  await openAdminScreen(/Usage/);

  await pressControl('radio', '7 days');

  // 6 of 5 × 10 hours.
  expect(await screen.findByRole('listitem', { name: /Birch/ })).toHaveTextContent(/12%$/);
});
