import { expect, test } from '@jest/globals';
import { getFirstName } from '@lintel/app/src/utils/text';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createBuilding } from '../../support/factories';
import { fileHelpRequest, setHelpStatus } from '../../support/help';
import { POST_FIELDS, publishPost } from '../../support/news';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  setOnline,
} from '../support/actions';
import { renderAppAs, restartApp } from '../support/render-app';

async function openHome(role: 'employee' | 'manager') {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const user = role === 'manager' ? building.manager : await building.addEmployee();
  return { building, user, device: await renderAppAs(backend, user) };
}

test('Home calls none of the endpoints that its own request replaces', async () => {
  const { device } = await openHome('employee');

  const names = [
    'listMyBookings',
    'getUsualParking',
    'listMyWaitlistEntries',
    'listHelpRequests',
    'listNewsPosts',
  ] as const;
  expect(await screen.findByText('Nothing booked today')).toBeOnTheScreen();
  expect(names.flatMap(device.network.listCalls)).toEqual([]);
});

test('a new post appears without a reload', async () => {
  const { building } = await openHome('employee');

  await act(() => publishPost(building));

  expect(await screen.findByText(POST_FIELDS.title)).toBeOnTheScreen();
});

test("a help request's status changes without a reload", async () => {
  const { building, user } = await openHome('employee');
  const request = await act(() => fileHelpRequest(user, building.id));
  await screen.findByText('Open');

  await act(() => setHelpStatus(building.manager, request, 'in_progress'));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('a queued help request stays on Home when it is sent while the socket is down', async () => {
  const { device } = await openHome('employee');
  await setOnline(device, false);
  await pressButton('Get help');
  await pressControl('radio', 'IT');
  await fillField('Location', 'Lobby');
  await fillField('Description', 'Projector flickers');
  await pressButton('Send request');
  await openTab('Home');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await act(async () => {
    device.network.setOnline(true);
    device.network.setSocketReachable(false);
  });
  await advanceTime();

  expect(await screen.findByRole('button', { name: 'Projector flickers' })).toHaveTextContent(
    /Open$/,
  );
  expect(screen.queryByText('Sending…')).toBeNull();
});

test("a manager's own help request opens after an offline restart", async () => {
  const { building, user, device } = await openHome('manager');
  await act(() => fileHelpRequest(user, building.id));
  await pressButton(/^Tap keeps dripping/);
  await setOnline(device, false);
  await restartApp(device);

  await pressButton(/^Tap keeps dripping/);

  expect(await screen.findByText('Progress')).toBeOnTheScreen();
});

test('hidden setup steps stay hidden after a restart', async () => {
  const { device } = await openHome('manager');

  await pressButton('Hide');
  await restartApp(device);

  expect(await screen.findByText('Nothing booked today')).toBeOnTheScreen();
  expect(screen.queryByText('Invite your colleagues')).toBeNull();
});

test.each([
  ['Mira Holt', 'Mira'],
  ['Dr. Cara Lee', 'Cara'],
  ['🌸 Ana-María Ruiz', 'Ana-María'],
  ['J. K.', 'J. K.'],
])('the greeting shortens "%s" to "%s"', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});
