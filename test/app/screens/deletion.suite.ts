import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { getUser } from '../../fakes/domains/accounts';
import { createResponseDelay, dropRequest, dropResponse } from '../../fakes/network';
import { createBuilding, createUser } from '../../support/factories';
import { advanceTime, openTab, pressButton, setOnline } from '../support/actions';
import { renderApp, renderAppAs, signIn } from '../support/render-app';

async function confirmDeletion() {
  await pressButton('Request data deletion');
  await pressButton('Delete my account');
}

/** Opens the preview from Building choice. */
async function renderPreview() {
  const backend = createFakeBackend();
  const device = createFakeDevice(backend);
  const user = await createUser(backend);
  await renderApp(device);
  await signIn(user);
  await pressButton('Request data deletion');
  return { backend, device, user };
}

async function renderCountdown() {
  const backend = createFakeBackend();
  const user = await createUser(backend);
  await user.call('requestDeletion', {});
  await renderApp(createFakeDevice(backend));
  await signIn(user);
}

test('acceptance check 11: request data deletion', async () => {
  const { backend, device, user } = await renderPreview();

  await confirmDeletion();

  expect(
    await screen.findByText(/You are signed out.+ erased on Tuesday,? 15 June/),
  ).toBeOnTheScreen();
  expect(getUser(backend.context, user.id).deletionRequestedAt).toBeInstanceOf(Date);
  expect(JSON.stringify(await device.dumpStorage())).not.toContain(user.id);
});

test('a last manager chooses a successor', async () => {
  const backend = createFakeBackend();
  const { manager, addEmployee } = await createBuilding(backend);
  await addEmployee();
  const successor = await addEmployee({ displayName: 'Ravi Menon' });
  await renderAppAs(backend, manager);
  await openTab('More');
  await pressButton(/^Request data deletion/);

  await pressButton(/Mira Holt/);
  await pressButton(/Ravi Menon/);
  await confirmDeletion();

  expect((await successor.call('listBuildings', {})).items).toMatchObject([{ role: 'manager' }]);
});

test('shows the date when the response arrives after the socket has signed the user out', async () => {
  const { device } = await renderPreview();
  const { delayResponse, releaseResponse } = createResponseDelay();
  device.network.interceptCalls('requestDeletion', delayResponse);
  await confirmDeletion();

  releaseResponse();
  await advanceTime();

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});

test('shows the date at the next connection when every response was lost', async () => {
  const { device } = await renderPreview();
  device.network.setSocketReachable(false);
  device.network.interceptCalls('requestDeletion', dropResponse);
  await confirmDeletion();

  await setOnline(device, false);
  await setOnline(device, true);

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});

test('claims no success when the request never arrived', async () => {
  const { device } = await renderPreview();
  device.network.interceptCalls('requestDeletion', dropRequest);

  await confirmDeletion();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Deletion requested')).toBeNull();
});

test('keeps the account from the countdown', async () => {
  await renderCountdown();
  expect(await screen.findByText(/will be erased in 7\sdays/)).toBeOnTheScreen();

  await pressButton('Keep my account');

  expect(await screen.findByText('Join with code')).toBeOnTheScreen();
});

test('erases at once from the countdown', async () => {
  await renderCountdown();

  await pressButton('Erase now');
  await pressButton('Erase for good');

  expect(await screen.findByText('Your data is being erased')).toBeOnTheScreen();
});
