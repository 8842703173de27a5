import { expect, jest, test } from '@jest/globals';
import type { PushPermission } from '@lintel/app/src/push-gateway';
import {
  createLocalPushGateway,
  type Notifier,
  type PressListener,
} from '@lintel/dev/client/local-push-gateway';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { createBuilding } from '../../support/factories';
import { advanceTime, pressButton, pressControl, setOnline } from '../support/actions';
import { renderApp, renderAppAs, restartApp } from '../support/render-app';

/** Signs an employee in, with the local gateway over a notifier that reports `permission`. */
async function renderWithGateway(permission: PushPermission) {
  const backend = createFakeBackend();
  const { buildingId, manager, addEmployee } = await createBuilding(backend);
  const employee = await addEmployee();
  const notifier = {
    getPermission: async () => permission,
    requestPermission: async () => {},
    showNotification: jest.fn<Notifier['showNotification']>(async () => {}),
    clearNotifications: async () => {},
  };
  const createNotifier = jest.fn((_onPress: PressListener) => notifier);
  const device = createFakeDevice(backend, { pushGateway: createLocalPushGateway(createNotifier) });
  await renderAppAs(backend, employee, device);

  async function promoteEmployee() {
    await manager.call('updateMember', { buildingId, userId: employee.id, role: 'manager' });
    await advanceTime();
  }
  const removeEmployee = () =>
    manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });
  function pressLastNotification() {
    const [onPress] = createNotifier.mock.lastCall!;
    const [notification] = notifier.showNotification.mock.lastCall!;
    onPress(notification);
  }
  return { device, notifier, promoteEmployee, removeEmployee, pressLastNotification };
}

test('offers the system settings on Home when the permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderWithGateway('denied');

  expect(await screen.findByText('Notifications are turned off for Lintel.')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('names the year in the heading of a day of the previous year', async () => {
  const { device, promoteEmployee } = await renderWithGateway('granted');
  await promoteEmployee();
  await pressButton(/^Notifications/);
  await setOnline(device, false);

  jest.setSystemTime(new Date('2028-01-04T08:00Z'));
  await advanceTime(60_000);

  expect(screen.getByText('8 Jun 2027')).toBeOnTheScreen();
});

test('opens the subject of a local notification that is pressed', async () => {
  const { promoteEmployee, pressLastNotification } = await renderWithGateway('granted');
  await promoteEmployee();

  await act(async () => pressLastNotification());

  expect(await screen.findByRole('heading', { name: 'Admin' })).toBeOnTheScreen();
});

test('opens the subject of a local notification that launches the app', async () => {
  const { device, promoteEmployee, pressLastNotification } = await renderWithGateway('granted');
  await promoteEmployee();
  await screen.unmountAsync();

  pressLastNotification();
  await renderApp(device);

  expect(await screen.findByRole('heading', { name: 'Admin' })).toBeOnTheScreen();
});

test('marks the inbox as read', async () => {
  await renderWithGateway('granted');
  await pressButton('Notifications, 1 new');

  await pressButton('Mark all as read');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Welcome to Alder House/ })).toBeOnTheScreen();
});

test('shows the inbox offline after a restart', async () => {
  const { device } = await renderWithGateway('granted');
  await pressButton('Notifications, 1 new');
  await setOnline(device, false);

  await restartApp(device);
  await pressButton('Notifications, 1 new');

  expect(await screen.findByRole('button', { name: /^Welcome to Alder House/ })).toBeOnTheScreen();
});

test('drops the stored notifications of a membership that ended while offline', async () => {
  const { device, removeEmployee } = await renderWithGateway('granted');
  await pressButton('Notifications, 1 new');
  await setOnline(device, false);
  await restartApp(device);
  await removeEmployee();

  await setOnline(device, true);
  await advanceTime(2000);

  expect(await device.dumpStorage()).not.toMatch(/Alder House|Tomas/);
});

test('reverts a setting that could not be saved', async () => {
  const { device } = await renderWithGateway('granted');
  await pressButton('Notifications, 1 new');
  await pressButton('Notification settings');
  await screen.findByRole('checkbox', { name: 'News: Alert', checked: true });
  await setOnline(device, false);

  await pressControl('checkbox', 'News: Alert');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'News: Alert' })).toBeChecked();
});
